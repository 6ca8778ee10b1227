import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const service = 'mohar.session';

export const keychain = {
    async readSecret() {
        const credentials = await getGenericPassword({ service });
        return credentials ? credentials.password : null;
    },

    // A token refresh can finish after the screen locks. THIS_DEVICE_ONLY prevents a restored
    // backup from carrying the session to another phone.
    writeSecret: (secret) =>
        setGenericPassword('session', secret, {
            service,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),

    deleteSecret: () => resetGenericPassword({ service }),
};
