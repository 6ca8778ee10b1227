// Any role can sit on the committee, so every route admits all roles and case-access.js decides.
import { ALL_ROLES } from '@mohar/core/roles.js';
import {
    createIdField,
    listQuerySchema,
    toPatchSchema,
    versionSchema,
} from '@mohar/core/schemas/fields.js';
import * as schemas from '@mohar/core/schemas/harassment.js';
import { MAX_FILE_BYTES } from '#areas/files/files.service.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { admitMember, recuseMember } from './case-members.service.js';
import * as steps from './case-steps.service.js';
import { createCase, listCases, openCase, searchParties } from './cases.service.js';
import { addEvidence, uploadEvidence } from './evidence.service.js';
import * as hearings from './hearings.service.js';
import { listOpenings } from './openings.service.js';

function defineVerb(summary, call, fields) {
    return { summary, call, allow: ALL_ROLES, body: versionSchema.extend(fields) };
}

const hearingId = createIdField('Choose a hearing');

export const caseRoutes = [
    defineRoute({
        method: 'get',
        path: '/harassment-cases/parties',
        summary: 'Find an employee to name as a party (committee members only)',
        allow: ALL_ROLES,
        query: schemas.partyQuerySchema,
        handler: (context, { query }) => searchParties(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/harassment-cases/:id/openings',
        summary: 'List who opened a case',
        allow: ALL_ROLES,
        query: listQuerySchema,
        handler: (context, { params, query }) => listOpenings(context, params.id, query),
    }),
    defineRoute({
        method: 'post',
        path: '/harassment-cases/:id/files',
        summary: 'Upload a file for add-evidence',
        allow: ALL_ROLES,
        upload: { maxBytes: MAX_FILE_BYTES },
        rateLimit: { name: 'uploads', maxCount: 600, windowSeconds: 3600 },
        status: 201,
        handler: (context, { params, file }) => uploadEvidence(context, params.id, file.bytes),
    }),
    ...defineResourceRoutes({
        path: '/harassment-cases',
        singular: 'a harassment case',
        plural: 'the harassment cases that the caller sits on',
        list: { allow: ALL_ROLES, query: schemas.caseListQuerySchema, call: listCases },
        read: { allow: ALL_ROLES, call: openCase },
        create: { allow: ALL_ROLES, body: schemas.caseSchema, call: createCase },
        edit: { allow: ALL_ROLES, body: toPatchSchema(schemas.caseSchema), call: steps.editCase },
        verbs: {
            'start-inquiry': defineVerb(
                'Record that the respondent got the complaint',
                steps.startInquiry,
                schemas.inquiryStartSchema.shape,
            ),
            'record-reply': defineVerb(
                'Record the respondent’s reply',
                steps.recordReply,
                schemas.replySchema.shape,
            ),
            'add-hearing': defineVerb(
                'Schedule a hearing',
                hearings.addHearing,
                schemas.hearingSchema.shape,
            ),
            'reschedule-hearing': defineVerb('Reschedule a hearing', hearings.rescheduleHearing, {
                hearingId,
                ...schemas.hearingSchema.shape,
            }),
            'cancel-hearing': defineVerb('Cancel a hearing', hearings.cancelHearing, { hearingId }),
            'record-minutes': defineVerb('Record a hearing’s minutes', hearings.recordMinutes, {
                hearingId,
                ...schemas.minutesSchema.shape,
            }),
            'add-evidence': defineVerb('Add evidence', addEvidence, schemas.evidenceSchema.shape),
            'add-relief': defineVerb(
                'Recommend interim relief',
                steps.addRelief,
                schemas.reliefSchema.shape,
            ),
            'end-inquiry': defineVerb(
                'End the inquiry',
                steps.endInquiry,
                schemas.inquiryEndSchema.shape,
            ),
            'issue-report': defineVerb(
                'Issue the findings and outcome',
                steps.issueReport,
                schemas.reportSchema.shape,
            ),
            close: defineVerb(
                'Record the employer’s action and close the case',
                steps.closeCase,
                schemas.closureSchema.shape,
            ),
            'close-early': defineVerb(
                'Close a conciliated or withdrawn case',
                steps.closeCaseEarly,
                schemas.earlyClosureSchema.shape,
            ),
            admit: defineVerb(
                'Admit a newer member to the case',
                admitMember,
                schemas.caseMemberSchema.shape,
            ),
            recuse: defineVerb(
                'Take a member off the case',
                recuseMember,
                schemas.caseMemberSchema.shape,
            ),
        },
    }),
];
