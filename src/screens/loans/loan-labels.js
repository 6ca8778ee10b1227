import { formatCount, formatNumber } from '@mohar/core/format.js';

export const LOAN_TILE = { icon: 'coins', tone: 'cyan' };

export const LOAN_BADGES = {
    requested: { label: 'Pending', tone: 'waiting' },
    approved: { label: 'To pay out', tone: 'info' },
    active: { label: 'Active', tone: 'brand' },
    closed: { label: 'Closed', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
};

export function describeRate(ratePct) {
    return ratePct === 0 ? 'No interest' : `${formatNumber(ratePct)}% a year`;
}

export function describeTerms({ ratePct, tenureMonths }) {
    return `${formatCount(tenureMonths, 'month')} · ${describeRate(ratePct)}`;
}
