import { importDirectory } from '../../dev/import-directory.js';

/**
 * Each file in catalog/ exports `views`, the states of one area's screens in the sample company:
 *   name       unique within the file
 *   user       a key of `sample.users`, or null when signed out; the default is 'hr'. 'emptyHr' is in
 *              the empty company, and 'extremeHr' and 'extremeLeader' are in extreme-company.js
 *   screen     the route name
 *   getParams  optional async (sample) => the route's params
 *   prepare    optional async (app, sample) => taps that open a tab or dialog; it saves nothing
 */
export async function loadViews() {
    const modules = await importDirectory(new URL('catalog/', import.meta.url));
    return modules.flatMap(({ name: area, exports }) =>
        exports.views.map((view) => ({ user: 'hr', ...view, id: `${area}/${view.name}` })),
    );
}

/** Returns a function that shows a view in `app`. It reloads the app only when the user changes. */
export function createViewOpener(app, sample) {
    let currentUser;
    return async function openView(view) {
        if (view.user !== currentUser || view.user === null) {
            await app.launchApp(sample.users[view.user]);
            currentUser = view.user;
        }
        if (view.user !== null) {
            await app.resetStack([{ name: view.screen, params: await view.getParams?.(sample) }]);
        }
        await app.waitForIdle();
        // The previous view may have left a half-filled form, which asks before it closes.
        if (await app.getButton('Discard').isVisible()) {
            await app.tapButton('Discard');
            await app.waitForIdle();
        }
        if (view.prepare) {
            await view.prepare(app, sample);
            await app.waitForIdle();
        }
    };
}
