import { HR_AND_MANAGERS, STAFF_ROLES } from '@mohar/core/roles.js';
import { toPatchSchema } from '@mohar/core/schemas/fields.js';
import * as schemas from '@mohar/core/schemas/incidents.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { listOwnActions, markAction } from './actions.service.js';
import { listIncidents } from './incidents.queries.js';
import * as incidents from './incidents.service.js';
import { createRca, editRca, getRca, listRcas } from './rcas.service.js';

export const incidentRoutes = [
    ...defineResourceRoutes({
        path: '/incidents',
        singular: 'an incident',
        plural: 'incidents',
        list: { allow: STAFF_ROLES, query: schemas.incidentListQuerySchema, call: listIncidents },
        read: { allow: STAFF_ROLES, call: incidents.getIncident },
        create: {
            allow: HR_AND_MANAGERS,
            body: schemas.newIncidentSchema,
            call: incidents.createIncident,
        },
        edit: {
            allow: HR_AND_MANAGERS,
            body: schemas.incidentPatchSchema,
            call: incidents.editIncident,
        },
        verbs: {
            'add-note': {
                summary: 'Add a note to an incident’s timeline',
                allow: HR_AND_MANAGERS,
                body: schemas.incidentNoteSchema,
                call: incidents.addNote,
            },
            'add-photo': {
                summary: 'Attach an uploaded photo to an incident',
                allow: HR_AND_MANAGERS,
                body: schemas.incidentPhotoSchema,
                call: incidents.addPhoto,
            },
            'remove-photo': {
                summary: 'Delete a photo of an incident',
                allow: HR_AND_MANAGERS,
                body: schemas.incidentPhotoSchema,
                call: incidents.removePhoto,
            },
        },
    }),
    ...defineResourceRoutes({
        path: '/rcas',
        singular: 'a root-cause analysis',
        plural: 'root-cause analyses',
        list: { allow: STAFF_ROLES, query: schemas.rcaListQuerySchema, call: listRcas },
        read: { allow: STAFF_ROLES, call: getRca },
        create: { allow: HR_AND_MANAGERS, body: schemas.newRcaSchema, call: createRca },
        edit: { allow: HR_AND_MANAGERS, body: toPatchSchema(schemas.rcaSchema), call: editRca },
    }),
    ...defineResourceRoutes({
        path: '/rca-actions',
        singular: 'a corrective action',
        plural: 'the caller’s open corrective actions',
        list: { allow: HR_AND_MANAGERS, call: listOwnActions },
        edit: { allow: HR_AND_MANAGERS, body: schemas.actionPatchSchema, call: markAction },
    }),
];
