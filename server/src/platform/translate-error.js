import { ApiError, FieldError, RuleError } from './errors.js';

const NETWORK_ERROR_CODES = [
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'ENOTFOUND',
    'EAI_AGAIN',
];
// SQLSTATE classes: connection, rollback after a deadlock, resources, operator intervention.
const RETRYABLE_SQL_STATE = /^(08|40|53|57)...$/;
const LOST_CONNECTION_MESSAGE = /Connection terminated|not queryable|timeout expired/;
const DATA_EXCEPTION_SQL_STATE = /^22...$/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

export function isTemporaryFailure(error) {
    return (
        error.name === 'KnexTimeoutError' ||
        NETWORK_ERROR_CODES.includes(error.code) ||
        RETRYABLE_SQL_STATE.test(error.code) ||
        LOST_CONNECTION_MESSAGE.test(error.message)
    );
}

function translateConstraintError(areas, error) {
    if (error.code === FOREIGN_KEY_VIOLATION && /^delete /i.test(error.message)) {
        return new RuleError('in_use', 'This can’t be deleted while other records use it');
    }
    const fields = areas.map((area) => area.constraintErrors?.[error.constraint]).find(Boolean);
    if (fields) {
        return new FieldError(fields);
    }
    if (error.code === FOREIGN_KEY_VIOLATION) {
        return new RuleError('unknown_reference', 'A record that this refers to doesn’t exist');
    }
    return error.code === UNIQUE_VIOLATION
        ? new RuleError('duplicate', 'This already exists')
        : null;
}

/**
 * Returns the ApiError that explains `error` to the user, or null if `error` is a defect.
 * An area's `constraintErrors` maps a database constraint's name to `{ field: message }`.
 */
export function translateError(areas, error) {
    if (error instanceof ApiError) {
        return error;
    }
    if (error.constraint) {
        return translateConstraintError(areas, error);
    }
    if (error instanceof URIError || DATA_EXCEPTION_SQL_STATE.test(error.code)) {
        return new ApiError(
            400,
            'unreadable',
            'A value in the request is malformed or out of range',
        );
    }
    if (isTemporaryFailure(error)) {
        return new ApiError(
            503,
            'unavailable',
            'Mohar can’t reach its database. Try again shortly.',
        );
    }
    return null;
}
