import { z } from 'zod';
import {
    dateField,
    fileKeyField,
    flagField,
    idField,
    listQuerySchema,
    optionalField,
    textField,
    toPatchSchema,
} from './fields.js';

const ownerTypeField = z.enum(['employee', 'company'], 'Use employee or company');

export const documentDetailsSchema = z.object({
    title: textField('Enter a title'),
    expiresOn: optionalField(dateField),
    isEmployeeFacing: z.boolean().default(false),
    isSharedWithManager: z.boolean().default(false),
});

export const newDocumentSchema = documentDetailsSchema
    .extend({
        ownerType: ownerTypeField,
        ownerId: optionalField(idField()),
        fileKey: fileKeyField,
    })
    .refine(({ ownerType, ownerId }) => ownerType === 'company' || Boolean(ownerId), {
        path: ['ownerId'],
        message: 'Choose an employee from the list',
    });

export const documentChangesSchema = toPatchSchema(documentDetailsSchema);

export const documentListSchema = listQuerySchema.extend({
    ownerType: ownerTypeField.optional(),
    ownerId: idField().optional(),
    needsRenewal: flagField.optional(),
    sort: z.enum(['newest', 'oldest', 'title']).default('newest'),
});

export const previewQuerySchema = z.object({
    page: z.coerce.number().int().min(1).max(10_000).default(1),
});
