import { getAttendanceRate } from '@mohar/core/attendance.js';
import { groupBy, sumBy } from '@mohar/core/collections.js';
import { assertDepartmentAccess, isManager, limitToDepartment } from '#platform/access.js';
import { fetchPage, selectFrom, whereDefined } from '#platform/database/queries.js';
import { getOfficeOnDateSql, loadFirstPunchDate } from './schedule.queries.js';
import { loadSchedule, loadMonthSchedule } from './schedule.service.js';

/** Returns the department that a request covers, or undefined for the whole company. */
export function resolveDepartmentId(context, requestedId) {
    if (requestedId) {
        assertDepartmentAccess(context, requestedId);
    }
    return isManager(context) ? context.actor.departmentId : requestedId;
}

/**
 * Returns a row of counts for each date and office. With `departmentIds` there is one for each of
 * those departments too. It reads the counter tables, and only those employees who have since
 * joined, left or moved office.
 */
async function loadCountRows(context, { dates }, departmentIds = null) {
    const groupColumns = departmentIds ? 'office_id, department_id' : 'office_id';
    const isInScope = `company_id = :companyId ${departmentIds ? 'and department_id = any(:departmentIds)' : ''}`;
    const { rows } = await context.db.raw(
        `select date, ${groupColumns}, sum(employed_count) as employed_count,
             sum(present_count) as present_count, sum(on_time_count) as on_time_count,
             sum(late_count) as late_count, sum(outside_count) as outside_count,
             sum(on_leave_count) as on_leave_count
         from (
             select date, ${groupColumns}, 0 as employed_count,
                 present_count, on_time_count, late_count, outside_count, on_leave_count
             from ${departmentIds ? 'attendance_counts' : 'office_attendance_counts'}
             where ${isInScope} and date = any(:dates)
             union all
             select unnest(cast(:dates as date[])), ${groupColumns},
                 cast(sum(active_count) as integer), 0, 0, 0, 0, 0
             from headcounts
             where ${isInScope}
             group by ${groupColumns}
             union all
             select date, ${groupColumns}, case when status = 'active' then -1 else 1 end, 0, 0, 0, 0, 0
             from employees, unnest(cast(:dates as date[])) date
             where ${isInScope} and (join_date > :firstDate or last_day >= :firstDate)
                 and is_employed_on(employees, date) <> (status = 'active')
             union all
             select date, ${groupColumns}, change, 0, 0, 0, 0, 0
             from (
                 select date, department_id, moves.*
                 from employees, unnest(cast(:dates as date[])) date,
                     lateral (values (employees.office_id, -1), (${getOfficeOnDateSql('date')}, 1))
                         moves (office_id, change)
                 where ${isInScope} and is_employed_on(employees, date) and id = any(array(
                     select employee_id from past_offices
                     where company_id = :companyId and last_date >= :firstDate))
             ) office_moves
         ) parts
         group by date, ${groupColumns}`,
        { companyId: context.companyId, departmentIds, dates, firstDate: dates[0] },
    );
    return rows;
}

export function sumCountRows(schedule, rows = []) {
    const sumField = (field) => sumBy(rows, (row) => row[field]);
    const rowsByStatus = groupBy(rows, (row) =>
        schedule.getUnpunchedStatus(row.date, row.officeId),
    );
    const countUnpunched = (status) =>
        sumBy(
            rowsByStatus.get(status) ?? [],
            (row) => row.employedCount - row.presentCount - row.onLeaveCount,
        );
    const counts = {
        employedCount: sumField('employedCount'),
        presentCount: sumField('presentCount'),
        onTimeCount: sumField('onTimeCount'),
        lateCount: sumField('lateCount'),
        outsideCount: sumField('outsideCount'),
        onLeaveCount: sumField('onLeaveCount'),
        absentCount: countUnpunched('absent'),
        notDueCount: countUnpunched('notDue'),
        notRecordedCount: countUnpunched('notRecorded'),
    };
    return {
        ...counts,
        flaggedCount: counts.presentCount - counts.onTimeCount + counts.absentCount,
        expectedCount: counts.presentCount + counts.absentCount + counts.notDueCount,
        ratePct: getAttendanceRate(counts),
    };
}

/** `departmentId` comes from resolveDepartmentId. */
export function loadScopeRows(context, schedule, departmentId) {
    return loadCountRows(context, schedule, departmentId && [departmentId]);
}

/** Returns a Map from each of `departmentIds` to its counts over the schedule's dates. */
export async function loadDepartmentCounts(context, schedule, departmentIds) {
    const rows = groupBy(
        await loadCountRows(context, schedule, departmentIds),
        (row) => row.departmentId,
    );
    return new Map(departmentIds.map((id) => [id, sumCountRows(schedule, rows.get(id))]));
}

export async function getAttendanceSummary(context) {
    const schedule = await loadSchedule(context, { from: context.today, to: context.today });
    const rows = await loadScopeRows(context, schedule, resolveDepartmentId(context));
    const firstPunchDate = await loadFirstPunchDate(context);
    return { attendance: { ...sumCountRows(schedule, rows), firstPunchDate } };
}

export async function getTrend(context, { month, departmentId, ...page }) {
    const schedule = await loadMonthSchedule(context, month);
    const departments = selectFrom(context, 'departments')
        .modify(limitToDepartment, context, 'id')
        .modify(whereDefined, { id: departmentId })
        .select('id', 'name');
    const [rows, { items, nextCursor }] = await Promise.all([
        loadScopeRows(context, schedule, resolveDepartmentId(context, departmentId)),
        fetchPage(departments, page, ['name', 'id']),
    ]);
    const departmentCounts = await loadDepartmentCounts(
        context,
        schedule,
        items.map(({ id }) => id),
    );
    const rowsByDate = groupBy(rows, (row) => row.date);
    return {
        firstPunchDate: schedule.firstPunchDate,
        counts: sumCountRows(schedule, rows),
        days: schedule.dates.map((date) => ({
            date,
            ...sumCountRows(schedule, rowsByDate.get(date)),
        })),
        items: items.map((department) => ({
            ...department,
            ...departmentCounts.get(department.id),
        })),
        nextCursor,
    };
}
