// A locked month is derived again from today's dated inputs, on the rates and options that it was
// paid under. Arrears are the difference from all that was paid for it, so they arise only once.
import { indexBy, sumBy } from '../collections.js';
import {
    computeEsi,
    computePf,
    DEFAULT_CONTRIBUTION_OPTIONS,
    getContributionOptions,
} from './contributions.js';
import { computeSalary } from './salary.js';

const ARREARS_FIELDS = [
    'basicPaise',
    'hraPaise',
    'allowancePaise',
    'pfWagesPaise',
    'epsWagesPaise',
    'edliWagesPaise',
    'pfEmpPaise',
    'pfErPaise',
    'epsPaise',
    'esiWagesPaise',
    'esiEmpPaise',
    'esiErPaise',
];
// A line's PF and ESI columns include its arrears, but its salary columns do not.
const SALARY_FIELDS = ['basicPaise', 'hraPaise', 'allowancePaise'];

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
        : line[field] - sumArrears(line.details.arrears, field);
}

function deriveMonth(period, { employee, history }, line) {
    const inputs = {
        history,
        options: line
            ? { ...DEFAULT_CONTRIBUTION_OPTIONS, ...line.details.options }
            : getContributionOptions(period, employee),
        salary: computeSalary(period, history),
        earningsPaise: line?.earningsPaise ?? 0,
        wasEsiCovered: line?.isEsiCovered,
    };
    return { ...inputs.salary, ...computePf(period, inputs), ...computeEsi(period, inputs) };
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
