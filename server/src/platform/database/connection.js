import { memoize } from '@mohar/core/collections.js';
import { camelCase, snakeCase } from 'change-case';
import knex from 'knex';
import pg from 'pg';

export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5_000;
const ACQUIRE_TIMEOUT_MS = 20_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const toColumnName = memoize((name) => (name === '*' ? name : snakeCase(name)));
const toFieldName = memoize(camelCase);

/** Returns copies of `rows` that have only `sourceKeys`, under the names in `targetKeys`. */
export function renameKeys(rows, sourceKeys, targetKeys) {
    // V8 turns a wide object that is built key by key into a hash table; a copy stays compact.
    const emptyRow = { ...Object.fromEntries(targetKeys.map((key) => [key, null])) };
    return rows.map((row) => {
        const renamed = { ...emptyRow };
        for (let index = 0; index < sourceKeys.length; index += 1) {
            renamed[targetKeys[index]] = row[sourceKeys[index]];
        }
        return renamed;
    });
}

function convertRows(rows) {
    if (rows[0]?.constructor !== Object) {
        return rows;
    }
    const columns = Object.keys(rows[0]);
    return renameKeys(rows, columns, columns.map(toFieldName));
}

function convertResult(result) {
    if (result instanceof pg.Result) {
        return { rows: convertRows(result.rows), rowCount: result.rowCount };
    }
    return Array.isArray(result) ? convertRows(result) : convertRows([result])[0];
}

export function toConnectionOptions(databaseUrl) {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        // Without TCP keep-alive, a query to a host that has vanished waits forever.
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    };
}

/** Identifiers are camelCase in JavaScript and snake_case in SQL, including the rows of `raw`. */
export function connectDatabase(databaseUrl) {
    return knex({
        client: 'pg',
        // PostgreSQL's JIT takes longer to compile a large company's queries than they take to run.
        connection: { ...toConnectionOptions(databaseUrl), options: '-c jit=off' },
        pool: { min: 0, max: POOL_SIZE },
        acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
        compileSqlOnError: false,
        wrapIdentifier: (name, quote) => quote(toColumnName(name)),
        postProcessResponse: convertResult,
        // Knex prints connection failures that it also throws; the caller reports those.
        log: { warn: () => {} },
    });
}
