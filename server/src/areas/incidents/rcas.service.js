import { groupBy, indexBy } from '@mohar/core/collections.js';
import { assertDepartmentAccess, limitToDepartment } from '#platform/access.js';
import {
    fetchPage,
    buildJoin,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { lockIncident } from './incidents.service.js';
import { getAssignableUser } from './owners.service.js';

const RCA = { table: 'rcas', name: 'rca' };

export const RCA_ACTION = {
    table: 'rcaActions',
    name: 'rcaAction',
    describe: (action) => `the corrective action “${action.text}”`,
};

function selectRcas(context) {
    return selectFrom(context, 'rcas')
        .join(...buildJoin('incidents', 'rcas.incidentId'))
        .select('rcas.*', 'incidents.title as incidentTitle', 'incidents.departmentId');
}

async function attachActions(context, rcas) {
    const rcaIds = rcas.map(({ id }) => id);
    const actions = await selectFrom(context, 'rcaActions')
        .join(...buildJoin('users', 'rcaActions.ownerId'))
        .whereIn('rcaId', rcaIds)
        .orderBy('rcaActions.id')
        .select('rcaActions.*', 'users.name as ownerName');
    const actionsByRca = groupBy(actions, (action) => action.rcaId);
    return rcas.map((rca) => ({ ...rca, actions: actionsByRca.get(rca.id) ?? [] }));
}

export async function listRcas(context, { q, incidentId, ...page }) {
    const query = selectRcas(context)
        .modify(limitToDepartment, context, 'incidents.departmentId')
        .modify(whereDefined, { incidentId })
        .modify(whereContains, ['incidents.title'], q);
    const { items, nextCursor } = await fetchPage(query, page, ['rcas.id'], 'desc');
    return { items: await attachActions(context, items), nextCursor };
}

export async function getRca(context, id) {
    const row = assertFound(await selectRcas(context).where('rcas.id', id).first());
    assertDepartmentAccess(context, row.departmentId);
    const [rca] = await attachActions(context, [row]);
    return rca;
}

/** Makes the stored actions match `actions`. One that is sent without a known id is new. */
async function saveActions(context, rcaId, actions, storedActions = []) {
    const unmatchedById = indexBy(storedActions, (action) => action.id);
    for (const [index, { id, ...values }] of actions.entries()) {
        const stored = unmatchedById.get(id);
        unmatchedById.delete(id);
        if (values.ownerId !== stored?.ownerId) {
            await getAssignableUser(context, values.ownerId, `actions.${index}.ownerId`);
        }
        if (!stored) {
            await insertRecord(context, RCA_ACTION, { ...values, rcaId });
        } else if (Object.keys(values).some((field) => values[field] !== stored[field])) {
            await updateRecord(context, RCA_ACTION, stored, values);
        }
    }
    for (const removedAction of unmatchedById.values()) {
        await deleteRecord(context, RCA_ACTION, removedAction);
    }
}

export async function createRca(context, { actions, ...values }) {
    const incident = await lockIncident(context, values.incidentId);
    const summary = `added a root-cause analysis to “${incident.title}”`;
    const { id } = await insertRecord(context, RCA, values, { summary });
    await saveActions(context, id, actions);
    return getRca(context, id);
}

export async function editRca(context, { id, version, causes, actions }) {
    const stored = await getRca(context, id);
    const rca = await lockRecordAtVersion(context, RCA, { id, version });
    const summary = `changed the root-cause analysis of “${stored.incidentTitle}”`;
    await updateRecord(context, RCA, rca, { causes }, { summary });
    if (actions) {
        await saveActions(context, id, actions, stored.actions);
    }
    return getRca(context, id);
}
