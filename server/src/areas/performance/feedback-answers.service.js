import { summarizeFeedback } from '@mohar/core/performance.js';
import { recordAudit } from '#platform/audit/record.js';
import { SYSTEM_ACTOR } from '#platform/context.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { refreshParticipants } from './participants.queries.js';
import { lockParticipant } from './participants.service.js';

/** This is the only reader of feedback_answers. */
export async function getFeedbackSummary(context, { cycleId, subjectId }) {
    const requests = await selectFrom(context, 'feedbackRequests').where({ cycleId, subjectId });
    const answers = await selectFrom(context, 'feedbackAnswers').where({ cycleId, subjectId });
    return summarizeFeedback(requests, answers);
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
    await insertRows(context, 'feedbackAnswers', [
        { cycleId, subjectId, relation, ratings, comment },
    ]);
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
