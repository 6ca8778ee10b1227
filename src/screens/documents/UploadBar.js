import { formatFileSize, MAX_FILE_BYTES } from '@mohar/core/files.js';
import { useState } from 'react';
import { FooterBar } from '../../components/common/index.js';
import { FileSourceButtons, UploadStatus, useUpload } from '../../components/files/index.js';
import { DiscardGuard } from '../../components/form/index.js';
import { Text } from '../../components/ui/index.js';
import { NewDocumentDialog } from './DocumentDialogs.js';

/** 'offer_letter.pdf' gives 'offer letter'. */
function suggestTitle(fileName) {
    return fileName.replace(/\.\w+$/, '').replace(/_/g, ' ');
}

/** Pinned under a folder. It uploads a file and then asks for the document's details. */
export function UploadBar({ owner }) {
    const [draft, setDraft] = useState(null);
    const upload = useUpload({
        onUploaded({ fileKey }, file) {
            setDraft({ ...owner, fileKey, title: suggestTitle(file.name) });
        },
    });
    return (
        <FooterBar>
            {upload.file ? (
                <>
                    <UploadStatus upload={upload} />
                    <DiscardGuard
                        hasUnsavedWork
                        title="Discard this upload?"
                        message="The file isn’t in the folder yet."
                        keepLabel="Stay here"
                    />
                </>
            ) : (
                <Text variant="caption" color="muted" align="center">
                    Add a PDF or image, up to {formatFileSize(MAX_FILE_BYTES)}
                </Text>
            )}
            {upload.isUploading ? null : (
                <FileSourceButtons isPrimary={!upload.error} onFile={upload.startUpload} />
            )}
            {draft ? <NewDocumentDialog draft={draft} onClose={() => setDraft(null)} /> : null}
        </FooterBar>
    );
}
