import { MAX_IMPORT_BYTES } from '@mohar/core/imports/kinds.js';
import { HR_ONLY } from '@mohar/core/roles.js';
import {
    importChangesSchema,
    importKindField,
    newImportSchema,
    sheetFormatSchema,
} from '@mohar/core/schemas/imports.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import {
    commitImport,
    createImport,
    discardImport,
    getImport,
    recheckImport,
} from './imports.service.js';
import { getTemplate } from './templates.service.js';

export const importRoutes = [
    defineRoute({
        method: 'get',
        path: '/import-templates/:kind',
        summary: 'Download an empty sheet for one kind of import',
        allow: HR_ONLY,
        params: { kind: importKindField },
        query: sheetFormatSchema,
        handler: (context, { params, query }) => getTemplate(context, { ...params, ...query }),
    }),
    defineRoute({
        method: 'post',
        path: '/imports',
        summary: 'Upload a CSV or Excel file, and preview what it would add and change',
        allow: HR_ONLY,
        upload: { maxBytes: MAX_IMPORT_BYTES },
        body: newImportSchema,
        rateLimit: { name: 'imports', maxCount: 600, windowSeconds: 3600 },
        status: 201,
        handler: (context, { body, file }) => createImport(context, { ...body, file }),
    }),
    ...defineResourceRoutes({
        path: '/imports',
        singular: 'an import',
        read: { allow: HR_ONLY, call: getImport },
        edit: {
            allow: HR_ONLY,
            summary: 'Change how an import’s columns are matched, and preview it again',
            body: importChangesSchema,
            call: recheckImport,
        },
        remove: { allow: HR_ONLY, call: discardImport },
        verbs: {
            commit: {
                allow: HR_ONLY,
                summary: 'Save every row of an import, or none',
                call: commitImport,
            },
        },
    }),
];
