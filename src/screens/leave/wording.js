import { toMonth, toYear } from '@mohar/core/dates.js';
import {
    formatCount,
    formatDateRange,
    formatNumber,
    formatWeekdayDate,
} from '@mohar/core/format.js';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const STATUS_BADGES = {
    pending: { label: 'Pending', tone: 'waiting' },
    approved: { label: 'Approved', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getRequestBadge({ status, shortDays }) {
    return shortDays > 0 ? { label: 'Over balance', tone: 'bad' } : STATUS_BADGES[status];
}

export function formatDays(days) {
    return formatCount(days, 'day');
}

/** (12, 9) → '12 → 9 days' */
export function formatBalanceChange(before, after) {
    return `${formatNumber(before)} → ${formatDays(after)}`;
}

export function formatWorkingDays({ days, halfDay }) {
    return halfDay && days > 0 ? 'Half day' : formatCount(days, 'working day');
}

/** As formatDateRange, but a line never breaks within '20–22 Jan'. */
export function formatLeaveDates({ from, to }) {
    return formatDateRange(from, to)
        .replace(/(\d) (?=[A-Z])/g, `$1${NO_BREAK_SPACE}`)
        .replace(/–(?=\d)/, `–${WORD_JOINER}`);
}

/** 'Fri 22 Jan', 'Wed 20 – Fri 22 Jan' or 'Fri 29 Jan – Tue 2 Feb' */
export function formatLeavePeriod({ from, to }) {
    if (from === to) {
        return formatWeekdayDate(from);
    }
    const start = formatWeekdayDate(from);
    const shownStart =
        toMonth(from) === toMonth(to) ? start.slice(0, start.lastIndexOf(' ')) : start;
    return `${shownStart} – ${formatWeekdayDate(to).replace(/ /g, NO_BREAK_SPACE)}`;
}

/** Returns ' 2026' for leave that lies within another year than today's, and '' otherwise. */
export function formatYearSuffix({ from, to }, today) {
    const year = toYear(from);
    return year === toYear(to) && year !== toYear(today) ? ` ${year}` : '';
}

export function getGivenName(name) {
    return name.split(' ').find((word) => word.replace(/\./g, '').length > 2) ?? name;
}

/** Says how `current` differs from the request as it was when `decision` was made. */
export function describeChange({ verb, record: seen }, current) {
    if (current.status !== 'pending') {
        const actorName =
            current.status === 'cancelled' ? current.cancelledByName : current.decidedByName;
        return actorName
            ? `${actorName} has already ${current.status} it.`
            : `It has been ${current.status}.`;
    }
    const decided = `You ${verb === 'approve' ? 'approved' : 'rejected'}`;
    const asks = `but ${getGivenName(current.employeeName)} now asks for`;
    const hasNewDates = ['from', 'to', 'halfDay'].some((field) => current[field] !== seen[field]);
    if (current.days !== seen.days) {
        const change = hasNewDates ? asks : 'but these dates now count as';
        return `${decided} ${formatDays(seen.days)}, ${change} ${formatNumber(current.days)}.`;
    }
    if (hasNewDates) {
        return `${decided} ${formatDateRange(seen.from, seen.to)}, ${asks} ${formatDateRange(current.from, current.to)}.`;
    }
    if (current.leaveTypeId !== seen.leaveTypeId) {
        return `${decided} ${seen.leaveTypeName}, ${asks} ${current.leaveTypeName}.`;
    }
    return `${decided} it before its ${current.note === seen.note ? 'details' : 'note'} changed.`;
}
