import { z } from 'zod';
import {
    EARLY_OUTCOME_LABELS,
    EMPLOYER_ACTION_LABELS,
    RELIEF_LABELS,
    REPORT_OUTCOME_LABELS,
} from '../harassment/cases.js';
import { COMMITTEE_ROLE_LABELS } from '../harassment/committee.js';
import {
    dateField,
    fileKeyField,
    createIdField,
    listQuerySchema,
    makeOptional,
    createTextField,
    timeField,
} from './fields.js';

const MAX_STATEMENT_LENGTH = 20_000;
const MAX_ATTENDEE_COUNT = 50;
export const FIRST_REPORT_YEAR = 2013;

const statementField = (message) => createTextField(message, MAX_STATEMENT_LENGTH);

export const committeeMemberSchema = z.object({
    userId: createIdField('Choose a person'),
    roleInCommittee: z.enum(Object.keys(COMMITTEE_ROLE_LABELS), 'Choose their seat'),
    isWoman: z.boolean().nullish(),
    termEnd: makeOptional(dateField),
});

export const workshopSchema = z.object({
    title: createTextField('Enter what the workshop covered'),
    heldOn: dateField,
});

export const annualReportQuerySchema = z.object({
    year: z.coerce.number().int().min(FIRST_REPORT_YEAR).max(2099).optional(),
});

export const partyQuerySchema = listQuerySchema.pick({ q: true });

export const caseListQuerySchema = listQuerySchema.extend({
    status: z.enum(['received', 'inquiry', 'reportIssued', 'closed']).optional(),
});

export const caseSchema = z.object({
    filedOn: dateField,
    complainantRef: makeOptional(createTextField('Enter a reference')),
    respondentRef: makeOptional(createTextField('Enter a reference')),
    summary: statementField('Describe the complaint'),
    complainantEmployeeId: makeOptional(createIdField()),
    respondentEmployeeId: makeOptional(createIdField()),
    complainantName: makeOptional(createTextField('Enter a name')),
    respondentName: makeOptional(createTextField('Enter a name')),
    occurredOn: makeOptional(dateField),
});

/** The payload of the employee app's `complaint` request. */
export const complaintSchema = caseSchema.pick({
    summary: true,
    respondentEmployeeId: true,
    respondentName: true,
    occurredOn: true,
});

export const inquiryStartSchema = z.object({ noticeSentOn: dateField });

export const replySchema = z.object({
    repliedOn: dateField,
    reply: statementField('Summarise the reply'),
});

export const hearingSchema = z.object({
    title: createTextField('Say who will be heard'),
    date: dateField,
    time: timeField,
});

export const minutesSchema = z.object({
    attendeeIds: z.array(createIdField(), 'Choose who attended').max(MAX_ATTENDEE_COUNT),
    presentParties: z
        .array(z.enum(['complainant', 'respondent']))
        .max(2)
        .default([]),
    notes: statementField('Write the minutes'),
});

export const evidenceSchema = z.object({
    title: createTextField('Say what this is'),
    fileKey: fileKeyField,
});

export const reliefSchema = z.object({
    kind: z.enum(Object.keys(RELIEF_LABELS), 'Choose the relief'),
    note: createTextField('Describe the relief', 2_000),
});

export const inquiryEndSchema = z.object({ inquiryEndedOn: dateField });

export const reportSchema = z.object({
    outcome: z.enum(Object.keys(REPORT_OUTCOME_LABELS), 'Choose the outcome'),
    findings: statementField('Write the findings'),
    recommendation: statementField('Write what the employer should do'),
    reportIssuedOn: dateField,
});

export const earlyClosureSchema = z.object({
    outcome: z.enum(Object.keys(EARLY_OUTCOME_LABELS), 'Choose how the case ended'),
    closingNote: statementField('Record the terms or the reason'),
    closedOn: dateField,
});

export const closureSchema = z.object({
    actionTaken: z.enum(Object.keys(EMPLOYER_ACTION_LABELS), 'Choose what the employer did'),
    closingNote: makeOptional(statementField('Add a note')),
    closedOn: dateField,
});

export const caseMemberSchema = z.object({ userId: createIdField('Choose a member') });
