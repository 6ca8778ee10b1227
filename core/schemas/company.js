import { z } from 'zod';
import {
    emailField,
    createIdField,
    makeOptional,
    rupeesField,
    stateField,
    createTextField,
    timeField,
} from './fields.js';

const LOCK_DAY_MESSAGE = 'Choose a day from 1 to 31';
const RADIUS_MESSAGE = 'Enter a distance from 20 to 10,000 metres';

export const workWeekSchema = z.object({
    // 1 is Monday and 7 is Sunday.
    offWeekdays: z.array(z.int().min(1).max(7)).max(6, 'Keep at least one working day'),
    // [2, 4] means that the second and fourth Saturday of each month are off.
    offSaturdays: z.array(z.int().min(1).max(5)).max(5).default([]),
});

export const companySchema = z.object({
    name: createTextField('Enter the company’s name'),
    state: stateField,
    address: makeOptional(createTextField('Enter the address', 300)),
    payrollLockDay: z.int(LOCK_DAY_MESSAGE).min(1, LOCK_DAY_MESSAGE).max(31, LOCK_DAY_MESSAGE),
    approvalThresholdInr: rupeesField,
    ctcIncludesEmployerContributions: z.boolean('Choose yes or no'),
    workWeek: workWeekSchema,
});

export const companyDetailsSchema = companySchema
    .omit({ approvalThresholdInr: true, workWeek: true })
    .partial({ ctcIncludesEmployerContributions: true });

export const newCompanySchema = companySchema.pick({ name: true, state: true }).extend({
    hrName: createTextField('Enter the HR admin’s name'),
    hrEmail: emailField,
});

export const departmentSchema = z.object({
    name: createTextField('Enter the department’s name', 80),
    headUserId: makeOptional(createIdField()),
});

function createCoordinateField(label, limit) {
    const message = `Enter a ${label} from −${limit} to ${limit}`;
    return z.number(message).min(-limit, message).max(limit, message);
}

export const latitudeField = createCoordinateField('latitude', 90);
export const longitudeField = createCoordinateField('longitude', 180);

export const officeSchema = z.object({
    name: createTextField('Enter the office’s name', 80),
    state: stateField,
    lat: makeOptional(latitudeField),
    lng: makeOptional(longitudeField),
    lateAfter: timeField.default('10:15'),
    geofenceRadiusMetres: z
        .int(RADIUS_MESSAGE)
        .min(20, RADIUS_MESSAGE)
        .max(10_000, RADIUS_MESSAGE)
        .default(200),
    workWeek: workWeekSchema.nullish(),
});
