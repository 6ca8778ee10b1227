import { splitPfChallan } from '@mohar/core/filings/provident-fund.js';
import { getPfRate } from '@mohar/core/payroll/contributions.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { onForeignKey, selectFrom } from '#platform/database/queries.js';

export const LINE_SORT_COLUMNS = ['sortRank', 'employeeName', 'payslipLines.employeeId'];
export const PF_FIELDS = [
    'pfWagesPaise',
    'epsWagesPaise',
    'edliWagesPaise',
    'pfEmpPaise',
    'pfErPaise',
    'epsPaise',
];

// A recovery for a locked month can make a line's contribution negative. The portals take no such
// row, so it cannot lower the challan.
export const IS_PF_NEGATIVE = `least(pf_wages_paise, eps_wages_paise, edli_wages_paise, pf_emp_paise,
    eps_paise, pf_er_paise - eps_paise) < 0`;
export const IS_ESI_NEGATIVE = 'least(esi_wages_paise, esi_emp_paise, esi_er_paise) < 0';

export function selectRunLines(context, run) {
    return selectFrom(context, 'payslipLines').where({ runId: run.id });
}

/** Adds the employee's row as it stands now, for the PAN, UAN and ESI number. */
export function selectLinesWithEmployees(context, run) {
    return selectRunLines(context, run)
        .leftJoin(...onForeignKey('employees', 'payslipLines.employeeId'))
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

/** Returns the parts of a run's `PF` and `ESI` challans. A scheme that is off has one only for arrears. */
export async function computeChallans(context, run) {
    const sumAccepted = (isNegativeSql, fields) =>
        sumLineFields(selectRunLines(context, run).whereRaw(`not ${isNegativeSql}`), fields);
    const pf = await sumAccepted(IS_PF_NEGATIVE, PF_FIELDS);
    const esi = await sumAccepted(IS_ESI_NEGATIVE, ['esiEmpPaise', 'esiErPaise']);
    const esiParts = [
        { label: 'Employees’ share', amountPaise: esi.esiEmpPaise },
        { label: 'Employer’s share', amountPaise: esi.esiErPaise },
    ];
    const { schemes } = run.rates;
    return {
        PF:
            schemes.includes('PF') || pf.pfErPaise > 0
                ? splitPfChallan(pf, getPfRate(run.rates))
                : null,
        ESI: schemes.includes('ESI') || esi.esiErPaise > 0 ? esiParts : null,
    };
}
