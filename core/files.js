const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const MAX_FILE_BYTES = 10 * BYTES_PER_MB;
export const PDF_MIME = 'application/pdf';

/** The types that can be stored. */
export const EXTENSIONS_BY_MIME = {
    [PDF_MIME]: 'pdf',
    'image/jpeg': 'jpg',
    'image/png': 'png',
    'image/webp': 'webp',
    'image/gif': 'gif',
    'image/avif': 'avif',
    'image/heic': 'heic',
    'image/heif': 'heif',
    'image/tiff': 'tiff',
};

/** 188416 gives '184 KB', and 1153434 gives '1.1 MB'. */
export function formatFileSize(sizeBytes) {
    if (sizeBytes < 1000 * BYTES_PER_KB) {
        return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
    }
    return `${Number((sizeBytes / BYTES_PER_MB).toFixed(1))} MB`;
}
