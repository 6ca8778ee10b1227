import { Platform } from 'react-native';

/** How this phone appears in the lists of signed-in devices and passkeys. */
export function getDeviceName() {
    if (Platform.OS === 'ios') {
        return Platform.isPad ? 'iPad' : 'iPhone';
    }
    return Platform.constants?.Model || 'Phone';
}
