// Keeps each account in step with the employee record of the same person.
import { clearMovedHead } from '#areas/company/departments.service.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { updateRecord } from '#platform/database/records.js';
import { isLastHrUser, revokeAccess, USER } from './users.service.js';

/**
 * Links each unlinked user to the employee with the same e-mail. The link outlives a later change
 * of the employee's e-mail, so nobody can decide their own request by editing their record.
 */
export async function linkUsersToEmployees(context) {
    await context.db.raw(
        `update users set employee_id = employees.id,
            department_id = coalesce(users.department_id, employees.department_id)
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

/** A transferred manager must stop seeing the department that they left. */
export async function moveLinkedUser(context, employee, previousDepartmentId) {
    const user = await selectFrom(context, 'users')
        .where({ employeeId: employee.id, departmentId: previousDepartmentId })
        .forNoKeyUpdate()
        .first();
    if (user) {
        await updateRecord(
            context,
            USER,
            user,
            { departmentId: employee.departmentId },
            { summary: `moved ${USER.describe(user)} to their new department` },
        );
        await clearMovedHead(context, user);
    }
}

/** The last HR user keeps their access until there is another, so the company is never locked out. */
export async function suspendLeavers(context) {
    const users = await selectFrom(context, 'users')
        .join(...buildJoin('employees', 'users.employeeId'))
        .where('users.status', 'active')
        .where('employees.lastDay', '<', context.today)
        .forNoKeyUpdate('users')
        .select('users.*');
    for (const user of users) {
        if (!(await isLastHrUser(context, user))) {
            await revokeAccess(
                context,
                user,
                `suspended ${USER.describe(user)} after their last day`,
            );
        }
    }
}
