import { z } from 'zod';
import {
    dateField,
    createIdField,
    listQuerySchema,
    makeOptional,
    positiveRupeesField,
    createTextField,
} from './fields.js';

/** The employee app's payload. The receipt is the request's attachment. */
export const claimRequestSchema = z.object({
    category: createTextField('Choose a category', 60),
    amount: positiveRupeesField,
    spentOn: makeOptional(dateField),
    note: makeOptional(createTextField('Say what it was for', 300)),
});

export const claimSchema = z.object({
    employeeId: createIdField('Choose an employee'),
    ...claimRequestSchema.shape,
    receiptKey: createIdField('Attach the receipt'),
});

export const claimListQuerySchema = listQuerySchema.extend({
    status: z.enum(['pending', 'approved', 'rejected', 'paid']).optional(),
    employeeId: createIdField().optional(),
    runId: createIdField().optional(),
});
