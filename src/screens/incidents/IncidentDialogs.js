import { isReopening, NEXT_INCIDENT_STATUSES } from '@mohar/core/incidents.js';
import { incidentNoteSchema, statusNoteSchema } from '@mohar/core/schemas/incidents.js';
import { useState } from 'react';
import { FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { Button, ButtonRow } from '../../components/ui/index.js';
import { editIncident, sendIncidentVerb } from '../../services/incidents.service.js';
import { STATUS_APPEARANCES } from './IncidentBadges.js';

const STATUS_VERBS = { investigating: 'Investigate', resolved: 'Resolve', closed: 'Close' };

function getStatusVerb(incident, status) {
    return isReopening(incident.status, status) ? 'Reopen' : STATUS_VERBS[status];
}

function StatusDialog({ incident, status, onClose }) {
    const verb = getStatusVerb(incident, status);
    const form = useSchemaForm({
        schema: statusNoteSchema,
        defaultValues: { note: '' },
        onSubmit: ({ note }) => editIncident(incident, { status, note }),
    });
    return (
        <FormDialog
            form={form}
            title={`${verb} this incident?`}
            message={incident.title}
            submitLabel={`${verb} incident`}
            successMessage="Incident updated"
            onClose={onClose}
        >
            <TextField name="note" label="Note for the timeline" isOptional multiline />
        </FormDialog>
    );
}

export function StatusButtons({ incident }) {
    const [chosenStatus, setChosenStatus] = useState(null);
    return (
        <>
            <ButtonRow>
                {NEXT_INCIDENT_STATUSES[incident.status].map((status) => (
                    <Button
                        key={status}
                        label={getStatusVerb(incident, status)}
                        icon={STATUS_APPEARANCES[status].icon}
                        variant={status === 'investigating' ? 'tinted' : 'filled'}
                        onPress={() => setChosenStatus(status)}
                    />
                ))}
            </ButtonRow>
            {chosenStatus ? (
                <StatusDialog
                    incident={incident}
                    status={chosenStatus}
                    onClose={() => setChosenStatus(null)}
                />
            ) : null}
        </>
    );
}

export function NoteDialog({ incident, onClose }) {
    const form = useSchemaForm({
        schema: incidentNoteSchema,
        defaultValues: { note: '' },
        onSubmit: (values) => sendIncidentVerb(incident, 'add-note', values),
    });
    return (
        <FormDialog
            form={form}
            title="Add a note"
            submitLabel="Save note"
            successMessage="Note saved"
            onClose={onClose}
        >
            <TextField name="note" label="Note" multiline />
        </FormDialog>
    );
}
