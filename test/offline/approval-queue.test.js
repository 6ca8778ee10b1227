import { expect, test } from 'vitest';
import { setTokens } from '../../src/services/http.js';
import { HR_ADMIN, MANAGER, setUpPhone } from './phone.js';

const phone = setUpPhone();

const getStatuses = () => phone.decisions.map(({ status }) => status);

function failNextDecision(fault) {
    const faults = [fault];
    phone.server.setFaults((request) => (request.path.endsWith('/approve') ? faults.pop() : null));
}

async function expireSessionWithQueuedDecision() {
    const record = await phone.decideNewRequest();
    phone.server.expireAccessTokens();
    phone.server.expireRefreshTokens();
    await phone.queue.sendNextDecision();
    return record;
}

test('an undone decision is never sent', async () => {
    await phone.decideNewRequest();
    await phone.queue.removeDecision(phone.decisions[0].key);
    await phone.queue.sendNextDecision();
    expect(phone.server.appliedWrites).toEqual([]);
});

test('a decision whose reply was lost cannot be undone', async () => {
    await phone.decideNewRequest();
    failNextDecision({ drop: 'reply' });
    await phone.queue.sendNextDecision();
    await phone.queue.removeDecision(phone.decisions[0].key);
    expect(getStatuses()).toEqual(['unconfirmed']);
});

test('a double tap queues one decision', async () => {
    await phone.decideNewRequest();
    await phone.queue.addDecisions([phone.decisions[0]]);
    expect(getStatuses()).toEqual(['queued']);
});

test('only one decision is in flight at a time', async () => {
    await phone.decideNewRequest();
    await phone.decideNewRequest();
    await Promise.all([phone.queue.sendNextDecision(), phone.queue.sendNextDecision()]);
    expect(getStatuses()).toEqual(['applied', 'queued']);
});

test.each([
    [403, { status: 'refused', message: 'Not permitted' }],
    [409, { status: 'conflict' }],
    [422, { status: 'refused', message: 'A rule refused this' }],
    [500, { status: 'refused' }],
])('a %i stays in view and holds up no other decision', async (status, expected) => {
    await phone.decideNewRequest();
    await phone.decideNewRequest();
    failNextDecision({ status });
    await phone.queue.sendNextDecision();
    await phone.queue.sendNextDecision();
    expect(phone.decisions).toMatchObject([expected, { status: 'applied' }]);
});

test('after an expired session, the queue is sent when its user signs in again', async () => {
    const record = await expireSessionWithQueuedDecision();
    await phone.signIn(MANAGER);
    await phone.queue.sendNextDecision();
    expect(record.status).toBe('approved');
});

test('after an expired session, the queue is not sent as another user', async () => {
    await expireSessionWithQueuedDecision();
    await phone.signIn(HR_ADMIN);
    await phone.queue.sendNextDecision();
    expect(phone.decisions).toEqual([]);
    expect(phone.server.appliedWrites).toEqual([]);
});

test('a decision in flight is not repeated with the next user’s token', async () => {
    const tokens = await phone.createTokens(HR_ADMIN);
    await phone.decideNewRequest();
    phone.server.setFaults(() => {
        phone.server.setFaults(() => null);
        setTokens(tokens);
        return { status: 401 };
    });
    await phone.queue.sendNextDecision();
    expect(phone.server.appliedWrites).toEqual([]);
});

test('the fault server refuses a body that the real route’s schema refuses', async () => {
    const path = '/leave-requests';
    await phone.queue.addDecisions([
        { path, record: phone.server.addRecord(path), verb: 'reject' },
    ]);
    expect(await phone.queue.sendNextDecision()).toMatchObject({
        status: 'refused',
        message: 'Reason: Give a reason',
    });
});
