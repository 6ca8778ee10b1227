import { splitIntoChunks } from '@mohar/core/collections.js';
import { ApiError } from '../errors.js';
import { renameKeys, toColumnName } from './connection.js';

const INSERT_CHUNK_SIZE = 5_000;

/** Starts a query on the context's company's rows of `table`. Every query starts here. */
export function selectFrom(context, table) {
    return context.db(table).where(`${table}.companyId`, context.companyId);
}

/**
 * Returns the arguments of a join on a foreign key within one company:
 * `.join(...buildJoin('employees', 'loans.employeeId'))`. `table` may be 'users as owners'.
 */
export function buildJoin(table, foreignKey) {
    const alias = table.split(' as ').at(-1);
    const [sourceTable] = foreignKey.split('.');
    return [
        table,
        { [`${alias}.companyId`]: `${sourceTable}.companyId`, [`${alias}.id`]: foreignKey },
    ];
}

/** Knex modifier that adds an equality condition for each filter that is not undefined. */
export function whereDefined(query, filters) {
    for (const [column, value] of Object.entries(filters)) {
        if (value !== undefined) {
            query.where(column, value);
        }
    }
}

/** Knex modifier that keeps rows in which any of `columns` contains `searchText`, in any case. */
export function whereContains(query, columns, searchText) {
    if (!searchText) {
        return;
    }
    const pattern = `%${searchText.replace(/[\\%_]/g, '\\$&')}%`;
    query.where((anyColumn) =>
        columns.forEach((column) => anyColumn.orWhereILike(column, pattern)),
    );
}

/** As whereContains, for each word of `searchText`, in any order. */
export function whereContainsEveryTerm(query, columns, searchText = '') {
    for (const term of searchText.split(/\s+/)) {
        whereContains(query, columns, term);
    }
}

export async function countRows(query) {
    const [{ count }] = await query.clone().clearSelect().clearOrder().count();
    return count;
}

export async function hasRows(query) {
    return Boolean(await query.clone().clearSelect().first(query.client.raw('1 as found')));
}

/**
 * Returns the `fields` of the rows of `query`. Each row travels as one JSON value, which Node reads
 * several times faster than as many columns. A timestamp arrives as text.
 */
export async function fetchAsJson(query, fields) {
    const aliases = fields.map((field) => `"${field}"`);
    const { rows } = await query.client.raw(
        `select to_json(source) as value from ? as source (${aliases})`,
        [query.select(fields)],
    );
    return rows.map(({ value }) => value);
}

function decodeCursor(cursor, columnCount) {
    const values = Buffer.from(cursor, 'base64url').toString().split('\0');
    if (values.length !== columnCount) {
        throw new ApiError(400, 'invalid_cursor', 'cursor is not a nextCursor of this list');
    }
    return values;
}

/**
 * Returns `{ items, nextCursor }` by keyset pagination, so every page costs the same.
 * `sortColumns` are not null and together unique, and an index should match them.
 */
export async function fetchPage(query, { limit, cursor }, sortColumns, direction = 'asc') {
    const repeatForColumns = (sql) => sortColumns.map(() => sql).join(', ');
    if (cursor) {
        query.whereRaw(
            `(${repeatForColumns('??')}) ${direction === 'asc' ? '>' : '<'} (${repeatForColumns('?')})`,
            [...sortColumns, ...decodeCursor(cursor, sortColumns.length)],
        );
    }
    const rows = await query
        .select(query.client.raw(`array[${repeatForColumns('??::text')}] as sort_key`, sortColumns))
        .orderBy(sortColumns.map((column) => ({ column, order: direction })))
        .limit(limit + 1);
    const nextCursor =
        rows.length > limit
            ? Buffer.from(rows[limit - 1].sortKey.join('\0')).toString('base64url')
            : null;
    return { items: rows.slice(0, limit).map(({ sortKey, ...row }) => row), nextCursor };
}

/** Returns the `fields` of `rows` as an argument of json_populate_recordset. */
export function toRecordset(rows, fields) {
    return JSON.stringify(renameKeys(rows, fields, fields.map(toColumnName)));
}

/** Bulk-inserts `rows`, which all have the same fields, for the context's company. */
export async function insertRows(context, table, rows) {
    for (const chunk of splitIntoChunks(rows, INSERT_CHUNK_SIZE)) {
        const fields = Object.keys(chunk[0]);
        await context.db.raw(
            `insert into :table: (company_id, :fields:)
             select :companyId, :fields:
             from json_populate_recordset(cast(null as :table:), :records)`,
            { table, fields, companyId: context.companyId, records: toRecordset(chunk, fields) },
        );
    }
}

/**
 * Waits for the company's lock called `name`, and holds it until the transaction ends. Holders with
 * `isShared` do not wait for each other.
 */
export async function acquireLock(context, name, { isShared = false } = {}) {
    const lockFunction = isShared ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock';
    await context.db.raw(`select ${lockFunction}(hashtextextended(?, 0))`, [
        `${context.companyId}:${name}`,
    ]);
}
