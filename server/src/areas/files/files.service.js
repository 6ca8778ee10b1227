import { createHash } from 'node:crypto';
import { MAX_FILE_BYTES } from '@mohar/core/files.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import { assertFound, createId } from '#platform/database/records.js';
import { ApiError, FieldError, ForbiddenError, NotFoundError } from '#platform/errors.js';
import { detectMimeType } from './file-types.js';

export { MAX_FILE_BYTES };

const KEY_PURPOSE = 'files';
const UNATTACHED_LIFETIME_MS = 24 * 3_600_000;

/** Content that was stored under a previous key keeps that key's hash, so duplicates still match. */
async function hashContent(context, bytes) {
    const { keyring } = context;
    const digest = createHash('sha256').update(context.companyId).update(bytes).digest('hex');
    const hashes = keyring.keyIds.map((keyId) => keyring.signText('file-hash', digest, keyId));
    const duplicate = await selectFrom(context, 'files')
        .whereIn('contentHash', hashes)
        .first('contentHash');
    return duplicate?.contentHash ?? hashes[0];
}

/** Checks and stores `bytes`, encrypted. The caller records the audit entry. */
export async function storeFile(context, bytes) {
    if (bytes.length > MAX_FILE_BYTES) {
        throw new ApiError(413, 'too_large', 'This file is over the limit of 10 MB');
    }
    const fileKey = createId();
    const file = { mime: await detectMimeType(bytes), sizeBytes: bytes.length };
    await context.db('files').insert({
        ...file,
        companyId: context.companyId,
        id: fileKey,
        contentHash: await hashContent(context, bytes),
        uploadedBy: context.actor.id,
        createdAt: context.now,
        updatedAt: context.now,
    });
    await context.storage.saveBytes(
        context,
        fileKey,
        context.keyring.encryptBytes(KEY_PURPOSE, bytes),
    );
    return { fileKey, ...file };
}

export async function uploadFile(context, bytes) {
    const file = await storeFile(context, bytes);
    recordAudit(context, {
        action: 'upload',
        entity: 'file',
        entityId: file.fileKey,
        summary: 'uploaded a file',
    });
    return file;
}

/**
 * Gives the actor's own unattached upload to a record, and returns the file's row. From then on,
 * the area's `fileReaders[recordType](context, recordId)` decides who reads it: it throws unless
 * the actor may read the record, and returns the audit entry that logs the viewing.
 */
export async function attachFile(
    context,
    fileKey,
    { recordType, recordId, fieldName = 'fileKey' },
) {
    const [file] = await selectFrom(context, 'files')
        .where({ id: fileKey, uploadedBy: context.actor.id, recordType: null })
        .update({ recordType, recordId })
        .returning('*');
    if (!file) {
        throw new FieldError({ [fieldName]: 'Upload this file again' });
    }
    return file;
}

/** Returns the bytes without an access check, for the server's own use. */
export async function loadFileBytes(context, fileKey) {
    return context.keyring.decryptBytes(
        KEY_PURPOSE,
        await context.storage.loadBytes(context, fileKey),
    );
}

/** Throws unless the actor may read the file. `viewEntry` is null for their own unattached upload. */
export async function authorizeFile(context, fileKey) {
    const file = assertFound(await selectFrom(context, 'files').where({ id: fileKey }).first());
    if (!file.recordType) {
        if (file.uploadedBy !== context.actor.id) {
            throw new NotFoundError();
        }
        return { file, viewEntry: null };
    }
    const fileReaders = Object.assign({}, ...context.areas.map((area) => area.fileReaders));
    const viewEntry = {
        action: 'view',
        entity: file.recordType,
        entityId: file.recordId,
        ...(await fileReaders[file.recordType](context, file.recordId)),
    };
    // An external member has committee work only, and only its files are restricted.
    if (context.actor.role === 'external' && !viewEntry.isRestricted) {
        throw new ForbiddenError();
    }
    return { file, viewEntry };
}

export async function openFile(context, fileKey) {
    const { file, viewEntry } = await authorizeFile(context, fileKey);
    if (viewEntry) {
        recordAudit(context, viewEntry);
    }
    return { mime: file.mime, content: await loadFileBytes(context, fileKey) };
}

export async function deleteFile(context, fileKey) {
    await selectFrom(context, 'files').where({ id: fileKey }).delete();
    await context.storage.deleteBytes(context, fileKey);
}

/** Deletes uploads whose form was abandoned. */
export async function deleteUnattachedFiles(context) {
    const files = await selectFrom(context, 'files')
        .where({ recordType: null })
        .where('createdAt', '<', new Date(context.now - UNATTACHED_LIFETIME_MS))
        .delete()
        .returning('id');
    for (const { id } of files) {
        await context.storage.deleteBytes(context, id);
    }
}
