import axios from 'axios';
import { callWithAuthorization, RequestError, sendRequest } from './http.js';
import { defineQuery } from './query.js';

// Enough for 10 MB at 300 kbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

export const getFilePath = (fileKey) => `/files/${fileKey}`;
export const queryThumbnail = (fileKey) => defineQuery(`/files/${fileKey}/thumbnail`);
export const queryPreview = (fileKey, page) => defineQuery(`/files/${fileKey}/preview`, { page });

/** Posts a local `file` and `fields` as multipart. `onProgress` receives a fraction from 0 to 1. */
export function sendUpload({ path, file, fields = {}, idempotencyKey, signal, onProgress }) {
    const data = new FormData();
    Object.entries(fields)
        .filter(([, value]) => value != null)
        .forEach(([name, value]) => data.append(name, value));
    data.append('file', file);
    return sendRequest({
        method: 'post',
        url: path,
        data,
        headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
}

/** Downloads an API `path` through `device.files`, and returns the local file. */
export function fetchLocalCopy(files, { path, params, fileName }) {
    return callWithAuthorization(async ({ baseUrl, headers }) => {
        const url = axios.getUri({ url: baseUrl + path, params: defineQuery(path, params).params });
        const response = await files.fetchFile({ url, headers, name: fileName }).catch(() => null);
        if (!response?.file) {
            throw new RequestError(response);
        }
        return response.file;
    });
}
