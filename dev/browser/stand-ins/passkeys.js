import { createPasskeyError } from '../../../src/device/passkey-errors.js';

async function runCeremony(pendingCredential) {
    try {
        return (await pendingCredential).toJSON();
    } catch (error) {
        if (error.name === 'NotAllowedError') {
            return null;
        }
        throw error.name === 'InvalidStateError'
            ? createPasskeyError('CredentialAlreadyExists')
            : error;
    }
}

// WebAuthn refuses an IP address as its relying party, so open the page on localhost.
export const passkeys = {
    isSupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
    createCredential(options) {
        const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
        return runCeremony(navigator.credentials.create({ publicKey }));
    },
    getAssertion(options) {
        const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
        return runCeremony(navigator.credentials.get({ publicKey }));
    },
};
