import { toCompanyDate, toCompanyTime } from '@mohar/core/dates.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { sentenceCase } from 'change-case';
import { selectWithEmployee } from '#areas/employees/directory.service.js';
import { createMoneyColumn } from '#platform/spreadsheets/columns.js';

const WIDE_COLUMN_WIDTH = 28;
const WIDE_FIELD = /(name|title|email|reason|note|message|bankAccount|At)$/i;

function formatValue(value) {
    if (typeof value === 'boolean') {
        return value ? 'Yes' : 'No';
    }
    return value instanceof Date ? `${toCompanyDate(value)} ${toCompanyTime(value)}` : value;
}

/** `sources` has, by heading, a row's field or a function of the row. Paise are shown as rupees. */
export function defineColumns(sources) {
    return Object.entries(sources).map(([heading, source]) => {
        if (typeof source === 'function') {
            return { heading, getValue: source };
        }
        if (source.endsWith('Paise')) {
            return createMoneyColumn(heading, source);
        }
        const width = WIDE_FIELD.test(source) ? WIDE_COLUMN_WIDTH : undefined;
        return { heading, width, getValue: (row) => formatValue(row[source]) };
    });
}

export const formatEnum = (field) => (row) => row[field] && sentenceCase(row[field]);
export const formatState = (row) => STATE_NAMES[row.state];

/** Knex modifier that selects, as `alias`, the `column` of the row of `table` that `foreignKey` points to. */
export function selectRelated(query, alias, { table, foreignKey, column = 'name' }) {
    const [sourceTable] = foreignKey.split('.');
    query.select(
        query.client.raw(
            '(select related.?? from ?? related where related.company_id = ?? and related.id = ??) as ??',
            [column, table, `${sourceTable}.companyId`, foreignKey, alias],
        ),
    );
}

/** A list of `table`, whose rows each belong to an employee. `extendQuery` is a Knex modifier. */
export function defineEmployeeList(
    table,
    sources,
    { keyColumns = ['id'], extendQuery = () => {} } = {},
) {
    return {
        selectRows: (context, filters) =>
            selectWithEmployee(context, table).modify(extendQuery, filters),
        sortColumns: keyColumns.map((column) => `${table}.${column}`),
        columns: defineColumns({
            'Employee code': 'employeeCode',
            Name: 'employeeName',
            Department: 'departmentName',
            ...sources,
        }),
    };
}
