import { scoreGoal, TOTAL_WEIGHT } from '@mohar/core/performance.js';
import { getAccessibleEmployee, selectWithEmployee } from '#areas/employees/directory.service.js';
import { fetchPage, selectFrom, whereContains, whereDefined } from '#platform/database/queries.js';
import {
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, NotFoundError } from '#platform/errors.js';
import { refreshParticipants } from './participants.queries.js';
import { lockParticipant } from './participants.service.js';

const GOAL = {
    table: 'goals',
    name: 'goal',
    describe: (goal) => `the goal “${goal.objective}”`,
    jsonFields: ['keyResults'],
    teamFields: ['objective', 'keyResults', 'weight'],
};

async function assertWeightFits(context, { id = null, cycleId, employeeId }, weight) {
    const [{ otherWeight }] = await selectFrom(context, 'goals')
        .where({ cycleId, employeeId })
        .whereNot({ id })
        .sum({ otherWeight: 'weight' });
    const freeWeight = TOTAL_WEIGHT - (otherWeight ?? 0);
    if (weight > freeWeight) {
        throw new FieldError({
            weight: `Weights add up to ${TOTAL_WEIGHT}, and the other goals leave ${freeWeight}`,
        });
    }
}

export async function listGoals(context, { q, cycleId, employeeId, ...page }) {
    const query = selectWithEmployee(context, 'goals')
        .modify(whereDefined, { cycleId, employeeId })
        .modify(whereContains, ['objective'], q);
    const { items, nextCursor } = await fetchPage(query, page, ['goals.id']);
    return { items: items.map(scoreGoal), nextCursor };
}

export async function getGoal(context, id) {
    const goal = await getRecord(context, GOAL, id);
    await getAccessibleEmployee(context, goal.employeeId);
    return scoreGoal(goal);
}

export async function createGoal(context, values) {
    await lockParticipant(context, values, 'goals');
    await assertWeightFits(context, values, values.weight);
    const goal = await insertRecord(context, GOAL, values);
    await refreshParticipants(context, { employeeIds: [goal.employeeId] });
    return scoreGoal(goal);
}

export async function editGoal(context, { id, version, ...changes }) {
    await lockParticipant(context, await getRecord(context, GOAL, id), 'goals');
    const goal = await lockRecordAtVersion(context, GOAL, { id, version });
    await assertWeightFits(context, goal, changes.weight ?? goal.weight);
    const edited = await updateRecord(context, GOAL, goal, changes);
    await refreshParticipants(context, { employeeIds: [goal.employeeId] });
    return scoreGoal(edited);
}

export async function deleteGoal(context, id) {
    const goal = await getRecord(context, GOAL, id);
    await lockParticipant(context, goal, 'goals');
    await deleteRecord(context, GOAL, goal);
    await refreshParticipants(context, { employeeIds: [goal.employeeId] });
}

export async function reportGoalProgress(context, { employee, payload }) {
    const { goalId, keyResultIndex, progressPct } = payload;
    const { cycleId, employeeId } = await getRecord(context, GOAL, goalId);
    if (employeeId !== employee.id) {
        throw new NotFoundError();
    }
    await lockParticipant(context, { cycleId, employeeId }, 'progress');
    const goal = await lockRecord(context, GOAL, goalId);
    const keyResult = goal.keyResults[keyResultIndex];
    if (!keyResult) {
        throw new FieldError({ keyResultIndex: 'This goal has no such key result' });
    }
    const keyResults = goal.keyResults.with(keyResultIndex, { ...keyResult, progressPct });
    const summary = `reported ${progressPct}% on “${keyResult.text}”`;
    await updateRecord(context, GOAL, goal, { keyResults }, { summary });
}
