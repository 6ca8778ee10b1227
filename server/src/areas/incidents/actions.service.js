// An action's owner may manage another department. They see and complete the action, not its incident.
import { isManager } from '#platform/access.js';
import { fetchPage, buildJoin, selectFrom } from '#platform/database/queries.js';
import { assertVersion, lockRecord, updateRecord } from '#platform/database/records.js';
import { getRca, RCA_ACTION } from './rcas.service.js';

function selectOwnOpenActions(context) {
    return selectFrom(context, 'rcaActions').where({
        'rcaActions.ownerId': context.actor.id,
        done: false,
    });
}

export async function listOwnActions(context, page) {
    const query = selectOwnOpenActions(context)
        .join(...buildJoin('rcas', 'rcaActions.rcaId'))
        .join(...buildJoin('incidents', 'rcas.incidentId'))
        .select('rcaActions.*', 'incidentId', 'title as incidentTitle', 'departmentId');
    const { items, nextCursor } = await fetchPage(query, page, ['rcaActions.due', 'rcaActions.id']);
    const actions = items.map(({ departmentId, incidentId, incidentTitle, ...action }) =>
        isManager(context) && departmentId !== context.actor.departmentId
            ? action
            : { ...action, incidentId, incidentTitle },
    );
    return { items: actions, nextCursor };
}

export function countOwnActions(context) {
    return selectOwnOpenActions(context).first(
        context.db.raw('count(*) as action_count'),
        context.db.raw('count(*) filter (where due < ?) as overdue_action_count', [context.today]),
    );
}

export async function markAction(context, { id, version, done }) {
    const action = await lockRecord(context, RCA_ACTION, id);
    if (action.ownerId !== context.actor.id) {
        await getRca(context, action.rcaId);
    }
    assertVersion(action, version);
    const summary = `${done ? 'completed' : 'reopened'} ${RCA_ACTION.describe(action)}`;
    return updateRecord(context, RCA_ACTION, action, { done }, { summary });
}
