// Builds the release bundle of each platform, checks what is in it, and compiles it with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { formatFileSize } from '@mohar/core/files.js';

const OUTPUT_DIRECTORY = 'out/bundles';
const SHIPPED_ROOTS = ['index.js', 'app.json', 'src', 'core', 'node_modules', '__prelude__'];
const HERMES_COMPILERS = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable, commandArguments) {
    execFileSync(executable, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform, bundlePath) {
    runCommand(process.execPath, [
        'node_modules/react-native/cli.js',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        // The Gradle and Xcode builds also leave minification to Hermes.
        '--minify=false',
        `--assets-dest=${bundlePath}.assets`,
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
    ]);
}

function assertOnlyShippedSources(bundlePath) {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const unexpectedPaths = sources
        .map((source) => relative('.', source))
        .filter((path) => !SHIPPED_ROOTS.includes(path.split(sep)[0]) || path.endsWith('.test.js'));
    if (unexpectedPaths.length > 0) {
        throw new Error(
            `${bundlePath} contains files that must not ship: ${unexpectedPaths.join(', ')}`,
        );
    }
}

function compileBytecode(bundlePath, bytecodePath) {
    const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
    runCommand(compiler, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
    const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
    buildBundle(platform, bundlePath);
    assertOnlyShippedSources(bundlePath);
    compileBytecode(bundlePath, bytecodePath);
    console.log(`${platform}: ${formatFileSize(statSync(bytecodePath).size)} of Hermes bytecode`);
}
