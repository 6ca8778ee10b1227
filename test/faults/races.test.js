import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../support/routes.js';
import { connectClient, setUpInstallation } from './installation.js';
import { addLeaveRequests, RACE_SCENARIOS, VERB_BODY } from './race-scenarios.js';
import { createTally, IS_FULL_RUN } from './run-options.js';

const DECISION_PATH = /\/(approve|reject|send-back|confirm|decline|lock)$/;
const TEST_OPTIONS = { repeats: IS_FULL_RUN ? 4 : 0 };

const server = setUpInstallation();
const tally = createTally('Races');
let children;

beforeAll(async () => {
    children = await Promise.all([server.startProcess(), server.startProcess()]);
});
afterAll(tally.printCounts);

/** Sends each of `requests` (`[path, body, headers]`) to both servers at once. */
function raceRequests(client, requests) {
    tally.addOutcome('races');
    return Promise.all(
        children.flatMap((child, index) =>
            // Opposite orders let either verb arrive first.
            (index === 0 ? requests : requests.toReversed()).map((request) =>
                connectClient(child, client).request('post', ...request),
            ),
        ),
    );
}

test('every approval route is raced', () => {
    const racedPaths = RACE_SCENARIOS.flatMap(({ path, verbs }) =>
        verbs.map((verb) => `${path}/:id/${verb}`),
    );
    const decisionPaths = ROUTES.map(({ path }) => path).filter((path) => DECISION_PATH.test(path));
    expect(decisionPaths.filter((path) => !racedPaths.includes(path))).toEqual([]);
});

test.each(RACE_SCENARIOS)(
    'of $verbs sent to $path on both servers, one takes effect',
    TEST_OPTIONS,
    async ({ path, verbs, addRecord, role, body }) => {
        const company = await server.createCompany();
        const client = role ? await company.addUser(role) : company.hr;
        const { id, version } = await addRecord(company, client);
        const replies = await raceRequests(
            client,
            verbs.map((verb) => [`${path}/${id}/${verb}`, { ...VERB_BODY, ...body, version }]),
        );
        const [winner, ...losers] = replies.toSorted(
            (first, second) => first.status - second.status,
        );
        replies.forEach(({ status }) => tally.addOutcome(`replies of ${status}`));
        expect(winner.status, winner.body.error?.message).toBe(200);
        expect(losers.map(({ status }) => status)).toEqual(losers.map(() => 409));
        expect(await company.hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    },
);

test(
    'approvals of different requests on two servers never overdraw a balance',
    TEST_OPTIONS,
    async () => {
        const company = await server.createCompany();
        const requests = await addLeaveRequests(company, 4);
        await raceRequests(
            company.hr,
            requests.map(({ id, version }) => [`/leave-requests/${id}/approve`, { version }]),
        );
        expect(await company.hr.listAll('/leave-requests', { status: 'approved' })).toHaveLength(1);
    },
);

test('one Idempotency-Key on two servers adds one record', TEST_OPTIONS, async () => {
    const { hr } = await server.createCompany();
    const replies = await raceRequests(hr, [
        ['/policies', { title: 'Travel', bodyMd: 'Text' }, { 'Idempotency-Key': 'once' }],
    ]);
    const [policy, ...duplicates] = await hr.listAll('/policies');
    expect(duplicates).toEqual([]);
    expect(replies.map(({ body }) => body.id)).toEqual([policy.id, policy.id]);
});

test('two HR users who suspend each other leave one of them active', TEST_OPTIONS, async () => {
    const company = await server.createCompany();
    const clients = [company.hr, await company.addUser('hr')];
    const users = await Promise.all(clients.map(({ user }) => company.hr.get(`/users/${user.id}`)));
    tally.addOutcome('races');
    await Promise.allSettled(
        clients.map((client, index) =>
            connectClient(children[index], client).postVerb('/users', users[1 - index], 'suspend'),
        ),
    );
    expect(
        await server.db('users').where({ companyId: company.id, status: 'active' }),
    ).toHaveLength(1);
});
