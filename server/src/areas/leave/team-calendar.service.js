import { indexBy, sumBy } from '@mohar/core/collections.js';
import { getMonthEnd, getMonthStart, listDates } from '@mohar/core/dates.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { limitToDepartment } from '#platform/access.js';
import { selectFrom, whereDefined } from '#platform/database/queries.js';

function selectTeamRows(context, table, departmentId) {
    return selectFrom(context, table)
        .modify(limitToDepartment, context, 'departmentId')
        .modify(whereDefined, { departmentId });
}

// An overlap is two or more people of one department on the same date.
function countAwayByDate(context, { from, to, departmentId }) {
    return selectTeamRows(context, 'leaveCounts', departmentId)
        .whereBetween('date', [from, to])
        .groupBy('date')
        .select('date', context.db.raw('max(approved_count + pending_count) > 1 as has_overlap'))
        .sum({ approvedCount: 'approvedCount', pendingCount: 'pendingCount' });
}

/**
 * Returns `[{ officeId, firstDay, lastDay, count }]`, which add up to each date's headcount: the
 * active employees, less the joiners before they joined, plus the leavers until they left.
 */
async function countEmployed(context, { from, to, departmentId }) {
    const { db } = context;
    const active = await selectTeamRows(context, 'headcounts', departmentId)
        .where('activeCount', '>', 0)
        .groupBy('officeId')
        .select('officeId')
        .sum({ count: 'activeCount' });
    const selectGroups = (columnsSql, bindings) =>
        selectTeamRows(context, 'employees', departmentId)
            .select('officeId', db.raw(columnsSql, bindings))
            .groupByRaw('1, 2, 3');
    const joiners = selectGroups(
        'cast(? as date) as first_day, join_date - 1 as last_day, -count(*) as count',
        [from],
    )
        .where({ status: 'active' })
        .where('joinDate', '>', from);
    const leavers = selectGroups('greatest(join_date, ?), last_day, count(*)', [from])
        .where({ status: 'exited' })
        .where('joinDate', '<=', to)
        .where('lastDay', '>=', from);
    return [
        ...active.map((group) => ({ ...group, firstDay: from, lastDay: to })),
        ...(await db.unionAll([joiners, leavers], true)),
    ];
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
