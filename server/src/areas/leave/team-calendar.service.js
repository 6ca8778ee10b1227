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

/** Counts the team by office, and by the part of the period for which they are employed. */
function countEmployed(context, { from, to, departmentId }) {
    return selectTeamRows(context, 'employees', departmentId)
        .whereNot({ status: 'draft' })
        .where('joinDate', '<=', to)
        .whereRaw('coalesce(last_day >= ?, true)', [from])
        .select(
            'officeId',
            context.db.raw('greatest(join_date, ?) as first_day, least(last_day, ?) as last_day', [
                from,
                to,
            ]),
        )
        .count()
        .groupByRaw('1, 2, 3');
}

/** Returns, for each day of `month`, how many of the team are due at work and how many are away. */
export async function getTeamCalendar(context, { month, departmentId }) {
    const period = { from: getMonthStart(month), to: getMonthEnd(month) };
    const [calendar, awayCounts, groups] = await Promise.all([
        loadWorkCalendar(context, period),
        countAwayByDate(context, { ...period, departmentId }),
        countEmployed(context, { ...period, departmentId }),
    ]);
    const countsByDate = indexBy(awayCounts, ({ date }) => date);
    const officeIds = [null, ...new Set(groups.map(({ officeId }) => officeId))];

    function countScheduled(date) {
        const isScheduled = ({ officeId, firstDay, lastDay }) =>
            firstDay <= date && date <= lastDay && calendar.isWorkingDay(date, officeId);
        return sumBy(groups.filter(isScheduled), ({ count }) => count);
    }

    const days = listDates(period.from, period.to).map((date) => ({
        date,
        holidayName:
            officeIds.map((officeId) => calendar.getHolidayName(date, officeId)).find(Boolean) ??
            null,
        scheduledCount: countScheduled(date),
        approvedCount: 0,
        pendingCount: 0,
        hasOverlap: false,
        ...countsByDate.get(date),
    }));
    return { month, days };
}
