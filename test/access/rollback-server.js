import { once } from 'node:events';
import { API_PREFIX } from '@mohar/server/platform/http/app.js';
import { createApp } from '@mohar/server/server.js';

const IN_FAILED_TRANSACTION = '25P02';
// A refused attempt is counted in rate_limits and sign_in_codes by design.
const WRITE_COUNTS_SQL = `
    select cast(cast(oid as regclass) as text) as name, count
    from pg_class, lateral (
        select pg_stat_get_xact_tuples_inserted(oid) + pg_stat_get_xact_tuples_updated(oid)
            + pg_stat_get_xact_tuples_deleted(oid) as count
    ) writes
    where relkind = 'r' and count > 0 and relname not in ('rate_limits', 'sign_in_codes')`;

/**
 * Serves `server`'s API from one transaction that is never committed, so that thousands of
 * requests can each start from the same records. It takes one request at a time.
 * A route's parallel reads share the one connection here, for which pg prints a deprecation warning.
 */
export async function startRollbackServer(server) {
    await server.stopWorkers();
    const db = await server.db.transaction();
    const services = { ...server.services, db };
    const listener = createApp(services).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await db.raw(`prepare write_counts as ${WRITE_COUNTS_SQL}`);
    const writeCounts = new Map();

    async function runAndRollBack(work) {
        await db.raw('savepoint test_start');
        try {
            return await work();
        } finally {
            await db.raw('rollback to savepoint test_start; release savepoint test_start');
        }
    }

    /** PostgreSQL also counts writes that were rolled back, so these tables may be unchanged. */
    async function listTablesWrittenSinceLastCall() {
        const { rows } = await db.raw('execute write_counts').catch((error) => {
            // A read has no savepoint of its own, so one that PostgreSQL refuses aborts the transaction.
            if (error.code !== IN_FAILED_TRANSACTION) {
                throw error;
            }
            return { rows: [] };
        });
        const written = rows.filter(({ name, count }) => count !== writeCounts.get(name));
        written.forEach(({ name, count }) => writeCounts.set(name, count));
        return written.map(({ name }) => name);
    }

    // Any insert, update or delete changes the set of visible row addresses.
    async function readChecksum(table) {
        const { rows } = await db.raw(`select sum(hashtid(ctid)) from ${table}`);
        return rows[0].sum;
    }

    /** Rolls back `sendRequest`. A refusal's reply gains `changedTables`, which it would have committed. */
    async function observeRequest(sendRequest) {
        const checksums = new Map();
        const reply = await runAndRollBack(async () => {
            const result = await sendRequest();
            for (const table of result.status >= 400
                ? await listTablesWrittenSinceLastCall()
                : []) {
                checksums.set(table, await readChecksum(table));
            }
            return result;
        });
        const changedTables = [];
        for (const [table, checksum] of checksums) {
            if ((await readChecksum(table)) !== checksum) {
                changedTables.push(table);
            }
        }
        return { ...reply, changedTables };
    }

    async function stop() {
        listener.close().closeAllConnections();
        await db.rollback();
    }
    const apiUrl = `http://127.0.0.1:${listener.address().port}${API_PREFIX}`;
    return { ...server, apiUrl, db, services, runAndRollBack, observeRequest, stop };
}
