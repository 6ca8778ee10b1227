import { groupBy, indexBy } from '@mohar/core/collections.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';

/** Loads the employees who have `codes`. A commit locks them. */
export async function matchEmployeesByCode(context, codes, { isCommit }) {
    const query = selectFrom(context, 'employees').whereRaw('lower(code) = any(?)', [
        codes.map((code) => code.toLowerCase()),
    ]);
    const employees = await (isCommit ? query.forNoKeyUpdate() : query);
    const employeesByCode = indexBy(employees, ({ code }) => code.toLowerCase());
    const findEmployee = (code) => employeesByCode.get(code.toLowerCase());

    function getEmployee(code) {
        const employee = findEmployee(code);
        if (!employee) {
            throw new FieldError({ code: `No employee has the code ${code}` });
        }
        return employee;
    }

    return { employeeIds: employees.map(({ id }) => id), findEmployee, getEmployee };
}

/** Runs `query` for `employeeIds`, and returns a function that gives one employee's rows. */
export async function loadRowsByEmployee(query, employeeIds) {
    const rows =
        employeeIds.length > 0 ? await query.whereRaw('employee_id = any(?)', [employeeIds]) : [];
    const rowsByEmployeeId = groupBy(rows, ({ employeeId }) => employeeId);
    return (employee) => rowsByEmployeeId.get(employee.id) ?? [];
}
