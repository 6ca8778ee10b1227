import { HR_AND_MANAGERS, HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { reasonSchema, toPatchSchema } from '@mohar/core/schemas/fields.js';
import * as schemas from '@mohar/core/schemas/leave.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import * as balances from './balances.service.js';
import * as decisions from './decisions.service.js';
import { getLeaveRequest, listLeaveRequests } from './inbox.service.js';
import * as requests from './requests.service.js';
import { getTeamCalendar } from './team-calendar.service.js';
import * as types from './types.service.js';

const typeRoutes = defineResourceRoutes({
    path: '/leave-types',
    singular: 'a leave type',
    plural: 'leave types',
    list: { allow: STAFF_ROLES, call: types.listLeaveTypes },
    read: { allow: STAFF_ROLES, call: types.getLeaveType },
    create: { allow: HR_ONLY, body: schemas.leaveTypeSchema, call: types.createLeaveType },
    edit: {
        allow: HR_ONLY,
        body: toPatchSchema(schemas.leaveTypeSchema),
        call: types.editLeaveType,
    },
    remove: { allow: HR_ONLY, call: types.deleteLeaveType },
});

const requestRoutes = [
    defineRoute({
        method: 'get',
        path: '/leave-requests/preview',
        summary: 'Check a leave request, and count its days, without saving it',
        allow: HR_ONLY,
        query: schemas.leavePreviewQuerySchema,
        handler: (context, { query }) => requests.previewLeaveRequest(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/leave-requests/:id/unpaid-cost',
        summary: 'Estimate the pay lost if the days beyond the balance are unpaid',
        allow: HR_ONLY,
        handler: (context, { params }) => decisions.estimateUnpaidCost(context, params.id),
    }),
    defineRoute({
        method: 'get',
        path: '/leave-calendar',
        summary: 'Count who is away on each day of a month',
        allow: STAFF_ROLES,
        query: schemas.leaveCalendarQuerySchema,
        handler: (context, { query }) => getTeamCalendar(context, query),
    }),
    ...defineResourceRoutes({
        path: '/leave-requests',
        singular: 'a leave request',
        plural: 'leave requests',
        list: {
            allow: STAFF_ROLES,
            query: schemas.leaveRequestListQuerySchema,
            call: listLeaveRequests,
        },
        read: { allow: STAFF_ROLES, call: getLeaveRequest },
        create: {
            allow: HR_ONLY,
            body: schemas.leaveRequestSchema,
            call: requests.createLeaveRequest,
        },
        edit: {
            allow: HR_ONLY,
            body: toPatchSchema(schemas.ownLeaveRequestSchema),
            call: requests.editLeaveRequest,
        },
        verbs: {
            approve: {
                summary: 'Approve a leave request',
                allow: STAFF_ROLES,
                body: schemas.leaveApprovalSchema,
                call: decisions.approveLeaveRequest,
            },
            reject: {
                summary: 'Reject a leave request',
                allow: STAFF_ROLES,
                body: reasonSchema,
                call: decisions.rejectLeaveRequest,
            },
            cancel: {
                summary: 'Cancel pending or approved leave',
                allow: HR_AND_MANAGERS,
                body: reasonSchema,
                call: decisions.cancelLeaveRequest,
            },
        },
    }),
];

const balanceRoutes = [
    defineRoute({
        method: 'get',
        path: '/leave-balances',
        summary: 'List active employees with their leave balances',
        allow: STAFF_ROLES,
        query: schemas.leaveBalanceListQuerySchema,
        handler: (context, { query }) => balances.listTeamBalances(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/leave-balances',
        summary: 'List an employee’s balance of each paid leave type',
        allow: STAFF_ROLES,
        query: schemas.leaveYearQuerySchema,
        handler: (context, { params, query }) =>
            balances.listEmployeeBalances(context, { ...query, ...params }),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/leave-ledger',
        summary: 'Read the entries behind a leave balance',
        allow: STAFF_ROLES,
        query: schemas.leaveLedgerQuerySchema,
        handler: (context, { params, query }) =>
            balances.getLedger(context, { ...query, ...params }),
    }),
    defineRoute({
        method: 'post',
        path: '/employees/:id/leave-adjustments',
        summary: 'Add days to a leave balance, remove them or encash them',
        allow: HR_ONLY,
        body: schemas.leaveAdjustmentSchema,
        status: 201,
        handler: (context, { params, body }) =>
            balances.adjustBalance(context, { ...body, ...params }),
    }),
];

export const leaveRoutes = [...typeRoutes, ...requestRoutes, ...balanceRoutes];
