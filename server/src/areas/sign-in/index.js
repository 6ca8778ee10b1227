import { accountRoutes } from './account.routes.js';
import { deleteExpiredSessions } from './devices.service.js';
import { signInRoutes } from './sign-in.routes.js';

export const signInArea = {
    routes: [...signInRoutes, ...accountRoutes],
    scheduledTasks: { deleteExpiredSessions },
};
