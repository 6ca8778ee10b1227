import { useIsFocused } from '@react-navigation/native';
import {
    hashKey,
    useInfiniteQuery,
    useMutation,
    useQuery,
    useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { notifyFailure, notifySuccess } from '../components/ui/index.js';
import { sendRequest } from '../services/http.js';
import { useIsOffline } from '../state/connection.js';
import { getVisibleData } from '../state/stored-queries.js';

const POLL_INTERVAL_MS = 5_000;

/** Returns the `options` that reload a query every few seconds while its screen is in view. */
export function usePollingOptions() {
    return { refetchInterval: useIsOffline() ? false : POLL_INTERVAL_MS };
}

/** Loads and caches `query`, from defineQuery. `options` are TanStack Query's, such as `enabled`. */
export function useServerData({ path, params, offline }, options) {
    const result = useQuery({
        queryKey: [path, params],
        queryFn: () => sendRequest({ url: path, params }),
        meta: { offline },
        subscribed: useIsFocused(),
        ...options,
    });
    const { error, isFetching, isPlaceholderData, refetch } = result;
    return { data: getVisibleData(result), error, isFetching, isPlaceholderData, refetch };
}

/** Loads, pages and caches a list. `data` is the first page, with any counts that it carries. */
export function usePagedList({ path, params, offline }, options) {
    const { q: searchText, ...filters } = params;
    const listKey = [path, filters, 'pages'];
    const result = useInfiniteQuery({
        queryKey: [...listKey, searchText],
        queryFn: ({ pageParam }) =>
            sendRequest({ url: path, params: { ...params, cursor: pageParam } }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        // While only the search text changes, the previous rows stay on screen.
        placeholderData: (previousData, previousQuery) =>
            previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(listKey)
                ? previousData
                : undefined,
        meta: { offline: searchText ? undefined : offline },
        subscribed: useIsFocused(),
        ...options,
    });
    const pages = getVisibleData(result)?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
    const { error, isFetching, isFetchingNextPage, hasNextPage, refetch } = result;

    function loadNextPage() {
        if (hasNextPage && !isFetching) {
            result.fetchNextPage();
        }
    }

    return {
        data: pages?.[0],
        items,
        error,
        isFetching,
        isFetchingNextPage,
        hasNextPage,
        refetch,
        loadNextPage,
    };
}

/** Returns a function that reloads what is on screen, and the rest when it is next shown. */
export function useRefreshData() {
    const queryClient = useQueryClient();
    return useCallback(() => queryClient.invalidateQueries(), [queryClient]);
}

/**
 * A write that needs no form. `run(argument)` calls `performWrite(argument)`, reloads the screen's
 * data and shows a failure as a toast. `isBusy` lasts until the new data has arrived.
 */
export function useServerAction(performWrite, { successMessage, onSuccess } = {}) {
    const refreshData = useRefreshData();
    const mutation = useMutation({
        mutationFn: (argument) => performWrite(argument),
        onSuccess(result) {
            if (successMessage) {
                notifySuccess(successMessage);
            }
            onSuccess?.(result);
        },
        onError: (error) => notifyFailure(error.message),
        onSettled: () => refreshData(),
    });
    return { run: mutation.mutate, isBusy: mutation.isPending, error: mutation.error };
}
