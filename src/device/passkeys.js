import { Passkey } from 'react-native-passkey';
import { createPasskeyError } from './passkey-errors.js';

// The library rejects with a plain `{ error, message }` object.
function resolveCancellation(failure) {
    if (failure.error === 'UserCancelled') {
        return null;
    }
    throw createPasskeyError(failure.error, failure.message);
}

/** Options and results are WebAuthn's JSON forms. A result is null if the user cancels. */
export const passkeys = {
    isSupported: () => Passkey.isSupported(),
    createCredential: (options) => Passkey.create(options).catch(resolveCancellation),
    getAssertion: (options) => Passkey.get(options).catch(resolveCancellation),
};
