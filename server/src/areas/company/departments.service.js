import { whereHasStatus } from '#areas/employees/directory.service.js';
import { assertDepartmentAccess, limitToDepartment } from '#platform/access.js';
import { fetchPage, buildJoin, selectFrom, whereContains } from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';

const DEPARTMENT = {
    table: 'departments',
    name: 'department',
    describe: (department) => `the department ${department.name}`,
};

function selectDepartments(context) {
    const leavingCount = selectFrom(context, 'employees')
        .where('employees.departmentId', context.db.ref('departments.id'))
        .modify(whereHasStatus, context, 'leaving')
        .count();
    const activeCount = selectFrom(context, 'headcounts')
        .where('headcounts.departmentId', context.db.ref('departments.id'))
        .select(context.db.raw('coalesce(sum(active_count), 0) + ?', [leavingCount]));
    return selectFrom(context, 'departments')
        .leftJoin(...buildJoin('users as heads', 'departments.headUserId'))
        .select('departments.*', 'heads.name as headName', { activeCount });
}

export function listDepartments(context, { q, ...page }) {
    const query = selectDepartments(context)
        .modify(limitToDepartment, context, 'departments.id')
        .modify(whereContains, ['departments.name'], q);
    return fetchPage(query, page, [context.db.raw('lower(departments.name)'), 'departments.id']);
}

export async function getDepartment(context, id) {
    const department = assertFound(
        await selectDepartments(context).where('departments.id', id).first(),
    );
    assertDepartmentAccess(context, department.id);
    return department;
}

export async function createDepartment(context, values) {
    const { id } = await insertRecord(context, DEPARTMENT, values);
    return getDepartment(context, id);
}

export async function editDepartment(context, { id, version, ...changes }) {
    const department = await lockRecordAtVersion(context, DEPARTMENT, { id, version });
    await updateRecord(context, DEPARTMENT, department, changes);
    return getDepartment(context, id);
}

async function clearHeads(context, departmentsQuery) {
    const departments = await departmentsQuery
        .forNoKeyUpdate('departments')
        .select('departments.*');
    for (const department of departments) {
        const summary = `removed the head of ${DEPARTMENT.describe(department)}`;
        await updateRecord(context, DEPARTMENT, department, { headUserId: null }, { summary });
    }
}

/** `user` is the account as it was before it moved to another department. */
export function clearMovedHead(context, user) {
    const previousDepartment = selectFrom(context, 'departments').where({
        id: user.departmentId,
        headUserId: user.id,
    });
    return clearHeads(context, previousDepartment);
}

/** Clears each head whose account was erased or whose last day has passed. */
export function clearDepartedHeads(context) {
    const departments = selectFrom(context, 'departments')
        .join(...buildJoin('users', 'departments.headUserId'))
        .leftJoin(...buildJoin('employees', 'users.employeeId'))
        .where((departed) =>
            departed
                .whereNotNull('users.erasedAt')
                .orWhere('employees.lastDay', '<', context.today),
        );
    return clearHeads(context, departments);
}

export async function deleteDepartment(context, id) {
    await deleteRecord(context, DEPARTMENT, await lockRecord(context, DEPARTMENT, id));
}
