import { pickFields } from '@mohar/core/collections.js';
import { getMonthStart, shiftMonth, toMonth } from '@mohar/core/dates.js';
import { clampToEmployment } from '@mohar/core/employees.js';
import { formatFullDate } from '@mohar/core/format.js';
import { toRupees } from '@mohar/core/money.js';
import { getPfRate } from '@mohar/core/payroll/contributions.js';
import { resolveRates } from '@mohar/core/rates/resolve.js';
import {
    completeSalary,
    estimateSalary,
    getGrossPaise,
    planSalaryAmendment,
} from '@mohar/core/salary-structure.js';
import { SALARY_FIELDS } from '@mohar/core/schemas/employees.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { loadRateTables } from '#areas/rates/rates.service.js';
import { saveRecords } from '#platform/database/bulk-records.js';
import { selectFrom } from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { EMPLOYEE } from './directory.service.js';

const SALARY = { table: 'salaries', name: 'salary' };
const AMOUNT_COLUMNS = SALARY_FIELDS.map((field) => `${field}Paise`);

function describeSalary(employee, { effectiveFrom }) {
    return `${employee.name}’s salary from ${formatFullDate(effectiveFrom)}`;
}

function selectSalaries(context, employee) {
    return selectFrom(context, 'salaries')
        .where({ employeeId: employee.id })
        .orderBy('effectiveFrom', 'desc');
}

function getSalaryOn(context, employee, date) {
    return selectSalaries(context, employee).where('effectiveFrom', '<=', date).first();
}

/**
 * Returns `getTerms(employee, effectiveFrom)`, which gives the terms of estimateSalary. A salary that
 * began in the past is judged on today's rates, because those are what it is paid on.
 */
async function loadTerms(context) {
    const tables = await loadRateTables(context);
    const ratesByMonth = {};
    return function getTerms(employee, effectiveFrom) {
        const month = toMonth(effectiveFrom > context.today ? effectiveFrom : context.today);
        ratesByMonth[month] ??= resolveRates(tables, month, context.company.enabledSchemes);
        return { month, rates: ratesByMonth[month], employee };
    };
}

function resolveAmounts({ company }, amounts, terms) {
    const contributionTerms = company.ctcIncludesEmployerContributions ? terms : undefined;
    const { salary, fieldErrors } = completeSalary(amounts, contributionTerms);
    if (fieldErrors) {
        throw new FieldError(fieldErrors);
    }
    return salary;
}

function assertWithinEmployment(employee, { effectiveFrom }) {
    const nearestDate = clampToEmployment(employee, effectiveFrom);
    if (nearestDate !== effectiveFrom) {
        const bound = nearestDate > effectiveFrom ? 'from their join date' : 'up to their last day';
        throw new FieldError({
            effectiveFrom: `Choose a date ${bound}, ${formatFullDate(nearestDate)}`,
        });
    }
}

/** Returns the day after the last locked month, or null when no run is locked. */
export async function getFirstUnlockedDate(context) {
    const { month } = await selectFrom(context, 'payrollRuns')
        .where({ status: 'locked' })
        .max('month as month')
        .first();
    return month && getMonthStart(shiftMonth(month, 1));
}

/** Returns `buildSalaryRow(employee, salary)`, which checks and completes the API's salary fields. */
export async function loadSalaryBuilder(context) {
    const getTerms = await loadTerms(context);
    return function buildSalaryRow(employee, salary) {
        const { effectiveFrom } = salary;
        assertWithinEmployment(employee, salary);
        const amounts = resolveAmounts(context, salary, getTerms(employee, effectiveFrom));
        return { employeeId: employee.id, effectiveFrom, ...amounts };
    };
}

export function pickSalaryAmounts({ employeeId, effectiveFrom, ...amounts }) {
    return amounts;
}

/**
 * Bulk-saves `[{ employee, before?, values, isNewEmployee? }]`, where `values` come from
 * buildSalaryRow. A new employee's salary is logged in the entry that adds them.
 */
export function saveSalaryRows(context, writes) {
    const addSummary = (write) => ({
        ...write,
        summary: write.isNewEmployee ? null : `set ${describeSalary(write.employee, write.values)}`,
    });
    return saveRecords(context, SALARY, writes.map(addSummary));
}

/** Adds a dated salary row, or replaces the employee's row of the same date. */
export async function saveSalary(context, employee, salary) {
    const buildSalaryRow = await loadSalaryBuilder(context);
    const values = buildSalaryRow(employee, salary);
    const key = { employeeId: employee.id, effectiveFrom: salary.effectiveFrom };
    const audit = { summary: `set ${describeSalary(employee, salary)}` };
    const existing = await selectFrom(context, 'salaries').where(key).first();
    return existing
        ? updateRecord(context, SALARY, existing, values, audit)
        : insertRecord(context, SALARY, values, audit);
}

/** Returns the salary in force today, or on the nearest day of the employment. */
export async function getCurrentSalary(context, employee) {
    const salary =
        (await getSalaryOn(context, employee, clampToEmployment(employee, context.today))) ??
        (await selectSalaries(context, employee)).at(-1);
    return (
        salary && {
            ...pickFields(salary, AMOUNT_COLUMNS),
            grossMonthlyPaise: getGrossPaise(salary),
        }
    );
}

export async function reviseSalary(context, { id, ...salary }) {
    const employee = await lockRecord(context, EMPLOYEE, id);
    return saveSalary(context, employee, salary);
}

/** Applies salary fields that came without a date; see planSalaryAmendment. */
export async function amendSalary(context, employee, changes) {
    const current = await getSalaryOn(
        context,
        employee,
        clampToEmployment(employee, context.today),
    );
    const amendment = planSalaryAmendment(current, changes, await getFirstUnlockedDate(context));
    if (amendment) {
        await saveSalary(context, employee, amendment);
    }
}

/** Makes the employment's first salary start on its changed join date. */
export async function moveOpeningSalary(context, employee, previousJoinDate) {
    const laterJoinDate = clampToEmployment(employee, previousJoinDate);
    const [opening, ...superseded] = await selectSalaries(context, employee).whereBetween(
        'effectiveFrom',
        [previousJoinDate, laterJoinDate],
    );
    for (const salary of superseded) {
        await deleteRecord(context, SALARY, salary, {
            summary: `deleted ${describeSalary(employee, salary)}`,
        });
    }
    if (opening) {
        const audit = { summary: `moved ${employee.name}’s first salary to the new join date` };
        await updateRecord(context, SALARY, opening, { effectiveFrom: employee.joinDate }, audit);
    }
}

function isDeletable({ effectiveFrom }, employee, firstUnlockedDate) {
    return (
        effectiveFrom > employee.joinDate && effectiveFrom >= (firstUnlockedDate ?? effectiveFrom)
    );
}

export async function listSalaries(context, employeeId) {
    const employee = await getRecord(context, EMPLOYEE, employeeId);
    const salaries = await selectSalaries(context, employee);
    const firstUnlockedDate = await getFirstUnlockedDate(context);
    const items = salaries.map((salary, index) => ({
        ...salary,
        grossMonthlyPaise: getGrossPaise(salary),
        grossChangePaise: getGrossPaise(salary) - getGrossPaise(salaries[index + 1] ?? salary),
        isDeletable: isDeletable(salary, employee, firstUnlockedDate),
    }));
    return { items, nextCursor: null };
}

export async function deleteSalary(context, { id, salaryId }) {
    const employee = await lockRecord(context, EMPLOYEE, id);
    const salary = assertFound(
        await selectSalaries(context, employee).where({ id: salaryId }).first(),
    );
    if (!isDeletable(salary, employee, await getFirstUnlockedDate(context))) {
        throw new RuleError(
            'salary_in_use',
            'A first salary, or one that a locked run has paid, can be revised but not deleted',
        );
    }
    await deleteRecord(context, SALARY, salary, {
        summary: `deleted ${describeSalary(employee, salary)}`,
    });
}

export async function previewSalary(context, values) {
    const employee = { ...values, state: values.state ?? context.company.state };
    const getTerms = await loadTerms(context);
    const terms = getTerms(employee, values.effectiveFrom);
    const salary = resolveAmounts(context, values, terms);
    const { grossPaise, netPaise, ...contributions } = estimateSalary(salary, terms);
    const { rates } = terms;
    const warnings = [
        toRupees(grossPaise) > Math.ceil(values.ctcAnnual / 12) &&
            'Gross is more than a twelfth of CTC.',
        rates.schemes.includes('PT') &&
            !rates.pt[employee.state] &&
            `Professional tax is left out: ${STATE_NAMES[employee.state]} has no table yet.`,
        rates.schemes.includes('TDS') &&
            !rates.tax &&
            'Income tax is left out: that year has no table yet.',
    ];
    return {
        ...salary,
        ...contributions,
        grossMonthlyPaise: grossPaise,
        takeHomePaise: netPaise,
        pfWageCeiling: getPfRate(rates).ceiling,
        warnings: warnings.filter(Boolean),
    };
}
