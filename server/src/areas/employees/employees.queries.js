import { getMonthStart, toMonth } from '@mohar/core/dates.js';
import { limitToDepartment } from '#platform/access.js';
import { countRows, selectFrom, whereDefined } from '#platform/database/queries.js';
import { EMPLOYEE, whereHasStatus } from './directory.service.js';
import { fetchEmployeePage } from './search.service.js';

export const DIRECTORY_COLUMNS = ['id', 'version', ...EMPLOYEE.teamFields];

// Unlike a join, a subquery in the select list runs only for the rows of the page.
function selectRelatedName({ db }, table, foreignKey) {
    return db(`${table} as related`)
        .where('related.companyId', db.ref('employees.companyId'))
        .where('related.id', db.ref(`employees.${foreignKey}`))
        .select('related.name');
}

export function selectEmployees(context, columns) {
    return selectFrom(context, 'employees')
        .select(columns)
        .select({
            departmentName: selectRelatedName(context, 'departments', 'departmentId'),
            managerName: selectRelatedName(context, 'employees', 'managerId'),
            officeName: selectRelatedName(context, 'offices', 'officeId'),
        });
}

export function listEmployees(context, { q, status, limit, cursor, ...filters }) {
    const query = selectEmployees(context, DIRECTORY_COLUMNS)
        .modify(limitToDepartment, context)
        .modify(whereDefined, filters)
        .modify(whereHasStatus, context, status);
    return fetchEmployeePage(query, { q, limit, cursor });
}

/** `activeCount` includes those who are serving notice. */
export async function countEmployees(context) {
    const { activeCount } = await selectFrom(context, 'headcounts')
        .modify(limitToDepartment, context, 'departmentId')
        .sum('activeCount as activeCount')
        .first();
    const selectByStatus = (status) =>
        selectFrom(context, 'employees')
            .modify(limitToDepartment, context)
            .modify(whereHasStatus, context, status);
    const joiners = selectByStatus('current').whereBetween('joinDate', [
        getMonthStart(toMonth(context.today)),
        context.today,
    ]);
    return {
        activeCount: (activeCount ?? 0) + (await countRows(selectByStatus('leaving'))),
        joinedThisMonthCount: await countRows(joiners),
    };
}
