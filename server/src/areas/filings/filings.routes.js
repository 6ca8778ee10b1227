import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { reasonSchema, toPatchSchema, versionSchema } from '@mohar/core/schemas/fields.js';
import * as schemas from '@mohar/core/schemas/filings.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import * as changes from './filing-changes.service.js';
import { checkFilingFile, createFilingFile } from './filing-files.service.js';
import { getComplianceCalendar, getFiling, listFilings } from './filings.service.js';
import * as recurring from './recurring-deadlines.service.js';
import { editFilingSettings, getFilingSettings } from './settings.service.js';

function defineVerb(summary, schema, call) {
    return { summary, allow: HR_ONLY, body: versionSchema.extend(schema.shape), call };
}

export const filingRoutes = [
    ...defineResourceRoutes({
        path: '/filings',
        singular: 'a filing',
        plural: 'filings',
        list: { allow: HR_AND_LEADERS, query: schemas.filingListQuerySchema, call: listFilings },
        read: { allow: HR_AND_LEADERS, call: getFiling },
        verbs: {
            'mark-filed': defineVerb(
                'Mark a filing as filed',
                schemas.filedDetailsSchema,
                changes.markFiled,
            ),
            correct: defineVerb(
                'Correct what was recorded as filed',
                schemas.filingCorrectionSchema,
                changes.correctFiling,
            ),
            reopen: defineVerb('Mark a filing as not filed', reasonSchema, changes.reopenFiling),
            assign: defineVerb(
                'Change a filing’s owner',
                schemas.filingOwnerSchema,
                changes.assignFiling,
            ),
            'change-due-date': defineVerb(
                'Set a filing’s due date',
                schemas.dueDateSchema,
                changes.changeDueDate,
            ),
        },
    }),
    defineRoute({
        method: 'get',
        path: '/filings/:id/file',
        summary: 'Download a filing’s file for its portal',
        allow: HR_AND_LEADERS,
        query: schemas.fileQuerySchema,
        handler: (context, { params, query }) => createFilingFile(context, params.id, query),
    }),
    defineRoute({
        method: 'get',
        path: '/filings/:id/file/check',
        summary: 'List what the portal would refuse in a filing’s file',
        allow: HR_AND_LEADERS,
        handler: (context, { params }) => checkFilingFile(context, params.id),
    }),
    defineRoute({
        method: 'get',
        path: '/compliance-calendar',
        summary: 'Read a month’s deadlines and who is overdue',
        allow: HR_AND_LEADERS,
        query: schemas.calendarQuerySchema,
        handler: (context, { query }) => getComplianceCalendar(context, query),
    }),
    ...defineResourceRoutes({
        path: '/recurring-deadlines',
        singular: 'a recurring deadline',
        plural: 'the company’s own recurring deadlines',
        list: { allow: HR_AND_LEADERS, call: recurring.listRecurringDeadlines },
        read: { allow: HR_AND_LEADERS, call: recurring.getRecurringDeadline },
        create: {
            allow: HR_ONLY,
            body: schemas.recurringDeadlineSchema,
            call: recurring.createRecurringDeadline,
        },
        edit: {
            allow: HR_ONLY,
            body: toPatchSchema(schemas.recurringDeadlineSchema),
            call: recurring.editRecurringDeadline,
        },
        remove: { allow: HR_ONLY, call: recurring.deleteRecurringDeadline },
    }),
    defineRoute({
        method: 'get',
        path: '/filing-settings',
        summary: 'Read the schemes, registration numbers and default owners',
        allow: HR_AND_LEADERS,
        handler: getFilingSettings,
    }),
    defineRoute({
        method: 'patch',
        path: '/filing-settings',
        summary: 'Change the schemes, registration numbers and default owners',
        allow: HR_ONLY,
        body: toPatchSchema(schemas.filingSettingsSchema),
        handler: (context, { body }) => editFilingSettings(context, body),
    }),
];
