import { beforeEach, describe, expect, test } from 'vitest';
import {
    approveMonth,
    computeMonth,
    editLine,
    getLine,
    lockMonth,
    prepareMonth,
    sendRunVerb,
    submitMonth,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const MONTH = '2027-01';
const BONUS = { kind: 'earning', amount: 5_000, reason: 'Bonus' };
const server = setUpTestServer();
let company, hr, employee;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee({ name: 'Meera Nair' });
});

const getRun = (run, client = hr) => client.get(`/payroll-runs/${run.id}`);
const editEmployee = (changes) =>
    hr.patch(`/employees/${employee.id}`, { version: employee.version, ...changes });

describe('a run’s steps', () => {
    test('a line carries its gross, deductions and net', async () => {
        const run = await computeMonth(hr, MONTH);
        expect(await hr.listAll(`/payroll-runs/${run.id}/lines`)).toMatchObject([
            {
                runId: run.id,
                employeeId: employee.id,
                gross: 40_000,
                pfEmp: 1_800,
                pfEr: 1_800,
                esiEmp: 0,
                esiEr: 0,
                pt: 200,
                tds: 0,
                loanEmi: 0,
                reimbursement: 0,
                net: 38_000,
                issue: null,
            },
        ]);
    });

    test('the timeline has each decision with its actor and reason', async () => {
        const leader = await company.addUser('leader', { name: 'Vikram Iyer' });
        const run = await sendRunVerb(leader, await submitMonth(hr, MONTH), 'send-back', {
            reason: 'Add the bonus',
        });
        expect(run).toMatchObject({
            status: 'computed',
            timeline: [
                { action: 'create' },
                { action: 'compute' },
                { action: 'submit', actorName: 'Ananya Rao' },
                { action: 'send-back', actorName: 'Vikram Iyer', note: 'Add the bonus' },
            ],
        });
    });

    test.each([
        [38_000, 200],
        [37_999, 403],
    ])(
        'with a threshold of %i, HR’s approval of 38,000 answers %i',
        async (approvalThresholdInr, status) => {
            await hr.patch('/company', {
                version: (await hr.get('/company')).version,
                approvalThresholdInr,
            });
            const { id, version } = await submitMonth(hr, MONTH);
            expect(
                await hr.request('post', `/payroll-runs/${id}/approve`, { version }),
            ).toMatchObject({ status });
        },
    );

    test('a month cannot be skipped', async () => {
        await lockMonth(hr, '2026-11');
        await expect(submitMonth(hr, MONTH)).rejects.toThrow(
            'Lock the payroll for December 2026 first',
        );
    });

    test('a run computed before the previous month locked asks for another compute', async () => {
        const run = await computeMonth(hr, MONTH);
        await lockMonth(hr, '2026-12');
        expect((await getRun(run)).runBlockers).toMatchObject([{ code: 'compute_again' }]);
    });

    test('an adjustment can be removed when nothing else keeps the line', async () => {
        const run = await computeMonth(hr, MONTH);
        await editLine(hr, run, employee, { adjustments: [BONUS] });
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-12-31' });
        expect((await editLine(hr, run, employee, { adjustments: [] })).gross).toBe(0);
    });

    test('deleting a computed run frees its month', async () => {
        await hr.delete(`/payroll-runs/${(await computeMonth(hr, MONTH)).id}`);
        expect(await computeMonth(hr, MONTH)).toMatchObject({ version: 2, lineCount: 1 });
    });
});

describe('submission', () => {
    test('a missing IFSC blocks it by name', async () => {
        await editEmployee({ ifsc: null });
        await expect(submitMonth(hr, MONTH)).rejects.toThrow('Meera Nair: IFSC is missing');
    });

    test.each([
        ['a bank account', () => editEmployee({ bankAccount: '999000111222' })],
        ['a joiner', () => company.addEmployee()],
        [
            'a pay item',
            () => hr.post('/pay-items', { ...BONUS, employeeId: employee.id, firstMonth: MONTH }),
        ],
        ['an exit', () => hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-12-31' })],
    ])('%s entered since compute asks for another compute', async (_input, changeInput) => {
        const run = await prepareMonth(hr, MONTH);
        await changeInput();
        await expect(sendRunVerb(hr, run, 'submit')).rejects.toMatchObject({
            status: 422,
            code: 'compute_again',
        });
    });

    test('a change that no line depends on does not stop it', async () => {
        const run = await prepareMonth(hr, MONTH);
        await editEmployee({ phone: '9876543210' });
        expect((await sendRunVerb(hr, run, 'submit')).status).toBe('submitted');
    });

    test('it freezes the bank account', async () => {
        const run = await submitMonth(hr, MONTH);
        await editEmployee({ ifsc: 'SBIN0000001' });
        await sendRunVerb(hr, await sendRunVerb(hr, run, 'approve'), 'lock');
        expect((await getLine(hr, run, employee)).ifsc).toBe('HDFC0001234');
    });
});

describe('a locked run', () => {
    test('twenty locks at once take one EMI', async () => {
        const request = await hr.post('/loans', {
            employeeId: employee.id,
            principal: 100_000,
            ratePct: 12,
            tenureMonths: 12,
        });
        await hr.postVerb('/loans', await hr.postVerb('/loans', request, 'approve'), 'disburse', {
            firstEmiMonth: MONTH,
        });
        await computeMonth(hr, MONTH);
        await computeMonth(hr, MONTH);
        const run = await approveMonth(hr, MONTH);
        const results = await Promise.allSettled(
            Array.from({ length: 20 }, () => sendRunVerb(hr, run, 'lock')),
        );
        expect(results.filter(({ reason }) => reason?.status === 409)).toHaveLength(19);
        expect((await hr.get(`/loans/${request.id}`)).outstanding).toBe(92_115);
        expect((await getRun(run)).version).toBe(run.version + 1);
    });
});
