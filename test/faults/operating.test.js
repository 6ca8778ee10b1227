// Follows docs/operating.md with real processes, from an empty database to a stopped server.
import { randomBytes } from 'node:crypto';
import { connectDatabase } from '@mohar/server/platform/database/connection.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../../dev/server/api-client.js';
import { waitUntil } from '../../dev/server/company-driver.js';
import { createDatabase } from '../../dev/server/database.js';
import { startMailbox } from '../../dev/server/mailbox.js';
import { lockMonth } from '../../dev/server/payroll-driver.js';
import { startServerProcess } from '../../dev/server/server-process.js';
import { runAdminCommand } from '../support/admin-command.js';
import { PAYROLL_MONTH } from './installation.js';

const HR_EMAIL = 'ananya.rao@kaverilooms.example';
const ROLE_PASSWORD = randomBytes(16).toString('hex');
const SERVER_ROLE = `${process.env.TEST_DATABASE_PREFIX}_server`;
const EMPLOYEE_APP_ROLE = `${process.env.TEST_DATABASE_PREFIX}_employee_app`;
const EMPLOYEE = {
    code: 'KL-0001',
    name: 'Meera Nair',
    pan: 'ABCPK1234L',
    bankAccount: '000123456789',
    ifsc: 'HDFC0001234',
};

let mailbox, settings, ownerDb, child, hr;

function toRoleUrl(username) {
    return Object.assign(new URL(settings.databaseUrl), { username, password: ROLE_PASSWORD }).href;
}

async function queryAsRole(role, sql) {
    const db = connectDatabase(toRoleUrl(role));
    try {
        return (await db.raw(sql)).rows;
    } finally {
        await db.destroy();
    }
}

function runSetupCommand(...commandArguments) {
    return runAdminCommand({ services: { settings } }, commandArguments);
}

async function signIn(email) {
    const client = createApiClient(child.apiUrl);
    await client.post('/auth/code', { email });
    const { accessToken } = await client.post('/auth/sign-in', {
        email,
        code: mailbox.findSignInCode(email),
    });
    return createApiClient(child.apiUrl, () => accessToken);
}

beforeAll(async () => {
    mailbox = await startMailbox();
    settings = {
        databaseUrl: await createDatabase(`${process.env.TEST_DATABASE_PREFIX}_operating`),
        secretKeys: [randomBytes(32).toString('hex')],
        publicUrl: 'http://localhost',
        smtpUrl: mailbox.url,
        mailFrom: 'no-reply@mohar.example',
    };
    ownerDb = connectDatabase(settings.databaseUrl);
    for (const role of [SERVER_ROLE, EMPLOYEE_APP_ROLE]) {
        await ownerDb.raw(
            `create role ${role} login password '${ROLE_PASSWORD}' role current_user`,
        );
    }
    await runSetupCommand('migrate');
    await runSetupCommand('grant-server', '--role', SERVER_ROLE);
    await runSetupCommand('grant-employee-app', '--role', EMPLOYEE_APP_ROLE);
    await runSetupCommand(
        'create-company',
        '--name=Kaveri Looms',
        '--state=KA',
        '--hr-name=Ananya Rao',
        `--hr-email=${HR_EMAIL}`,
    );
    child = await startServerProcess(settings, { DATABASE_URL: toRoleUrl(SERVER_ROLE) });
    hr = await signIn(HR_EMAIL);
    const { id: departmentId } = await hr.post('/departments', { name: 'Sales' });
    await hr.post('/employees', {
        ...EMPLOYEE,
        departmentId,
        joinDate: '2024-04-01',
        ctcAnnual: 480_000,
        basicMonthly: 20_000,
    });
}, 180_000);

afterAll(async () => {
    await child?.stop('SIGKILL');
    const roles = `${SERVER_ROLE}, ${EMPLOYEE_APP_ROLE}`;
    await ownerDb.raw(`drop owned by ${roles}; drop role ${roles}`);
    await Promise.all([ownerDb.destroy(), mailbox.stop()]);
});

describe('the server’s role', () => {
    test('can lock a payroll', async () => {
        expect(await lockMonth(hr, PAYROLL_MONTH)).toMatchObject({
            status: 'locked',
            totalNet: 38_000,
        });
    });

    test('can run every queued job', async () => {
        await hr.post('/users', {
            name: 'Vikram Iyer',
            email: 'vikram@kaverilooms.example',
            role: 'leader',
        });
        await waitUntil(
            async () => !(await ownerDb('graphileWorker.jobs').whereNull('lastError').first()),
        );
        expect(await ownerDb('graphileWorker.jobs')).toEqual([]);
    });

    test.each([
        'delete from audit_entries',
        'update audit_details set body = body',
        'alter table audit_entries disable trigger append_only',
        'drop table audit_entries',
        'truncate payslip_lines',
    ])('cannot %s', async (sql) => {
        await expect(queryAsRole(SERVER_ROLE, sql)).rejects.toThrow(
            /permission denied|must be owner/,
        );
    });
});

test('grant-employee-app lets its role read the views', async () => {
    expect(await queryAsRole(EMPLOYEE_APP_ROLE, 'select name from employee_app.employees')).toEqual(
        [{ name: EMPLOYEE.name }],
    );
});

test('the server exits with 1 under a key that did not write the database', async () => {
    await expect(
        startServerProcess(settings, { SECRET_KEY: randomBytes(32).toString('hex') }),
    ).rejects.toThrow('code 1: Mohar cannot start: SECRET_KEY');
});

describe('the server’s log', () => {
    async function findLogLine({ headers }) {
        return JSON.parse(
            await waitUntil(() =>
                child.logLines.find((line) => line.includes(headers.get('X-Request-Id'))),
            ),
        );
    }

    test('has a line under the request id of a reply', async () => {
        expect(await findLogLine(await hr.request('get', '/home'))).toMatchObject({
            method: 'GET',
            route: '/home',
            status: 200,
        });
    });

    test('holds no personal data', async () => {
        await findLogLine(await hr.request('get', '/employees?q=Meera'));
        const log = child.logLines.join('\n');
        const personalValues = [...Object.values(EMPLOYEE), 'Meera', 'Ananya', '@kaverilooms'];
        expect(personalValues.filter((value) => log.includes(value))).toEqual([]);
    });
});

test('on SIGTERM the server answers the request in progress, then exits with 0', async () => {
    const transaction = await ownerDb.transaction();
    await transaction.raw('lock table offices in share mode');
    const reply = hr.request('post', '/offices', { name: 'Pune', state: 'MH' });
    await waitUntil(() =>
        ownerDb('pgStatActivity')
            .whereRaw(`datname = current_database() and wait_event = 'relation'`)
            .first(),
    );
    const exit = child.stop('SIGTERM');
    await waitUntil(() => child.logLines.some((line) => line.includes('"stopping"')));
    await transaction.rollback();
    expect([(await reply).status, await exit]).toEqual([201, 0]);
});
