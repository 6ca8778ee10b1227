import { randomUUID } from 'node:crypto';
import express from 'express';
import helmet from 'helmet';
import { ApiError, NotFoundError } from '../errors.js';
import { translateError } from '../translate-error.js';
import { createAssociationRouter } from './association-files.js';
import { convertMoneyFields } from './responses.js';
import { createRouter } from './router.js';

export const API_PREFIX = '/api/v1';

// Logs the route's pattern, never the URL: paths hold record ids and query strings hold names.
function createRequestLogger(logger) {
    return (request, response, next) => {
        const startedAt = performance.now();
        const requestId = randomUUID();
        request.logger = logger.child({ requestId });
        response.set({ 'X-Request-Id': requestId, 'Cache-Control': 'no-store' });
        response.on('close', () => {
            const durationMs = Math.round(performance.now() - startedAt);
            const { method, route } = request;
            const status = response.writableFinished ? response.statusCode : 'aborted';
            request.logger.info({ method, route: route?.path, status, durationMs }, 'request');
        });
        next();
    };
}

function createErrorHandler(areas) {
    return (error, request, response, _next) => {
        const { status, code, message, fields, details } =
            translateError(areas, error) ??
            new ApiError(500, 'internal', 'Something went wrong on our side. Nothing was changed.');
        if (status >= 500) {
            request.logger.error({ error }, 'request failed');
        }
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (details?.retryAfterSeconds) {
            response.set('Retry-After', details.retryAfterSeconds);
        }
        response
            .status(status)
            .json({ error: { code, message, fields, details: convertMoneyFields(details) } });
    };
}

export function createHttpApp(services, { authenticate }) {
    const { areas, db, logger, settings } = services;
    const app = express();
    app.set('etag', false);
    app.set('trust proxy', settings.trustProxy ?? false);
    app.use(helmet(), createRequestLogger(logger));
    app.get('/health', async (_request, response) => {
        await db.raw('select 1');
        response.json({ status: 'ready' });
    });
    app.use('/.well-known', createAssociationRouter(settings));
    const routes = areas.flatMap((area) => area.routes ?? []);
    app.use(API_PREFIX, createRouter(services, { routes, authenticate }));
    app.use(() => {
        throw new NotFoundError();
    });
    app.use(createErrorHandler(areas));
    return app;
}
