// The parameters of each kind of rate table, for both its read-only card and its form.
// A field's `type` is money, percent, number, choice, choices or slabs.
import { formatShortMonth } from '@mohar/core/format.js';
import { getMonthNumber, listMonths } from '@mohar/core/dates.js';
import { COMPONENT_LABELS, PT_BASIS_LABELS, REGIME_LABELS } from '@mohar/core/payroll/labels.js';
import { RENT_CITY_LABELS } from '@mohar/core/rates/income-tax-tables.js';
import { toOptions } from '../../components/form/index.js';

export const MONTH_OPTIONS = listMonths('2000-04', '2001-03').map((month) => ({
    value: getMonthNumber(month),
    label: formatShortMonth(month),
}));

function defineField(type, name, label, extra) {
    return { type, name, label, ...extra };
}

const UP_TO_COLUMN = defineField('money', 'upTo', 'Up to', { placeholder: 'No limit' });
const RATE_COLUMN = defineField('percent', 'ratePct', 'Rate');
const PT_COLUMNS = [
    UP_TO_COLUMN,
    defineField('money', 'amount', 'Tax'),
    defineField('money', 'specialAmount', 'Special month', { placeholder: 'Same' }),
];

function defineRegimeSection(regime) {
    const surchargeColumns = [defineField('money', 'above', 'Above'), RATE_COLUMN];
    return {
        title: REGIME_LABELS[regime],
        fields: [
            defineField('money', `${regime}.standardDeduction`, 'Standard deduction'),
            defineField('money', `${regime}.rebateIncomeLimit`, 'Rebate up to an income of'),
            defineField('money', `${regime}.maxRebate`, 'Largest rebate'),
            defineField('slabs', `${regime}.slabs`, 'Slabs', {
                columns: [UP_TO_COLUMN, RATE_COLUMN],
            }),
            defineField('slabs', `${regime}.surcharges`, 'Surcharge', {
                columns: surchargeColumns,
            }),
        ],
    };
}

const PF_FIELDS = [
    defineField('money', 'ceiling', 'Wage ceiling'),
    defineField('percent', 'employeePct', 'Employee’s share'),
    defineField('percent', 'employerPct', 'Employer’s share'),
    defineField('percent', 'epsPct', 'Of which pension (EPS)'),
    defineField('number', 'epsEndAge', 'Pension share ends at age'),
    defineField('percent', 'edliPct', 'Insurance (EDLI)'),
    defineField('percent', 'adminPct', 'Admin charge'),
    defineField('money', 'minAdminCharge', 'Least admin charge a month'),
];

const ESI_FIELDS = [
    defineField('money', 'wageLimit', 'Covers monthly wages up to'),
    defineField('money', 'disabilityWageLimit', 'With a disability, up to'),
    defineField('percent', 'employeePct', 'Employee’s share'),
    defineField('percent', 'employerPct', 'Employer’s share'),
    defineField('money', 'exemptDailyWage', 'No employee’s share up to, a day'),
];

const PT_FIELDS = [
    defineField('choice', 'basis', 'Judged on', { options: toOptions(PT_BASIS_LABELS) }),
    defineField('slabs', 'slabs', 'Slabs', { columns: PT_COLUMNS }),
    defineField('slabs', 'femaleSlabs', 'Slabs for women', {
        columns: PT_COLUMNS,
        isOptional: true,
    }),
    defineField('choice', 'specialMonth', 'Special month', {
        options: MONTH_OPTIONS,
        isOptional: true,
        hint: 'The one month in which a different amount is taken.',
    }),
    defineField('choices', 'collectionMonths', 'Taken only in', {
        options: MONTH_OPTIONS,
        isOptional: true,
        hint: 'Choose none if it is taken every month.',
    }),
    defineField('number', 'exemptFromAge', 'No tax from age', { isOptional: true }),
];

const TAX_SECTIONS = [
    defineRegimeSection('new'),
    defineRegimeSection('old'),
    {
        title: 'Old regime’s limits',
        fields: [
            defineField('money', 'nilLimitFromAge60', 'Nil slab from age 60'),
            defineField('money', 'nilLimitFromAge80', 'Nil slab from age 80'),
            defineField('money', 'maxInvestments', 'Investments'),
            defineField('money', 'maxNps', 'Own NPS'),
            defineField('money', 'maxHealthInsurance', 'Health insurance'),
            defineField('money', 'maxSeniorHealthInsurance', 'Health insurance for seniors'),
            defineField('money', 'maxHomeLoanInterest', 'Home-loan interest'),
            defineField('choices', 'metroCities', 'HRA at 50% in', {
                options: toOptions(RENT_CITY_LABELS),
            }),
        ],
    },
    {
        title: 'Both regimes',
        fields: [
            defineField('percent', 'cessPct', 'Cess'),
            defineField('percent', 'noPanPct', 'Least rate with no PAN'),
        ],
    },
];

const WAGES_FIELDS = [
    defineField('choices', 'components', 'Counts as wages', {
        options: toOptions(COMPONENT_LABELS),
    }),
    defineField('percent', 'minSharePct', 'Least share of all pay'),
];

const EXIT_FIELDS = [
    defineField('number', 'gratuityDaysPerYear', 'Days of gratuity for each year'),
    defineField('number', 'gratuityMinYears', 'Years before gratuity is due'),
    defineField('money', 'maxGratuity', 'Largest gratuity'),
    defineField('money', 'maxTaxFreeEncashment', 'Tax-free leave encashment'),
];

export const RATE_SECTIONS = {
    pf: [{ fields: PF_FIELDS }],
    esi: [{ fields: ESI_FIELDS }],
    pt: [{ fields: PT_FIELDS }],
    tax: TAX_SECTIONS,
    wages: [{ fields: WAGES_FIELDS }],
    exit: [{ fields: EXIT_FIELDS }],
};
