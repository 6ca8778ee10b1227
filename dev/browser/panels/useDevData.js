import { useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 1_000;

/** Polls one of the dev server's own routes. */
export function useDevData(path) {
    const queryFn = async () => (await fetch(`/dev-api${path}`)).json();
    return useQuery({ queryKey: [path], queryFn, refetchInterval: POLL_INTERVAL_MS }).data;
}
