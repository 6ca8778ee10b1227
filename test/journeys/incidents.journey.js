import { expect, test } from '../support/journey.js';

test('an incident’s overdue action reaches its owner’s Home', async ({ app, company, page }) => {
    await company.addEmployee({ name: 'Farhan Shaikh' });
    await app.launchApp(await company.addUser('manager'));
    await app.tapButton('Open incidents: 0');
    await app.tapButton('Report an incident');
    await app.fillField('What happened', 'Dye spill');
    await app.tapRadio('High');
    await app.tapButton('Add a person');
    await app.tapRadio('Farhan Shaikh');
    await app.tapButton('Save incident');
    await expect(app.getRow('Farhan Shaikh')).toBeVisible();

    await app.tapButton('Start analysis');
    await app.fillField('1. Why did it happen?', 'A valve leaked');
    await app.tapButton('Ask why again');
    await app.fillField('2. And why was that?', 'Seals are never checked');
    await app.tapButton('Add an action');
    await app.fillField('What will be done', 'Schedule a monthly check');
    await app.chooseOption('Owner', 'Ananya Rao');
    await app.chooseDate('Due', '2027-01-17');
    await app.tapButton('Save analysis');
    await expect(app.getText('0 of 1 done')).toBeVisible();

    await app.launchApp(company.hr);
    await app.tapRow('Overdue actions');
    await page.getByRole('checkbox', { name: 'Done: Schedule a monthly check' }).click();
    await expect(app.getText('Nothing left to do')).toBeVisible();
});
