import { z } from 'zod';
import {
    dateField,
    emailField,
    flagField,
    createIdentifierField,
    createIdField,
    listQuerySchema,
    makeOptional,
    positiveRupeesField,
    reasonField,
    rupeesField,
    stateField,
    createTextField,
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
    hraMonthly: makeOptional(rupeesField),
    allowanceMonthly: makeOptional(rupeesField),
});

export const SALARY_FIELDS = Object.keys(salaryAmountsSchema.shape);

export const salarySchema = salaryAmountsSchema.extend({ effectiveFrom: dateField });

export const employeeProfileSchema = z.object({
    code: createTextField('Enter an employee code', 30),
    name: createTextField('Enter their name'),
    email: makeOptional(emailField),
    phone: makeOptional(createTextField('Enter a phone number', 20)),
    gender: makeOptional(z.enum(Object.keys(GENDER_LABELS), 'Choose a gender')),
    birthDate: makeOptional(dateField),
    designation: makeOptional(createTextField('Enter a job title', 80)),
    departmentId: createIdField('Choose a department'),
    managerId: makeOptional(createIdField()),
    officeId: makeOptional(createIdField()),
    state: stateField.optional(),
    joinDate: dateField,
    pan: makeOptional(createIdentifierField('pan')),
    uan: makeOptional(createIdentifierField('uan')),
    esicNo: makeOptional(createIdentifierField('esicNo')),
    bankAccount: makeOptional(createIdentifierField('bankAccount')),
    ifsc: makeOptional(createIdentifierField('ifsc')),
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
    .extend({ ...salaryAmountsSchema.shape, effectiveFrom: makeOptional(dateField) });

export const employeeTransferSchema = employeeProfileSchema
    .pick({ departmentId: true, managerId: true, officeId: true, state: true, designation: true })
    .extend({ reason: makeOptional(reasonField) });

export const employeeRehireSchema = salaryAmountsSchema.extend({ joinDate: dateField });

export const employeeExitSchema = z.object({
    lastDay: dateField,
    exitKind: z.enum(Object.keys(EXIT_KIND_LABELS), 'Choose why they left').default('resigned'),
    reason: makeOptional(reasonField),
});

export const employeeListQuerySchema = listQuerySchema.extend({
    departmentId: createIdField().optional(),
    officeId: createIdField().optional(),
    managerId: createIdField().optional(),
    code: employeeProfileSchema.shape.code.optional(),
    email: emailField.optional(),
    state: stateField.optional(),
    status: statusFilterField.optional(),
});

export const employeeQuerySchema = z.object({ masked: flagField.default(false) });
