import { STARTING_RATE_TABLES } from '@mohar/core/rates/starting-tables.js';
import { rateTableSchema } from '@mohar/core/schemas/rates.js';
import { beforeEach, describe, expect, test } from 'vitest';
import {
    computeMonth,
    getLine,
    lockMonth,
    prepareMonth,
    sendRunVerb,
    toSalary,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr, employee;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee({ name: 'Meera Nair' });
});

async function decideUpdate(verb, body, key = 'pf-ceiling-2026') {
    return hr.postVerb('/rate-updates', await hr.get(`/rate-updates/${key}`), verb, body);
}

async function editTable(query, changes) {
    const [{ id, version, parameters }] = await hr.listAll('/rate-tables', query);
    return hr.patch(`/rate-tables/${id}`, { version, parameters: { ...parameters, ...changes } });
}

describe('rate updates', () => {
    test('an update shows whom it affects and by how much', async () => {
        await company.addEmployee(toSalary(24_000));
        expect(await hr.get('/rate-updates/pf-ceiling-2026')).toMatchObject({
            status: 'open',
            effect: {
                employeeCount: 1,
                employerChange: 600,
                people: [{ employeeName: 'Meera Nair', employeeChange: 600 }],
            },
        });
    });

    test('an open update blocks a run that it would change', async () => {
        await expect(
            sendRunVerb(hr, await computeMonth(hr, '2026-09'), 'submit'),
        ).rejects.toMatchObject({
            code: 'rate_update_open',
            details: { keys: ['pf-ceiling-2026'] },
        });
    });

    test('an open update does not block a run that it would not change', async () => {
        expect((await sendRunVerb(hr, await computeMonth(hr, '2026-08'), 'submit')).status).toBe(
            'submitted',
        );
    });

    test('applying one asks for another compute', async () => {
        const run = await prepareMonth(hr, '2026-10');
        await decideUpdate('apply');
        await expect(sendRunVerb(hr, run, 'submit')).rejects.toMatchObject({
            code: 'rates_changed',
        });
    });

    test('applied late without arrears, it leaves locked months alone even when they are derived again', async () => {
        await lockMonth(hr, '2026-10');
        await decideUpdate('apply');
        await hr.post(`/employees/${employee.id}/salaries`, {
            effectiveFrom: '2026-10-01',
            ...toSalary(42_000, 20_000),
        });
        expect((await computeMonth(hr, '2026-11')).totals).toMatchObject({
            gross: 44_000,
            pfEmp: 2_400,
        });
    });

    test('applied late with arrears, it recovers the locked months once', async () => {
        await lockMonth(hr, '2026-09');
        await lockMonth(hr, '2026-10');
        await decideUpdate('apply', { raisesArrears: true });
        expect((await lockMonth(hr, '2026-11')).totals.pfEmp).toBe(2_400 + 280 + 600);
        expect((await computeMonth(hr, '2026-12')).totals.pfEmp).toBe(2_400);
    });

    test('applied late with arrears, it takes back no ESI that was remitted', async () => {
        const clerk = await company.addEmployee({
            ...toSalary(20_000, 12_000),
            hraMonthly: 8_000,
            allowanceMonthly: 0,
        });
        await lockMonth(hr, '2026-06');
        await decideUpdate('apply', { raisesArrears: true }, 'wage-code-2025');
        expect((await getLine(hr, await computeMonth(hr, '2026-07'), clerk)).esiEmp).toBe(90);
    });

    test('applied late with arrears, it raises ESI for someone whom it brings into cover', async () => {
        const clerk = await company.addEmployee({
            ...toSalary(24_000, 14_000),
            hraMonthly: 10_000,
            allowanceMonthly: 0,
        });
        await lockMonth(hr, '2026-06');
        await decideUpdate('apply', { raisesArrears: true }, 'wage-code-2025');
        expect(await getLine(hr, await computeMonth(hr, '2026-07'), clerk)).toMatchObject({
            esiEmp: 2 * 105,
            esiEr: 2 * 455,
        });
    });

    test('declining an applied update restores the earlier rates', async () => {
        await decideUpdate('apply');
        await decideUpdate('decline');
        expect((await computeMonth(hr, '2026-10')).totals.pfEmp).toBe(1_800);
    });

    test('HR chooses the components that count as wages', async () => {
        const clerk = await company.addEmployee(toSalary(26_000, 8_000));
        await decideUpdate('apply', { components: ['basic'] }, 'wage-code-2025');
        expect((await getLine(hr, await computeMonth(hr, '2026-06'), clerk)).pfWages).toBe(13_000);
    });
});

describe('rate tables', () => {
    test('every starting table passes the form’s rules', () => {
        expect(
            STARTING_RATE_TABLES.filter((table) => !rateTableSchema.safeParse(table).success),
        ).toEqual([]);
    });

    test('a table that HR enters unblocks its state', async () => {
        const worker = await company.addEmployee({ state: 'PY' });
        expect((await computeMonth(hr, '2026-06')).blockedLines[0].issues[0].message).toContain(
            'Puducherry',
        );
        await hr.post('/rate-tables', {
            kind: 'pt',
            state: 'PY',
            effectiveFrom: '2026-04-01',
            source: 'Municipal notice',
            parameters: { basis: 'month', slabs: [{ upTo: 10_000, amount: 0 }, { amount: 125 }] },
        });
        expect(await getLine(hr, await computeMonth(hr, '2026-06'), worker)).toMatchObject({
            pt: 125,
            issue: null,
        });
    });

    test('an edit reaches the next run, and a locked run keeps its explanation', async () => {
        const lockedRun = await lockMonth(hr, '2026-06');
        const { explanations } = await getLine(hr, lockedRun, employee);
        await editTable({ kind: 'pf' }, { employeePct: 10 });
        expect((await computeMonth(hr, '2026-07')).totals.pfEmp).toBe(1_500);
        expect((await getLine(hr, lockedRun, employee)).explanations).toEqual(explanations);
    });

    test('slabs out of order are refused', async () => {
        const slabs = [{ upTo: 20_000, amount: 0 }, { upTo: 10_000, amount: 100 }, { amount: 200 }];
        await expect(editTable({ state: 'KA' }, { slabs })).rejects.toThrow(
            'Each slab must end above the one before it',
        );
    });

    test('the only PF table cannot be deleted', async () => {
        const [table] = await hr.listAll('/rate-tables', { kind: 'pf' });
        await expect(hr.delete(`/rate-tables/${table.id}`)).rejects.toMatchObject({
            code: 'first_table',
        });
    });
});
