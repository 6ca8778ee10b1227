import { codeRequestSchema, refreshSchema, signInSchema } from '@mohar/core/schemas/sign-in.js';
import { defineRoute, PUBLIC } from '#platform/http/route.js';
import { consumeSignInCode, sendSignInCode } from './codes.service.js';
import { createSignInOptions, verifyPasskeyAssertion } from './passkeys.service.js';
import { refreshSession, startSession } from './sessions.service.js';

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
        path: '/auth/passkey-options',
        summary: 'Start signing in with a passkey',
        allow: PUBLIC,
        rateLimit: SIGN_INS_PER_ADDRESS,
        body: codeRequestSchema,
        handler: (context, { body }) => createSignInOptions(context, body.email),
    }),
    defineRoute({
        method: 'post',
        path: '/auth/sign-in',
        summary: 'Sign in with a code or a passkey',
        allow: PUBLIC,
        rateLimit: SIGN_INS_PER_ADDRESS,
        body: signInSchema,
        async handler(context, { body: { email, code, passkey, deviceName }, userAgent }) {
            if (passkey) {
                await verifyPasskeyAssertion(context, email, passkey);
            } else {
                await consumeSignInCode(context, email, code);
            }
            return startSession(context, { email, deviceName: deviceName ?? userAgent });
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
];
