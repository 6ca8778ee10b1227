// Graphile Worker keeps a killed runner's jobs locked for four hours. To release them in seconds,
// each runner holds a session lock on its id, which PostgreSQL drops when the process dies.
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { toConnectionOptions } from './database/connection.js';

const SWEEP_INTERVAL_MS = 2_000;
const RECONNECT_DELAY_MS = 500;

async function listDisconnectedRunnerIds(client, ownRunnerId) {
    const { rows } = await client.query(
        `select distinct locked_by from graphile_worker.jobs
         where locked_by <> $1 and pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`,
        [ownRunnerId],
    );
    return rows.map((row) => row.locked_by);
}

// A runner must be disconnected in two sweeps in a row, so that a live one has time to reconnect.
async function sweepUntilAborted(client, runnerId, signal) {
    let previousIds = [];
    while (!signal.aborted) {
        const disconnectedIds = await listDisconnectedRunnerIds(client, runnerId);
        const deadIds = disconnectedIds.filter((id) => previousIds.includes(id));
        if (deadIds.length > 0) {
            await client.query('select graphile_worker.force_unlock_workers($1)', [deadIds]);
        }
        previousIds = disconnectedIds;
        await delay(SWEEP_INTERVAL_MS, undefined, { signal });
    }
}

/** Marks `runnerId` as alive, and unlocks the jobs of dead runners, until `signal` aborts. */
export async function releaseOrphanedJobs({ settings, logger }, runnerId, signal) {
    while (!signal.aborted) {
        const client = new pg.Client(toConnectionOptions(settings.databaseUrl));
        const disconnection = new AbortController();
        client.on('error', (error) => disconnection.abort(error));
        try {
            await client.connect();
            await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [runnerId]);
            await sweepUntilAborted(
                client,
                runnerId,
                AbortSignal.any([signal, disconnection.signal]),
            );
        } catch (error) {
            if (!signal.aborted) {
                logger.warn({ error }, 'orphaned job sweep failed');
                await delay(RECONNECT_DELAY_MS);
            }
        } finally {
            await client.end();
        }
    }
}
