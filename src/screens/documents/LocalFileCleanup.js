import { useEffect } from 'react';
import { useDevice } from '../../hooks/useDevice.js';

/** Deletes the local copies that an earlier run of the app shared, or left when it was killed. */
export function LocalFileCleanup() {
    const { files } = useDevice();
    useEffect(() => {
        files.deleteAllFiles();
    }, [files]);
    return null;
}
