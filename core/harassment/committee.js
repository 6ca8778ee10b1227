// The Internal Committee under the Sexual Harassment of Women at Workplace Act, 2013, section 4.
import { shiftDate, toYear } from '../dates.js';

export const COMMITTEE_ROLE_LABELS = {
    presiding: 'Presiding member',
    member: 'Member',
    external: 'External member',
};

const MAX_TERM_YEARS = 3;
const MIN_EMPLOYEE_MEMBERS = 2;
const QUORUM_SIZE = 3;

/** Returns the last day of the longest term that can start on `termStart`. */
export function getLatestTermEnd(termStart) {
    const anniversaryMonthStart = `${toYear(termStart) + MAX_TERM_YEARS}${termStart.slice(4, 8)}01`;
    return shiftDate(anniversaryMonthStart, Number(termStart.slice(8)) - 2);
}

export function countByRole(members, roleInCommittee) {
    return members.filter((member) => member.roleInCommittee === roleInCommittee).length;
}

/** Returns `[{ key, label, isMet }]` for the sitting `members`. */
export function checkComposition(members) {
    const women = members.filter((member) => member.isWoman);
    return [
        { key: 'presiding', label: 'A woman presides', isMet: countByRole(women, 'presiding') > 0 },
        {
            key: 'employees',
            label: 'At least two other employees',
            isMet: countByRole(members, 'member') >= MIN_EMPLOYEE_MEMBERS,
        },
        {
            key: 'external',
            label: 'An external member',
            isMet: countByRole(members, 'external') > 0,
        },
        {
            key: 'women',
            label: 'At least half are women',
            isMet: women.length > 0 && women.length * 2 >= members.length,
        },
    ];
}

export function hasQuorum(attendees) {
    return attendees.length >= QUORUM_SIZE && countByRole(attendees, 'presiding') > 0;
}
