import { EXTENSIONS_BY_MIME, PDF_MIME } from '@mohar/core/files.js';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '#platform/errors.js';

// PDF readers accept a header that starts anywhere in the first kilobyte.
const MAX_PDF_HEADER_OFFSET = 1024;

function isPdfWithPrefix(bytes) {
    const headerOffset = bytes.indexOf('%PDF-');
    return (
        headerOffset > 0 &&
        headerOffset <= MAX_PDF_HEADER_OFFSET &&
        bytes.includes('%%EOF', headerOffset)
    );
}

/** Judges the type from the bytes, and throws a 415 unless it is a PDF or an image. */
export async function detectMimeType(bytes) {
    if (bytes.length === 0) {
        throw new ApiError(415, 'unsupported_type', 'This file is empty');
    }
    const detected = await fileTypeFromBuffer(bytes);
    if (!detected && isPdfWithPrefix(bytes)) {
        return PDF_MIME;
    }
    if (!EXTENSIONS_BY_MIME[detected?.mime]) {
        throw new ApiError(415, 'unsupported_type', 'This file isn’t a PDF or a photo');
    }
    return detected.mime;
}
