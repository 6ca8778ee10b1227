import { UNRESOLVED_STATUSES } from '@mohar/core/incidents.js';
import { limitToDepartment } from '#platform/access.js';
import {
    countRows,
    fetchPage,
    buildJoin,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';

export function selectIncidents(context) {
    return selectFrom(context, 'incidents')
        .leftJoin(...buildJoin('departments', 'incidents.departmentId'))
        .leftJoin(...buildJoin('users as owners', 'incidents.ownerId'))
        .select('incidents.*', 'departments.name as departmentName', 'owners.name as ownerName');
}

export function listIncidents(
    context,
    { q, status, severity, departmentId, isUnresolved, ...page },
) {
    const query = selectIncidents(context)
        .modify(limitToDepartment, context, 'incidents.departmentId')
        .modify(whereDefined, {
            'incidents.status': status,
            'incidents.severity': severity,
            'incidents.departmentId': departmentId,
        })
        .modify(whereContains, ['incidents.title', 'incidents.location'], q);
    if (isUnresolved !== undefined) {
        query.where('incidents.status', isUnresolved ? 'in' : 'not in', UNRESOLVED_STATUSES);
    }
    return fetchPage(query, page, ['incidents.occurredAt', 'incidents.id'], 'desc');
}

export function countUnresolvedIncidents(context) {
    return countRows(
        selectFrom(context, 'incidents')
            .modify(limitToDepartment, context, 'incidents.departmentId')
            .whereIn('status', UNRESOLVED_STATUSES),
    );
}

/** A manager gets only the people of their own department. */
export function listPeople(context, employeeIds) {
    return selectFrom(context, 'employees')
        .modify(limitToDepartment, context)
        .whereIn('id', employeeIds)
        .orderBy('name')
        .select('id', 'name', 'code', 'designation');
}

export function listPhotos(context, incidentId) {
    return selectFrom(context, 'files')
        .where({ recordType: 'incident', recordId: incidentId })
        .orderBy(['createdAt', 'id'])
        .select('id as fileKey', 'mime');
}

export function listEvents(context, incidentId) {
    return selectFrom(context, 'incidentEvents')
        .join(...buildJoin('users', 'incidentEvents.userId'))
        .leftJoin(...buildJoin('users as owners', 'incidentEvents.ownerId'))
        .where({ incidentId })
        .orderBy(['at', 'incidentEvents.id'])
        .select('at', 'kind', 'note', 'users.name as userName', {
            title: context.db.raw("concat_ws(' ', title, owners.name)"),
        });
}
