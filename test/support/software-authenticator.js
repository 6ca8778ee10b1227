import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

// WebAuthn authenticator data flags: user present and verified, then also attested credential data.
const ASSERTION_FLAGS = 0x05;
const REGISTRATION_FLAGS = 0x45;

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
const encodeBytes = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
    const { x, y } = publicKey.export({ format: 'jwk' });
    // Key type EC2, algorithm ES256, curve P-256, and the point.
    return isoCBOR.encode(
        new Map([
            [1, 2],
            [3, -7],
            [-1, 1],
            [-2, Buffer.from(x, 'base64url')],
            [-3, Buffer.from(y, 'base64url')],
        ]),
    );
}

/** One passkey, used from `origin`. Like a synced passkey, it keeps no signature counter. */
export function createSoftwareAuthenticator(origin) {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const credentialId = randomBytes(16);
    const id = encodeBytes(credentialId);
    const buildClientData = (type, { challenge }) => JSON.stringify({ type, challenge, origin });
    const buildHeader = (rpId, flags) =>
        Buffer.concat([hashBytes(rpId), Buffer.of(flags, 0, 0, 0, 0)]);
    return {
        createCredential(options) {
            const authData = Buffer.concat([
                buildHeader(options.rp.id, REGISTRATION_FLAGS),
                Buffer.alloc(16),
                Buffer.of(0, credentialId.length),
                credentialId,
                encodeCoseKey(publicKey),
            ]);
            const attestation = new Map(
                Object.entries({ fmt: 'none', attStmt: new Map(), authData }),
            );
            const response = {
                clientDataJSON: encodeBytes(buildClientData('webauthn.create', options)),
                attestationObject: encodeBytes(isoCBOR.encode(attestation)),
            };
            return { id, response };
        },

        getAssertion(options) {
            const clientData = buildClientData('webauthn.get', options);
            const authData = buildHeader(options.rpId, ASSERTION_FLAGS);
            const response = {
                clientDataJSON: encodeBytes(clientData),
                authenticatorData: encodeBytes(authData),
                signature: encodeBytes(
                    sign('sha256', Buffer.concat([authData, hashBytes(clientData)]), privateKey),
                ),
            };
            return { id, response };
        },
    };
}
