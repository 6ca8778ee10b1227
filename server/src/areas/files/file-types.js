import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '#platform/errors.js';

const ACCEPTED_MIME_TYPES = [
    'application/pdf',
    'image/jpeg',
    'image/png',
    'image/webp',
    'image/heic',
    'image/heif',
    'image/tiff',
];

/** Judges the type from the bytes, and throws a 415 unless it is a PDF or an image. */
export async function detectMimeType(bytes) {
    if (bytes.length === 0) {
        throw new ApiError(415, 'unsupported_type', 'This file is empty');
    }
    const detected = await fileTypeFromBuffer(bytes);
    if (!ACCEPTED_MIME_TYPES.includes(detected?.mime)) {
        throw new ApiError(415, 'unsupported_type', 'This file isn’t a PDF or a photo');
    }
    return detected.mime;
}
