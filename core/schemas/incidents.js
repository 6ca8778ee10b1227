import { z } from 'zod';
import { INCIDENT_STATUS_LABELS, SEVERITY_LABELS } from '../incidents.js';
import {
    dateField,
    fileKeyField,
    flagField,
    createIdField,
    instantField,
    listQuerySchema,
    makeOptional,
    createTextField,
    toPatchSchema,
    versionSchema,
} from './fields.js';

export const MAX_INCIDENT_PHOTOS = 20;
const MAX_INCIDENT_PEOPLE = 50;
export const MAX_CAUSES = 10;
export const MAX_ACTIONS = 30;

const severityField = z.enum(Object.keys(SEVERITY_LABELS), 'Choose a severity');
const statusField = z.enum(Object.keys(INCIDENT_STATUS_LABELS), 'Choose a status');
const noteField = createTextField('Write a note', 2_000);

const incidentSchema = z.object({
    title: createTextField('Say what happened in a few words'),
    severity: severityField,
    occurredAt: instantField,
    description: makeOptional(createTextField('Describe what happened', 5_000)),
    location: makeOptional(createTextField('Enter where it happened')),
    departmentId: makeOptional(createIdField()),
    ownerId: makeOptional(createIdField()),
    employeeIds: z
        .array(createIdField())
        .max(MAX_INCIDENT_PEOPLE, `Name at most ${MAX_INCIDENT_PEOPLE} people`)
        .default([]),
});

export const newIncidentSchema = incidentSchema.extend({ photoKey: makeOptional(fileKeyField) });

export const statusNoteSchema = z.object({ note: makeOptional(noteField) });

export const incidentPatchSchema = toPatchSchema(incidentSchema).extend({
    status: statusField.optional(),
    ...statusNoteSchema.shape,
});

export const incidentNoteSchema = z.object({ note: noteField });

export const incidentPhotoSchema = z.object({ fileKey: fileKeyField });

export const incidentListQuerySchema = listQuerySchema.extend({
    status: statusField.optional(),
    severity: severityField.optional(),
    departmentId: createIdField().optional(),
    isUnresolved: flagField.optional(),
});

const actionSchema = z.object({
    // Names an existing action, which then keeps its state.
    id: createIdField().optional(),
    text: createTextField('Say what will be done', 500),
    ownerId: createIdField('Choose an owner'),
    due: dateField,
    done: z.boolean().optional(),
});

export const rcaSchema = z.object({
    causes: z
        .array(createTextField('Give a cause, or remove this step', 500), 'Give at least one cause')
        .min(1, 'Give at least one cause')
        .max(MAX_CAUSES, `Give at most ${MAX_CAUSES} causes`),
    actions: z
        .array(actionSchema)
        .max(MAX_ACTIONS, `Add at most ${MAX_ACTIONS} actions`)
        .default([]),
});

export const newRcaSchema = rcaSchema.extend({ incidentId: createIdField('Choose an incident') });

export const rcaListQuerySchema = listQuerySchema.extend({
    incidentId: createIdField().optional(),
});

export const actionPatchSchema = versionSchema.extend({ done: z.boolean('Send true or false') });
