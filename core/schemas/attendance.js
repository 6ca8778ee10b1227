import { z } from 'zod';
import { latitudeField, longitudeField } from './company.js';
import {
    dateField,
    createIdField,
    instantField,
    listQuerySchema,
    monthField,
    makeOptional,
    reasonField,
    reasonSchema,
    timeField,
} from './fields.js';

export const punchSchema = z
    .object({
        at: instantField,
        direction: z.enum(['in', 'out'], 'The direction is “in” or “out”'),
        lat: latitudeField.nullable().default(null),
        lng: longitudeField.nullable().default(null),
    })
    .refine(
        ({ lat, lng }) => (lat === null) === (lng === null),
        'Give both latitude and longitude, or neither',
    );

export const dayListQuerySchema = listQuerySchema.extend({
    date: dateField.regex(/^20/, 'Choose a date from 2000 on').optional(),
    departmentId: createIdField().optional(),
    employeeId: createIdField().optional(),
    filter: z.enum(['flagged', 'onTime', 'late', 'outside', 'absent', 'onLeave']).optional(),
});

export const employeeMonthQuerySchema = z.object({ month: monthField });

export const departmentMonthQuerySchema = listQuerySchema.extend({
    month: monthField,
    departmentId: createIdField().optional(),
});

/** A time that is left out stays as it is, and null removes it. */
export const correctionSchema = reasonSchema.extend({
    inAt: makeOptional(instantField),
    outAt: makeOptional(instantField),
});

/** The form picks times of day, which the app then places on the record's date. */
export const correctionFormSchema = z.object({
    inAt: timeField.nullable(),
    outAt: timeField.nullable(),
    reason: reasonField,
});
