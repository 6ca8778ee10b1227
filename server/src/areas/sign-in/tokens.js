import { jwtVerify, SignJWT } from 'jose';
import { UnauthorizedError } from '#platform/errors.js';

export const ACCESS_TOKEN = { keyPurpose: 'access-tokens', lifetimeMs: 15 * 60_000 };
export const REFRESH_TOKEN = { keyPurpose: 'refresh-tokens', lifetimeMs: 30 * 24 * 3_600_000 };

/** `claims` is `{ companyId, sessionId, generation }`. */
export function signToken({ keyring, clock }, tokenType, claims) {
    return new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256', kid: keyring.currentKeyId })
        .setIssuedAt(clock.now())
        .setExpirationTime(new Date(clock.now().getTime() + tokenType.lifetimeMs))
        .sign(keyring.getKey(tokenType.keyPurpose));
}

export async function verifyToken({ keyring, clock }, tokenType, token) {
    try {
        const getKey = ({ kid }) => keyring.getKey(tokenType.keyPurpose, kid);
        const { payload } = await jwtVerify(token, getKey, {
            algorithms: ['HS256'],
            currentDate: clock.now(),
        });
        return payload;
    } catch {
        throw new UnauthorizedError();
    }
}
