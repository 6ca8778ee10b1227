// Serves the sample company to the native tests, and writes the catalog's views as plain data.
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createSession } from '../../../dev/server/api-client.js';
import { loadViews } from '../../screens/catalog.js';
import { startSampleServer } from '../../screens/sample-server.js';
import setUpTestDatabases from '../../support/databases.js';

const VIEWS_FILE = 'out/native-views.json';
const REPLAYABLE_ACTIONS = ['tapButton', 'tapRow', 'tapTab', 'tapRadio', 'fillField'];
const BROWSER_ONLY_ACTION = new Error('This driver action needs a browser');

/** Returns the `[action, ...arguments]` calls of a view's `prepare`, up to one that needs a browser. */
async function recordSteps(view, sample) {
    const steps = [];
    function getAction(_target, action) {
        if (action === 'waitForIdle') {
            return () => {};
        }
        if (!REPLAYABLE_ACTIONS.includes(action)) {
            throw BROWSER_ONLY_ACTION;
        }
        return (name, ...otherArguments) => {
            if (typeof name !== 'string') {
                throw BROWSER_ONLY_ACTION;
            }
            steps.push([action, name, ...otherArguments]);
        };
    }
    try {
        await view.prepare?.(new Proxy({}, { get: getAction }), sample);
    } catch (error) {
        if (error !== BROWSER_ONLY_ACTION) {
            throw error;
        }
    }
    return steps;
}

async function listDistinctViews(sample) {
    const viewsByContent = new Map();
    for (const view of await loadViews()) {
        const content = {
            user: view.user,
            screen: view.screen,
            params: await view.getParams?.(sample),
            steps: await recordSteps(view, sample),
        };
        const key = JSON.stringify(content);
        if (!viewsByContent.has(key)) {
            viewsByContent.set(key, { id: view.id, ...content });
        }
    }
    return [...viewsByContent.values()];
}

const parentDisconnect = once(process, 'disconnect');
const dropTestDatabases = await setUpTestDatabases();
let sample;
try {
    sample = await startSampleServer();
    const { server, users } = sample;
    server.router.post('/test-sessions/:user', async (request, response) => {
        response.json(await createSession(server, users[request.params.user].user.email));
    });
    const views = await listDistinctViews(sample);
    await mkdir('out', { recursive: true });
    await writeFile(
        VIEWS_FILE,
        JSON.stringify({ serverUrl: server.url, now: server.clock.now(), views }),
    );
    process.send(VIEWS_FILE);
    await parentDisconnect;
} finally {
    await sample?.server.stop();
    await dropTestDatabases();
}
