import { z } from 'zod';
import { idField, listQuerySchema } from './fields.js';

/** Without `employeeId`, the request is for the caller's own account. */
export const deletionRequestSchema = z.object({
    employeeId: idField('Choose an employee').optional(),
});

export const deletionRequestListQuerySchema = listQuerySchema.extend({
    userId: idField().optional(),
    status: z.enum(['received', 'done']).optional(),
});
