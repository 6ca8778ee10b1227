import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { fetchLocalCopy, getFilePath } from '../../services/files.service.js';

/** Keeps a local copy of a stored PDF while the caller is mounted. The result suits QueryView. */
export function useLocalPdf(fileKey) {
    const { files } = useDevice();
    const [result, setResult] = useState({});
    const [attemptCount, setAttemptCount] = useState(1);

    useEffect(() => {
        const pendingResult = fetchLocalCopy(files, { path: getFilePath(fileKey) }).then(
            (data) => ({ data }),
            (error) => ({ error }),
        );
        pendingResult.then(setResult);
        return () => {
            pendingResult.then(({ data }) => data && files.deleteFile(data));
        };
    }, [files, fileKey, attemptCount]);

    function refetch() {
        setResult({});
        setAttemptCount(attemptCount + 1);
    }

    return { ...result, refetch };
}
