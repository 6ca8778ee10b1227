import { toCompanyTime } from '@mohar/core/dates.js';
import { formatNumber } from '@mohar/core/format.js';

/** Badge props by flag or status. */
export const DAY_BADGES = {
    present: { label: 'On time', icon: 'check-circle', tone: 'good' },
    late: { label: 'Late', icon: 'clock', tone: 'waiting' },
    outsideGeofence: { label: 'Outside geofence', icon: 'map-marker-alt', tone: 'info' },
    absent: { label: 'Absent', icon: 'times-circle', tone: 'bad' },
    onLeave: { label: 'On leave', icon: 'umbrella-beach', tone: 'leave' },
    notDue: { label: 'Not in yet', icon: 'hourglass-half', tone: 'neutral' },
    notRecorded: { label: 'Not recorded', icon: 'minus-circle', tone: 'neutral' },
    dayOff: { label: 'Day off', icon: 'mug-hot', tone: 'neutral' },
};
const NO_PUNCH_IN_BADGE = { label: 'No punch in', icon: 'question-circle', tone: 'good' };

export function getDayBadges(day) {
    if (day.flags.length > 0) {
        return day.flags.map((flag) => DAY_BADGES[flag]);
    }
    return [day.outAt && !day.inAt ? NO_PUNCH_IN_BADGE : DAY_BADGES[day.status]];
}

export function formatRate(ratePct) {
    return ratePct === null ? '–' : `${ratePct}%`;
}

/** 340 → '340 m'; 2430 → '2.4 km'; 735120 → '735 km' */
export function formatDistance(metres) {
    if (metres < 1000) {
        return `${metres}\u00A0m`;
    }
    const decimalCount = metres < 100_000 ? 1 : 0;
    return `${formatNumber(Number((metres / 1000).toFixed(decimalCount)))}\u00A0km`;
}

/** 27 → '27 min'; 480 → '8 h'; 485 → '8 h 5 min' */
export function formatMinutes(minuteCount) {
    const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
    if (hours === 0) {
        return `${minutes} min`;
    }
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function describeTimes({ inAt, outAt }) {
    if (inAt && outAt) {
        return `${toCompanyTime(inAt)}–${toCompanyTime(outAt)}`;
    }
    return inAt ? `In ${toCompanyTime(inAt)}` : `Out ${toCompanyTime(outAt)}`;
}

export function describeDay(day) {
    if (day.status !== 'present') {
        return {
            absent: 'No punch, no approved leave',
            onLeave: day.leaveDays < 1 ? 'Half day of leave, no punch' : 'Approved leave',
            notDue: 'The day hasn’t started',
            notRecorded: 'Before punches began',
            dayOff: day.holidayName ?? 'Weekly off',
        }[day.status];
    }
    return [
        describeTimes(day),
        day.flags.includes('late') && `${formatMinutes(day.lateMinutes)} late`,
        day.flags.includes('outsideGeofence') && `${formatDistance(day.distanceMetres)} away`,
        day.leaveDays > 0 && 'has leave',
        day.correctedBy ? 'corrected' : day.lat === null && 'no location',
    ]
        .filter(Boolean)
        .join(' · ');
}
