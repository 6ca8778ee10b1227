import { indexBy, pickFields } from '@mohar/core/collections.js';
import { isCurrentEmployee } from '@mohar/core/employees.js';
import { formatCount } from '@mohar/core/format.js';
import { getRelation, isActivityOpen, isAnonymousRelation } from '@mohar/core/performance.js';
import {
    getAccessibleEmployee,
    getReferencedEmployee,
    whereHasStatus,
} from '#areas/employees/directory.service.js';
import { limitToDepartment } from '#platform/access.js';
import { recordAudit } from '#platform/audit/record.js';
import {
    fetchPage,
    hasRows,
    insertRows,
    buildJoin,
    selectFrom,
    whereDefined,
} from '#platform/database/queries.js';
import { createId, getRecord } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { getFeedbackSummary } from './feedback-answers.service.js';
import { refreshParticipants } from './participants.queries.js';
import { listEmployeeCycles, lockParticipant } from './participants.service.js';

const FEEDBACK_REQUEST = { table: 'feedbackRequests' };
const MAX_SUGGESTIONS_PER_RELATION = 6;

/** Who has answered would identify the author of an anonymous answer, so it is withheld. */
function presentRequest(request) {
    return {
        ...pickFields(request, ['id', 'version', 'cycleId', 'subjectId', 'relation']),
        ...(!isAnonymousRelation(request.relation) &&
            pickFields(request, ['reviewerId', 'status'])),
    };
}

export async function listFeedbackRequests(context, { cycleId, subjectId, ...page }) {
    const query = selectFrom(context, 'feedbackRequests')
        .join(...buildJoin('employees', 'feedbackRequests.subjectId'))
        .modify(limitToDepartment, context)
        .modify(whereDefined, { cycleId, subjectId })
        .select('feedbackRequests.*');
    const { items, nextCursor } = await fetchPage(query, page, ['feedbackRequests.id'], 'desc');
    return { items: items.map(presentRequest), nextCursor };
}

export async function getFeedbackRequest(context, id) {
    const request = await getRecord(context, FEEDBACK_REQUEST, id);
    await getAccessibleEmployee(context, request.subjectId);
    return presentRequest(request);
}

export async function listReviewers(context, { cycleId, employeeId: subjectId }) {
    const subject = await getAccessibleEmployee(context, subjectId);
    const requests = await selectFrom(context, 'feedbackRequests').where({ cycleId, subjectId });
    const requestsByReviewerId = indexBy(requests, (request) => request.reviewerId);
    const askedIds = [...requestsByReviewerId.keys()];
    const selectEmployees = () =>
        selectFrom(context, 'employees')
            .modify(limitToDepartment, context)
            .select('id', 'name', 'code', 'designation', 'managerId')
            .orderBy('name');
    const selectCandidates = (conditions = {}) =>
        selectEmployees()
            .where(conditions)
            .modify(whereHasStatus, context, 'current')
            .whereNotIn('id', askedIds)
            .limit(MAX_SUGGESTIONS_PER_RELATION);
    const { managerId, departmentId } = subject;
    const [{ groups }, asked, ...candidates] = await Promise.all([
        getFeedbackSummary(context, { cycleId, subjectId }),
        selectEmployees().whereIn('id', askedIds),
        selectCandidates().whereIn('id', [subjectId, managerId]),
        selectCandidates(managerId ? { managerId } : { managerId, departmentId }).whereNot({
            id: subjectId,
        }),
        selectCandidates({ managerId: subjectId }),
    ]);
    const addRelation = (reviewer) => ({
        ...reviewer,
        relation: requestsByReviewerId.get(reviewer.id)?.relation ?? getRelation(subject, reviewer),
    });
    return {
        subject: pickFields(subject, ['id', 'name', 'managerId']),
        groups,
        asked: asked.map(addRelation),
        suggested: candidates.flat().map(addRelation),
    };
}

async function getOpenCycleId(context, subjectId) {
    const cycles = await listEmployeeCycles(context, subjectId);
    const cycle = cycles.find((candidate) => isActivityOpen(candidate, 'feedback'));
    if (!cycle) {
        throw new RuleError('no_open_cycle', 'Feedback needs a cycle in goal setting or review');
    }
    return cycle.id;
}

async function checkReviewer(context, { subject, round }, { reviewerId, relation: givenRelation }) {
    const reviewer = await getReferencedEmployee(context, reviewerId, 'reviewerId');
    const derivedRelation = getRelation(subject, reviewer);
    const relation = givenRelation ?? derivedRelation;
    // Where no reporting line is recorded, the caller may state one.
    const isLineUnknown = { manager: !subject.managerId, report: !reviewer.managerId }[relation];
    if (relation !== derivedRelation && !(derivedRelation === 'peer' && isLineUnknown)) {
        throw new FieldError({
            relation: `By the reporting lines, the relation is “${derivedRelation}”`,
        });
    }
    if (!isCurrentEmployee(reviewer, context.today)) {
        throw new RuleError('not_active', `${reviewer.name} isn’t an active employee`);
    }
    if (await hasRows(selectFrom(context, 'feedbackRequests').where({ ...round, reviewerId }))) {
        throw new RuleError('already_asked', `${reviewer.name} has already been asked`);
    }
    return { reviewerId, relation };
}

async function askReviewers(context, { cycleId, subjectId }, reviewers) {
    const subject = await getReferencedEmployee(context, subjectId, 'subjectId');
    const round = { subjectId, cycleId: cycleId ?? (await getOpenCycleId(context, subjectId)) };
    await lockParticipant(context, { cycleId: round.cycleId, employeeId: subjectId }, 'feedback');
    const requests = [];
    for (const reviewer of reviewers) {
        requests.push({
            id: createId(),
            version: 1,
            status: 'sent',
            ...round,
            ...(await checkReviewer(context, { subject, round }, reviewer)),
            createdAt: context.now,
            updatedAt: context.now,
        });
    }
    await insertRows(context, 'feedbackRequests', requests);
    await refreshParticipants(context, { employeeIds: [subjectId] });
    recordAudit(context, {
        action: 'create',
        entity: 'feedbackRequest',
        entityId: requests[0].id,
        employeeId: subjectId,
        teamFields: [],
        summary: `asked ${formatCount(requests.length, 'person', 'people')} for 360° feedback on ${subject.name}`,
    });
    return requests.map(presentRequest);
}

export async function createFeedbackRequest(context, { reviewerId, relation, ...round }) {
    const [request] = await askReviewers(context, round, [{ reviewerId, relation }]);
    return request;
}

export async function createFeedbackRequests(context, { reviewerIds, ...round }) {
    const reviewers = [...new Set(reviewerIds)].map((reviewerId) => ({ reviewerId }));
    return { items: await askReviewers(context, round, reviewers) };
}
