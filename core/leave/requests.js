// A request here is `{ workingDates, halfDay }`.
import { groupBy, sumBy } from '../collections.js';
import { toYear } from '../dates.js';
import { formatCount, formatDateRange } from '../format.js';
import { appendEntries, getAvailableDays, settleAccount } from './account.js';
import { roundDays } from './entitlement.js';

export function countLeaveDays({ workingDates, halfDay }) {
    return workingDates.length * (halfDay ? 0.5 : 1);
}

/**
 * Returns what approving `request` does to each year that it draws on:
 * `[{ year, days, balanceBefore, balanceAfter, coveredDays }]`. `coveredDays` is the part of
 * `days`, in whole half days, that the balance can pay for.
 */
export function getBalanceImpact(account, { workingDates, halfDay }) {
    const datesByYear = groupBy(workingDates, toYear);
    let remaining = settleAccount(account, [...datesByYear.keys()]);
    return [...datesByYear].map(([year, dates]) => {
        const days = countLeaveDays({ workingDates: dates, halfDay });
        const balanceBefore = getAvailableDays(remaining, year);
        const coveredDays = Math.min(days, Math.max(0, Math.floor(balanceBefore * 2) / 2));
        // Days taken in a closed year can reduce what it carried into the next one.
        remaining = settleAccount(
            appendEntries(remaining, [{ year, kind: 'taken', days: -coveredDays }]),
        );
        return {
            year,
            days,
            balanceBefore,
            balanceAfter: roundDays(balanceBefore - days),
            coveredDays,
        };
    });
}

export function countShortDays(impact) {
    return sumBy(impact, ({ days, coveredDays }) => days - coveredDays);
}

/** Returns the object of a sentence: 'Meera Nair’s leave for 20–22 Jan'. */
export function describeLeave(employeeName, { from, to }) {
    return `${employeeName}’s leave for ${formatDateRange(from, to)}`;
}

/** Returns the message for a request that its balance does not cover. */
export function describeShortBalance({ employeeName, leaveTypeName, impact }) {
    const { year, days, balanceBefore } = impact.find((part) => part.coveredDays < part.days);
    const period = impact.length > 1 ? ` for ${year}` : '';
    return (
        `Not enough balance: ${employeeName} has ${formatCount(balanceBefore, 'day')} of ` +
        `${leaveTypeName}${period} and this needs ${days}. Only HR can override, with a reason.`
    );
}

/** Returns the `paidLimits` that pay a request only as far as its balance covers it. */
export function toPaidLimits(impact) {
    return Object.fromEntries(impact.map(({ year, coveredDays }) => [year, coveredDays]));
}

function getPaidLimit({ paid, paidLimits }, year) {
    if (paidLimits) {
        return paidLimits[year] ?? 0;
    }
    return paid ? Infinity : 0;
}

/**
 * Returns `{ date, days, unpaidDays }` for each working date of `request`. With `paidLimits`, the
 * first `paidLimits[year]` days of each year are paid. Without, `paid` applies to every day.
 */
export function listLeaveDays(request) {
    const { workingDates, halfDay } = request;
    const days = halfDay ? 0.5 : 1;
    return [...groupBy(workingDates, toYear)].flatMap(([year, dates]) =>
        dates.map((date, index) => {
            const excessDays = (index + 1) * days - getPaidLimit(request, year);
            return { date, days, unpaidDays: Math.min(days, Math.max(0, excessDays)) };
        }),
    );
}

export function countPaidDays(leaveDays, year) {
    const yearDays = leaveDays.filter(({ date }) => toYear(date) === year);
    return sumBy(yearDays, ({ days, unpaidDays }) => days - unpaidDays);
}

export function countUnpaidDays(leaveDays) {
    return sumBy(leaveDays, ({ unpaidDays }) => unpaidDays);
}
