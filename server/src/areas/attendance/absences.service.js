// An absence is unexplained only on a date on which someone in the company punched. On other dates
// attendance was not being recorded, so a missing punch says nothing.
import { getMonthEnd, getMonthStart } from '@mohar/core/dates.js';
import { whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import { fetchPage, buildJoin, selectFrom, whereDefined } from '#platform/database/queries.js';
import { loadScopeRows, resolveDepartmentId, sumCountRows } from './counts.service.js';
import { toRecordId } from './record-ids.js';
import { getOfficeOnDateSql } from './schedule.queries.js';
import { loadMonthSchedule } from './schedule.service.js';

async function loadRecordedSchedule(context, month) {
    const schedule = await loadMonthSchedule(context, month);
    const rows = await selectFrom(context, 'officeAttendanceCounts')
        .whereIn('date', schedule.dates)
        .whereRaw('present_count > 0')
        .distinct('date')
        .orderBy('date');
    return { ...schedule, dates: rows.map(({ date }) => date) };
}

async function countAbsentDays(context, schedule, departmentId) {
    if (schedule.dates.length === 0) {
        return 0;
    }
    return sumCountRows(schedule, await loadScopeRows(context, schedule, departmentId)).absentCount;
}

/** Returns the number of days, over all employees. */
export async function countUnexplainedAbsences(context, month) {
    return countAbsentDays(
        context,
        await loadRecordedSchedule(context, month),
        resolveDepartmentId(context),
    );
}

/** Each item is an employee with their `absences`: `[{ id, date }]`, where `id` is the record's. */
export async function listUnexplainedAbsences(context, { month, q, ...page }) {
    const departmentId = resolveDepartmentId(context, page.departmentId);
    const schedule = await loadRecordedSchedule(context, month);
    const dueDatesByOfficeId = Object.fromEntries(
        schedule.officeIds.map((officeId) => [
            officeId ?? 'none',
            schedule.dates.filter(
                (date) => schedule.getUnpunchedStatus(date, officeId) === 'absent',
            ),
        ]),
    );
    const officeKeySql = `coalesce(cast(${getOfficeOnDateSql('cast(day as date)')} as text), 'none')`;
    const query = selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .joinRaw(
            `join lateral (
                 select array_agg(day order by day) as dates
                 from unnest(cast(? as text[])) day
                 where is_employed_on(employees, cast(day as date)) and cast(day as date) not in (
                     select date from attendance_records
                     where employee_id = employees.id and date between ? and ?
                         and (is_present or leave_days > 0)
                 ) and jsonb_exists(cast(? as jsonb) -> ${officeKeySql}, day)
             ) absences on dates is not null`,
            [
                schedule.dates,
                getMonthStart(month),
                getMonthEnd(month),
                JSON.stringify(dueDatesByOfficeId),
            ],
        )
        .modify(whereDefined, { 'employees.departmentId': departmentId })
        .modify(whereMatchesEveryTerm, q)
        .select(
            'employees.id as employeeId',
            'employees.name as employeeName',
            'employees.code as employeeCode',
            'departments.name as departmentName',
            'dates',
        );
    const dayCount = await countAbsentDays(context, schedule, departmentId);
    if (dayCount === 0) {
        return { dayCount, items: [], nextCursor: null };
    }
    const { items, nextCursor } = await fetchPage(query, page, ['employees.name', 'employees.id']);
    return {
        dayCount,
        items: items.map(({ dates, ...employee }) => ({
            ...employee,
            absences: dates.map((date) => ({ id: toRecordId(employee.employeeId, date), date })),
        })),
        nextCursor,
    };
}
