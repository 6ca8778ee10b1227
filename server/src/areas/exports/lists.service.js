import { EXPORT_LIST_TITLES } from '@mohar/core/exports.js';
import { formatNumber } from '@mohar/core/format.js';
import { kebabCase } from 'change-case';
import { recordAudit } from '#platform/audit/record.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { hasRows } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';
import { createCsvResponse } from '#platform/spreadsheets/csv.js';
import { createXlsxResponse } from '#platform/spreadsheets/xlsx.js';
import { GOVERNANCE_LISTS } from './lists/governance.js';
import { PAY_LISTS } from './lists/pay.js';
import { PEOPLE_LISTS } from './lists/people.js';
import { TIME_LISTS } from './lists/time.js';

export const ROWS_PER_BATCH = 100;
const MAX_XLSX_ROW_COUNT = 200_000;

/** A list has `columns`, and either `selectRows(context, filters)` with `sortColumns`, or `readRows(context)`. */
const LISTS = { ...PEOPLE_LISTS, ...TIME_LISTS, ...PAY_LISTS, ...GOVERNANCE_LISTS };

export function createListSheet(context, listName, filters = {}) {
    const { columns, selectRows, sortColumns, readRows } = LISTS[listName];
    return {
        name: EXPORT_LIST_TITLES[listName],
        columns,
        rowBatches:
            readRows?.(context) ??
            fetchInBatches(selectRows(context, filters), sortColumns, ROWS_PER_BATCH),
    };
}

async function assertFitsWorkbook(query) {
    if (query && (await hasRows(query.offset(MAX_XLSX_ROW_COUNT)))) {
        throw new RuleError(
            'too_many_rows',
            `This list has over ${formatNumber(MAX_XLSX_ROW_COUNT)} rows. Export it as CSV.`,
        );
    }
}

export async function exportList(context, { listName, format, ...filters }) {
    if (format === 'xlsx') {
        await assertFitsWorkbook(LISTS[listName].selectRows?.(context, filters));
    }
    const sheet = createListSheet(context, listName, filters);
    recordAudit(context, {
        action: 'export',
        entity: 'export',
        entityId: listName,
        summary: `exported the list “${sheet.name}”`,
        after: filters,
    });
    const fileName = `${kebabCase(sheet.name)}-${filters.month ?? context.today}.${format}`;
    return format === 'csv'
        ? createCsvResponse(fileName, sheet)
        : createXlsxResponse(fileName, [sheet]);
}
