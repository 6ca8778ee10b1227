import { accountRoutes } from './account.routes.js';
import { signInRoutes } from './sign-in.routes.js';

export const signInArea = {
    routes: [...signInRoutes, ...accountRoutes],
};
