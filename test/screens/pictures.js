import { mkdir, rm } from 'node:fs/promises';
import { splitIntoChunks } from '@mohar/core/collections.js';
import sharp from 'sharp';
import { applyVariant, VARIANTS } from './variants.js';

const OUTPUT_DIRECTORY = 'out/screenshots';
const PICTURES_PER_SHEET = 4;
const MAX_PICTURE_HEIGHT = 2_400;

function getPicturePath(view, variant) {
    return `${OUTPUT_DIRECTORY}/${view.id}-${variant.name}.png`;
}

// Runs in the page.
function measureScrollOverflow() {
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const overflows = [...root.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
}

export async function clearPictures() {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
}

/** Photographs the open view, in a viewport that is tall enough to show what would scroll. */
export async function savePicture(app, view, variant) {
    const overflow = await app.page.evaluate(measureScrollOverflow);
    if (overflow > 0) {
        const height = Math.min(variant.height + overflow, MAX_PICTURE_HEIGHT);
        await applyVariant(app, { ...variant, height });
    }
    await app.page.screenshot({ path: getPicturePath(view, variant) });
}

export async function writeContactSheets(views) {
    for (const [index, sheetViews] of splitIntoChunks(views, PICTURES_PER_SHEET).entries()) {
        const sheetPrefix = `${OUTPUT_DIRECTORY}/sheet-${index + 1}`;
        for (const variant of VARIANTS) {
            const paths = sheetViews.map((view) => getPicturePath(view, variant));
            const join = { across: paths.length, shim: 16, background: 'grey' };
            const sheet = paths.length > 1 ? sharp(paths, { join }) : sharp(paths[0]);
            await sheet.toFile(`${sheetPrefix}-${variant.name}.png`);
        }
        console.log(`${sheetPrefix}-*.png: ${sheetViews.map((view) => view.id).join(', ')}`);
    }
}
