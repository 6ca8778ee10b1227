import { countDaysBetween, listDates, toYear } from '@mohar/core/dates.js';
import { formatDateRange, formatFullDate } from '@mohar/core/format.js';
import { isEmployedOn } from '@mohar/core/leave/entitlement.js';
import { countLeaveDays, describeLeave } from '@mohar/core/leave/requests.js';
import { loadOfficeLookup } from '#areas/attendance/schedule.service.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { getReferencedEmployee } from '#areas/employees/directory.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { insertRecord, lockRecordAtVersion, updateRecord } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { addRequestFacts, getLeaveRequest } from './inbox.service.js';
import { lockLeave } from './ledger.service.js';
import { ACTIVE_STATUSES, LEAVE_REQUEST } from './requests.queries.js';

const MAX_CALENDAR_DAYS = 366;

async function loadWorkingDates(context, employee, { from, to }) {
    const { id: employeeId, officeId } = employee;
    const dates = listDates(from, to).filter((date) => isEmployedOn(employee, date));
    const calendar = await loadWorkCalendar(context, { from, to });
    const getOfficeId = await loadOfficeLookup(context, [employeeId], dates);
    return dates.filter((date) =>
        calendar.isWorkingDay(date, getOfficeId({ employeeId, officeId }, date)),
    );
}

function assertValidPeriod(context, employee, { from, to, halfDay }) {
    if (employee.status === 'draft') {
        throw new FieldError({
            employeeId: `${employee.name} is still a draft. Make them active first.`,
        });
    }
    if (to < from) {
        throw new FieldError({ to: 'The last day can’t be before the first day' });
    }
    if (halfDay && from !== to) {
        throw new FieldError({ halfDay: 'A half day starts and ends on the same date' });
    }
    if (countDaysBetween(from, to) >= MAX_CALENDAR_DAYS) {
        throw new FieldError({ to: 'One request can cover at most a year' });
    }
    for (const [field, date] of Object.entries({ from, to })) {
        if (Math.abs(toYear(date) - toYear(context.today)) > 1) {
            throw new FieldError({ [field]: 'Choose a date in last year, this year or next year' });
        }
        if (!isEmployedOn(employee, date)) {
            throw new FieldError({
                [field]: `${formatFullDate(date)} is outside ${employee.name}’s employment`,
            });
        }
    }
}

async function assertNoOverlap(context, { id, employeeId, from, to }) {
    const overlapping = await selectFrom(context, 'leaveRequests')
        .where({ employeeId })
        .whereIn('status', ACTIVE_STATUSES)
        .where('from', '<=', to)
        .where('to', '>=', from);
    const other = overlapping.find((request) => request.id !== id);
    if (other) {
        throw new RuleError(
            'overlapping_leave',
            `This overlaps ${other.status} leave for ${formatDateRange(other.from, other.to)}`,
        );
    }
}

/** Applies the rules for a new or edited request. Returns its employee, type and derived fields. */
async function validateRequest(context, request) {
    const employee = await getReferencedEmployee(context, request.employeeId);
    const leaveType = await selectFrom(context, 'leaveTypes')
        .where({ id: request.leaveTypeId })
        .first();
    if (!leaveType) {
        throw new FieldError({ leaveTypeId: 'Choose a leave type from the list' });
    }
    assertValidPeriod(context, employee, request);
    const workingDates = await loadWorkingDates(context, employee, request);
    if (workingDates.length === 0) {
        throw new RuleError(
            'no_working_day',
            'There is no working day in these dates, so no leave is needed',
        );
    }
    await assertNoOverlap(context, request);
    const days = countLeaveDays({ ...request, workingDates });
    return {
        employee,
        leaveType,
        derivedFields: { departmentId: employee.departmentId, workingDates, days },
    };
}

/** Returns what the request would be if it were saved. `values.id` names a request being edited. */
export async function previewLeaveRequest(context, values) {
    const { employee, leaveType, derivedFields } = await validateRequest(context, values);
    return addRequestFacts(context, {
        ...values,
        ...derivedFields,
        status: 'pending',
        paid: leaveType.paid,
        officeId: employee.officeId,
    });
}

/** Returns the new request's id. The actor is HR or the employee. */
export async function insertLeaveRequest(context, values) {
    await lockLeave(context);
    const { employee, derivedFields } = await validateRequest(context, values);
    const enteredBy = context.actor.kind === 'user' ? context.actor.id : null;
    const summary = enteredBy
        ? `entered ${describeLeave(employee.name, values)}`
        : `asked for leave for ${formatDateRange(values.from, values.to)}`;
    const { id } = await insertRecord(
        context,
        LEAVE_REQUEST,
        { ...values, ...derivedFields, enteredBy },
        { summary },
    );
    return id;
}

export async function createLeaveRequest(context, values) {
    return getLeaveRequest(context, await insertLeaveRequest(context, values));
}

export async function editLeaveRequest(context, { id, version, ...changes }) {
    await lockLeave(context);
    const request = await lockRecordAtVersion(context, LEAVE_REQUEST, { id, version });
    if (request.status !== 'pending') {
        throw new RuleError('wrong_status', 'Only a pending request can be changed');
    }
    const edited = { ...request, ...changes };
    const { employee, derivedFields } = await validateRequest(context, edited);
    const summary = `changed ${describeLeave(employee.name, edited)}`;
    await updateRecord(
        context,
        LEAVE_REQUEST,
        request,
        { ...changes, ...derivedFields },
        { summary },
    );
    return getLeaveRequest(context, id);
}

/** Dates and day counts stay, because payroll records depend on them. */
export async function eraseLeaveNotes(context, { employeeId }) {
    await selectFrom(context, 'leaveRequests')
        .where({ employeeId })
        .update({ note: null, reason: null, overrideReason: null });
    await selectFrom(context, 'leaveLedger').where({ employeeId }).update({ note: null });
}
