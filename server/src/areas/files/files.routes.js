import { ALL_ROLES, HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { FileResponse } from '#platform/http/responses.js';
import { defineRoute } from '#platform/http/route.js';
import { MAX_FILE_BYTES, openFile, uploadFile } from './files.service.js';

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
            return new FileResponse({ ...file, fileName: params.fileKey });
        },
    }),
];
