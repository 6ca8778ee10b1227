import { formatCount, formatMonthName, formatShortDate } from '@mohar/core/format.js';
import { RUN_STATUS_LABELS } from '@mohar/core/payroll/labels.js';

export const PAYROLL_TILE = { icon: 'rupee-sign', tone: 'payroll' };
export const RUN_STATUSES = Object.keys(RUN_STATUS_LABELS);
const WAITING_BADGE = { label: 'Waiting for you', icon: 'clock', tone: 'waiting' };

const STATUS_BADGES = {
    draft: { tone: 'neutral' },
    computed: { tone: 'brand' },
    submitted: { tone: 'waiting', icon: 'clock' },
    approved: { tone: 'info', icon: 'check' },
    locked: { tone: 'good', icon: 'lock' },
};

export function getRunBadge(status, isWaitingForUser) {
    return isWaitingForUser
        ? WAITING_BADGE
        : { ...STATUS_BADGES[status], label: RUN_STATUS_LABELS[status] };
}

export function formatPeople(count) {
    return formatCount(count, 'person', 'people');
}

export function describeRunSize({ status, lineCount, lockDate }) {
    const lockText = status === 'locked' ? 'locked' : `locks ${formatShortDate(lockDate)}`;
    return `${status === 'draft' ? 'Draft' : formatPeople(lineCount)} · ${lockText}`;
}

export function describeBlockedLines(count) {
    return `${formatCount(count, 'line blocks', 'lines block')} submission`;
}

/** '2.0% over December', or null when there is no earlier run to compare with. */
export function describeChange({ totalNet, previous }) {
    if (!previous?.totalNet) {
        return null;
    }
    const monthName = formatMonthName(previous.month);
    const change = totalNet - previous.totalNet;
    if (change === 0) {
        return `Same as ${monthName}`;
    }
    const percent = Math.abs((100 * change) / previous.totalNet).toFixed(1);
    if (percent === '0.0') {
        return `Close to ${monthName}`;
    }
    return `${percent}% ${change > 0 ? 'over' : 'under'} ${monthName}`;
}

const ISSUE_ICONS = {
    missing_ifsc: 'university',
    missing_bank_account: 'university',
    net_not_positive: 'rupee-sign',
};

export function getIssueIcon({ code }) {
    return ISSUE_ICONS[code] ?? 'exclamation-circle';
}

/** A leader's approval opens on the batch. `run` is an item of the runs list or of Home. */
export function getRunLink({ id, isWaitingForActor }, user) {
    const screen = isWaitingForActor && user.role === 'leader' ? 'PayrollBatch' : 'PayrollRun';
    return { screen, params: { id } };
}
