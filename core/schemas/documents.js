import { z } from 'zod';
import {
    dateField,
    fileKeyField,
    flagField,
    createIdField,
    listQuerySchema,
    makeOptional,
    createTextField,
    toPatchSchema,
} from './fields.js';

const ownerTypeField = z.enum(['employee', 'company'], 'Use employee or company');

export const documentDetailsSchema = z.object({
    title: createTextField('Enter a title'),
    expiresOn: makeOptional(dateField),
    isEmployeeFacing: z.boolean().default(false),
    isSharedWithManager: z.boolean().default(false),
});

export const newDocumentSchema = documentDetailsSchema
    .extend({
        ownerType: ownerTypeField,
        ownerId: makeOptional(createIdField()),
        fileKey: fileKeyField,
    })
    .refine(({ ownerType, ownerId }) => ownerType === 'company' || Boolean(ownerId), {
        path: ['ownerId'],
        message: 'Choose an employee from the list',
    });

export const documentChangesSchema = toPatchSchema(documentDetailsSchema);

export const documentListSchema = listQuerySchema.extend({
    ownerType: ownerTypeField.optional(),
    ownerId: createIdField().optional(),
    needsRenewal: flagField.optional(),
    sort: z.enum(['newest', 'oldest', 'title']).default('newest'),
});

export const previewQuerySchema = z.object({
    page: z.coerce.number().int().min(1).max(10_000).default(1),
});
