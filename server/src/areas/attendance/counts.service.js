import { getAttendanceRate } from '@mohar/core/attendance.js';
import { groupBy, sumBy } from '@mohar/core/collections.js';
import { assertDepartmentAccess, isManager, limitToDepartment } from '#platform/access.js';
import { fetchPage, selectFrom, whereDefined } from '#platform/database/queries.js';
import { getOfficeOnDateSql, loadFirstPunchDate } from './schedule.queries.js';
import { loadSchedule, loadMonthSchedule } from './schedule.service.js';

const COUNT_SUMS_SQL = `
    sum(employed_count) as employed_count, sum(present_count) as present_count,
    sum(on_time_count) as on_time_count, sum(late_count) as late_count,
    sum(outside_count) as outside_count, sum(on_leave_count) as on_leave_count`;

/** Returns the department that a request covers, or undefined for the whole company. */
export function resolveDepartmentId(context, requestedId) {
    if (requestedId) {
        assertDepartmentAccess(context, requestedId);
    }
    return isManager(context) ? context.actor.departmentId : requestedId;
}

/**
 * Selects a row of counts for each date and office. With `departmentIds` there is one for each of
 * those departments too. It reads the counter tables, and only those employees who have since
 * joined, left or moved office.
 */
function selectCountRows(context, { dates }, departmentIds = null) {
    const groupColumns = departmentIds ? 'office_id, department_id' : 'office_id';
    const isInScope = `company_id = :companyId ${departmentIds ? 'and department_id = any(:departmentIds)' : ''}`;
    return context.db.raw(
        `select date, ${groupColumns}, ${COUNT_SUMS_SQL}
         from (
             select date, ${groupColumns}, 0 as employed_count,
                 present_count, on_time_count, late_count, outside_count, on_leave_count
             from ${departmentIds ? 'attendance_counts' : 'office_attendance_counts'}
             where ${isInScope} and date between :firstDate and :lastDate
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
        {
            companyId: context.companyId,
            departmentIds,
            dates,
            firstDate: dates[0],
            lastDate: dates.at(-1),
        },
    );
}

function sumCounts(rows, getUnpunchedStatus) {
    const sumField = (field) => sumBy(rows, (row) => row[field]);
    const rowsByStatus = groupBy(rows, getUnpunchedStatus);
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

export function sumCountRows(schedule, rows = []) {
    return sumCounts(rows, (row) => schedule.getUnpunchedStatus(row.date, row.officeId));
}

/** `departmentId` comes from resolveDepartmentId. */
export async function loadScopeRows(context, schedule, departmentId) {
    const { rows } = await selectCountRows(context, schedule, departmentId && [departmentId]);
    return rows;
}

/** Returns a Map from each of `departmentIds` to its counts over the schedule's dates. */
export async function loadDepartmentCounts(context, schedule, departmentIds) {
    const officeDays = schedule.dates.flatMap((date) =>
        schedule.officeIds.map((officeId) => ({
            date,
            office_id: officeId,
            unpunched_status: schedule.getUnpunchedStatus(date, officeId),
        })),
    );
    // Array equality matches a null office_id and can be hashed, unlike IS NOT DISTINCT FROM.
    const { rows } = await context.db.raw(
        `select department_id, unpunched_status, ${COUNT_SUMS_SQL}
         from (:countRows) counts
         join json_to_recordset(:officeDays) as days (date date, office_id uuid, unpunched_status text)
             on days.date = counts.date and array[days.office_id] = array[counts.office_id]
         group by department_id, unpunched_status`,
        {
            countRows: selectCountRows(context, schedule, departmentIds),
            officeDays: JSON.stringify(officeDays),
        },
    );
    const rowsByDepartment = groupBy(rows, (row) => row.departmentId);
    return new Map(
        departmentIds.map((id) => [
            id,
            sumCounts(rowsByDepartment.get(id) ?? [], (row) => row.unpunchedStatus),
        ]),
    );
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
