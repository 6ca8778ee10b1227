import { z } from 'zod';
import { flagField, createIdField, listQuerySchema, createTextField } from './fields.js';

export const policySchema = z.object({
    title: createTextField('Enter a title'),
    bodyMd: createTextField('Write the policy', 50_000),
});

export const policyListQuerySchema = listQuerySchema.extend({
    status: z.enum(['draft', 'published', 'archived']).optional(),
    // True selects first drafts, and policies whose next version is in draft.
    hasDraft: flagField.optional(),
});

export const editionParameter = z.coerce.number().pipe(z.int32().min(1));

export const policyAckSchema = z.object({
    policyId: createIdField('Choose a policy'),
    // The published version that the employee read. The default is the current one.
    version: z.int32().min(1).optional(),
});
