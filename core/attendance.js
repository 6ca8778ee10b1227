import { sumBy } from './collections.js';
import { shiftDate, toCompanyDate, toInstant } from './dates.js';
import { getDistanceMetres, hasPoint } from './geography.js';
import { toPercentage } from './percentages.js';

export const DEFAULT_LATE_AFTER = '10:15';
const MAX_SHIFT_MINUTES = 18 * 60;
const MAX_BREAK_MINUTES = 2 * 60;

export function countMinutesBetween(from, to) {
    return Math.floor((new Date(to) - new Date(from)) / 60_000);
}

function comparePunches(first, second) {
    return (
        new Date(first.at) - new Date(second.at) || first.direction.localeCompare(second.direction)
    );
}

/** Whether `punch`, made on the next date, still belongs to the shift that has `shiftPunches`. */
function isShiftContinued(shiftPunches, punch) {
    if (!shiftPunches.some(({ direction }) => direction === 'in')) {
        return false;
    }
    const previous = shiftPunches.at(-1);
    const isEndingWork = previous.direction === 'in' && punch.direction === 'out';
    return (
        countMinutesBetween(previous.at, punch.at) <=
        (isEndingWork ? MAX_SHIFT_MINUTES : MAX_BREAK_MINUTES)
    );
}

/**
 * Returns a Map from the date on which each shift began to its punches, in time order. The result
 * does not depend on the order of `punches`, which are one employee's.
 */
export function groupPunchesByShift(punches) {
    const shifts = new Map();
    for (const punch of [...punches].sort(comparePunches)) {
        const date = toCompanyDate(punch.at);
        if (shifts.has(date)) {
            shifts.get(date).push(punch);
            continue;
        }
        const previousShift = shifts.get(shiftDate(date, -1)) ?? [];
        if (isShiftContinued(previousShift, punch)) {
            previousShift.push(punch);
        } else {
            shifts.set(date, [punch]);
        }
    }
    return shifts;
}

/** Adds the punch's distance from the office in `rules`. It is null if either has no point. */
export function measurePunch(punch, rules) {
    const distanceMetres =
        hasPoint(punch) && hasPoint(rules) ? getDistanceMetres(rules, punch) : null;
    const isOutside = distanceMetres !== null && distanceMetres > rules.geofenceRadiusMetres;
    return { ...punch, distanceMetres, isOutside };
}

/** The punch whose location stands for the day: the first one outside, or else the first located. */
export function findLocatedPunch(measuredPunches) {
    return measuredPunches.find((punch) => punch.isOutside) ?? measuredPunches.find(hasPoint);
}

/**
 * Derives a day's times and flags. `rules` is `{ lateAfter, lat, lng, geofenceRadiusMetres }`. Each of
 * `corrections`, oldest first, replaces the `inAt` or `outAt` that it has; null removes the time.
 */
export function evaluateDay({ date, punches, corrections, rules }) {
    const listTimes = (direction) =>
        punches.filter((punch) => punch.direction === direction).map(({ at }) => at);
    const punched = { inAt: listTimes('in')[0] ?? null, outAt: listTimes('out').at(-1) ?? null };
    const { inAt, outAt } = Object.assign(punched, ...corrections);
    const located = findLocatedPunch(punches.map((punch) => measurePunch(punch, rules)));
    return {
        inAt,
        outAt: inAt && new Date(outAt) < new Date(inAt) ? null : outAt,
        lateMinutes: inAt
            ? Math.max(0, countMinutesBetween(toInstant(date, rules.lateAfter), inAt))
            : 0,
        lat: located?.lat ?? null,
        lng: located?.lng ?? null,
        distanceMetres: located?.distanceMetres ?? null,
        isOutside: Boolean((inAt || outAt) && located?.isOutside),
    };
}

/**
 * `unpunchedStatus` is what the date makes of someone with no punch or leave: 'absent', 'notDue',
 * 'dayOff' or 'notRecorded'.
 */
export function getDayStatus({ inAt, outAt, leaveDays }, unpunchedStatus) {
    if (inAt || outAt) {
        return 'present';
    }
    return leaveDays > 0 ? 'onLeave' : unpunchedStatus;
}

/** Leave, days off and people whose start time has not come count neither way. */
export function getAttendanceRate({ presentCount, absentCount }) {
    return toPercentage(presentCount, presentCount + absentCount);
}

/** Totals one employee's `days`, as the API gives them. */
export function summarizeDays(days) {
    const countFlag = (flag) => days.filter((day) => day.flags.includes(flag)).length;
    const counts = {
        presentCount: days.filter((day) => day.status === 'present').length,
        absentCount: countFlag('absent'),
        lateCount: countFlag('late'),
        outsideCount: countFlag('outsideGeofence'),
        leaveDays: sumBy(days, (day) => day.leaveDays),
        workedMinutes: sumBy(days, (day) => day.workedMinutes ?? 0),
    };
    return { ...counts, ratePct: getAttendanceRate(counts) };
}
