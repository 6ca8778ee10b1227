const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;
// File systems allow 255 bytes, and an Indic character takes three.
const EXCESS_CHARACTERS = /^(.{70}).+(.{10})$/;

/** Returns `name` in a form that is valid in a path and in a file URI, with its extension kept. */
export function sanitizeFileName(name) {
    return name.replace(RESERVED_CHARACTERS, '-').replace(EXCESS_CHARACTERS, '$1$2');
}

/** Returns the file name in a Content-Disposition header (RFC 6266). */
export function parseAttachmentName(header) {
    const encodedName = header.match(/filename\*=UTF-8''([^;]+)/i)?.[1];
    return encodedName ? decodeURIComponent(encodedName) : header.match(/filename="?([^"]+)/i)[1];
}
