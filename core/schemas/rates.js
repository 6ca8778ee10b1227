import { z } from 'zod';
import { COMPONENT_LABELS, PT_BASIS_LABELS, RATE_KIND_LABELS } from '../payroll/labels.js';
import { RENT_CITY_LABELS } from '../rates/income-tax-tables.js';
import {
    dateField,
    listQuerySchema,
    makeOptional,
    reasonField,
    rupeesField,
    stateField,
    createTextField,
    versionSchema,
    createIntegerField,
} from './fields.js';

const MAX_SLAB_COUNT = 20;
const PERCENT_MESSAGE = 'Enter a rate from 0 to 100%';

const percentField = z
    .number(PERCENT_MESSAGE)
    .min(0, PERCENT_MESSAGE)
    .max(100, PERCENT_MESSAGE)
    .multipleOf(0.01, 'Use at most two decimal places');
const monthNumberField = z.int('Choose a month').min(1, 'Choose a month').max(12, 'Choose a month');

function isAscending(values) {
    return values.every((value, index) => index === 0 || value > values[index - 1]);
}

function createSlabsField(shape) {
    return z
        .array(z.object({ upTo: makeOptional(rupeesField), ...shape }))
        .max(MAX_SLAB_COUNT, `Use at most ${MAX_SLAB_COUNT} slabs`)
        .refine(
            (slabs) => isAscending(slabs.map(({ upTo }) => upTo ?? Infinity)),
            'Each slab must end above the one before it',
        )
        .refine(
            (slabs) => slabs[slabs.length - 1]?.upTo == null,
            'Leave the last slab without an upper limit',
        );
}

const ptSlabsField = createSlabsField({
    amount: rupeesField,
    specialAmount: makeOptional(rupeesField),
});

const regimeSchema = z.object({
    slabs: createSlabsField({ ratePct: percentField }).min(2, 'Give at least two slabs'),
    standardDeduction: rupeesField,
    rebateIncomeLimit: rupeesField,
    maxRebate: rupeesField,
    surcharges: z
        .array(z.object({ above: rupeesField, ratePct: percentField }))
        .max(MAX_SLAB_COUNT)
        .refine(
            (bands) => isAscending(bands.map(({ above }) => above)),
            'Each band must start above the one before it',
        ),
});

const wageComponentsField = z
    .array(z.enum(Object.keys(COMPONENT_LABELS)))
    .max(3)
    .refine((components) => components.includes('basic'), 'Basic always counts as wages')
    .refine(
        (components) => new Set(components).size === components.length,
        'Name each component once',
    );

/** The `parameters` of each kind of table. Amounts are rupees. */
const RATE_PARAMETER_SCHEMAS = {
    pf: z
        .object({
            ceiling: rupeesField,
            employeePct: percentField,
            employerPct: percentField,
            epsPct: percentField,
            epsEndAge: createIntegerField(0, 100),
            edliPct: percentField,
            adminPct: percentField,
            minAdminCharge: rupeesField,
        })
        .refine(({ epsPct, employerPct }) => epsPct <= employerPct, {
            path: ['epsPct'],
            error: 'The pension share can’t exceed the employer’s share',
        }),
    esi: z.object({
        wageLimit: rupeesField,
        disabilityWageLimit: rupeesField,
        employeePct: percentField,
        employerPct: percentField,
        exemptDailyWage: rupeesField,
    }),
    pt: z
        .object({
            basis: z.enum(Object.keys(PT_BASIS_LABELS), 'Choose what the tax is judged on'),
            slabs: ptSlabsField,
            femaleSlabs: ptSlabsField.nullish(),
            specialMonth: makeOptional(monthNumberField),
            collectionMonths: z.array(monthNumberField).max(12).nullish(),
            exemptFromAge: makeOptional(createIntegerField(0, 100)),
        })
        .refine(({ basis, slabs }) => basis === 'none' || slabs.length > 0, {
            path: ['slabs'],
            error: 'Give at least one slab',
        })
        .refine(
            ({ basis, collectionMonths }) => basis !== 'halfYear' || collectionMonths?.length === 2,
            { path: ['collectionMonths'], error: 'Choose one month in each half of the year' },
        ),
    tax: z.object({
        new: regimeSchema,
        old: regimeSchema,
        cessPct: percentField,
        noPanPct: percentField,
        nilLimitFromAge60: rupeesField,
        nilLimitFromAge80: rupeesField,
        maxInvestments: rupeesField,
        maxNps: rupeesField,
        maxHealthInsurance: rupeesField,
        maxSeniorHealthInsurance: rupeesField,
        maxHomeLoanInterest: rupeesField,
        metroCities: z
            .array(z.enum(Object.keys(RENT_CITY_LABELS)))
            .max(Object.keys(RENT_CITY_LABELS).length),
    }),
    wages: z.object({ components: wageComponentsField, minSharePct: percentField }),
    exit: z.object({
        gratuityDaysPerYear: createIntegerField(0, 60),
        gratuityMinYears: createIntegerField(0, 10),
        maxGratuity: rupeesField,
        maxTaxFreeEncashment: rupeesField,
    }),
};

const rateKindField = z.enum(Object.keys(RATE_KIND_LABELS), 'Choose a kind of table');
const sourceField = createTextField('Say where these rates come from', 300);

/** The schema of a new table of one `kind`. */
export function createRateTableSchema(kind) {
    return z.object({
        kind: z.literal(kind),
        state: kind === 'pt' ? stateField : z.null().optional(),
        effectiveFrom: dateField,
        parameters: RATE_PARAMETER_SCHEMAS[kind],
        source: sourceField,
    });
}

export const rateTableSchema = z.discriminatedUnion(
    'kind',
    rateKindField.options.map(createRateTableSchema),
    'Choose a kind of table',
);

/** `parameters` is replaced whole, and is checked against the table's kind. */
export const rateTableChangesSchema = versionSchema.extend({
    effectiveFrom: dateField.optional(),
    parameters: z.looseObject({}).optional(),
    source: sourceField.optional(),
});

export const rateTableListQuerySchema = listQuerySchema.extend({
    kind: rateKindField.optional(),
    state: stateField.optional(),
});

export const applyRateUpdateSchema = versionSchema.extend({
    raisesArrears: z.boolean().default(false),
    // For wage-code-2025 only.
    components: wageComponentsField.optional(),
});

export const declineRateUpdateSchema = versionSchema.extend({ reason: makeOptional(reasonField) });

export const rateUpdateListQuerySchema = listQuerySchema.extend({
    status: z.enum(['open', 'applied', 'declined']).optional(),
});
