// Rules for one employee's record. They do no I/O, so an import can apply them to every row.
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, countFullYearsBetween, shiftDate } from './dates.js';
import { formatCount, formatFullDate } from './format.js';

const MIN_WORKING_AGE = 14;

export const NEW_EMPLOYEE_DEFAULTS = {
    status: 'active',
    isPfMember: true,
    isEpsMember: true,
    isPfOnFullBasic: false,
    voluntaryPfPct: 0,
    hasDisability: false,
    isPtExempt: false,
};

/** All that a manager reads, a list carries and the phone stores of a record. */
export const DIRECTORY_FIELDS = [
    'code',
    'name',
    'email',
    'phone',
    'designation',
    'departmentId',
    'managerId',
    'officeId',
    'state',
    'status',
    'joinDate',
    'lastDay',
];

/** The stored status is 'exited' from the day that an exit is recorded. This splits it by date. */
export function getDatedStatus({ status, lastDay }, today) {
    if (status !== 'exited') {
        return status;
    }
    return lastDay >= today ? 'leaving' : 'left';
}

export function isCurrentEmployee(employee, today) {
    return ['active', 'leaving'].includes(getDatedStatus(employee, today));
}

/** Returns a message by field for each of the whole record's dates that contradicts another. */
export function findDateConflicts({ birthDate, joinDate, lastDay, pastEmployments = [] }) {
    const conflicts = {};
    const previousLastDay = pastEmployments.at(-1)?.lastDay;
    if (birthDate && countFullYearsBetween(birthDate, joinDate) < MIN_WORKING_AGE) {
        conflicts.birthDate = `They must be at least ${MIN_WORKING_AGE} on the join date`;
    }
    if (previousLastDay && joinDate <= previousLastDay) {
        conflicts.joinDate = `Choose a date after ${formatFullDate(previousLastDay)}, when they last left`;
    }
    if (lastDay && joinDate > lastDay) {
        conflicts.joinDate = `Choose a date up to their last day, ${formatFullDate(lastDay)}`;
    }
    return conflicts;
}

/** The length of the current employment, counting both its ends: '4 yr 7 mo' or '12 days'. */
export function describeTenure({ joinDate, lastDay }, today) {
    if (joinDate > today) {
        return 'Yet to join';
    }
    const endDate = shiftDate(clampToEmployment({ joinDate, lastDay }, today), 1);
    const monthCount = differenceInMonths(parseISO(endDate), parseISO(joinDate));
    if (monthCount === 0) {
        return formatCount(countDaysBetween(joinDate, endDate), 'day');
    }
    const [years, months] = [Math.floor(monthCount / 12), monthCount % 12];
    return [years > 0 && `${years} yr`, months > 0 && `${months} mo`].filter(Boolean).join(' ');
}

/** Returns the date of the current employment that is nearest to `date`. */
export function clampToEmployment({ joinDate, lastDay }, date) {
    if (lastDay && date > lastDay) {
        return lastDay;
    }
    return date < joinDate ? joinDate : date;
}
