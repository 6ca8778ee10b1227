import { notifySuccess } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { fetchRegistrationOptions, registerPasskey } from '../../services/account.service.js';
import { getDeviceName } from './device-name.js';

/** Returns the props of a Button that creates a passkey on this phone and registers it. */
export function usePasskeyCreation() {
    const { passkeys } = useDevice();
    const { run, isBusy } = useServerAction(async () => {
        const credential = await passkeys.createCredential(await fetchRegistrationOptions());
        if (credential) {
            await registerPasskey({ credential, name: getDeviceName() });
            notifySuccess('Passkey added');
        }
    });
    return { label: 'Add a passkey', isBusy, onPress: run };
}
