import { readFileSync } from 'node:fs';
import { format } from 'node:util';
import { cleanup, screen } from '@testing-library/react-native/pure';
import { areas } from '../../src/navigation/areas.js';
import { createNativeDriver } from './support/native-driver.js';
import { listRenderFaults } from './support/render-faults.js';

const { serverUrl, now, views } = JSON.parse(readFileSync(process.env.NATIVE_VIEWS_FILE, 'utf8'));
const userKeys = [...new Set(views.map((view) => view.user))];
const app = createNativeDriver(serverUrl);
const consoleMessages = [];

beforeAll(() => {
    // Replies from the real server can arrive between two calls of act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.useFakeTimers({
        now: new Date(now),
        advanceTimers: 1,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    });
    for (const level of ['error', 'warn']) {
        jest.spyOn(console, level).mockImplementation((...message) =>
            consoleMessages.push(format(...message)),
        );
    }
});

afterAll(() => jest.useRealTimers());

test('every registered screen has a view in the catalog', () => {
    const screenNames = areas.flatMap((area) => Object.keys(area.screens ?? {}));
    const namesWithoutView = screenNames.filter(
        (name) => !views.some((view) => view.screen === name),
    );
    expect(namesWithoutView).toEqual([]);
});

describe.each(userKeys)('as %s', (userKey) => {
    beforeAll(() => app.launchApp(userKey));
    afterAll(() => cleanup());

    test.each(views.filter((view) => view.user === userKey))('$id renders', async (view) => {
        if (userKey) {
            await app.openScreen(view.screen, view.params);
        }
        await app.replaySteps(view.steps);
        expect(consoleMessages.splice(0)).toEqual([]);
        expect(listRenderFaults(screen.toJSON())).toEqual([]);
    });
});
