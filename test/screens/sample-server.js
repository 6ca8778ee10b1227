import { createEmptyCompany, createSampleCompany } from '../../dev/sample/index.js';
import { serveBrowserBuild } from '../../dev/server/browser-build.js';
import { startLocalServer } from '../../dev/server/local-server.js';
import { prepareTestDatabase } from '../support/databases.js';
import { TEST_START_TIME } from '../support/test-company.js';

/** Starts a server that holds the sample companies as of TEST_START_TIME, and returns the sample. */
export async function startSampleServer(areaNames) {
    const server = await startLocalServer({ databaseUrl: await prepareTestDatabase() });
    serveBrowserBuild(server);
    server.clock.setTime(TEST_START_TIME);
    try {
        const sample = await createSampleCompany(server, areaNames);
        sample.users.emptyHr = (await createEmptyCompany(server)).hr;
        return sample;
    } catch (error) {
        await server.stop();
        throw error;
    }
}
