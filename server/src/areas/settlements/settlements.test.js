import { beforeEach, describe, expect, test } from 'vitest';
import {
    computeMonth,
    declineOpenRateUpdates,
    getLine,
    lockMonth,
    submitMonth,
    toSalary,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const MONTH = '2027-01';
// January's pay of 52,000 less PF and PT, and gratuity for six years on a basic of 26,000.
const NET = 50_000 + 90_000;
const server = setUpTestServer();
let company, hr, employee;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee({ joinDate: '2021-01-01', ...toSalary(52_000) });
});

const sendVerb = (settlement, verb, body) => hr.postVerb('/settlements', settlement, verb, body);
const markPaid = (settlement) => sendVerb(settlement, 'mark-paid', { paidOn: '2027-01-18' });
const addDeduction = () =>
    hr.post('/pay-items', {
        employeeId: employee.id,
        kind: 'deduction',
        amount: 900,
        reason: 'Lost badge',
        firstMonth: MONTH,
    });

async function prepareSettlement(terms) {
    employee = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-31' });
    return hr.post('/settlements', { employeeId: employee.id, ...terms });
}

async function submitSettlement(terms) {
    await declineOpenRateUpdates(hr);
    return sendVerb(await prepareSettlement(terms), 'submit');
}

async function approveSettlement(terms) {
    return sendVerb(await submitSettlement(terms), 'approve');
}

function rehireEmployee() {
    return hr.postVerb('/employees', employee, 'rehire', {
        joinDate: '2027-02-01',
        ...toSalary(52_000),
    });
}

test('the statement has last pay, gratuity and notice recovery', async () => {
    expect(await prepareSettlement({ noticeShortfallDays: 15 })).toMatchObject({
        net: NET - 26_000,
        line: { gross: 142_000, taxable: 52_000, gratuity: 90_000, noticeRecovery: 26_000 },
    });
});

test('approval recovers and closes the loans', async () => {
    const loan = await hr.post('/loans', {
        employeeId: employee.id,
        principal: 24_000,
        ratePct: 0,
        tenureMonths: 12,
    });
    await hr.postVerb('/loans', await hr.postVerb('/loans', loan, 'approve'), 'disburse', {
        firstEmiMonth: MONTH,
    });
    await approveSettlement();
    expect(await hr.get(`/loans/${loan.id}`)).toMatchObject({ status: 'closed', outstanding: 0 });
    expect((await lockMonth(hr, MONTH)).totals).toMatchObject({
        loanEmi: 24_000,
        payable: NET - 24_000,
    });
});

test('approval takes the encashed days off the balance', async () => {
    await hr.post('/leave-types', {
        name: 'Earned leave',
        annualQuota: 36,
        carryForwardMax: 0,
        encashable: true,
    });
    const { line } = await approveSettlement();
    expect(line.leaveEncashment).toBe(2_600);
    expect((await hr.get(`/employees/${employee.id}/settlement`)).encashableLeave).toEqual([]);
});

test('paid ahead, it counts in the run’s total but is not paid again', async () => {
    await markPaid(await approveSettlement());
    expect(await lockMonth(hr, MONTH)).toMatchObject({
        totalNet: NET,
        totals: { paidAhead: NET, payable: 0 },
    });
    expect((await computeMonth(hr, '2027-02')).lineCount).toBe(0);
});

test('a deduction entered after it was paid becomes owed', async () => {
    await markPaid(await approveSettlement());
    await addDeduction();
    expect(await getLine(hr, await computeMonth(hr, MONTH), employee)).toMatchObject({
        payable: 0,
        owedBalance: 900,
    });
});

test('after the last month is locked, it is counted in the next run', async () => {
    await lockMonth(hr, MONTH);
    const { id } = await approveSettlement();
    const run = await lockMonth(hr, '2027-02');
    expect(run.totals.payable).toBe(90_000);
    expect(await hr.get(`/settlements/${id}`)).toMatchObject({ status: 'paid', runId: run.id });
});

test('it cannot be paid ahead once the run that pays it is submitted', async () => {
    const settlement = await approveSettlement();
    await submitMonth(hr, MONTH);
    await expect(markPaid(settlement)).rejects.toMatchObject({ code: 'run_frozen' });
});

test('a run ignores a settlement that is not approved', async () => {
    await submitSettlement();
    expect((await computeMonth(hr, MONTH)).totalNet).toBe(50_000);
});

test('a changed input stops its approval', async () => {
    const settlement = await submitSettlement();
    await addDeduction();
    await expect(sendVerb(settlement, 'approve')).rejects.toMatchObject({ code: 'compute_again' });
});

test('above the threshold HR cannot approve it', async () => {
    await hr.patch('/company', {
        version: (await hr.get('/company')).version,
        approvalThresholdInr: NET - 1,
    });
    await expect(approveSettlement()).rejects.toMatchObject({ status: 403 });
});

test('withdrawing the exit drops a draft', async () => {
    await prepareSettlement();
    await hr.postVerb('/employees', employee, 'withdraw-exit', { reason: 'Staying on' });
    expect(await hr.listAll('/settlements')).toEqual([]);
});

test('the join date that gratuity rests on cannot change after approval', async () => {
    await approveSettlement();
    const changes = { version: employee.version, joinDate: '2019-01-01' };
    await expect(hr.patch(`/employees/${employee.id}`, changes)).rejects.toMatchObject({
        code: 'settled',
    });
});

test('an open rate update that would change it stops its submission', async () => {
    await expect(sendVerb(await prepareSettlement(), 'submit')).rejects.toMatchObject({
        code: 'rate_update_open',
    });
});

test('a rehire waits for its approval', async () => {
    await prepareSettlement();
    await expect(rehireEmployee()).rejects.toMatchObject({ code: 'settlement_open' });
});

describe('when 90 days of notice leave 16,000 owed', () => {
    let settlement;

    beforeEach(async () => {
        const { id } = await approveSettlement({ noticeShortfallDays: 90 });
        await lockMonth(hr, MONTH);
        settlement = await hr.get(`/settlements/${id}`);
    });

    test('no more than that can be repaid', async () => {
        await expect(
            sendVerb(settlement, 'record-repayment', { amount: 16_001 }),
        ).rejects.toHaveProperty('fields.amount', 'They owe ₹16,000');
    });

    test('a rehire’s pay recovers only what was not repaid, once', async () => {
        await sendVerb(settlement, 'record-repayment', { amount: 10_000 });
        await rehireEmployee();
        expect([await lockMonth(hr, '2027-02'), await computeMonth(hr, '2027-03')]).toMatchObject([
            // February's professional tax is 300.
            { totalNet: 49_900 - 6_000 },
            { totalNet: 50_000 },
        ]);
    });
});
