import { getMonthStart } from '@mohar/core/dates.js';
import { formatFullDate, formatMonth } from '@mohar/core/format.js';
import { RATE_KIND_LABELS } from '@mohar/core/payroll/labels.js';
import { EARLIEST_RUN_MONTH } from '@mohar/core/rates/starting-tables.js';
import { createRateTableSchema } from '@mohar/core/schemas/rates.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import {
    acquireLock,
    fetchPage,
    hasRows,
    selectFrom,
    whereDefined,
} from '#platform/database/queries.js';
import {
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { parseInput } from '#platform/validation.js';

// Other kinds may lack a table: a line then says which one is missing.
const REQUIRED_KINDS = ['pf', 'esi', 'exit'];

export const RATE_TABLE = {
    table: 'rateTables',
    name: 'rateTable',
    jsonFields: ['parameters'],
    describe: ({ kind, state, effectiveFrom }) =>
        `the rate table “${RATE_KIND_LABELS[kind]}${state ? `, ${STATE_NAMES[state]}` : ''}” from ${formatFullDate(effectiveFrom)}`,
};

async function assertKindStillCovered(context, kind) {
    await acquireLock(context, 'rateTables');
    const earlyTables = selectFrom(context, 'rateTables')
        .where({ kind })
        .where('effectiveFrom', '<=', getMonthStart(EARLIEST_RUN_MONTH));
    if (REQUIRED_KINDS.includes(kind) && !(await hasRows(earlyTables))) {
        throw new RuleError(
            'first_table',
            `The first table must cover ${formatMonth(EARLIEST_RUN_MONTH)}. Add a new one from the date of the change instead.`,
        );
    }
}

export function listRateTables(context, { kind, state, ...page }) {
    const query = selectFrom(context, 'rateTables')
        .select('*')
        .modify(whereDefined, { kind, state });
    return fetchPage(query, page, ['effectiveFrom', 'id'], 'desc');
}

export function getRateTable(context, id) {
    return getRecord(context, RATE_TABLE, id);
}

export function createRateTable(context, values) {
    return insertRecord(context, RATE_TABLE, values);
}

export async function editRateTable(context, { id, version, ...changes }) {
    const table = await lockRecordAtVersion(context, RATE_TABLE, { id, version });
    const values = parseInput(createRateTableSchema(table.kind), { ...table, ...changes });
    const edited = await updateRecord(context, RATE_TABLE, table, values);
    await assertKindStillCovered(context, table.kind);
    return edited;
}

export async function deleteRateTable(context, id) {
    const table = await lockRecord(context, RATE_TABLE, id);
    if (table.updateKey) {
        throw new RuleError(
            'from_update',
            'This table came with a rate update. Decline that update to remove it.',
        );
    }
    await deleteRecord(context, RATE_TABLE, table);
    await assertKindStillCovered(context, table.kind);
    if (!(await hasRows(selectFrom(context, 'rateTables').where({ kind: 'tax' })))) {
        throw new RuleError(
            'last_table',
            'A new year’s table starts from this one, so correct it instead.',
        );
    }
}
