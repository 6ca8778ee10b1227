// Turns an entry's `before` and `after` into rows of text in users' words.
import {
    formatDayOrdinal,
    formatFullDate,
    formatInstant,
    formatMonth,
    formatNumber,
    formatPaise,
} from '@mohar/core/format.js';
import { ROLE_LABELS } from '@mohar/core/roles.js';
import { dateField, instantField, monthField } from '@mohar/core/schemas/fields.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { getFieldLabel, toWords } from '#platform/field-labels.js';

const MAX_TEXT_LENGTH = 400;
const ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const YEAR_PREFIX = /^\d{4}-/;
const ENUM_FIELD =
    /(accrual|basis|category|city|direction|flag|gender|kind|outcome|progress|regime|relation|roleInCommittee|severity|status|type)$/i;
const INTERNAL_FIELD = /(hash|key|mime)$/i;
const WEEKDAY_NAMES = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
];

const NUMBER_FORMATS = [
    [/Paise$/, formatPaise],
    [/^(year|lat|lng)$|(Year|Lat|Lng)$/, String],
    [/^offWeekdays$/, (weekday) => WEEKDAY_NAMES[weekday - 1]],
    [/^(offSaturdays|payrollLockDay)$/, formatDayOrdinal],
];

const TEXT_FORMATS = [
    [instantField, formatInstant],
    [dateField, formatFullDate],
    [monthField, formatMonth],
];

function formatText(field, text, namesById) {
    if (ID_PATTERN.test(text)) {
        return namesById.get(text) ?? null;
    }
    if (field === 'state' || field === 'role') {
        return STATE_NAMES[text] ?? ROLE_LABELS[text] ?? text;
    }
    if (ENUM_FIELD.test(field) && /^[a-z]\w*$/.test(text)) {
        return toWords(text);
    }
    const format =
        YEAR_PREFIX.test(text) &&
        TEXT_FORMATS.find(([schema]) => schema.safeParse(text).success)?.[1];
    return format ? format(text) : text;
}

/** Returns null for a value that is empty, or an id that has no name. */
function formatValue(field, value, namesById) {
    if (value == null || value === '') {
        return null;
    }
    if (typeof value === 'boolean') {
        return value ? 'Yes' : 'No';
    }
    if (typeof value === 'number') {
        const format = NUMBER_FORMATS.find(([pattern]) => pattern.test(field))?.[1] ?? formatNumber;
        return format(value);
    }
    if (typeof value === 'string') {
        return formatText(field, value, namesById);
    }
    if (Array.isArray(value)) {
        return (
            value
                .map((item) => formatValue(field, item, namesById))
                .filter(Boolean)
                .join('; ') || null
        );
    }
    const parts = describeChanges({ after: value }, namesById);
    return parts.map(({ label, after }) => `${label}: ${after}`).join(', ') || null;
}

function truncateText(text) {
    return text?.length > MAX_TEXT_LENGTH
        ? `${text.slice(0, MAX_TEXT_LENGTH).toWellFormed()}…`
        : text;
}

/** Returns every record id in `value`, at any depth. */
export function collectIds(value) {
    if (typeof value === 'string') {
        return ID_PATTERN.test(value) ? [value] : [];
    }
    return Object.values(value ?? {}).flatMap(collectIds);
}

/** Returns `[{ label, before, after }]`, where a side with no value is null. */
export function describeChanges({ before, after }, namesById) {
    return Object.keys({ ...before, ...after })
        .filter((field) => !INTERNAL_FIELD.test(field))
        .map((field) => ({
            label: getFieldLabel(field),
            before: truncateText(formatValue(field, before?.[field], namesById)),
            after: truncateText(formatValue(field, after?.[field], namesById)),
        }))
        .filter((change) => change.before !== null || change.after !== null);
}
