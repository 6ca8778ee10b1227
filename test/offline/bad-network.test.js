import { expect, test } from 'vitest';
import { createRandom } from '../../dev/random.js';
import { isUnsent, needsReview } from '../../src/state/approval-queue.js';
import { setUpPhone } from './phone.js';

const DECISION_COUNT = 1_000;
const SEED = 'decisions';

const phone = setUpPhone();

/** Makes about a third of requests go wrong. Returns the names of the faults that have occurred. */
function injectFaults(random) {
    const occurredNames = new Set();
    const faults = {
        droppedRequest: () => ({ drop: 'request' }),
        lostReply: () => ({ drop: 'reply' }),
        outage: () => ({ status: 503 }),
        expiredToken: () => phone.server.expireAccessTokens(),
        restartInFlight() {
            phone.restartApp();
            return { delayMs: 1 };
        },
    };
    phone.server.setFaults(() => {
        if (!random.nextBoolean(0.35)) {
            return null;
        }
        const name = random.pickItem(Object.keys(faults));
        occurredNames.add(name);
        return faults[name]();
    });
    return occurredNames;
}

test('1,000 decisions each apply once and in order, or are shown as a conflict', async () => {
    const random = createRandom(SEED);
    const occurredFaults = injectFaults(random);
    const expectedWrites = [];
    const expectedConflicts = [];
    const shownFailures = [];

    async function sendAndReview() {
        await phone.queue.sendNextDecision();
        if (random.nextBoolean(0.05)) {
            await phone.restartApp();
        }
        for (const { key, record, status } of phone.decisions.filter(needsReview)) {
            shownFailures.push({ id: record.id, status });
            await phone.queue.removeDecision(key);
        }
    }

    for (let index = 0; index < DECISION_COUNT; index += 1) {
        const verb = random.pickItem(['approve', 'reject']);
        const record = await phone.decideNewRequest(verb);
        const hasRivalEdit = random.nextBoolean(0.1);
        if (hasRivalEdit) {
            record.version += 1;
            expectedConflicts.push({ id: record.id, status: 'conflict' });
        } else {
            expectedWrites.push({ id: record.id, verb, userId: phone.user.id });
        }
        while (random.nextBoolean(0.6)) {
            await sendAndReview();
        }
    }
    while (phone.decisions.some(isUnsent)) {
        await sendAndReview();
    }

    expect(occurredFaults.size).toBe(5);
    expect(phone.server.appliedWrites).toEqual(expectedWrites);
    expect(shownFailures).toEqual(expectedConflicts);
});
