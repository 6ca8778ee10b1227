// The fields of each kind of import, by name. A field has:
//   label         its heading in the template
//   headings      other headings that mean the same; of two columns, the earlier listed is used
//   isSum         its columns are added up, if their headings name different things
//   addedTo       the field in whose amount it is stored
//   isKey         it only says which record a row is about
//   type          see cell-types.js
//   schema        the rule that the same value obeys in a form
//   isRequired    every row must give it
//   isLiteral     "NA" or "Nil" is the value, not a blank
//   blankPattern  matches other texts that stand for a blank
//   valueName     the field whose value it gives, after `convert`
//   example       for the template, which leaves out a field without one
import { PAY_ITEM_KIND_LABELS } from '../payroll/labels.js';
import { holidaySchema, yearField } from '../schemas/calendar.js';
import { monthField, positiveRupeesField, rupeesField } from '../schemas/fields.js';
import { leaveBalanceField } from '../schemas/imports.js';
import { loanSchema } from '../schemas/loans.js';
import { adjustmentSchema } from '../schemas/payroll.js';
import {
    createChoiceType,
    DATE,
    FINANCIAL_YEAR,
    MONEY,
    MONTH,
    NUMBER,
    PERCENTAGE,
    TEXT,
    YEAR,
} from './cell-types.js';
import { CODE_FIELD, EMPLOYEE_FIELDS, OFFICE_FIELD } from './employee-fields.js';
import { SALARY_AMOUNT_FIELDS } from './salary-fields.js';

const SALARY_REVISION_FIELDS = {
    code: CODE_FIELD,
    effectiveFrom: {
        label: 'Effective from',
        headings: [
            'Effective date',
            'With effect from',
            'WEF',
            'Revision date',
            'Increment date',
            'From date',
            'From',
            'Date',
        ],
        type: DATE,
        isRequired: true,
        example: '01/04/2027',
    },
    ...SALARY_AMOUNT_FIELDS,
    ctcAnnual: { ...SALARY_AMOUNT_FIELDS.ctcAnnual, isRequired: true },
    basicMonthly: { ...SALARY_AMOUNT_FIELDS.basicMonthly, isRequired: true },
};

const TAX_OPENING_FIELDS = {
    code: CODE_FIELD,
    financialYear: {
        label: 'Financial year',
        headings: ['FY', 'Tax year', 'Year'],
        type: FINANCIAL_YEAR,
        example: '2026-27, or blank for the current one',
    },
    salary: {
        label: 'Salary paid so far',
        headings: [
            'YTD salary',
            'YTD gross',
            'YTD gross salary',
            'Salary to date',
            'Opening salary',
            'Earlier pay',
            'Total gross',
            'Total gross salary',
            'Gross salary',
            'Gross paid',
            'Gross',
            // Beside a gross, these are what is left after deductions, which payroll takes itself.
            'Taxable salary',
            'Salary paid',
            'Salary',
        ],
        type: MONEY,
        schema: rupeesField,
        example: '3,60,000',
    },
    tds: {
        label: 'TDS deducted so far',
        headings: [
            'YTD TDS',
            'YTD tax',
            'TDS to date',
            'Opening TDS',
            'Total TDS',
            'TDS deducted',
            'TDS paid',
            'TDS',
            'Tax deducted',
            'Income tax',
            'Tax',
        ],
        type: MONEY,
        schema: rupeesField,
        example: '12,500',
    },
};

const LOAN_FIELDS = {
    code: CODE_FIELD,
    principal: {
        label: 'Loan amount',
        headings: ['Principal amount', 'Sanctioned amount', 'Amount'],
        type: MONEY,
        schema: loanSchema.shape.principal,
        isRequired: true,
        example: '60,000',
    },
    ratePct: {
        label: 'Interest rate %',
        headings: [
            'Interest rate',
            'Annual interest rate',
            'Annual interest rate %',
            'Interest %',
            'Rate %',
            'Rate',
            'ROI',
            'ROI %',
        ],
        type: PERCENTAGE,
        schema: loanSchema.shape.ratePct,
        isRequired: true,
        example: '8.5 for a year, or 0',
    },
    tenureMonths: {
        label: 'Tenure in months',
        headings: [
            'Tenure',
            'Months',
            'Number of EMIs',
            'Number of instalments',
            'Number of installments',
            'Instalments',
            'Installments',
        ],
        type: NUMBER,
        schema: loanSchema.shape.tenureMonths,
        isRequired: true,
        example: '12',
    },
    outstanding: {
        label: 'Outstanding',
        headings: [
            'Outstanding principal',
            'Outstanding amount',
            'Outstanding balance',
            'Loan balance',
            'Balance amount',
            'Balance',
        ],
        type: MONEY,
        schema: positiveRupeesField,
        isRequired: true,
        example: '35,000',
    },
    emi: {
        label: 'EMI',
        headings: ['EMI amount', 'Monthly EMI', 'Monthly instalment', 'Monthly installment'],
        type: MONEY,
        schema: positiveRupeesField,
        example: '5,000, or blank to work it out',
    },
    firstEmiMonth: {
        label: 'Next EMI month',
        headings: ['Next EMI', 'Next EMI date', 'Deduct from'],
        type: MONTH,
        schema: monthField,
        example: 'Jan 2027, or blank for the next payroll',
    },
    purpose: {
        label: 'Purpose',
        headings: ['Loan type', 'Reason'],
        type: TEXT,
        schema: loanSchema.shape.purpose,
        example: 'School fees',
    },
};

const HOLIDAY_FIELDS = {
    date: {
        label: 'Date',
        headings: ['Holiday date'],
        type: DATE,
        isRequired: true,
        example: '26/01/2027',
    },
    name: {
        label: 'Holiday',
        headings: ['Holiday name', 'Occasion', 'Festival', 'Description', 'Particulars'],
        type: TEXT,
        schema: holidaySchema.shape.name,
        isRequired: true,
        example: 'Republic Day',
    },
    office: {
        ...OFFICE_FIELD,
        headings: [...OFFICE_FIELD.headings, 'Branch'],
        example: 'Bengaluru, or blank for every office',
    },
    category: { label: 'Holiday type', headings: ['Type', 'Remarks'], type: TEXT },
};

const PAY_ITEM_FIELDS = {
    code: CODE_FIELD,
    month: {
        label: 'Month',
        headings: ['Pay month', 'Payroll month', 'Salary month', 'Payout month', 'Period'],
        type: MONTH,
        schema: monthField,
        example: 'Jan 2027, or blank for the next payroll',
    },
    kind: {
        label: 'Earning or deduction',
        headings: ['Earning/Deduction', 'Type', 'Pay type'],
        type: createChoiceType(PAY_ITEM_KIND_LABELS, {
            synonyms: {
                earning: ['Earnings', 'Addition', 'Payment'],
                deduction: ['Deductions', 'Recovery'],
            },
        }),
        isRequired: true,
        example: 'Earning',
    },
    amount: {
        label: 'Amount',
        type: MONEY,
        schema: adjustmentSchema.shape.amount,
        isRequired: true,
        example: '5,000',
    },
    reason: {
        label: 'Description',
        headings: ['Component', 'Pay head', 'Particulars', 'Purpose', 'Narration', 'Remarks'],
        type: TEXT,
        schema: adjustmentSchema.shape.reason,
        isRequired: true,
        example: 'Festival bonus',
    },
};

const BALANCE_HEADINGS = [
    'Closing balance',
    'Closing',
    'Current balance',
    'Available balance',
    'Balance',
    'Available',
    'Remaining',
];

/** A bare name ranks last, because beside 'CL balance' a column 'CL' is the quota or the days taken. */
function listTypeHeadings(names) {
    return [
        ...BALANCE_HEADINGS.flatMap((heading) => names.map((name) => `${name} ${heading}`)),
        ...names,
    ];
}

/** 'Casual leave' is also 'CL' and 'Casual', unless another of `leaveTypes` is too. */
function listShortNames(leaveType, leaveTypes) {
    function abbreviateName({ name }) {
        const stem = name.toLowerCase().replace(/\s+leaves?$/, '');
        return [stem, `${stem} leave`, `${stem.replace(/(\S)\S*\s*/g, '$1')}l`];
    }
    const takenNames = leaveTypes.filter((other) => other !== leaveType).flatMap(abbreviateName);
    return abbreviateName(leaveType).filter((name) => !takenNames.includes(name));
}

/** A sheet has a column for each leave type, in a field named by its id, or a row for each balance. */
function createLeaveBalanceFields(leaveTypes) {
    const mapTypes = (getValue) =>
        Object.fromEntries(leaveTypes.map((type) => [type.id, getValue(type)]));
    const shortNames = mapTypes((type) => listShortNames(type, leaveTypes));
    const balanceField = { type: NUMBER, schema: leaveBalanceField };
    return {
        code: CODE_FIELD,
        year: {
            label: 'Year',
            headings: ['Leave year'],
            type: YEAR,
            schema: yearField,
            isKey: true,
            example: '2027, or blank for this year',
        },
        leaveType: {
            label: 'Leave type',
            headings: ['Leave name', 'Type', 'Leave'],
            isKey: true,
            type: createChoiceType(
                mapTypes(({ name }) => name),
                {
                    synonyms: shortNames,
                    expectation: 'one of your paid leave types. Add it in Settings first.',
                },
            ),
        },
        balance: {
            ...balanceField,
            label: 'Balance',
            headings: [
                ...BALANCE_HEADINGS,
                'Leave balance',
                'Balance days',
                'Opening balance',
                'Days',
            ],
        },
        ...mapTypes(({ id, name }) => ({
            ...balanceField,
            label: name,
            headings: listTypeHeadings([name, ...shortNames[id]]),
            example: '7.5 (the days left)',
        })),
    };
}

const FIELDS_BY_KIND = {
    employees: EMPLOYEE_FIELDS,
    salaries: SALARY_REVISION_FIELDS,
    taxOpenings: TAX_OPENING_FIELDS,
    loans: LOAN_FIELDS,
    holidays: HOLIDAY_FIELDS,
    payItems: PAY_ITEM_FIELDS,
};

/** `leaveTypes` are the company's paid ones, as `{ id, name }`. */
export function getImportFields({ kind, leaveTypes }) {
    return kind === 'leaveBalances' ? createLeaveBalanceFields(leaveTypes) : FIELDS_BY_KIND[kind];
}
