// Pictures are sent as data URIs, so the phone shows them from memory and keeps no copy.
import { PDF_MIME } from '@mohar/core/files.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import { authorizeFile, loadFileBytes, openFile } from './files.service.js';
import { countImagePages, renderJpeg } from './render-jpeg.js';

const KEY_PURPOSE = 'thumbnails';
const THUMBNAIL_EDGE = 320;
const PREVIEW_EDGE = 2400;

function toPicture(mime, jpeg) {
    return { mime, imageUri: jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}

/** Renders the thumbnail on its first use, and stores it. */
async function loadThumbnail(context, { id: fileId, mime }) {
    const { companyId, keyring } = context;
    const stored = await selectFrom(context, 'fileThumbnails').where({ fileId }).first();
    if (stored) {
        return stored.ciphertext && keyring.decryptBytes(KEY_PURPOSE, stored.ciphertext);
    }
    const bytes = await loadFileBytes(context, fileId);
    const jpeg = await renderJpeg({ bytes, mime, maxEdge: THUMBNAIL_EDGE });
    const ciphertext = jpeg && keyring.encryptBytes(KEY_PURPOSE, jpeg);
    await context
        .db('fileThumbnails')
        .insert({ companyId, fileId, ciphertext })
        .onConflict()
        .ignore();
    return jpeg;
}

/** Lists load thumbnails unasked, so one counts as a viewing only on a restricted record. */
export async function getThumbnail(context, fileKey) {
    const { file, viewEntry } = await authorizeFile(context, fileKey);
    if (viewEntry?.isRestricted) {
        recordAudit(context, viewEntry);
    }
    return toPicture(file.mime, await loadThumbnail(context, file));
}

/** A PDF has no `imageUri`: the phone downloads and renders it. */
export async function getPreview(context, { fileKey, page }) {
    const { file } = await authorizeFile(context, fileKey);
    if (file.mime === PDF_MIME) {
        return toPicture(file.mime, null);
    }
    const { mime, content: bytes } = await openFile(context, fileKey);
    const jpeg = await renderJpeg({ bytes, mime, maxEdge: PREVIEW_EDGE, pageIndex: page - 1 });
    return { ...toPicture(mime, jpeg), pageCount: await countImagePages({ bytes, mime }) };
}
