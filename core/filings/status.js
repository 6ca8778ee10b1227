import { countDaysBetween, countMonthsBetween, toMonth } from '../dates.js';
import { formatCount } from '../format.js';
import { PAISE_PER_RUPEE } from '../money.js';
import { describeFiling } from './kinds.js';

const DUE_WINDOW_DAYS = 7;
const YEARLY_INTEREST_RATE = 0.12;
const MAX_MONTHLY_PF_DAMAGES_RATE = 0.01;
const MONTHLY_TDS_INTEREST_RATE = 0.015;

/** How many days before the due date each reminder falls, latest first. */
export const REMINDER_LEAD_DAYS = [0, 1, 7];

export function getFilingStatus({ dueDate, filedOn }, today) {
    if (filedOn) {
        return 'filed';
    }
    if (!dueDate) {
        return 'upcoming';
    }
    if (today > dueDate) {
        return 'overdue';
    }
    return countDaysBetween(today, dueDate) <= DUE_WINDOW_DAYS ? 'due' : 'upcoming';
}

/** 0 → 'today', 1 → 'tomorrow', 7 → 'in 7 days' */
export function formatDaysLeft(daysLeft) {
    return ['today', 'tomorrow'][daysLeft] ?? `in ${formatCount(daysLeft, 'day')}`;
}

export function describeReminder(filing, daysLeft) {
    return `${describeFiling(filing)} is due ${formatDaysLeft(daysLeft)}`;
}

function applyRate(amountPaise, rate) {
    return Math.round((amountPaise * rate) / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

function countStartedMonths(from, to) {
    return countMonthsBetween(toMonth(from), toMonth(to)) + (to.slice(8) > from.slice(8) ? 1 : 0);
}

/**
 * Returns what lateness has cost up to `filedOn`, or up to `today` while the filing is open.
 * Returns null when it is not late, has no amount, or is of a kind whose rate is not on file.
 */
export function computeLateCharges({ kind, month, dueDate, filedOn, amountPaise }, today) {
    const endDate = filedOn ?? today;
    if (!amountPaise || !['PF', 'ESI', 'TDS'].includes(kind) || endDate <= dueDate) {
        return null;
    }
    if (kind === 'TDS') {
        const monthCount = countMonthsBetween(month, toMonth(endDate)) + 1;
        return {
            interestPaise: applyRate(amountPaise, MONTHLY_TDS_INTEREST_RATE * monthCount),
            maxDamagesPaise: 0,
            basis: `1.5% for each of ${monthCount} months, counted from the month of deduction.`,
        };
    }
    const dayCount = countDaysBetween(dueDate, endDate);
    const damagesRate =
        kind === 'PF' ? MAX_MONTHLY_PF_DAMAGES_RATE * countStartedMonths(dueDate, endDate) : 0;
    return {
        interestPaise: applyRate(amountPaise, (YEARLY_INTEREST_RATE * dayCount) / 365),
        maxDamagesPaise: applyRate(amountPaise, damagesRate),
        basis:
            `12% a year for ${formatCount(dayCount, 'day')}.` +
            (kind === 'PF' ? ' Damages are up to 1% for each month or part of one.' : ''),
    };
}
