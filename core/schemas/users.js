import { z } from 'zod';
import { ALL_ROLES } from '../roles.js';
import {
    emailField,
    createIdField,
    listQuerySchema,
    makeOptional,
    createTextField,
} from './fields.js';

const roleField = z.enum(ALL_ROLES, 'Choose a role');

export const userSchema = z.object({
    name: createTextField('Enter their name'),
    email: emailField,
    role: roleField,
    departmentId: makeOptional(createIdField()),
    employeeId: makeOptional(createIdField()),
});

export const userListQuerySchema = listQuerySchema.extend({
    role: roleField.optional(),
    // Any of several, separated by commas.
    roles: z
        .string()
        .max(100)
        .transform((roles) => roles.split(','))
        .pipe(z.array(roleField))
        .optional(),
    departmentId: createIdField().optional(),
    status: z.enum(['active', 'suspended']).optional(),
});
