// `npm run dev`: the API, a mailbox and the app in a browser. `--reset` starts from a new database.
import { createHash } from 'node:crypto';
import { parseArgs } from 'node:util';
import { enqueueScheduledTasks, HOURLY_CRONTAB } from '@mohar/server/platform/schedule.js';
import { createServer as createViteServer } from 'vite';
import { createEmptyCompany, createSampleCompany, EMPTY_COMPANY } from './sample/index.js';
import { VITE_CONFIG_FILE } from './server/browser-build.js';
import { DatabaseUnreachableError, dropDatabase, prepareDatabase } from './server/database.js';
import { startLocalServer } from './server/local-server.js';
import { createPanelRouter, listAccounts } from './server/panel-routes.js';

// Constant, so that the development database opens again after a restart.
const DEV_SECRET_KEY = createHash('sha256').update('mohar development').digest('hex');
const PATHS_OUTSIDE_API = /^\/(?!api\/|health$|\.well-known\/)/;

const { values: options } = parseArgs({
    options: {
        reset: { type: 'boolean', default: false },
        database: { type: 'string', default: 'mohar_dev' },
        port: { type: 'string', default: process.env.PORT ?? '3000' },
    },
});

async function startApi() {
    const databaseUrl = await prepareDatabase(options.database);
    return startLocalServer({
        databaseUrl,
        port: Number(options.port),
        secretKey: DEV_SECRET_KEY,
        crontab: HOURLY_CRONTAB,
    });
}

async function startSeededApi() {
    if (!options.reset) {
        const server = await startApi();
        // The empty company is created last, so it marks a seeding that finished.
        if (await server.db('users').where({ email: EMPTY_COMPANY.hrEmail }).first()) {
            return server;
        }
        await server.stop();
    }
    console.log('Creating the sample companies…');
    await dropDatabase(options.database);
    const server = await startApi();
    await createSampleCompany(server);
    await createEmptyCompany(server);
    return server;
}

async function startDevelopment() {
    const server = await startSeededApi();
    await enqueueScheduledTasks(server.services);
    const vite = await createViteServer({
        configFile: VITE_CONFIG_FILE,
        configLoader: 'native',
        server: { middlewareMode: true, hmr: { server: server.listener } },
    });
    server.router.use('/dev-api', createPanelRouter(server));
    server.router.get(PATHS_OUTSIDE_API, vite.middlewares);
    console.log(
        `\nMohar is running at ${server.url}\nSign in as one of these; the code appears beside the phone.\n`,
    );
    for (const { email, description } of await listAccounts(server)) {
        console.log(`  ${email.padEnd(44)} ${description}`);
    }
}

try {
    await startDevelopment();
} catch (error) {
    if (error.code === 'EADDRINUSE') {
        console.error(`Port ${options.port} is in use: set PORT to a free one.`);
    } else {
        console.error(error instanceof DatabaseUnreachableError ? error.message : error);
    }
    process.exit(1);
}
