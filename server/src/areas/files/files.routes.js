import { EXTENSIONS_BY_MIME } from '@mohar/core/files.js';
import { ALL_ROLES, HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { previewQuerySchema } from '@mohar/core/schemas/documents.js';
import { FileResponse } from '#platform/http/responses.js';
import { defineRoute } from '#platform/http/route.js';
import { MAX_FILE_BYTES, openFile, uploadFile } from './files.service.js';
import { getPreview, getThumbnail } from './previews.service.js';

export const fileRoutes = [
    defineRoute({
        method: 'post',
        path: '/files',
        summary: 'Upload a PDF or an image of up to 10 MB',
        allow: HR_AND_MANAGERS,
        upload: { maxBytes: MAX_FILE_BYTES },
        rateLimit: { name: 'uploads', maxCount: 600, windowSeconds: 3600 },
        status: 201,
        handler: (context, { file }) => uploadFile(context, file.bytes),
    }),
    defineRoute({
        method: 'get',
        path: '/files/:fileKey',
        summary: 'Download a file',
        allow: ALL_ROLES,
        async handler(context, { params }) {
            const file = await openFile(context, params.fileKey);
            const fileName = `${params.fileKey}.${EXTENSIONS_BY_MIME[file.mime]}`;
            return new FileResponse({ ...file, fileName });
        },
    }),
    defineRoute({
        method: 'get',
        path: '/files/:fileKey/thumbnail',
        summary: 'Read a small picture of a photo or of a PDF’s first page',
        allow: ALL_ROLES,
        handler: (context, { params }) => getThumbnail(context, params.fileKey),
    }),
    defineRoute({
        method: 'get',
        path: '/files/:fileKey/preview',
        summary: 'Read a file’s type and, for a photo, an upright JPEG of it',
        allow: ALL_ROLES,
        query: previewQuerySchema,
        rateLimit: { name: 'previews', maxCount: 120, windowSeconds: 60 },
        handler: (context, { params, query }) => getPreview(context, { ...params, ...query }),
    }),
];
