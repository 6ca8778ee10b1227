import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listDates, shiftDate } from '../dates.js';
import { appendEntries, getAvailableDays, settleAccount, sumEntries } from './account.js';
import { countShortDays, getBalanceImpact } from './requests.js';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const createdAt = new Date('2026-03-01');

function createAccount({ today = '2027-01-05', employee, leaveType, entries = [] } = {}) {
    return settleAccount({
        today,
        entries,
        employee: {
            status: 'active',
            joinDate: '2020-01-01',
            pastEmployments: [],
            createdAt,
            ...employee,
        },
        leaveType: {
            paid: true,
            accrual: 'yearly',
            annualQuota: 12,
            carryForwardMax: 5,
            pastTerms: [],
            createdAt,
            ...leaveType,
        },
    });
}

const createTakenEntry = (year, days) => ({ year, kind: 'taken', days: -days });

test.each([
    ['a joiner on 1 July', { employee: { joinDate: '2027-07-01' } }, 6],
    ['a joiner in mid-October', { employee: { joinDate: '2027-10-16' } }, 2.5],
    ['a leaver on 30 June', { employee: { lastDay: '2027-06-30' } }, 6],
    ['a draft', { employee: { status: 'draft' } }, 0],
    [
        'a rehire after six months away',
        {
            employee: {
                joinDate: '2027-10-01',
                pastEmployments: [{ joinDate: '2020-01-01', lastDay: '2027-03-31' }],
            },
        },
        6,
    ],
    [
        'a monthly type of 15 days, on 1 March',
        { today: '2027-03-01', leaveType: { accrual: 'monthly', annualQuota: 15 } },
        3.75,
    ],
])('the grant for %s', (_name, options, expectedDays) => {
    expect(sumEntries(createAccount(options), 2027, 'granted')).toBe(expectedDays);
});

test('a negative balance comes off the next year’s grant', () => {
    expect(sumEntries(createAccount({ entries: [createTakenEntry(2026, 13)] }), 2027)).toBe(11);
});

test('a closed year cannot draw on carried days that the new year has spent', () => {
    const entries = [createTakenEntry(2026, 4), createTakenEntry(2027, 16)];
    expect(getAvailableDays(createAccount({ entries }), 2026)).toBe(4);
});

describe('in December', () => {
    const monthly = { today: '2026-12-10', leaveType: { accrual: 'monthly' } };

    test('January’s leave of a monthly type can draw on the days that will carry', () => {
        expect(getAvailableDays(createAccount(monthly), 2027)).toBe(5);
    });

    test('days drawn for January cannot be taken again', () => {
        const account = createAccount({ ...monthly, entries: [createTakenEntry(2027, 4)] });
        expect(getAvailableDays(account, 2026)).toBe(8);
    });

    test('a negative balance already comes off next year’s grant', () => {
        const entries = [createTakenEntry(2026, 14), createTakenEntry(2027, 1)];
        expect(getAvailableDays(createAccount({ today: '2026-12-10', entries }), 2027)).toBe(9);
    });
});

describe('for any sequence of covered requests around New Year', () => {
    const histories = fc.record({
        leaveType: fc.record({
            accrual: fc.constantFrom('yearly', 'monthly'),
            annualQuota: fc.integer({ min: 0, max: 20 }),
            carryForwardMax: fc.integer({ min: 0, max: 10 }),
        }),
        steps: fc.array(
            fc.record({
                elapsedDays: fc.nat(15),
                startOffset: fc.nat(20),
                length: fc.nat(6),
                halfDay: fc.boolean(),
            }),
            { minLength: 3, maxLength: 20 },
        ),
    });

    function playHistory({ leaveType, steps }) {
        let account = createAccount({ today: '2026-12-01', leaveType });
        for (const { elapsedDays, startOffset, length, halfDay } of steps) {
            account = settleAccount({ ...account, today: shiftDate(account.today, elapsedDays) });
            const from = shiftDate('2026-12-20', startOffset);
            const impact = getBalanceImpact(account, {
                workingDates: listDates(from, shiftDate(from, length)),
                halfDay,
            });
            if (countShortDays(impact) === 0) {
                account = settleAccount(
                    appendEntries(
                        account,
                        impact.map(({ year, days }) => createTakenEntry(year, days)),
                    ),
                );
            }
        }
        return settleAccount({ ...account, today: shiftDate(account.today, 31) });
    }

    function assertForAnyHistory(assertAccount) {
        fc.assert(fc.property(histories.map(playHistory), assertAccount), PROPERTY_OPTIONS);
    }

    test('no year is overdrawn', () => {
        assertForAnyHistory((account) => {
            expect(sumEntries(account, 2027, 'carriedIn')).toBeGreaterThanOrEqual(0);
            expect(sumEntries(account, 2027)).toBeGreaterThanOrEqual(0);
        });
    });

    test('the carry-forward does not depend on when leave was approved', () => {
        assertForAnyHistory((account) => {
            const { annualQuota, carryForwardMax } = account.leaveType;
            const unusedDays = annualQuota + sumEntries(account, 2026, 'taken');
            expect(sumEntries(account, 2027, 'carriedIn')).toBe(
                Math.min(unusedDays, carryForwardMax),
            );
        });
    });

    test('settling again posts nothing', () => {
        assertForAnyHistory((account) => {
            expect(settleAccount(account).entries).toEqual(account.entries);
        });
    });
});
