import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useDevice } from '../hooks/useDevice.js';
import { isStorableQuery, serializeCache } from './stored-queries.js';

const STORAGE_KEY = 'mohar.queries';
const MAX_AGE_MS = 14 * 24 * 3_600_000;

export function deleteStoredQueries(storage) {
    return storage.removeItem(STORAGE_KEY);
}

function createQueryCache(storage, ownerKey) {
    let isOpen = true;
    const client = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, gcTime: MAX_AGE_MS },
            mutations: { networkMode: 'always' },
        },
    });
    const persister = createAsyncStoragePersister({
        key: STORAGE_KEY,
        serialize: serializeCache,
        storage: {
            getItem: (key) => storage.getItem(key),
            removeItem: (key) => storage.removeItem(key),
            // The persister throttles writes, so one can still be pending after sign-out.
            setItem: (key, value) => (isOpen ? storage.setItem(key, value) : undefined),
        },
    });
    return {
        client,
        persistOptions: {
            persister,
            buster: ownerKey,
            maxAge: MAX_AGE_MS,
            dehydrateOptions: { shouldDehydrateQuery: isStorableQuery },
        },
        closeCache() {
            isOpen = false;
            client.clear();
        },
    };
}

/** Holds one owner's cached replies. Stored replies of any other `ownerKey` are discarded. */
export function QueryCacheProvider({ ownerKey, children }) {
    const { storage } = useDevice();
    const [{ client, persistOptions, closeCache }] = useState(() =>
        createQueryCache(storage, ownerKey),
    );
    useEffect(() => closeCache, [closeCache]);
    return (
        <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
            {children}
        </PersistQueryClientProvider>
    );
}
