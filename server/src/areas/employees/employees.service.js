import { pickFields } from '@mohar/core/collections.js';
import { findDateConflicts } from '@mohar/core/employees.js';
import { SALARY_FIELDS, SECRET_IDENTIFIER_LABELS } from '@mohar/core/schemas/employees.js';
import { moveLinkedUser } from '#areas/users/employee-links.service.js';
import { assertDepartmentAccess, isManager } from '#platform/access.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import {
    assertFound,
    createId,
    getRecord,
    insertRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { emitEvent } from '#platform/events.js';
import { EMPLOYEE } from './directory.service.js';
import { DIRECTORY_COLUMNS, selectEmployees } from './employees.queries.js';
import { findReportingLoops } from './reporting-lines.service.js';
import {
    amendSalary,
    getCurrentSalary,
    loadSalaryBuilder,
    moveOpeningSalary,
    pickSalaryAmounts,
    saveSalaryRows,
} from './salaries.service.js';

const VISIBLE_ENDING_LENGTH = 4;

function splitSalaryFields(values) {
    const { ctcAnnual, basicMonthly, hraMonthly, allowanceMonthly, ...profile } = values;
    return { profile, amounts: pickFields(values, SALARY_FIELDS) };
}

function maskIdentifiers(employee) {
    const masked = { ...employee };
    for (const field of EMPLOYEE.maskedFields) {
        const value = employee[field];
        masked[field] = value && value.slice(-VISIBLE_ENDING_LENGTH).padStart(value.length, '•');
    }
    return masked;
}

function assertConsistentDates(employee) {
    const conflicts = findDateConflicts(employee);
    if (Object.keys(conflicts).length > 0) {
        throw new FieldError(conflicts);
    }
}

async function assertNoReportingLoop(context, employee) {
    if ((await findReportingLoops(context, [employee.id])).length > 0) {
        throw new FieldError({
            managerId: `${employee.name} can’t report to themselves or to someone under them`,
        });
    }
}

async function findOfficeState(context, officeId) {
    const office =
        officeId && (await selectFrom(context, 'offices').where({ id: officeId }).first());
    return office?.state;
}

async function getEmployee(context, id) {
    const columns = isManager(context) ? DIRECTORY_COLUMNS : '*';
    const employee = assertFound(await selectEmployees(context, columns).where({ id }).first());
    assertDepartmentAccess(context, employee.departmentId);
    if (isManager(context)) {
        return employee;
    }
    return { ...employee, ...(await getCurrentSalary(context, employee)) };
}

function recordReveal(context, { id, name }, label) {
    recordAudit(context, {
        action: 'reveal',
        entity: EMPLOYEE.name,
        entityId: id,
        employeeId: id,
        summary: `revealed ${name}’s ${label}`,
    });
}

/** A read that returns a whole bank or ID number is logged as a reveal. */
export async function readEmployee(context, { id, masked }) {
    const employee = await getEmployee(context, id);
    if (!EMPLOYEE.maskedFields.some((field) => employee[field])) {
        return employee;
    }
    if (masked) {
        return maskIdentifiers(employee);
    }
    recordReveal(context, employee, 'bank and ID numbers');
    return employee;
}

export async function revealIdentifier(context, { id, field }) {
    const employee = await getRecord(context, EMPLOYEE, id);
    const label = field === 'bankAccount' ? 'bank account' : SECRET_IDENTIFIER_LABELS[field];
    recordReveal(context, employee, label);
    return { value: employee[field] };
}

/** Tells the other areas of a change to the employee `id`, and returns the new record. */
export async function publishChange(context, id) {
    await emitEvent(context, 'employeesChanged', { employeeIds: [id] });
    return getEmployee(context, id);
}

/** Applies `changes` to the locked `employee`, with the rules that every change must keep. */
export async function applyEmployeeChanges(context, employee, changes, audit) {
    const movesOffice = changes.officeId && changes.officeId !== employee.officeId;
    const officeState = movesOffice ? await findOfficeState(context, changes.officeId) : undefined;
    assertConsistentDates({ ...employee, ...changes });
    const updated = await updateRecord(
        context,
        EMPLOYEE,
        employee,
        { ...changes, state: changes.state ?? officeState },
        audit,
    );
    if (updated.managerId !== employee.managerId) {
        await assertNoReportingLoop(context, updated);
    }
    if (updated.departmentId !== employee.departmentId) {
        await moveLinkedUser(context, updated, employee.departmentId);
    }
    return updated;
}

export async function createEmployee(context, values) {
    const { profile, amounts } = splitSalaryFields(values);
    assertConsistentDates(profile);
    const state =
        profile.state ??
        (await findOfficeState(context, profile.officeId)) ??
        context.company.state;
    const employee = { ...profile, id: createId(), state };
    const buildSalaryRow = await loadSalaryBuilder(context);
    const salary = buildSalaryRow(employee, { ...amounts, effectiveFrom: employee.joinDate });
    await insertRecord(context, EMPLOYEE, employee, { partValues: pickSalaryAmounts(salary) });
    await saveSalaryRows(context, [{ employee, values: salary, isNewEmployee: true }]);
    return publishChange(context, employee.id);
}

export async function editEmployee(context, { id, version, ...changes }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    const { profile, amounts } = splitSalaryFields(changes);
    const isActivation = employee.status === 'draft' && profile.status === 'active';
    if (profile.status && profile.status !== employee.status && !isActivation) {
        throw new FieldError({ status: 'Record an exit or a rehire to change this status' });
    }
    const updated = await applyEmployeeChanges(context, employee, profile);
    if (updated.joinDate !== employee.joinDate) {
        await moveOpeningSalary(context, updated, employee.joinDate);
    }
    if (Object.keys(amounts).length > 0) {
        await amendSalary(context, updated, amounts);
    }
    return publishChange(context, id);
}
