import { createHash } from 'node:crypto';
import {
    generateAuthenticationOptions,
    generateRegistrationOptions,
    verifyAuthenticationResponse,
    verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { recordAudit } from '#platform/audit/record.js';
import { assertFound, createId } from '#platform/database/records.js';
import { ApiError, RuleError } from '#platform/errors.js';
import { enqueueMail } from '#platform/mail.js';
import { isTemporaryFailure } from '#platform/translate-error.js';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const MAX_PASSKEY_COUNT = 20;
const LISTED_COLUMNS = ['id', 'name', 'createdAt', 'lastUsedAt'];

function getRelyingPartyId({ settings }) {
    return new URL(settings.publicUrl).hostname;
}

/** iOS reports the associated domain as the origin, and Android the app's signing certificate. */
function listOrigins(context) {
    const { publicUrl, androidCertFingerprints } = context.settings;
    const androidOrigins = androidCertFingerprints.map((fingerprint) => {
        const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
        return `android:apk-key-hash:${hash}`;
    });
    return [new URL(publicUrl).origin, `https://${getRelyingPartyId(context)}`, ...androidOrigins];
}

function hashChallenge({ keyring }, email, challenge) {
    return keyring.signText('passkey-challenges', `${email}:${challenge}`);
}

async function storeChallenge(context, email, { challenge }) {
    await context.db('passkeyChallenges').where('expiresAt', '<', context.now).delete();
    await context.db('passkeyChallenges').insert({
        challengeHash: hashChallenge(context, email, challenge),
        expiresAt: new Date(context.now.getTime() + CHALLENGE_LIFETIME_MS),
    });
}

async function consumeChallenge(context, email, challenge) {
    const deletedCount = await context
        .db('passkeyChallenges')
        .where({ challengeHash: hashChallenge(context, email, challenge) })
        .where('expiresAt', '>', context.now)
        .delete();
    return deletedCount > 0;
}

/** Calls the library's `verify`, which throws for most kinds of invalid response. */
async function verifyCeremony(context, email, verify, options) {
    try {
        return await verify({
            ...options,
            expectedRPID: getRelyingPartyId(context),
            expectedOrigin: listOrigins(context),
            expectedChallenge: (challenge) => consumeChallenge(context, email, challenge),
            requireUserVerification: true,
        });
    } catch (error) {
        if (isTemporaryFailure(error)) {
            throw error;
        }
        return { verified: false };
    }
}

function selectOwnPasskeys(context) {
    return context.db('passkeys').where({ email: context.actor.email });
}

/** The options list no credentials, so they are the same whether or not `email` has an account. */
export async function createSignInOptions(context, email) {
    const options = await generateAuthenticationOptions({
        rpID: getRelyingPartyId(context),
        userVerification: 'required',
    });
    await storeChallenge(context, email, options);
    return options;
}

export async function verifyPasskeyAssertion(context, email, response) {
    const refusal = new ApiError(
        401,
        'invalid_passkey',
        'That passkey doesn’t work for this e-mail. Sign in with a code instead.',
    );
    const passkey = await context
        .db('passkeys')
        .where({ email, credentialId: response.id })
        .first();
    if (!passkey) {
        throw refusal;
    }
    const credential = {
        id: passkey.credentialId,
        publicKey: passkey.publicKey,
        counter: passkey.counter,
    };
    const result = await verifyCeremony(context, email, verifyAuthenticationResponse, {
        response,
        credential,
    });
    if (!result.verified) {
        throw refusal;
    }
    await context
        .db('passkeys')
        .where({ id: passkey.id })
        .update({ counter: result.authenticationInfo.newCounter, lastUsedAt: context.now });
}

export async function createRegistrationOptions(context) {
    const { email, name } = context.actor;
    const passkeys = await selectOwnPasskeys(context).select('credentialId');
    if (passkeys.length >= MAX_PASSKEY_COUNT) {
        throw new RuleError(
            'too_many_passkeys',
            `You have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
        );
    }
    const options = await generateRegistrationOptions({
        rpName: 'Mohar',
        rpID: getRelyingPartyId(context),
        // A stable id makes the phone replace a removed passkey instead of listing two.
        userID: createHash('sha256')
            .update(context.keyring.signText('passkey-users', email))
            .digest(),
        userName: email,
        userDisplayName: name,
        excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    await storeChallenge(context, email, options);
    return options;
}

export async function registerPasskey(context, { credential: response, name }) {
    const { id: userId, email } = context.actor;
    const result = await verifyCeremony(context, email, verifyRegistrationResponse, { response });
    if (!result.verified) {
        throw new RuleError('invalid_passkey', 'The passkey couldn’t be verified. Try again.');
    }
    const { id: credentialId, publicKey, counter } = result.registrationInfo.credential;
    const [passkey] = await context.db('passkeys').insert(
        {
            id: createId(),
            email,
            credentialId,
            publicKey: Buffer.from(publicKey),
            counter,
            name,
            createdAt: context.now,
        },
        LISTED_COLUMNS,
    );
    recordAudit(context, {
        action: 'create',
        entity: 'passkey',
        entityId: userId,
        summary: 'added a passkey',
    });
    await enqueueMail(context, {
        to: email,
        subject: 'A passkey was added to your Mohar account',
        text: 'If you did not add it, remove it under Settings, Passkeys, and tell your HR admin.',
    });
    return passkey;
}

export async function listPasskeys(context) {
    return {
        items: await selectOwnPasskeys(context).select(LISTED_COLUMNS).orderBy('id'),
        nextCursor: null,
    };
}

export async function deletePasskey(context, id) {
    const [passkey] = await selectOwnPasskeys(context).where({ id }).delete('id');
    assertFound(passkey);
    recordAudit(context, {
        action: 'delete',
        entity: 'passkey',
        entityId: context.actor.id,
        summary: 'removed a passkey',
    });
}

/** Deletes the passkeys of `email` once no company has an account for it. */
export async function deleteOrphanedPasskeys({ db }, email) {
    await db('passkeys').where({ email }).whereNotExists(db('users').where({ email })).delete();
}
