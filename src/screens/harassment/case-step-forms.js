import {
    EARLY_OUTCOME_LABELS,
    EMPLOYER_ACTION_LABELS,
    RELIEF_LABELS,
    REPORT_OUTCOME_LABELS,
} from '@mohar/core/harassment/cases.js';
import * as schemas from '@mohar/core/schemas/harassment.js';
import { FileField } from '../../components/files/index.js';
import {
    ChipField,
    DateField,
    RadioField,
    SelectField,
    TimeField,
    toOptions,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { getEvidenceUploadPath } from '../../services/harassment.service.js';
import { ConfidentialTextField } from './Confidential.js';

export const PARTY_LABELS = { complainant: 'Complainant', respondent: 'Respondent' };

function PastDateField(props) {
    return <DateField maxDate={useToday()} {...props} />;
}

function StatementField(props) {
    return <ConfidentialTextField multiline minHeight={120} {...props} />;
}

const HEARING_FORM = {
    schema: schemas.hearingSchema,
    submitLabel: 'Save hearing',
    successMessage: 'Hearing saved',
    Fields: () => (
        <>
            <ConfidentialTextField
                name="title"
                label="Who will be heard"
                placeholder="Such as two witnesses"
            />
            <DateField name="date" label="Date" />
            <TimeField name="time" label="Time" />
        </>
    ),
};

/** The form of each step of a case. `todayField` names the date that starts as today. */
export const CASE_STEP_FORMS = {
    startInquiry: {
        verb: 'start-inquiry',
        title: 'Start inquiry',
        icon: 'search',
        schema: schemas.inquiryStartSchema,
        todayField: 'noticeSentOn',
        successMessage: 'Inquiry started',
        note: 'Give the respondent a copy of the complaint yourselves: Mohar sends nothing. They have 10 working days to reply.',
        Fields: () => <PastDateField name="noticeSentOn" label="Respondent got the copy on" />,
    },
    recordReply: {
        verb: 'record-reply',
        title: 'Record the reply',
        icon: 'reply',
        schema: schemas.replySchema,
        todayField: 'repliedOn',
        successMessage: 'Reply recorded',
        Fields: () => (
            <>
                <PastDateField name="repliedOn" label="Received on" />
                <StatementField name="reply" label="Respondent’s reply" />
            </>
        ),
    },
    holdHearing: { ...HEARING_FORM, verb: 'add-hearing', title: 'Add hearing', icon: 'plus' },
    rescheduleHearing: { ...HEARING_FORM, verb: 'reschedule-hearing', title: 'Reschedule hearing' },
    recordMinutes: {
        verb: 'record-minutes',
        title: 'Record minutes',
        schema: schemas.minutesSchema,
        successMessage: 'Minutes recorded',
        note: 'Minutes can’t be changed once they are recorded.',
        Fields: ({ harassmentCase }) => (
            <>
                <ChipField
                    name="attendeeIds"
                    label="Members present"
                    isMultiple
                    hint="A quorum is three, the presiding member among them."
                    options={harassmentCase.members.map(({ userId, name }) => ({
                        value: userId,
                        label: name,
                    }))}
                />
                <ChipField
                    name="presentParties"
                    label="Parties present"
                    isMultiple
                    isOptional
                    options={toOptions(PARTY_LABELS)}
                />
                <StatementField name="notes" label="Minutes" />
            </>
        ),
    },
    addEvidence: {
        verb: 'add-evidence',
        title: 'Add evidence',
        icon: 'paperclip',
        schema: schemas.evidenceSchema,
        successMessage: 'Evidence added',
        note: 'Evidence is encrypted, and can’t be removed.',
        Fields: ({ harassmentCase }) => (
            <>
                <ConfidentialTextField name="title" label="What it is" />
                <FileField
                    name="fileKey"
                    label="File"
                    uploadPath={getEvidenceUploadPath(harassmentCase)}
                />
            </>
        ),
    },
    addRelief: {
        verb: 'add-relief',
        title: 'Add interim relief',
        icon: 'hands-helping',
        schema: schemas.reliefSchema,
        successMessage: 'Relief recorded',
        note: 'This records the committee’s recommendation. Ask the employer to carry it out: Mohar tells no one.',
        Fields: () => (
            <>
                <RadioField name="kind" label="Relief" options={toOptions(RELIEF_LABELS)} />
                <ConfidentialTextField name="note" label="Details" multiline />
            </>
        ),
    },
    endInquiry: {
        verb: 'end-inquiry',
        title: 'End the inquiry',
        icon: 'flag-checkered',
        schema: schemas.inquiryEndSchema,
        todayField: 'inquiryEndedOn',
        successMessage: 'Inquiry ended',
        note: 'Scheduled hearings are cancelled, and the report is due within 10 days.',
        Fields: () => <PastDateField name="inquiryEndedOn" label="Ended on" />,
    },
    issueReport: {
        verb: 'issue-report',
        title: 'Issue report',
        icon: 'file-signature',
        schema: schemas.reportSchema,
        todayField: 'reportIssuedOn',
        successMessage: 'Report issued',
        note: 'The report is final and ends the inquiry. The employer has 60 days to act.',
        Fields: () => (
            <>
                <RadioField
                    name="outcome"
                    label="Outcome"
                    options={toOptions(REPORT_OUTCOME_LABELS)}
                />
                <StatementField name="findings" label="Findings" />
                <ConfidentialTextField name="recommendation" label="Recommendation" multiline />
                <PastDateField name="reportIssuedOn" label="Issued on" />
            </>
        ),
    },
    close: {
        verb: 'close',
        title: 'Close case',
        icon: 'check',
        schema: schemas.closureSchema,
        todayField: 'closedOn',
        successMessage: 'Case closed',
        note: 'A closed case can be read but not changed.',
        Fields: () => (
            <>
                <SelectField
                    name="actionTaken"
                    label="Employer’s action"
                    options={toOptions(EMPLOYER_ACTION_LABELS)}
                />
                <PastDateField name="closedOn" label="Acted on" />
                <StatementField name="closingNote" label="Note" isOptional />
            </>
        ),
    },
    closeEarly: {
        verb: 'close-early',
        title: 'Close without a report',
        icon: 'handshake',
        schema: schemas.earlyClosureSchema,
        todayField: 'closedOn',
        submitLabel: 'Close case',
        successMessage: 'Case closed',
        note: 'Do this only at the complainant’s request. A closed case can’t be reopened.',
        Fields: () => (
            <>
                <RadioField
                    name="outcome"
                    label="How it ended"
                    options={toOptions(EARLY_OUTCOME_LABELS)}
                />
                <StatementField name="closingNote" label="Terms or reason" />
                <PastDateField name="closedOn" label="Ended on" />
            </>
        ),
    },
};
