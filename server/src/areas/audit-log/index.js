import { checkpointField } from '@mohar/core/schemas/audit-log.js';
import { z } from 'zod';
import { parseInput } from '#platform/validation.js';
import { auditLogRoutes } from './audit-log.routes.js';
import { verifyAllLogs } from './verification.service.js';

const verifyLogSchema = z.object({ checkpoint: z.array(checkpointField).default([]) });

const verifyLogCommand = {
    name: 'verify-log',
    description: 'check every company’s audit chain, and print a checkpoint for each',
    options: {
        '--checkpoint <text...>': 'checkpoints from an earlier run, to detect a cut-off end',
    },
    run: (services, values) =>
        verifyAllLogs(services, parseInput(verifyLogSchema, values).checkpoint),
};

export const auditLogArea = { routes: auditLogRoutes, adminCommands: [verifyLogCommand] };
