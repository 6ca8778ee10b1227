import { describe, expect, test } from 'vitest';
import { getWeekday } from '../dates.js';
import { countAnnualCases, listDeadlines } from './cases.js';
import { checkComposition, getLatestTermEnd, hasQuorum } from './committee.js';

const buildWoman = (roleInCommittee) => ({ roleInCommittee, isWoman: true });
const buildMan = (roleInCommittee) => ({ roleInCommittee, isWoman: false });

describe('composition', () => {
    const presiding = buildWoman('presiding');

    test.each([
        [[], [presiding, buildWoman('member'), buildMan('member'), buildMan('external')]],
        [['women'], [presiding, buildMan('member'), buildMan('member'), buildMan('external')]],
        [['external'], [presiding, buildWoman('member'), buildMan('member')]],
        [['employees'], [presiding, buildWoman('member'), buildMan('external')]],
        [['presiding'], [buildWoman('member'), buildWoman('member'), buildMan('external')]],
        [['presiding', 'employees', 'external', 'women'], []],
    ])('the unmet requirements are %j', (expectedKeys, members) => {
        const unmetChecks = checkComposition(members).filter((check) => !check.isMet);
        expect(unmetChecks.map((check) => check.key)).toEqual(expectedKeys);
    });

    test.each([
        ['2027-01-18', '2030-01-17'],
        ['2027-01-01', '2029-12-31'],
        ['2028-02-29', '2031-02-28'],
    ])('a term from %s ends by %s', (termStart, expected) => {
        expect(getLatestTermEnd(termStart)).toBe(expected);
    });

    test.each([
        [['presiding', 'member', 'external'], true],
        [['presiding', 'member'], false],
        [['member', 'member', 'external'], false],
    ])('the quorum of %j is %s', (roles, expected) => {
        expect(hasQuorum(roles.map(buildWoman))).toBe(expected);
    });
});

describe('deadlines', () => {
    function getDueDates(harassmentCase) {
        const deadlines = listDeadlines(harassmentCase, (date) => getWeekday(date) <= 5);
        return Object.fromEntries(deadlines.map(({ key, dueOn }) => [key, dueOn]));
    }

    test('a new complaint starts the notice and inquiry periods', () => {
        expect(getDueDates({ filedOn: '2026-11-18' })).toEqual({
            notice: '2026-11-27',
            inquiry: '2027-02-16',
        });
    });

    test('each later period runs from the step before it', () => {
        const dueDates = getDueDates({
            filedOn: '2026-11-18',
            noticeSentOn: '2026-11-23',
            inquiryEndedOn: '2027-01-25',
            reportIssuedOn: '2027-02-01',
        });
        expect(dueDates).toMatchObject({
            reply: '2026-12-07',
            report: '2027-02-04',
            employerAction: '2027-04-02',
            appeal: '2027-05-02',
        });
    });
});

test('the annual report counts cases as they stood at the end of the year', () => {
    const cases = [
        {
            filedOn: '2025-12-01',
            reportIssuedOn: '2026-02-01',
            closedOn: '2026-03-01',
            actionTaken: 'warning',
        },
        { filedOn: '2026-05-01', closedOn: '2026-05-20' },
        { filedOn: '2026-10-01', reportIssuedOn: '2027-01-10' },
        { filedOn: '2026-10-02' },
        { filedOn: '2027-01-05' },
    ];
    expect(countAnnualCases(cases, 2026, '2027-01-18')).toEqual({
        asOf: '2026-12-31',
        receivedCount: 3,
        disposedCount: 2,
        pendingCount: 2,
        overdueCount: 1,
        actionCounts: { warning: 1 },
    });
});
