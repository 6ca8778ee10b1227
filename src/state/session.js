import { createContext, useContext, useMemo } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';
import { useAreas } from '../hooks/useAreas.js';
import { useDevice } from '../hooks/useDevice.js';
import { setTokens } from '../services/http.js';
import { deleteSession } from '../services/sign-in.service.js';
import { deleteStoredQueries } from './query-cache.js';

const userState = atom({ key: 'user', default: null });

/** Returns the signed-in user, as GET /me gives it, or null. */
export function useCurrentUser() {
    return useRecoilValue(userState);
}

// The keychain holds `{ tokens, user }`. The user is there so that a cold start works offline.
function createSessionActions({ device, areas, setUser }) {
    let pendingKeychainWrite = Promise.resolve();
    let userId = null;

    async function readStoredSession() {
        return JSON.parse(await device.keychain.readSecret());
    }

    // Writes run one at a time: an interleaved one could restore a retired refresh token.
    function enqueueKeychainWrite(write) {
        pendingKeychainWrite = pendingKeychainWrite.then(write, write);
        return pendingKeychainWrite;
    }

    function amendStoredSession(changes) {
        return enqueueKeychainWrite(async () => {
            const session = await readStoredSession();
            if (session) {
                await device.keychain.writeSecret(JSON.stringify({ ...session, ...changes }));
            }
        });
    }

    async function restoreSession() {
        const session = await readStoredSession();
        setTokens(session?.tokens ?? null);
        userId = session?.user.id;
        setUser(session?.user ?? null);
    }

    /** Takes the reply of POST /auth/sign-in. */
    async function startSession({ user, ...tokens }) {
        await enqueueKeychainWrite(() =>
            device.keychain.writeSecret(JSON.stringify({ tokens, user })),
        );
        setTokens(tokens);
        userId = user.id;
        setUser(user);
    }

    async function replaceUser(user) {
        setUser((signedInUser) => signedInUser && user);
        await amendStoredSession({ user });
    }

    /** Removes the user's data from the phone. `isExpired` is true when they did not choose to leave. */
    async function clearSession({ isExpired }) {
        setTokens(null);
        setUser(null);
        await enqueueKeychainWrite(() => device.keychain.deleteSecret());
        await Promise.all([
            deleteStoredQueries(device.storage),
            ...areas.map((area) => area.onSessionEnd?.({ device, userId, isExpired })),
        ]);
    }

    async function signOut() {
        // Signing out must work offline. The server's session then expires by itself.
        await Promise.allSettled([deleteSession()]);
        await clearSession({ isExpired: false });
    }

    return {
        restoreSession,
        startSession,
        replaceUser,
        storeTokens: (tokens) => amendStoredSession({ tokens }),
        clearSession,
        signOut,
    };
}

export const SessionActionsContext = createContext(null);

export function useCreateSessionActions() {
    const device = useDevice();
    const areas = useAreas();
    const setUser = useSetRecoilState(userState);
    return useMemo(
        () => createSessionActions({ device, areas, setUser }),
        [device, areas, setUser],
    );
}

export function useSessionActions() {
    return useContext(SessionActionsContext);
}
