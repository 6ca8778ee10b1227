import { ApiError, FieldError, RuleError } from './errors.js';

const NETWORK_ERROR_CODES = [
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'EHOSTUNREACH',
    'ENETUNREACH',
    'ENOTFOUND',
    'EAI_AGAIN',
];
// SQLSTATE classes: connection, resources, operator intervention.
const UNAVAILABLE_SQL_STATE = /^(08|53|57)...$/;
// A rollback after a deadlock or a serialization failure, or a lock timeout.
const CONTENTION_SQL_STATE = /^(40...|55P03)$/;
const LOST_CONNECTION_MESSAGE = /Connection terminated|not queryable|timeout expired/;
const DATA_EXCEPTION_SQL_STATE = /^22...$/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

export function isTemporaryFailure(error) {
    return (
        error.name === 'KnexTimeoutError' ||
        NETWORK_ERROR_CODES.includes(error.code) ||
        UNAVAILABLE_SQL_STATE.test(error.code) ||
        CONTENTION_SQL_STATE.test(error.code) ||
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
    if (CONTENTION_SQL_STATE.test(error.code)) {
        return new ApiError(
            503,
            'busy',
            'Other work is using these records. Nothing was changed. Try again shortly.',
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
