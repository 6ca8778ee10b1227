import { fileRoutes } from './files.routes.js';

export const filesArea = { routes: fileRoutes };
