import {
    countMinutesBetween,
    getDayStatus,
    measurePunch,
    summarizeDays,
} from '@mohar/core/attendance.js';
import { getMonthStart, toMonth } from '@mohar/core/dates.js';
import {
    getAccessibleEmployee,
    whereMatchesEveryTerm,
} from '#areas/employees/directory.service.js';
import { assertDepartmentAccess } from '#platform/access.js';
import { fetchPage, selectFrom, whereDefined } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import {
    loadDepartmentCounts,
    loadScopeRows,
    resolveDepartmentId,
    sumCountRows,
} from './counts.service.js';
import { selectDay, selectDays } from './days.queries.js';
import { loadShiftPunches } from './punches.service.js';
import { parseRecordId, toRecordId } from './record-ids.js';
import { loadFirstPunchDate } from './schedule.queries.js';
import { loadMonthSchedule, loadSchedule } from './schedule.service.js';

/** Returns what the schedule makes of a row of selectDays. `flag` is the first of `flags`. */
export function classifyDay(schedule, row) {
    const { employeeId, date, officeId, inAt, outAt, isLate, isOutside } = row;
    const status = getDayStatus(row, schedule.getUnpunchedStatus(date, officeId));
    const flags = [
        status === 'absent' && 'absent',
        isLate && 'late',
        isOutside && 'outsideGeofence',
    ].filter(Boolean);
    return {
        employeeId,
        date,
        status,
        flags,
        flag: flags[0] ?? 'ok',
        leaveDays: row.leaveDays ?? 0,
        holidayName: schedule.getHolidayName(date, officeId),
        workedMinutes: inAt && outAt ? countMinutesBetween(inAt, outAt) : null,
    };
}

function presentDay(schedule, row) {
    const { corrections, isLate, isOutside, ...fields } = row;
    const latestCorrection = corrections?.at(-1);
    return {
        ...fields,
        ...classifyDay(schedule, row),
        id: toRecordId(row.employeeId, row.date),
        version: row.version ?? 1,
        correctedBy: latestCorrection?.correctedBy ?? null,
        correctionReason: latestCorrection?.reason ?? null,
    };
}

/** Returns the value that every row has, or null if they differ. */
function findCommonValue(rows, getValue) {
    const values = new Set(rows.filter((row) => row.employedCount > 0).map(getValue));
    return values.size === 1 ? [...values][0] : null;
}

export async function listDay(context, { date = context.today, employeeId, filter, q, ...page }) {
    const departmentId = resolveDepartmentId(context, page.departmentId);
    const schedule = await loadSchedule(context, { from: date, to: date });
    const countRows = await loadScopeRows(context, schedule, departmentId);
    const counts = sumCountRows(schedule, countRows);
    const absentOfficeIds = countRows
        .filter((row) => sumCountRows(schedule, [row]).absentCount > 0)
        .map((row) => row.officeId);
    const query = selectDay(context, date, { filter, absentOfficeIds })
        .modify(whereDefined, {
            'employees.departmentId': departmentId,
            'employees.id': employeeId,
        })
        .modify(whereMatchesEveryTerm, q);
    const { items, nextCursor } = await fetchPage(query, page, [
        'employees.departmentId',
        'employees.name',
        'employees.id',
    ]);
    const departmentCounts = await loadDepartmentCounts(context, schedule, [
        ...new Set(items.map((row) => row.departmentId)),
    ]);
    return {
        date,
        firstPunchDate: await loadFirstPunchDate(context),
        counts,
        lateAfter: findCommonValue(
            countRows,
            (row) => schedule.rulesByOfficeId.get(row.officeId).lateAfter,
        ),
        holidayName: findCommonValue(countRows, (row) =>
            schedule.getHolidayName(date, row.officeId),
        ),
        isDayOff:
            findCommonValue(countRows, (row) => schedule.getUnpunchedStatus(date, row.officeId)) ===
            'dayOff',
        items: items.map((row) => ({
            ...presentDay(schedule, row),
            departmentPresentCount: departmentCounts.get(row.departmentId).presentCount,
            departmentExpectedCount: departmentCounts.get(row.departmentId).expectedCount,
        })),
        nextCursor,
    };
}

async function listEmployeeDays(context, schedule, employeeId) {
    const rows = await selectDays(context, schedule.dates, [employeeId]);
    return rows.map((row) => presentDay(schedule, row));
}

/** `days` has only the dates within the employee's employment. */
export async function getEmployeeMonth(context, employeeId, month) {
    await getAccessibleEmployee(context, employeeId);
    const schedule = await loadMonthSchedule(context, month);
    const days = await listEmployeeDays(context, schedule, employeeId);
    return { month, firstPunchDate: schedule.firstPunchDate, days, counts: summarizeDays(days) };
}

async function addCorrectorNames(context, corrections) {
    const users = await selectFrom(context, 'users').whereIn(
        'id',
        corrections.map((correction) => correction.correctedBy),
    );
    return corrections.map((correction) => ({
        ...correction,
        correctedByName: users.find(({ id }) => id === correction.correctedBy)?.name,
    }));
}

export async function getDay(context, id) {
    const { employeeIdRange, date } = parseRecordId(id);
    const row = assertFound(
        await selectDay(context, date).whereBetween('employees.id', employeeIdRange).first('rules'),
    );
    assertDepartmentAccess(context, row.departmentId);
    const schedule = await loadSchedule(context, { from: getMonthStart(toMonth(date)), to: date });
    const rules = row.rules ?? schedule.rulesByOfficeId.get(row.officeId);
    const punches = await loadShiftPunches(context, row);
    const monthDays = await listEmployeeDays(context, schedule, row.employeeId);
    return {
        ...presentDay(schedule, row),
        rules,
        corrections: await addCorrectorNames(context, row.corrections ?? []),
        punches: punches.map((punch) => measurePunch(punch, rules)),
        earlierInMonth: summarizeDays(monthDays.filter((day) => day.date < date)),
    };
}
