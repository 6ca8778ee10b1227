import { formatFileSize, MAX_FILE_BYTES } from '@mohar/core/files.js';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { sendUpload } from '../../services/files.service.js';

/**
 * Uploads one local file at a time to `path`, with `fields` as further multipart parts, and then
 * calls `onUploaded(reply, file)`. `file` is set while an upload is running or has failed.
 * The local file is deleted once it is uploaded, cancelled or replaced, and on unmount.
 */
export function useUpload({ path = '/files', fields, maxBytes = MAX_FILE_BYTES, onUploaded }) {
    const { files } = useDevice();
    const [attempt, setAttempt] = useState(null);
    const [progress, setProgress] = useState(0);
    const [error, setError] = useState(null);
    const currentFile = attempt?.file;

    useEffect(() => () => attempt?.controller.abort(), [attempt]);
    useEffect(() => {
        if (!currentFile) {
            return undefined;
        }
        return () => files.deleteFile(currentFile);
    }, [files, currentFile]);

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
        file: currentFile,
        progress,
        error,
        isUploading: Boolean(attempt) && !error,
        startUpload: (file) => runAttempt({ file, idempotencyKey: nanoid() }),
        retryUpload: () => runAttempt(attempt),
        cancelUpload,
    };
}
