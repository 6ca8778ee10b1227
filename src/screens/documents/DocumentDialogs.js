import { RENEWAL_NOTICE_DAYS } from '@mohar/core/documents.js';
import { documentDetailsSchema, newDocumentSchema } from '@mohar/core/schemas/documents.js';
import { useEffect } from 'react';
import { FileThumbnail } from '../../components/files/index.js';
import {
    DateField,
    FormDialog,
    SwitchField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { createDocument, editDocument } from '../../services/documents.service.js';

const SHARING_FIELDS = {
    employee: [
        { name: 'isEmployeeFacing', label: 'Show to the employee', hint: 'In their own app' },
        {
            name: 'isSharedWithManager',
            label: 'Share with managers',
            hint: 'Their department’s, and leaders',
        },
    ],
    company: [
        { name: 'isEmployeeFacing', label: 'Show to all employees', hint: 'In their own app' },
        {
            name: 'isSharedWithManager',
            label: 'Share with managers',
            hint: 'Every manager and leader',
        },
    ],
};

function DocumentFields({ ownerType, fileKey }) {
    return (
        <>
            <FileThumbnail fileKey={fileKey} width="100%" height={100} />
            <TextField name="title" label="Title" />
            <DateField
                name="expiresOn"
                label="Expires on"
                isOptional
                hint={`It’s flagged for renewal ${RENEWAL_NOTICE_DAYS} days before.`}
            />
            {SHARING_FIELDS[ownerType].map((field) => (
                <SwitchField key={field.name} {...field} />
            ))}
        </>
    );
}

/** `draft` is `{ ownerType, ownerId?, fileKey, title }`, for a file that has just been uploaded. */
export function NewDocumentDialog({ draft, onClose }) {
    const { fileKey, ...initialValues } = draft;
    const form = useSchemaForm({
        schema: newDocumentSchema,
        defaultValues: { ...initialValues, fileKey: null, expiresOn: null },
        onSubmit: (values) => createDocument(values),
    });
    // The upload counts as a change, so that closing the dialog asks before discarding it.
    const { setValue } = form;
    useEffect(() => {
        setValue('fileKey', fileKey, { shouldDirty: true });
    }, [fileKey, setValue]);
    return (
        <FormDialog
            form={form}
            title="New document"
            submitLabel="Save document"
            successMessage="Document saved"
            onClose={onClose}
        >
            <DocumentFields {...draft} />
        </FormDialog>
    );
}

export function EditDocumentDialog({ document, onClose }) {
    const form = useSchemaForm({
        schema: documentDetailsSchema,
        record: document,
        onSubmit: (_values, changedValues) => editDocument(document, changedValues),
    });
    return (
        <FormDialog
            form={form}
            title="Edit details"
            submitLabel="Save changes"
            successMessage="Document saved"
            onClose={onClose}
        >
            <DocumentFields {...document} />
        </FormDialog>
    );
}
