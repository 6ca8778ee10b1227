import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { reasonSchema } from '@mohar/core/schemas/fields.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { approveThresholdRequest } from './company.service.js';
import { decideThresholdRequest, listThresholdRequests } from './threshold-requests.service.js';

export const thresholdRequestRoutes = defineResourceRoutes({
    path: '/threshold-requests',
    plural: 'the requests to raise the approval threshold',
    list: { allow: HR_AND_LEADERS, call: listThresholdRequests },
    verbs: {
        approve: {
            summary: 'Approve a higher approval threshold',
            allow: ['leader'],
            call: approveThresholdRequest,
        },
        reject: {
            summary: 'Reject a higher approval threshold',
            allow: ['leader'],
            body: reasonSchema,
            call: (context, decision) => decideThresholdRequest(context, decision, 'rejected'),
        },
        withdraw: {
            summary: 'Withdraw the request for a higher approval threshold',
            allow: HR_ONLY,
            call: (context, decision) => decideThresholdRequest(context, decision, 'withdrawn'),
        },
    },
});
