import { ALL_ROLES } from '@mohar/core/roles.js';
import { codeRequestSchema, codeSignInSchema, refreshSchema } from '@mohar/core/schemas/sign-in.js';
import { defineRoute, PUBLIC } from '#platform/http/route.js';
import { consumeSignInCode, sendSignInCode } from './codes.service.js';
import {
    describeSignedInUser,
    endSession,
    refreshSession,
    startSession,
} from './sessions.service.js';

// A whole office shares one address, so these limits are far above the limit for one e-mail.
const CODES_PER_ADDRESS = { name: 'codes-per-address', maxCount: 300, windowSeconds: 15 * 60 };
const SIGN_INS_PER_ADDRESS = {
    name: 'sign-ins-per-address',
    maxCount: 600,
    windowSeconds: 15 * 60,
};

export const signInRoutes = [
    defineRoute({
        method: 'post',
        path: '/auth/code',
        summary: 'Mail a one-time sign-in code',
        allow: PUBLIC,
        rateLimit: CODES_PER_ADDRESS,
        body: codeRequestSchema,
        handler: (context, { body }) => sendSignInCode(context, body.email),
    }),
    defineRoute({
        method: 'post',
        path: '/auth/sign-in',
        summary: 'Sign in',
        allow: PUBLIC,
        rateLimit: SIGN_INS_PER_ADDRESS,
        body: codeSignInSchema,
        async handler(context, { body, userAgent }) {
            await consumeSignInCode(context, body.email, body.code);
            return startSession(context, { email: body.email, deviceName: userAgent });
        },
    }),
    defineRoute({
        method: 'post',
        path: '/auth/refresh',
        summary: 'Exchange a refresh token for new tokens',
        allow: PUBLIC,
        body: refreshSchema,
        handler: (context, { body }) => refreshSession(context, body.refreshToken),
    }),
    defineRoute({
        method: 'post',
        path: '/auth/sign-out',
        summary: 'End this sign-in',
        allow: ALL_ROLES,
        status: 204,
        handler: (context) => endSession(context, context.actor.sessionId, 'signed out'),
    }),
    defineRoute({
        method: 'get',
        path: '/me',
        summary: 'Read the signed-in user',
        allow: ALL_ROLES,
        handler: describeSignedInUser,
    }),
];
