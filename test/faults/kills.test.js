import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { verifyAuditChain } from '@mohar/server/platform/audit/verify.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRandom } from '../../dev/random.js';
import { connectClient, setUpInstallation } from './installation.js';
import { KILL_SCENARIOS } from './kill-scenarios.js';
import { createTally, IS_FULL_RUN, SEED } from './run-options.js';

const KILLS_PER_SCENARIO = IS_FULL_RUN ? 40 : 1;
const INITIAL_KILL_WINDOW_MS = 150;
// The window outlasts the work, so that some kills fall during and after the commit.
const KILL_WINDOW_FACTOR = 1.1;
// A kill after the reply tests little, so it shortens the next window.
const KILL_WINDOW_DECAY = 0.7;

const server = setUpInstallation();
const tally = createTally('Kills');
let child;

beforeAll(async () => {
    child = await server.startProcess();
});
afterAll(tally.printCounts);

/** Kills and restarts the server `delayMs` into `round`. Returns whether the caller saw it succeed. */
async function interruptRound(round, delayMs) {
    const attempt = Promise.allSettled([round.send(connectClient(child, round.company.hr))]);
    await delay(delayMs);
    await child.stop('SIGKILL');
    const [{ status }] = await attempt;
    child = await server.startProcess();
    return status === 'fulfilled';
}

test.each(Object.entries(KILL_SCENARIOS))(
    '%s that is killed is whole or absent, and can be sent again',
    { timeout: KILLS_PER_SCENARIO * 120_000 },
    async (name, createScenario) => {
        const random = createRandom(`${SEED} ${name}`);
        const prepareRound = await createScenario(server);
        let killWindowMs = INITIAL_KILL_WINDOW_MS;
        for (let killIndex = 0; killIndex < KILLS_PER_SCENARIO; killIndex += 1) {
            const round = await prepareRound();
            const initialState = await round.readState();
            const isAcknowledged = await interruptRound(
                round,
                random.nextFraction() * killWindowMs,
            );
            const isAbsent =
                !isAcknowledged && isDeepStrictEqual(await round.readState(), initialState);
            if (isAbsent) {
                const startedAt = performance.now();
                await round.send(connectClient(child, round.company.hr));
                killWindowMs = KILL_WINDOW_FACTOR * (performance.now() - startedAt);
            }
            expect(await round.readState()).toEqual(round.wholeState);
            expect(await round.company.runAsSystem(verifyAuditChain)).toMatchObject({
                isIntact: true,
            });
            tally.addOutcome(`${name}, ${isAbsent ? 'absent and sent again' : 'whole'}`);
            if (isAcknowledged) {
                killWindowMs *= KILL_WINDOW_DECAY;
            }
        }
    },
);
