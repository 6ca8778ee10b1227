import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { reasonSchema, versionSchema } from '@mohar/core/schemas/fields.js';
import {
    employeeSettlementQuerySchema,
    newSettlementSchema,
    settlementComputeSchema,
    settlementListQuerySchema,
    settlementPaymentSchema,
    settlementRepaymentSchema,
} from '@mohar/core/schemas/settlements.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import * as decisions from './decisions.service.js';
import { recordRepayment } from './dues.service.js';
import * as settlements from './settlements.service.js';

export const settlementRoutes = [
    ...defineResourceRoutes({
        path: '/settlements',
        singular: 'a final settlement',
        plural: 'final settlements',
        list: {
            allow: HR_AND_LEADERS,
            query: settlementListQuerySchema,
            call: settlements.listSettlements,
        },
        read: { allow: HR_AND_LEADERS, call: settlements.getSettlement },
        create: { allow: HR_ONLY, body: newSettlementSchema, call: settlements.createSettlement },
        remove: { allow: HR_ONLY, call: decisions.deleteSettlement },
        verbs: {
            compute: {
                summary: 'Compute a draft settlement again',
                allow: HR_ONLY,
                body: settlementComputeSchema,
                call: decisions.recomputeSettlement,
            },
            submit: {
                summary: 'Submit a settlement for approval',
                allow: HR_ONLY,
                call: decisions.submitSettlement,
            },
            approve: {
                summary: 'Approve a settlement',
                allow: HR_AND_LEADERS,
                call: decisions.approveSettlement,
            },
            'send-back': {
                summary: 'Send a settlement back for changes',
                allow: HR_AND_LEADERS,
                body: reasonSchema,
                call: decisions.sendSettlementBack,
            },
            'mark-paid': {
                summary: 'Record that a settlement was paid ahead of the run',
                allow: HR_ONLY,
                body: versionSchema.extend(settlementPaymentSchema.shape),
                call: decisions.markSettlementPaid,
            },
            'record-repayment': {
                summary: 'Record that a leaver repaid some or all of what they owe',
                allow: HR_ONLY,
                body: versionSchema.extend(settlementRepaymentSchema.shape),
                call: recordRepayment,
            },
        },
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/settlement',
        summary: 'Read an employee’s final settlement, if they have one',
        allow: HR_AND_LEADERS,
        query: employeeSettlementQuerySchema,
        handler: (context, { params, query }) =>
            settlements.getEmployeeSettlement(context, params.id, query),
    }),
];
