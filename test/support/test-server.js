import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startLocalServer } from '../../dev/server/local-server.js';
import { prepareTestDatabase } from './databases.js';
import { createTestCompany, TEST_START_TIME } from './test-company.js';

// One key for each worker, so that a file's server can run the jobs that an earlier file queued.
const secretKey = randomBytes(32).toString('hex');

/**
 * Runs a real server for the calling test file; see startLocalServer for what it holds.
 * Files in one worker share a database, and each test isolates itself by creating a company.
 */
export function setUpTestServer({ hasOwnDatabase = false, ...serverOptions } = {}) {
    const server = { createCompany: (overrides) => createTestCompany(server, overrides) };
    beforeAll(async () => {
        const databaseUrl = await prepareTestDatabase(
            hasOwnDatabase ? undefined : process.env.VITEST_POOL_ID,
        );
        Object.assign(server, await startLocalServer({ databaseUrl, secretKey, ...serverOptions }));
        server.clock.setTime(TEST_START_TIME);
    });
    beforeEach(() => server.clock.setTime(TEST_START_TIME));
    afterAll(() => server.stop());
    return server;
}
