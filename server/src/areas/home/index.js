import { ALL_ROLES } from '@mohar/core/roles.js';
import { defineRoute } from '#platform/http/route.js';
import { getHome } from './home.service.js';
import { getSetupSummary } from './setup.service.js';

export const homeArea = {
    getHomeSummary: getSetupSummary,
    routes: [
        defineRoute({
            method: 'get',
            path: '/home',
            summary: 'Read the counts and next steps that Home shows',
            allow: ALL_ROLES,
            handler: getHome,
        }),
    ],
};
