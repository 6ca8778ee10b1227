import { createHash } from 'node:crypto';
import { selectFrom } from '../database/queries.js';
import { ApiError, RuleError } from '../errors.js';

const KEY_PURPOSE = 'idempotency';
const MAX_KEY_LENGTH = 200;

// The actor's rights are part of the hash, so a stored reply is not replayed after they change.
function hashRequest({ actor }, request) {
    const rights = [actor.role, actor.departmentId, actor.isCommitteeMember];
    return createHash('sha256')
        .update(JSON.stringify([rights, request.method, request.originalUrl, request.body]))
        .update(request.file?.buffer ?? '')
        .digest('hex');
}

/**
 * Calls `createReply` once for each Idempotency-Key of a user; a repeat gets the stored reply.
 * A concurrent repeat blocks on the primary key until the first transaction ends.
 */
export async function replyOnce(context, request, createReply) {
    const key = request.get('Idempotency-Key');
    if (!key) {
        return createReply();
    }
    if (key.length > MAX_KEY_LENGTH) {
        throw new ApiError(
            400,
            'invalid_header',
            `Idempotency-Key exceeds ${MAX_KEY_LENGTH} characters`,
        );
    }
    const keyHash = createHash('sha256').update(`${context.actor.id}:${key}`).digest('hex');
    const requestHash = hashRequest(context, request);
    const inserted = await context
        .db('idempotencyKeys')
        .insert({ companyId: context.companyId, keyHash, createdAt: context.now }, ['keyHash'])
        .onConflict()
        .ignore();
    const keyQuery = selectFrom(context, 'idempotencyKeys').where({ keyHash });
    if (inserted.length > 0) {
        const reply = await createReply();
        await keyQuery.update({
            ciphertext: context.keyring.encryptJson(KEY_PURPOSE, { requestHash, reply }),
        });
        return reply;
    }
    const { ciphertext } = await keyQuery.first();
    const stored = context.keyring.decryptJson(KEY_PURPOSE, ciphertext);
    if (stored.requestHash !== requestHash) {
        throw new RuleError(
            'idempotency_key_reused',
            'This Idempotency-Key belongs to another request',
        );
    }
    return stored.reply;
}
