import { CYCLE_STATUSES, getNextStatus } from '@mohar/core/performance.js';
import { isManager, limitToDepartment } from '#platform/access.js';
import { countRows, fetchPage, selectFrom, whereContains } from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { revealCycleGroups } from './feedback-answers.queries.js';
import { refreshParticipants } from './participants.queries.js';

const CYCLE = {
    table: 'performanceCycles',
    name: 'performanceCycle',
    describe: (cycle) => `the performance cycle ${cycle.name}`,
};
const COUNT_FIELDS = [
    'participantCount',
    'goalsOwedCount',
    'feedbackOwedCount',
    'appraisalOwedCount',
];
const ADVANCE_VERBS = {
    goalSetting: 'opened goal setting in',
    review: 'started the review in',
    closed: 'closed',
};

/** A manager's counts cover only their department. */
function selectCycles(context) {
    const totals = selectFrom(context, 'cycleCounts')
        .where({ cycleId: context.db.ref('performanceCycles.id') })
        .modify(limitToDepartment, context, 'departmentId')
        .select(
            COUNT_FIELDS.map((field) =>
                context.db.raw('coalesce(sum(??), 0) as ??', [field, field]),
            ),
        );
    return selectFrom(context, 'performanceCycles')
        .joinRaw('cross join lateral ? totals', [totals])
        .select('performanceCycles.*', 'totals.*');
}

export function assertCycleNotClosed(cycle) {
    if (cycle.status === 'closed') {
        throw new RuleError('cycle_closed', `${cycle.name} is closed, so nothing in it can change`);
    }
}

export function listCycles(context, { q, ...page }) {
    const query = selectCycles(context).modify(whereContains, ['name'], q);
    return fetchPage(query, page, ['start', 'id'], 'desc');
}

export async function getCycle(context, id) {
    return assertFound(await selectCycles(context).where({ id }).first());
}

export async function createCycle(context, values) {
    const { id } = await insertRecord(context, CYCLE, values);
    await refreshParticipants(context, { cycleId: id });
    return getCycle(context, id);
}

async function updateCycle(context, cycle, changes) {
    assertCycleNotClosed(cycle);
    const { status = cycle.status } = changes;
    if (CYCLE_STATUSES.indexOf(status) < CYCLE_STATUSES.indexOf(cycle.status)) {
        throw new FieldError({ status: 'A cycle can’t go back to an earlier stage' });
    }
    const summary = `${ADVANCE_VERBS[status]} ${CYCLE.describe(cycle)}`;
    await updateRecord(context, CYCLE, cycle, changes, status === cycle.status ? {} : { summary });
    if (changes.end) {
        await refreshParticipants(context, { cycleId: cycle.id });
    }
    if (status === 'closed') {
        await revealCycleGroups(context, cycle.id);
    }
    return getCycle(context, cycle.id);
}

export async function editCycle(context, { id, version, ...changes }) {
    return updateCycle(
        context,
        await lockRecordAtVersion(context, CYCLE, { id, version }),
        changes,
    );
}

export async function advanceCycle(context, reference) {
    const cycle = await lockRecordAtVersion(context, CYCLE, reference);
    return updateCycle(context, cycle, { status: getNextStatus(cycle) });
}

export async function deleteCycle(context, id) {
    const cycle = await lockRecord(context, CYCLE, id);
    if (cycle.status !== 'planned') {
        throw new RuleError('wrong_status', 'Only a planned cycle can be deleted');
    }
    await deleteRecord(context, CYCLE, cycle);
}

/** A manager owes their department's appraisals, except their own. */
async function countAppraisalsToWrite(context, cycle) {
    if (!isManager(context) || cycle?.status !== 'review') {
        return 0;
    }
    const { employeeId, departmentId } = context.actor;
    const ownOwed = selectFrom(context, 'cycleParticipants').where({
        cycleId: cycle.id,
        employeeId,
        departmentId,
        finalRating: null,
    });
    return cycle.appraisalOwedCount - (await countRows(ownOwed));
}

export async function getPerformanceSummary(context) {
    const cycle = await selectCycles(context)
        .whereIn('status', ['goalSetting', 'review'])
        .orderByRaw("status = 'review' desc, start desc")
        .first();
    const appraisalsToWriteCount = await countAppraisalsToWrite(context, cycle);
    return { performance: { cycle: cycle ?? null, appraisalsToWriteCount } };
}
