import { once } from 'node:events';
import { API_PREFIX } from '@mohar/server/platform/http/app.js';
import { createApp } from '@mohar/server/server.js';

// A refused attempt is counted in these tables by design.
const ATTEMPT_TABLES = ['rate_limits', 'sign_in_codes'];

/**
 * Serves `server`'s API from one transaction that is never committed, so that thousands of
 * requests can each start from the same records. It takes one request at a time.
 */
export async function startRollbackServer(server) {
    await server.stopWorkers();
    const db = await server.db.transaction();
    const services = { ...server.services, db };
    const listener = createApp(services).listen(0, '127.0.0.1');
    await once(listener, 'listening');

    async function runAndRollBack(work) {
        await db.raw('savepoint test_start');
        try {
            return await work();
        } finally {
            await db.raw('rollback to savepoint test_start; release savepoint test_start');
        }
    }

    /** Counts include writes that were rolled back, so they only say which tables to compare. */
    async function readWriteCounts() {
        const { rows } = await db.raw(
            `select relid::regclass::text as name, n_tup_ins + n_tup_upd + n_tup_del as count
             from pg_stat_xact_user_tables
             where relname <> all(?) and n_tup_ins + n_tup_upd + n_tup_del > 0`,
            [ATTEMPT_TABLES],
        );
        return new Map(rows.map(({ name, count }) => [name, count]));
    }

    async function readChecksums(tables) {
        const checksums = [];
        for (const table of tables) {
            const { rows } = await db.raw(`select sum(hashtext(ctid::text)) from ${table}`);
            checksums.push(rows[0].sum);
        }
        return checksums;
    }

    /** Rolls back `sendRequest`. A refusal's reply gains `changedTables`, which it would have committed. */
    async function observeRequest(sendRequest) {
        const countsBefore = await readWriteCounts();
        let tables = [];
        let checksumsAfter = [];
        const reply = await runAndRollBack(async () => {
            const result = await sendRequest();
            if (result.status >= 400 && (await isTransactionUsable())) {
                const counts = await readWriteCounts();
                tables = [...counts.keys()].filter(
                    (name) => counts.get(name) !== countsBefore.get(name),
                );
                checksumsAfter = await readChecksums(tables);
            }
            return result;
        });
        const checksumsBefore = await readChecksums(tables);
        const changedTables = tables.filter(
            (_, index) => checksumsBefore[index] !== checksumsAfter[index],
        );
        return { ...reply, changedTables };
    }

    // A read has no savepoint of its own, so one that PostgreSQL refuses aborts the transaction.
    function isTransactionUsable() {
        return db.raw('select 1').then(
            () => true,
            () => false,
        );
    }

    async function stop() {
        listener.close().closeAllConnections();
        await db.rollback();
    }
    const apiUrl = `http://127.0.0.1:${listener.address().port}${API_PREFIX}`;
    return { ...server, apiUrl, db, services, runAndRollBack, observeRequest, stop };
}
