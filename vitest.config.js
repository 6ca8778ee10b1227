import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{core,server,src,dev,test}/**/*.test.js'],
        exclude: ['**/node_modules/**', 'test/native/**'],
        globalSetup: 'test/support/databases.js',
        isolate: false,
        experimental: { viteModuleRunner: false, nodeLoader: false },
        testTimeout: 60_000,
        hookTimeout: 60_000,
    },
});
