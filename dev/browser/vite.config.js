import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

// Libraries ship their own .web.js files. This project has none.
const extensions = [
    '.web.mjs',
    '.web.js',
    '.web.ts',
    '.web.tsx',
    '.mjs',
    '.js',
    '.ts',
    '.tsx',
    '.json',
];
const LIBRARIES_WITH_JSX =
    /node_modules\/react-native-(calendars|markdown-display|toast-message|swipe-gestures)\//;

function resolvePath(path) {
    return fileURLToPath(new URL(path, import.meta.url));
}

const jsxInJsPlugin = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform(code, id) {
        const isSourceFile = id.endsWith('.js') && !id.startsWith('\0');
        if (isSourceFile && (!id.includes('node_modules') || LIBRARIES_WITH_JSX.test(id))) {
            return transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } });
        }
        return null;
    },
};

export default defineConfig(({ mode }) => ({
    root: resolvePath('.'),
    cacheDir: resolvePath('../../out/vite-cache'),
    appType: 'mpa',
    logLevel: 'error',
    plugins: [jsxInJsPlugin],
    define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
        include: ['react/jsx-runtime'],
        rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
    },
    build: {
        outDir: resolvePath('../../out/web'),
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')] },
    },
}));
