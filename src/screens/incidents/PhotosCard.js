import { incidentPhotoSchema } from '@mohar/core/schemas/incidents.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FileField, FileThumbnail } from '../../components/files/index.js';
import { DecisionDialog, FormDialog, useSchemaForm } from '../../components/form/index.js';
import { RoundButton, Row, RowCard } from '../../components/ui/index.js';
import { sendIncidentVerb } from '../../services/incidents.service.js';

function PhotoDialog({ incident, onClose }) {
    const form = useSchemaForm({
        schema: incidentPhotoSchema,
        defaultValues: { fileKey: null },
        onSubmit: (values) => sendIncidentVerb(incident, 'add-photo', values),
    });
    return (
        <FormDialog
            form={form}
            title="Add a photo"
            submitLabel="Save photo"
            successMessage="Photo saved"
            onClose={onClose}
        >
            <FileField name="fileKey" label="Photo" />
        </FormDialog>
    );
}

function PhotoRow({ incident, photo: { fileKey, mime }, title, canEdit }) {
    const navigation = useNavigation();
    const [isDeleting, setIsDeleting] = useState(false);
    return (
        <>
            <Row
                leading={<FileThumbnail fileKey={fileKey} width={84} height={60} />}
                title={title}
                onPress={() => navigation.navigate('FilePreview', { fileKey, mime, title })}
                action={
                    canEdit ? (
                        <RoundButton
                            icon="trash-alt"
                            color="muted"
                            label={`Delete ${title}`}
                            onPress={() => setIsDeleting(true)}
                        />
                    ) : null
                }
            />
            {isDeleting ? (
                <DecisionDialog
                    title="Delete this photo?"
                    message="The timeline will show that you removed it."
                    submitLabel="Delete photo"
                    tone="bad"
                    onConfirm={() => sendIncidentVerb(incident, 'remove-photo', { fileKey })}
                    onClose={() => setIsDeleting(false)}
                />
            ) : null}
        </>
    );
}

export function PhotosCard({ incident, canEdit }) {
    const [isAdding, setIsAdding] = useState(false);
    return (
        <>
            <RowCard title="Photos">
                {incident.photos.map((photo, index) => (
                    <PhotoRow
                        key={photo.fileKey}
                        incident={incident}
                        photo={photo}
                        title={`Photo ${index + 1}`}
                        canEdit={canEdit}
                    />
                ))}
                {canEdit ? (
                    <Row icon="camera" title="Add a photo" onPress={() => setIsAdding(true)} />
                ) : null}
            </RowCard>
            {isAdding ? (
                <PhotoDialog incident={incident} onClose={() => setIsAdding(false)} />
            ) : null}
        </>
    );
}
