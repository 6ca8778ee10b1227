import { importRoutes } from './imports.routes.js';
import { deleteAbandonedImports } from './imports.service.js';
import { analyzeImportedTables } from './statistics.service.js';

export const importsArea = {
    routes: importRoutes,
    jobs: { analyzeImportedTables },
    scheduledTasks: { deleteAbandonedImports },
};
