import { z } from 'zod';
import { REGIME_LABELS } from '../payroll/labels.js';
import { RENT_CITY_LABELS } from '../rates/income-tax-tables.js';
import { financialYearField, makeOptional, rupeesField, versionField } from './fields.js';

/** Yearly amounts. They count under the old regime only, each up to its legal limit. */
const declarationsSchema = z.object({
    rentAnnual: makeOptional(rupeesField),
    rentCity: makeOptional(z.enum(Object.keys(RENT_CITY_LABELS), 'Choose a city')),
    investments: makeOptional(rupeesField),
    nps: makeOptional(rupeesField),
    healthInsurance: makeOptional(rupeesField),
    parentsHealthInsurance: makeOptional(rupeesField),
    areParentsSenior: z.boolean().optional(),
    homeLoanInterest: makeOptional(rupeesField),
});

export const earlierPaySchema = z
    .object({ salary: rupeesField, tds: rupeesField })
    .refine(({ salary, tds }) => tds <= salary, {
        path: ['tds'],
        error: 'The tax can’t be more than the salary',
    });

/** A part that is left out keeps its value, and null clears it. */
export const taxYearSchema = z.object({
    version: versionField.optional(),
    regime: z.enum(Object.keys(REGIME_LABELS), 'Choose a regime'),
    declarations: declarationsSchema.nullish(),
    opening: earlierPaySchema.nullish(),
    previousEmployer: earlierPaySchema.nullish(),
});

export const taxDeclarationSchema = taxYearSchema
    .omit({ version: true, opening: true })
    .extend({ financialYear: financialYearField.optional() });
