// Both suites are in one file because they share the sample company, which is slow to create.
import { inspect } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createRandom } from '../../dev/random.js';
import { createTally, IS_FULL_RUN, SEED } from '../faults/run-options.js';
import { ROUTES, sendRequest, toText } from '../support/routes.js';
import { setUpTestServer } from '../support/test-server.js';
import { listBadRequests, listOversizedRequests } from './bad-input.js';
import { prepareExample } from './examples.js';
import { createFixture, FOREIGN_MARKER } from './fixture.js';
import { findLeaks } from './leaks.js';
import { PERMISSIONS } from './permissions.js';

const QUICK_REQUESTS_PER_ROUTE = 3;
// The full run lists slower replies. Timing fails no test.
const SLOW_REPLY_MS = 1_000;
const DENIED_STATUSES = [401, 403, 404];
const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const INTERNAL_WORDING =
    /Invalid (input|option|string)|Too (big|small):|expected \w+, received|undefined|NaN|\[object|node_modules|select "/;
const ROUTE_CASES = ROUTES.map((route) => [route.name, route]);

const server = setUpTestServer({ hasOwnDatabase: true });
let fixture;

beforeAll(async () => {
    fixture = await createFixture(server);
}, 300_000);
afterAll(() => fixture?.server.stop());

function runWithExample(route, work) {
    return fixture.server.runAndRollBack(async () => work(await prepareExample(fixture, route)));
}

describe('the table of permissions', () => {
    test('names exactly the declared routes', () => {
        expect(Object.keys(PERMISSIONS).sort()).toEqual(ROUTES.map(({ name }) => name).sort());
    });

    test('lets a leader write nothing but approvals and their own account', () => {
        const isDecision = (name) => /\/(approve|reject|send-back)$/.test(name);
        const isOwnAccount = (name) => / \/(auth\/|me\/|deletion-requests$)/.test(name);
        const writes = Object.keys(PERMISSIONS).filter(
            (name) => !name.startsWith('GET') && PERMISSIONS[name].includes('leader'),
        );
        expect(writes.filter((name) => !isDecision(name) && !isOwnAccount(name))).toEqual([]);
    });
});

describe('each caller gets only what they may', () => {
    const tally = createTally('Calls by role');
    afterAll(tally.printCounts);

    /** A 422 is a refusal for one caller, and a rule for another, such as using HR's upload. */
    function isExpectedStatus(route, request, callerName, status) {
        const allowedNames = PERMISSIONS[route.name];
        if (callerName === allowedNames[0]) {
            return status < 300;
        }
        if (allowedNames.includes(callerName)) {
            return status < 300 || status === 422;
        }
        if (callerName in fixture.callers) {
            return DENIED_STATUSES.includes(status);
        }
        // A request that names no record of the sample company acts on the caller's own company.
        const namesRecord = ID_PATTERN.test(JSON.stringify([request.params, request.body]));
        return (
            status < 500 && (status >= 400 || !namesRecord || allowedNames.includes('signedOut'))
        );
    }

    test.each(ROUTE_CASES)('%s', (_name, route) =>
        runWithExample(route, async ({ request }) => {
            const faults = [];
            for (const [name, client] of Object.entries({
                ...fixture.callers,
                ...fixture.foreignCallers,
            })) {
                const { status, body } = await fixture.server.runAndRollBack(() =>
                    sendRequest(client, route, request),
                );
                tally.addOutcome(status < 400 ? 'answered' : 'refused');
                if (!isExpectedStatus(route, request, name, status)) {
                    faults.push(`${name} got ${status} ${body.error?.message ?? ''}`);
                }
                faults.push(
                    ...findLeaks(fixture, route, name, toText(body)).map(
                        (leak) => `${name} saw ${leak}`,
                    ),
                );
            }
            expect(faults).toEqual([]);
        }),
    );
});

describe('bad input causes no 500, no change and no leak', { timeout: 600_000 }, () => {
    const tally = createTally('Bad requests');
    afterAll(tally.printCounts);

    function chooseBadRequests(route, request) {
        const all = [
            ...listBadRequests(route, request, fixture.findForeignId),
            ...listOversizedRequests(route, request),
        ];
        if (IS_FULL_RUN) {
            return all;
        }
        const random = createRandom(`${SEED} ${route.name}`);
        return [
            ...all.filter(({ isForeignId }) => isForeignId),
            ...Array.from({ length: QUICK_REQUESTS_PER_ROUTE }, () => random.pickItem(all)),
        ];
    }

    function findFault(route, { isForeignId, expectedStatus }, { status, body, changedTables }) {
        const faults = {
            'a server error': status >= 500,
            'the wrong status': expectedStatus && status !== expectedStatus,
            'no error message': status >= 400 && !body.error?.message,
            'internal wording': INTERNAL_WORDING.test(JSON.stringify(body.error ?? '')),
            [`a change to ${changedTables}`]: changedTables.length > 0,
            'another company’s data': toText(body).includes(FOREIGN_MARKER),
            'another company’s id accepted': isForeignId && !route.isReadOnly && status < 400,
        };
        return Object.keys(faults).find((fault) => faults[fault]);
    }

    test.each(
        ROUTE_CASES.filter(
            ([name, route]) => route.body || route.query || route.upload || name.includes(':'),
        ),
    )('%s', (_name, route) =>
        runWithExample(route, async ({ client, request }) => {
            const faults = [];
            for (const badRequest of chooseBadRequests(route, request)) {
                const startedAt = performance.now();
                const reply = await fixture.server.observeRequest(() =>
                    sendRequest(client, route, badRequest.request),
                );
                const input = `${badRequest.path} = ${inspect(badRequest.badValue).slice(0, 40)}`;
                tally.addOutcome(
                    reply.status < 400 ? 'valid, and accepted' : `refused with ${reply.status}`,
                );
                if (performance.now() - startedAt > SLOW_REPLY_MS) {
                    tally.addOutcome(`over ${SLOW_REPLY_MS} ms, ${route.name} ${input}`);
                }
                const fault = findFault(route, badRequest, reply);
                if (fault) {
                    faults.push(
                        `${input}: ${fault} (${reply.status} ${reply.body.error?.message})`,
                    );
                }
            }
            expect(faults).toEqual([]);
        }),
    );
});
