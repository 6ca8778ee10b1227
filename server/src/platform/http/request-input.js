import querystring from 'node:querystring';
import { promisify } from 'node:util';
import { createIdField } from '@mohar/core/schemas/fields.js';
import express from 'express';
import multer from 'multer';
import { ApiError, FieldError, NotFoundError } from '../errors.js';
import { parseInput } from '../validation.js';

const BYTES_PER_MB = 1024 * 1024;
const MAX_JSON_BYTES = BYTES_PER_MB;
const ID_PARAMETER = createIdField();
const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

function createTooLargeError(subject, maxBytes) {
    return new ApiError(
        413,
        'too_large',
        `${subject} is over the limit of ${maxBytes / BYTES_PER_MB} MB`,
    );
}

async function readJsonBody(request, response) {
    if (request.is('json') === false && request.get('Content-Length') !== '0') {
        throw new ApiError(415, 'unsupported_type', 'Send the body as application/json');
    }
    try {
        await parseJsonBody(request, response);
    } catch (error) {
        if (error.status === 413) {
            throw createTooLargeError('The request', MAX_JSON_BYTES);
        }
        throw new ApiError(400, 'unreadable', 'The request body is not valid JSON');
    }
}

async function readMultipartBody(request, response, { maxBytes }) {
    const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 100_000 };
    try {
        await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(
            request,
            response,
        );
    } catch (error) {
        if (error.code === 'LIMIT_FILE_SIZE') {
            throw createTooLargeError('This file', maxBytes);
        }
        throw new ApiError(400, 'unreadable', 'The upload is incomplete or has unexpected parts');
    }
    if (!request.file) {
        throw new FieldError({ file: 'Choose a file' });
    }
}

// React Native's FormData percent-encodes the file name. `unescape` leaves a bare % as it is.
function toUploadedFile({ originalname, buffer }) {
    return { name: querystring.unescape(originalname), bytes: buffer };
}

function parsePathParameters(route, request) {
    const params = {};
    for (const [name, value] of Object.entries(request.params)) {
        const result = (route.params?.[name] ?? ID_PARAMETER).safeParse(value);
        if (!result.success) {
            throw new NotFoundError();
        }
        params[name] = result.data;
    }
    return params;
}

/** Reads and validates everything that `route` declares, as the handler's second argument. */
export async function readRequestInput(route, request, response) {
    const params = parsePathParameters(route, request);
    if (route.upload) {
        await readMultipartBody(request, response, route.upload);
    } else if (route.body) {
        await readJsonBody(request, response);
    }
    return {
        params,
        query: route.query && parseInput(route.query, request.query),
        body: route.body && parseInput(route.body, request.body ?? {}),
        file: request.file && toUploadedFile(request.file),
        userAgent: request.get('User-Agent'),
    };
}
