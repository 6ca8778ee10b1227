import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { reasonSchema, versionSchema } from '@mohar/core/schemas/fields.js';
import {
    disbursementSchema,
    emiMonthSchema,
    loanApprovalSchema,
    loanListQuerySchema,
    loanSchema,
    prepaymentSchema,
} from '@mohar/core/schemas/loans.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { getLoan, listLoans } from './loans.queries.js';
import * as loans from './loans.service.js';

export const loanRoutes = defineResourceRoutes({
    path: '/loans',
    singular: 'a loan',
    plural: 'loans',
    list: { allow: HR_AND_LEADERS, query: loanListQuerySchema, call: listLoans },
    read: { allow: HR_AND_LEADERS, call: getLoan },
    create: { allow: HR_ONLY, body: loanSchema, call: loans.createLoan },
    verbs: {
        approve: {
            summary: 'Approve a loan, which fixes its EMI',
            allow: HR_AND_LEADERS,
            body: loanApprovalSchema,
            call: loans.approveLoan,
        },
        reject: {
            summary: 'Reject a loan',
            allow: HR_AND_LEADERS,
            body: reasonSchema,
            call: loans.rejectLoan,
        },
        cancel: {
            summary: 'Cancel an approved loan that was not paid out',
            allow: HR_AND_LEADERS,
            body: reasonSchema,
            call: loans.cancelLoan,
        },
        disburse: {
            summary: 'Record that a loan was paid out, and start its EMIs',
            allow: HR_AND_LEADERS,
            body: versionSchema.extend(disbursementSchema.shape),
            call: loans.disburseLoan,
        },
        prepay: {
            summary: 'Record a prepayment',
            allow: HR_AND_LEADERS,
            body: versionSchema.extend(prepaymentSchema.shape),
            call: loans.prepayLoan,
        },
        skip: {
            summary: 'Skip one month’s EMI',
            allow: HR_AND_LEADERS,
            body: versionSchema.extend(emiMonthSchema.shape),
            call: loans.skipEmi,
        },
        restore: {
            summary: 'Restore a skipped EMI',
            allow: HR_AND_LEADERS,
            body: versionSchema.extend(emiMonthSchema.shape),
            call: loans.restoreEmi,
        },
    },
});
