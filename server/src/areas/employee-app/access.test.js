import { randomBytes, randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { addLeaveFixture } from '../../../../test/support/leave-fixture.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { grantEmployeeAppAccess } from './access.service.js';
import { startRequestIntake } from './intake.service.js';

const INSUFFICIENT_PRIVILEGE = { code: '42501' };
const CONTRACT_VIEWS = [
    'employees',
    'leave_types',
    'leave_balances',
    'leave_requests',
    'holidays',
    'attendance',
    'payslips',
    'loans',
    'reimbursements',
    'policies',
    'documents',
    'goals',
    'feedback_requests',
    'request_results',
];

const server = setUpTestServer();
const roleName = `mohar_test_role_${randomBytes(4).toString('hex')}`;
let employeeApp;
let fixture;

beforeAll(async () => {
    const password = randomBytes(16).toString('hex');
    await server.db.raw(`create role ${roleName} login password '${password}' role current_user`);
    await grantEmployeeAppAccess(server.services, roleName);
    const url = Object.assign(new URL(server.services.settings.databaseUrl), {
        username: roleName,
        password,
    });
    employeeApp = new pg.Client(url.href);
    await employeeApp.connect();
    fixture = await addLeaveFixture(await server.createCompany());
});

afterAll(async () => {
    await employeeApp.end();
    await server.db.raw(`drop owned by ${roleName}; drop role ${roleName}`);
});

async function insertRequest(kind, payload, key = randomUUID()) {
    await employeeApp.query(
        'insert into employee_app.requests (key, employee_id, kind, payload) values ($1, $2, $3, $4) on conflict do nothing',
        [key, fixture.employee.id, kind, JSON.stringify(payload)],
    );
    return key;
}

function insertLeaveRequest(date, key) {
    return insertRequest(
        'leave',
        { leaveTypeId: fixture.leaveType.id, from: date, to: date, halfDay: false },
        key,
    );
}

function waitForResult(key) {
    const sql = "select * from employee_app.request_results where key = $1 and status <> 'pending'";
    return waitUntil(async () => (await employeeApp.query(sql, [key])).rows[0]);
}

test.each(CONTRACT_VIEWS)('the role reads the view %s', async (viewName) => {
    const result = await employeeApp.query(`select * from employee_app.${viewName} limit 1`);
    expect(result.fields).not.toEqual([]);
});

test('the role has no privilege but select on the schema’s views', async () => {
    const { rows } = await employeeApp.query(`
        select relname from pg_class join pg_namespace on pg_namespace.oid = relnamespace
        where nspname in ('public', 'graphile_worker', 'employee_app') and relkind in ('r', 'p', 'v')
            and (has_table_privilege(pg_class.oid, 'insert, update, delete, truncate')
                or has_any_column_privilege(pg_class.oid, 'select')
                    and (nspname, relkind) <> ('employee_app', 'v'))`);
    expect(rows).toEqual([]);
});

test.each([
    'select payload from employee_app.requests',
    'select * from public.salaries',
    'update employee_app.leave_types set annual_quota = 99',
    `insert into employee_app.requests (key, employee_id, kind, status)
        values ('k', gen_random_uuid(), 'leave', 'accepted')`,
])('the role is refused: %s', async (sql) => {
    await expect(employeeApp.query(sql)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
});

test('a request sent twice with one key creates one leave request', async () => {
    const key = await insertLeaveRequest('2027-02-01');
    const result = await waitForResult(key);
    await insertLeaveRequest('2027-02-01', key);
    const requests = await fixture.manager.listAll('/leave-requests');
    expect(requests.filter(({ from }) => from === '2027-02-01')).toMatchObject([
        { id: result.record_id, status: 'pending' },
    ]);
});

test('a bad row is refused with a message and does not hold up the next', async () => {
    const badKey = await insertRequest('leave', {
        leaveTypeId: fixture.leaveType.id,
        from: '2027-02-30',
        to: '2027-03-01',
    });
    const goodKey = await insertLeaveRequest('2027-02-02');
    expect(await waitForResult(badKey)).toMatchObject({
        status: 'refused',
        message: expect.stringMatching(/valid date/),
    });
    expect(await waitForResult(goodKey)).toMatchObject({ status: 'accepted' });
});

test('an oversized payload is refused', async () => {
    const key = await insertRequest('taxDeclaration', {
        regime: 'new',
        padding: 'x'.repeat(300_000),
    });
    expect(await waitForResult(key)).toMatchObject({ status: 'refused' });
});

test('an incomplete complaint is refused in the same words as incomplete leave', async () => {
    const complaint = await waitForResult(await insertRequest('complaint', { summary: ' ' }));
    const leave = await waitForResult(await insertRequest('leave', { from: '2027-02-01' }));
    expect(complaint).toEqual({ ...leave, key: complaint.key });
});

test.each([
    ['complaint', { summary: 'Remarks in the canteen' }],
    ['taxDeclaration', { regime: 'new' }],
])('each accepted %s gets a new opaque record id', async (kind, payload) => {
    const first = await waitForResult(await insertRequest(kind, payload));
    const second = await waitForResult(await insertRequest(kind, payload));
    expect(second.record_id).not.toBe(first.record_id);
});

test('a row added while every server was down is answered after a start', async () => {
    await server.stopWorkers();
    const key = await insertLeaveRequest('2027-02-03');
    onTestFinished(startRequestIntake(server.services));
    expect(await waitForResult(key)).toMatchObject({ status: 'accepted' });
});
