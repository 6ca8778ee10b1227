import { ALL_ROLES, HR_ONLY } from '@mohar/core/roles.js';
import {
    annualReportQuerySchema,
    committeeMemberSchema,
    workshopSchema,
} from '@mohar/core/schemas/harassment.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { addWorkshop, deleteWorkshop, getAnnualReport } from './annual-report.service.js';
import * as changes from './roster-changes.service.js';
import { getSeat, listRoster } from './roster.service.js';

export const committeeRoutes = [
    ...defineResourceRoutes({
        path: '/committee-members',
        singular: 'a committee member',
        plural: 'the committee’s members and pending changes, checked against the Act',
        list: { allow: ALL_ROLES, call: listRoster },
        read: { allow: ALL_ROLES, call: getSeat },
        create: { allow: HR_ONLY, body: committeeMemberSchema, call: changes.proposeMember },
        verbs: {
            remove: {
                summary: 'Propose a committee member’s removal',
                allow: HR_ONLY,
                call: changes.proposeRemoval,
            },
            confirm: {
                summary:
                    'Confirm a roster change, as the presiding member or a leader in her place',
                allow: ALL_ROLES,
                call: changes.confirmChange,
            },
            decline: {
                summary: 'Decline or withdraw a roster change',
                allow: ALL_ROLES,
                call: changes.declineChange,
            },
            refer: {
                summary: 'Refer a roster change to a leader when the presiding member is a party',
                allow: ALL_ROLES,
                call: changes.referChange,
            },
        },
    }),
    ...defineResourceRoutes({
        path: '/committee-workshops',
        singular: 'an awareness workshop (committee members only)',
        create: { allow: ALL_ROLES, body: workshopSchema, call: addWorkshop },
        remove: { allow: ALL_ROLES, call: deleteWorkshop },
    }),
    defineRoute({
        method: 'get',
        path: '/committee-report',
        summary: 'Read the annual report’s counts (committee members only)',
        allow: ALL_ROLES,
        query: annualReportQuerySchema,
        handler: (context, { query }) => getAnnualReport(context, query),
    }),
];
