// Turns an entry's `before` and `after` into rows of text in users' words.
import { isDeepStrictEqual } from 'node:util';
import {
    formatDayOrdinal,
    formatFullDate,
    formatInstant,
    formatMonth,
    formatNumber,
    formatPaise,
    formatRupees,
} from '@mohar/core/format.js';
import { formatFileSize } from '@mohar/core/files.js';
import { ROLE_LABELS } from '@mohar/core/roles.js';
import { dateField, instantField, monthField } from '@mohar/core/schemas/fields.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { getFieldLabel, toWords } from '#platform/field-labels.js';

const MAX_TEXT_LENGTH = 400;
const EXCERPT_CONTEXT_LENGTH = 60;
const ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const YEAR_PREFIX = /^\d{4}-/;
const ENUM_FIELD =
    /(accrual|basis|category|cities|city|components|direction|flag|gender|kind|outcome|progress|regime|relation|roleInCommittee|severity|status|type)$/i;
const INTERNAL_FIELD = /(hash|key|mime)$|^(appointedEmployeeId|isReferred|rules|runNumber)$/i;
// Tax declarations and rate tables keep rupees, not paise.
const RUPEES_FIELD =
    /^(above|rentAnnual|salary|tds|upTo)$|^nilLimit|(amount|ceiling|charge|deduction|encashment|gratuity|insurance|interest|investments|limit|nps|rebate|wage)$/i;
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
    [RUPEES_FIELD, formatRupees],
    [/Pct$/, (percentage) => `${percentage}%`],
    [/Bytes$/, formatFileSize],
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
    return formatObject(value, namesById);
}

/** An object's `label` or `text` leads, and its other fields follow in brackets. */
function formatObject({ label, text: heading = label, ...fields }, namesById) {
    const details = describeChanges({ after: fields }, namesById)
        .map((change) => `${change.label}: ${change.after}`)
        .join(', ');
    return (heading && details ? `${heading} (${details})` : heading || details) || null;
}

function excerptText(text, start) {
    const end = start + MAX_TEXT_LENGTH;
    const excerpt = text?.slice(start, end).toWellFormed();
    return text && `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}

/** Shortens long texts to an excerpt that starts just ahead of their first difference. */
function excerptDifference(before, after) {
    let commonLength = 0;
    if (before && after && Math.max(before.length, after.length) > MAX_TEXT_LENGTH) {
        while (commonLength < before.length && before[commonLength] === after[commonLength]) {
            commonLength += 1;
        }
    }
    const start = Math.max(0, commonLength - EXCERPT_CONTEXT_LENGTH);
    return { before: excerptText(before, start), after: excerptText(after, start) };
}

/** Returns every record id in `value`, at any depth. */
export function collectIds(value) {
    if (typeof value === 'string') {
        return ID_PATTERN.test(value) ? [value] : [];
    }
    return Object.values(value ?? {}).flatMap(collectIds);
}

/** An unchanged amount stays, because it shows what a decision was about. */
function isInformative(field, { before, after, note }) {
    const isUnchanged = isDeepStrictEqual(before?.[field], after?.[field]);
    const repeatsNote = Boolean(note) && after?.[field] === note && !before?.[field];
    return !INTERNAL_FIELD.test(field) && !repeatsNote && (!isUnchanged || field.endsWith('Paise'));
}

/** Returns `[{ label, before, after }]`, where a side with no value is null. */
export function describeChanges({ before, after, note }, namesById) {
    return Object.keys({ ...before, ...after })
        .filter((field) => isInformative(field, { before, after, note }))
        .map((field) => ({
            label: getFieldLabel(field),
            ...excerptDifference(
                formatValue(field, before?.[field], namesById),
                formatValue(field, after?.[field], namesById),
            ),
        }))
        .filter((change) => change.before !== null || change.after !== null);
}
