import { pickFields } from '../collections.js';
import { formatPaise, formatRupees } from '../format.js';
import { toPaise, toRupees } from '../money.js';
import { getGrossPaise, toSalaryAmounts } from '../salary-structure.js';
import { SALARY_FIELDS, salaryAmountsSchema } from '../schemas/employees.js';
import { positiveRupeesField, rupeesField } from '../schemas/fields.js';
import { MONEY } from './cell-types.js';

// Leaves room for a CTC that was rounded down.
const MAX_GROSS_TO_CTC_RATIO = 1.02;
const ROUNDING_TOLERANCE_RUPEES = 2;
const SCHEMAS = {
    ...salaryAmountsSchema.shape,
    daMonthly: rupeesField,
    otherAllowanceMonthly: rupeesField,
    grossMonthly: positiveRupeesField,
};
const PERIODS = {
    Monthly: {
        text: 'a month',
        other: 'Annual',
        convert: (rupees) => toRupees(toPaise(rupees) * 12),
    },
    Annual: { text: 'a year', other: 'Monthly', convert: (rupees) => Math.round(rupees / 12) },
};

/** Returns the field for an amount in its stored `period`, and one that converts the other period. */
function createAmountFields(stem, period, { names, ...properties }) {
    const { other } = PERIODS[period];
    const valueName = stem + period;
    const headings = [...names, ...names.map((name) => `Revised ${name}`)];
    const addPeriod = (word) => headings.map((heading) => `${word} ${heading}`);
    return {
        [valueName]: {
            label: `${names[0]} ${PERIODS[period].text}`,
            headings: [...addPeriod(period), ...headings],
            type: MONEY,
            schema: SCHEMAS[valueName],
            hasPeriod: true,
            ...properties,
        },
        [stem + other]: {
            label: `${names[0]} ${PERIODS[other].text}`,
            headings: addPeriod(other),
            type: MONEY,
            valueName,
            convert: PERIODS[other].convert,
            hasPeriod: true,
        },
    };
}

export const SALARY_AMOUNT_FIELDS = {
    ...createAmountFields('ctc', 'Annual', {
        names: ['CTC', 'Cost to company', 'Fixed CTC', 'Total CTC'],
        example: '4,80,000',
    }),
    ...createAmountFields('basic', 'Monthly', {
        names: ['Basic', 'Basic salary', 'Basic pay', 'Basic + DA'],
        example: '20,000',
    }),
    ...createAmountFields('da', 'Monthly', {
        names: ['DA', 'Dearness allowance', 'VDA'],
        isSum: true,
        addedTo: 'basicMonthly',
    }),
    ...createAmountFields('hra', 'Monthly', {
        names: ['HRA', 'House rent allowance'],
        example: '8,000',
    }),
    ...createAmountFields('allowance', 'Monthly', {
        names: ['Special allowance', 'Allowance', 'Allowances', 'Spl allowance', 'Fixed allowance'],
        example: '12,000, or blank for the rest of CTC',
    }),
    ...createAmountFields('otherAllowance', 'Monthly', {
        names: [
            'Other allowance',
            'Other allowances',
            'Conveyance',
            'Conveyance allowance',
            'Transport allowance',
            'Medical allowance',
            'LTA',
            'Leave travel allowance',
            'CCA',
            'City compensatory allowance',
            'Education allowance',
            'Telephone allowance',
            'Food allowance',
            'Washing allowance',
        ],
        isSum: true,
        addedTo: 'allowanceMonthly',
    }),
    ...createAmountFields('gross', 'Monthly', { names: ['Gross', 'Gross salary', 'Gross pay'] }),
};

function addRupees(first, second) {
    return toRupees(toPaise(first) + toPaise(second));
}

/**
 * Returns a message by field if a row's `values` give a part of a stored amount and leave the rest
 * blank, so that the part would replace the whole amount of the `current` salary.
 */
export function findIncompleteAmount(values, current) {
    const { basicMonthly, daMonthly, allowanceMonthly, otherAllowanceMonthly, grossMonthly } =
        values;
    if (daMonthly > 0 && basicMonthly === undefined) {
        return { daMonthly: 'This is added to basic, so give the basic too' };
    }
    const isRestBlank = allowanceMonthly === undefined && grossMonthly === undefined;
    if (current && isRestBlank && otherAllowanceMonthly < toRupees(current.allowanceMonthlyPaise)) {
        return {
            otherAllowanceMonthly: `Their allowances now come to ${formatPaise(current.allowanceMonthlyPaise)} a month. Give all of them, with the special allowance, even if it is 0.`,
        };
    }
    return null;
}

/**
 * Returns the salary fields that a row's `values` give. A gross without an allowance gives the
 * allowance: what basic and HRA, from the row or else from the `current` salary, leave of it.
 */
export function readSalaryChanges(values, current) {
    const changes = pickFields(values, SALARY_FIELDS);
    if (values.daMonthly > 0) {
        changes.basicMonthly = addRupees(values.basicMonthly, values.daMonthly);
    }
    if (values.otherAllowanceMonthly !== undefined) {
        changes.allowanceMonthly = addRupees(
            values.allowanceMonthly ?? 0,
            values.otherAllowanceMonthly,
        );
    }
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
            grossMonthly: `Basic, HRA and allowance come to ${formatPaise(grossPaise)} a month, not ${formatRupees(grossMonthly)}. Match each other part of pay to “Other allowance”.`,
        };
    }
    if (grossPaise * 12 > salary.ctcAnnualPaise * MAX_GROSS_TO_CTC_RATIO) {
        return {
            ctcAnnual: `Pay of ${formatPaise(grossPaise)} a month doesn’t fit a CTC of ${formatPaise(salary.ctcAnnualPaise)} a year. Check which columns are monthly and which are yearly.`,
        };
    }
    return null;
}
