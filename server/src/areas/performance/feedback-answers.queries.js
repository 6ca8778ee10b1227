import { MIN_ANONYMOUS_GROUP_SIZE } from '@mohar/core/performance.js';
import { selectFrom } from '#platform/database/queries.js';

export function revealGroup(context, { cycleId, subjectId, relation }) {
    return selectFrom(context, 'feedbackAnswers')
        .where({ cycleId, subjectId, relation })
        .update({ isRevealed: true });
}

/** Reveals each of the cycle's groups that has enough hidden answers to stay anonymous. */
export function revealCycleGroups(context, cycleId) {
    const selectHidden = () =>
        selectFrom(context, 'feedbackAnswers').where({ cycleId, isRevealed: false });
    const groupColumns = ['subjectId', 'relation'];
    const largeGroups = selectHidden()
        .select(groupColumns)
        .groupBy(groupColumns)
        .havingRaw('count(*) >= ?', [MIN_ANONYMOUS_GROUP_SIZE]);
    return selectHidden().whereIn(groupColumns, largeGroups).update({ isRevealed: true });
}
