import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { listQuerySchema, toPatchSchema } from '@mohar/core/schemas/fields.js';
import {
    editionParameter,
    policyListQuerySchema,
    policySchema,
} from '@mohar/core/schemas/policies.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { listUnacknowledged } from './acknowledgements.service.js';
import * as policies from './policies.service.js';

export const policyRoutes = [
    ...defineResourceRoutes({
        path: '/policies',
        singular: 'a policy',
        plural: 'policies',
        list: { allow: STAFF_ROLES, query: policyListQuerySchema, call: policies.listPolicies },
        read: { allow: STAFF_ROLES, call: policies.getPolicy },
        create: { allow: HR_ONLY, body: policySchema, call: policies.createPolicy },
        edit: { allow: HR_ONLY, body: toPatchSchema(policySchema), call: policies.editPolicy },
        remove: { allow: HR_ONLY, call: policies.deletePolicy },
        verbs: {
            publish: {
                summary: 'Publish the draft as the next version',
                allow: HR_ONLY,
                call: policies.publishPolicy,
            },
            'discard-draft': {
                summary: 'Discard the draft of the next version',
                allow: HR_ONLY,
                call: policies.discardDraft,
            },
            archive: {
                summary: 'Withdraw a policy from employees',
                allow: HR_ONLY,
                call: policies.archivePolicy,
            },
            restore: {
                summary: 'Put an archived policy back in force',
                allow: HR_ONLY,
                call: policies.restorePolicy,
            },
        },
    }),
    defineRoute({
        method: 'get',
        path: '/policies/:id/editions/:edition',
        summary: 'Read a published version, with the one before it',
        allow: STAFF_ROLES,
        params: { edition: editionParameter },
        handler: (context, { params }) => policies.getEdition(context, params),
    }),
    defineRoute({
        method: 'get',
        path: '/policies/:id/unacknowledged',
        summary: 'List the active employees who have not acknowledged the current version',
        allow: STAFF_ROLES,
        query: listQuerySchema,
        handler: (context, { params, query }) => listUnacknowledged(context, params.id, query),
    }),
];
