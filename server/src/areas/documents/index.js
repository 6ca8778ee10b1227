import { documentRoutes } from './documents.routes.js';
import { authorizeDocumentFile, eraseEmployeeDocuments } from './documents.service.js';
import { countRenewals } from './folders.service.js';

export const documentsArea = {
    routes: documentRoutes,
    fileReaders: { document: authorizeDocumentFile },
    listeners: { employeeErased: eraseEmployeeDocuments },
    getHomeSummary: async (context) => ({ documents: await countRenewals(context) }),
};
