import { describe, expect, test } from 'vitest';
import { createPayrollYear } from '../../test/support/payroll-year.js';

const CEILING_UPDATE = ['pf-ceiling-2026'];
const WAGE_CODE_UPDATE = ['wage-code-2025'];

describe('provident fund', () => {
    test.each([
        ['2026-08', 8_000, 35, true, 960, 666],
        ['2026-08', 12_345, 35, true, 1_481, 1_028],
        ['2026-08', 14_999, 35, true, 1_800, 1_249],
        ['2026-08', 15_000, 35, true, 1_800, 1_250],
        ['2026-08', 20_000, 35, true, 1_800, 1_250],
        ['2026-12', 20_000, 35, false, 1_800, 1_250],
        ['2026-08', 20_000, 59, false, 1_800, 0],
        ['2026-09', 12_000, 35, true, 1_440, 1_000],
        ['2026-09', 20_000, 35, true, 2_080, 1_444],
        ['2026-09', 40_000, 35, true, 2_360, 1_638],
        ['2026-10', 12_000, 35, true, 1_440, 1_000],
        ['2026-10', 20_000, 35, true, 2_400, 1_666],
        ['2026-10', 40_000, 35, true, 3_000, 2_083],
    ])(
        '%s, basic %i, age %i, higher ceiling %s: each pays %i, with EPS %i',
        (month, basic, age, isApplied, share, eps) => {
            const year = createPayrollYear({
                gross: 2 * basic,
                birthDate: `${2026 - age}-01-01`,
                updateKeys: isApplied ? CEILING_UPDATE : [],
            });
            expect(year.lockMonth(month)).toMatchObject({ pfEmp: share, pfEr: share, eps });
        },
    );

    test.each([
        [{ isPfMember: false }, { pfEmp: 0, pfEr: 0, eps: 0 }],
        [{ isEpsMember: false }, { pfEmp: 1_800, pfEr: 1_800, eps: 0, edliWages: 15_000 }],
        [{ isPfOnFullBasic: true }, { pfEmp: 3_600, pfEr: 3_600, eps: 1_250 }],
        [{ voluntaryPfPct: 5 }, { pfEmp: 3_300, pfEr: 1_800, eps: 1_250 }],
    ])('the option %j on a basic of 30,000 gives %j', (options, expected) => {
        expect(createPayrollYear({ gross: 60_000, ...options }).lockMonth('2026-06')).toMatchObject(
            expected,
        );
    });

    test('unpaid days lower the wages but not the ceiling', () => {
        const year = createPayrollYear({ gross: 60_000 });
        year.setUnpaidDays('2026-06-10', 1);
        expect(year.lockMonth('2026-06')).toMatchObject({ basic: 29_000, pfEmp: 1_800 });
    });

    test('a joiner after the ceiling rose is capped on that part of September alone', () => {
        const year = createPayrollYear({
            gross: 120_000,
            joinDate: '2026-09-17',
            updateKeys: CEILING_UPDATE,
        });
        expect(year.lockMonth('2026-09')).toMatchObject({ pfWages: 11_667, pfEmp: 1_400 });
    });
});

describe('someone outside the pension scheme, once the ceiling has risen', () => {
    const createYear = (basic) =>
        createPayrollYear({ gross: 2 * basic, isEpsMember: false, updateKeys: CEILING_UPDATE });

    test.each([
        [20_000, [0, 777, 1_666]],
        [25_000, [0, 972, 2_083]],
        [25_001, [0, 0, 0]],
        [15_000, [0, 0, 0]],
    ])('on a basic of %i has EPS of %j from August to October', (basic, expected) => {
        const lines = createYear(basic).lockMonths('2026-08', '2026-10');
        expect(lines.map((line) => line.eps)).toEqual(expected);
    });

    test('stays in it after a raise above the new ceiling', () => {
        const year = createYear(20_000);
        year.setSalary('2026-11-01', 60_000);
        expect(year.lockMonth('2026-12').eps).toBe(2_083);
    });
});

describe('employees’ state insurance', () => {
    test.each([
        [10_000, 75, 325],
        [15_001, 113, 488],
        [20_999, 158, 683],
        [21_000, 158, 683],
        [21_001, 0, 0],
        [25_000, 0, 0],
        [5_000, 0, 163],
    ])('a gross of %i gives %i and %i', (gross, esiEmp, esiEr) => {
        expect(createPayrollYear({ gross }).lockMonth('2026-06')).toMatchObject({ esiEmp, esiEr });
    });

    test('a share that is a whole number of rupees is not rounded up', () => {
        expect(createPayrollYear({ gross: 16_400 }).lockMonth('2026-06')).toMatchObject({
            esiEmp: 123,
            esiEr: 533,
        });
    });

    test('a disability raises the limit to 25,000', () => {
        expect(
            createPayrollYear({ gross: 25_000, hasDisability: true }).lockMonth('2026-06').esiEmp,
        ).toBe(188);
    });

    test.each(['2026-04', '2026-08'])(
        'cover outlasts a July raise until September, with a first run in %s',
        (firstMonth) => {
            const year = createPayrollYear({ gross: 20_000 });
            year.setSalary('2026-07-01', 23_000);
            expect(year.lockMonths(firstMonth, '2026-10').slice(-2)).toMatchObject([
                { esiEmp: 173, esiEr: 748 },
                { esiEmp: 0, esiEr: 0 },
            ]);
        },
    );

    test('a bonus neither ends cover nor escapes it', () => {
        const year = createPayrollYear({ gross: 20_000 });
        year.addItem('earning', 4_000, '2026-06');
        expect(year.lockMonth('2026-06')).toMatchObject({ esiEmp: 180, esiEr: 780 });
    });
});

describe('the Code on Wages', () => {
    const salary = { gross: 24_000, basic: 6_000, updateKeys: WAGE_CODE_UPDATE };

    test('wages for PF and ESI are all pay except HRA', () => {
        const line = createPayrollYear({ ...salary, hra: 10_000 }).lockMonth('2026-06');
        expect(line).toMatchObject({
            pfWages: 14_000,
            pfEmp: 1_680,
            esiWages: 14_000,
            esiEmp: 105,
        });
    });

    test('wages are at least half of all pay', () => {
        expect(createPayrollYear({ ...salary, hra: 16_000 }).lockMonth('2026-06').pfWages).toBe(
            12_000,
        );
    });

    test('it covers only the last 10 days of November 2025', () => {
        expect(createPayrollYear({ ...salary, hra: 12_000 }).lockMonth('2025-11').pfWages).toBe(
            8_000,
        );
    });
});
