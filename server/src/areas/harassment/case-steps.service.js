// The steps of an inquiry. Each takes `(context, { id, version, ...values })` and returns the case.
import { formatFullDate } from '@mohar/core/format.js';
import {
    CASE_STEP_CONDITIONS,
    getInquiryDueDate,
    listHeldHearings,
} from '@mohar/core/harassment/cases.js';
import { createId } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import {
    admitSeats,
    listEligibleSeats,
    listRecusedUserIds,
    lockAccessibleCase,
    updateCase,
} from './case-access.js';
import { assertValidComplaint, presentCase } from './cases.service.js';
import { recordOpening } from './openings.service.js';
import { listWithheldUserIds } from './screening.service.js';

const MAX_LIST_LENGTH = 100;
const COMPLAINANT_FIELDS = [
    'summary',
    'filedOn',
    'occurredOn',
    'complainantEmployeeId',
    'respondentName',
];

/**
 * `name` is the log's action, and the key of the step's condition in CASE_STEP_CONDITIONS, if it
 * has one. `getChanges(context, harassmentCase, values)` returns the fields to change.
 */
export function defineCaseStep(name, phrase, getChanges) {
    return async function performCaseStep(context, { id, version, ...values }) {
        const harassmentCase = await lockAccessibleCase(context, { id, version });
        if (CASE_STEP_CONDITIONS[name]?.(harassmentCase) === false) {
            throw new RuleError('wrong_status', 'This can’t be done at this stage of the case');
        }
        const changes = await getChanges(context, harassmentCase, values);
        await recordOpening(context, harassmentCase);
        const audit = { action: name, phrase };
        return presentCase(context, await updateCase(context, harassmentCase, changes, audit));
    };
}

export function appendItem(items, item) {
    if (items.length >= MAX_LIST_LENGTH) {
        throw new RuleError('too_many', `A case holds at most ${MAX_LIST_LENGTH} of these`);
    }
    return [...items, { id: createId(), ...item }];
}

function assertDateInRange(context, values, field, earliestDate) {
    if (values[field] < earliestDate || values[field] > context.today) {
        throw new FieldError({
            [field]: `Choose a date from ${formatFullDate(earliestDate)} to today`,
        });
    }
}

function getLastActivityDate(harassmentCase) {
    const { filedOn, noticeSentOn, repliedOn, inquiryEndedOn } = harassmentCase;
    const heldDates = listHeldHearings(harassmentCase).map(({ date }) => date);
    const dates = [filedOn, noticeSentOn, repliedOn, inquiryEndedOn, ...heldDates];
    return dates.filter(Boolean).sort().at(-1);
}

/** Hearings that are still only scheduled are dropped. */
function buildInquiryEnd(harassmentCase, date) {
    return {
        inquiryEndedOn: harassmentCase.inquiryEndedOn ?? date,
        hearings: listHeldHearings(harassmentCase),
    };
}

/** Admits the withheld members whom the edit has ruled out as parties. */
async function admitClearedMembers(context, editedCase) {
    const stillWithheldIds = await listWithheldUserIds(context, editedCase);
    const clearedSeats = (await listEligibleSeats(context, editedCase)).filter(
        (seat) => seat.isWithheld && !stillWithheldIds.includes(seat.userId),
    );
    await admitSeats(context, editedCase, clearedSeats);
}

export const editCase = defineCaseStep(
    'edit',
    'edited',
    async (context, harassmentCase, values) => {
        const editedCase = {
            ...harassmentCase,
            ...values,
            complainantRef: values.complainantRef ?? harassmentCase.complainantRef,
            respondentRef: values.respondentRef ?? harassmentCase.respondentRef,
        };
        await assertValidComplaint(context, editedCase);
        const isRewritten = COMPLAINANT_FIELDS.some(
            (field) => (editedCase[field] ?? null) !== (harassmentCase[field] ?? null),
        );
        if (harassmentCase.isFromEmployeeApp && isRewritten) {
            throw new RuleError(
                'sent_by_complainant',
                'What the complainant sent can’t be changed',
            );
        }
        const recusedUserIds = await listRecusedUserIds(context, editedCase);
        await admitClearedMembers(context, { ...editedCase, recusedUserIds });
        return { ...editedCase, recusedUserIds, dueBy: getInquiryDueDate(editedCase.filedOn) };
    },
);

export const startInquiry = defineCaseStep(
    'startInquiry',
    'started the inquiry in',
    (context, harassmentCase, values) => {
        assertDateInRange(context, values, 'noticeSentOn', harassmentCase.filedOn);
        return { ...values, status: 'inquiry' };
    },
);

export const recordReply = defineCaseStep(
    'recordReply',
    'recorded the reply in',
    (context, harassmentCase, values) => {
        assertDateInRange(context, values, 'repliedOn', harassmentCase.noticeSentOn);
        return values;
    },
);

export const addRelief = defineCaseStep(
    'addRelief',
    'recommended interim relief in',
    (context, { reliefs }, values) => ({
        reliefs: appendItem(reliefs, { ...values, date: context.today }),
    }),
);

export const endInquiry = defineCaseStep(
    'endInquiry',
    'ended the inquiry in',
    (context, harassmentCase, values) => {
        assertDateInRange(context, values, 'inquiryEndedOn', getLastActivityDate(harassmentCase));
        return buildInquiryEnd(harassmentCase, values.inquiryEndedOn);
    },
);

export const issueReport = defineCaseStep(
    'issueReport',
    'issued the report on',
    (context, harassmentCase, values) => {
        assertDateInRange(context, values, 'reportIssuedOn', getLastActivityDate(harassmentCase));
        const inquiryEnd = buildInquiryEnd(harassmentCase, values.reportIssuedOn);
        return { ...values, ...inquiryEnd, status: 'reportIssued' };
    },
);

export const closeCase = defineCaseStep('close', 'closed', (context, harassmentCase, values) => {
    assertDateInRange(context, values, 'closedOn', harassmentCase.reportIssuedOn);
    return { ...values, status: 'closed' };
});

export const closeCaseEarly = defineCaseStep(
    'closeEarly',
    'closed',
    (context, harassmentCase, values) => {
        assertDateInRange(context, values, 'closedOn', getLastActivityDate(harassmentCase));
        return { ...values, ...buildInquiryEnd(harassmentCase, values.closedOn), status: 'closed' };
    },
);
