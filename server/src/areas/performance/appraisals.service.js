import { selectWithEmployee, whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import { fetchPage, buildJoin, whereDefined } from '#platform/database/queries.js';
import {
    getRecord,
    insertRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { ForbiddenError } from '#platform/errors.js';
import { refreshParticipants } from './participants.queries.js';
import { lockParticipant } from './participants.service.js';

const APPRAISAL = { table: 'appraisals', name: 'appraisal', teamFields: ['status'] };

/** Nobody reads a draft of their own appraisal. */
export function selectAppraisals(context) {
    return selectWithEmployee(context, 'appraisals')
        .leftJoin(...buildJoin('users', 'appraisals.appraisedBy'))
        .select('users.name as appraisedByName')
        .where((visible) =>
            visible
                .where('appraisals.status', 'final')
                .orWhereNot('appraisals.employeeId', context.actor.employeeId),
        );
}

function describeSave(employee, status) {
    return status === 'final'
        ? { action: 'finalise', summary: `finalised ${employee.name}’s appraisal` }
        : { summary: `drafted ${employee.name}’s appraisal` };
}

export function listAppraisals(context, { q, cycleId, employeeId, ...page }) {
    const query = selectAppraisals(context)
        .modify(whereDefined, { cycleId, 'appraisals.employeeId': employeeId })
        .modify(whereMatchesEveryTerm, q);
    return fetchPage(query, page, ['appraisals.id'], 'desc');
}

export async function getAppraisal(context, id) {
    await getRecord(context, APPRAISAL, id);
    const appraisal = await selectAppraisals(context).where('appraisals.id', id).first();
    if (!appraisal) {
        throw new ForbiddenError();
    }
    return appraisal;
}

export async function createAppraisal(context, values) {
    const { employee } = await lockParticipant(context, values, 'appraisal');
    const { id } = await insertRecord(
        context,
        APPRAISAL,
        { ...values, appraisedBy: context.actor.id },
        describeSave(employee, values.status),
    );
    await refreshParticipants(context, { employeeIds: [employee.id] });
    return getAppraisal(context, id);
}

export async function editAppraisal(context, { id, version, ...changes }) {
    const { employee } = await lockParticipant(
        context,
        await getRecord(context, APPRAISAL, id),
        'appraisal',
    );
    const appraisal = await lockRecordAtVersion(context, APPRAISAL, { id, version });
    await updateRecord(
        context,
        APPRAISAL,
        appraisal,
        { ...changes, appraisedBy: context.actor.id },
        describeSave(employee, changes.status),
    );
    await refreshParticipants(context, { employeeIds: [employee.id] });
    return getAppraisal(context, id);
}
