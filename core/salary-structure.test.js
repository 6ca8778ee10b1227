import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { resolveRates } from './rates/resolve.js';
import { STARTING_RATE_TABLES } from './rates/starting-tables.js';
import { completeSalary, estimateSalary } from './salary-structure.js';

const month = '2027-01';
const terms = {
    month,
    rates: resolveRates(STARTING_RATE_TABLES, month, ['PF', 'ESI', 'PT', 'TDS']),
    employee: { state: 'KA' },
};

function getAllowance(amounts, contributionTerms) {
    return completeSalary(amounts, contributionTerms).salary.allowanceMonthlyPaise / 100;
}

describe('with contributions on top of CTC', () => {
    test('the allowance fills gross up to a twelfth of CTC', () => {
        expect(getAllowance({ ctcAnnual: 600_000, basicMonthly: 25_000, hraMonthly: 10_000 })).toBe(
            15_000,
        );
    });

    test('a given allowance of 0 is kept', () => {
        expect(
            getAllowance({ ctcAnnual: 600_000, basicMonthly: 25_000, allowanceMonthly: 0 }),
        ).toBe(0);
    });

    test('a basic of exactly a twelfth of CTC survives rounding', () => {
        expect(getAllowance({ ctcAnnual: 400_000, basicMonthly: 33_333.33 })).toBe(0);
    });

    test('a basic above a twelfth of CTC is refused', () => {
        expect(
            completeSalary({ ctcAnnual: 120_000, basicMonthly: 10_001 }).fieldErrors,
        ).toHaveProperty('basicMonthly');
    });
});

describe('with contributions inside CTC', () => {
    test('employer PF of 1,800 comes out of the allowance', () => {
        expect(
            getAllowance({ ctcAnnual: 768_000, basicMonthly: 32_000, hraMonthly: 16_000 }, terms),
        ).toBe(14_200);
    });

    test('gross 20,000 + PF 1,200 + ESI 650 makes a monthly CTC of 21,850', () => {
        expect(getAllowance({ ctcAnnual: 21_850 * 12, basicMonthly: 10_000 }, terms)).toBe(10_000);
    });

    test('a gross that lands just above the ESI limit sets nothing aside for ESI', () => {
        expect(getAllowance({ ctcAnnual: 22_500 * 12, basicMonthly: 10_000 }, terms)).toBe(11_300);
    });

    test('a basic that leaves no room for PF is refused', () => {
        expect(
            completeSalary({ ctcAnnual: 360_000, basicMonthly: 30_000 }, terms).fieldErrors,
        ).toHaveProperty('basicMonthly');
    });

    test('gross and contributions come within a rupee of monthly CTC without exceeding it', () => {
        fc.assert(
            fc.property(fc.integer({ min: 5_000, max: 60_000 }), (monthlyCtc) => {
                const amounts = {
                    ctcAnnual: monthlyCtc * 12,
                    basicMonthly: Math.round(monthlyCtc / 2),
                };
                const pay = estimateSalary(completeSalary(amounts, terms).salary, terms);
                const cost = (pay.grossPaise + pay.pfErPaise + pay.esiErPaise) / 100;
                expect([0, 1]).toContain(monthlyCtc - cost);
            }),
            { seed: 1 },
        );
    });
});
