// The steps of an employment: activation, transfer, exit and rehire.
import { pickFields } from '@mohar/core/collections.js';
import { isCurrentEmployee } from '@mohar/core/employees.js';
import { selectFrom } from '#platform/database/queries.js';
import { deleteRecord, lockRecord, lockRecordAtVersion } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { EMPLOYEE } from './directory.service.js';
import { publishChange, applyEmployeeChanges } from './employees.service.js';
import { getFirstUnlockedDate, saveSalary } from './salaries.service.js';

const NO_EXIT = { status: 'active', lastDay: null, exitKind: null, exitReason: null };

function assertStatus(employee, expectedStatus, message) {
    if (employee.status !== expectedStatus) {
        throw new RuleError('wrong_status', message);
    }
}

export async function activateEmployee(context, { id, version }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    assertStatus(employee, 'draft', 'Only a draft can be made active');
    const audit = { action: 'activate', summary: `made ${employee.name} active` };
    await applyEmployeeChanges(context, employee, { status: 'active' }, audit);
    return publishChange(context, id);
}

export async function transferEmployee(context, { id, version, reason, ...placement }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    if (!isCurrentEmployee(employee, context.today)) {
        throw new RuleError('wrong_status', 'Only a current employee can be transferred');
    }
    const audit = { action: 'transfer', summary: `transferred ${employee.name}`, note: reason };
    await applyEmployeeChanges(context, employee, placement, audit);
    return publishChange(context, id);
}

export async function exitEmployee(context, { id, version, lastDay, exitKind, reason }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    assertStatus(employee, 'active', 'Only an active employee can exit');
    if (lastDay < employee.joinDate) {
        throw new FieldError({ lastDay: 'The last day can’t be before the join date' });
    }
    await applyEmployeeChanges(
        context,
        employee,
        { status: 'exited', lastDay, exitKind, exitReason: reason },
        { action: 'exit', summary: `recorded ${employee.name}’s exit` },
    );
    return publishChange(context, id);
}

export async function withdrawExit(context, { id, version, reason }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    assertStatus(employee, 'exited', 'This employee has no exit to withdraw');
    const firstUnlockedDate = await getFirstUnlockedDate(context);
    if (firstUnlockedDate && employee.lastDay < firstUnlockedDate) {
        throw new RuleError(
            'month_locked',
            'Their last month’s payroll is locked. Rehire them instead.',
        );
    }
    await applyEmployeeChanges(context, employee, NO_EXIT, {
        action: 'withdrawExit',
        summary: `withdrew ${employee.name}’s exit`,
        note: reason,
    });
    return publishChange(context, id);
}

export async function rehireEmployee(context, { id, version, joinDate, ...amounts }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    assertStatus(employee, 'exited', 'Only someone who has left can be rehired');
    const pastEmployments = [
        ...employee.pastEmployments,
        pickFields(employee, ['joinDate', 'lastDay', 'exitKind']),
    ];
    const rehired = await applyEmployeeChanges(
        context,
        employee,
        { ...NO_EXIT, joinDate, pastEmployments },
        { action: 'rehire', summary: `rehired ${employee.name}` },
    );
    await saveSalary(context, rehired, { ...amounts, effectiveFrom: joinDate });
    return publishChange(context, id);
}

export async function deleteEmployee(context, id) {
    const employee = await lockRecord(context, EMPLOYEE, id);
    assertStatus(employee, 'draft', 'Only a draft can be deleted. Record an exit instead.');
    await deleteRecord(context, EMPLOYEE, employee);
}

/** Clears what the law does not make the company keep of the locked `employee`. The caller logs it. */
export async function clearPersonalFields(context, employee) {
    await selectFrom(context, 'employees')
        .where({ id: employee.id })
        .update({
            email: null,
            phone: null,
            gender: null,
            birthDate: null,
            bankAccount: null,
            ifsc: null,
            exitReason: null,
            hasDisability: false,
            version: employee.version + 1,
            updatedAt: context.now,
        });
}
