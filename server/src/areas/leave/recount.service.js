// Keeps pending and approved requests in step with the calendar and with employment dates.
import { isDeepStrictEqual } from 'node:util';
import { pickFields } from '@mohar/core/collections.js';
import { listDates } from '@mohar/core/dates.js';
import { formatCount } from '@mohar/core/format.js';
import { isEmployedOn } from '@mohar/core/leave/entitlement.js';
import {
    countLeaveDays,
    countUnpaidDays,
    describeLeave,
    listLeaveDays,
} from '@mohar/core/leave/requests.js';
import { loadOfficeLookup } from '#areas/attendance/schedule.service.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { updateRows } from '#platform/database/bulk-records.js';
import { recordChange } from '#platform/database/records.js';
import { replaceLeaveDays } from './leave-days.service.js';
import { lockLeave, postDueEntries } from './ledger.service.js';
import { ACTIVE_STATUSES, LEAVE_REQUEST, selectRequests } from './requests.queries.js';

const RECOUNT_FIELDS = [
    'workingDates',
    'droppedDates',
    'days',
    'unpaidDays',
    'status',
    'reason',
    'cancelledAt',
];

function selectActiveRequests(context) {
    return selectRequests(context)
        .whereIn('leaveRequests.status', ACTIVE_STATUSES)
        .select('employees.joinDate', 'employees.lastDay', 'employees.pastEmployments');
}

/** Splits the dates that the office works into those within the employment and those outside it. */
function recountDates(request, { calendar, getOfficeId, isAffected }) {
    const isWorkingDay = (date) =>
        isAffected(date)
            ? calendar.isWorkingDay(date, getOfficeId(request, date))
            : request.workingDates.includes(date) || request.droppedDates.includes(date);
    const dates = listDates(request.from, request.to).filter(isWorkingDay);
    return {
        workingDates: dates.filter((date) => isEmployedOn(request, date)),
        droppedDates: dates.filter((date) => !isEmployedOn(request, date)),
    };
}

// An approved request with no day left stays approved, so that deleting a mistaken holiday restores it.
function recountRequest(context, request, { workingDates, droppedDates }) {
    const leaveDays =
        request.status === 'approved' ? listLeaveDays({ ...request, workingDates }) : [];
    const isVoid = request.status === 'pending' && workingDates.length === 0;
    const recounted = {
        ...request,
        workingDates,
        droppedDates,
        days: countLeaveDays({ ...request, workingDates }),
        unpaidDays: countUnpaidDays(leaveDays),
        ...(isVoid && {
            status: 'cancelled',
            cancelledAt: context.now,
            reason: 'No working day is left in these dates',
        }),
    };
    return { request, recounted, leaveDays };
}

async function saveRecounts(context, recounts, note) {
    const rows = recounts.map(({ recounted }) => recounted);
    await updateRows(context, LEAVE_REQUEST.table, rows, RECOUNT_FIELDS);
    for (const { request, recounted } of recounts) {
        recordChange(context, LEAVE_REQUEST, {
            action: 'update',
            summary: `recounted ${describeLeave(request.employeeName, request)} as ${formatCount(recounted.days, 'day')}`,
            note,
            before: request,
            after: recounted,
        });
    }
    await replaceLeaveDays(
        context,
        recounts.filter(({ request }) => request.status === 'approved'),
        note,
    );
}

/** Recounts the requests of `query`. The calendar is consulted only where `isAffected(date)`. */
async function recountRequests(context, query, { isAffected, note }) {
    await lockLeave(context);
    const requests = await query;
    if (requests.length === 0) {
        return;
    }
    const bounds = requests.flatMap(({ from, to }) => [from, to]).sort();
    const calendar = await loadWorkCalendar(context, { from: bounds[0], to: bounds.at(-1) });
    const getOfficeId = await loadOfficeLookup(
        context,
        requests.map(({ employeeId }) => employeeId),
        listDates(bounds[0], bounds.at(-1)).filter(isAffected),
    );
    const recounts = requests.flatMap((request) => {
        const dates = recountDates(request, { calendar, getOfficeId, isAffected });
        const isUnchanged = isDeepStrictEqual(dates, pickFields(request, Object.keys(dates)));
        return isUnchanged ? [] : [recountRequest(context, request, dates)];
    });
    await saveRecounts(context, recounts, note);
}

export function recountForHolidays(context, { dates }) {
    const changedDates = new Set(dates);
    const query = selectActiveRequests(context).where((anyDate) =>
        changedDates.forEach((date) => anyDate.orWhereRaw('? between "from" and "to"', [date])),
    );
    return recountRequests(context, query, {
        isAffected: (date) => changedDates.has(date),
        note: 'Holidays changed',
    });
}

/** A new work week applies from today: leave already taken keeps its count. */
export function recountForWorkWeek(context) {
    const query = selectActiveRequests(context).where('to', '>=', context.today);
    return recountRequests(context, query, {
        isAffected: (date) => date >= context.today,
        note: 'Work week changed',
    });
}

/** Follows a change of department, office, status or employment dates. */
export async function followEmployeeChanges(context, { employeeIds }) {
    await postDueEntries(context, employeeIds);
    await context.db.raw(
        `update leave_requests set department_id = employees.department_id
         from employees
         where leave_requests.company_id = :companyId and employee_id = any(:employeeIds)
             and employees.company_id = :companyId and employees.id = employee_id
             and employees.department_id <> leave_requests.department_id`,
        { companyId: context.companyId, employeeIds },
    );
    const query = selectActiveRequests(context).whereRaw('leave_requests.employee_id = any(?)', [
        employeeIds,
    ]);
    await recountRequests(context, query, {
        isAffected: (date) => date >= context.today,
        note: 'Office or employment dates changed',
    });
}
