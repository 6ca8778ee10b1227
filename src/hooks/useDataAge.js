import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 15_000;

/** Returns `{ syncedAt, ageMinutes }` for the oldest data on screen, or null when there is none. */
export function useDataAge() {
    const cache = useQueryClient().getQueryCache();
    const subscribe = useCallback(
        (onChange) => {
            const unsubscribe = cache.subscribe(notifyManager.batchCalls(onChange));
            const timer = setInterval(onChange, TICK_INTERVAL_MS);
            return () => {
                unsubscribe();
                clearInterval(timer);
            };
        },
        [cache],
    );

    function getSyncedAt() {
        // Only a screen's queries have `meta`; the session's own check does not.
        const times = cache
            .findAll({
                type: 'active',
                predicate: (query) => query.meta && query.state.data !== undefined,
            })
            .map((query) => query.state.dataUpdatedAt);
        return times.length > 0 ? Math.min(...times) : null;
    }

    const syncedAt = useSyncExternalStore(subscribe, getSyncedAt);
    const ageMinutes = useSyncExternalStore(subscribe, () =>
        Math.floor((Date.now() - syncedAt) / MINUTE_MS),
    );
    return syncedAt === null ? null : { syncedAt, ageMinutes };
}
