import { useEffect } from 'react';
import { useRefreshData, useServerData } from '../../../hooks/useServerData.js';
import { queryRun } from '../../../services/payroll.service.js';

const PROGRESS_POLL_INTERVAL_MS = 500;

/** Loads a run, and follows its progress while the server works on it. */
export function useRun(id) {
    const refreshData = useRefreshData();
    const query = useServerData(queryRun(id), {
        refetchInterval: ({ state }) => (state.data?.progress ? PROGRESS_POLL_INTERVAL_MS : false),
    });
    const isInProgress = Boolean(query.data?.progress);
    // When the work ends, everything that was loaded during it is stale.
    useEffect(() => (isInProgress ? refreshData : undefined), [isInProgress, refreshData]);
    return query;
}
