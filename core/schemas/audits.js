import { z } from 'zod';
import { dateField, flagField, createIdField, listQuerySchema, createTextField } from './fields.js';

export const AUDIT_KIND_LABELS = { dataQuality: 'Data quality', compliance: 'Compliance' };

const kindField = z.enum(Object.keys(AUDIT_KIND_LABELS), 'Choose dataQuality or compliance');
const ruleIdField = createTextField('Choose a check', 60);

export const auditSchema = z.object({ kind: kindField });

export const auditListQuerySchema = listQuerySchema.extend({ kind: kindField.optional() });

export const findingListQuerySchema = listQuerySchema.extend({
    auditId: createIdField().optional(),
    ruleId: ruleIdField.optional(),
    assigneeId: createIdField().optional(),
    fixed: flagField.optional(),
});

export const assignmentSchema = z.object({
    assigneeId: createIdField('Choose who will fix it'),
    due: dateField,
});

export const ruleAssignmentSchema = assignmentSchema.extend({ ruleId: ruleIdField });
