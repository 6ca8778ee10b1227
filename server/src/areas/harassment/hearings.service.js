import { pickFields } from '@mohar/core/collections.js';
import { hasQuorum } from '@mohar/core/harassment/committee.js';
import { assertFound } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { listCaseMembers } from './case-access.js';
import { appendItem, defineCaseStep } from './case-steps.service.js';

function sortHearings(hearings) {
    const getStart = ({ date, time }) => `${date} ${time}`;
    return hearings.toSorted((first, second) => getStart(first).localeCompare(getStart(second)));
}

function getScheduledHearing({ hearings }, hearingId) {
    const hearing = assertFound(hearings.find(({ id }) => id === hearingId));
    if (hearing.status !== 'scheduled') {
        throw new RuleError(
            'wrong_status',
            'A hearing can’t be changed once its minutes are recorded',
        );
    }
    return hearing;
}

function changeHearing({ hearings }, hearing, changes) {
    const otherHearings = hearings.filter((other) => other !== hearing);
    return { hearings: sortHearings([...otherHearings, { ...hearing, ...changes }]) };
}

function assertAfterNotice({ noticeSentOn }, { date }) {
    if (date < noticeSentOn) {
        throw new FieldError({
            date: 'A hearing can’t be before the respondent got the complaint',
        });
    }
}

export const addHearing = defineCaseStep(
    'holdHearing',
    'added a hearing to',
    (_context, harassmentCase, values) => {
        assertAfterNotice(harassmentCase, values);
        const hearings = appendItem(harassmentCase.hearings, { ...values, status: 'scheduled' });
        return { hearings: sortHearings(hearings) };
    },
);

export const rescheduleHearing = defineCaseStep(
    'holdHearing',
    'rescheduled a hearing in',
    (_context, harassmentCase, { hearingId, ...values }) => {
        assertAfterNotice(harassmentCase, values);
        return changeHearing(
            harassmentCase,
            getScheduledHearing(harassmentCase, hearingId),
            values,
        );
    },
);

export const cancelHearing = defineCaseStep(
    'holdHearing',
    'cancelled a hearing in',
    (_context, harassmentCase, { hearingId }) => {
        const hearing = getScheduledHearing(harassmentCase, hearingId);
        return { hearings: harassmentCase.hearings.filter((other) => other !== hearing) };
    },
);

export const recordMinutes = defineCaseStep(
    'holdHearing',
    'recorded a hearing’s minutes in',
    async (context, harassmentCase, { hearingId, attendeeIds, ...minutes }) => {
        const hearing = getScheduledHearing(harassmentCase, hearingId);
        if (hearing.date > context.today) {
            throw new RuleError(
                'not_held_yet',
                'Minutes can be recorded from the day of the hearing',
            );
        }
        const attendees = (await listCaseMembers(context, harassmentCase))
            .filter(({ userId }) => attendeeIds.includes(userId))
            .map((member) => pickFields(member, ['userId', 'name', 'roleInCommittee']));
        if (!hasQuorum(attendees)) {
            throw new FieldError({
                attendeeIds:
                    'No quorum: a hearing needs three members, the presiding member among them',
            });
        }
        return changeHearing(harassmentCase, hearing, { ...minutes, attendees, status: 'held' });
    },
);
