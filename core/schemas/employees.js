import { z } from 'zod';
import {
    dateField,
    emailField,
    identifierField,
    idField,
    listQuerySchema,
    optionalField,
    positiveRupeesField,
    reasonField,
    rupeesField,
    stateField,
    textField,
    versionSchema,
} from './fields.js';

export const EXIT_KIND_LABELS = {
    resigned: 'Resigned',
    retired: 'Retired',
    termEnded: 'Fixed term ended',
    retrenched: 'Retrenched',
    dismissed: 'Dismissed',
    disabled: 'Disablement',
    died: 'Died',
};

const VOLUNTARY_PF_MESSAGE = 'Enter a share from 0 to 88%';

export const salaryAmountsSchema = z.object({
    ctcAnnual: positiveRupeesField,
    basicMonthly: positiveRupeesField,
    hraMonthly: optionalField(rupeesField),
    allowanceMonthly: optionalField(rupeesField),
});

export const salarySchema = salaryAmountsSchema.extend({ effectiveFrom: dateField });

export const employeeProfileSchema = z.object({
    code: textField('Enter an employee code', 30),
    name: textField('Enter their name'),
    email: optionalField(emailField),
    phone: optionalField(textField('Enter a phone number', 20)),
    gender: optionalField(z.enum(['female', 'male', 'other'], 'Choose a gender')),
    birthDate: optionalField(dateField),
    designation: optionalField(textField('Enter a job title', 80)),
    departmentId: idField('Choose a department'),
    managerId: optionalField(idField()),
    officeId: optionalField(idField()),
    state: stateField.optional(),
    joinDate: dateField,
    pan: optionalField(identifierField('pan')),
    uan: optionalField(identifierField('uan')),
    esicNo: optionalField(identifierField('esicNo')),
    bankAccount: optionalField(identifierField('bankAccount')),
    ifsc: optionalField(identifierField('ifsc')),
    isPfMember: z.boolean().optional(),
    isEpsMember: z.boolean().optional(),
    isPfOnFullBasic: z.boolean().optional(),
    voluntaryPfPct: z
        .number(VOLUNTARY_PF_MESSAGE)
        .min(0, VOLUNTARY_PF_MESSAGE)
        .max(88, VOLUNTARY_PF_MESSAGE)
        .optional(),
    hasDisability: z.boolean().optional(),
    isPtExempt: z.boolean().optional(),
});

export const newEmployeeSchema = employeeProfileSchema.extend({
    ...salaryAmountsSchema.shape,
    status: z.enum(['draft', 'active']).default('active'),
});

export const employeeExitSchema = versionSchema.extend({
    lastDay: dateField,
    exitKind: z.enum(Object.keys(EXIT_KIND_LABELS), 'Choose why they left').default('resigned'),
    reason: optionalField(reasonField),
});

export const employeeListQuerySchema = listQuerySchema.extend({
    departmentId: idField().optional(),
    status: z.enum(['draft', 'active', 'exited']).optional(),
});
