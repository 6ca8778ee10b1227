import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];
const JSX_FILES = ['index.js', 'src/**/*.js', 'dev/browser/**/*.js', 'test/native/**/*.js'];

const NO_TOOLING = {
    regex: '(^|/)(dev|test|bench)/',
    message: 'Shipped code must not import from dev/, test/ or bench/.',
};
const NO_SERVER = { regex: '^(@mohar/server|node:)', message: 'This code runs on the phone.' };

const NO_CAMEL_CASE_PLUCK = {
    selector:
        'CallExpression[callee.property.name="pluck"]:not([arguments.0.value=/(^|\\.)[a-z_]+$/])',
    message: 'Knex plucks before rows are converted to camelCase: pass a snake_case literal.',
};

function restrictImports(files, patterns) {
    return {
        files,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] },
    };
}

// The globals that React Native provides on Hermes. Browser-only globals are lint errors.
const PHONE_GLOBALS = Object.fromEntries(
    [
        'AbortController',
        'FormData',
        'cancelAnimationFrame',
        'clearInterval',
        'clearTimeout',
        'requestAnimationFrame',
        'setInterval',
        'setTimeout',
    ].map((name) => [name, 'readonly']),
);

// Built-ins that browsers have and that Hermes cannot be relied on for.
const NOT_IN_HERMES = [
    ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({ property })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
    ...[
        'DisplayNames',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
    ].map((property) => ({ object: 'Intl', property })),
];

export default [
    { ignores: ['android/', 'ios/', 'out/', '**/*.generated.js'] },
    js.configs.recommended,
    {
        plugins: { 'import-x': importPlugin },
        settings: { 'import-x/ignore': ['node_modules'] },
        rules: {
            curly: 'error',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'import-x/named': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-duplicates': 'error',
            'max-lines': ['error', { max: 400, skipBlankLines: true, skipComments: true }],
            'no-console': 'error',
            'no-nested-ternary': 'error',
            'no-restricted-syntax': ['error', NO_CAMEL_CASE_PLUCK],
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'no-var': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'scripts/**', '*.config.{js,cjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['dev/**', 'bench/**', 'scripts/**', 'test/screens/**', 'server/src/admin.js'],
        rules: { 'no-console': 'off' },
    },
    {
        files: ['dev/browser/**', 'test/{journeys,screens,support}/**', 'bench/**'],
        languageOptions: { globals: globals.browser },
    },
    { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
    {
        files: JSX_FILES,
        plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } }, globals: PHONE_GLOBALS },
        settings: { react: { version: 'detect' } },
        rules: {
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
            // On a phone, a leaked '' or 0 outside <Text> is an error.
            'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['src/**'],
        ignores: ['src/theme/**'],
        rules: {
            'react-native/no-color-literals': 'error',
            'react-native/no-unused-styles': 'error',
        },
    },
    {
        files: ['src/**', 'core/**'],
        ignores: TEST_FILES,
        rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
    },
    restrictImports(['index.js', 'src/**', 'core/**'], [NO_SERVER]),
    restrictImports(
        ['src/screens/**'],
        [NO_SERVER, { regex: '^axios$', message: 'Screens call the API through services/.' }],
    ),
    restrictImports(
        ['src/components/**', 'src/hooks/**', 'src/state/**'],
        [
            NO_SERVER,
            { regex: '/screens/', message: 'Only navigation/ and screens import screens.' },
        ],
    ),
    restrictImports(
        ['src/services/**'],
        [NO_SERVER, { regex: '/(screens|components|hooks)/', message: 'Services have no UI.' }],
    ),
    restrictImports(['server/**'], []),
    restrictImports(
        ['server/src/platform/**'],
        [{ regex: 'areas/', message: 'The platform must not depend on a business area.' }],
    ),
    restrictImports(
        ['server/src/areas/*/**'],
        [
            {
                regex: '^#areas/(?!.*\\.service\\.js$)',
                message: 'An area calls another area only through a *.service.js module.',
            },
        ],
    ),
];
