// Drives the browser stand-ins for the phone's capabilities. Call these after `app.launchApp`.
import { readFile } from 'node:fs/promises';

/** `name` is 'camera', 'calendar', 'notifications' or 'location'. Each starts as granted. */
export function setPermission(app, name, isGranted) {
    return app.page.evaluate((changes) => Object.assign(window.phone.permissions, changes), {
        [name]: isGranted,
    });
}

/** Returns `{ calendarEvents, reminders, localFileUris }`. */
export function readPhone(app) {
    return app.page.evaluate(() => window.phone);
}

/** Taps "Choose a file" and picks `file`, which is `{ name, mimeType, buffer }` or a path. */
export async function chooseFile(app, file) {
    const pendingChooser = app.page.waitForEvent('filechooser');
    await app.tapButton('Choose a file');
    await (await pendingChooser).setFiles(file);
}

/** Taps "Save to phone" in an open ExportSheet, and returns the saved `{ name, bytes }`. */
export async function saveExport(app) {
    const pendingDownload = app.page.waitForEvent('download');
    await app.tapButton('Save to phone');
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
