import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useRecoilState } from 'recoil';
import { useDevice } from '../hooks/useDevice.js';
import { useRefreshData } from '../hooks/useServerData.js';
import { sendRequest } from '../services/http.js';
import { queryCurrentUser } from '../services/sign-in.service.js';
import { isOfflineState } from './connection.js';
import { useSessionActions } from './session.js';

const OFFLINE_PROBE_INTERVAL_MS = 5_000;
const USER_CHECK_INTERVAL_MS = 60_000;

/** Keeps the user's role current, detects a lost or restored connection, and reloads after one. */
export function useSessionSync() {
    const { connectivity } = useDevice();
    const { replaceUser } = useSessionActions();
    const refreshData = useRefreshData();
    const [isOffline, setIsOffline] = useRecoilState(isOfflineState);
    const wasOfflineRef = useRef(isOffline);
    const { path } = queryCurrentUser();
    const { data: user, refetch } = useQuery({
        queryKey: [path],
        queryFn: () => sendRequest({ url: path }),
        refetchInterval: isOffline ? OFFLINE_PROBE_INTERVAL_MS : USER_CHECK_INTERVAL_MS,
    });

    useEffect(() => {
        if (user) {
            replaceUser(user);
        }
    }, [user, replaceUser]);

    useEffect(
        () =>
            connectivity.subscribe((isConnected) =>
                isConnected ? refetch({ cancelRefetch: false }) : setIsOffline(true),
            ),
        [connectivity, refetch, setIsOffline],
    );

    useEffect(() => {
        if (wasOfflineRef.current && !isOffline) {
            refreshData();
        }
        wasOfflineRef.current = isOffline;
    }, [isOffline, refreshData]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) =>
            focusManager.setFocused(state === 'active'),
        );
        return () => subscription.remove();
    }, []);
}
