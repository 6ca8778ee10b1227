import { toYear } from '@mohar/core/dates.js';
import { formatDateRange } from '@mohar/core/format.js';

export const CYCLE_BADGES = {
    planned: { label: 'Planned', icon: 'calendar', tone: 'neutral' },
    goalSetting: { label: 'Goal setting', icon: 'bullseye', tone: 'info' },
    review: { label: 'In review', icon: 'hourglass-half', tone: 'waiting' },
    closed: { label: 'Closed', icon: 'lock', tone: 'good' },
};

export const RELATION_LABELS = {
    self: 'Self',
    manager: 'Manager',
    peer: 'Peers',
    report: 'Reports',
};

export const RATING_TONES = { 1: 'bad', 2: 'waiting', 3: 'neutral', 4: 'brand', 5: 'good' };

export function formatCycleDates({ start, end }) {
    const range = formatDateRange(start, end);
    return toYear(start) === toYear(end) ? `${range} ${toYear(end)}` : range;
}
