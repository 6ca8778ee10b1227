import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@mohar/core/schemas/sign-in.js';
import { ApiError } from '#platform/errors.js';
import { consumeRateLimit } from '#platform/rate-limits.js';

const KEY_PURPOSE = 'sign-in-codes';
const MAX_ATTEMPTS = 5;
const CODES_PER_EMAIL = { name: 'codes-per-email', maxCount: 5, windowSeconds: 15 * 60 };

function createInvalidCodeError(message) {
    return new ApiError(401, 'invalid_code', message, { fields: { code: message } });
}

/** Mails a code to any address, member or not, so the reply says nothing about who works where. */
export async function sendSignInCode(context, email) {
    await consumeRateLimit(context, CODES_PER_EMAIL, email);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await context
        .db('signInCodes')
        .insert({
            emailHash: context.keyring.signText(KEY_PURPOSE, email),
            codeHash: context.keyring.signText(KEY_PURPOSE, `${email}:${code}`),
            attemptCount: 0,
            expiresAt: new Date(context.now.getTime() + CODE_LIFETIME_MINUTES * 60_000),
        })
        .onConflict('emailHash')
        .merge();
    try {
        await context.mailer.sendMail({
            to: email,
            subject: 'Your Mohar sign-in code',
            text:
                `Your sign-in code is ${code}\n\n` +
                `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
                'If you did not ask for it, ignore this e-mail.',
        });
    } catch (error) {
        context.logger.error({ error }, 'sign-in mail failed');
        throw new ApiError(
            503,
            'mail_unavailable',
            'The code couldn’t be sent. Try again shortly.',
        );
    }
    return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
}

/** Call it outside a transaction, so that a failed attempt stays counted. */
export async function consumeSignInCode(context, email, code) {
    const expiredError = createInvalidCodeError('This code no longer works. Ask for a new one.');
    const emailHash = context.keyring.signText(KEY_PURPOSE, email);
    const [stored] = await context
        .db('signInCodes')
        .where({ emailHash })
        .where('attemptCount', '<', MAX_ATTEMPTS)
        .where('expiresAt', '>', context.now)
        .increment('attemptCount')
        .returning('codeHash');
    if (!stored) {
        throw expiredError;
    }
    if (!context.keyring.verifySignature(KEY_PURPOSE, `${email}:${code}`, stored.codeHash)) {
        throw createInvalidCodeError('That isn’t the code we sent. Check the newest e-mail.');
    }
    const deletedCount = await context
        .db('signInCodes')
        .where({ emailHash, codeHash: stored.codeHash })
        .delete();
    if (deletedCount === 0) {
        throw expiredError;
    }
}
