import { z } from 'zod';
import { roundDays } from '../leave/entitlement.js';
import { yearField } from './calendar.js';
import {
    dateField,
    flagField,
    createIdField,
    listQuerySchema,
    monthField,
    makeOptional,
    reasonField,
    createTextField,
    versionSchema,
} from './fields.js';

const MAX_DAYS = 366;
const DAYS_MESSAGE = `Enter a number of days from 0 to ${MAX_DAYS}`;

const daysField = z
    .number(DAYS_MESSAGE)
    .min(0, DAYS_MESSAGE)
    .max(MAX_DAYS, DAYS_MESSAGE)
    .refine((days) => roundDays(days) === days, 'Use at most two decimal places');

export const leaveTypeSchema = z.object({
    name: createTextField('Enter the leave type’s name', 60),
    paid: z.boolean().default(true),
    annualQuota: daysField,
    carryForwardMax: daysField,
    accrual: z.enum(['yearly', 'monthly'], 'Choose yearly or monthly').default('yearly'),
    // The default is true for a type that carries forward.
    encashable: z.boolean().optional(),
});

/** The payload of the employee app's `leave` request. */
export const ownLeaveRequestSchema = z.object({
    leaveTypeId: createIdField('Choose a leave type'),
    from: dateField,
    to: dateField,
    halfDay: z.boolean('Say whether this is a half day').default(false),
    note: makeOptional(createTextField('Enter a note', 500)),
});

export const ownLeaveCancelSchema = z.object({
    leaveRequestId: createIdField('Choose the leave to cancel'),
    reason: makeOptional(reasonField),
});

export const leaveRequestSchema = z.object({
    employeeId: createIdField('Choose an employee'),
    ...ownLeaveRequestSchema.shape,
});

export const leavePreviewQuerySchema = leaveRequestSchema
    .omit({ note: true })
    .extend({ halfDay: flagField.default(false), id: createIdField().optional() });

export const leaveOverrideSchema = z.object({
    overrideMode: z
        .enum(['negative', 'unpaid'], 'Choose how to count the extra days')
        .default('negative'),
    overrideReason: reasonField,
});

export const leaveApprovalSchema = versionSchema.extend({
    ...leaveOverrideSchema.shape,
    overrideReason: makeOptional(reasonField),
    // The override is refused if the request has become short by more than this.
    seenShortDays: daysField.optional(),
});

export const leaveRequestListQuerySchema = listQuerySchema.extend({
    // 'decided' is every status but pending.
    status: z.enum(['pending', 'approved', 'rejected', 'cancelled', 'decided']).optional(),
    employeeId: createIdField().optional(),
    departmentId: createIdField().optional(),
    leaveTypeId: createIdField().optional(),
    // Keeps the pending and approved requests that have this working day.
    date: dateField.optional(),
    canDecide: flagField.optional(),
});

export const leaveCalendarQuerySchema = z.object({
    month: monthField,
    departmentId: createIdField().optional(),
});

export const leaveYearQuerySchema = z.object({ year: yearField.optional() });

export const leaveLedgerQuerySchema = leaveYearQuerySchema.extend({ leaveTypeId: createIdField() });

export const leaveBalanceListQuerySchema = listQuerySchema.extend({
    ...leaveYearQuerySchema.shape,
    departmentId: createIdField().optional(),
});

export const leaveAdjustmentSchema = z.object({
    leaveTypeId: createIdField('Choose a leave type'),
    year: yearField,
    change: z.enum(['add', 'remove', 'encash'], 'Choose add, remove or encash'),
    days: daysField.gt(0, 'Enter more than 0 days'),
    reason: reasonField,
});
