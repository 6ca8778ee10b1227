import { importRoutes } from './imports.routes.js';
import { deleteAbandonedImports } from './imports.service.js';

export const importsArea = { routes: importRoutes, scheduledTasks: { deleteAbandonedImports } };
