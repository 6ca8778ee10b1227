import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import {
    documentChangesSchema,
    documentListSchema,
    newDocumentSchema,
} from '@mohar/core/schemas/documents.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import {
    createDocument,
    deleteDocument,
    editDocument,
    getDocument,
    listDocuments,
} from './documents.service.js';
import { listFolders } from './folders.service.js';

export const documentRoutes = [
    ...defineResourceRoutes({
        path: '/documents',
        singular: 'a document',
        plural: 'documents',
        list: { allow: STAFF_ROLES, query: documentListSchema, call: listDocuments },
        read: { allow: STAFF_ROLES, call: getDocument },
        create: { allow: HR_ONLY, body: newDocumentSchema, call: createDocument },
        edit: { allow: HR_ONLY, body: documentChangesSchema, call: editDocument },
        remove: { allow: HR_ONLY, call: deleteDocument },
    }),
    ...defineResourceRoutes({
        path: '/document-folders',
        plural: 'employees’ document folders',
        list: { allow: STAFF_ROLES, call: listFolders },
    }),
];
