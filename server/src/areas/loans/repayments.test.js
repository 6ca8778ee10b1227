import { toPaise } from '@mohar/core/money.js';
import { beforeEach, expect, test } from 'vitest';
import {
    approveMonth,
    computeMonth,
    getLine,
    lockMonth,
    sendRunVerb,
    submitMonth,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { addRunningLoans } from './loans.service.js';

const server = setUpTestServer();
const INTEREST_BEARING_TERMS = { principal: 100_000, ratePct: 12, tenureMonths: 12 };
let company;
let hr;
let employee;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee();
});

/** The default is 10,000 at 0% over 3 months, from April 2026. */
async function addActiveLoan(terms = { principal: 10_000, ratePct: 0, tenureMonths: 3 }) {
    const requested = await hr.post('/loans', { employeeId: employee.id, ...terms });
    const approved = await hr.postVerb('/loans', requested, 'approve');
    return hr.postVerb('/loans', approved, 'disburse', { firstEmiMonth: '2026-04' });
}

/** Locks each month, and returns the EMI that it took. */
async function collectMonths(...months) {
    const emis = [];
    for (const month of months) {
        emis.push((await getLine(hr, await lockMonth(hr, month), employee)).loanEmi);
    }
    return emis;
}

const reloadLoan = (loan) => hr.get(`/loans/${loan.id}`);

test('the last EMI closes the loan, and none follows it', async () => {
    const loan = await addActiveLoan();
    const emis = await collectMonths('2026-04', '2026-05', '2026-06', '2026-07');
    expect(emis).toEqual([3_333, 3_333, 3_334, 0]);
    expect(await reloadLoan(loan)).toMatchObject({ status: 'closed', outstanding: 0 });
});

test('a lock lowers the outstanding by the EMI’s principal part', async () => {
    const loan = await addActiveLoan(INTEREST_BEARING_TERMS);
    expect(await collectMonths('2026-04')).toEqual([8_885]);
    expect((await reloadLoan(loan)).outstanding).toBe(92_115);
});

test('three computes and two locks take one EMI', async () => {
    const loan = await addActiveLoan();
    await computeMonth(hr, '2026-04');
    await computeMonth(hr, '2026-04');
    const run = await approveMonth(hr, '2026-04');
    await Promise.allSettled([sendRunVerb(hr, run, 'lock'), sendRunVerb(hr, run, 'lock')]);
    expect((await reloadLoan(loan)).outstanding).toBe(6_667);
});

test('a prepayment ends the loan sooner', async () => {
    await hr.postVerb('/loans', await addActiveLoan(), 'prepay', { amount: 6_000 });
    expect(await collectMonths('2026-04', '2026-05', '2026-06')).toEqual([3_333, 667, 0]);
});

test('a prepayment above the outstanding is refused', async () => {
    const prepayment = hr.postVerb('/loans', await addActiveLoan(), 'prepay', { amount: 10_001 });
    await expect(prepayment).rejects.toMatchObject({
        fields: { amount: 'Only ₹10,000 is outstanding' },
    });
});

test('a skipped month takes no EMI', async () => {
    await hr.postVerb('/loans', await addActiveLoan(), 'skip', { month: '2026-04' });
    expect(await collectMonths('2026-04', '2026-05')).toEqual([0, 3_333]);
});

test('a restored month takes its EMI', async () => {
    const loan = await hr.postVerb('/loans', await addActiveLoan(), 'skip', { month: '2026-04' });
    await hr.postVerb('/loans', loan, 'restore', { month: '2026-04' });
    expect(await collectMonths('2026-04')).toEqual([3_333]);
});

test.each(['prepay', 'skip'])('%s is refused while the EMI’s run is submitted', async (verb) => {
    const loan = await addActiveLoan();
    await submitMonth(hr, '2026-04');
    const change = hr.postVerb('/loans', loan, verb, { amount: 10_000, month: '2026-04' });
    await expect(change).rejects.toMatchObject({ code: 'run_frozen' });
});

test('a loan paid out after its first run was approved loses nothing at that lock', async () => {
    const run = await approveMonth(hr, '2026-04');
    const loan = await addActiveLoan();
    await sendRunVerb(hr, run, 'lock');
    const { outstanding, schedule } = await reloadLoan(loan);
    expect([outstanding, schedule[0].month]).toEqual([10_000, '2026-05']);
});

test('a loan that was already running keeps its remaining term', async () => {
    const runningLoan = {
        employeeId: employee.id,
        principalPaise: toPaise(10_000),
        outstandingPaise: toPaise(6_667),
        ratePct: 0,
        tenureMonths: 3,
        firstEmiMonth: '2026-04',
    };
    await company.runAsSystem((context) => addRunningLoans(context, [runningLoan]));
    expect(await collectMonths('2026-04', '2026-05')).toEqual([3_333, 3_334]);
});
