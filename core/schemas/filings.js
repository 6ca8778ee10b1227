import { z } from 'zod';
import { FILING_KINDS, FILING_STATUSES, SCHEMES } from '../filings/kinds.js';
import { normalizeIdentifier } from '../identifiers.js';
import { STATE_CODES } from '../states.js';
import {
    dateField,
    fileKeyField,
    flagField,
    createIdentifierField,
    createIdField,
    listQuerySchema,
    monthField,
    makeOptional,
    reasonField,
    rupeesField,
    createTextField,
} from './fields.js';

export const INTERVAL_LABELS = { 1: 'Monthly', 3: 'Quarterly', 6: 'Half-yearly', 12: 'Yearly' };

/** An optional code. Case, spaces and hyphens are normalized before `pattern` is tested. */
export function createCodeField(pattern, message) {
    return makeOptional(z.string(message).overwrite(normalizeIdentifier).regex(pattern, message));
}

export const filingListQuerySchema = listQuerySchema.extend({
    period: z.string().max(10).optional(),
    month: monthField.optional(),
    kind: z.enum(FILING_KINDS).optional(),
    status: z.enum(FILING_STATUSES).optional(),
    ownerId: createIdField().optional(),
    dueFrom: dateField.optional(),
    needsDueDate: flagField.optional(),
});

export const calendarQuerySchema = z.object({ month: monthField });

/** `omitInvalid` makes the file without the people whom its check names. */
export const fileQuerySchema = z.object({ omitInvalid: flagField.default(false) });

export const filedDetailsSchema = z.object({
    reference: createTextField('Enter the reference number', 60),
    filedOn: dateField,
    amountPaid: makeOptional(rupeesField),
    fileKey: makeOptional(fileKeyField),
    bsrCode: createCodeField(/^\d{7}$/, 'A BSR code has 7 digits'),
    challanSerial: createCodeField(/^\d{1,5}$/, 'A challan serial number has up to 5 digits'),
});

export const filingCorrectionSchema = filedDetailsSchema.extend({ reason: reasonField });

export const dueDateSchema = z.object({
    dueDate: dateField,
    reason: makeOptional(reasonField),
    isStateRule: z.boolean().optional(),
});

export const filingOwnerSchema = z.object({ ownerId: createIdField('Choose an owner') });

export const recurringDeadlineSchema = filingOwnerSchema.extend({
    title: createTextField('Enter what is due', 80),
    firstDueDate: dateField,
    intervalMonths: z.literal(Object.keys(INTERVAL_LABELS).map(Number), 'Choose how often'),
});

export const filingSettingsSchema = z.object({
    enabledSchemes: z.array(z.enum(SCHEMES)).max(SCHEMES.length),
    pfEstablishmentCode: makeOptional(
        z
            .string()
            .overwrite((code) => normalizeIdentifier(code).replace(/\//g, ''))
            .regex(
                /^[A-Z]{5}\d{7}[A-Z\d]{3}$/,
                'The code has 5 letters, 7 digits and a 3-character extension',
            ),
    ),
    esiEmployerCode: createCodeField(/^\d{17}$/, 'An employer code has 17 digits'),
    tan: makeOptional(createIdentifierField('tan')),
    ptRegistrations: z.partialRecord(
        z.enum(STATE_CODES),
        makeOptional(createTextField('Enter the registration number', 30)),
    ),
    defaultOwnerIds: z.partialRecord(z.enum(SCHEMES), createIdField('Choose an owner')),
});
