import { z } from 'zod';
import {
    createIdField,
    listQuerySchema,
    monthField,
    makeOptional,
    positiveRupeesField,
    reasonField,
    createTextField,
    versionSchema,
} from './fields.js';

const LOAN_STATUSES = ['requested', 'approved', 'active', 'closed', 'rejected'];
const RATE_MESSAGE = 'Enter a yearly rate from 0 to 60%';
const TENURE_MESSAGE = 'Enter a whole number of months from 1 to 360';

export const loanTermsSchema = z.object({
    ratePct: z
        .number(RATE_MESSAGE)
        .min(0, RATE_MESSAGE)
        .max(60, RATE_MESSAGE)
        .multipleOf(0.01, 'Use at most two decimal places'),
    tenureMonths: z.int(TENURE_MESSAGE).min(1, TENURE_MESSAGE).max(360, TENURE_MESSAGE),
});

export const loanSchema = z.object({
    employeeId: createIdField('Choose an employee'),
    principal: positiveRupeesField,
    ...loanTermsSchema.shape,
    purpose: makeOptional(createTextField('Enter the purpose', 200)),
});

/** The employee app's payload. The approver sets the rate. */
export const loanRequestSchema = loanSchema.omit({ employeeId: true, ratePct: true });

export const loanApprovalSchema = versionSchema.extend(loanTermsSchema.partial().shape);
export const disbursementSchema = z.object({ firstEmiMonth: monthField });
export const prepaymentSchema = z.object({ amount: positiveRupeesField });
export const emiMonthSchema = z.object({ month: monthField, reason: makeOptional(reasonField) });

export const loanListQuerySchema = listQuerySchema.extend({
    status: z.enum(LOAN_STATUSES).optional(),
    employeeId: createIdField().optional(),
});
