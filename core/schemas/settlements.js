import { z } from 'zod';
import { SETTLEMENT_STATUS_LABELS } from '../payroll/labels.js';
import {
    dateField,
    createIdField,
    listQuerySchema,
    makeOptional,
    positiveRupeesField,
    createTextField,
    versionSchema,
} from './fields.js';

const DAYS_MESSAGE = 'Enter a number of days from 0 to 365';

export const settlementTermsSchema = z.object({
    // The default is all of the encashable balance.
    encashedDays: makeOptional(
        z
            .number(DAYS_MESSAGE)
            .min(0, DAYS_MESSAGE)
            .max(365, DAYS_MESSAGE)
            .multipleOf(0.01, 'Use at most two decimal places'),
    ),
    noticeShortfallDays: makeOptional(
        z.int(DAYS_MESSAGE).min(0, DAYS_MESSAGE).max(365, DAYS_MESSAGE),
    ),
});

export const newSettlementSchema = settlementTermsSchema.extend({
    employeeId: createIdField('Choose an employee'),
});

export const settlementComputeSchema = versionSchema.extend(settlementTermsSchema.shape);

export const settlementPaymentSchema = z.object({
    paidOn: dateField,
    paymentReference: makeOptional(createTextField('Enter the bank’s reference', 60)),
});

export const settlementRepaymentSchema = settlementPaymentSchema
    .omit({ paidOn: true })
    .extend({ amount: positiveRupeesField });

/** `joinDate` selects an earlier employment of someone who was rehired. */
export const employeeSettlementQuerySchema = z.object({ joinDate: dateField.optional() });

export const settlementListQuerySchema = listQuerySchema.extend({
    status: z.enum(Object.keys(SETTLEMENT_STATUS_LABELS)).optional(),
    employeeId: createIdField().optional(),
});
