import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { toPatchSchema } from '@mohar/core/schemas/fields.js';
import { userListQuerySchema, userSchema } from '@mohar/core/schemas/users.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import * as users from './users.service.js';

export const userRoutes = defineResourceRoutes({
    path: '/users',
    singular: 'a user',
    plural: 'users',
    list: { allow: STAFF_ROLES, query: userListQuerySchema, call: users.listUsers },
    read: { allow: STAFF_ROLES, call: users.getUser },
    create: { summary: 'Invite a user', allow: HR_ONLY, body: userSchema, call: users.inviteUser },
    edit: { allow: HR_ONLY, body: toPatchSchema(userSchema), call: users.editUser },
    verbs: {
        suspend: {
            summary: 'Suspend a user and end their sign-ins',
            allow: HR_ONLY,
            call: users.suspendUser,
        },
        reactivate: {
            summary: 'Restore a suspended user',
            allow: HR_ONLY,
            call: users.reactivateUser,
        },
    },
});
