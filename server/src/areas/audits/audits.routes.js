import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import * as schemas from '@mohar/core/schemas/audits.js';
import { versionSchema } from '@mohar/core/schemas/fields.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { getAudit, listAudits, runAudit } from './audits.service.js';
import { assignFinding, assignRuleFindings, listFindings } from './findings.service.js';

export const auditRoutes = [
    ...defineResourceRoutes({
        path: '/audits',
        singular: 'an audit',
        plural: 'audits, newest first',
        list: { allow: HR_AND_LEADERS, query: schemas.auditListQuerySchema, call: listAudits },
        read: { allow: HR_AND_LEADERS, call: getAudit },
        create: {
            summary: 'Run a data-quality or compliance audit',
            allow: HR_ONLY,
            body: schemas.auditSchema,
            rateLimit: { name: 'audits', maxCount: 120, windowSeconds: 3600 },
            call: runAudit,
        },
    }),
    defineRoute({
        method: 'post',
        path: '/audit-findings/assign',
        summary: 'Assign all of one rule’s unassigned findings',
        allow: HR_ONLY,
        body: schemas.ruleAssignmentSchema,
        handler: (context, { body }) => assignRuleFindings(context, body),
    }),
    ...defineResourceRoutes({
        path: '/audit-findings',
        plural: 'audit findings',
        list: { allow: HR_AND_LEADERS, query: schemas.findingListQuerySchema, call: listFindings },
        verbs: {
            assign: {
                summary: 'Assign a finding, with a date',
                allow: HR_ONLY,
                body: versionSchema.extend(schemas.assignmentSchema.shape),
                call: assignFinding,
            },
        },
    }),
];
