// Photographs the catalog's views: npm run screenshots -- [id prefix...] [--width 360] [--height 1400]
// `--history leave,payroll` seeds only those areas' history, which is faster.
// Writes each picture to out/screenshots/, and contact sheets that show four views, light and dark.
import { mkdir, rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { buildBrowserApp } from '../../dev/server/browser-build.js';
import { createAppDriver } from '../support/app-driver.js';
import { getLaunchOptions, PHONE_CONTEXT } from '../support/chromium.js';
import setUpTestDatabases from '../support/databases.js';
import { createViewOpener, loadViews } from './catalog.js';
import { startSampleServer } from './sample-server.js';

const OUTPUT_DIRECTORY = 'out/screenshots';
const COLOR_SCHEMES = ['light', 'dark'];
const PICTURES_PER_SHEET = 4;
const ACTION_TIMEOUT_MS = 15_000;

const { values: options, positionals: idPrefixes } = parseArgs({
    allowPositionals: true,
    options: {
        history: { type: 'string' },
        width: { type: 'string', default: '390' },
        height: { type: 'string', default: '844' },
    },
});

function getPicturePath(view, colorScheme) {
    return `${OUTPUT_DIRECTORY}/${view.id}-${colorScheme}.png`;
}

async function photographViews(browser, sample, views) {
    const viewport = { width: Number(options.width), height: Number(options.height) };
    const page = await browser.newPage({ ...PHONE_CONTEXT, viewport });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => console.error(error));
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    const app = createAppDriver(page, sample.server);
    const openView = createViewOpener(app, sample);
    for (const view of views) {
        await openView(view).catch((error) => {
            console.error(`View ${view.id} failed to open: ${error.message}`);
            process.exitCode = 1;
        });
        for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await app.waitForIdle();
            await page.screenshot({ path: getPicturePath(view, colorScheme) });
        }
    }
}

async function writeContactSheets(views) {
    for (const [index, sheetViews] of splitIntoChunks(views, PICTURES_PER_SHEET).entries()) {
        for (const colorScheme of COLOR_SCHEMES) {
            const paths = sheetViews.map((view) => getPicturePath(view, colorScheme));
            const sheet =
                paths.length > 1
                    ? sharp(paths, { join: { across: paths.length, shim: 16, background: 'grey' } })
                    : sharp(paths[0]);
            await sheet.toFile(`${OUTPUT_DIRECTORY}/sheet-${index + 1}-${colorScheme}.png`);
        }
        console.log(
            `${OUTPUT_DIRECTORY}/sheet-${index + 1}-{light,dark}.png: ${sheetViews.map((view) => view.id).join(', ')}`,
        );
    }
}

const isSelected = (view) =>
    idPrefixes.length === 0 || idPrefixes.some((prefix) => view.id.startsWith(prefix));
const views = (await loadViews()).filter(isSelected);
await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await buildBrowserApp();
const dropTestDatabases = await setUpTestDatabases();
const browser = await chromium.launch(getLaunchOptions());
let sample;
try {
    sample = await startSampleServer(options.history?.split(','));
    await photographViews(browser, sample, views);
    await writeContactSheets(views);
} finally {
    await browser.close();
    await sample?.server.stop();
    await dropTestDatabases();
}
