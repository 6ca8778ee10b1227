import { toCompanyDate } from '@mohar/core/dates.js';
import { createViewOpener, loadViews } from '../screens/catalog.js';
import { createExtremeCompany } from '../screens/extreme-company.js';
import { inspectPage } from '../screens/inspection.js';
import { applyVariant, VARIANTS } from '../screens/variants.js';
import { expect, test } from '../support/journey.js';

// npm run check:screens inspects the whole catalog.
const KEY_VIEW_IDS = ['extremes/home', 'extremes/leave', 'extremes/run-overview'];

const MARKUP_BY_FAULT = {
    'clipped or off-screen text': '<p style="width: 20px; overflow: hidden">Reimbursements</p>',
    'overlapping text': '<p>Gross</p><p style="margin-top: -30px">Net</p>',
    'word broken across lines': '<p style="width: 30px; overflow-wrap: anywhere">₹1,23,456</p>',
    'scroll area under 240 high': '<p style="height: 10px; overflow-y: auto">Lines</p>',
    'control under 44 high': '<p role="button">Save</p>',
    'control without a label': '<p role="button" style="height: 44px"></p>',
    'raw id': '<p>0b9d6a52-7c1e-4f0a-9d55-3f2f6f0c8e11</p>',
    'raw enum': '<p>sent_back</p>',
    'ISO date': '<p>2027-01-18</p>',
    'missing value': '<p>NaN days</p>',
    'money without Indian grouping': '<p>₹1,234,567</p>',
    'icon with a dollar sign': '<p>\uF155</p>',
    'axe color-contrast': '<p style="color: silver">Pending</p>',
};

test('the inspection finds each kind of fault', async ({ page }) => {
    await page.setContent(`<div id="root">${Object.values(MARKUP_BY_FAULT).join('')}</div>`);

    const faults = await inspectPage(page, VARIANTS[0]);

    expect(faults.map((fault) => fault.split(':')[0])).toEqual(
        expect.arrayContaining(Object.keys(MARKUP_BY_FAULT)),
    );
});

test('key screens hold long names, crores and 200% text', async ({ app, company: { server } }) => {
    const { hr } = await createExtremeCompany(server, toCompanyDate(server.clock.now()));
    const openView = createViewOpener(app, { users: { extremeHr: hr } });
    const views = await loadViews();

    for (const viewId of KEY_VIEW_IDS) {
        await openView(views.find((view) => view.id === viewId));
        for (const variant of VARIANTS) {
            await applyVariant(app, variant);
            expect(await inspectPage(app.page, variant), `${viewId}, ${variant.name}`).toEqual([]);
        }
    }
});

test('a crash in one screen offers a way back', async ({ app, company }) => {
    await app.page.route(/\/departments(\?|$)/, (route) =>
        route.fulfill({ json: { items: [null], nextCursor: null } }),
    );
    await app.launchApp(company.hr);
    await app.openScreen('Departments');
    await expect(app.getText('This screen stopped working')).toBeVisible();

    await app.tapButton('Back');

    await expect(app.getText('Set up your company')).toBeVisible();
});

test('a dialog hides the screen behind it from screen readers', async ({ app, company }) => {
    await app.launchApp(company.hr);
    await app.tapButton('Settings');

    await app.tapRow('Sign out');
    await expect(app.getButton('Back')).toHaveCount(0);

    await app.tapButton('Cancel');
    await expect(app.getButton('Back')).toBeVisible();
});
