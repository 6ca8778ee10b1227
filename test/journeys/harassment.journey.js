import { drawPhoto } from '../../dev/sample/drawings.js';
import { enterCase, createCommittee } from '../support/committee.js';
import { expect, test } from '../support/journey.js';
import { chooseFile, readPhone } from '../support/phone.js';

const MARKER = 'ZQXJMARKER';

test('check 9: a manager off the committee finds no harassment case', async ({
    app,
    company,
    page,
}) => {
    const { presiding } = await createCommittee(company);
    const { id, number } = await enterCase(presiding);
    await app.launchApp(await company.addUser('manager'));
    await expect(app.getRow('Internal committee')).toBeVisible();
    await expect(app.getRow('Harassment cases')).toHaveCount(0);
    await app.tapButton('Search');
    await page.getByRole('searchbox').fill(number);
    await expect(app.getText('No matches')).toBeVisible();
    await app.openScreen('HarassmentCases');
    await expect(app.getText('Not permitted')).toBeVisible();
    await app.openScreen('HarassmentCase', { id });
    await expect(app.getText('Not found')).toBeVisible();

    await app.launchApp(presiding);
    await app.tapRow('Harassment cases');
    await page.getByRole('searchbox').fill(number);
    await expect(app.getRow(number)).toContainText('29 days left');
});

test('an inquiry leaves nothing in the phone’s storage', async ({ app, company, page }) => {
    const { external } = await createCommittee(company);
    await app.launchApp(external);
    await app.tapRow('Harassment cases');
    await app.tapButton('Enter a complaint');
    for (const label of ['What is alleged', 'Complainant’s reference', 'Respondent’s reference']) {
        await app.fillField(label, MARKER);
    }
    await app.tapButton('Save complaint');

    await app.tapRow('Add evidence');
    await app.fillField('What it is', MARKER);
    await chooseFile(app, {
        name: `${MARKER}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await drawPhoto({ title: 'Messages' }),
    });
    await expect(app.getText('Uploaded')).toBeVisible();
    await app.tapButton('Add evidence');

    await app.tapButton('Start inquiry');
    await expect(app.getText('Respondent got the copy on')).toBeVisible();
    await app.tapButton('Start inquiry');
    await app.tapButton('Add hearing');
    await app.fillField('Who will be heard', MARKER);
    await app.chooseDate('Date', '2027-01-18');
    await app.chooseDate('Time', '10:00');
    await app.tapButton('Save hearing');
    await app.tapRow('1 · ');
    await app.tapButton('Record minutes');
    for (const name of ['Lakshmi Narayan', 'Revathi Prabhu', 'Farida Khan']) {
        await page.getByRole('checkbox', { name }).click();
    }
    await app.fillField('Minutes', MARKER);
    await app.tapButton('Record minutes');
    await expect(app.getText('Quorum met')).toBeVisible();

    // The cache is written with a delay, so wait for a write that follows the last change.
    const readStorage = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
    expect(await readStorage()).not.toContain(MARKER);
    await page.evaluate(() => localStorage.clear());
    await app.tapButton('Back');
    await expect.poll(readStorage).toContain('/home');
    expect(await readStorage()).not.toMatch(new RegExp(`${MARKER}|harassment`));
    expect(await readPhone(app)).toMatchObject({
        localFileUris: [],
        reminders: [],
        calendarEvents: [],
    });
});

test('a case’s actions are disabled offline', async ({ app, company, context }) => {
    const { member } = await createCommittee(company);
    const { number } = await enterCase(member);
    await app.launchApp(member);
    await app.tapRow('Committee work is waiting');
    await app.tapRow(number);
    await expect(app.getButton('Start inquiry')).toBeEnabled();
    await context.setOffline(true);
    await expect(app.getButton('Start inquiry')).toBeDisabled();
    await expect(app.getRow('Add evidence')).toBeDisabled();
});

test('an appointment waits for the presiding member', async ({ app, company }) => {
    const { presiding } = await createCommittee(company);
    await app.launchApp(company.hr);
    await app.tapRow('Internal committee');
    await app.tapButton('Appoint a member');
    await app.chooseOption('Person', 'Ananya Rao');
    await app.tapButton('Appoint member');
    await expect(app.getText('Unconfirmed')).toBeVisible();

    await app.launchApp(presiding);
    await app.tapButton('Waiting for you, 1');
    await app.tapRow('Committee changes');
    await app.tapButton('Confirm');
    await app.tapButton('Confirm change');
    await expect(app.getText('5 seats')).toBeVisible();
});
