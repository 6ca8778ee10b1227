import { ALL_ROLES } from '@mohar/core/roles.js';
import { companySwitchSchema, passkeyRegistrationSchema } from '@mohar/core/schemas/sign-in.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import * as devices from './devices.service.js';
import * as passkeys from './passkeys.service.js';
import { describeSignedInUser } from './sessions.service.js';

export const accountRoutes = [
    defineRoute({
        method: 'get',
        path: '/me',
        summary: 'Read the signed-in user',
        allow: ALL_ROLES,
        handler: describeSignedInUser,
    }),
    defineRoute({
        method: 'get',
        path: '/me/companies',
        summary: 'List the companies in which this e-mail has an active account',
        allow: ALL_ROLES,
        handler: devices.listMemberships,
    }),
    defineRoute({
        method: 'post',
        path: '/auth/switch-company',
        summary: 'Exchange this sign-in for one in another company',
        allow: ALL_ROLES,
        body: companySwitchSchema,
        handler: (context, { body }) => devices.switchCompany(context, body.companyId),
    }),
    defineRoute({
        method: 'post',
        path: '/auth/sign-out',
        summary: 'End this sign-in',
        allow: ALL_ROLES,
        status: 204,
        handler: (context) => devices.endOwnSession(context, context.actor.sessionId, 'signed out'),
    }),
    ...defineResourceRoutes({
        path: '/me/sessions',
        singular: 'one of your sign-ins',
        plural: 'your signed-in devices',
        list: { allow: ALL_ROLES, call: devices.listOwnSessions },
        remove: { allow: ALL_ROLES, call: devices.endOwnSession },
    }),
    defineRoute({
        method: 'post',
        path: '/me/passkeys/options',
        summary: 'Start adding a passkey',
        allow: ALL_ROLES,
        isReadOnly: true,
        rateLimit: { name: 'passkey-registrations', maxCount: 30, windowSeconds: 15 * 60 },
        handler: passkeys.createRegistrationOptions,
    }),
    ...defineResourceRoutes({
        path: '/me/passkeys',
        singular: 'a passkey',
        plural: 'your passkeys',
        list: { allow: ALL_ROLES, call: passkeys.listPasskeys },
        create: {
            allow: ALL_ROLES,
            body: passkeyRegistrationSchema,
            call: passkeys.registerPasskey,
        },
        remove: { allow: ALL_ROLES, call: passkeys.deletePasskey },
    }),
];
