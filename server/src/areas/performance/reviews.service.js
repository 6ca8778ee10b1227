import { pickFields } from '@mohar/core/collections.js';
import { scoreGoals } from '@mohar/core/performance.js';
import { getAccessibleEmployee } from '#areas/employees/directory.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { selectAppraisals } from './appraisals.service.js';
import { getFeedbackSummary } from './feedback-answers.service.js';
import { refreshParticipants } from './participants.queries.js';
import { listEmployeeCycles } from './participants.service.js';

const STATUSES_BY_RELEVANCE = ['review', 'goalSetting', 'closed', 'planned'];

function chooseDefaultCycle(cycles) {
    return STATUSES_BY_RELEVANCE.flatMap((status) =>
        cycles.filter((cycle) => cycle.status === status),
    )[0];
}

/** `cycle` is null for an employee who is in no cycle. */
export async function getReview(context, employeeId, cycleId) {
    const employee = pickFields(await getAccessibleEmployee(context, employeeId), [
        'id',
        'name',
        'code',
        'designation',
    ]);
    const cycles = await listEmployeeCycles(context, employeeId);
    const cycle = cycleId
        ? assertFound(cycles.find(({ id }) => id === cycleId))
        : chooseDefaultCycle(cycles);
    if (!cycle) {
        return { employee, cycles, cycle: null };
    }
    const [goals, feedback, appraisal = null] = await Promise.all([
        selectFrom(context, 'goals').where({ cycleId: cycle.id, employeeId }).orderBy('id'),
        getFeedbackSummary(context, { cycleId: cycle.id, subjectId: employeeId }),
        selectAppraisals(context)
            .where({ cycleId: cycle.id, 'appraisals.employeeId': employeeId })
            .first(),
    ]);
    return { employee, cycles, cycle, ...scoreGoals(goals), feedback, appraisal };
}

export async function eraseReviews(context, { employeeId }) {
    await selectFrom(context, 'goals').where({ employeeId }).delete();
    await selectFrom(context, 'appraisals').where({ employeeId }).delete();
    await selectFrom(context, 'feedbackAnswers').where({ subjectId: employeeId }).delete();
    await selectFrom(context, 'feedbackRequests').where({ subjectId: employeeId }).delete();
    await refreshParticipants(context, { employeeIds: [employeeId] });
}
