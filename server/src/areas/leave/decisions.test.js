import { describe, expect, test } from 'vitest';
import { addLeaveFixture } from '../../../../test/support/leave-fixture.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();

async function createFixture(leaveTypeValues) {
    return addLeaveFixture(await server.createCompany(), leaveTypeValues);
}

function listUnpaidDates(employee) {
    return server
        .db('leaveDays')
        .where({ employeeId: employee.id })
        .where('unpaidDays', '>', 0)
        .orderBy('date')
        .pluck('date');
}

describe('approving', () => {
    test('takes a half day as 0.5', async () => {
        const { takeLeave, getBalance } = await createFixture();
        await takeLeave('2027-01-20', '2027-01-20', { halfDay: true });
        expect(await getBalance()).toBe(11.5);
    });

    test('two requests at the same moment never overdraws', async () => {
        const { requestLeave, approveLeave, getBalance } = await createFixture({ annualQuota: 3 });
        const requests = [
            await requestLeave('2027-01-20', '2027-01-21'),
            await requestLeave('2027-01-27', '2027-01-28'),
        ];
        const results = await Promise.allSettled(requests.map((request) => approveLeave(request)));
        expect(results.map((result) => result.reason?.code).filter(Boolean)).toEqual([
            'insufficient_balance',
        ]);
        expect(await getBalance()).toBe(1);
    });

    test('an unpaid type needs no balance and gives payroll unpaid days', async () => {
        const { employee, takeLeave } = await createFixture({ paid: false, annualQuota: 0 });
        await takeLeave('2027-01-22', '2027-01-25');
        expect(await listUnpaidDates(employee)).toEqual(['2027-01-22', '2027-01-25']);
    });

    test('a request that changed is a 409', async () => {
        const { hr, requestLeave, approveLeave } = await createFixture();
        const request = await requestLeave('2027-01-20', '2027-01-20');
        await hr.patch(`/leave-requests/${request.id}`, {
            version: request.version,
            to: '2027-01-21',
        });
        await expect(approveLeave(request)).rejects.toMatchObject({ status: 409 });
    });

    test('a manager’s own request is not theirs to decide', async () => {
        const { company, employee, requestLeave } = await createFixture();
        const owner = await company.addUser('manager', { email: employee.email });
        const request = await requestLeave('2027-01-20', '2027-01-20');
        await expect(owner.postVerb('/leave-requests', request, 'approve')).rejects.toMatchObject({
            status: 403,
        });
    });

    test('the log says when HR had to decide their own request', async () => {
        const { company, hr, takeLeave } = await createFixture();
        const { id: departmentId } = await company.addDepartment();
        const { id: employeeId } = await company.addEmployee({
            email: hr.user.email,
            departmentId,
        });
        await takeLeave('2027-01-20', '2027-01-20', { employeeId });
        const { body } = await server
            .db('auditDetails')
            .where({ companyId: company.id })
            .orderBy('sequence', 'desc')
            .first();
        expect(body).toContain('no one else could decide it');
    });
});

describe('3 days against a balance of 2', () => {
    async function createShortRequest() {
        const fixture = await createFixture({ annualQuota: 2 });
        return { ...fixture, request: await fixture.requestLeave('2027-01-20', '2027-01-22') };
    }

    test('is blocked for a manager, even with a reason', async () => {
        const { manager, request } = await createShortRequest();
        await expect(
            manager.postVerb('/leave-requests', request, 'approve', { overrideReason: 'Wedding' }),
        ).rejects.toMatchObject({ status: 422, code: 'insufficient_balance' });
    });

    test('is blocked for HR without a reason', async () => {
        const { approveLeave, request } = await createShortRequest();
        await expect(approveLeave(request, { overrideReason: ' ' })).rejects.toMatchObject({
            code: 'insufficient_balance',
        });
    });

    test('is not overridden once it is shorter than HR saw', async () => {
        const { approveLeave, takeLeave, request } = await createShortRequest();
        await takeLeave('2027-01-25', '2027-01-25');
        await expect(
            approveLeave(request, { overrideReason: 'Wedding', seenShortDays: 1 }),
        ).rejects.toThrow('now short by 2 days, not 1');
    });

    test('leaves a negative balance when HR overrides', async () => {
        const { approveLeave, request, getBalance } = await createShortRequest();
        await approveLeave(request, { overrideReason: 'Wedding' });
        expect(await getBalance()).toBe(-1);
    });

    test('makes the last day unpaid when HR chooses that', async () => {
        const { approveLeave, request, employee, getBalance } = await createShortRequest();
        await approveLeave(request, { overrideReason: 'Wedding', overrideMode: 'unpaid' });
        expect(await getBalance()).toBe(0);
        expect(await listUnpaidDates(employee)).toEqual(['2027-01-22']);
    });

    test('costs a 31st of January’s gross as an unpaid day', async () => {
        const { hr, request } = await createShortRequest();
        expect(await hr.get(`/leave-requests/${request.id}/unpaid-cost`)).toEqual({
            months: [{ month: '2027-01', amount: 1290 }],
        });
    });

    test('restores only the paid days when it is cancelled', async () => {
        const { hr, approveLeave, request, employee, getBalance } = await createShortRequest();
        const approved = await approveLeave(request, {
            overrideReason: 'Wedding',
            overrideMode: 'unpaid',
        });
        await hr.postVerb('/leave-requests', approved, 'cancel', { reason: 'Postponed' });
        expect(await getBalance()).toBe(2);
        expect(await listUnpaidDates(employee)).toEqual([]);
    });
});

test('a manager sees no leave of another department', async () => {
    const { company, employee, requestLeave } = await createFixture();
    const request = await requestLeave('2027-01-20', '2027-01-20');
    const outsider = await company.addUser('manager', {
        departmentId: (await company.addDepartment()).id,
    });
    expect((await outsider.get('/leave-requests', { date: '2027-01-20' })).items).toEqual([]);
    expect((await outsider.get('/leave-balances')).items).toEqual([]);
    expect((await outsider.request('get', `/leave-requests/${request.id}`)).status).toBe(403);
    expect((await outsider.request('get', `/employees/${employee.id}/leave-balances`)).status).toBe(
        403,
    );
});

test('the history finds only decided requests of the person searched for', async () => {
    const { company, manager, requestLeave, takeLeave } = await createFixture();
    const { id } = await takeLeave('2027-01-20', '2027-01-20');
    await requestLeave('2027-01-21', '2027-01-21');
    await takeLeave('2027-01-20', '2027-01-20', { employeeId: (await company.addEmployee()).id });
    const { items } = await manager.get('/leave-requests', { status: 'decided', q: 'meera' });
    expect(items).toMatchObject([{ id }]);
});
