import { pickFields } from '../collections.js';
import { formatPaise, formatRupees } from '../format.js';
import { toPaise, toRupees } from '../money.js';
import { getGrossPaise, toSalaryAmounts } from '../salary-structure.js';
import { SALARY_FIELDS, salaryAmountsSchema } from '../schemas/employees.js';
import { positiveRupeesField } from '../schemas/fields.js';
import { MONEY } from './cell-types.js';

const MAX_GROSS_TO_CTC_RATIO = 2;
const ROUNDING_TOLERANCE_RUPEES = 2;
const SCHEMAS = { ...salaryAmountsSchema.shape, grossMonthly: positiveRupeesField };
const PERIODS = {
    Monthly: {
        text: 'a month',
        other: 'Annual',
        convert: (rupees) => toRupees(toPaise(rupees) * 12),
    },
    Annual: { text: 'a year', other: 'Monthly', convert: (rupees) => Math.round(rupees / 12) },
};

/** Returns the field for an amount in its stored `period`, and one that converts the other period. */
function createAmountFields(stem, period, { names, partNames, example }) {
    const { other } = PERIODS[period];
    const valueName = stem + period;
    const addPeriod = (headings, word) => headings?.map((heading) => `${word} ${heading}`);
    return {
        [valueName]: {
            label: `${names[0]} ${PERIODS[period].text}`,
            headings: [...addPeriod(names, period), ...names],
            partHeadings: partNames && [...addPeriod(partNames, period), ...partNames],
            type: MONEY,
            schema: SCHEMAS[valueName],
            hasPeriod: true,
            example,
        },
        [stem + other]: {
            label: `${names[0]} ${PERIODS[other].text}`,
            headings: addPeriod(names, other),
            partHeadings: addPeriod(partNames, other),
            type: MONEY,
            valueName,
            convert: PERIODS[other].convert,
            hasPeriod: true,
        },
    };
}

export const SALARY_AMOUNT_FIELDS = {
    ...createAmountFields('ctc', 'Annual', {
        names: ['CTC', 'Cost to company', 'New CTC', 'Revised CTC', 'Fixed CTC', 'Total CTC'],
        example: '4,80,000',
    }),
    ...createAmountFields('basic', 'Monthly', {
        names: ['Basic', 'Basic salary', 'Basic pay', 'New basic', 'Revised basic', 'Basic + DA'],
        partNames: ['DA', 'Dearness allowance'],
        example: '20,000',
    }),
    ...createAmountFields('hra', 'Monthly', {
        names: ['HRA', 'House rent allowance', 'New HRA', 'Revised HRA'],
        example: '8,000',
    }),
    ...createAmountFields('allowance', 'Monthly', {
        names: ['Special allowance', 'Allowance', 'Allowances', 'Spl allowance', 'Fixed allowance'],
        partNames: [
            'Other allowance',
            'Other allowances',
            'Conveyance',
            'Conveyance allowance',
            'Transport allowance',
            'Medical allowance',
            'LTA',
            'Leave travel allowance',
        ],
        example: '12,000, or blank for the rest of CTC',
    }),
    ...createAmountFields('gross', 'Monthly', { names: ['Gross', 'Gross salary', 'Gross pay'] }),
};

/**
 * Returns the salary fields that a row's `values` give. A gross without an allowance gives the
 * allowance: what basic and HRA, from the row or else from the `current` salary, leave of it.
 */
export function readSalaryChanges(values, current) {
    const changes = pickFields(values, SALARY_FIELDS);
    if (values.grossMonthly === undefined) {
        return changes;
    }
    const { basicMonthly, hraMonthly = 0 } = {
        ...(current && toSalaryAmounts(current)),
        ...changes,
    };
    const restPaise = toPaise(values.grossMonthly - basicMonthly - hraMonthly);
    return { allowanceMonthly: toRupees(Math.max(0, restPaise)), ...changes };
}

/** Returns a message by field if `salary` suggests a column that was left out or read in the wrong period. */
export function findSalaryMismatch(salary, grossMonthly) {
    const grossPaise = getGrossPaise(salary);
    if (
        grossMonthly !== undefined &&
        Math.abs(toRupees(grossPaise) - grossMonthly) > ROUNDING_TOLERANCE_RUPEES
    ) {
        return {
            grossMonthly: `Basic, HRA and allowance come to ${formatPaise(grossPaise)} a month, not ${formatRupees(grossMonthly)}. Match each other part of pay to the special allowance.`,
        };
    }
    if (grossPaise * 12 > salary.ctcAnnualPaise * MAX_GROSS_TO_CTC_RATIO) {
        return {
            ctcAnnual: `Pay of ${formatPaise(grossPaise)} a month doesn’t fit a CTC of ${formatPaise(salary.ctcAnnualPaise)} a year. Check which columns are monthly and which are yearly.`,
        };
    }
    return null;
}
