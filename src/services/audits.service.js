import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

const RUN_TIMEOUT_MS = 120_000;

export const queryAudits = (filters) => defineQuery('/audits', filters, { offline: true });
export const runAudit = (kind) =>
    sendWrite('post', '/audits', { kind }, { timeout: RUN_TIMEOUT_MS });

// Findings quote pay, so they are not stored offline.
export const queryFindings = (filters) => defineQuery('/audit-findings', filters);
export const assignFinding = ({ id, version }, values) =>
    sendWrite('post', `/audit-findings/${id}/assign`, { ...values, version });
export const assignRuleFindings = (ruleId, values) =>
    sendWrite('post', '/audit-findings/assign', { ...values, ruleId });
