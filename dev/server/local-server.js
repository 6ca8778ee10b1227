import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connectDatabase } from '@mohar/server/platform/database/connection.js';
import { API_PREFIX } from '@mohar/server/platform/http/app.js';
import { createLogger } from '@mohar/server/platform/logger.js';
import { createSmtpMailer } from '@mohar/server/platform/mail.js';
import { readServerSettings } from '@mohar/server/platform/settings.js';
import { databaseStorage } from '@mohar/server/platform/storage.js';
import { createApp, createServices, startWorkers } from '@mohar/server/server.js';
import express from 'express';
import { createAdjustableClock } from './adjustable-clock.js';
import { startMailbox } from './mailbox.js';

// Keeps the production log's lines, and also prints each unexpected error in full.
function createLocalLogger(logLines) {
    return createLogger({
        destination: { write: (line) => logLines.push(line) },
        hooks: {
            logMethod(logArguments, writeLog) {
                if (logArguments[0].error) {
                    console.error(logArguments[0].error);
                }
                writeLog.apply(this, logArguments);
            },
        },
    });
}

/**
 * Starts the real server on loopback, with a mailbox as its SMTP server and an adjustable clock.
 * `router` is mounted in front of the API, for the browser build and the dev panels.
 */
export async function startLocalServer({
    databaseUrl,
    port = 0,
    secretKey = randomBytes(32).toString('hex'),
    storage = databaseStorage,
    crontab = '',
    environment,
}) {
    const router = express.Router();
    const app = express().use(router);
    const listener = app.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    // WebAuthn accepts localhost as a relying party, but not an IP address.
    const url = `http://localhost:${listener.address().port}`;
    const mailbox = await startMailbox();
    const settings = readServerSettings({
        DATABASE_URL: databaseUrl,
        SECRET_KEY: secretKey,
        PUBLIC_URL: url,
        SMTP_URL: mailbox.url,
        MAIL_FROM: 'Mohar <no-reply@mohar.example>',
        ...environment,
    });
    const clock = createAdjustableClock();
    const db = connectDatabase(databaseUrl);
    const logLines = [];
    const logger = createLocalLogger(logLines);
    const services = createServices({
        settings,
        db,
        storage,
        clock,
        logger,
        mailer: createSmtpMailer(settings),
    });
    app.use(createApp(services));
    const stopWorkers = await startWorkers(services, { crontab });

    async function stop() {
        listener.close().closeAllConnections();
        await stopWorkers();
        await Promise.all([db.destroy(), mailbox.stop()]);
    }
    return {
        url,
        apiUrl: url + API_PREFIX,
        listener,
        router,
        services,
        db,
        clock,
        mailbox,
        logLines,
        stopWorkers,
        stop,
    };
}
