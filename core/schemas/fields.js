// Field schemas shared by forms and routes. Their messages are shown to users.
import { z } from 'zod';
import { getFinancialYear } from '../dates.js';
import { formatNumber, formatRupees } from '../format.js';
import { IDENTIFIER_FORMATS, normalizeIdentifier } from '../identifiers.js';
import { toPaise, toRupees } from '../money.js';
import { STATE_CODES } from '../states.js';
import { getDefaultMessage } from './default-messages.js';

z.config({ customError: getDefaultMessage });

const MAX_RUPEES = 10_000_000_000;
export const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

export function createIdField(message = 'Choose one from the list') {
    return z.uuid(message).toLowerCase();
}

/** Required, trimmed text. `message` is shown when it is missing or blank. */
export function createTextField(message, maxLength = 120) {
    return z
        .string(message)
        .trim()
        .min(1, message)
        .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

export function createIntegerField(
    min,
    max,
    message = `Enter a whole number from ${min} to ${max}`,
) {
    return z.int(message).min(min, message).max(max, message);
}

/** Makes a field optional: undefined leaves it unchanged; null or blank text clears it. */
export function makeOptional(schema) {
    const convertBlankToNull = (value) =>
        typeof value === 'string' && !value.trim() ? null : value;
    return z.preprocess(convertBlankToNull, schema.nullable()).optional();
}

export const emailField = z
    .string('Enter an e-mail address')
    .trim()
    .toLowerCase()
    .max(254, 'Use at most 254 characters')
    .pipe(z.email('Enter an e-mail address like name@company.in'));

export const dateField = z.iso
    .date('Choose a valid date')
    .regex(/^(19|20)/, 'Choose a date between 1900 and 2099');

export const monthField = z
    .string('Choose a month')
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a valid month');

export const financialYearField = z
    .string('Choose a financial year')
    .regex(/^20\d\d-\d\d$/, 'Give the financial year like 2026-27')
    .refine(
        (year) => getFinancialYear(`${year.slice(0, 4)}-04`) === year,
        'Give the financial year like 2026-27',
    );

export const timeField = z
    .string('Choose a time')
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a valid time');

export const instantField = z.iso
    .datetime({ offset: true, error: 'Choose a valid date and time' })
    .regex(/^20/, 'Choose a time between 2000 and 2099');

export const stateField = z
    .string('Choose a state')
    .trim()
    .toUpperCase()
    .pipe(z.enum(STATE_CODES, 'Choose a state'));

export const rupeesField = z
    .number('Enter an amount')
    .min(0, 'The amount can’t be negative')
    .max(MAX_RUPEES, `Enter at most ${formatRupees(MAX_RUPEES)}`)
    .refine((rupees) => toRupees(toPaise(rupees)) === rupees, 'Use at most two decimal places');

export const positiveRupeesField = rupeesField.gt(0, 'Enter an amount above ₹0');

export const reasonField = createTextField('Give a reason', 500);

export const versionField = z.int32('Send the version of the record that you saw').min(1);

/** A query-string flag: 'true' or 'false'. */
export const flagField = z.stringbool('Use true or false');

/** The body of a verb that takes nothing but the record's version. */
export const versionSchema = z.object({ version: versionField });

/** The body of a verb that needs a reason, such as reject. */
export const reasonSchema = versionSchema.extend({ reason: reasonField });

/** The query string that every list accepts. Extend it with the list's filters. */
export const listQuerySchema = z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(2000).optional(),
    q: z.string().trim().max(120).optional(),
});

/**
 * Derives a PATCH body from a create body: every field is optional and `version` is required.
 * Defaults are removed, because zod would otherwise reset each omitted field to its default.
 */
export function toPatchSchema(createSchema) {
    const fields = Object.entries(createSchema.shape).map(([name, field]) => [
        name,
        (field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
    ]);
    return versionSchema.extend(Object.fromEntries(fields));
}

/** `kind` is a key of IDENTIFIER_FORMATS. Case, spaces and hyphens are normalized first. */
export function createIdentifierField(kind) {
    const { pattern, message } = IDENTIFIER_FORMATS[kind];
    return z.string(message).overwrite(normalizeIdentifier).regex(pattern, message);
}

export const fileKeyField = createIdField('Attach a file');
