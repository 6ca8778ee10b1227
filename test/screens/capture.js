// Visits the catalog's views, each in every variant: node test/screens/capture.js [id prefix...]
//   --pictures   writes each picture, and contact sheets of four views, to out/screenshots/
//   --check      prints the faults that inspection.js finds, and fails if there is one
//   --history    seeds only these areas' history, such as leave,payroll, which is faster
//   --cache      seeds the whole sample once and reuses it; delete out/screens-sample.json to reseed
//   --workers    the number of pages that work in parallel
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { buildBrowserApp } from '../../dev/server/browser-build.js';
import { createAppDriver } from '../support/app-driver.js';
import { getLaunchOptions, PHONE_CONTEXT } from '../support/chromium.js';
import setUpTestDatabases from '../support/databases.js';
import { createViewOpener, loadViews } from './catalog.js';
import { inspectPage } from './inspection.js';
import { clearPictures, savePicture, writeContactSheets } from './pictures.js';
import { startCachedSampleServer, startSampleServer } from './sample-server.js';
import { applyVariant, VARIANTS } from './variants.js';

const ACTION_TIMEOUT_MS = 30_000;
// Chromium logs every refusal, and some views show one on purpose.
const REFUSED_REQUEST_MESSAGE = /^Failed to load resource.* status of 4\d\d/;

const { values: options, positionals: idPrefixes } = parseArgs({
    allowPositionals: true,
    options: {
        pictures: { type: 'boolean' },
        check: { type: 'boolean' },
        history: { type: 'string' },
        cache: { type: 'boolean' },
        workers: { type: 'string', default: '1' },
    },
});
let faultCount = 0;

function reportFault(subject, fault) {
    faultCount += 1;
    console.error(`${subject}: ${fault}`);
}

async function captureVariants(app, view) {
    for (const variant of VARIANTS) {
        await applyVariant(app, variant);
        if (options.check) {
            const faults = await inspectPage(app.page, variant);
            faults.forEach((fault) => reportFault(`${view.id} (${variant.name})`, fault));
        }
        if (options.pictures) {
            await savePicture(app, view, variant);
        }
    }
}

/** `pendingViews` is an iterator that the workers share. */
async function runWorker(browser, sample, pendingViews) {
    const page = await (await browser.newContext(PHONE_CONTEXT)).newPage();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
        if (message.type() === 'error' && !REFUSED_REQUEST_MESSAGE.test(message.text())) {
            errors.push(message.text());
        }
    });
    const app = createAppDriver(page, sample.server);
    const openView = createViewOpener(app, sample);
    for (const view of pendingViews) {
        await openView(view).catch((error) => reportFault(view.id, `not opened: ${error.message}`));
        await captureVariants(app, view);
        await applyVariant(app, VARIANTS[0]);
        errors.splice(0).forEach((error) => reportFault(view.id, `console error: ${error}`));
    }
}

const isSelected = (view) =>
    idPrefixes.length === 0 || idPrefixes.some((prefix) => view.id.startsWith(prefix));
const views = (await loadViews()).filter(isSelected);
if (options.pictures) {
    await clearPictures();
}
await buildBrowserApp();
const dropTestDatabases = await setUpTestDatabases();
const browser = await chromium.launch(getLaunchOptions());
let sample;
try {
    sample = options.cache
        ? await startCachedSampleServer()
        : await startSampleServer(options.history?.split(','));
    // A change of user reloads the app, so each user's views are visited together.
    const pendingViews = views
        .toSorted((first, second) => String(first.user).localeCompare(second.user))
        .values();
    await Promise.all(
        Array.from({ length: Number(options.workers) }, () =>
            runWorker(browser, sample, pendingViews),
        ),
    );
    if (options.pictures) {
        await writeContactSheets(views);
    }
} finally {
    await browser.close();
    await sample?.server.stop();
    await dropTestDatabases();
}
console.log(`${views.length} views, ${faultCount} faults`);
process.exitCode = faultCount > 0 ? 1 : 0;
