import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/worker-count.js';

export default defineConfig({
    test: {
        include: ['{core,server,src,dev,test}/**/*.test.js'],
        exclude: ['**/node_modules/**', 'test/native/**'],
        globalSetup: 'test/support/databases.js',
        maxWorkers: WORKER_COUNT,
        isolate: false,
        experimental: { viteModuleRunner: false, nodeLoader: false },
        testTimeout: 60_000,
        hookTimeout: 60_000,
    },
});
