import { indexBy, sumBy } from '@mohar/core/collections.js';
import { getMonthEnd, getMonthStart, listDates } from '@mohar/core/dates.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { limitToDepartment } from '#platform/access.js';
import { selectFrom, whereDefined } from '#platform/database/queries.js';
import { ACTIVE_STATUSES } from './requests.queries.js';

function selectTeamRows(context, table, departmentId) {
    return selectFrom(context, table)
        .modify(limitToDepartment, context, 'departmentId')
        .modify(whereDefined, { departmentId });
}

// An overlap is two or more people of one department on the same date.
function countAwayByDate(context, { from, to, departmentId }) {
    const { db } = context;
    const departmentCounts = selectTeamRows(context, 'leaveRequests', departmentId)
        .joinRaw('cross join jsonb_array_elements_text(working_dates) as date')
        .whereIn('status', ACTIVE_STATUSES)
        .where('from', '<=', to)
        .where('to', '>=', from)
        .groupBy('date', 'departmentId')
        .select(
            'date',
            db.raw("count(*) as away, count(*) filter (where status = 'pending') as pending"),
        );
    return db
        .from(departmentCounts.as('counts'))
        .groupBy('date')
        .select(
            'date',
            db.raw(
                'sum(away - pending) as approved_count, sum(pending) as pending_count, max(away) > 1 as has_overlap',
            ),
        );
}

/** Returns the team's `headcount`, and for each day of `month` how many are due at work and away. */
export async function getTeamCalendar(context, { month, departmentId }) {
    const period = { from: getMonthStart(month), to: getMonthEnd(month) };
    const [calendar, awayCounts, offices] = await Promise.all([
        loadWorkCalendar(context, period),
        countAwayByDate(context, { ...period, departmentId }),
        selectTeamRows(context, 'employees', departmentId)
            .where({ status: 'active' })
            .groupBy('officeId')
            .select('officeId')
            .count(),
    ]);
    const countsByDate = indexBy(awayCounts, ({ date }) => date);
    const officeIds = [null, ...offices.map(({ officeId }) => officeId)];
    const countPeople = (selectedOffices) => sumBy(selectedOffices, ({ count }) => count);
    const days = listDates(period.from, period.to).map((date) => ({
        date,
        holidayName:
            officeIds.map((officeId) => calendar.getHolidayName(date, officeId)).find(Boolean) ??
            null,
        scheduledCount: countPeople(
            offices.filter(({ officeId }) => calendar.isWorkingDay(date, officeId)),
        ),
        approvedCount: 0,
        pendingCount: 0,
        hasOverlap: false,
        ...countsByDate.get(date),
    }));
    return { month, headcount: countPeople(offices), days };
}
