import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { reasonSchema } from '@mohar/core/schemas/fields.js';
import { claimListQuerySchema, claimSchema } from '@mohar/core/schemas/reimbursements.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { getClaim, listClaims } from './claims.queries.js';
import { approveClaim, cancelClaim, createClaim, rejectClaim } from './claims.service.js';

export const claimRoutes = defineResourceRoutes({
    path: '/reimbursements',
    singular: 'a claim',
    plural: 'claims',
    list: { allow: STAFF_ROLES, query: claimListQuerySchema, call: listClaims },
    read: { allow: STAFF_ROLES, call: getClaim },
    create: { allow: HR_ONLY, body: claimSchema, call: createClaim },
    verbs: {
        approve: { summary: 'Approve a claim', allow: STAFF_ROLES, call: approveClaim },
        reject: {
            summary: 'Reject a claim',
            allow: STAFF_ROLES,
            body: reasonSchema,
            call: rejectClaim,
        },
        cancel: {
            summary: 'Cancel an approved claim before it is paid',
            allow: HR_ONLY,
            body: reasonSchema,
            call: cancelClaim,
        },
    },
});
