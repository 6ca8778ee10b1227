import { claimRequestSchema } from '@mohar/core/schemas/reimbursements.js';
import { getClaimsSummary } from './claims.queries.js';
import { claimRoutes } from './claims.routes.js';
import { authorizeReceiptView, eraseClaimDetails, receiveClaim } from './claims.service.js';

export const reimbursementsArea = {
    routes: claimRoutes,
    listeners: { employeeErased: eraseClaimDetails },
    getHomeSummary: getClaimsSummary,
    fileReaders: { reimbursement: authorizeReceiptView },
    employeeRequests: { reimbursement: { payload: claimRequestSchema, handle: receiveClaim } },
};
