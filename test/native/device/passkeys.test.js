import { Passkey } from 'react-native-passkey';
import { passkeys } from '../../../src/device/passkeys.js';

jest.mock('react-native-passkey', () => ({ Passkey: { get: jest.fn() } }));

test('a cancelled ceremony returns null', async () => {
    Passkey.get.mockRejectedValue({ error: 'UserCancelled' });
    expect(await passkeys.getAssertion({})).toBeNull();
});

test('any other failure is thrown as an Error', async () => {
    Passkey.get.mockRejectedValue({ error: 'BadConfiguration', message: 'RP ID is invalid' });
    await expect(passkeys.getAssertion({})).rejects.toThrow('RP ID is invalid');
});
