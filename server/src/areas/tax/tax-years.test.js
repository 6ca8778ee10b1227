import { beforeEach, expect, test } from 'vitest';
import {
    computeMonth,
    lockMonth,
    sendRunVerb,
    toSalary,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const OPENING = { salary: 900_000, tds: 75_400 };
const server = setUpTestServer();
let company, hr, employee, path;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee(toSalary(150_000));
    path = `/employees/${employee.id}/tax-years/2026-27`;
});

const assumeOpenings = async (month) =>
    sendRunVerb(hr, await computeMonth(hr, month), 'assume-tax-openings');

test('opening figures unblock a first run in October', async () => {
    expect((await computeMonth(hr, '2026-10')).counts.blocked).toBe(1);
    await hr.put(path, { regime: 'new', opening: OPENING });
    expect(await computeMonth(hr, '2026-10')).toMatchObject({
        counts: { blocked: 0 },
        totals: { tds: 12_567 },
    });
});

test('assuming them records the same salary with its tax deducted evenly', async () => {
    await assumeOpenings('2026-10');
    expect((await hr.get(path)).opening).toEqual({ ...OPENING, isAssumed: true });
});

test('assuming does not overwrite figures entered since the compute', async () => {
    const run = await computeMonth(hr, '2026-10');
    await hr.put(path, { regime: 'new', opening: { ...OPENING, tds: 1_000 } });
    await sendRunVerb(hr, run, 'assume-tax-openings');
    expect((await hr.get(path)).opening).toMatchObject({ tds: 1_000, isAssumed: false });
});

test('assumed figures are dropped when the first run moves to another month', async () => {
    await assumeOpenings('2026-10');
    await hr.post('/payroll-runs', { month: '2026-09' });
    expect((await hr.get(path)).opening).toBeNull();
});

test('assumed figures are dropped when the first run is deleted', async () => {
    const { id } = await assumeOpenings('2026-10');
    await hr.post('/payroll-runs', { month: '2026-11' });
    await hr.delete(`/payroll-runs/${id}`);
    expect((await hr.get(path)).opening).toBeNull();
});

test('March is blocked until assumed figures are confirmed', async () => {
    const run = await assumeOpenings('2027-03');
    expect(run.blockedLines).toMatchObject([{ issue: 'assumed_tax_opening' }]);
    expect((await sendRunVerb(hr, run, 'confirm-tax-openings')).blockedLines).toEqual([]);
});

test('a year cannot be changed after its March is locked', async () => {
    await lockMonth(hr, '2027-03');
    await expect(hr.put(path, { regime: 'old' })).rejects.toMatchObject({ code: 'year_closed' });
});

test('a save from before another save is stale', async () => {
    const { version } = await hr.get(path);
    await hr.put(path, { version, regime: 'old' });
    await expect(hr.put(path, { version, regime: 'new' })).rejects.toMatchObject({ status: 409 });
});

test('the employee app can declare a regime, but not the opening figures', async () => {
    await hr.put(path, { regime: 'new', opening: OPENING });
    const payload = {
        regime: 'old',
        declarations: { nps: 50_000 },
        opening: { salary: 0, tds: 0 },
    };
    await company.sendEmployeeRequest({ employeeId: employee.id, kind: 'taxDeclaration', payload });
    expect(await hr.get(path)).toMatchObject({
        regime: 'old',
        declarations: { nps: 50_000 },
        opening: OPENING,
    });
});
