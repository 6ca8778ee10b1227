import { beforeAll, describe, expect, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { getLine, lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

beforeAll(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

const completeRequest = (request) => hr.postVerb('/deletion-requests', request, 'complete');

async function listTablesContaining(text) {
    const { rows } = await server.db.raw(
        `select tablename from pg_tables where case when schemaname = 'public' then
            strpos(query_to_xml(format('select * from %I', tablename), false, false, '')::text, ?) > 0 end`,
        [text],
    );
    return rows.map(({ tablename }) => tablename);
}

function waitForErasureNotice(email) {
    return waitUntil(() =>
        server.mailbox.messages.find(
            ({ to, subject }) => to === email && subject.includes('erased'),
        ),
    );
}

async function addLeaver(lastDay, values) {
    return hr.postVerb('/employees', await company.addEmployee(values), 'exit', {
        lastDay,
        reason: values?.exitReason,
    });
}

describe('an erased account', () => {
    let colleague;
    let department;

    beforeAll(async () => {
        colleague = await company.addUser('hr', { name: 'Zarina Quereshi' });
        department = await colleague.post('/departments', { name: 'Design' });
        await completeRequest(await colleague.post('/deletion-requests'));
    });

    test.each(['name', 'email'])('leaves its %s in no table', async (field) => {
        expect(await listTablesContaining(colleague.user[field])).toEqual([]);
    });

    test('is signed out', async () => {
        await expect(colleague.get('/me')).rejects.toMatchObject({ status: 401 });
    });

    test('keeps what it did in the log, without its name', async () => {
        expect(await hr.listAll('/audit-log', { entityId: department.id })).toMatchObject([
            { actorName: 'Erased user', summary: 'added the department Design' },
        ]);
    });

    test('leaves the chain verifiable', async () => {
        expect(await hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    });
});

describe('an erased employee', () => {
    let employee;

    beforeAll(async () => {
        employee = await addLeaver('2026-06-30', {
            phone: '9812340987',
            bankAccount: '556677001122',
            exitReason: 'Moving to Shillong',
        });
        await completeRequest(await hr.post('/deletion-requests', { employeeId: employee.id }));
    });

    test.each(['email', 'phone', 'bankAccount', 'exitReason'])(
        'leaves their %s in no table',
        async (field) => {
            expect(await listTablesContaining(employee[field])).toEqual([]);
        },
    );

    test('keeps the PAN that payroll records need', async () => {
        expect(await listTablesContaining(employee.pan)).toContain('employees');
    });

    test('is told that records stay for 8 years after their last financial year', async () => {
        expect((await waitForErasureNotice(employee.email)).text).toContain('31 Mar 2035');
    });

    test('leaves the chain verifiable', async () => {
        expect(await hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    });
});

test('erasing an employee leaves a namesake’s entries alone', async () => {
    const namesake = await company.addEmployee({ name: 'Ajay Khan' });
    const leaver = await addLeaver('2026-06-30', { name: 'Ajay Khan' });
    await completeRequest(await hr.post('/deletion-requests', { employeeId: leaver.id }));
    expect(await hr.listAll('/audit-log', { entityId: namesake.id })).toMatchObject([
        { isErased: false },
    ]);
});

test('the last HR user cannot be erased', async () => {
    await expect(completeRequest(await hr.post('/deletion-requests'))).rejects.toMatchObject({
        code: 'last_hr_user',
    });
});

test('a current employee cannot be erased', async () => {
    const { id } = await company.addEmployee();
    await expect(hr.post('/deletion-requests', { employeeId: id })).rejects.toMatchObject({
        code: 'still_employed',
    });
});

test('a leaver is not erased before their last month is paid', async () => {
    const { id } = await addLeaver('2027-01-15');
    await expect(
        completeRequest(await hr.post('/deletion-requests', { employeeId: id })),
    ).rejects.toMatchObject({ code: 'pay_pending' });
});

test('a manager sees only their own request', async () => {
    const [manager, leader] = [await company.addUser('manager'), await company.addUser('leader')];
    await leader.post('/deletion-requests');
    await manager.post('/deletion-requests');
    expect(await manager.listAll('/deletion-requests')).toMatchObject([
        { userId: manager.user.id, status: 'received' },
    ]);
});

test('a locked payslip outlives its employee’s erasure', async () => {
    const leaver = await addLeaver('2026-12-31');
    const run = await lockMonth(hr, '2026-12');
    await completeRequest(await hr.post('/deletion-requests', { employeeId: leaver.id }));
    expect(await getLine(hr, run, leaver)).toMatchObject({ gross: 40_000 });
});
