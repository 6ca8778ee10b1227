// Whose PF and ESI a rate update changes in a whole month, and by how much.
import { sumBy } from '@mohar/core/collections.js';
import { getMonthEnd, getMonthStart } from '@mohar/core/dates.js';
import { computeEsi, computePf } from '@mohar/core/payroll/contributions.js';
import { createFullMonthInputs } from '@mohar/core/payroll/estimate.js';
import { createPeriod } from '@mohar/core/payroll/periods.js';
import { resolveRates } from '@mohar/core/rates/resolve.js';
import { createUpdateTable } from '@mohar/core/rates/updates.js';
import { forEachYielding } from '#platform/chunks.js';
import { fetchAsJson, selectFrom } from '#platform/database/queries.js';
import { loadRateTables } from './rates.service.js';

const NAMED_PEOPLE_COUNT = 100;
// Age and EPS membership are left out: they divide the employer's share without changing it.
const SHARE_INPUT_FIELDS = [
    'basicPaise',
    'hraPaise',
    'allowancePaise',
    'isPfMember',
    'isPfOnFullBasic',
    'voluntaryPfPct',
    'hasDisability',
];

/** Returns each distinct combination of SHARE_INPUT_FIELDS in `month`, with its `employeeIds`. */
function loadPayGroups(context, month) {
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
    const groups = selectFrom(context, 'employees')
        .joinRaw('cross join lateral ? as salary', [salary])
        .whereNot({ status: 'draft' })
        .whereRaw('(last_day is null or last_day >= ?)', [getMonthStart(month)])
        .select(...SHARE_INPUT_FIELDS, context.db.raw('array_agg(id) as employee_ids'))
        .groupBy(SHARE_INPUT_FIELDS);
    return fetchAsJson(context.db.from(groups.as('groups')), [
        ...SHARE_INPUT_FIELDS,
        'employeeIds',
    ]);
}

function computeShares(period, group) {
    const inputs = createFullMonthInputs(period, group, group);
    const { pfEmpPaise, pfErPaise } = computePf(period, inputs);
    const { esiEmpPaise, esiErPaise } = computeEsi(period, inputs);
    return { employeePaise: pfEmpPaise + esiEmpPaise, employerPaise: pfErPaise + esiErPaise };
}

/** Returns a Map from the id of each employee whose shares differ between the periods to the change. */
async function computeChanges(groups, periodBefore, periodAfter) {
    const changesByEmployeeId = new Map();
    await forEachYielding(groups, (group) => {
        const before = computeShares(periodBefore, group);
        const after = computeShares(periodAfter, group);
        const change = {
            employeeChangePaise: after.employeePaise - before.employeePaise,
            employerChangePaise: after.employerPaise - before.employerPaise,
        };
        if (change.employeeChangePaise !== 0 || change.employerChangePaise !== 0) {
            group.employeeIds.forEach((id) => changesByEmployeeId.set(id, change));
        }
    });
    return changesByEmployeeId;
}

async function summarizeChanges(context, changesByEmployeeId) {
    const changes = [...changesByEmployeeId.values()];
    const people = await selectFrom(context, 'employees')
        .whereRaw('id = any(?)', [[...changesByEmployeeId.keys()]])
        .select('id as employeeId', 'name as employeeName', 'code as employeeCode')
        .orderBy(['name', 'id'])
        .limit(NAMED_PEOPLE_COUNT);
    return {
        employeeCount: changes.length,
        employeeChangePaise: sumBy(changes, (change) => change.employeeChangePaise),
        employerChangePaise: sumBy(changes, (change) => change.employerChangePaise),
        people: people.map((person) => ({
            ...person,
            ...changesByEmployeeId.get(person.employeeId),
        })),
    };
}

/** Returns one effect for each of `updates`. A positive change is a larger contribution. */
export async function measureUpdateEffects(context, updates, month) {
    const tables = await loadRateTables(context);
    const groups = await loadPayGroups(context, month);
    const createPeriodOn = (rateTables) =>
        createPeriod(month, resolveRates(rateTables, month, context.company.enabledSchemes));

    async function measureEffect(update) {
        const tablesBefore = tables.filter(({ updateKey }) => updateKey !== update.key);
        const tablesAfter =
            update.status === 'applied' ? tables : [...tables, createUpdateTable(update, tables)];
        const changes = await computeChanges(
            groups,
            createPeriodOn(tablesBefore),
            createPeriodOn(tablesAfter),
        );
        return { month, ...(await summarizeChanges(context, changes)) };
    }

    return Promise.all(updates.map(measureEffect));
}
