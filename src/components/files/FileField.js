import { formatFileSize, MAX_FILE_BYTES } from '@mohar/core/files.js';
import { useContext, useEffect, useState } from 'react';
import { FieldFrame, FormContext, useFormField } from '../form/index.js';
import { Identity, Inline, RoundButton } from '../ui/index.js';
import { FileSourceButtons } from './FileSourceButtons.js';
import { FileThumbnail } from './FileThumbnail.js';
import { UploadStatus } from './UploadStatus.js';
import { useUpload } from './useUpload.js';

const LIMIT_HINT = `A PDF or an image, up to ${formatFileSize(MAX_FILE_BYTES)}`;

/** Uploads a photo or a PDF. The form's value is its fileKey. */
export function FileField({ name, uploadPath, ...frame }) {
    const { busyFields, clearErrors } = useContext(FormContext);
    const { value: fileKey, onChange, error } = useFormField(name);
    const [fileName, setFileName] = useState('Attached file');
    const upload = useUpload({
        path: uploadPath,
        onUploaded(reply, file) {
            setFileName(file.name);
            onChange(reply.fileKey);
        },
    });

    useEffect(() => {
        if (!upload.file) {
            return undefined;
        }
        busyFields.set(name, 'Finish or cancel the upload first');
        return () => {
            busyFields.delete(name);
            clearErrors(name);
        };
    }, [busyFields, clearErrors, name, upload.file]);

    if (fileKey) {
        return (
            <FieldFrame {...frame} error={error}>
                <Inline>
                    <Identity
                        fill
                        leading={<FileThumbnail fileKey={fileKey} />}
                        title={fileName}
                        subtitle="Uploaded"
                        subtitleColor="good"
                    />
                    <RoundButton
                        icon="times"
                        label={`Remove ${frame.label}`}
                        onPress={() => onChange(null)}
                    />
                </Inline>
            </FieldFrame>
        );
    }
    return (
        <FieldFrame hint={LIMIT_HINT} {...frame} error={error}>
            <UploadStatus upload={upload} />
            {upload.isUploading ? null : <FileSourceButtons onFile={upload.startUpload} />}
        </FieldFrame>
    );
}
