import { assertSigningKeysPresent } from '#platform/audit/signing-keys.js';
import { systemClock } from '#platform/clock.js';
import { connectDatabase } from '#platform/database/connection.js';
import { countPendingMigrations } from '#platform/database/migrate.js';
import { drainListener, startListener } from '#platform/http/listener.js';
import { createLogger } from '#platform/logger.js';
import { createSmtpMailer } from '#platform/mail.js';
import { enqueueScheduledTasks, HOURLY_CRONTAB } from '#platform/schedule.js';
import { readServerSettings } from '#platform/settings.js';
import { databaseStorage } from '#platform/storage.js';
import { createApp, createServices, startWorkers } from './server.js';

const STOP_TIMEOUT_MS = 25_000;

async function assertDatabaseReady(services) {
    try {
        await services.db.raw('select 1');
    } catch (error) {
        throw new Error(`DATABASE_URL cannot be reached (${error.message || error.code})`);
    }
    if ((await countPendingMigrations(services.settings.databaseUrl)) > 0) {
        throw new Error('the database has pending migrations; run `npm run admin -- migrate`');
    }
    await assertSigningKeysPresent(services);
}

async function startServer() {
    const settings = readServerSettings(process.env);
    const logger = createLogger();
    const services = createServices({
        settings,
        logger,
        db: connectDatabase(settings.databaseUrl),
        mailer: createSmtpMailer(settings),
        storage: databaseStorage,
        clock: systemClock,
    });
    await assertDatabaseReady(services);
    const stopWorkers = await startWorkers(services, { crontab: HOURLY_CRONTAB });
    await enqueueScheduledTasks(services);
    const listener = await startListener(settings, createApp(services));

    async function stopServer() {
        logger.info('stopping');
        setTimeout(() => {
            logger.error('stop timed out');
            process.exit(1);
        }, STOP_TIMEOUT_MS).unref();
        await Promise.all([drainListener(listener), stopWorkers()]);
        await services.db.destroy();
    }
    process.once('SIGTERM', stopServer).once('SIGINT', stopServer);
    // Node's own report prints the error's message, which may quote personal data.
    process.on('uncaughtException', (error) => {
        logger.fatal({ error }, 'uncaught exception');
        process.exit(1);
    });
    logger.info({ port: listener.address().port }, 'listening');
}

try {
    await startServer();
} catch (error) {
    process.stderr.write(`Mohar cannot start: ${error.message || error.code}\n`);
    process.exit(1);
}
