import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { POOL_SIZE } from '@mohar/server/platform/database/connection.js';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createRandom } from '../../dev/random.js';
import { waitUntil } from '../../dev/server/company-driver.js';
import { connectClient, PAYROLL_MONTH, setUpInstallation } from './installation.js';
import { createTally, IS_FULL_RUN, SEED } from './run-options.js';
import { startTcpProxy } from './tcp-proxy.js';

const POSTGRES_PORT = 5432;
const CUT_COUNT = IS_FULL_RUN ? 100 : 5;
const WRITES_PER_CUT = 6;
const MAX_CUT_DELAY_MS = 150;

const server = setUpInstallation();
let databaseProxy, mailProxy, child, company, hr;

function startProxiedProcess() {
    return server.startProcess({ DATABASE_URL: databaseProxy.url, SMTP_URL: mailProxy.url });
}

beforeAll(async () => {
    databaseProxy = await startTcpProxy(server.services.settings.databaseUrl, POSTGRES_PORT);
    mailProxy = await startTcpProxy(server.mailbox.url);
    company = await server.createCompany();
    child = await startProxiedProcess();
});
beforeEach(async () => {
    hr = connectClient(child, company.hr);
    await waitUntil(async () => (await readHealthStatus()) === 200);
});
afterEach(() => [databaseProxy, mailProxy].forEach((proxy) => proxy.setMode('forwarding')));
afterAll(() => [databaseProxy, mailProxy].forEach((proxy) => proxy.stop()));

const readHealthStatus = async () => (await fetch(`${child.url}/health`)).status;
const selectMailJobs = () => server.db('graphileWorker.jobs').where({ taskIdentifier: 'sendMail' });

/** Returns the address that the invitation is queued for. */
async function queueInvitation() {
    const email = `${randomUUID()}@kaverilooms.example`;
    await hr.post('/users', { name: 'Shruti Hegde', email, role: 'hr' });
    return email;
}

async function countDeliveries(email) {
    await waitUntil(async () => !(await selectMailJobs().first()));
    return server.mailbox.messages.filter(({ to }) => to === email).length;
}

/** Returns once the server has taken the job and waits for the mail server's greeting. */
async function queueStalledInvitation() {
    mailProxy.setMode('silent');
    const email = await queueInvitation();
    await waitUntil(() => mailProxy.countSockets() > 0);
    return email;
}

describe('while the database is unreachable', () => {
    beforeEach(() => databaseProxy.setMode('refusing'));

    test('a caller gets a 503 that says so', async () => {
        await expect(hr.get('/home')).rejects.toMatchObject({
            status: 503,
            message: 'Mohar can’t reach its database. Try again shortly.',
        });
    });

    test('the health check fails', async () => {
        expect(await readHealthStatus()).toBe(503);
    });
});

test('a write that is cut off and sent again takes effect once', { timeout: 600_000 }, async () => {
    const random = createRandom(SEED);
    const tally = createTally(`Replies across ${CUT_COUNT} database cuts`);
    await company.addEmployee();
    const run = await hr.post('/payroll-runs', { month: PAYROLL_MONTH });

    function sendUntilAnswered(method, path, body) {
        const headers = { 'Idempotency-Key': randomUUID() };
        return waitUntil(async () => {
            const { status } = await hr.request(method, path, body, headers);
            tally.addOutcome(status);
            expect([200, 201, 503]).toContain(status);
            return status !== 503;
        });
    }

    for (let cutIndex = 0; cutIndex < CUT_COUNT; cutIndex += 1) {
        await Promise.all([
            sendUntilAnswered('get', '/home'),
            sendUntilAnswered('post', `/payroll-runs/${run.id}/compute`, {
                version: run.version + cutIndex,
            }),
            ...Array.from({ length: WRITES_PER_CUT }, () =>
                sendUntilAnswered('post', '/policies', { title: 'Travel', bodyMd: 'Text' }),
            ),
            delay(random.nextInteger(0, MAX_CUT_DELAY_MS)).then(() =>
                databaseProxy.setMode('forwarding'),
            ),
        ]);
    }
    tally.printCounts();
    expect(await company.hr.listAll('/policies')).toHaveLength(CUT_COUNT * WRITES_PER_CUT);
    expect(await company.hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
});

test('reads are answered while more writes than connections wait for a lock', async () => {
    const transaction = await server.db.transaction();
    await transaction('auditHeads').forUpdate();
    const writes = Array.from({ length: 2 * POOL_SIZE }, (_, index) =>
        hr.post('/departments', { name: `Unit ${index}` }),
    );
    const selectWaiters = () =>
        server
            .db('pgStatActivity')
            .whereRaw(`datname = current_database() and wait_event_type = 'Lock'`);
    await waitUntil(async () => (await selectWaiters()).length > POOL_SIZE / 2);
    const { status } = await hr.request('get', '/home');
    await transaction.rollback();
    await Promise.all(writes);
    expect(status).toBe(200);
});

test('without the mail server, asking for a sign-in code gets a 503 that says so', async () => {
    mailProxy.setMode('refusing');
    await expect(hr.post('/auth/code', { email: company.hr.user.email })).rejects.toMatchObject({
        status: 503,
        code: 'mail_unavailable',
    });
});

describe('queued mail goes out once', () => {
    test('after the mail server returns', async () => {
        mailProxy.setMode('refusing');
        const email = await queueInvitation();
        await waitUntil(() => selectMailJobs().whereNotNull('lastError').first());
        mailProxy.setMode('forwarding');
        expect(await countDeliveries(email)).toBe(1);
    });

    test('when its job failed while the database was unreachable', async () => {
        const email = await queueStalledInvitation();
        const lineCount = child.logLines.length;
        databaseProxy.setMode('refusing');
        mailProxy.setMode('forwarding');
        await waitUntil(() =>
            child.logLines.slice(lineCount).some((line) => line.includes('job failed')),
        );
        expect(await readHealthStatus()).toBe(503);
        databaseProxy.setMode('forwarding');
        expect(await countDeliveries(email)).toBe(1);
    });

    test('when the server was killed while it held the job', async () => {
        const email = await queueStalledInvitation();
        await child.stop('SIGKILL');
        mailProxy.setMode('forwarding');
        child = await startProxiedProcess();
        expect(await countDeliveries(email)).toBe(1);
    });
});
