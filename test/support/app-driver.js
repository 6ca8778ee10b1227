import { KEYCHAIN_KEY } from '../../dev/browser/stand-ins/storage.js';
import { createSession } from '../../dev/server/api-client.js';
import { waitUntil } from '../../dev/server/company-driver.js';
import { matchPrefix } from './match-prefix.js';

const IDLE_TIMEOUT_MS = 30_000;

/** Drives the app in `page` as a user does: by visible text and accessible names. */
export function createAppDriver(page, server) {
    const pendingRequests = new Set();
    page.on('request', (request) => pendingRequests.add(request));
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));

    const getDialog = () => page.getByRole('dialog').last();
    // Overlays come last in the document, so `last()` prefers a dialog's control to the screen's.
    const getControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
    const getButton = (name) => getControl('button', name);
    const getField = (label) => getControl('textbox', label);
    const getRow = (title) => getButton(matchPrefix(title));
    const openPicker = (label) => getButton(matchPrefix(`${label}:`)).click();

    /** Waits until the screen has no skeleton and no request in flight. */
    function waitForIdle() {
        return waitUntil(async () => {
            await page.evaluate(
                () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
            );
            const skeletonCount = await page.locator('[aria-label="Loading"]:visible').count();
            return pendingRequests.size === 0 && skeletonCount === 0;
        }, IDLE_TIMEOUT_MS);
    }

    /** Loads the app, signed in as `client`'s user, or signed out without one. */
    async function launchApp(client) {
        await page.clock.setSystemTime(server.clock.now());
        await page.goto(`${server.url}/health`);
        let secret = null;
        if (client) {
            const { user, ...tokens } = await createSession(server, client.user.email);
            secret = { user, tokens };
        }
        await page.evaluate(
            ([key, value]) => sessionStorage.setItem(key, value),
            [KEYCHAIN_KEY, JSON.stringify(secret)],
        );
        pendingRequests.clear();
        await page.goto(`${server.url}/app.html`);
    }

    /** Replaces the navigation stack with `routes`, each `{ name, params? }`. */
    async function resetStack(routes) {
        await page.waitForFunction(() => window.appNavigation?.isReady());
        await page.evaluate((state) => window.appNavigation.reset(state), { routes });
    }

    /** Opens a screen directly, with only Home below it. */
    function openScreen(name, params) {
        return resetStack(name === 'Home' ? [{ name }] : [{ name: 'Home' }, { name, params }]);
    }

    return {
        page,
        launchApp,
        resetStack,
        openScreen,
        waitForIdle,
        getDialog,
        getButton,
        getField,
        /** The row, or other button, whose text starts with `title`. */
        getRow,
        getText: (text) => page.getByText(text).filter({ visible: true }).first(),
        tapButton: (name) => getButton(name).click(),
        tapRow: (title) => getRow(title).click(),
        tapTab: (label) => getControl('tab', matchPrefix(label)).click(),
        tapRadio: (label) => getControl('radio', matchPrefix(label)).click(),
        tapSwitch: (label) => getControl('switch', label).click(),
        fillField: (label, text) => getField(label).fill(String(text)),

        async chooseOption(label, optionLabel) {
            await openPicker(label);
            const sheet = page.getByRole('dialog', { name: label, exact: true }).last();
            const option = sheet.getByRole('radio', { name: matchPrefix(optionLabel) }).first();
            await sheet.getByRole('radio').first().waitFor();
            if (!(await option.isVisible())) {
                await sheet.getByRole('searchbox').fill(optionLabel);
            }
            await option.click();
        },

        /** `value` is 'YYYY-MM-DD' for a date field and 'HH:mm' for a time field. */
        async chooseDate(label, value) {
            await openPicker(label);
            await page.locator('input[type=date], input[type=time]').fill(value);
            await getButton('Done').click();
        },
    };
}
