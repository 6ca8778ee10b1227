import { splitPfChallan } from '@mohar/core/filings/provident-fund.js';
import { getPfRate } from '@mohar/core/payroll/contributions.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';

export const LINE_SORT_COLUMNS = ['sortRank', 'employeeName', 'payslipLines.employeeId'];
export const PF_FIELDS = [
    'pfWagesPaise',
    'epsWagesPaise',
    'edliWagesPaise',
    'pfEmpPaise',
    'pfErPaise',
    'epsPaise',
];

export function selectRunLines(context, run) {
    return selectFrom(context, 'payslipLines').where({ runId: run.id });
}

/** Adds the employee's row as it stands now, for the PAN, UAN and ESI number. */
function selectLinesWithEmployees(context, run) {
    return selectRunLines(context, run)
        .leftJoin(...buildJoin('employees', 'payslipLines.employeeId'))
        .select('employeeId', 'employeeCode', 'employeeName');
}

/** Loads the lines of `runs` in batches. `refineQuery(query)` adds columns and conditions. */
export async function loadRunLines(context, runs, refineQuery) {
    const lines = [];
    for (const run of runs) {
        const query = selectLinesWithEmployees(context, run).modify(refineQuery);
        for await (const batch of fetchInBatches(query, LINE_SORT_COLUMNS)) {
            lines.push(...batch);
        }
    }
    return lines;
}

/** Returns the sum of each of `fields` over `query`, and 0 where it has no rows. */
export async function sumLineFields(query, fields) {
    const [sums] = await query.sum(Object.fromEntries(fields.map((field) => [field, field])));
    return Object.fromEntries(fields.map((field) => [field, sums[field] ?? 0]));
}

async function computePfChallan(context, run) {
    const lines = selectRunLines(context, run);
    const totals = await sumLineFields(lines, PF_FIELDS);
    const isDue = run.rates.schemes.includes('PF') || totals.pfErPaise > 0;
    return isDue ? splitPfChallan(totals, getPfRate(run.rates)) : null;
}

// The portal rounds, and judges the low-wage exemption, once on each row's wages. A line with arrears
// did both month by month.
const ESI_PORTAL_TOTAL = `100 * coalesce(sum(
    ceil(esi_wages_paise * cast(:employerPct as numeric) / 10000)
    + case when is_esi_covered and esi_wages_paise <= 100 * cast(:exemptDailyWage as numeric) * ceil(paid_days)
        then 0 else ceil(esi_wages_paise * cast(:employeePct as numeric) / 10000) end
), 0) as portal_paise`;

async function computeEsiChallan(context, run) {
    const lines = selectRunLines(context, run);
    const { esiEmpPaise, esiErPaise } = await sumLineFields(lines.clone(), [
        'esiEmpPaise',
        'esiErPaise',
    ]);
    if (!run.rates.schemes.includes('ESI') && esiErPaise === 0) {
        return null;
    }
    const { portalPaise } = await lines.first(context.db.raw(ESI_PORTAL_TOTAL, run.rates.esi));
    const differencePaise = portalPaise - esiEmpPaise - esiErPaise;
    return [
        { label: 'Employees’ share', amountPaise: esiEmpPaise },
        { label: 'Employer’s share', amountPaise: esiErPaise },
        differencePaise !== 0 && {
            label: 'Difference in the portal’s sum',
            isCharge: true,
            amountPaise: differencePaise,
        },
    ].filter(Boolean);
}

/** Returns the parts of a run's `PF` and `ESI` challans. A scheme that is off has one only for arrears. */
export async function computeChallans(context, run) {
    return { PF: await computePfChallan(context, run), ESI: await computeEsiChallan(context, run) };
}
