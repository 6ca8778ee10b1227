import { HR_AND_LEADERS, STAFF_ROLES } from '@mohar/core/roles.js';
import {
    auditLogExportSchema,
    auditLogQuerySchema,
    verificationQuerySchema,
} from '@mohar/core/schemas/audit-log.js';
import { defineRoute } from '#platform/http/route.js';
import { exportEntries, listEntities, listEntries } from './audit-log.service.js';
import { verifyCompanyLog } from './verification.service.js';

export const auditLogRoutes = [
    defineRoute({
        method: 'get',
        path: '/audit-log',
        summary: 'List audit log entries, newest first',
        allow: STAFF_ROLES,
        query: auditLogQuerySchema,
        handler: (context, { query }) => listEntries(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/audit-log/entities',
        summary: 'List the kinds of record in the audit log',
        allow: HR_AND_LEADERS,
        handler: listEntities,
    }),
    defineRoute({
        method: 'get',
        path: '/audit-log/export',
        summary: 'Download the filtered audit log as CSV',
        allow: HR_AND_LEADERS,
        query: auditLogExportSchema,
        handler: (context, { query }) => exportEntries(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/audit-log/verification',
        summary: 'Check the audit log’s chain',
        allow: HR_AND_LEADERS,
        query: verificationQuerySchema,
        rateLimit: { name: 'log-verifications', maxCount: 30, windowSeconds: 3600 },
        handler: (context, { query }) => verifyCompanyLog(context, query.checkpoint),
    }),
];
