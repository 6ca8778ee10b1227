import { ROLE_LABELS } from '@mohar/core/roles.js';
import { isManager } from '#platform/access.js';
import {
    fetchPage,
    onForeignKey,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertFound,
    insertRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { enqueueMail } from '#platform/mail.js';

export const USER = {
    table: 'users',
    name: 'user',
    describe: (user) => `${user.name}’s account`,
    getEmployeeId: () => null,
};

function selectUsers(context) {
    const query = selectFrom(context, 'users')
        .leftJoin(...onForeignKey('departments', 'users.departmentId'))
        .select('users.*', 'departments.name as departmentName');
    // A manager assigns work to colleagues in the department and to HR.
    if (isManager(context)) {
        query.where((visible) =>
            visible
                .where('users.departmentId', context.actor.departmentId)
                .orWhere('users.role', 'hr'),
        );
    }
    return query;
}

export function listUsers(context, { q, role, status, ...page }) {
    const query = selectUsers(context)
        .modify(whereDefined, { 'users.role': role, 'users.status': status })
        .modify(whereContains, ['users.name', 'users.email'], q);
    return fetchPage(query, page, ['users.name', 'users.id']);
}

export async function getUser(context, id) {
    return assertFound(await selectUsers(context).where('users.id', id).first());
}

/**
 * Links each unlinked user to the employee with the same e-mail. The link outlives a later change
 * of the employee's e-mail, so nobody can decide their own request by editing their record.
 */
export async function linkUsersToEmployees(context) {
    await context.db.raw(
        `update users set employee_id = employees.id
         from employees
         where users.company_id = ? and users.employee_id is null
            and employees.company_id = users.company_id and employees.email = users.email
            and not exists (
                select from users linked
                where linked.company_id = users.company_id and linked.employee_id = employees.id
            )`,
        [context.companyId],
    );
}

export async function inviteUser(context, values) {
    const employee = await selectFrom(context, 'employees')
        .where(values.employeeId ? { id: values.employeeId } : { email: values.email })
        .first('id', 'departmentId');
    const roleLabel = ROLE_LABELS[values.role];
    const user = await insertRecord(
        context,
        USER,
        {
            ...values,
            employeeId: values.employeeId ?? employee?.id,
            departmentId: values.departmentId ?? employee?.departmentId,
        },
        { summary: `invited ${values.name} (${roleLabel})` },
    );
    await enqueueMail(context, {
        to: user.email,
        subject: `You can now sign in to ${context.company.name} on Mohar`,
        text:
            `Hello ${user.name},\n\n${context.company.name} has given you a Mohar account ` +
            `(${roleLabel}). Open the app and sign in with this e-mail address.`,
    });
    return getUser(context, user.id);
}

export async function suspendUser(context, { id, version }) {
    const user = await lockRecordAtVersion(context, USER, { id, version });
    if (user.id === context.actor.id) {
        throw new RuleError('own_account', 'You can’t suspend your own account');
    }
    await updateRecord(
        context,
        USER,
        user,
        { status: 'suspended' },
        { action: 'suspend', summary: `suspended ${USER.describe(user)}` },
    );
    await selectFrom(context, 'sessions').where({ userId: id }).delete();
    return getUser(context, id);
}
