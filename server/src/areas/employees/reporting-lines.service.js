import { acquireLock } from '#platform/database/queries.js';

export function lockReportingLines(context) {
    return acquireLock(context, 'reporting-lines');
}

/**
 * Returns those of `employeeIds` who report to themselves, directly or through others. Call it after
 * writing their managers: the lock makes concurrent writers see each other's committed lines.
 */
export async function findReportingLoops(context, employeeIds) {
    await lockReportingLines(context);
    const { rows } = await context.db.raw(
        `with recursive superiors (employee_id, superior_id) as (
            select id, manager_id from employees
            where company_id = :companyId and id = any(:employeeIds)
            union
            select superiors.employee_id, employees.manager_id
            from superiors
            join employees on employees.company_id = :companyId
                and employees.id = superiors.superior_id
        )
        select employee_id from superiors where superior_id = employee_id`,
        { companyId: context.companyId, employeeIds },
    );
    return rows.map(({ employeeId }) => employeeId);
}
