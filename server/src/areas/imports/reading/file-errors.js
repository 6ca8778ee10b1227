/** The whole file is refused. Unlike an ApiError, it is sent from the worker thread as plain data. */
export class SheetError extends Error {
    constructor(status, code, message) {
        super(message);
        this.refusal = { status, code, message };
    }
}

export function createTooLargeError(limit) {
    return new SheetError(
        413,
        'too_large',
        `This file is over the limit of ${limit}. Split it, and import each part.`,
    );
}

export function createUnreadableError() {
    return new SheetError(
        415,
        'unsupported_type',
        'This isn’t a CSV or Excel file, or it is damaged. Save it again as .xlsx or .csv.',
    );
}
