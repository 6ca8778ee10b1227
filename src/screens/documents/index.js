import { STAFF_ROLES } from '@mohar/core/roles.js';
import { DocumentsScreen } from './DocumentsScreen.js';
import { FilePreviewScreen } from './FilePreviewScreen.js';
import { EmployeeDocumentsTab } from './FolderBody.js';
import { FolderScreen } from './FolderScreen.js';
import { describeRenewals } from './labels.js';
import { LocalFileCleanup } from './LocalFileCleanup.js';
import { RenewalsScreen } from './RenewalsScreen.js';

export const documentsArea = {
    screens: {
        Documents: DocumentsScreen,
        DocumentFolder: FolderScreen,
        DocumentRenewals: RenewalsScreen,
        FilePreview: FilePreviewScreen,
    },
    getHomeLinks: ({ home: { documents } }) => [
        documents && {
            section: 'people',
            icon: 'folder-open',
            tone: 'info',
            title: 'Documents',
            subtitle: describeRenewals(documents) || 'Employee and company folders',
            count: documents.renewalCount,
            screen: 'Documents',
        },
    ],
    getWaitingLinks: ({ home: { documents }, user }) => [
        user.role === 'hr' &&
            documents?.renewalCount > 0 && {
                icon: 'hourglass-half',
                tone: 'waiting',
                title: 'Documents to renew',
                subtitle: describeRenewals(documents),
                count: documents.renewalCount,
                screen: 'DocumentRenewals',
            },
    ],
    employeeTabs: [
        {
            value: 'documents',
            label: 'Documents',
            tile: { icon: 'folder-open', tone: 'info' },
            roles: STAFF_ROLES,
            Component: EmployeeDocumentsTab,
        },
    ],
    SessionEffects: LocalFileCleanup,
    onSessionEnd: ({ device }) => device.files.deleteAllFiles(),
};
