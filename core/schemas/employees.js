import { z } from 'zod';
import {
    dateField,
    emailField,
    flagField,
    identifierField,
    idField,
    listQuerySchema,
    optionalField,
    positiveRupeesField,
    reasonField,
    rupeesField,
    stateField,
    textField,
    toPatchSchema,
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

export const GENDER_LABELS = { female: 'Female', male: 'Male', other: 'Other' };

/** The numbers that stay masked on screen until they are revealed. */
export const SECRET_IDENTIFIER_LABELS = {
    bankAccount: 'Bank account',
    pan: 'PAN',
    uan: 'UAN',
    esicNo: 'ESI number',
};

const statusField = z.enum(['draft', 'active', 'exited'], 'Choose draft, active or exited');

// The stored statuses, and those that depend on today's date; see whereHasStatus.
const statusFilterField = z.enum([...statusField.options, 'leaving', 'left', 'current', 'recent']);

const VOLUNTARY_PF_MESSAGE = 'Enter a share from 0 to 88%';

export const salaryAmountsSchema = z.object({
    ctcAnnual: positiveRupeesField,
    basicMonthly: positiveRupeesField,
    hraMonthly: optionalField(rupeesField),
    allowanceMonthly: optionalField(rupeesField),
});

export const SALARY_FIELDS = Object.keys(salaryAmountsSchema.shape);

export const salarySchema = salaryAmountsSchema.extend({ effectiveFrom: dateField });

export const employeeProfileSchema = z.object({
    code: textField('Enter an employee code', 30),
    name: textField('Enter their name'),
    email: optionalField(emailField),
    phone: optionalField(textField('Enter a phone number', 20)),
    gender: optionalField(z.enum(Object.keys(GENDER_LABELS), 'Choose a gender')),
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
    status: z.enum(['draft', 'active'], 'Choose draft or active').default('active'),
});

export const employeePatchSchema = toPatchSchema(newEmployeeSchema.extend({ status: statusField }));

/** The salary, and the facts about the person that decide its deductions. */
export const salaryPreviewSchema = employeeProfileSchema
    .pick({
        state: true,
        gender: true,
        birthDate: true,
        isPfMember: true,
        isEpsMember: true,
        isPfOnFullBasic: true,
        voluntaryPfPct: true,
        hasDisability: true,
        isPtExempt: true,
    })
    .extend({ ...salaryAmountsSchema.shape, effectiveFrom: optionalField(dateField) });

export const employeeTransferSchema = employeeProfileSchema
    .pick({ departmentId: true, managerId: true, officeId: true, state: true, designation: true })
    .extend({ reason: optionalField(reasonField) });

export const employeeRehireSchema = salaryAmountsSchema.extend({ joinDate: dateField });

export const employeeExitSchema = z.object({
    lastDay: dateField,
    exitKind: z.enum(Object.keys(EXIT_KIND_LABELS), 'Choose why they left').default('resigned'),
    reason: optionalField(reasonField),
});

export const employeeListQuerySchema = listQuerySchema.extend({
    departmentId: idField().optional(),
    officeId: idField().optional(),
    managerId: idField().optional(),
    code: employeeProfileSchema.shape.code.optional(),
    email: emailField.optional(),
    state: stateField.optional(),
    status: statusFilterField.optional(),
});

export const employeeQuerySchema = z.object({ masked: flagField.default(false) });
