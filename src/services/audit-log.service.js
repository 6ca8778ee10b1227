import { sendRequest } from './http.js';
import { defineQuery } from './query.js';

const VERIFICATION_TIMEOUT_MS = 5 * 60_000;

export const queryAuditLog = (filters) => defineQuery('/audit-log', filters);
export const queryAuditLogExport = (filters) => defineQuery('/audit-log/export', filters);
export const queryLoggedEntities = () => defineQuery('/audit-log/entities');
export const verifyAuditLog = (checkpoint) =>
    sendRequest({
        url: '/audit-log/verification',
        params: { checkpoint },
        timeout: VERIFICATION_TIMEOUT_MS,
    });
