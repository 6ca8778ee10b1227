import { pickFields } from '@mohar/core/collections.js';
import { linkUsersToEmployees } from '#areas/users/users.service.js';
import { assertDepartmentAccess, isManager, limitToDepartment } from '#platform/access.js';
import {
    fetchPage,
    onForeignKey,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { emitEvent } from '#platform/events.js';
import { EMPLOYEE } from './directory.service.js';
import { getCurrentSalary, saveSalary } from './salaries.service.js';

const DIRECTORY_FIELDS = [
    'id',
    'version',
    'departmentName',
    'managerName',
    'officeName',
    ...EMPLOYEE.teamFields,
];

function selectEmployees(context) {
    return selectFrom(context, 'employees')
        .join(...onForeignKey('departments', 'employees.departmentId'))
        .leftJoin(...onForeignKey('employees as managers', 'employees.managerId'))
        .leftJoin(...onForeignKey('offices', 'employees.officeId'))
        .select(
            'employees.*',
            'departments.name as departmentName',
            'managers.name as managerName',
            'offices.name as officeName',
        );
}

function assertStatus(employee, expectedStatus, message) {
    if (employee.status !== expectedStatus) {
        throw new RuleError('wrong_status', message);
    }
}

async function getDefaultState(context, officeId) {
    const office =
        officeId && (await selectFrom(context, 'offices').where({ id: officeId }).first());
    return office?.state ?? context.company.state;
}

export async function listEmployees(context, { q, departmentId, status, ...page }) {
    const query = selectEmployees(context)
        .modify(limitToDepartment, context)
        .modify(whereDefined, {
            'employees.departmentId': departmentId,
            'employees.status': status,
        })
        .modify(whereContains, ['employees.name', 'employees.code', 'employees.email'], q);
    const { items, nextCursor } = await fetchPage(query, page, ['employees.name', 'employees.id']);
    return { items: items.map((employee) => pickFields(employee, DIRECTORY_FIELDS)), nextCursor };
}

export async function getEmployee(context, id) {
    const employee = assertFound(await selectEmployees(context).where('employees.id', id).first());
    assertDepartmentAccess(context, employee.departmentId);
    if (isManager(context)) {
        return pickFields(employee, DIRECTORY_FIELDS);
    }
    return { ...employee, ...(await getCurrentSalary(context, employee)) };
}

async function completeChange(context, id) {
    await linkUsersToEmployees(context);
    await emitEvent(context, 'employeesChanged', { employeeIds: [id] });
    return getEmployee(context, id);
}

export async function createEmployee(context, values) {
    const { ctcAnnual, basicMonthly, hraMonthly, allowanceMonthly, ...profile } = values;
    const state = profile.state ?? (await getDefaultState(context, profile.officeId));
    const employee = await insertRecord(context, EMPLOYEE, { ...profile, state });
    await saveSalary(context, employee, {
        effectiveFrom: employee.joinDate,
        ctcAnnual,
        basicMonthly,
        hraMonthly,
        allowanceMonthly,
    });
    return completeChange(context, employee.id);
}

export async function editEmployee(context, { id, version, ...changes }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    await updateRecord(context, EMPLOYEE, employee, changes);
    return completeChange(context, id);
}

export async function reviseSalary(context, { id, ...salary }) {
    return saveSalary(context, await lockRecord(context, EMPLOYEE, id), salary);
}

export async function activateEmployee(context, { id, version }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    assertStatus(employee, 'draft', 'Only a draft can be made active');
    await updateRecord(
        context,
        EMPLOYEE,
        employee,
        { status: 'active' },
        { action: 'activate', summary: `made ${employee.name} active` },
    );
    return completeChange(context, id);
}

export async function exitEmployee(context, { id, version, lastDay, exitKind, reason }) {
    const employee = await lockRecordAtVersion(context, EMPLOYEE, { id, version });
    assertStatus(employee, 'active', 'Only an active employee can exit');
    await updateRecord(
        context,
        EMPLOYEE,
        employee,
        { status: 'exited', lastDay, exitKind, exitReason: reason },
        { action: 'exit', summary: `recorded ${employee.name}’s exit` },
    );
    return completeChange(context, id);
}

export async function deleteEmployee(context, id) {
    const employee = await lockRecord(context, EMPLOYEE, id);
    assertStatus(employee, 'draft', 'Only a draft can be deleted. Record an exit instead.');
    await deleteRecord(context, EMPLOYEE, employee);
}
