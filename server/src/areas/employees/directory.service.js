// What every other area needs to know of an employee. It imports no area, so any area may use it.
import { shiftDate } from '@mohar/core/dates.js';
import { DIRECTORY_FIELDS } from '@mohar/core/employees.js';
import { assertDepartmentAccess, limitToDepartment } from '#platform/access.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { getRecord } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';

const SEARCH_TEXT =
    "(' ' || employees.name || ' ' || employees.code || ' ' || coalesce(employees.email, ''))";
const TRIGRAM_LENGTH = 3;
// Leave, claims and pay still arrive for someone who left within this many days.
const RECENT_EXIT_DAYS = 90;
const EMPLOYED_SINCE_SQL = "(employees.status = 'active' or employees.last_day >= ?)";

export const EMPLOYEE = {
    table: 'employees',
    name: 'employee',
    describe: (employee) => `${employee.name}’s record`,
    getEmployeeId: (employee) => employee.id,
    jsonFields: ['pastEmployments'],
    maskedFields: ['pan', 'uan', 'esicNo', 'bankAccount'],
    teamFields: DIRECTORY_FIELDS,
};

/** Returns the whole row, for the server's use. Throws a 403 outside a manager's department. */
export async function getAccessibleEmployee(context, id) {
    const employee = await getRecord(context, EMPLOYEE, id);
    assertDepartmentAccess(context, employee.departmentId);
    return employee;
}

/** As getAccessibleEmployee, for an id that came in the body's field `fieldName`. */
export async function getReferencedEmployee(context, id, fieldName = 'employeeId') {
    const employee = await selectFrom(context, 'employees').where({ id }).first();
    if (!employee) {
        throw new FieldError({ [fieldName]: 'Choose an employee from the list' });
    }
    assertDepartmentAccess(context, employee.departmentId);
    return employee;
}

/**
 * Selects the rows of `table`, which has an employee_id, with the employee's name, code and
 * department. A manager gets only their own department's rows.
 */
export function selectWithEmployee(context, table) {
    return selectFrom(context, table)
        .join(...buildJoin('employees', `${table}.employeeId`))
        .join(...buildJoin('departments', 'employees.departmentId'))
        .modify(limitToDepartment, context)
        .select(
            `${table}.*`,
            'employees.name as employeeName',
            'employees.code as employeeCode',
            'employees.departmentId',
            'departments.name as departmentName',
        );
}

/**
 * Knex modifier for `employees`. `status` is a stored one, 'leaving' or 'left' (see getDatedStatus),
 * 'current' (active or leaving), or 'recent' (current, or left within RECENT_EXIT_DAYS).
 */
export function whereHasStatus(query, { today }, status) {
    const datedConditions = {
        leaving: ["employees.status = 'exited' and employees.last_day >= ?", today],
        left: ["employees.status = 'exited' and employees.last_day < ?", today],
        current: [EMPLOYED_SINCE_SQL, today],
        recent: [EMPLOYED_SINCE_SQL, shiftDate(today, -RECENT_EXIT_DAYS)],
    };
    if (status) {
        const [sql, value] = datedConditions[status] ?? ['employees.status = ?', status];
        query.whereRaw(sql, [value]);
    }
}

/**
 * Knex modifier that searches the name, code and e-mail of `employees`. A term too short for a trigram
 * must start a word, which the index can still look up.
 */
export function whereMatchesEveryTerm(query, searchText = '') {
    for (const term of searchText.split(/\s+/).filter(Boolean)) {
        const wordBoundary = term.length < TRIGRAM_LENGTH ? ' ' : '';
        const escapedTerm = term.replace(/[\\%_]/g, '\\$&');
        query.whereRaw(`${SEARCH_TEXT} ilike ?`, [`%${wordBoundary}${escapedTerm}%`]);
    }
}
