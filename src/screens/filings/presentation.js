import { countDaysBetween } from '@mohar/core/dates.js';
import { isPaymentKind } from '@mohar/core/filings/kinds.js';
import { formatDaysLeft } from '@mohar/core/filings/status.js';
import { formatCount, formatRupees, formatShortDate } from '@mohar/core/format.js';

export const KIND_APPEARANCES = {
    PF: { icon: 'piggy-bank', tone: 'brand', fileLabel: 'ECR file' },
    ESI: { icon: 'clinic-medical', tone: 'teal', fileLabel: 'ESIC file' },
    PT: { icon: 'landmark', tone: 'leave', fileLabel: 'PT statement' },
    TDS: { icon: 'percent', tone: 'payroll', fileLabel: 'TDS sheet' },
    TDS_RETURN: { icon: 'file-alt', tone: 'payroll', fileLabel: 'Deductee list' },
    TDS_CERTIFICATE: { icon: 'certificate', tone: 'payroll' },
    CUSTOM: { icon: 'thumbtack', tone: 'cyan' },
};

export const STATUS_APPEARANCES = {
    overdue: { label: 'Overdue', tone: 'bad' },
    due: { label: 'Due', tone: 'waiting' },
    upcoming: { label: 'Upcoming', tone: 'info' },
    filed: { label: 'Filed', tone: 'good' },
};

export function describeStatus({ status, dueDate, filedOn, daysLate }, today) {
    if (status === 'filed') {
        return `Filed ${formatShortDate(filedOn)}`;
    }
    if (status === 'overdue') {
        return `${formatCount(daysLate, 'day')} overdue`;
    }
    // A list stored for offline use can be older than its due dates.
    return status === 'due' && dueDate >= today
        ? `Due ${formatDaysLeft(countDaysBetween(today, dueDate))}`
        : STATUS_APPEARANCES[status].label;
}

export function countByStatus(filings, status) {
    return filings.filter((filing) => filing.status === status).length;
}

/** Returns 0 for a return, whose amount was paid through the monthly deposits. */
export function getPayableAmount({ kind, amount }) {
    return isPaymentKind(kind) ? (amount ?? 0) : 0;
}

/** '₹423 interest and up to ₹4,286 damages', or '' when there are none. */
export function describeLateCharges(charges) {
    return [
        charges?.interest > 0 && `${formatRupees(charges.interest)} interest`,
        charges?.maxDamages > 0 && `up to ${formatRupees(charges.maxDamages)} damages`,
    ]
        .filter(Boolean)
        .join(' and ');
}

export function describeDifference({ difference }) {
    return `Paid ${formatRupees(Math.abs(difference))} ${difference < 0 ? 'less' : 'more'} than was due`;
}

export function joinDetails(...details) {
    return details.filter(Boolean).join(' · ');
}
