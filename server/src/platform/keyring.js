import {
    createCipheriv,
    createDecipheriv,
    createHmac,
    createSecretKey,
    hkdfSync,
    randomBytes,
    timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
// Ciphertext layout: key id, IV, authentication tag, encrypted bytes.
const KEY_ID_BYTES = 4;
const IV_END = KEY_ID_BYTES + 12;
const TAG_END = IV_END + 16;

function deriveBytes(secretKey, purpose, length) {
    const keyMaterial = Buffer.from(secretKey, 'hex');
    return Buffer.from(hkdfSync('sha256', keyMaterial, '', `mohar:${purpose}`, length));
}

/**
 * Derives one key for each purpose. Signatures and ciphertexts carry their key's id, so
 * `secretKeys[0]` protects new data while the other keys still open old data.
 */
export function createKeyring(secretKeys) {
    const secretKeysById = new Map(
        secretKeys.map((key) => [deriveBytes(key, 'key-id', KEY_ID_BYTES).toString('hex'), key]),
    );
    const keyIds = [...secretKeysById.keys()];
    const [currentKeyId] = keyIds;
    const derivedKeys = new Map();

    function getKey(purpose, keyId = currentKeyId) {
        if (!secretKeysById.has(keyId)) {
            throw new Error(`Key id ${keyId} is not in SECRET_KEY or PREVIOUS_SECRET_KEYS`);
        }
        const cacheKey = `${keyId}:${purpose}`;
        if (!derivedKeys.has(cacheKey)) {
            const bytes = deriveBytes(secretKeysById.get(keyId), purpose, 32);
            derivedKeys.set(cacheKey, createSecretKey(bytes));
        }
        return derivedKeys.get(cacheKey);
    }

    function signText(purpose, text, keyId = currentKeyId) {
        const hmac = createHmac('sha256', getKey(purpose, keyId)).update(text);
        return `${keyId}-${hmac.digest('hex')}`;
    }

    function verifySignature(purpose, text, signature) {
        const [keyId] = signature.split('-');
        if (!secretKeysById.has(keyId)) {
            return false;
        }
        const expected = Buffer.from(signText(purpose, text, keyId));
        const actual = Buffer.from(signature);
        return expected.length === actual.length && timingSafeEqual(expected, actual);
    }

    function encryptBytes(purpose, plaintext) {
        const iv = randomBytes(IV_END - KEY_ID_BYTES);
        const cipher = createCipheriv(CIPHER, getKey(purpose), iv);
        const encrypted = [cipher.update(plaintext), cipher.final()];
        const keyId = Buffer.from(currentKeyId, 'hex');
        return Buffer.concat([keyId, iv, cipher.getAuthTag(), ...encrypted]);
    }

    function decryptBytes(purpose, ciphertext) {
        const key = getKey(purpose, ciphertext.toString('hex', 0, KEY_ID_BYTES));
        const decipher = createDecipheriv(CIPHER, key, ciphertext.subarray(KEY_ID_BYTES, IV_END));
        decipher.setAuthTag(ciphertext.subarray(IV_END, TAG_END));
        return Buffer.concat([decipher.update(ciphertext.subarray(TAG_END)), decipher.final()]);
    }

    return {
        keyIds,
        currentKeyId,
        getKey,
        signText,
        verifySignature,
        encryptBytes,
        decryptBytes,
        encryptJson: (purpose, value) => encryptBytes(purpose, Buffer.from(JSON.stringify(value))),
        decryptJson: (purpose, ciphertext) => JSON.parse(decryptBytes(purpose, ciphertext)),
    };
}
