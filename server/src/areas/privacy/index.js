import { ALL_ROLES, HR_ONLY } from '@mohar/core/roles.js';
import {
    deletionRequestListQuerySchema,
    deletionRequestSchema,
} from '@mohar/core/schemas/deletion-requests.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import * as requests from './deletion-requests.service.js';

export const privacyArea = {
    routes: defineResourceRoutes({
        path: '/deletion-requests',
        singular: 'a deletion request',
        plural: 'deletion requests',
        list: {
            allow: ALL_ROLES,
            query: deletionRequestListQuerySchema,
            call: requests.listRequests,
        },
        read: { allow: ALL_ROLES, call: requests.getRequest },
        create: { allow: ALL_ROLES, body: deletionRequestSchema, call: requests.createRequest },
        remove: {
            summary: 'Withdraw a deletion request',
            allow: ALL_ROLES,
            call: requests.withdrawRequest,
        },
        verbs: {
            complete: {
                summary: 'Erase the personal data',
                allow: HR_ONLY,
                call: requests.completeRequest,
            },
        },
    }),
    getHomeSummary: requests.getPrivacySummary,
};
