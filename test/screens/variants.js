import { scaleMountedText, setReportedFontScale } from './font-scale.js';

/** Layout does not depend on the colour scheme, so three variants cover both widths and schemes. */
export const VARIANTS = [
    { name: 'light', width: 360, height: 740, colorScheme: 'light', fontScale: 1 },
    { name: 'dark', width: 430, height: 932, colorScheme: 'dark', fontScale: 1 },
    { name: 'large-text', width: 360, height: 720, colorScheme: 'light', fontScale: 2 },
];

/** Restyles the open view as `variant`, without reopening it. */
export async function applyVariant(app, { width, height, colorScheme, fontScale }) {
    const { page } = app;
    await setReportedFontScale(page, fontScale);
    await Promise.all([
        page.emulateMedia({ colorScheme }),
        page.setViewportSize({ width, height }),
    ]);
    await app.waitForIdle();
    await scaleMountedText(page, fontScale);
}
