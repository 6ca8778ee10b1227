import { z } from 'zod';
import { PIP_PROGRESS_LABELS } from '../pips.js';
import {
    dateField,
    flagField,
    createIdField,
    listQuerySchema,
    reasonField,
    createTextField,
} from './fields.js';

export const pipTermsSchema = z.object({
    start: dateField,
    end: dateField,
    goals: createTextField('Write the goals to be met', 5_000),
});

export const pipSchema = pipTermsSchema.extend({ employeeId: createIdField('Choose an employee') });

export const checkInSchema = z.object({
    date: dateField,
    progress: z.enum(Object.keys(PIP_PROGRESS_LABELS), 'Choose how it is going'),
    note: createTextField('Note what you discussed', 2_000),
});

export const pipExtensionSchema = z.object({ end: dateField, reason: reasonField });

export const pipOutcomeSchema = z.object({
    outcome: z.enum(['passed', 'failed'], 'Choose the outcome'),
    reason: reasonField,
});

export const pipListQuerySchema = listQuerySchema.extend({
    employeeId: createIdField().optional(),
    status: z.enum(['active', 'extended', 'passed', 'failed']).optional(),
    isRunning: flagField.optional(),
});
