import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from './collections.js';
import { computeEmi, planSchedule, projectSchedule } from './loans.js';
import { toPaise, toRupees } from './money.js';

test.each([
    [12_000, 0, 12, 1_000],
    [10_000, 0, 3, 3_333],
    [100_000, 12, 12, 8_885],
    [500_000, 8.5, 60, 10_258],
    [5_000, 10, 1, 5_042],
])('%d at %d%% over %d months has an EMI of %d', (principal, ratePct, tenureMonths, expected) => {
    const emiPaise = computeEmi({ principalPaise: toPaise(principal), ratePct, tenureMonths });
    expect(toRupees(emiPaise)).toBe(expected);
});

test('the last EMI absorbs the rounding', () => {
    const terms = { principalPaise: toPaise(10_000), ratePct: 0, tenureMonths: 3 };
    const amounts = planSchedule(terms, '2026-04').map((entry) => toRupees(entry.amountPaise));
    expect(amounts).toEqual([3_333, 3_333, 3_334]);
});

test('a skipped month moves the rest of the schedule by a month', () => {
    const loan = {
        outstandingPaise: toPaise(2_000),
        emiPaise: toPaise(1_000),
        ratePct: 0,
        tenureMonths: 2,
        paidEmiCount: 0,
        skippedMonths: ['2026-05'],
    };
    expect(projectSchedule(loan, '2026-04')).toMatchObject([
        { kind: 'due', month: '2026-04' },
        { kind: 'skipped', month: '2026-05' },
        { kind: 'due', month: '2026-06' },
    ]);
});

test('any loan repays exactly its principal within its tenure', () => {
    const anyTerms = fc.record({
        principalPaise: fc.integer({ min: 1, max: 2_000_000_000 }),
        ratePct: fc.integer({ min: 0, max: 6_000 }).map((basisPoints) => basisPoints / 100),
        tenureMonths: fc.integer({ min: 1, max: 360 }),
    });
    fc.assert(
        fc.property(anyTerms, (terms) => {
            const schedule = planSchedule(terms, '2026-04');
            expect(schedule.length).toBeLessThanOrEqual(terms.tenureMonths);
            expect(schedule.every((entry) => entry.principalPaise >= 0)).toBe(true);
            expect(sumBy(schedule, (entry) => entry.principalPaise)).toBe(terms.principalPaise);
        }),
        { seed: 7, numRuns: 200 },
    );
});
