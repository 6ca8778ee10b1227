import { formatFileSize, MAX_FILE_BYTES } from '@mohar/core/files.js';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState } from 'react';
import { sendUpload } from '../../services/files.service.js';

/**
 * Uploads one local file at a time to `path`, with `fields` as further multipart parts, and then
 * calls `onUploaded(reply, file)`. `file` is set while an upload is running or has failed.
 */
export function useUpload({ path = '/files', fields, maxBytes = MAX_FILE_BYTES, onUploaded }) {
    const [attempt, setAttempt] = useState(null);
    const [progress, setProgress] = useState(0);
    const [error, setError] = useState(null);

    useEffect(() => () => attempt?.controller.abort(), [attempt]);

    async function runAttempt({ file, idempotencyKey }) {
        const controller = new AbortController();
        const { signal } = controller;
        setAttempt({ file, idempotencyKey, controller });
        setProgress(0);
        setError(null);
        if (file.size > maxBytes) {
            setError(new Error(`This file is over the limit of ${formatFileSize(maxBytes)}`));
            return;
        }
        try {
            const request = { path, file, fields, idempotencyKey, signal, onProgress: setProgress };
            await onUploaded(await sendUpload(request), file);
            setAttempt(null);
        } catch (uploadError) {
            if (!signal.aborted) {
                setError(uploadError);
            }
        }
    }

    function cancelUpload() {
        setAttempt(null);
        setError(null);
    }

    return {
        file: attempt?.file,
        progress,
        error,
        isUploading: Boolean(attempt) && !error,
        startUpload: (file) => runAttempt({ file, idempotencyKey: nanoid() }),
        retryUpload: () => runAttempt(attempt),
        cancelUpload,
    };
}
