// A small in-memory stand-in for the API, for testing how the app copes with a bad network.
// It serves the real server's route declarations, so paths, roles and schemas cannot drift. It has
// no business rules: it stores records, and keeps only the conventions of versions and keys.
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { areas } from '@mohar/server/areas/index.js';
import { assertFound, assertVersion } from '@mohar/server/platform/database/records.js';
import {
    ApiError,
    FieldError,
    ForbiddenError,
    RuleError,
    StaleVersionError,
    UnauthorizedError,
} from '@mohar/server/platform/errors.js';
import { API_PREFIX } from '@mohar/server/platform/http/app.js';
import { readRequestInput } from '@mohar/server/platform/http/request-input.js';
import { FileResponse, sendReply } from '@mohar/server/platform/http/responses.js';
import { PUBLIC } from '@mohar/server/platform/http/route.js';
import express from 'express';

const STATUS_BY_VERB = {
    approve: 'approved',
    reject: 'rejected',
    cancel: 'cancelled',
    compute: 'computed',
    submit: 'submitted',
    lock: 'locked',
    'mark-filed': 'filed',
};

const ERROR_BY_STATUS = {
    401: new UnauthorizedError(),
    403: new ForbiddenError(),
    409: new StaleVersionError(),
    422: new RuleError('refused', 'A rule refused this'),
    500: new ApiError(500, 'internal', 'Something went wrong on our side. Nothing was changed.'),
    503: new ApiError(503, 'unavailable', 'Mohar can’t reach its database. Try again shortly.'),
};

function startSession(state, user) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    state.usersByAccessToken.set(tokens.accessToken, user);
    state.usersByRefreshToken.set(tokens.refreshToken, user);
    return tokens;
}

function getTokenUser(usersByToken, token) {
    if (!usersByToken.has(token)) {
        throw new UnauthorizedError();
    }
    return usersByToken.get(token);
}

function addRecord(state, collectionPath, values) {
    const record = { id: randomUUID(), version: 1, ...values };
    state.recordsByPath.set(`${collectionPath}/${record.id}`, record);
    return record;
}

const HANDLERS_BY_PATH = {
    '/auth/code'(state, { body }) {
        state.codesByEmail.set(body.email, String(randomInt(10_000_000, 100_000_000)));
        return {};
    },
    '/auth/sign-in'(state, { body }) {
        if (!body.code || state.codesByEmail.get(body.email) !== body.code) {
            throw new FieldError({ code: 'This code isn’t right' });
        }
        const user = state.users.find(({ email }) => email === body.email);
        if (!user) {
            throw new ApiError(403, 'no_membership', 'No active company account');
        }
        return { ...startSession(state, user), user };
    },
    '/auth/refresh': (state, { body }) =>
        startSession(state, getTokenUser(state.usersByRefreshToken, body.refreshToken)),
    '/me': (_state, { user }) => user,
    '/files'(state, { file, request }) {
        const mime = request.file.mimetype;
        const { id } = addRecord(state, '/files', {
            fileName: file.name,
            mime,
            content: file.bytes,
        });
        return { fileKey: id, mime, sizeBytes: file.bytes.length };
    },
    '/files/:fileKey': (state, { request }) =>
        new FileResponse(assertFound(state.recordsByPath.get(request.path))),
};

function handleRecordRoute(state, { request, body, user }) {
    const [, collection, id, verb] = request.path.split('/');
    if (!id && request.method === 'GET') {
        const entries = [...state.recordsByPath].filter(([path]) =>
            path.startsWith(`/${collection}/`),
        );
        return { items: entries.map(([, record]) => record), nextCursor: null };
    }
    if (!id) {
        return { ...addRecord(state, request.path, body) };
    }
    const record = assertFound(state.recordsByPath.get(`/${collection}/${id}`));
    if (request.method === 'DELETE') {
        state.recordsByPath.delete(request.path);
    } else if (request.method !== 'GET') {
        assertVersion(record, body?.version);
        Object.assign(record, body, {
            version: record.version + 1,
            status: STATUS_BY_VERB[verb] ?? record.status,
        });
        state.appliedWrites.push({ id, verb, userId: user.id });
    }
    return { ...record };
}

async function answerRequest(state, route, request, response) {
    let user;
    if (route.allow !== PUBLIC) {
        user = getTokenUser(state.usersByAccessToken, request.get('Authorization')?.split(' ')[1]);
        if (!route.allow.includes(user.role)) {
            throw new ForbiddenError();
        }
    }
    const input = await readRequestInput(route, request, response);
    const handleRoute = HANDLERS_BY_PATH[route.path] ?? handleRecordRoute;
    const replyKey = `${user?.id}:${request.get('Idempotency-Key') ?? randomUUID()}`;
    if (!state.repliesByKey.has(replyKey)) {
        const body = handleRoute(state, { ...input, request, user });
        state.repliesByKey.set(replyKey, {
            status: Number.isInteger(route.status) ? route.status : 200,
            body,
        });
    }
    return state.repliesByKey.get(replyKey);
}

function toErrorReply({ status = 500, code, message, fields }) {
    return { status, body: { error: { code, message, fields } } };
}

/**
 * `users` are `{ id, email, role }`. `setFaults(chooseFault)` takes a function of the Express
 * request that returns nothing, or a fault:
 *   delayMs  waits before anything else
 *   status   answers 401, 403, 409, 422, 500 or 503 without acting
 *   drop     closes the connection before acting ('request') or after it ('reply')
 */
export async function startFaultServer({ users }) {
    const state = {
        users,
        codesByEmail: new Map(),
        usersByAccessToken: new Map(),
        usersByRefreshToken: new Map(),
        recordsByPath: new Map(),
        repliesByKey: new Map(),
        appliedWrites: [],
        chooseFault: () => null,
    };
    const router = express.Router();
    for (const route of areas.flatMap((area) => area.routes ?? [])) {
        router[route.method](route.path, async (request, response) => {
            const { delayMs, status, drop } = state.chooseFault(request) ?? {};
            if (delayMs) {
                await delay(delayMs);
            }
            if (drop === 'request') {
                return response.destroy();
            }
            const reply = status
                ? toErrorReply(ERROR_BY_STATUS[status])
                : await answerRequest(state, route, request, response).catch(toErrorReply);
            return drop === 'reply' ? response.destroy() : sendReply(response, reply);
        });
    }
    const listener = express().use(API_PREFIX, router).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return {
        url: `http://127.0.0.1:${listener.address().port}`,
        appliedWrites: state.appliedWrites,
        getMailedCode: (email) => state.codesByEmail.get(email),
        /** Returns the stored record itself, so that a test can change it as a rival would. */
        addRecord: (collectionPath, values) => addRecord(state, collectionPath, values),
        expireAccessTokens: () => state.usersByAccessToken.clear(),
        expireRefreshTokens: () => state.usersByRefreshToken.clear(),
        setFaults(chooseFault) {
            state.chooseFault = chooseFault;
        },
        stop: () => listener.close().closeAllConnections(),
    };
}
