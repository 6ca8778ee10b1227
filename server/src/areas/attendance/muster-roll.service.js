import { summarizeDays } from '@mohar/core/attendance.js';
import { groupBy, indexBy } from '@mohar/core/collections.js';
import { formatMonth, formatShortDate } from '@mohar/core/format.js';
import { recordAudit } from '#platform/audit/record.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { buildJoin, selectFrom, whereDefined } from '#platform/database/queries.js';
import { createXlsxResponse } from '#platform/spreadsheets/xlsx.js';
import { resolveDepartmentId } from './counts.service.js';
import { selectDays } from './days.queries.js';
import { classifyDay } from './days.service.js';
import { loadMonthSchedule } from './schedule.service.js';

const EMPLOYEES_PER_BATCH = 100;
const MARK_MEANINGS = {
    P: 'Present',
    A: 'Absent',
    L: 'On leave',
    HL: 'Half day of leave',
    H: 'Holiday',
    WO: 'Weekly off',
};
const MARKS_BY_STATUS = { present: 'P', absent: 'A', onLeave: 'L' };

const KEY_SHEET = {
    name: 'Key',
    columns: [
        { heading: 'Mark', getValue: (mark) => mark },
        { heading: 'Meaning', getValue: (mark) => MARK_MEANINGS[mark], width: 24 },
    ],
    rowBatches: [Object.keys(MARK_MEANINGS)],
};

function getMark(day) {
    if (day?.status === 'dayOff') {
        return day.holidayName ? 'H' : 'WO';
    }
    return day?.leaveDays === 0.5 ? 'HL' : MARKS_BY_STATUS[day?.status];
}

async function* generateRowBatches(context, schedule, departmentId) {
    const query = selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .modify(whereDefined, { 'employees.departmentId': departmentId })
        .select('employees.id', 'code', 'employees.name', 'departments.name as departmentName');
    for await (const employees of fetchInBatches(
        query,
        ['employees.name', 'employees.id'],
        EMPLOYEES_PER_BATCH,
    )) {
        const rows = await selectDays(
            context,
            schedule.dates,
            employees.map(({ id }) => id),
        );
        const daysByEmployeeId = groupBy(
            rows.map((row) => classifyDay(schedule, row)),
            (day) => day.employeeId,
        );
        yield employees
            .filter(({ id }) => daysByEmployeeId.has(id))
            .map((employee) => {
                const days = daysByEmployeeId.get(employee.id);
                return {
                    ...employee,
                    ...summarizeDays(days),
                    daysByDate: indexBy(days, (day) => day.date),
                };
            });
    }
}

export async function exportMusterRoll(context, { month, departmentId }) {
    const schedule = await loadMonthSchedule(context, month);
    const rowBatches = generateRowBatches(
        context,
        schedule,
        resolveDepartmentId(context, departmentId),
    );
    const columns = [
        { heading: 'Code', getValue: (row) => row.code },
        { heading: 'Name', getValue: (row) => row.name, width: 28 },
        { heading: 'Department', getValue: (row) => row.departmentName, width: 18 },
        ...schedule.dates.map((date) => ({
            heading: formatShortDate(date),
            getValue: (row) => getMark(row.daysByDate.get(date)),
            width: 7,
        })),
        { heading: 'Present', getValue: (row) => row.presentCount },
        { heading: 'Absent', getValue: (row) => row.absentCount },
        { heading: 'Leave', getValue: (row) => row.leaveDays },
        { heading: 'Late', getValue: (row) => row.lateCount },
        { heading: 'Hours', getValue: (row) => Number((row.workedMinutes / 60).toFixed(2)) },
    ];
    recordAudit(context, {
        action: 'download',
        entity: 'attendance',
        entityId: month,
        summary: `downloaded the muster roll for ${formatMonth(month)}`,
    });
    return createXlsxResponse(`muster-roll-${month}.xlsx`, [
        { name: formatMonth(month), columns, rowBatches },
        KEY_SHEET,
    ]);
}
