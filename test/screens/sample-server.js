import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createEmptyCompany, createSampleCompany } from '../../dev/sample/index.js';
import { createUserClient } from '../../dev/server/api-client.js';
import { serveBrowserBuild } from '../../dev/server/browser-build.js';
import { dropDatabase, prepareDatabase } from '../../dev/server/database.js';
import { startLocalServer } from '../../dev/server/local-server.js';
import { prepareTestDatabase } from '../support/databases.js';
import { TEST_START_TIME } from '../support/test-company.js';
import { createExtremeCompany } from './extreme-company.js';

const CACHE_DATABASE = 'mohar_screens';
const CACHE_FILE = 'out/screens-sample.json';

async function seedSample(server, areaNames) {
    server.clock.setTime(TEST_START_TIME);
    const sample = await createSampleCompany(server, areaNames);
    sample.users.emptyHr = (await createEmptyCompany(server)).hr;
    const extremeCompany = await createExtremeCompany(server, sample.today);
    sample.users.extremeHr = extremeCompany.hr;
    sample.users.extremeLeader = extremeCompany.leader;
    return sample;
}

async function restoreSample(server, { now, records }) {
    server.clock.setTime(now);
    const users = {};
    for (const [key, { user }] of Object.entries(records.users)) {
        users[key] = await createUserClient(server, user.email);
    }
    const findEmployee = (name) => records.employees.find((employee) => employee.name === name);
    return { ...records, server, users, hr: users.hr, findEmployee };
}

async function startServerWithSample(serverOptions, loadSample) {
    const server = await startLocalServer(serverOptions);
    serveBrowserBuild(server);
    try {
        return await loadSample(server);
    } catch (error) {
        await server.stop();
        throw error;
    }
}

/** Starts a server that holds the sample companies as of TEST_START_TIME, and returns the sample. */
export async function startSampleServer(areaNames) {
    const databaseUrl = await prepareTestDatabase();
    return startServerWithSample({ databaseUrl }, (server) => seedSample(server, areaNames));
}

/** As startSampleServer, but the database outlives the run. It is seeded if CACHE_FILE is missing. */
export async function startCachedSampleServer() {
    if (existsSync(CACHE_FILE)) {
        const { secretKey, ...cache } = JSON.parse(await readFile(CACHE_FILE, 'utf8'));
        const databaseUrl = await prepareDatabase(CACHE_DATABASE);
        return startServerWithSample({ databaseUrl, secretKey }, (server) =>
            restoreSample(server, cache),
        );
    }
    await dropDatabase(CACHE_DATABASE);
    const databaseUrl = await prepareDatabase(CACHE_DATABASE);
    const secretKey = randomBytes(32).toString('hex');
    const sample = await startServerWithSample({ databaseUrl, secretKey }, seedSample);
    const { server, ...records } = sample;
    await writeFile(CACHE_FILE, JSON.stringify({ secretKey, now: server.clock.now(), records }));
    return sample;
}
