import { pipeline } from 'node:stream/promises';
import { toRupees } from '@mohar/core/money.js';

const MONEY_SUFFIX = 'Paise';

/** A handler's result that is sent as a download. `content` is a Buffer or a readable stream. */
export class FileResponse {
    constructor({ fileName, mime, content }) {
        this.fileName = fileName;
        this.mime = mime;
        this.content = content;
    }
}

/** Replaces each field named `<name>Paise` with `<name>` in rupees, at any depth. */
export function convertMoneyFields(value) {
    if (Array.isArray(value)) {
        return value.map(convertMoneyFields);
    }
    if (value?.constructor !== Object) {
        return value;
    }
    const converted = {};
    for (const [field, child] of Object.entries(value)) {
        if (field.endsWith(MONEY_SUFFIX)) {
            converted[field.slice(0, -MONEY_SUFFIX.length)] =
                child == null ? child : toRupees(child);
        } else {
            converted[field] = convertMoneyFields(child);
        }
    }
    return converted;
}

export async function sendReply(response, { status, body }) {
    response.status(status);
    if (!(body instanceof FileResponse)) {
        response.json(body);
        return;
    }
    response.attachment(body.fileName).type(body.mime);
    if (Buffer.isBuffer(body.content)) {
        response.send(body.content);
    } else {
        await pipeline(body.content, response);
    }
}
