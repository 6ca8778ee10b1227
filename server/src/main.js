import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { systemClock } from '#platform/clock.js';
import { connectDatabase } from '#platform/database/connection.js';
import { countPendingMigrations } from '#platform/database/migrate.js';
import { createLogger } from '#platform/logger.js';
import { createSmtpMailer } from '#platform/mail.js';
import { enqueueScheduledTasks, HOURLY_CRONTAB } from '#platform/schedule.js';
import { readServerSettings } from '#platform/settings.js';
import { databaseStorage } from '#platform/storage.js';
import { createApp, createServices, startWorkers } from './server.js';

function createListener({ tlsCertFile, tlsKeyFile }, app) {
    if (!tlsCertFile) {
        return http.createServer(app);
    }
    return https.createServer(
        { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) },
        app,
    );
}

async function startServer() {
    const settings = readServerSettings(process.env);
    if ((await countPendingMigrations(settings.databaseUrl)) > 0) {
        throw new Error('the database has pending migrations; run `npm run admin -- migrate`');
    }
    const services = createServices({
        settings,
        db: connectDatabase(settings.databaseUrl),
        mailer: createSmtpMailer(settings),
        storage: databaseStorage,
        clock: systemClock,
        logger: createLogger(),
    });
    const stopWorkers = await startWorkers(services, { crontab: HOURLY_CRONTAB });
    await enqueueScheduledTasks(services);
    const listener = createListener(settings, createApp(services));
    await once(listener.listen(settings.port, settings.host), 'listening');
    services.logger.info({ port: listener.address().port }, 'listening');

    async function stopServer() {
        services.logger.info('stopping');
        await Promise.all([once(listener.close(), 'close'), stopWorkers()]);
        await services.db.destroy();
    }
    process.once('SIGTERM', stopServer).once('SIGINT', stopServer);
}

try {
    await startServer();
} catch (error) {
    process.stderr.write(`Mohar cannot start: ${error.message || error.code}\n`);
    process.exit(1);
}
