// The signed-in user's own sessions and companies.
import { selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { endSession, startSession } from './sessions.service.js';
import { REFRESH_TOKEN } from './tokens.js';

function selectOwnSessions(context) {
    return selectFrom(context, 'sessions').where({ userId: context.actor.id });
}

export async function listOwnSessions(context) {
    const oldestValidRefresh = new Date(context.now.getTime() - REFRESH_TOKEN.lifetimeMs);
    const sessions = await selectOwnSessions(context)
        .where('refreshedAt', '>', oldestValidRefresh)
        .select('id', 'deviceName', 'createdAt', 'refreshedAt')
        .orderBy('refreshedAt', 'desc');
    const items = sessions.map((session) => ({
        ...session,
        isCurrent: session.id === context.actor.sessionId,
    }));
    return { items, nextCursor: null };
}

export async function endOwnSession(context, sessionId, summary = 'signed a device out') {
    assertFound(await selectOwnSessions(context).where({ id: sessionId }).first());
    await endSession(context, { sessionId, userId: context.actor.id }, summary);
}

export async function listMemberships({ db, actor }) {
    const items = await db('users')
        .join('companies', 'companies.id', 'users.companyId')
        .where({ 'users.email': actor.email, 'users.status': 'active' })
        .select('companies.id', 'companies.name', 'users.role')
        .orderBy('companies.name');
    return { items, nextCursor: null };
}

/** Exchanges this session for one in another company that the same address belongs to. */
export async function switchCompany(context, companyId) {
    const { sessionId, email } = context.actor;
    const { deviceName } = assertFound(
        await selectOwnSessions(context).where({ id: sessionId }).first(),
    );
    await endOwnSession(context, sessionId, 'signed out');
    return startSession(context, { email, companyId, deviceName });
}
