import { Passkey } from 'react-native-passkey';
import { passkeys } from '../../../src/device/passkeys.js';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

test('a cancelled ceremony returns null', async () => {
    Passkey.get.mockRejectedValue({ error: 'UserCancelled' });
    expect(await passkeys.getAssertion({})).toBeNull();
});

test('a phone without a passkey suggests a code', async () => {
    Passkey.get.mockRejectedValue({ error: 'NoCredentials', message: 'No viable credential' });
    await expect(passkeys.getAssertion({})).rejects.toThrow('Sign in with a code instead');
});

test('a duplicate passkey is explained without the platform’s message', async () => {
    Passkey.create.mockRejectedValue({ error: 'CredentialAlreadyExists', message: 'Error 1006' });
    await expect(passkeys.createCredential({})).rejects.toThrow('This phone already has a passkey');
});

test('any other failure is thrown as an Error', async () => {
    Passkey.get.mockRejectedValue({ error: 'BadConfiguration', message: 'RP ID is invalid' });
    await expect(passkeys.getAssertion({})).rejects.toThrow('RP ID is invalid');
});
