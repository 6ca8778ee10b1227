import { loanRequestSchema } from '@mohar/core/schemas/loans.js';
import { getLoansSummary } from './loans.queries.js';
import { loanRoutes } from './loans.routes.js';
import { eraseLoanDetails, requestLoan } from './loans.service.js';

export const loansArea = {
    routes: loanRoutes,
    listeners: { employeeErased: eraseLoanDetails },
    getHomeSummary: getLoansSummary,
    employeeRequests: {
        loan: {
            payload: loanRequestSchema,
            handle: (context, { employee, payload }) =>
                requestLoan(context, employee, { ...payload, ratePct: 0 }),
        },
    },
};
