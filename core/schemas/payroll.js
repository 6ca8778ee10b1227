import { z } from 'zod';
import { formatMonth } from '../format.js';
import {
    CAUSE_LABELS,
    LINE_STATUSES,
    PAY_ITEM_KIND_LABELS,
    REVIEW_LABELS,
    RUN_STATUS_LABELS,
    WAY_OUT_LABELS,
} from '../payroll/labels.js';
import { EARLIEST_RUN_MONTH } from '../rates/starting-tables.js';
import {
    createIdField,
    listQuerySchema,
    monthField,
    makeOptional,
    positiveRupeesField,
    reasonField,
    createTextField,
    versionSchema,
} from './fields.js';

const MAX_ADJUSTMENT_COUNT = 20;

export const runMonthSchema = z.object({
    month: monthField.refine(
        (month) => month >= EARLIEST_RUN_MONTH,
        `Choose ${formatMonth(EARLIEST_RUN_MONTH)} or a later month`,
    ),
});

export const runListQuerySchema = listQuerySchema.extend({
    status: z.enum(Object.keys(RUN_STATUS_LABELS)).optional(),
    month: monthField.optional(),
});

export const lineListQuerySchema = listQuerySchema.extend({
    flag: z.enum([...LINE_STATUSES, 'changed']).optional(),
    cause: z.enum(Object.keys(CAUSE_LABELS)).optional(),
    review: z.enum(Object.keys(REVIEW_LABELS)).optional(),
    bank: z
        .string()
        .regex(/^([A-Z]{4}|none)$/, 'Give the first four letters of an IFSC')
        .optional(),
    departmentId: createIdField().optional(),
    employeeId: createIdField().optional(),
});

export const adjustmentSchema = z.object({
    kind: z.enum(Object.keys(PAY_ITEM_KIND_LABELS), 'Choose earning or deduction'),
    amount: positiveRupeesField,
    reason: createTextField('Say what it is for'),
});

export const lineChangesSchema = versionSchema
    .extend({
        held: z.boolean().optional(),
        holdReason: makeOptional(reasonField),
        adjustments: z
            .array(adjustmentSchema)
            .max(
                MAX_ADJUSTMENT_COUNT,
                `A line can have at most ${MAX_ADJUSTMENT_COUNT} adjustments`,
            )
            .optional(),
        // Null withdraws an earlier choice to carry forward or to record no pay.
        wayOut: z.enum(Object.keys(WAY_OUT_LABELS)).nullish(),
        reason: makeOptional(reasonField),
    })
    .refine(({ wayOut, reason }) => !wayOut || reason, {
        path: ['reason'],
        error: 'Give a reason',
    });

export const payItemSchema = adjustmentSchema.extend({
    employeeId: createIdField('Choose an employee'),
    firstMonth: monthField,
    isRecurring: z.boolean().default(false),
    lastMonth: makeOptional(monthField),
});

export const payItemEndSchema = versionSchema.extend({ lastMonth: monthField.nullable() });

export const payItemListQuerySchema = listQuerySchema.extend({
    employeeId: createIdField().optional(),
    month: monthField.optional(),
});
