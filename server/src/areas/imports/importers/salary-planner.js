import {
    findIncompleteAmount,
    findSalaryMismatch,
    readSalaryChanges,
} from '@mohar/core/imports/salary-fields.js';
import { toSalaryAmounts } from '@mohar/core/salary-structure.js';
import { loadSalaryBuilder } from '#areas/employees/salaries.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import { loadRowsByEmployee } from './people.queries.js';

/** As readSalaryChanges, but throws a FieldError for an incomplete amount. */
export function parseSalaryChanges(values, current) {
    const fieldErrors = findIncompleteAmount(values, current);
    if (fieldErrors) {
        throw new FieldError(fieldErrors);
    }
    return readSalaryChanges(values, current);
}

/** Returns `findSalaryOn(employee, date)` for `employeeIds`. */
export async function loadSalaries(context, employeeIds) {
    const listSalaries = await loadRowsByEmployee(
        selectFrom(context, 'salaries').orderBy('effectiveFrom'),
        employeeIds,
    );
    return (employee, date) =>
        listSalaries(employee).findLast(({ effectiveFrom }) => effectiveFrom <= date);
}

/**
 * Returns `planSalary({ employee, salary, inForce, grossMonthly })`, where `inForce` is the stored row
 * on the salary's date. Its plan has a `write` for saveSalaryRows, unless that row is already stored.
 */
export async function loadSalaryPlanner(context) {
    const buildSalaryRow = await loadSalaryBuilder(context);
    return function planSalary({ employee, salary, inForce, grossMonthly }) {
        const values = buildSalaryRow(employee, salary);
        if (inForce && Object.keys(values).every((field) => values[field] === inForce[field])) {
            return { before: {}, after: {} };
        }
        const mismatch = findSalaryMismatch(values, grossMonthly);
        if (mismatch) {
            throw new FieldError(mismatch);
        }
        const describeRow = (row) => ({
            ...toSalaryAmounts(row),
            effectiveFrom: row.effectiveFrom,
        });
        return {
            before: inForce && describeRow(inForce),
            after: describeRow(values),
            write: {
                before: inForce?.effectiveFrom === values.effectiveFrom ? inForce : null,
                values,
            },
        };
    };
}
