import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

test('departments are listed by name in any letter case', async () => {
    for (const name of ['IT', 'e-Commerce', 'Inventory']) {
        await company.addDepartment({ name });
    }
    const departments = await hr.listAll('/departments', { limit: 1 });
    expect(departments.map(({ name }) => name)).toEqual(['e-Commerce', 'Inventory', 'IT']);
});

describe('a department’s head', () => {
    let employee;
    let head;

    beforeEach(async () => {
        employee = await company.addEmployee();
        head = await company.addUser('manager', { employeeId: employee.id });
        const { id, version } = await company.getDefaultDepartment();
        await hr.patch(`/departments/${id}`, { version, headUserId: head.user.id });
    });

    async function getHeadUserId(departmentId = employee.departmentId) {
        return (await hr.get(`/departments/${departmentId}`)).headUserId;
    }

    test('is removed by a transfer to another department', async () => {
        const { id: departmentId } = await company.addDepartment();
        await hr.postVerb('/employees', employee, 'transfer', { departmentId });
        expect(await getHeadUserId()).toBeNull();
    });

    test('stays after a transfer into that department', async () => {
        const { id: departmentId } = await company.addDepartment({ headUserId: head.user.id });
        await hr.postVerb('/employees', employee, 'transfer', { departmentId });
        expect(await getHeadUserId(departmentId)).toBe(head.user.id);
    });

    test('is removed when their account moves to another department', async () => {
        const { id: departmentId } = await company.addDepartment();
        const { id, version } = await hr.get(`/users/${head.user.id}`);
        await hr.patch(`/users/${id}`, { version, departmentId });
        expect(await getHeadUserId()).toBeNull();
    });

    test('stays through their last day', async () => {
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-18' });
        expect(await getHeadUserId()).toBe(head.user.id);
    });

    test('is removed after their last day', async () => {
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-18' });
        server.clock.setTime('2027-01-19T06:00:00Z');
        await company.runScheduledTasks();
        expect(await getHeadUserId()).toBeNull();
    });

    test('is removed when their account is erased', async () => {
        const request = await head.post('/deletion-requests', {});
        await hr.postVerb('/deletion-requests', request, 'complete');
        expect(await getHeadUserId()).toBeNull();
    });
});
