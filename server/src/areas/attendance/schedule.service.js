import { DEFAULT_LATE_AFTER } from '@mohar/core/attendance.js';
import { getMonthEnd, getMonthStart, listDates, toCompanyTime } from '@mohar/core/dates.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { selectFrom } from '#platform/database/queries.js';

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

/** Returns what each office expects of its people on each date from `from` to `to`. */
export async function loadSchedule(context, { from, to }) {
    const calendar = await loadWorkCalendar(context, { from, to });
    const rulesByOfficeId = await loadOfficeRules(context);
    const currentTime = toCompanyTime(context.now);
    const dates = listDates(from, to);

    function computeUnpunchedStatus(date, officeId) {
        if (!calendar.isWorkingDay(date, officeId)) {
            return 'dayOff';
        }
        const { lateAfter } = rulesByOfficeId.get(officeId);
        const isPastStart = date === context.today ? currentTime > lateAfter : date < context.today;
        return isPastStart ? 'absent' : 'notDue';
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
        getHolidayName: calendar.getHolidayName,
        /** The status of someone who has neither a punch nor leave. */
        getUnpunchedStatus: (date, officeId) => statuses.get(`${date}:${officeId}`),
    };
}

export function loadMonthSchedule(context, month) {
    return loadSchedule(context, { from: getMonthStart(month), to: getMonthEnd(month) });
}
