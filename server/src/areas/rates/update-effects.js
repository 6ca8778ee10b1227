// Whose PF and ESI a rate update changes in a whole month, and by how much.
import { getMonthEnd, getMonthStart } from '@mohar/core/dates.js';
import { computeEsi, computePf } from '@mohar/core/payroll/contributions.js';
import { createFullMonthInputs } from '@mohar/core/payroll/estimate.js';
import { createPeriod } from '@mohar/core/payroll/periods.js';
import { resolveRates } from '@mohar/core/rates/resolve.js';
import { createUpdateTable } from '@mohar/core/rates/updates.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { selectFrom } from '#platform/database/queries.js';
import { loadRateTables } from './rates.service.js';

const NAMED_PEOPLE_COUNT = 100;

function selectSalariedEmployees(context, month) {
    const salary = selectFrom(context, 'salaries')
        .whereRaw('salaries.employee_id = employees.id')
        .whereRaw('effective_from <= greatest(employees.join_date, ?)', [getMonthEnd(month)])
        .select(
            'basicMonthlyPaise as basicPaise',
            'hraMonthlyPaise as hraPaise',
            'allowanceMonthlyPaise as allowancePaise',
        )
        .orderBy('effectiveFrom', 'desc')
        .limit(1);
    return selectFrom(context, 'employees')
        .joinRaw('cross join lateral ? as salary', [salary])
        .whereNot({ status: 'draft' })
        .whereRaw('(last_day is null or last_day >= ?)', [getMonthStart(month)])
        .select(
            'id',
            'name',
            'code',
            'birthDate',
            'isPfMember',
            'isEpsMember',
            'isPfOnFullBasic',
            'voluntaryPfPct',
            'hasDisability',
            'salary.*',
        );
}

function computeShares(period, employee) {
    const inputs = createFullMonthInputs(period, employee, employee);
    const { pfEmpPaise, pfErPaise } = computePf(period, inputs);
    const { esiEmpPaise, esiErPaise } = computeEsi(period, inputs);
    return { employeePaise: pfEmpPaise + esiEmpPaise, employerPaise: pfErPaise + esiErPaise };
}

function addEmployeeEffect({ effect, periodBefore, periodAfter }, employee) {
    const before = computeShares(periodBefore, employee);
    const after = computeShares(periodAfter, employee);
    const employeeChangePaise = after.employeePaise - before.employeePaise;
    const employerChangePaise = after.employerPaise - before.employerPaise;
    if (employeeChangePaise === 0 && employerChangePaise === 0) {
        return;
    }
    effect.employeeCount += 1;
    effect.employeeChangePaise += employeeChangePaise;
    effect.employerChangePaise += employerChangePaise;
    if (effect.people.length < NAMED_PEOPLE_COUNT) {
        effect.people.push({
            employeeId: employee.id,
            employeeName: employee.name,
            employeeCode: employee.code,
            employeeChangePaise,
            employerChangePaise,
        });
    }
}

/** Returns one effect for each of `updates`. A positive change is a larger contribution. */
export async function measureUpdateEffects(context, updates, month) {
    const tables = await loadRateTables(context);
    const createPeriodOn = (rateTables) =>
        createPeriod(month, resolveRates(rateTables, month, context.company.enabledSchemes));
    const comparisons = updates.map((update) => ({
        periodBefore: createPeriodOn(tables.filter(({ updateKey }) => updateKey !== update.key)),
        periodAfter: createPeriodOn(
            update.status === 'applied' ? tables : [...tables, createUpdateTable(update, tables)],
        ),
        effect: {
            month,
            employeeCount: 0,
            employeeChangePaise: 0,
            employerChangePaise: 0,
            people: [],
        },
    }));
    const query = selectSalariedEmployees(context, month);
    for await (const employees of fetchInBatches(query, ['name', 'id'])) {
        for (const comparison of comparisons) {
            employees.forEach((employee) => addEmployeeEffect(comparison, employee));
        }
    }
    return comparisons.map(({ effect }) => effect);
}
