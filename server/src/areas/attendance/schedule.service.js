import { DEFAULT_LATE_AFTER } from '@mohar/core/attendance.js';
import { getMonthEnd, getMonthStart, listDates, toCompanyTime } from '@mohar/core/dates.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { loadFirstPunchDate, loadPastOfficeDays } from './schedule.queries.js';

const NO_OFFICE_RULES = {
    officeName: null,
    lat: null,
    lng: null,
    geofenceRadiusMetres: null,
    lateAfter: DEFAULT_LATE_AFTER,
};

/** Returns a Map from each office's id, and from null, to the rules that its people punch by. */
export async function loadOfficeRules(context) {
    const offices = await selectFrom(context, 'offices').select(
        'id',
        'name as officeName',
        'lat',
        'lng',
        'geofenceRadiusMetres',
        'lateAfter',
    );
    return new Map([[null, NO_OFFICE_RULES], ...offices.map(({ id, ...rules }) => [id, rules])]);
}

/** Returns a function from `{ employeeId, officeId }` and one of `dates` to the office on that date. */
export async function loadOfficeLookup(context, employeeIds, dates) {
    const rows = await loadPastOfficeDays(context, employeeIds, dates);
    const officeIds = new Map(rows.map((row) => [`${row.employeeId}:${row.date}`, row.officeId]));
    return ({ employeeId, officeId }, date) => officeIds.get(`${employeeId}:${date}`) ?? officeId;
}

/**
 * Returns what each office expects of its people on each date from `from` to `to`. Nobody is absent
 * on a date for which `isRecorded` returns false.
 */
export async function loadSchedule(context, { from, to, isRecorded = () => true }) {
    const { getHolidayName, isWorkingDay } = await loadWorkCalendar(context, { from, to });
    const rulesByOfficeId = await loadOfficeRules(context);
    const currentTime = toCompanyTime(context.now);
    const dates = listDates(from, to);

    function computeUnpunchedStatus(date, officeId) {
        if (!isWorkingDay(date, officeId)) {
            return 'dayOff';
        }
        const { lateAfter } = rulesByOfficeId.get(officeId);
        const isPastStart = date === context.today ? currentTime > lateAfter : date < context.today;
        if (!isPastStart) {
            return 'notDue';
        }
        return isRecorded(date) ? 'absent' : 'notRecorded';
    }

    const officeIds = [...rulesByOfficeId.keys()];
    const statuses = new Map(
        dates.flatMap((date) =>
            officeIds.map((id) => [`${date}:${id}`, computeUnpunchedStatus(date, id)]),
        ),
    );
    return {
        dates,
        officeIds,
        rulesByOfficeId,
        getHolidayName,
        /** The status of someone who has neither a punch nor leave. */
        getUnpunchedStatus: (date, officeId) => statuses.get(`${date}:${officeId}`),
    };
}

/** A month's figures start at the company's first punch, before which it kept no attendance here. */
export async function loadMonthSchedule(context, month) {
    const firstPunchDate = await loadFirstPunchDate(context);
    const schedule = await loadSchedule(context, {
        from: getMonthStart(month),
        to: getMonthEnd(month),
        isRecorded: (date) => firstPunchDate !== null && date >= firstPunchDate,
    });
    return { ...schedule, firstPunchDate };
}
