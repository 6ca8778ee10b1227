import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { listQuerySchema, reasonSchema } from '@mohar/core/schemas/fields.js';
import {
    lineChangesSchema,
    lineListQuerySchema,
    payItemEndSchema,
    payItemListQuerySchema,
    payItemSchema,
    runListQuerySchema,
    runMonthSchema,
} from '@mohar/core/schemas/payroll.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { assumeTaxOpenings, computeRun, confirmTaxOpenings } from './compute.service.js';
import { approveRun, finalizeRun, sendRunBack, submitRun } from './decisions.service.js';
import { editLine, getLine, listLines } from './lines.service.js';
import { getPayrollTrend } from './overview.service.js';
import * as payItems from './pay-items.service.js';
import { listEmployeePayslips } from './payslips.service.js';
import { getBatch, getRun } from './run-view.js';
import { createRun, deleteRun, listRuns } from './runs.service.js';

const COMPUTING_VERB = { allow: HR_ONLY, status: (run) => (run.progress ? 202 : 200) };

export const payrollRoutes = [
    ...defineResourceRoutes({
        path: '/payroll-runs',
        singular: 'a payroll run',
        plural: 'payroll runs',
        list: { allow: HR_AND_LEADERS, query: runListQuerySchema, call: listRuns },
        read: { allow: HR_AND_LEADERS, call: getRun },
        create: { allow: HR_ONLY, body: runMonthSchema, call: createRun },
        remove: { allow: HR_ONLY, call: deleteRun },
        verbs: {
            compute: { ...COMPUTING_VERB, summary: 'Compute a run’s lines', call: computeRun },
            'assume-tax-openings': {
                ...COMPUTING_VERB,
                summary: 'Assume the year’s missing earlier pay and tax, and compute',
                call: assumeTaxOpenings,
            },
            'confirm-tax-openings': {
                ...COMPUTING_VERB,
                summary: 'Confirm the year’s assumed earlier pay and tax, and compute',
                call: confirmTaxOpenings,
            },
            submit: { summary: 'Submit a run for approval', allow: HR_ONLY, call: submitRun },
            approve: { summary: 'Approve a run', allow: HR_AND_LEADERS, call: approveRun },
            'send-back': {
                summary: 'Send a run back for changes',
                allow: HR_AND_LEADERS,
                body: reasonSchema,
                call: sendRunBack,
            },
            lock: { summary: 'Lock an approved run', allow: HR_ONLY, call: finalizeRun },
        },
    }),
    defineRoute({
        method: 'get',
        path: '/payroll-runs/:id/batch',
        summary: 'Read a run’s payment batch, with a page of its lines',
        allow: HR_AND_LEADERS,
        query: lineListQuerySchema,
        handler: (context, { params, query }) => getBatch(context, params.id, query),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll-runs/:id/lines',
        summary: 'List a run’s lines, flagged ones first',
        allow: HR_AND_LEADERS,
        query: lineListQuerySchema,
        handler: (context, { params, query }) => listLines(context, params.id, query),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll-runs/:id/lines/:lineId',
        summary: 'Read a line, with the explanation of each figure',
        allow: HR_AND_LEADERS,
        handler: (context, { params }) => getLine(context, params),
    }),
    defineRoute({
        method: 'patch',
        path: '/payroll-runs/:id/lines/:lineId',
        summary: 'Hold or adjust a line, or resolve a net of 0 or below',
        allow: HR_ONLY,
        body: lineChangesSchema,
        handler: (context, { params, body }) => editLine(context, { ...body, ...params }),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/payslips',
        summary: 'List an employee’s payslips',
        allow: HR_AND_LEADERS,
        query: listQuerySchema,
        handler: (context, { params, query }) => listEmployeePayslips(context, params.id, query),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll-trend',
        summary: 'Read payroll cost and headcount by month and department',
        allow: HR_AND_LEADERS,
        handler: getPayrollTrend,
    }),
    ...defineResourceRoutes({
        path: '/pay-items',
        singular: 'an earning or deduction',
        plural: 'one-off and recurring earnings and deductions',
        list: { allow: HR_AND_LEADERS, query: payItemListQuerySchema, call: payItems.listPayItems },
        read: { allow: HR_AND_LEADERS, call: payItems.getPayItem },
        create: { allow: HR_ONLY, body: payItemSchema, call: payItems.createPayItem },
        edit: {
            summary: 'Set the last month of a recurring earning or deduction',
            allow: HR_ONLY,
            body: payItemEndSchema,
            call: payItems.endPayItem,
        },
        remove: { allow: HR_ONLY, call: payItems.deletePayItem },
    }),
];
