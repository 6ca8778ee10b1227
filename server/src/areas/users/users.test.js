import { beforeEach, describe, expect, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

async function editUser(client, changes) {
    const path = `/users/${client.user.id}`;
    return hr.patch(path, { version: (await hr.get(path)).version, ...changes });
}

test('a role change applies to the next request', async () => {
    const colleague = await company.addUser('hr');
    await editUser(colleague, { role: 'leader' });
    await expect(colleague.post('/departments', { name: 'Design' })).rejects.toMatchObject({
        status: 403,
    });
});

test('nobody changes their own role', async () => {
    await company.addUser('hr');
    await expect(editUser(hr, { role: 'leader' })).rejects.toHaveProperty('fields.role');
});

test('nobody changes another’s e-mail', async () => {
    const leader = await company.addUser('leader');
    await expect(editUser(leader, { email: 'other@mail.example' })).rejects.toHaveProperty(
        'fields.email',
    );
});

test('the committee flag cannot be set on an account', async () => {
    expect(await editUser(hr, { isCommitteeMember: true })).toMatchObject({
        isCommitteeMember: false,
    });
});

test('two HR users who suspend each other at once leave one active', async () => {
    const colleague = await company.addUser('hr');
    await Promise.allSettled([
        hr.postVerb('/users', { id: colleague.user.id, version: 1 }, 'suspend'),
        colleague.postVerb('/users', { id: hr.user.id, version: 1 }, 'suspend'),
    ]);
    expect(
        await server.db('users').where({ companyId: company.id, status: 'active' }),
    ).toHaveLength(1);
});

test.each([
    ['invited', () => company.addUser('leader', { name: 'Uma Jain' })],
    [
        'promoted',
        async () =>
            editUser(await company.addUser('manager', { name: 'Uma Jain' }), { role: 'leader' }),
    ],
])('leaders are told when a leader is %s', async (_description, addLeader) => {
    const { user } = await company.addUser('leader');
    await addLeader();
    const notice = await waitUntil(() =>
        server.mailbox.messages.find(
            ({ to, subject }) => to === user.email && subject.includes('new leader'),
        ),
    );
    expect(notice.text).toContain('Uma Jain');
});

describe('the link to an employee record', () => {
    let employee;

    beforeEach(async () => {
        employee = await company.addEmployee({ email: hr.user.email });
    });

    test('is made by e-mail', async () => {
        expect(await hr.get('/me')).toMatchObject({ employeeId: employee.id });
    });

    test('cannot be dropped by its owner, even after the record’s e-mail changes', async () => {
        await hr.patch(`/employees/${employee.id}`, { version: employee.version, email: null });
        await expect(editUser(hr, { employeeId: null })).rejects.toHaveProperty(
            'fields.employeeId',
        );
    });

    test('does not lock the last HR user out when they leave', async () => {
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-15' });
        expect(await hr.get('/me')).toMatchObject({ role: 'hr' });
    });
});

describe('a leaver’s access', () => {
    let manager;

    beforeEach(async () => {
        const employee = await company.addEmployee();
        manager = await company.addUser('manager', { employeeId: employee.id });
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-18' });
    });

    test('lasts through their last day', async () => {
        expect(await manager.get('/me')).toMatchObject({ role: 'manager' });
    });

    test('ends at midnight in India', async () => {
        server.clock.setTime('2027-01-18T18:30:00Z');
        await company.runScheduledTasks();
        await expect(manager.get('/me')).rejects.toMatchObject({ status: 401 });
    });
});
