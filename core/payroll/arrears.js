// A locked month is derived again from today's dated inputs, on the rates and options that it was
// paid under. Arrears are the difference from all that was paid for it, so they arise only once.
import { indexBy, sumBy } from '../collections.js';
import { toMonth } from '../dates.js';
import {
    computeEsi,
    computePf,
    DEFAULT_CONTRIBUTION_OPTIONS,
    getContributionOptions,
} from './contributions.js';
import { computeSalary } from './salary.js';

// A line's PF and ESI columns include its arrears, but its salary columns do not.
const SALARY_FIELDS = ['basicPaise', 'hraPaise', 'allowancePaise'];
// epsPaise precedes pfErPaise, which includes it.
const CONTRIBUTION_FIELDS = [
    'pfWagesPaise',
    'epsWagesPaise',
    'edliWagesPaise',
    'pfEmpPaise',
    'epsPaise',
    'pfErPaise',
    'esiWagesPaise',
    'esiEmpPaise',
    'esiErPaise',
];
const ARREARS_FIELDS = [...SALARY_FIELDS, ...CONTRIBUTION_FIELDS];

/** The fields of a locked line that computeArrears reads. */
export const LOCKED_LINE_FIELDS = [
    ...ARREARS_FIELDS,
    'month',
    'earningsPaise',
    'isEsiCovered',
    'details',
];

export function sumArrears(arrears, field) {
    return arrears ? sumBy(arrears, (entry) => entry[field]) : 0;
}

/** Returns the part of a line's `field` that belongs to the line's own month. */
export function getOwnMonthAmount(line, field) {
    return SALARY_FIELDS.includes(field)
        ? line[field]
        : line[field] -
              sumArrears(line.details.arrears, field) -
              (line.details.setOff?.[field] ?? 0);
}

/** A leaver's excess is claimed as a refund, so a set-off after a rehire would recover it twice. */
function getCarriedExcess({ history: { employments }, previous }) {
    if (!previous?.excessContributions) {
        return null;
    }
    const isRehired =
        employments.length > 1 && toMonth(employments.at(-1).joinDate) > previous.month;
    return isRehired ? null : previous.excessContributions;
}

/**
 * Adds the PF and ESI on arrears to the month's own `pf` and `esi`. The portals take no negative
 * amount, so what a recovery takes below 0 is kept as `excess`, and lowers the following months.
 * `setOff` is the change in that excess. Both are by field, and absent for an ordinary line.
 */
export function addContributionArrears(pf, esi, input) {
    const { arrears } = input;
    const excessBefore = getCarriedExcess(input);
    if (arrears.length === 0 && !excessBefore) {
        return { pf, esi, excess: null, setOff: undefined };
    }
    const totals = { ...pf, ...esi };
    let excess = null;
    let setOff;
    for (const field of CONTRIBUTION_FIELDS) {
        const duePaise = totals[field] + sumArrears(arrears, field);
        const balancePaise = duePaise - (excessBefore?.[field] ?? 0);
        totals[field] = Math.max(balancePaise, field === 'pfErPaise' ? totals.epsPaise : 0);
        if (totals[field] > balancePaise) {
            excess = { ...excess, [field]: totals[field] - balancePaise };
        }
        if (totals[field] !== duePaise) {
            setOff = { ...setOff, [field]: totals[field] - duePaise };
        }
    }
    return { pf: totals, esi: totals, excess, setOff };
}

/** A late rate update never lowers ESI: only ESIC refunds it (General Regulations, reg. 40). */
function deriveEsi(period, inputs) {
    const esi = computeEsi(period, inputs);
    const originalEsi =
        period.originalRates && computeEsi({ ...period, rates: period.originalRates }, inputs);
    return originalEsi?.esiWagesPaise > esi.esiWagesPaise ? originalEsi : esi;
}

function deriveMonth(period, { employee, history }, line) {
    const inputs = {
        history,
        options: line
            ? { ...DEFAULT_CONTRIBUTION_OPTIONS, ...line.details.options }
            : getContributionOptions(period, employee, history),
        salary: computeSalary(period, history),
        earningsPaise: line?.earningsPaise ?? 0,
        wasEsiCovered: line?.isEsiCovered,
    };
    return { ...inputs.salary, ...computePf(period, inputs), ...deriveEsi(period, inputs) };
}

/**
 * Returns `[{ month, paidDays, paidPaise, ...differences }]` for the `lockedPeriods` that differ.
 * `lockedLines` are all of the employee's lines in those periods.
 */
export function computeArrears(lockedPeriods, input, lockedLines) {
    const linesByMonth = indexBy(lockedLines, (line) => line.month);
    const settledArrears = lockedLines.flatMap((line) => line.details.arrears ?? []);
    return lockedPeriods.flatMap((period) => {
        const line = linesByMonth.get(period.month);
        const settled = settledArrears.filter((entry) => entry.month === period.month);
        const getPaid = (field) =>
            (line ? getOwnMonthAmount(line, field) : 0) + sumArrears(settled, field);
        const due = deriveMonth(period, input, line);
        const differences = ARREARS_FIELDS.map((field) => [field, due[field] - getPaid(field)]);
        if (differences.every(([, difference]) => difference === 0)) {
            return [];
        }
        return {
            month: period.month,
            paidDays: due.paidDays,
            paidPaise: sumBy(SALARY_FIELDS, getPaid),
            ...Object.fromEntries(differences),
        };
    });
}
