import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './test/support/chromium.js';
import { WORKER_COUNT } from './test/support/worker-count.js';

export default defineConfig({
    testDir: 'test/journeys',
    testMatch: '*.journey.js',
    outputDir: 'out/journeys',
    globalSetup: './test/support/journey-setup.js',
    // These are plain ES modules, which need no transpiling.
    build: { external: ['**/core/**', '**/server/**', '**/dev/**'] },
    fullyParallel: true,
    forbidOnly: true,
    workers: WORKER_COUNT,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        ...PHONE_CONTEXT,
        launchOptions: getLaunchOptions(),
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
    },
});
