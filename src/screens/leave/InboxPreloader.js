import { useEffect } from 'react';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryLeaveInbox } from '../../services/leave.service.js';

/** Keeps the cached inbox in step with Home's count, so that it opens at once, and also offline. */
export function InboxPreloader({ home }) {
    const pendingCount = home.leave?.pendingCount ?? 0;
    const { data, refetch } = usePagedList(queryLeaveInbox(), { enabled: false });
    const cachedCount = data?.totalCount ?? 0;
    const hasRequests = pendingCount > 0 || cachedCount > 0;
    useEffect(() => {
        if (hasRequests) {
            refetch();
        }
    }, [hasRequests, pendingCount, refetch]);
    return null;
}
