import { importDirectory } from '../../dev/import-directory.js';

/**
 * Each file in catalog/ exports `views`, the states of one area's screens in the sample company:
 *   name       unique within the file
 *   user       a key of `sample.users`, 'emptyHr' for the empty company, or null when signed out;
 *              the default is 'hr'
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
            await app.openScreen(view.screen, await view.getParams?.(sample));
        }
        await app.waitForIdle();
        if (view.prepare) {
            await view.prepare(app, sample);
            await app.waitForIdle();
        }
    };
}
