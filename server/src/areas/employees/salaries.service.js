import { formatFullDate } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { selectFrom } from '#platform/database/queries.js';
import { insertRecord, updateRecord } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';

const SALARY = { table: 'salaries', name: 'salary' };

function completeSalary({ ctcAnnual, basicMonthly, hraMonthly, allowanceMonthly }) {
    const remainder = Math.round(ctcAnnual / 12) - basicMonthly - (hraMonthly ?? 0);
    const allowance = allowanceMonthly ?? remainder;
    if (allowance < 0) {
        throw new FieldError({ basicMonthly: 'Basic and HRA come to more than a twelfth of CTC' });
    }
    return {
        ctcAnnualPaise: toPaise(ctcAnnual),
        basicMonthlyPaise: toPaise(basicMonthly),
        hraMonthlyPaise: toPaise(hraMonthly ?? 0),
        allowanceMonthlyPaise: toPaise(allowance),
    };
}

/** Adds a dated salary row, or replaces the employee's row of the same date. */
export async function saveSalary(context, employee, { effectiveFrom, ...amounts }) {
    const key = { employeeId: employee.id, effectiveFrom };
    const values = { ...key, ...completeSalary(amounts) };
    const audit = {
        summary: `set ${employee.name}’s salary from ${formatFullDate(effectiveFrom)}`,
    };
    const existing = await selectFrom(context, 'salaries').where(key).first();
    return existing
        ? updateRecord(context, SALARY, existing, values, audit)
        : insertRecord(context, SALARY, values, audit);
}

/** Returns the salary in force today, or on the join date of someone who has yet to join. */
export function getCurrentSalary(context, employee) {
    const date = employee.joinDate > context.today ? employee.joinDate : context.today;
    return selectFrom(context, 'salaries')
        .where({ employeeId: employee.id })
        .where('effectiveFrom', '<=', date)
        .orderBy('effectiveFrom', 'desc')
        .first('ctcAnnualPaise', 'basicMonthlyPaise', 'hraMonthlyPaise', 'allowanceMonthlyPaise');
}
