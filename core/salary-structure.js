import { memoize } from './collections.js';
import { PAISE_PER_RUPEE, toPaise, toRupees } from './money.js';
import { createEmployerCostEstimator, estimateMonthlyPay } from './payroll/estimate.js';
import { SALARY_FIELDS } from './schemas/employees.js';

export function getGrossPaise(salary) {
    return salary.basicMonthlyPaise + salary.hraMonthlyPaise + salary.allowanceMonthlyPaise;
}

/** Converts a salary row to the API's salary fields, in rupees. */
export function toSalaryAmounts(salary) {
    return Object.fromEntries(
        SALARY_FIELDS.map((field) => [field, toRupees(salary[`${field}Paise`])]),
    );
}

/**
 * Applies salary fields that came without a date to the `current` row. They correct it, unless a
 * locked run has paid it: then they start after the last locked month, so that they raise no arrears.
 * Returns the amounts with their `effectiveFrom`, or null when nothing differs.
 */
export function planSalaryAmendment(current, changes, firstUnlockedDate) {
    const amounts = toSalaryAmounts(current);
    if (Object.keys(changes).every((field) => changes[field] === amounts[field])) {
        return null;
    }
    const isPaid = firstUnlockedDate !== null && current.effectiveFrom < firstUnlockedDate;
    return {
        ...amounts,
        allowanceMonthly: null,
        ...changes,
        effectiveFrom: isPaid ? firstUnlockedDate : current.effectiveFrom,
    };
}

function toComponents(salary) {
    return {
        basicPaise: salary.basicMonthlyPaise,
        hraPaise: salary.hraMonthlyPaise,
        allowancePaise: salary.allowanceMonthlyPaise,
    };
}

/** Estimates a whole month's pay on a stored salary row. `terms` is `{ month, rates, employee }`. */
export function estimateSalary(salary, { month, rates, employee }) {
    return estimateMonthlyPay({ month, rates, employee, salary: toComponents(salary) });
}

/**
 * Returns the largest allowance that leaves room in `budgetPaise` for the employer's PF and ESI.
 * Those depend on the allowance itself, so it steps down until they fit and then up by the rupee.
 */
function fitAllowance(salary, budgetPaise, terms) {
    const estimateEmployerCostPaise = createEmployerCostEstimator(terms);
    const getExcessPaise = memoize((allowancePaise) => {
        const costPaise = estimateEmployerCostPaise({ ...toComponents(salary), allowancePaise });
        return allowancePaise + costPaise - budgetPaise;
    });

    let allowancePaise = budgetPaise;
    while (getExcessPaise(allowancePaise) > 0) {
        allowancePaise -= getExcessPaise(allowancePaise);
    }
    while (getExcessPaise(allowancePaise + PAISE_PER_RUPEE) <= 0) {
        allowancePaise += PAISE_PER_RUPEE;
    }
    return allowancePaise;
}

/**
 * Converts the API's salary fields to a salary row's amounts. A missing allowance fills gross up to
 * a twelfth of CTC. Returns `{ salary }`, or `{ fieldErrors }` when the parts do not fit in CTC.
 *
 * @param {object} [contributionTerms] estimateSalary's terms, when CTC includes employer PF and ESI
 */
export function completeSalary(amounts, contributionTerms) {
    const salary = {
        ctcAnnualPaise: toPaise(amounts.ctcAnnual),
        basicMonthlyPaise: toPaise(amounts.basicMonthly),
        hraMonthlyPaise: toPaise(amounts.hraMonthly ?? 0),
    };
    if (amounts.allowanceMonthly != null) {
        return { salary: { ...salary, allowanceMonthlyPaise: toPaise(amounts.allowanceMonthly) } };
    }
    const monthlyCtcPaise = toPaise(Math.round(amounts.ctcAnnual / 12));
    const budgetPaise = monthlyCtcPaise - salary.basicMonthlyPaise - salary.hraMonthlyPaise;
    const allowancePaise =
        contributionTerms && budgetPaise >= 0
            ? fitAllowance(salary, budgetPaise, contributionTerms)
            : budgetPaise;
    // A shortfall under one rupee comes only from rounding the monthly CTC.
    if (allowancePaise <= -PAISE_PER_RUPEE) {
        const parts = contributionTerms
            ? 'Basic, HRA and the employer’s PF and ESI'
            : 'Basic and HRA';
        return { fieldErrors: { basicMonthly: `${parts} come to more than a twelfth of CTC` } };
    }
    return { salary: { ...salary, allowanceMonthlyPaise: Math.max(0, allowancePaise) } };
}
