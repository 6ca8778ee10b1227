import { describe, expect, test } from 'vitest';
import { createPayrollYear } from '../../test/support/payroll-year.js';
import { listDates } from '../dates.js';

describe('pay by calendar days', () => {
    test('a joiner is paid from the join date, and ESI is judged on the full rate', () => {
        const line = createPayrollYear({ gross: 31_000, joinDate: '2027-01-18' }).lockMonth(
            '2027-01',
        );
        expect(line).toMatchObject({ gross: 14_000, pfEmp: 840, esiEmp: 0, paidDays: 14 });
    });

    test('a raise counts from its own day', () => {
        const year = createPayrollYear({ gross: 30_000 });
        year.setSalary('2026-06-16', 48_000);
        expect(year.lockMonth('2026-06').gross).toBe(39_000);
    });

    test('unpaid days lower the gross', () => {
        const year = createPayrollYear({ gross: 30_000 });
        listDates('2026-06-08', '2026-06-09').forEach((date) => year.setUnpaidDays(date, 1));
        expect(year.lockMonth('2026-06')).toMatchObject({ gross: 28_000, unpaidDays: 2 });
    });

    test('a leaver is paid to the last day and has no later line', () => {
        const year = createPayrollYear({ gross: 30_000, lastDay: '2026-06-10' });
        expect(year.lockMonths('2026-06', '2026-07')).toMatchObject([{ gross: 10_000 }, null]);
    });
});

describe('arrears', () => {
    test('a late raise is paid once', () => {
        const year = createPayrollYear({ gross: 40_000 });
        year.lockMonths('2026-04', '2026-05');
        year.setSalary('2026-04-01', 45_000);
        expect(year.lockMonths('2026-06', '2026-07')).toMatchObject([
            { gross: 55_000 },
            { gross: 45_000 },
        ]);
    });

    test('PF on arrears stops at the ceiling of the month that they belong to', () => {
        const year = createPayrollYear({ gross: 28_000 });
        year.lockMonth('2026-04');
        year.setSalary('2026-04-01', 36_000);
        expect(year.lockMonth('2026-05').pfEmp).toBe(1_800 + 120);
    });

    test('a backdated raise above the limit does not undo ESI cover', () => {
        const year = createPayrollYear({ gross: 20_000 });
        year.lockMonth('2026-04');
        year.setSalary('2026-04-01', 24_000);
        expect(year.lockMonth('2026-05').esiEmp).toBe(180 + 30);
    });

    test('a second backdated change pays only the difference from the first', () => {
        const year = createPayrollYear({ gross: 40_000 });
        year.lockMonth('2026-04');
        year.setSalary('2026-04-01', 45_000);
        year.lockMonth('2026-05');
        year.setSalary('2026-04-01', 44_000);
        expect(year.lockMonth('2026-06').arrears).toBe(-2_000);
    });
});

describe('a recovery larger than the month’s own PF and ESI', () => {
    const ACCEPTED = { decision: { zeroNetReason: 'Overpaid' } };

    test('is set off against the following months', () => {
        const year = createPayrollYear({ gross: 20_000 });
        year.lockMonths('2026-04', '2026-05');
        listDates('2026-04-16', '2026-05-31').forEach((date) => year.setUnpaidDays(date, 1));
        expect([
            year.lockMonth('2026-06', ACCEPTED),
            ...year.lockMonths('2026-07', '2026-08'),
        ]).toMatchObject([
            { gross: -10_000, pfWages: 0, pfEmp: 0, pfEr: 0, esiWages: 0, esiEmp: 0, esiEr: 0 },
            { pfWages: 5_000, pfEmp: 600, pfEr: 600, esiWages: 10_000, esiEmp: 75, esiEr: 325 },
            { pfEmp: 1_200, esiEmp: 150, excessContributions: null },
        ]);
    });

    test('stays in a leaver’s account, and is named for a refund', () => {
        const year = createPayrollYear({ gross: 30_000 });
        year.lockMonth('2026-04');
        year.employee.lastDay = '2026-04-20';
        expect([year.lockMonth('2026-05', ACCEPTED), year.lockMonth('2026-06')]).toMatchObject([
            {
                pfEmp: 0,
                owedBalance: 10_000,
                excessContributions: { pfEmp: 600, pfEr: 600 },
                tags: expect.arrayContaining(['excessContributions']),
            },
            null,
        ]);
    });

    test('is not set off after a rehire, because the leaver’s excess was due as a refund', () => {
        const year = createPayrollYear({ gross: 18_000 });
        const firstEmployment = { joinDate: year.employee.joinDate, lastDay: '2026-04-20' };
        year.lockMonth('2026-04');
        Object.assign(year.employee, firstEmployment);
        year.lockMonth('2026-05', ACCEPTED);
        Object.assign(year.employee, {
            joinDate: '2026-06-01',
            lastDay: null,
            pastEmployments: [firstEmployment],
        });
        expect(year.lockMonth('2026-06')).toMatchObject({
            pfWages: 9_000,
            pfEmp: 1_080,
            pfEr: 1_080,
            esiEmp: 135,
            esiEr: 585,
        });
    });
});

describe('payment', () => {
    const createYear = (fields) =>
        createPayrollYear({ gross: 30_000, isPfMember: false, ...fields });

    test('held pay is released in the next run, outside its net', () => {
        const year = createYear();
        expect([
            year.lockMonth('2026-04', { decision: { held: true } }),
            ...year.lockMonths('2026-05', '2026-06'),
        ]).toMatchObject([
            { net: 30_000, payable: 0 },
            { net: 30_000, payable: 60_000 },
            { net: 30_000, payable: 30_000 },
        ]);
    });

    test('a leaver’s held pay gets a line of its own', () => {
        const year = createYear({ lastDay: '2026-04-30' });
        year.lockMonth('2026-04', { decision: { held: true } });
        expect(year.lockMonths('2026-05', '2026-06')).toMatchObject([
            { gross: 0, payable: 30_000, issue: null },
            null,
        ]);
    });

    test('a claim waits for the month of joining', () => {
        const claims = [{ category: 'Relocation', amountPaise: 50_000 }];
        expect(createYear({ joinDate: '2026-05-04' }).lockMonth('2026-04', { claims })).toBeNull();
    });

    test('holding does not lift a blocker of the filings', () => {
        expect(
            createYear({ state: 'MN' }).lockMonth('2026-04', { decision: { held: true } }).issue,
        ).toBe('missing_pt_table');
    });

    test('a shortfall that is carried forward is recovered once', () => {
        const year = createYear();
        year.addItem('deduction', 34_000, '2026-04');
        expect([
            year.lockMonth('2026-04', { decision: { zeroNetReason: 'Advance' } }),
            ...year.lockMonths('2026-05', '2026-06'),
        ]).toMatchObject([
            { net: 0, owedBalance: 4_000, issue: null },
            { net: 26_000 },
            { net: 30_000 },
        ]);
    });

    test('a month without pay deducts no tax, and blocks until it is accepted', () => {
        const year = createYear({ gross: 200_000 });
        listDates('2026-04-01', '2026-04-30').forEach((date) => year.setUnpaidDays(date, 1));
        expect(year.lockMonth('2026-04')).toMatchObject({
            tds: 0,
            net: 0,
            issue: 'net_not_positive',
        });
    });
});
