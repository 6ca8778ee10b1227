import { beforeEach, describe, expect, test } from 'vitest';
import { addLeaveFixture } from '../../../../test/support/leave-fixture.js';
import {
    computeMonth,
    editLine,
    getLine,
    lockMonth,
    submitMonth,
    toSalary,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr, employee, leave;

beforeEach(async () => {
    leave = await addLeaveFixture(await server.createCompany(), {
        paid: false,
        annualQuota: 0,
        carryForwardMax: 0,
    });
    ({ company, hr, employee } = leave);
});

const listLines = (run, query) => hr.listAll(`/payroll-runs/${run.id}/lines`, query);
const addPayItem = (values) =>
    hr.post('/pay-items', {
        employeeId: employee.id,
        kind: 'earning',
        amount: 1_000,
        reason: 'Shift allowance',
        firstMonth: '2026-06',
        ...values,
    });
const computeOwnLine = async (month, subject = employee) =>
    getLine(hr, await computeMonth(hr, month), subject);

describe('editing a line', () => {
    const adjustments = [{ kind: 'deduction', amount: 500, reason: 'Canteen\t"June" \\ July' }];

    test('the total and the batch follow an adjustment', async () => {
        const run = await computeMonth(hr, '2026-06');
        await editLine(hr, run, employee, { adjustments });
        expect(await hr.get(`/payroll-runs/${run.id}/batch`)).toMatchObject({
            totalNet: 37_500,
            banks: [{ name: 'HDFC Bank', count: 1, amount: 37_500 }],
        });
    });

    test('an adjustment outlives a recompute, with its text as typed', async () => {
        await editLine(hr, await computeMonth(hr, '2026-06'), employee, { adjustments });
        expect(await computeOwnLine('2026-06')).toMatchObject({ net: 37_500, adjustments });
    });

    test('a version from before the line changed is stale', async () => {
        const run = await computeMonth(hr, '2026-06');
        await editLine(hr, run, employee, { adjustments });
        await expect(
            editLine(hr, run, employee, { version: run.version, held: true }),
        ).rejects.toMatchObject({ status: 409 });
    });

    test('a held line with no IFSC stays in the total and lets the run through', async () => {
        const joiner = await company.addEmployee({ ifsc: null });
        await editLine(hr, await computeMonth(hr, '2026-06'), joiner, { held: true });
        expect(await submitMonth(hr, '2026-06')).toMatchObject({
            totalNet: 76_000,
            totals: { payable: 38_000, heldBalance: 38_000 },
        });
    });

    test.each([
        ['skipEmi', { loanEmi: 0, net: 38_000 }],
        ['carryForward', { loanEmi: 50_000, net: 0, owedBalance: 12_000 }],
    ])('%s is a way out when an EMI exceeds the pay', async (wayOut, expected) => {
        const request = await hr.post('/loans', {
            employeeId: employee.id,
            principal: 100_000,
            ratePct: 0,
            tenureMonths: 2,
        });
        await hr.postVerb('/loans', await hr.postVerb('/loans', request, 'approve'), 'disburse', {
            firstEmiMonth: '2027-01',
        });
        const line = await editLine(hr, await computeMonth(hr, '2027-01'), employee, {
            wayOut,
            reason: 'Agreed',
        });
        expect(line).toMatchObject({ ...expected, issue: null });
    });
});

describe('a change dated into a locked month', () => {
    test('a raise is paid once', async () => {
        await lockMonth(hr, '2026-04');
        await lockMonth(hr, '2026-05');
        await hr.post(`/employees/${employee.id}/salaries`, {
            effectiveFrom: '2026-04-01',
            ...toSalary(45_000),
        });
        expect((await lockMonth(hr, '2026-06')).totals.gross).toBe(55_000);
        expect((await computeOwnLine('2026-07')).gross).toBe(45_000);
    });

    test('unpaid leave is recovered, and repaid when it is cancelled', async () => {
        await lockMonth(hr, '2026-11');
        const request = await leave.takeLeave('2026-11-09', '2026-11-11');
        expect((await lockMonth(hr, '2026-12')).totals.gross).toBe(36_000);
        await hr.postVerb('/leave-requests', request, 'cancel', { reason: 'She worked' });
        expect((await computeOwnLine('2027-01')).gross).toBe(44_000);
    });

    test('a joiner entered late gets the missed days, with their PF', async () => {
        await lockMonth(hr, '2026-06');
        const joiner = await company.addEmployee({ joinDate: '2026-06-16', ...toSalary(30_000) });
        expect(await computeOwnLine('2026-07', joiner)).toMatchObject({
            gross: 45_000,
            pfEmp: 2_700,
        });
    });

    test('a rehire is not paid for the months away', async () => {
        await company.addEmployee();
        const leaver = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-04-30' });
        await lockMonth(hr, '2026-04');
        await lockMonth(hr, '2026-05');
        await hr.postVerb('/employees', leaver, 'rehire', {
            joinDate: '2026-06-16',
            ...toSalary(40_000),
        });
        expect(await computeOwnLine('2026-06')).toMatchObject({ gross: 20_000, ytdGross: 60_000 });
    });
});

describe('pay items', () => {
    test('a recurring item is paid until its last month', async () => {
        const item = await addPayItem({ isRecurring: true });
        await lockMonth(hr, '2026-06');
        await hr.patch(`/pay-items/${item.id}`, { version: item.version, lastMonth: '2026-07' });
        expect((await lockMonth(hr, '2026-07')).totals.gross).toBe(41_000);
        expect((await computeOwnLine('2026-08')).gross).toBe(40_000);
    });

    test('an item cannot be dated into a submitted month', async () => {
        await submitMonth(hr, '2026-06');
        await expect(addPayItem()).rejects.toHaveProperty('fields.firstMonth');
    });

    test('an item that was paid cannot be deleted', async () => {
        const item = await addPayItem();
        await lockMonth(hr, '2026-06');
        await expect(hr.delete(`/pay-items/${item.id}`)).rejects.toMatchObject({ code: 'in_use' });
    });
});

describe('review', () => {
    test('blocked lines come first, then held ones', async () => {
        const heldEmployee = await company.addEmployee({ name: 'Yusuf Khan' });
        await company.addEmployee({ name: 'Zoya Khan', ifsc: null });
        const run = await computeMonth(hr, '2026-06');
        await editLine(hr, run, heldEmployee, { held: true });
        expect((await listLines(run, { limit: 2 })).map((line) => line.status)).toEqual([
            'blocked',
            'held',
            'ready',
        ]);
    });

    test('a search finds a line of this run only', async () => {
        await company.addEmployee({ name: 'Yusuf Khan' });
        await lockMonth(hr, '2026-05');
        const run = await computeMonth(hr, '2026-06');
        expect(await listLines(run, { q: 'khan' })).toMatchObject([
            { employeeName: 'Yusuf Khan', runId: run.id },
        ]);
    });

    test('the bridge’s leavers include someone who has no line any more', async () => {
        await company.addEmployee();
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-06-30' });
        await lockMonth(hr, '2026-06');
        const run = await computeMonth(hr, '2026-07');
        expect(await listLines(run, { cause: 'leavers' })).toMatchObject([
            { employeeName: 'Meera Nair', causeAmount: -38_000 },
        ]);
    });
});
