// Writes the README's picture of four key screens: node test/screens/readme-picture.js
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { buildBrowserApp } from '../../dev/server/browser-build.js';
import { createAppDriver } from '../support/app-driver.js';
import { getLaunchOptions, PHONE_CONTEXT } from '../support/chromium.js';
import setUpTestDatabases from '../support/databases.js';
import { createViewOpener, loadViews } from './catalog.js';
import { startSampleServer } from './sample-server.js';

const OUTPUT_FILE = 'docs/images/screens.png';
const COLOR_SCHEMES_BY_VIEW = {
    'home/hr': 'light',
    'leave/inbox': 'light',
    'payroll/overview': 'light',
    'filings/calendar': 'dark',
};
const FRAME_STYLES = `
    body { display: flex; gap: 40px; width: max-content; margin: 0; padding: 48px; background: #E0E7FF }
    img { width: 390px; border-radius: 28px; outline: 1px solid #C7D2FE }`;

async function photographViews(page, sample) {
    const openView = createViewOpener(createAppDriver(page, sample.server), sample);
    const views = await loadViews();
    const pictures = [];
    for (const [viewId, colorScheme] of Object.entries(COLOR_SCHEMES_BY_VIEW)) {
        await page.emulateMedia({ colorScheme });
        await openView(views.find((view) => view.id === viewId));
        pictures.push(await page.screenshot());
    }
    return pictures;
}

async function framePictures(page, pictures) {
    const images = pictures.map(
        (picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`,
    );
    await page.setContent(`<!doctype html><style>${FRAME_STYLES}</style>${images.join('')}`);
    return page.locator('body').screenshot();
}

await buildBrowserApp();
const dropTestDatabases = await setUpTestDatabases();
const browser = await chromium.launch(getLaunchOptions());
let sample;
try {
    sample = await startSampleServer();
    const context = await browser.newContext({ ...PHONE_CONTEXT, deviceScaleFactor: 2 });
    const pictures = await photographViews(await context.newPage(), sample);
    const picture = await framePictures(await context.newPage(), pictures);
    await sharp(picture).png({ palette: true, dither: 0 }).toFile(OUTPUT_FILE);
} finally {
    await browser.close();
    await sample?.server.stop();
    await dropTestDatabases();
}
