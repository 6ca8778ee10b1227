import { HR_AND_LEADERS, HR_AND_MANAGERS, HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { listQuerySchema, toPatchSchema } from '@mohar/core/schemas/fields.js';
import * as schemas from '@mohar/core/schemas/performance.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import * as appraisals from './appraisals.service.js';
import * as cycles from './cycles.service.js';
import { revealAnswers } from './feedback-answers.service.js';
import * as feedback from './feedback-requests.service.js';
import * as goals from './goals.service.js';
import { listParticipants, listRatingSpreads } from './participants.service.js';
import { getReview } from './reviews.service.js';

export const performanceRoutes = [
    ...defineResourceRoutes({
        path: '/performance-cycles',
        singular: 'a performance cycle',
        plural: 'performance cycles',
        list: { allow: STAFF_ROLES, call: cycles.listCycles },
        read: { allow: STAFF_ROLES, call: cycles.getCycle },
        create: { allow: HR_ONLY, body: schemas.newCycleSchema, call: cycles.createCycle },
        edit: {
            allow: HR_ONLY,
            body: toPatchSchema(schemas.cycleChangesSchema),
            call: cycles.editCycle,
        },
        remove: { allow: HR_ONLY, call: cycles.deleteCycle },
        verbs: {
            advance: {
                summary: 'Move a cycle to its next status',
                allow: HR_ONLY,
                call: cycles.advanceCycle,
            },
        },
    }),
    defineRoute({
        method: 'get',
        path: '/performance-cycles/:id/participants',
        summary: 'List a cycle’s people, with what is still owed for each',
        allow: STAFF_ROLES,
        query: schemas.participantListQuerySchema,
        handler: (context, { params, query }) => listParticipants(context, params.id, query),
    }),
    defineRoute({
        method: 'get',
        path: '/performance-cycles/:id/ratings',
        summary: 'List the spread of final ratings in each department',
        allow: HR_AND_LEADERS,
        query: listQuerySchema,
        handler: (context, { params, query }) => listRatingSpreads(context, params.id, query),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/performance',
        summary: 'Read an employee’s goals, 360° feedback and appraisal in one cycle',
        allow: STAFF_ROLES,
        query: schemas.reviewQuerySchema,
        handler: (context, { params, query }) => getReview(context, params.id, query.cycleId),
    }),
    ...defineResourceRoutes({
        path: '/goals',
        singular: 'a goal',
        plural: 'goals',
        list: { allow: STAFF_ROLES, query: schemas.reviewListQuerySchema, call: goals.listGoals },
        read: { allow: STAFF_ROLES, call: goals.getGoal },
        create: { allow: HR_AND_MANAGERS, body: schemas.newGoalSchema, call: goals.createGoal },
        edit: {
            allow: HR_AND_MANAGERS,
            body: toPatchSchema(schemas.goalSchema),
            call: goals.editGoal,
        },
        remove: { allow: HR_AND_MANAGERS, call: goals.deleteGoal },
    }),
    defineRoute({
        method: 'get',
        path: '/feedback-requests/reviewers',
        summary: 'List the reviewers already asked, and those that reporting lines suggest',
        allow: HR_AND_MANAGERS,
        query: schemas.participantSchema,
        handler: (context, { query }) => feedback.listReviewers(context, query),
    }),
    defineRoute({
        method: 'post',
        path: '/feedback-requests/bulk',
        summary: 'Ask several reviewers for 360° feedback',
        allow: HR_AND_MANAGERS,
        body: schemas.feedbackRoundSchema,
        status: 201,
        handler: (context, { body }) => feedback.createFeedbackRequests(context, body),
    }),
    defineRoute({
        method: 'post',
        path: '/feedback-requests/reveal',
        summary: 'Show a group’s anonymous answers without waiting for the rest',
        allow: HR_AND_MANAGERS,
        body: schemas.feedbackGroupSchema,
        handler: (context, { body }) => revealAnswers(context, body),
    }),
    ...defineResourceRoutes({
        path: '/feedback-requests',
        singular: 'a 360° feedback request',
        plural: '360° feedback requests',
        list: {
            allow: STAFF_ROLES,
            query: schemas.feedbackListQuerySchema,
            call: feedback.listFeedbackRequests,
        },
        read: { allow: STAFF_ROLES, call: feedback.getFeedbackRequest },
        create: {
            allow: HR_AND_MANAGERS,
            body: schemas.feedbackRequestSchema,
            call: feedback.createFeedbackRequest,
        },
    }),
    ...defineResourceRoutes({
        path: '/appraisals',
        singular: 'an appraisal',
        plural: 'appraisals',
        list: {
            allow: STAFF_ROLES,
            query: schemas.reviewListQuerySchema,
            call: appraisals.listAppraisals,
        },
        read: { allow: STAFF_ROLES, call: appraisals.getAppraisal },
        create: {
            allow: HR_AND_MANAGERS,
            body: schemas.newAppraisalSchema,
            call: appraisals.createAppraisal,
        },
        edit: {
            allow: HR_AND_MANAGERS,
            body: toPatchSchema(schemas.appraisalSchema),
            call: appraisals.editAppraisal,
        },
    }),
];
