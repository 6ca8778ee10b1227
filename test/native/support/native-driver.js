import { setTimeout as delay } from 'node:timers/promises';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { App } from '../../../src/App.js';
import { matchPrefix } from '../../support/match-prefix.js';
import { createTestDevice } from './test-device.js';

// A reply takes a few turns of the event loop to reach the screen and cause the next request.
const IDLE_TURN_COUNT = 6;
const MAX_LOADING_TURN_COUNT = 200;

function isLoading() {
    return screen.UNSAFE_queryAllByProps({ 'aria-label': 'Loading' }).length > 0;
}

/** Wraps the global fetch, and returns a function that counts its unfinished calls. */
function trackRequests() {
    const sendRequest = globalThis.fetch;
    let pendingCount = 0;
    globalThis.fetch = async (...request) => {
        pendingCount += 1;
        try {
            const response = await sendRequest(...request);
            await response.clone().arrayBuffer();
            return response;
        } finally {
            pendingCount -= 1;
        }
    };
    return () => pendingCount;
}

// Overlays render last, so the last match prefers a dialog's control to the screen's.
function pressControl(role, name) {
    const control = screen.queryAllByRole(role, { name, includeHiddenElements: true }).at(-1);
    if (control) {
        fireEvent.press(control);
    }
    return Boolean(control);
}

// Each action returns false if its control is not rendered.
const ACTIONS = {
    tapButton: (name) => pressControl('button', name),
    tapRow: (title) => pressControl('button', matchPrefix(title)),
    tapTab: (label) => pressControl('tab', matchPrefix(label)),
    tapRadio: (label) => pressControl('radio', matchPrefix(label)),
    fillField(label, text) {
        fireEvent.changeText(screen.getAllByLabelText(label).at(-1), String(text));
        return true;
    },
};

/** Drives the real app under React Native's test renderer, against the server at `serverUrl`. */
export function createNativeDriver(serverUrl) {
    const countPendingRequests = trackRequests();
    const navigation = createNavigationContainerRef();

    async function waitForIdle() {
        let idleTurnCount = 0;
        while (
            idleTurnCount < IDLE_TURN_COUNT ||
            (idleTurnCount < MAX_LOADING_TURN_COUNT && isLoading())
        ) {
            await act(() => delay(1));
            idleTurnCount = countPendingRequests() > 0 ? 0 : idleTurnCount + 1;
        }
    }

    async function createSecret(userKey) {
        const response = await fetch(`${serverUrl}/test-sessions/${userKey}`, { method: 'POST' });
        const { user, ...tokens } = await response.json();
        return JSON.stringify({ user, tokens });
    }

    return {
        /** `userKey` is a key of `sample.users`, or null to start signed out. */
        async launchApp(userKey) {
            const device = createTestDevice(userKey && (await createSecret(userKey)));
            render(<App ref={navigation} device={device} serverUrl={serverUrl} />);
            await waitForIdle();
        },

        async openScreen(name, params) {
            act(() => navigation.resetRoot({ routes: [{ name, params }] }));
            await waitForIdle();
        },

        /** Stops at a control that is missing: without layout, a list renders only its first rows. */
        async replaySteps(steps) {
            for (const [action, ...actionArguments] of steps) {
                if (!ACTIONS[action](...actionArguments)) {
                    return;
                }
                await waitForIdle();
            }
        },
    };
}
