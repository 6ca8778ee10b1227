import { ApiError, FieldError } from './errors.js';

const MAX_INPUT_DEPTH = 10;

// PostgreSQL stores neither NUL characters nor unpaired surrogates.
function assertStorable(value, path) {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
        throw new FieldError({ [path.join('.')]: 'Remove the hidden character from this text' });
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
        assertStorable(child, [...path, key]);
    }
}

/** Returns `input` parsed by the zod `schema`, or throws a FieldError that names each bad field. */
export function parseInput(schema, input) {
    assertStorable(input, []);
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    const fields = {};
    for (const issue of result.error.issues) {
        fields[issue.path.join('.') || 'body'] ??= issue.message;
    }
    throw new FieldError(fields);
}
