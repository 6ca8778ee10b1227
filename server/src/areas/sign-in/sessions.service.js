import { recordAudit } from '#platform/audit/record.js';
import { loadContext, runInTransaction } from '#platform/context.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';
import { ApiError, UnauthorizedError } from '#platform/errors.js';
import { ACCESS_TOKEN, REFRESH_TOKEN, signToken, verifyToken } from './tokens.js';

const MAX_DEVICE_NAME_LENGTH = 200;

function toActor(user, sessionId) {
    const { id, name, email, role, departmentId, employeeId, isCommitteeMember } = user;
    return {
        kind: 'user',
        id,
        name,
        email,
        role,
        departmentId,
        employeeId,
        isCommitteeMember,
        sessionId,
    };
}

function findSessionUser(db, { companyId, sessionId }) {
    return db('sessions')
        .join(...buildJoin('users', 'sessions.userId'))
        .where({
            'sessions.companyId': companyId,
            'sessions.id': sessionId,
            'users.status': 'active',
        })
        .first('users.*', 'sessions.generation', 'sessions.confirmedGeneration');
}

async function signTokens(context, claims) {
    return {
        accessToken: await signToken(context, ACCESS_TOKEN, claims),
        refreshToken: await signToken(context, REFRESH_TOKEN, claims),
    };
}

export function describeSignedInUser({ actor, company }) {
    const { kind, sessionId, ...user } = actor;
    return { ...user, status: 'active', companyId: company.id, companyName: company.name };
}

/** Starts a session for a proved address: in `companyId`, or else in the company it last used. */
export async function startSession({ services, db }, { email, deviceName, ...membership }) {
    const user = await db('users')
        .where({ ...membership, email, status: 'active' })
        .orderByRaw('last_signed_in_at desc nulls last, created_at')
        .first();
    if (!user) {
        throw new ApiError(403, 'no_membership', 'No active company account');
    }
    const { companyId } = user;
    const sessionId = createId();
    const userContext = await loadContext(
        { ...services, db },
        {
            companyId,
            actor: toActor(user, sessionId),
        },
    );
    return runInTransaction(userContext, async (context) => {
        await context.db('sessions').insert({
            companyId,
            id: sessionId,
            userId: user.id,
            deviceName: deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH),
            createdAt: context.now,
            refreshedAt: context.now,
        });
        await selectFrom(context, 'users')
            .where({ id: user.id })
            .update({ lastSignedInAt: context.now });
        recordAudit(context, {
            action: 'signIn',
            entity: 'session',
            entityId: user.id,
            summary: 'signed in',
        });
        const tokens = await signTokens(context, { companyId, sessionId, generation: 1 });
        return { ...tokens, user: describeSignedInUser(context) };
    });
}

/** Session entries carry the user's id, so that an account's history and its erasure include them. */
export async function endSession(context, { sessionId, userId }, summary) {
    await selectFrom(context, 'sessions').where({ id: sessionId }).delete();
    recordAudit(context, { action: 'signOut', entity: 'session', entityId: userId, summary });
}

/**
 * Exchanges a refresh token for the next generation's tokens. The exchange can be repeated until
 * the device uses those tokens, because the reply may have been lost. After that, a repeat means
 * that the token was copied, and the session ends.
 */
export async function refreshSession({ services }, refreshToken) {
    const { companyId, sessionId, generation } = await verifyToken(
        services,
        REFRESH_TOKEN,
        refreshToken,
    );
    const tokens = await runInTransaction(
        await loadContext(services, { companyId }),
        async (context) => {
            const user = await findSessionUser(context.db, { companyId, sessionId }).forUpdate(
                'sessions',
            );
            if (!user) {
                return null;
            }
            if (generation < user.confirmedGeneration) {
                await endSession(
                    context,
                    { sessionId, userId: user.id },
                    `ended ${user.name}’s sign-in after its token was reused`,
                );
                return null;
            }
            await selectFrom(context, 'sessions')
                .where({ id: sessionId })
                .update({
                    generation: generation + 1,
                    confirmedGeneration: generation,
                    refreshedAt: context.now,
                });
            return signTokens(context, { companyId, sessionId, generation: generation + 1 });
        },
    );
    if (!tokens) {
        throw new UnauthorizedError();
    }
    return tokens;
}

/** Reads the user on every request, so a suspension or a role change applies to the next one. */
export async function authenticateRequest(services, authorizationHeader = '') {
    const accessToken = authorizationHeader.replace(/^Bearer /i, '');
    const { companyId, sessionId, generation } = await verifyToken(
        services,
        ACCESS_TOKEN,
        accessToken,
    );
    const user = await findSessionUser(services.db, { companyId, sessionId });
    if (!user) {
        throw new UnauthorizedError();
    }
    if (generation > user.confirmedGeneration) {
        await services
            .db('sessions')
            .where({ companyId, id: sessionId })
            .where('confirmedGeneration', '<', generation)
            .update({ confirmedGeneration: generation });
    }
    const company = await services.db('companies').where({ id: companyId }).first();
    return { company, actor: toActor(user, sessionId) };
}
