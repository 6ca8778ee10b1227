import { z } from 'zod';
import {
    dateField,
    idField,
    listQuerySchema,
    optionalField,
    positiveRupeesField,
    textField,
} from './fields.js';

/** The employee app's payload. The receipt is the request's attachment. */
export const claimRequestSchema = z.object({
    category: textField('Choose a category', 60),
    amount: positiveRupeesField,
    spentOn: optionalField(dateField),
    note: optionalField(textField('Say what it was for', 300)),
});

export const claimSchema = z.object({
    employeeId: idField('Choose an employee'),
    ...claimRequestSchema.shape,
    receiptKey: idField('Attach the receipt'),
});

export const claimListQuerySchema = listQuerySchema.extend({
    status: z.enum(['pending', 'approved', 'rejected', 'paid']).optional(),
    employeeId: idField().optional(),
    runId: idField().optional(),
});
