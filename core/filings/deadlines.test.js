import { describe, expect, test } from 'vitest';
import {
    applyDueRule,
    deriveDueRule,
    getStatutoryDueRule,
    listCoveringDeadlines,
    listOccurrences,
} from './deadlines.js';
import { getTaxFormNames } from './kinds.js';
import { planReminders } from './reminders.js';
import { computeLateCharges, getFilingStatus } from './status.js';

function findDeadline(kind, month, state) {
    return listCoveringDeadlines(month, {
        schemes: ['PF', 'ESI', 'PT', 'TDS'],
        ptStates: [state],
    }).find((deadline) => deadline.kind === kind);
}

describe('due dates', () => {
    test.each([
        ['PF', '2026-12', '2027-01-15'],
        ['ESI', '2026-12', '2027-01-15'],
        ['TDS', '2026-12', '2027-01-07'],
        ['TDS', '2027-03', '2027-04-30'],
        ['TDS_RETURN', '2026-04', '2026-07-31'],
        ['TDS_RETURN', '2026-09', '2026-10-31'],
        ['TDS_RETURN', '2026-11', '2027-01-31'],
        ['TDS_RETURN', '2027-01', '2027-05-31'],
        ['TDS_CERTIFICATE', '2026-04', '2027-06-15'],
        ['PT', '2026-12', '2027-01-20', 'KA'],
        ['PT', '2026-12', '2027-01-10', 'TS'],
        ['PT', '2026-09', '2026-11-15', 'BR'],
        ['PT', '2026-08', '2026-08-31', 'KL'],
        ['PT', '2026-11', '2027-02-28', 'KL'],
    ])('%s on the pay of %s is due on %s (%s)', (kind, month, expectedDate, state) => {
        const deadline = findDeadline(kind, month, state);
        expect(applyDueRule(deadline.month, getStatutoryDueRule(deadline))).toBe(expectedDate);
    });

    test.each([
        ['JH', '2026-11', '2026-10', '2026-12'],
        ['TN', '2026-11', '2026-10', '2027-03'],
    ])('PT in %s for %s covers %s to %s', (state, payrollMonth, firstMonth, month) => {
        expect(findDeadline('PT', payrollMonth, state)).toMatchObject({ firstMonth, month });
    });

    test('a confirmed month-end date gives the end of later months', () => {
        expect(applyDueRule('2027-02', deriveDueRule('2027-01', '2027-02-28'))).toBe('2027-03-31');
    });

    test('a recurring deadline on the 30th falls on the last day of February', () => {
        const occurrences = listOccurrences(
            { firstDueDate: '2027-01-30', intervalMonths: 1 },
            '2027-03',
        );
        expect(occurrences.map(({ period }) => period)).toEqual([
            '2027-01-30',
            '2027-02-28',
            '2027-03-30',
        ]);
    });
});

test.each([
    ['2027-01-07', 'upcoming'],
    ['2027-01-08', 'due'],
    ['2027-01-15', 'due'],
    ['2027-01-16', 'overdue'],
])('on %s a filing due on 15 January is %s', (today, expectedStatus) => {
    expect(getFilingStatus({ dueDate: '2027-01-15' }, today)).toBe(expectedStatus);
});

describe('late charges on ₹1,00,000', () => {
    const filing = { month: '2026-12', dueDate: '2027-01-15', amountPaise: 10_000_000 };

    test('TDS that is one day late costs 3%', () => {
        const charges = computeLateCharges(
            { ...filing, kind: 'TDS', dueDate: '2027-01-07' },
            '2027-01-08',
        );
        expect(charges.interestPaise).toBe(300_000);
    });

    test('PF that is 73 days late costs 2.4% and damages of up to 3%', () => {
        const charges = computeLateCharges({ ...filing, kind: 'PF' }, '2027-03-29');
        expect(charges).toMatchObject({ interestPaise: 240_000, maxDamagesPaise: 300_000 });
    });

    test('they stop growing on the day of filing', () => {
        const charges = computeLateCharges(
            { ...filing, kind: 'ESI', filedOn: '2027-01-16' },
            '2027-06-01',
        );
        expect(charges).toMatchObject({ interestPaise: 3_300, maxDamagesPaise: 0 });
    });

    test('there are none on the due date', () => {
        expect(computeLateCharges({ ...filing, kind: 'PF' }, '2027-01-15')).toBeNull();
    });
});

test('reminders fall at 09:00 in India, 7 days before, 1 day before and on the day', () => {
    const filing = { ...findDeadline('PF', '2026-12'), dueDate: '2027-01-15' };
    expect(
        planReminders([filing], new Date('2027-01-01')).map(({ at }) => at.toISOString()),
    ).toEqual(['2027-01-08T03:30:00.000Z', '2027-01-14T03:30:00.000Z', '2027-01-15T03:30:00.000Z']);
});

test.each([
    ['2025-26', { section: '192', statement: 'Form 24Q', certificate: 'Form 16' }],
    ['2026-27', { section: '392', statement: 'Form 138', certificate: 'Form 130' }],
])('%s uses the form names of its own act', (financialYear, expectedNames) => {
    expect(getTaxFormNames(financialYear)).toEqual(expectedNames);
});
