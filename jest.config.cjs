// Packages that are published as ES modules or with JSX.
const TRANSFORMED_PACKAGES = [
    '@react-native[^/]*',
    'react-native',
    'react-native-(calendars|markdown-display|swipe-gestures|toast-message)',
    'react-native-(gesture-handler|safe-area-context/jest)',
    '@react-navigation',
    '@notifee',
    'nanoid',
    'standard-navigation',
];

function getPlatformConfig(platform) {
    return {
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
        roots: ['<rootDir>/test/native'],
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            './test/native/support/library-mocks.js',
        ],
        transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
        clearMocks: true,
    };
}

module.exports = {
    projects: ['android', 'ios'].map(getPlatformConfig),
    globalSetup: './test/native/support/global-setup.cjs',
    globalTeardown: './test/native/support/global-teardown.cjs',
    maxWorkers: 2,
    testTimeout: 60_000,
};
