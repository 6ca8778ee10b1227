import { describe, expect, test } from 'vitest';
import { createPayrollYear, getStartingRates } from '../../test/support/payroll-year.js';
import { toPaise } from '../money.js';
import { computeAnnualTax } from './annual-tax.js';

const TABLE = getStartingRates('2026-04').tax;

function computeTaxPaise(salary, taxpayer, deductions = 0) {
    return computeAnnualTax(
        TABLE,
        { regime: 'new', age: 35, hasPan: true, ...taxpayer },
        toPaise(salary),
        toPaise(deductions),
    ).taxPaise;
}

describe('the year’s tax', () => {
    test.each([
        ['new', 475_000, 0, 0],
        ['new', 1_275_000, 0, 0],
        ['new', 1_276_000, 0, 1_040],
        ['new', 1_285_000, 0, 10_400],
        ['new', 1_345_000, 0, 72_800],
        ['new', 1_350_000, 0, 74_100],
        ['new', 1_500_000, 0, 97_500],
        ['new', 2_075_000, 0, 208_000],
        ['new', 2_475_000, 0, 312_000],
        ['new', 5_075_000, 0, 1_123_200],
        ['new', 5_100_000, 0, 1_149_200],
        ['new', 6_000_000, 0, 1_552_980],
        ['new', 10_100_000, 0, 2_977_520],
        ['new', 20_200_000, 0, 6_803_680],
        ['new', 60_000_000, 0, 22_824_750],
        ['old', 550_000, 0, 0],
        ['old', 551_000, 0, 13_210],
        ['old', 700_000, 150_000, 0],
        ['old', 1_285_000, 150_000, 143_520],
        ['old', 5_250_000, 150_000, 1_417_000],
        ['old', 60_000_000, 150_000, 25_293_760],
        ['new', 1_299_000, 0, 24_960],
    ])('%s regime, salary %i, deductions %i: %i', (regime, salary, deductions, tax) => {
        expect(computeTaxPaise(salary, { regime }, deductions)).toBe(toPaise(tax));
    });

    test.each([
        [59, 75_400],
        [60, 72_800],
        [80, 62_400],
    ])('at age %i, an old-regime income of 8 lakh owes %i', (age, tax) => {
        expect(computeTaxPaise(850_000, { regime: 'old', age })).toBe(toPaise(tax));
    });

    test.each([
        [1_200_000, 0],
        [1_500_000, 285_000],
        [6_000_000, 1_552_980],
    ])('with no PAN, a salary of %i owes %i', (salary, tax) => {
        expect(computeTaxPaise(salary, { hasPan: false })).toBe(toPaise(tax));
    });
});

describe('the old regime’s deductions', () => {
    function getDeductions(declarations, month = '2026-04') {
        const year = createPayrollYear({
            state: 'KA',
            gross: 100_000,
            hra: 30_000,
            taxYear: { regime: 'old', declarations },
        });
        return year.lockMonth(month).tax.deductions;
    }

    test('the year’s own PF and professional tax count with nothing declared', () => {
        expect(getDeductions({})).toMatchObject({ investments: 21_600, pt: 2_500, hra: 0 });
    });

    test('each declaration is capped', () => {
        const declarations = {
            investments: 140_000,
            nps: 70_000,
            healthInsurance: 40_000,
            parentsHealthInsurance: 60_000,
            areParentsSenior: true,
            homeLoanInterest: 300_000,
        };
        expect(getDeductions(declarations)).toMatchObject({
            investments: 150_000,
            nps: 50_000,
            healthInsurance: 75_000,
            homeLoanInterest: 200_000,
        });
    });

    test.each([
        ['other', '2026-04', 180_000, 120_000],
        ['other', '2026-04', 600_000, 240_000],
        ['bengaluru', '2026-03', 600_000, 240_000],
        ['bengaluru', '2026-04', 600_000, 300_000],
    ])('in %s in %s, a rent of %i exempts %i of HRA', (rentCity, month, rentAnnual, exemptHra) => {
        expect(getDeductions({ rentCity, rentAnnual }, month).hra).toBe(exemptHra);
    });
});

describe('the month’s TDS', () => {
    const earlierPay = { salaryPaise: toPaise(900_000), tdsPaise: toPaise(75_400) };

    test('a first run in October spreads what the opening figures left', () => {
        const year = createPayrollYear({
            gross: 150_000,
            taxYear: { regime: 'new', opening: earlierPay },
        });
        expect(year.lockMonth('2026-10')).toMatchObject({ tds: 12_567, issue: null });
    });

    test('a previous employer’s pay and tax count', () => {
        const year = createPayrollYear({
            gross: 150_000,
            joinDate: '2026-10-01',
            taxYear: { regime: 'new', previousEmployer: earlierPay },
        });
        expect(year.lockMonth('2026-10').tds).toBe(12_567);
    });

    test('an October joiner with no earlier employer owes nothing and is not blocked', () => {
        const line = createPayrollYear({ gross: 150_000, joinDate: '2026-10-01' }).lockMonth(
            '2026-10',
        );
        expect(line).toMatchObject({ tax: { salary: 900_000 }, tds: 0, issue: null });
    });

    test.each([
        [150_000, 'missing_tax_opening'],
        [100_000, null],
    ])('with no opening figures, a gross of %i has the issue %s', (gross, issue) => {
        expect(createPayrollYear({ gross }).lockMonth('2026-10').issue).toBe(issue);
    });

    test('a bonus counts once', () => {
        const year = createPayrollYear({ gross: 150_000 });
        year.addItem('earning', 300_000, '2026-04');
        const lines = year.lockMonths('2026-04', '2027-03');
        expect([lines[0].tds, lines[11].ytdTds]).toEqual([17_875, 214_500]);
    });

    test('a recurring earning is projected to its last month', () => {
        const year = createPayrollYear({ gross: 150_000 });
        year.addItem('earning', 10_000, '2026-04', '2026-09');
        expect(year.lockMonth('2026-04').tax.salary).toBe(1_860_000);
    });

    test('it is 0, not negative, after pay falls', () => {
        const year = createPayrollYear({ gross: 150_000 });
        year.lockMonths('2026-04', '2026-06');
        year.setSalary('2026-07-01', 50_000);
        expect(year.lockMonth('2026-07').tds).toBe(0);
    });

    test('a leaver’s tax is complete by their last month', () => {
        const year = createPayrollYear({ gross: 250_000, lastDay: '2026-09-30' });
        expect(year.lockMonths('2026-04', '2026-09')[5].ytdTds).toBe(97_500);
    });

    test('April starts a new year', () => {
        const lines = createPayrollYear({ gross: 125_000 }).lockMonths('2026-03', '2026-04');
        expect(lines[1]).toMatchObject({
            tds: 8_125,
            ytdTds: 8_125,
            ytdGross: 125_000,
            issue: null,
        });
    });

    test('a year with no table blocks the line', () => {
        expect(createPayrollYear({ gross: 30_000 }).lockMonth('2027-04').issue).toBe(
            'missing_tax_table',
        );
    });
});
