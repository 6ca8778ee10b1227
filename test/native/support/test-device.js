import { View } from 'react-native';
import { DateTimePicker } from '../../../src/device/DateTimePicker.js';

const doNothing = async () => {};

/** A phone that is online, has `secret` in its keychain, and has granted no permission. */
export function createTestDevice(secret) {
    return {
        keychain: {
            readSecret: async () => secret,
            writeSecret: doNothing,
            deleteSecret: doNothing,
        },
        storage: { getItem: async () => null, setItem: doNothing, removeItem: doNothing },
        connectivity: { subscribe: () => () => {} },
        calendar: { addAllDayEvent: async () => 'denied' },
        camera: { requestPermission: async () => false },
        filePicker: { pickFile: async () => null },
        files: {
            async fetchFile({ url, headers }) {
                const { status } = await fetch(url, { headers });
                return { status, file: status === 200 ? { uri: 'file:///download' } : undefined };
            },
            deleteFile: doNothing,
            deleteAllFiles: doNothing,
        },
        passkeys: {
            isSupported: () => true,
            createCredential: async () => null,
            getAssertion: async () => null,
        },
        position: { readPosition: async () => null },
        reminders: {
            hasPermission: async () => false,
            requestPermission: async () => false,
            replaceReminders: doNothing,
        },
        openAppSettings: doNothing,
        DateTimePicker,
        MapView: View,
        PdfView: View,
    };
}
