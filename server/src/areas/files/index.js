import { fileRoutes } from './files.routes.js';
import { deleteUnattachedFiles } from './files.service.js';

export const filesArea = { routes: fileRoutes, scheduledTasks: { deleteUnattachedFiles } };
