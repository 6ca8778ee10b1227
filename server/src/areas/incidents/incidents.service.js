import {
    INCIDENT_STATUS_LABELS,
    isReopening,
    NEXT_INCIDENT_STATUSES,
} from '@mohar/core/incidents.js';
import { MAX_INCIDENT_PHOTOS } from '@mohar/core/schemas/incidents.js';
import { attachFile, deleteFile } from '#areas/files/files.service.js';
import { assertDepartmentAccess, isManager } from '#platform/access.js';
import { recordAudit } from '#platform/audit/record.js';
import { insertRows } from '#platform/database/queries.js';
import {
    assertFound,
    assertVersion,
    createId,
    getRecord,
    insertRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { listEvents, listPeople, listPhotos, selectIncidents } from './incidents.queries.js';
import { getAssignableUser } from './owners.service.js';

// Allows for a phone whose clock is ahead of the server's.
const CLOCK_TOLERANCE_MS = 10 * 60_000;

const INCIDENT = {
    table: 'incidents',
    name: 'incident',
    describe: (incident) => `the incident “${incident.title}”`,
};

export async function lockIncident(context, id) {
    const incident = await lockRecord(context, INCIDENT, id);
    assertDepartmentAccess(context, incident.departmentId);
    return incident;
}

export async function getIncident(context, id) {
    const incident = assertFound(await selectIncidents(context).where('incidents.id', id).first());
    assertDepartmentAccess(context, incident.departmentId);
    const people = await listPeople(context, incident.employeeIds);
    return {
        ...incident,
        people,
        employeeIds: people.map((person) => person.id),
        photos: await listPhotos(context, id),
        events: await listEvents(context, id),
    };
}

export async function authorizePhotoRead(context, id) {
    const incident = await getRecord(context, INCIDENT, id);
    assertDepartmentAccess(context, incident.departmentId);
    return { summary: `viewed a photo of ${INCIDENT.describe(incident)}` };
}

function addEvent(context, incident, { kind, title, note = null, ownerId = null }) {
    const event = { id: createId(), at: context.now, userId: context.actor.id, kind, title, note };
    return insertRows(context, 'incidentEvents', [{ ...event, ownerId, incidentId: incident.id }]);
}

function assertOccurred(context, occurredAt) {
    if (new Date(occurredAt) - context.now > CLOCK_TOLERANCE_MS) {
        throw new FieldError({ occurredAt: 'Choose a time that has passed' });
    }
}

async function getOwner(context, { ownerId, departmentId }) {
    const owner = await getAssignableUser(context, ownerId, 'ownerId');
    if (owner.role === 'manager' && owner.departmentId !== departmentId) {
        throw new FieldError({ ownerId: 'Choose an HR admin or a manager of this department' });
    }
    return owner;
}

/** Returns `chosenIds`, plus those of `currentIds` whom the actor cannot see and so did not remove. */
async function mergePeople(context, chosenIds, currentIds = []) {
    const visiblePeople = await listPeople(context, [...chosenIds, ...currentIds]);
    const isHidden = (id) => !visiblePeople.some((person) => person.id === id);
    if (chosenIds.some(isHidden)) {
        throw new FieldError({ employeeIds: 'Choose employees from the list' });
    }
    return [...new Set([...chosenIds, ...currentIds.filter(isHidden)])];
}

function attachPhoto(context, incident, fileKey, fieldName) {
    return attachFile(context, fileKey, {
        recordType: 'incident',
        recordId: incident.id,
        fieldName,
    });
}

export async function createIncident(context, { photoKey, ...values }) {
    const defaultDepartmentId = isManager(context) ? context.actor.departmentId : null;
    const departmentId = values.departmentId ?? defaultDepartmentId;
    assertDepartmentAccess(context, departmentId);
    assertOccurred(context, values.occurredAt);
    if (values.ownerId) {
        await getOwner(context, { ownerId: values.ownerId, departmentId });
    }
    const employeeIds = await mergePeople(context, values.employeeIds);
    const incident = await insertRecord(
        context,
        INCIDENT,
        { ...values, departmentId, employeeIds, reportedBy: context.actor.id },
        { summary: `reported ${INCIDENT.describe(values)}` },
    );
    await addEvent(context, incident, { kind: 'open', title: 'Reported' });
    if (photoKey) {
        await attachPhoto(context, incident, photoKey, 'photoKey');
    }
    return getIncident(context, incident.id);
}

async function recordStatusChange(context, before, status, note) {
    if (!NEXT_INCIDENT_STATUSES[before.status].includes(status)) {
        throw new RuleError(
            'wrong_status',
            `An incident can’t go from ${before.status} to ${status}`,
        );
    }
    const title = isReopening(before.status, status) ? 'Reopened' : INCIDENT_STATUS_LABELS[status];
    await addEvent(context, before, { kind: status, title, note });
    return { summary: `marked ${INCIDENT.describe(before)} as ${title.toLowerCase()}`, note };
}

export async function editIncident(context, { id, version, note, ...changes }) {
    const before = await lockIncident(context, id);
    assertVersion(before, version);
    const after = { ...before, ...changes };
    const hasChanged = (field) => after[field] !== before[field];
    assertDepartmentAccess(context, after.departmentId);
    assertOccurred(context, after.occurredAt);
    const needsOwnerCheck = after.ownerId && (hasChanged('ownerId') || hasChanged('departmentId'));
    const owner = needsOwnerCheck ? await getOwner(context, after) : null;
    if (hasChanged('ownerId')) {
        const title = owner ? 'Assigned to' : 'Owner removed';
        await addEvent(context, before, { kind: 'owner', title, ownerId: after.ownerId });
    }
    if (hasChanged('severity')) {
        const title = `Severity changed to ${after.severity}`;
        await addEvent(context, before, { kind: 'severity', title });
    }
    const audit = hasChanged('status')
        ? await recordStatusChange(context, before, after.status, note)
        : undefined;
    const employeeIds =
        changes.employeeIds &&
        (await mergePeople(context, changes.employeeIds, before.employeeIds));
    await updateRecord(context, INCIDENT, before, { ...changes, employeeIds }, audit);
    return getIncident(context, id);
}

/** Notes and photos only add to the timeline, so they neither need nor change the version. */
async function recordAddition(context, incident, phrase, event) {
    await addEvent(context, incident, event);
    recordAudit(context, {
        action: 'update',
        entity: INCIDENT.name,
        entityId: incident.id,
        summary: `${phrase} ${INCIDENT.describe(incident)}`,
        note: event.note,
    });
    return getIncident(context, incident.id);
}

export async function addNote(context, { id, note }) {
    const event = { kind: 'note', title: 'Note', note };
    return recordAddition(context, await lockIncident(context, id), 'added a note to', event);
}

export async function addPhoto(context, { id, fileKey }) {
    const incident = await lockIncident(context, id);
    if ((await listPhotos(context, id)).length >= MAX_INCIDENT_PHOTOS) {
        throw new RuleError('too_many', `An incident holds at most ${MAX_INCIDENT_PHOTOS} photos`);
    }
    await attachPhoto(context, incident, fileKey, 'fileKey');
    const event = { kind: 'photo', title: 'Photo added' };
    return recordAddition(context, incident, 'added a photo to', event);
}

export async function removePhoto(context, { id, fileKey }) {
    const incident = await lockIncident(context, id);
    assertFound((await listPhotos(context, id)).find((photo) => photo.fileKey === fileKey));
    await deleteFile(context, fileKey);
    const event = { kind: 'photo', title: 'Photo removed' };
    return recordAddition(context, incident, 'removed a photo from', event);
}
