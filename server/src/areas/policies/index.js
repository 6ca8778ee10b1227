import { policyAckSchema } from '@mohar/core/schemas/policies.js';
import { acknowledgePolicies, copyEmployeeFields } from './acknowledgements.service.js';
import { policyRoutes } from './policies.routes.js';
import { getPolicySummary } from './policies.service.js';

export const policiesArea = {
    routes: policyRoutes,
    listeners: { employeesChanged: copyEmployeeFields },
    getHomeSummary: getPolicySummary,
    employeeRequests: {
        policyAck: { payload: policyAckSchema, handleBatch: acknowledgePolicies },
    },
};
