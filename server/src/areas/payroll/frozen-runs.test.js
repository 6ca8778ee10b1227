// No test here changes anything, so they share one company.
import { beforeAll, describe, expect, test } from 'vitest';
import { editLine, lockMonth, sendRunVerb, submitMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr, employee, lockedRun, submittedRun;

beforeAll(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee();
    lockedRun = await lockMonth(hr, '2026-12');
    submittedRun = await submitMonth(hr, '2027-01');
});

describe('a submitted run', () => {
    test('cannot be locked before it is approved', async () => {
        await expect(sendRunVerb(hr, submittedRun, 'lock')).rejects.toMatchObject({
            code: 'wrong_status',
        });
    });

    test('cannot be deleted', async () => {
        await expect(hr.delete(`/payroll-runs/${submittedRun.id}`)).rejects.toMatchObject({
            code: 'run_frozen',
        });
    });

    test('is not on a manager’s Home', async () => {
        const manager = await company.addUser('manager');
        expect(await manager.get('/home')).not.toHaveProperty('payroll');
    });

    test('is on a leader’s Home, with its cost by department', async () => {
        const leader = await company.addUser('leader');
        expect((await leader.get('/home')).payroll).toMatchObject({
            pendingCount: 1,
            amounts: { trend: { departments: [{ name: 'Sales', headcount: 1, cost: 41_800 }] } },
        });
    });
});

describe('a locked run', () => {
    test.each(['2026-12', '2026-11'])('of December allows no new run for %s', async (month) => {
        await expect(hr.post('/payroll-runs', { month })).rejects.toHaveProperty('fields.month');
    });

    test('refuses an edit of a line', async () => {
        const adjustments = [{ kind: 'earning', amount: 5_000, reason: 'Bonus' }];
        await expect(editLine(hr, lockedRun, employee, { adjustments })).rejects.toMatchObject({
            status: 422,
            code: 'run_locked',
        });
    });

    test.each([
        'update payslip_lines set net_paise = 1 where run_id = ?',
        'delete from payslip_lines where run_id = ?',
        "update payroll_runs set status = 'computed' where id = ?",
    ])('is protected by the database from: %s', async (statement) => {
        await expect(server.db.raw(statement, [lockedRun.id])).rejects.toMatchObject({
            code: 'P0001',
        });
    });

    test('is the only kind that the employee app sees', async () => {
        expect(
            await server.db('employeeApp.payslips').where({ employeeId: employee.id }),
        ).toMatchObject([{ month: '2026-12', net: 38_000 }]);
    });
});
