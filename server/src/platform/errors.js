/** An error whose `message` is written for the user and sent in the response. */
export class ApiError extends Error {
    /**
     * @param {object} [extra.fields] message by field path, shown beside each field
     * @param {object} [extra.details] data that lets the app offer a way forward
     */
    constructor(status, code, message, { fields, details } = {}) {
        super(message);
        this.status = status;
        this.code = code;
        this.fields = fields;
        this.details = details;
    }
}

export class UnauthorizedError extends ApiError {
    constructor() {
        super(401, 'unauthorized', 'Sign in again to continue');
    }
}

export class ForbiddenError extends ApiError {
    constructor(message = 'Not permitted') {
        super(403, 'not_permitted', message);
    }
}

export class NotFoundError extends ApiError {
    constructor() {
        super(404, 'not_found', 'This record doesn’t exist, or has been deleted');
    }
}

export class StaleVersionError extends ApiError {
    constructor() {
        super(409, 'stale_version', 'Changed elsewhere, review again');
    }
}

/** A business rule refused the request. */
export class RuleError extends ApiError {
    constructor(code, message, details) {
        super(422, code, message, { details });
    }
}

/** One or more input fields are invalid. `fields` maps each field path to its message. */
export class FieldError extends ApiError {
    constructor(fields, message = Object.values(fields)[0]) {
        super(422, 'invalid_fields', message, { fields });
    }
}
