import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import knex from 'knex';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

export async function withMigrator(databaseUrl, work) {
    const db = knex({
        client: 'pg',
        connection: databaseUrl,
        migrations: { directory: MIGRATIONS_DIRECTORY },
    });
    try {
        return await work(db.migrate);
    } finally {
        await db.destroy();
    }
}

/** Brings the job library's schema and ours up to date. Returns the applied migrations' names. */
export async function migrateDatabase(databaseUrl) {
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    const [, appliedNames] = await withMigrator(databaseUrl, (migrator) => migrator.latest());
    return appliedNames;
}

export async function countPendingMigrations(databaseUrl) {
    const [, pending] = await withMigrator(databaseUrl, (migrator) => migrator.list());
    return pending.length;
}
