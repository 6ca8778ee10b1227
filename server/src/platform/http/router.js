import { Router } from 'express';
import pLimit from 'p-limit';
import { createContext, runInTransaction } from '../context.js';
import { POOL_SIZE } from '../database/connection.js';
import { ForbiddenError } from '../errors.js';
import { consumeRateLimit } from '../rate-limits.js';
import { replyOnce } from './idempotency.js';
import { readRequestInput } from './request-input.js';
import { convertMoneyFields, sendReply } from './responses.js';
import { PUBLIC } from './route.js';

// Writes can wait for locks, so they never get the whole pool.
const MAX_CONCURRENT_WRITES = POOL_SIZE - 3;
const LOCK_TIMEOUT_MS = 15_000;

async function callHandler(context, route, input) {
    const result = await route.handler(context, input);
    const status = typeof route.status === 'function' ? route.status(result) : route.status;
    return { status, body: convertMoneyFields(result) };
}

// A logged read, such as a download, commits its entry before any data is sent.
async function performRead(context, route, input) {
    const reply = await callHandler(context, route, input);
    if (context.auditEntries.length > 0) {
        await runInTransaction(context, ({ auditEntries }) =>
            auditEntries.push(...context.auditEntries),
        );
    }
    return reply;
}

function performWrite(requestContext, route, input, request) {
    return runInTransaction(requestContext, async (context) => {
        await context.db.raw(`set local lock_timeout = ${LOCK_TIMEOUT_MS}`);
        return replyOnce(context, request, async () => {
            const reply = await callHandler(context, route, input);
            if (context.auditEntries.length === 0) {
                throw new Error(`Route ${route.method} ${route.path} recorded no audit entry`);
            }
            return reply;
        });
    });
}

/** `authenticate(services, authorizationHeader)` returns `{ company, actor }` or throws a 401. */
export function createRouter(services, { routes, authenticate }) {
    const router = Router();
    const limitWrites = pLimit(MAX_CONCURRENT_WRITES);
    for (const route of routes) {
        router[route.method](route.path, async (request, response) => {
            const isPublic = route.allow === PUBLIC;
            const caller = isPublic
                ? {}
                : await authenticate(services, request.get('Authorization'));
            if (!isPublic && !route.allow.includes(caller.actor.role)) {
                throw new ForbiddenError();
            }
            const context = createContext(services, caller);
            if (route.rateLimit) {
                await consumeRateLimit(context, route.rateLimit, caller.actor?.id ?? request.ip);
            }
            const input = await readRequestInput(route, request, response);
            const reply =
                isPublic || route.isReadOnly
                    ? await performRead(context, route, input)
                    : await limitWrites(() => performWrite(context, route, input, request));
            await sendReply(response, reply);
        });
    }
    return router;
}
