// An account is one employee's ledger for one leave type: `{ employee, leaveType, today, entries }`,
// where an entry is `{ year, kind, days }` and a year's balance is the sum of its entries.
// Grants, carry-forward and lapse are derived: settleAccount appends the difference between what is
// due and what is posted. Settling is therefore idempotent, and corrects a closed year that changes.
import { sumBy } from '../collections.js';
import { toCompanyDate, toYear } from '../dates.js';
import { getEntitlement, getTerms, roundDays } from './entitlement.js';

/** Sums the entries of `year`: all of them, or only those of `kind`. */
export function sumEntries({ entries }, year, kind) {
    const matches = (entry) => entry.year === year && (!kind || entry.kind === kind);
    return roundDays(sumBy(entries.filter(matches), (entry) => entry.days));
}

export function appendEntries(account, entries) {
    return {
        ...account,
        entries: [...account.entries, ...entries.filter(({ days }) => days !== 0)],
    };
}

function setTotal(account, year, kind, total) {
    const days = roundDays(total - sumEntries(account, year, kind));
    return appendEntries(account, [{ year, kind, days }]);
}

function grantYear(account, year) {
    return setTotal(account, year, 'granted', getEntitlement({ ...account, year }));
}

/** Returns the balance of `year` before its carry-forward and lapse. */
export function getClosingBalance(account, year) {
    const turnover = sumEntries(account, year, 'carriedOut') + sumEntries(account, year, 'lapsed');
    return roundDays(sumEntries(account, year) - turnover);
}

// A negative balance is carried in full.
function closeYear(account, year) {
    const closingBalance = getClosingBalance(account, year);
    const carriedDays = Math.min(closingBalance, getTerms(account.leaveType, year).carryForwardMax);
    const carried = setTotal(account, year, 'carriedOut', -carriedDays);
    const lapsed = setTotal(carried, year, 'lapsed', carriedDays - closingBalance);
    return setTotal(lapsed, year + 1, 'carriedIn', carriedDays);
}

// The leave taken before this year is unknown, so earlier years carry nothing forward.
function getOpeningYear({ employee, leaveType }) {
    return toYear(toCompanyDate(Math.max(employee.createdAt, leaveType.createdAt)));
}

/** Appends every entry that is due by `today`, and the grants of `extraYears`. */
export function settleAccount(account, extraYears = []) {
    const currentYear = toYear(account.today);
    let settled = account;
    for (let year = getOpeningYear(account); year < currentYear; year += 1) {
        settled = closeYear(grantYear(settled, year), year);
    }
    const postedYears = account.entries.map((entry) => entry.year);
    return [...new Set([currentYear, ...postedYears, ...extraYears])].reduce(grantYear, settled);
}

/** Returns the days of the current `year` that next year's leave has already drawn in advance. */
function countReservedDays(account, year) {
    const deficitDays = Math.max(0, -getClosingBalance(account, year + 1));
    return Math.min(deficitDays, getTerms(account.leaveType, year).carryForwardMax);
}

/**
 * Returns the part of the current `year`'s carry-forward that counts for next year's leave already:
 * a negative balance, or the days of a monthly type, which has no grant for next year yet.
 */
function countAdvanceDays(account, year) {
    const { accrual, carryForwardMax } = getTerms(account.leaveType, year);
    return Math.min(getClosingBalance(account, year), accrual === 'monthly' ? carryForwardMax : 0);
}

/**
 * Returns the days that leave dated in `year` can draw from a settled account. For a closed year
 * those are its lapsed days, and its carried days as far as they are still unspent.
 */
export function getAvailableDays(account, year) {
    const currentYear = toYear(account.today);
    const balance = getClosingBalance(account, year);
    if (year === currentYear) {
        return roundDays(balance - countReservedDays(account, year));
    }
    if (year > currentYear) {
        return roundDays(balance + countAdvanceDays(account, currentYear));
    }
    const carriedDays = -sumEntries(account, year, 'carriedOut');
    if (carriedDays <= 0) {
        return balance;
    }
    const unspentDays = Math.min(carriedDays, Math.max(0, getAvailableDays(account, year + 1)));
    return roundDays(unspentDays - sumEntries(account, year, 'lapsed'));
}
