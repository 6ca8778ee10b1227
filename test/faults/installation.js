import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createApiClient } from '../../dev/server/api-client.js';
import { startServerProcess } from '../../dev/server/server-process.js';
import { setUpTestServer } from '../support/test-server.js';

/** A month that the shipped rate tables cover, and that no rate update changes. */
export const PAYROLL_MONTH = '2026-04';

/** Returns a client with the same sign-in as `client` that calls `serverProcess`. */
export function connectClient(serverProcess, client) {
    return createApiClient(serverProcess.apiUrl, client.getAccessToken);
}

/**
 * As setUpTestServer, for tests of production processes. The test server only prepares and reads
 * records: it runs no jobs, and its clock is the system's, as that of the processes is.
 */
export function setUpInstallation() {
    const server = setUpTestServer({ hasOwnDatabase: true });
    const processes = [];
    const resetClock = () => server.clock.setTime(Date.now());
    beforeAll(async () => {
        resetClock();
        await server.stopWorkers();
    });
    beforeEach(resetClock);
    afterAll(() => Promise.all(processes.map((child) => child.stop('SIGKILL'))));

    return Object.assign(server, {
        async startProcess(environment) {
            const child = await startServerProcess(server.services.settings, environment);
            processes.push(child);
            return child;
        },
    });
}
