import { test as baseTest, expect } from '@playwright/test';
import { serveBrowserBuild } from '../../dev/server/browser-build.js';
import { startLocalServer } from '../../dev/server/local-server.js';
import { createAppDriver } from './app-driver.js';
import { prepareTestDatabase } from './databases.js';
import { createTestCompany, TEST_START_TIME } from './test-company.js';

export { expect };

/** Playwright's `test`, with a real `server`, an empty `company` and the `app` driver. */
export const test = baseTest.extend({
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, provide) => {
            const server = await startLocalServer({ databaseUrl: await prepareTestDatabase() });
            serveBrowserBuild(server);
            await provide(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],

    async company({ server }, provide) {
        server.clock.setTime(TEST_START_TIME);
        await provide(await createTestCompany(server));
    },

    async app({ page, server }, provide) {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        await provide(createAppDriver(page, server));
        expect(pageErrors).toEqual([]);
    },
});
