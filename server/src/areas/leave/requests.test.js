import { describe, expect, test } from 'vitest';
import { addLeaveFixture } from '../../../../test/support/leave-fixture.js';
import { lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();

async function createFixture(leaveTypeValues) {
    return addLeaveFixture(await server.createCompany(), leaveTypeValues);
}

describe('a new request', () => {
    test('counts working days by the office’s work week', async () => {
        const { company, hr, requestLeave } = await createFixture();
        const workWeek = { offWeekdays: [7], offSaturdays: [2, 4] };
        const office = await hr.post('/offices', { name: 'Plant', state: 'KA', workWeek });
        const { id: employeeId } = await company.addEmployee({ officeId: office.id });
        const request = await requestLeave('2027-02-06', '2027-02-13', { employeeId });
        expect(request.days).toBe(6);
    });

    test('for past dates follows the work week of that time', async () => {
        const { company, hr, employee, requestLeave } = await createFixture();
        const payload = { at: '2027-01-11T03:30:00Z', direction: 'in' };
        await company.sendEmployeeRequest({ employeeId: employee.id, kind: 'punch', payload });
        server.clock.setTime('2027-01-19T03:30:00Z');
        const { version } = await hr.get('/company');
        await hr.patch('/company', { version, workWeek: { offWeekdays: [7] } });
        expect((await requestLeave('2027-01-15', '2027-01-18')).days).toBe(2);
    });

    test('follows a past work week in a company that has payroll but no punches', async () => {
        const { hr, requestLeave } = await createFixture();
        await lockMonth(hr, '2026-12');
        server.clock.setTime('2027-01-19T03:30:00Z');
        const { version } = await hr.get('/company');
        await hr.patch('/company', { version, workWeek: { offWeekdays: [7] } });
        expect((await requestLeave('2027-01-15', '2027-01-18')).days).toBe(2);
    });

    test('ignores another office’s holiday', async () => {
        const { hr, requestLeave } = await createFixture();
        const office = await hr.post('/offices', { name: 'Pune', state: 'MH' });
        await hr.post('/holidays', {
            date: '2027-02-19',
            name: 'Shivaji Jayanti',
            officeId: office.id,
        });
        expect((await requestLeave('2027-02-19', '2027-02-19')).days).toBe(1);
    });

    test('is refused for a half day on a holiday', async () => {
        const { hr, requestLeave } = await createFixture();
        await hr.post('/holidays', { date: '2027-01-26', name: 'Republic Day' });
        await expect(
            requestLeave('2027-01-26', '2027-01-26', { halfDay: true }),
        ).rejects.toMatchObject({ status: 422, code: 'no_working_day' });
    });

    test('is refused when it overlaps one sent at the same moment', async () => {
        const { requestLeave } = await createFixture();
        const results = await Promise.allSettled([
            requestLeave('2027-01-20', '2027-01-22'),
            requestLeave('2027-01-22', '2027-01-25'),
        ]);
        expect(results.map((result) => result.reason?.code).filter(Boolean)).toEqual([
            'overlapping_leave',
        ]);
    });

    test.each([
        ['to', '2027-01-22', '2027-01-20', false],
        ['halfDay', '2027-01-20', '2027-01-21', true],
        ['from', '2031-01-20', '2031-01-21', false],
    ])('names the field %s for %s to %s', async (field, from, to, halfDay) => {
        const { requestLeave } = await createFixture();
        await expect(requestLeave(from, to, { halfDay })).rejects.toHaveProperty(['fields', field]);
    });

    test('lists only colleagues of the same department as also away', async () => {
        const { company, requestLeave } = await createFixture();
        const colleague = await company.addEmployee({ name: 'Rohan Kulkarni' });
        const outsider = await company.addEmployee({
            departmentId: (await company.addDepartment()).id,
        });
        await requestLeave('2027-01-19', '2027-01-21', { employeeId: colleague.id });
        await requestLeave('2027-01-19', '2027-01-21', { employeeId: outsider.id });
        const { alsoAway } = await requestLeave('2027-01-20', '2027-01-22');
        expect(alsoAway).toMatchObject([{ employeeName: 'Rohan Kulkarni' }]);
    });

    test('appears in the team calendar as an overlap', async () => {
        const { company, manager, requestLeave, takeLeave } = await createFixture();
        await takeLeave('2027-01-19', '2027-01-20', {
            employeeId: (await company.addEmployee()).id,
        });
        await requestLeave('2027-01-20', '2027-01-22');
        const { days } = await manager.get('/leave-calendar', { month: '2027-01' });
        expect(days.filter((day) => day.hasOverlap)).toMatchObject([
            { date: '2027-01-20', approvedCount: 1, pendingCount: 1 },
        ]);
    });
});

test('the team calendar counts joiners and leavers only while they are employed', async () => {
    const { company, hr, employee } = await createFixture();
    await company.addEmployee({ joinDate: '2027-02-02' });
    await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-02-03' });
    const { days } = await hr.get('/leave-calendar', { month: '2027-02' });
    expect(days.slice(0, 4).map((day) => day.scheduledCount)).toEqual([1, 2, 2, 1]);
});

describe('recounting', () => {
    test('a holiday declared later gives the day back', async () => {
        const { hr, takeLeave, getBalance } = await createFixture();
        await takeLeave('2027-01-20', '2027-01-22');
        await hr.post('/holidays', { date: '2027-01-21', name: 'Election day' });
        expect(await getBalance()).toBe(10);
    });

    test('deleting a mistaken holiday takes the day again', async () => {
        const { hr, takeLeave, getBalance } = await createFixture();
        await takeLeave('2027-01-21', '2027-01-21');
        const holiday = await hr.post('/holidays', { date: '2027-01-21', name: 'Election day' });
        await hr.delete(`/holidays/${holiday.id}`);
        expect(await getBalance()).toBe(11);
    });

    test('moving a holiday recounts the leave on its old and its new date', async () => {
        const { hr, takeLeave, reloadRequest } = await createFixture();
        const { id, version } = await hr.post('/holidays', {
            date: '2027-01-21',
            name: 'Election day',
        });
        const januaryRequest = await takeLeave('2027-01-20', '2027-01-22');
        const marchRequest = await takeLeave('2027-03-01', '2027-03-03');
        await hr.patch(`/holidays/${id}`, { version, date: '2027-03-03' });
        expect((await reloadRequest(januaryRequest)).days).toBe(3);
        expect((await reloadRequest(marchRequest)).days).toBe(2);
    });

    test('limiting a holiday to another office takes the day again', async () => {
        const { hr, takeLeave, getBalance } = await createFixture();
        const office = await hr.post('/offices', { name: 'Pune', state: 'MH' });
        const { id, version } = await hr.post('/holidays', {
            date: '2027-01-21',
            name: 'Election day',
        });
        await takeLeave('2027-01-20', '2027-01-22');
        await hr.patch(`/holidays/${id}`, { version, officeId: office.id });
        expect(await getBalance()).toBe(9);
    });

    test('a holiday gives each person’s day back to its own leave type', async () => {
        const { company, hr, takeLeave, getBalance } = await createFixture();
        const sickLeave = await hr.post('/leave-types', {
            name: 'Sick leave',
            annualQuota: 6,
            carryForwardMax: 0,
        });
        const { id: employeeId } = await company.addEmployee();
        await takeLeave('2027-01-20', '2027-01-22');
        await takeLeave('2027-01-21', '2027-01-22', { employeeId, leaveTypeId: sickLeave.id });
        await hr.post('/holidays', { date: '2027-01-21', name: 'Election day' });
        expect(await getBalance()).toBe(10);
        expect(await hr.listAll(`/employees/${employeeId}/leave-balances`)).toMatchObject([
            { balance: 12 },
            { leaveTypeId: sickLeave.id, balance: 5 },
        ]);
    });

    test('a holiday gives back an unpaid day before a paid one', async () => {
        const { hr, requestLeave, approveLeave, reloadRequest } = await createFixture({
            annualQuota: 2,
        });
        const request = await requestLeave('2027-01-20', '2027-01-22');
        await approveLeave(request, { overrideReason: 'Wedding', overrideMode: 'unpaid' });
        await hr.post('/holidays', { date: '2027-01-20', name: 'Election day' });
        expect(await reloadRequest(request)).toMatchObject({ days: 2, unpaidDays: 0 });
    });

    test('a new work week changes only the days from today on', async () => {
        const { hr, takeLeave, reloadRequest } = await createFixture();
        const request = await takeLeave('2027-01-15', '2027-01-25');
        const { version } = await hr.get('/company');
        await hr.patch('/company', { version, workWeek: { offWeekdays: [7] } });
        expect((await reloadRequest(request)).days).toBe(8);
    });

    test('an exit cancels a pending request after the last day', async () => {
        const { hr, employee, requestLeave, reloadRequest } = await createFixture();
        const request = await requestLeave('2027-02-10', '2027-02-11');
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-31' });
        expect((await reloadRequest(request)).status).toBe('cancelled');
    });

    test('withdrawing an exit counts past days again', async () => {
        const { hr, employee, takeLeave, getBalance } = await createFixture();
        await takeLeave('2027-01-11', '2027-01-15');
        const leaver = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-12' });
        await hr.postVerb('/employees', leaver, 'withdraw-exit', { reason: 'Wrong person' });
        expect(await getBalance()).toBe(7);
    });

    test('withdrawing an exit restores the paid part of partly unpaid leave', async () => {
        const { hr, employee, requestLeave, approveLeave, reloadRequest } = await createFixture({
            annualQuota: 2,
        });
        const request = await requestLeave('2027-02-01', '2027-02-03');
        await approveLeave(request, { overrideReason: 'Wedding', overrideMode: 'unpaid' });
        const leaver = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-31' });
        await hr.postVerb('/employees', leaver, 'withdraw-exit', { reason: 'Staying on' });
        expect(await reloadRequest(request)).toMatchObject({ days: 3, unpaidDays: 1 });
    });

    test('a transfer moves the request to the new department’s inbox', async () => {
        const { company, hr, employee, requestLeave } = await createFixture();
        await requestLeave('2027-02-10', '2027-02-11');
        const { id: departmentId } = await company.addDepartment();
        const newManager = await company.addUser('manager', { departmentId });
        await hr.patch(`/employees/${employee.id}`, { version: employee.version, departmentId });
        expect((await newManager.get('/home')).leave.pendingCount).toBe(1);
    });
});

describe('the employee app', () => {
    function sendCancel({ company, employee }, request, employeeId = employee.id) {
        return company.sendEmployeeRequest({
            employeeId,
            kind: 'leaveCancel',
            payload: { leaveRequestId: request.id },
        });
    }

    test('puts a request in the manager’s inbox', async () => {
        const { company, manager, employee, leaveType } = await createFixture();
        const payload = {
            leaveTypeId: leaveType.id,
            from: '2027-01-20',
            to: '2027-01-22',
            halfDay: false,
        };
        const { recordId } = await company.sendEmployeeRequest({
            employeeId: employee.id,
            kind: 'leave',
            payload,
        });
        const { items } = await manager.get('/leave-requests', {
            status: 'pending',
            canDecide: true,
        });
        expect(items).toMatchObject([
            { id: recordId, impact: [{ balanceBefore: 12, balanceAfter: 9 }] },
        ]);
    });

    test('cancels approved leave that has not begun', async () => {
        const fixture = await createFixture();
        await sendCancel(fixture, await fixture.takeLeave('2027-01-20', '2027-01-22'));
        const rows = await server
            .db('employeeApp.leaveBalances')
            .where({ employeeId: fixture.employee.id });
        expect(rows).toMatchObject([{ year: 2027, balance: 12 }]);
    });

    test('cannot cancel leave that has begun', async () => {
        const fixture = await createFixture();
        const result = await sendCancel(
            fixture,
            await fixture.takeLeave('2027-01-18', '2027-01-22'),
        );
        expect(result).toMatchObject({
            status: 'refused',
            message: expect.stringContaining('has begun'),
        });
    });

    test('cannot cancel another employee’s leave', async () => {
        const fixture = await createFixture();
        const request = await fixture.requestLeave('2027-01-20', '2027-01-22');
        const colleague = await fixture.company.addEmployee();
        expect((await sendCancel(fixture, request, colleague.id)).status).toBe('refused');
    });
});

describe('after a move to another office', () => {
    const HOLIDAY = { date: '2027-01-14', name: 'Sankranti' };

    /** The history of offices starts with the company's first punch or locked run. */
    async function createMoveFixture() {
        const fixture = await createFixture();
        const { company, hr } = fixture;
        const oldOffice = await hr.post('/offices', { name: 'Bengaluru', state: 'KA' });
        const newOffice = await hr.post('/offices', { name: 'Mysuru', state: 'KA' });
        const { id: employeeId, version } = await company.addEmployee({ officeId: oldOffice.id });
        await hr.post('/holidays', { ...HOLIDAY, officeId: oldOffice.id });
        const payload = { at: '2027-01-11T03:30:00Z', direction: 'in' };
        await company.sendEmployeeRequest({ employeeId, kind: 'punch', payload });
        server.clock.setTime('2027-01-19T03:30:00Z');
        const moveEmployee = () =>
            hr.patch(`/employees/${employeeId}`, { version, officeId: newOffice.id });
        return { ...fixture, employeeId, moveEmployee };
    }

    test('backdated leave skips the old office’s holiday', async () => {
        const { employeeId, moveEmployee, requestLeave } = await createMoveFixture();
        await moveEmployee();
        expect((await requestLeave('2027-01-13', '2027-01-15', { employeeId })).days).toBe(2);
    });

    test('a third office’s holiday on the same date takes no day', async () => {
        const { hr, employeeId, moveEmployee, takeLeave, reloadRequest } =
            await createMoveFixture();
        const request = await takeLeave('2027-01-13', '2027-01-15', { employeeId });
        await moveEmployee();
        const thirdOffice = await hr.post('/offices', { name: 'Pune', state: 'MH' });
        await hr.post('/holidays', { ...HOLIDAY, officeId: thirdOffice.id });
        expect((await reloadRequest(request)).days).toBe(2);
    });
});
