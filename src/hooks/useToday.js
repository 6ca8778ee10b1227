import { toCompanyDate } from '@mohar/core/dates.js';
import { useSyncExternalStore } from 'react';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick) {
    const timer = setInterval(onTick, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Returns today's date in company time, and renders again at midnight. */
export function useToday() {
    return useSyncExternalStore(subscribeToClock, () => toCompanyDate(Date.now()));
}
