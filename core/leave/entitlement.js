import { countDaysInMonth, getMonthNumber, toMonth, toYear } from '../dates.js';

const MONTHS_PER_YEAR = 12;

/** Balances have two decimal places. Adding 0 turns a negative zero into zero. */
export function roundDays(days) {
    return Math.round(days * 100) / 100 + 0;
}

/** Returns the `accrual`, `annualQuota` and `carryForwardMax` that `leaveType` had in `year`. */
export function getTerms(leaveType, year) {
    return leaveType.pastTerms.find((terms) => year <= terms.untilYear) ?? leaveType;
}

function listEmployments(employee) {
    return [...employee.pastEmployments, employee];
}

export function isEmployedOn(employee, date) {
    return listEmployments(employee).some(
        ({ joinDate, lastDay }) => joinDate <= date && (!lastDay || date <= lastDay),
    );
}

/** Returns the months, with their fraction, from the start of `year` to `date` plus `dayOffset`. */
function countMonthsElapsed(year, date, dayOffset) {
    if (toYear(date) !== year) {
        return toYear(date) < year ? 0 : MONTHS_PER_YEAR;
    }
    const elapsedDays = Number(date.slice(8)) - 1 + dayOffset;
    return getMonthNumber(date) - 1 + elapsedDays / countDaysInMonth(toMonth(date));
}

/** Counts the months of employment within the first `monthLimit` months of `year`. */
function countMonthsEmployed(employee, year, monthLimit) {
    return listEmployments(employee).reduce((total, { joinDate, lastDay }) => {
        const end = lastDay ? countMonthsElapsed(year, lastDay, 1) : MONTHS_PER_YEAR;
        return (
            total + Math.max(0, Math.min(end, monthLimit) - countMonthsElapsed(year, joinDate, 0))
        );
    }, 0);
}

/**
 * Returns the days of `year` that are due to the employee as of `today`. Joiners and leavers get
 * their share. A yearly grant is rounded to half a day; a monthly one is due as each month starts.
 */
export function getEntitlement({ employee, leaveType, year, today }) {
    if (!leaveType.paid || employee.status === 'draft') {
        return 0;
    }
    const { accrual, annualQuota } = getTerms(leaveType, year);
    const getShare = (monthLimit) =>
        (annualQuota * countMonthsEmployed(employee, year, monthLimit)) / MONTHS_PER_YEAR;
    if (accrual === 'yearly') {
        return Math.round(getShare(MONTHS_PER_YEAR) * 2) / 2;
    }
    return roundDays(getShare((toYear(today) - year) * MONTHS_PER_YEAR + getMonthNumber(today)));
}
