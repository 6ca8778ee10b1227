import { toCompanyDate } from '@mohar/core/dates.js';
import { appendAuditEntries } from './audit/chain.js';

export const SYSTEM_ACTOR = { kind: 'system', id: null };
export const OPERATOR_ACTOR = { kind: 'operator', id: null };

/**
 * Builds the first argument of every service function: the server's `services` plus the company,
 * the actor and the time. A user's actor is
 * `{ kind: 'user', id, name, email, role, departmentId, employeeId, isCommitteeMember, sessionId }`.
 */
export function createContext(services, { company, actor }) {
    const now = services.clock.now();
    return {
        ...services,
        services,
        company,
        companyId: company?.id,
        actor,
        now,
        today: toCompanyDate(now),
        auditEntries: [],
    };
}

export async function loadContext(services, { companyId, actor = SYSTEM_ACTOR }) {
    const company = await services.db('companies').where({ id: companyId }).first();
    return createContext(services, { company, actor });
}

/**
 * Runs `work` with a context whose `db` is a transaction. Audit entries are appended last, so the
 * chain's lock is held only for the commit.
 */
export function runInTransaction(context, work, transactionOptions) {
    return context.db.transaction(async (transaction) => {
        const transactionContext = { ...context, db: transaction, auditEntries: [] };
        const result = await work(transactionContext);
        await appendAuditEntries(transactionContext);
        return result;
    }, transactionOptions);
}
