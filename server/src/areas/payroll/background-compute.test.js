import { beforeAll, expect, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { sendRunVerb } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const EMPLOYEE_COUNT = 2_001;
const server = setUpTestServer();
let company;

beforeAll(async () => {
    company = await server.createCompany();
    const { id } = await company.addEmployee();
    await server.db.raw(
        `with copies as (
             insert into employees (
                 company_id, id, created_at, updated_at, code, name, department_id, state, status,
                 join_date, bank_account, ifsc
             )
             select company_id, gen_random_uuid(), created_at, updated_at, serial, name,
                 department_id, state, status, join_date, bank_account || serial, ifsc
             from employees, generate_series(2, :count) serial where id = :id
             returning id
         )
         insert into salaries (
             company_id, id, created_at, updated_at, employee_id, effective_from, ctc_annual_paise,
             basic_monthly_paise, hra_monthly_paise, allowance_monthly_paise
         )
         select company_id, copies.id, created_at, updated_at, copies.id, effective_from,
             ctc_annual_paise, basic_monthly_paise, hra_monthly_paise, allowance_monthly_paise
         from salaries, copies where employee_id = :id`,
        { id, count: EMPLOYEE_COUNT },
    );
});

test('a large company’s compute answers 202 with progress, and then has every line', async () => {
    const { id, version } = await company.hr.post('/payroll-runs', { month: '2026-06' });
    const path = `/payroll-runs/${id}`;
    const reply = await company.hr.request('post', `${path}/compute`, { version });
    expect(reply).toMatchObject({
        status: 202,
        body: { progress: { doneCount: 0, totalCount: EMPLOYEE_COUNT } },
    });
    await waitUntil(async () => !(await company.hr.get(path)).progress);
    expect(await company.hr.get(path)).toMatchObject({
        status: 'computed',
        totalNet: EMPLOYEE_COUNT * 38_000,
    });
    expect(await server.db('payslipLines').where({ runId: id }).count()).toEqual([
        { count: EMPLOYEE_COUNT },
    ]);
});

test('a compute whose server died is reported, and can be sent again', async () => {
    const { id } = await company.hr.post('/payroll-runs', { month: '2026-07' });
    const progress = {
        doneCount: 1_000,
        totalCount: EMPLOYEE_COUNT,
        reportedAt: server.clock.now() - 60_000,
    };
    await server.db('payrollRuns').where({ id }).update({ progress });
    const run = await company.hr.get(`/payroll-runs/${id}`);
    expect(run).toMatchObject({ progress: null, runBlockers: [{ code: 'compute_interrupted' }] });
    expect((await sendRunVerb(company.hr, run, 'compute')).lineCount).toBe(EMPLOYEE_COUNT);
});
