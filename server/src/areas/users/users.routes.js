import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { versionSchema } from '@mohar/core/schemas/fields.js';
import { userListQuerySchema, userSchema } from '@mohar/core/schemas/users.js';
import { defineRoute } from '#platform/http/route.js';
import { getUser, inviteUser, listUsers, suspendUser } from './users.service.js';

export const userRoutes = [
    defineRoute({
        method: 'get',
        path: '/users',
        summary: 'List users',
        allow: STAFF_ROLES,
        query: userListQuerySchema,
        handler: (context, { query }) => listUsers(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/users/:id',
        summary: 'Read a user',
        allow: STAFF_ROLES,
        handler: (context, { params }) => getUser(context, params.id),
    }),
    defineRoute({
        method: 'post',
        path: '/users',
        summary: 'Invite a user',
        allow: HR_ONLY,
        body: userSchema,
        status: 201,
        handler: (context, { body }) => inviteUser(context, body),
    }),
    defineRoute({
        method: 'post',
        path: '/users/:id/suspend',
        summary: 'Suspend a user and end their sign-ins',
        allow: HR_ONLY,
        body: versionSchema,
        handler: (context, { params, body }) => suspendUser(context, { ...params, ...body }),
    }),
];
