import { z } from 'zod';
import { createIdField, listQuerySchema } from './fields.js';

/** Without `employeeId`, the request is for the caller's own account. */
export const deletionRequestSchema = z.object({
    employeeId: createIdField('Choose an employee').optional(),
});

export const deletionRequestListQuerySchema = listQuerySchema.extend({
    userId: createIdField().optional(),
    status: z.enum(['received', 'done']).optional(),
});
