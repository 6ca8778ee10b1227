import { useEffect, useState } from 'react';
import { useSetRecoilState } from 'recoil';
import { useDevice } from '../hooks/useDevice.js';
import { configureHttp } from '../services/http.js';
import { APPEARANCE_STORAGE_KEY, appearanceState } from './appearance.js';
import { isOfflineState } from './connection.js';
import { SessionActionsContext, useCreateSessionActions } from './session.js';

/** Connects the HTTP client to the app's state, and renders `children` once that state is restored. */
export function SessionProvider({ serverUrl, children }) {
    const { storage } = useDevice();
    const actions = useCreateSessionActions();
    const setIsOffline = useSetRecoilState(isOfflineState);
    const setAppearance = useSetRecoilState(appearanceState);
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
        configureHttp(serverUrl, {
            onTokensChange: actions.storeTokens,
            onSessionExpiry: () => actions.clearSession({ isExpired: true }),
            onReachabilityChange: (isReachable) => setIsOffline(!isReachable),
        });
        async function restoreAppearance() {
            setAppearance((await storage.getItem(APPEARANCE_STORAGE_KEY)) ?? 'system');
        }
        // An unreadable keychain leaves the user signed out instead of on a blank screen.
        Promise.allSettled([actions.restoreSession(), restoreAppearance()]).then(() =>
            setIsRestored(true),
        );
    }, [actions, serverUrl, setAppearance, setIsOffline, storage]);

    return isRestored ? (
        <SessionActionsContext value={actions}>{children}</SessionActionsContext>
    ) : null;
}
