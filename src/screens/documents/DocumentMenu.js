import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import { MenuSheet } from '../../components/ui/index.js';
import { deleteDocument } from '../../services/documents.service.js';
import { useCurrentUser } from '../../state/session.js';
import { EditDocumentDialog } from './DocumentDialogs.js';
import { FileExportSheet } from './FileExportSheet.js';
import { describeAudience } from './labels.js';

/** The state of a list's DocumentMenu. The selection follows `documents`, so it has the latest version. */
export function useDocumentMenu(documents) {
    const [selection, setSelection] = useState(null);
    const document =
        documents.find(({ id }) => id === selection?.document.id) ?? selection?.document;
    return {
        document,
        step: selection?.step,
        openMenu: (selectedDocument) => setSelection({ document: selectedDocument, step: 'menu' }),
        openStep: (step) => setSelection({ document, step }),
        closeMenu: () => setSelection(null),
    };
}

/** `onOpenFolder(document)` adds an item that leads to the document's folder. */
export function DocumentMenu({ menu, onOpenFolder }) {
    const canEdit = useCurrentUser().role === 'hr';
    const { document, step, openStep, closeMenu } = menu;
    switch (step) {
        case 'menu':
            return (
                <MenuSheet
                    title={document.title}
                    subtitle={describeAudience(document)}
                    onClose={closeMenu}
                    items={[
                        onOpenFolder && {
                            icon: 'folder-open',
                            tone: 'info',
                            title: 'Open its folder',
                            onPress: () => onOpenFolder(document),
                        },
                        canEdit && {
                            icon: 'pen',
                            title: 'Edit details',
                            subtitle: 'Title, expiry and who sees it',
                            onPress: () => openStep('edit'),
                        },
                        {
                            icon: 'share-alt',
                            tone: 'teal',
                            title: 'Save or share',
                            onPress: () => openStep('export'),
                        },
                        canEdit && {
                            icon: 'trash-alt',
                            tone: 'bad',
                            title: 'Delete',
                            onPress: () => openStep('delete'),
                        },
                    ]}
                />
            );
        case 'edit':
            return <EditDocumentDialog document={document} onClose={closeMenu} />;
        case 'export':
            return <FileExportSheet file={document} onClose={closeMenu} />;
        case 'delete':
            return (
                <DecisionDialog
                    title={`Delete “${document.title}”?`}
                    message="The file is removed for everyone, and can’t be brought back."
                    submitLabel="Delete document"
                    tone="bad"
                    successMessage="Document deleted"
                    onConfirm={() => deleteDocument(document)}
                    onClose={closeMenu}
                />
            );
        default:
            return null;
    }
}
