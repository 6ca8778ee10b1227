import {
    canRevealAnswers,
    MIN_ANONYMOUS_GROUP_SIZE,
    summarizeFeedback,
} from '@mohar/core/performance.js';
import { recordAudit } from '#platform/audit/record.js';
import { SYSTEM_ACTOR } from '#platform/context.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { revealGroup } from './feedback-answers.queries.js';
import { refreshParticipants } from './participants.queries.js';
import { lockParticipant } from './participants.service.js';

/** Answers leave the server only through this summary. */
export async function getFeedbackSummary(context, { cycleId, subjectId }) {
    const requests = await selectFrom(context, 'feedbackRequests').where({ cycleId, subjectId });
    const answers = await selectFrom(context, 'feedbackAnswers').where({ cycleId, subjectId });
    return summarizeFeedback(requests, answers);
}

async function findGroup(context, { relation, ...round }) {
    const { groups } = await getFeedbackSummary(context, round);
    return groups.find((group) => group.relation === relation);
}

/** Shows a group's answers without waiting for its other reviewers. */
export async function revealAnswers(context, { cycleId, employeeId, relation }) {
    const { employee } = await lockParticipant(context, { cycleId, employeeId }, 'feedback');
    const groupKey = { cycleId, subjectId: employeeId, relation };
    const group = assertFound(await findGroup(context, groupKey));
    if (!canRevealAnswers(group)) {
        throw new RuleError(
            'too_few_answers',
            `Answers are shown only ${MIN_ANONYMOUS_GROUP_SIZE} or more at a time`,
        );
    }
    await revealGroup(context, groupKey);
    recordAudit(context, {
        action: 'update',
        entity: 'feedback',
        entityId: cycleId,
        employeeId,
        teamFields: [],
        summary: `opened ${group.hiddenCount} ${relation}s’ 360° answers about ${employee.name}`,
    });
    return getFeedbackSummary(context, groupKey);
}

/** The request's version and time stay as they are, and the audit entry names neither it nor its reviewer. */
export async function submitFeedback(context, { employee: reviewer, payload }) {
    const { requestId, ratings, comment } = payload;
    const selectRequest = () =>
        selectFrom(context, 'feedbackRequests').where({ id: requestId, reviewerId: reviewer.id });
    const { cycleId, subjectId, relation } = assertFound(await selectRequest().first());
    const { employee: subject } = await lockParticipant(
        context,
        { cycleId, employeeId: subjectId },
        'feedback',
    );
    const updatedCount = await selectRequest()
        .where({ status: 'sent' })
        .update({ status: 'submitted' });
    if (updatedCount === 0) {
        throw new RuleError('already_answered', 'You have already answered this request');
    }
    const groupKey = { cycleId, subjectId, relation };
    await insertRows(context, 'feedbackAnswers', [
        { ...groupKey, ratings, comment, isRevealed: false },
    ]);
    const group = await findGroup(context, groupKey);
    if (group.answeredCount === group.requestedCount && canRevealAnswers(group)) {
        await revealGroup(context, groupKey);
    }
    await refreshParticipants(context, { employeeIds: [subjectId] });
    recordAudit(context, {
        actor: SYSTEM_ACTOR,
        action: 'create',
        entity: 'feedback',
        entityId: cycleId,
        employeeId: subjectId,
        teamFields: [],
        summary: `received a 360° answer about ${subject.name}`,
    });
}
