import { HR_ONLY } from '@mohar/core/roles.js';
import { exportListField, exportQuerySchema } from '@mohar/core/schemas/exports.js';
import { defineRoute } from '#platform/http/route.js';
import { exportCompany } from './archive.service.js';
import { exportList } from './lists.service.js';

export const exportsArea = {
    routes: [
        defineRoute({
            method: 'get',
            path: '/company/export',
            summary: 'Download the whole company with its files, as a ZIP',
            allow: HR_ONLY,
            rateLimit: { name: 'company-exports', maxCount: 10, windowSeconds: 3600 },
            handler: exportCompany,
        }),
        defineRoute({
            method: 'get',
            path: '/exports/:listName',
            summary: 'Download one list as Excel or CSV',
            allow: HR_ONLY,
            params: { listName: exportListField },
            query: exportQuerySchema,
            rateLimit: { name: 'list-exports', maxCount: 300, windowSeconds: 3600 },
            handler: (context, { params, query }) => exportList(context, { ...params, ...query }),
        }),
    ],
};
