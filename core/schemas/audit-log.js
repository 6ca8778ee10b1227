import { z } from 'zod';
import { dateField, flagField, createIdField, listQuerySchema } from './fields.js';

const nameField = z.string().max(100).optional();

export const auditLogQuerySchema = listQuerySchema.extend({
    entity: nameField,
    entityId: nameField,
    action: nameField,
    actorId: createIdField().optional(),
    employeeId: createIdField().optional(),
    from: dateField.optional(),
    to: dateField.optional(),
    includePunches: flagField.default(true),
});

export const auditLogExportSchema = auditLogQuerySchema.omit({ limit: true, cursor: true });

/** A checkpoint's text is `<company id>:<sequence>:<MAC>`. */
export const checkpointField = z
    .string()
    .trim()
    .regex(
        /^[\da-f-]{36}:\d{1,15}:[\da-f]{8}-[\da-f]{64}$/,
        'Give a checkpoint exactly as an earlier check printed it',
    )
    .transform((text) => {
        const [companyId, sequence, mac] = text.split(':');
        return { companyId, sequence: Number(sequence), mac };
    });

export const verificationQuerySchema = z.object({ checkpoint: checkpointField.optional() });
