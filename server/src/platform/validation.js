import { ApiError, FieldError } from './errors.js';
import { getFieldLabel } from './field-labels.js';

const MAX_INPUT_DEPTH = 10;
const MAX_REPORTED_ISSUE_COUNT = 100;

/** A schema's messages are written to stand beside a field, so the error's own adds its label. */
function createFieldError(issues) {
    const fields = {};
    for (const { path, message } of issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
        fields[path.join('.') || 'body'] ??= message;
    }
    const [{ path, message }] = issues;
    const field = path.findLast((key) => typeof key === 'string') ?? 'body';
    return new FieldError(fields, `${getFieldLabel(field)}: ${message}`);
}

// PostgreSQL stores neither NUL characters nor unpaired surrogates.
function assertStorable(value, path) {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
        throw createFieldError([{ path, message: 'Remove the hidden character from this text' }]);
    }
    if (value === null || typeof value !== 'object') {
        return;
    }
    if (path.length >= MAX_INPUT_DEPTH) {
        throw new ApiError(
            400,
            'too_deep',
            `The request is nested over ${MAX_INPUT_DEPTH} levels deep`,
        );
    }
    for (const [key, child] of Object.entries(value)) {
        assertStorable(key, path);
        assertStorable(child, [...path, Array.isArray(value) ? Number(key) : key]);
    }
}

/** Returns `input` parsed by the zod `schema`, or throws a FieldError that names each bad field. */
export function parseInput(schema, input) {
    assertStorable(input, []);
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    throw createFieldError(result.error.issues);
}
