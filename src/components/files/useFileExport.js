import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { fetchLocalCopy } from '../../services/files.service.js';
import { RequestError } from '../../services/http.js';
import { notifyFailure, notifySuccess } from '../ui/index.js';

const DEVICE_FAILURE_MESSAGES = {
    save: 'The file couldn’t be saved there. Try another folder.',
    share: 'The file couldn’t be shared. Try saving it instead.',
};

/**
 * `saveFile` and `shareFile` take `{ path, params?, fileName? }`, download that API path and hand it
 * to the phone. They show a failure as a toast and return false. `busyAction` is 'save', 'share' or null.
 */
export function useFileExport() {
    const { files } = useDevice();
    const [busyAction, setBusyAction] = useState(null);

    async function exportFile(action, request, deliverFile) {
        setBusyAction(action);
        try {
            await deliverFile(await fetchLocalCopy(files, request));
            return true;
        } catch (error) {
            notifyFailure(
                error instanceof RequestError ? error.message : DEVICE_FAILURE_MESSAGES[action],
            );
            return false;
        } finally {
            setBusyAction(null);
        }
    }

    async function saveAndDelete(file) {
        if (await files.saveFile(file).finally(() => files.deleteFile(file))) {
            notifySuccess('File saved');
        }
    }

    return {
        busyAction,
        saveFile: (request) => exportFile('save', request, saveAndDelete),
        // The receiving app reads the copy later, so it stays until sign-out or the next launch.
        shareFile: (request) => exportFile('share', request, files.shareFile),
    };
}
