import { toMonth } from '@mohar/core/dates.js';
import { createPeriod } from '@mohar/core/payroll/periods.js';
import { loadRates } from '#areas/rates/rates.service.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { selectFrom } from '#platform/database/queries.js';

const CHECKED_COLUMNS = [
    'pan',
    'uan',
    'esicNo',
    'bankAccount',
    'ifsc',
    'isPfMember',
    'isPfOnFullBasic',
    'voluntaryPfPct',
    'hasDisability',
];

const CURRENT_SALARY_JOIN = `cross join lateral (
    select ctc_annual_paise, basic_monthly_paise as basic_paise, hra_monthly_paise as hra_paise,
        allowance_monthly_paise as allowance_paise
    from salaries
    where salaries.company_id = employees.company_id and salaries.employee_id = employees.id
        and effective_from <= greatest(cast(? as date), employees.join_date)
    order by effective_from desc limit 1
) salary`;

export function selectEmployees(context) {
    return selectFrom(context, 'employees').select(
        'employees.id',
        'employees.name',
        'employees.code',
    );
}

export function linkToField({ id }, focusField) {
    return { screen: 'EmployeeForm', params: { id, focusField } };
}

export function buildEmployeeFinding({ id, name, code }, message, link, recordRef = id) {
    return { recordRef, employeeId: id, subject: `${name} · ${code}`, message, link };
}

/**
 * Runs each of `rules` on every active employee in one pass, and returns the findings by rule.
 * The employee has their current salary's fields, and the context has this month's `period`.
 */
export async function checkEmployees(context, rules) {
    const month = toMonth(context.today);
    const ruleContext = {
        ...context,
        period: createPeriod(month, await loadRates(context, month)),
    };
    const findingsByRule = new Map(rules.map((rule) => [rule, []]));
    const query = selectEmployees(context)
        .joinRaw(CURRENT_SALARY_JOIN, [context.today])
        .where({ status: 'active' })
        .select(...CHECKED_COLUMNS, 'salary.*');
    for await (const employees of fetchInBatches(query, ['employees.id'])) {
        for (const [rule, findings] of findingsByRule) {
            for (const employee of employees) {
                const message = rule.checkEmployee(employee, ruleContext);
                if (message) {
                    const link = linkToField(employee, rule.focusField);
                    findings.push(buildEmployeeFinding(employee, message, link));
                }
            }
        }
    }
    return findingsByRule;
}
