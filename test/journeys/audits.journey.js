import { expect, test } from '../support/journey.js';

test('a finding opens its field, and closes on the run after the fix', async ({ app, company }) => {
    await company.addEmployee({ ifsc: null });
    await app.launchApp(company.hr);
    await app.tapRow('Audits');
    await app.tapButton('Run audit');
    await app.tapRow('Missing or malformed IFSC');
    await app.tapButton('Assign');
    await app.chooseOption('Who will fix it', 'Ananya Rao');
    await app.tapButton('Assign fix');
    await expect(app.getText('Ananya Rao · due 25 Jan')).toBeVisible();

    await app.tapButton('Fix now');
    await expect(app.getField('IFSC')).toBeFocused();
    await app.fillField('IFSC', 'HDFC0001234');
    await app.tapRow('Save');
    await expect(app.getButton('Fix now')).toBeVisible();
    await app.tapButton('Back');
    await app.tapButton('Run audit');
    await expect(app.getRow('Missing or malformed IFSC')).toContainText('1 fixed');
});
