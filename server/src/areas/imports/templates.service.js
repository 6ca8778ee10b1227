import { IDENTIFIER } from '@mohar/core/imports/cell-types.js';
import { NEW_EMPLOYEE_FIELDS } from '@mohar/core/imports/employee-fields.js';
import { IMPORT_KINDS } from '@mohar/core/imports/kinds.js';
import { kebabCase } from 'change-case';
import { createCsvResponse } from '#platform/spreadsheets/csv.js';
import { createXlsxResponse } from '#platform/spreadsheets/xlsx.js';
import { loadFields } from './imports.service.js';

const COLUMN_WIDTH = 24;
const GUIDE_COLUMNS = [
    { heading: 'Column', width: 28, getValue: (field) => field.label },
    { heading: 'Needed', width: 22, getValue: (field) => field.requirement },
    { heading: 'For example', width: 44, getValue: (field) => field.example },
];

function describeRequirement(kind, fieldName, { isRequired }) {
    if (kind === 'employees' && NEW_EMPLOYEE_FIELDS.includes(fieldName)) {
        return 'For a new employee';
    }
    return isRequired ? 'Always' : null;
}

/** Examples stand on a second sheet, so that none is imported by mistake. */
export async function getTemplate(context, { kind, format }) {
    const { title } = IMPORT_KINDS[kind];
    const fields = Object.entries(await loadFields(context, kind))
        .filter(([, field]) => field.example)
        .map(([name, field]) => ({
            ...field,
            requirement: describeRequirement(kind, name, field),
        }));
    const columns = fields.map(({ label, type }) => ({
        heading: label,
        width: COLUMN_WIDTH,
        isText: type === IDENTIFIER,
    }));
    const sheet = { name: title, columns, rowBatches: [] };
    const fileName = `${kebabCase(title)}-template.${format}`;
    return format === 'csv'
        ? createCsvResponse(fileName, sheet)
        : createXlsxResponse(fileName, [
              sheet,
              { name: 'How to fill it in', columns: GUIDE_COLUMNS, rowBatches: [fields] },
          ]);
}
