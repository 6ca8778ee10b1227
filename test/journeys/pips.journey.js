import { expect, test } from '../support/journey.js';

test('a manager takes an improvement plan from its goals to its outcome', async ({
    app,
    company,
}) => {
    await company.addEmployee({ name: 'Nikhil Patil' });
    await app.launchApp(await company.addUser('manager'));
    await app.tapRow('Improvement plans');
    await app.tapButton('Start a plan');
    await app.chooseOption('Employee', 'Nikhil Patil');
    await app.fillField('Goals', 'Visit eight dealers a week');
    await app.tapButton('Save plan');

    await app.tapButton('Add check-in');
    await app.tapRadio('At risk');
    await app.fillField('What you discussed', 'Five visits so far');
    await app.tapButton('Save check-in');
    await expect(app.getText('At risk · 60 days left')).toBeVisible();

    await app.tapButton('More actions');
    await app.tapRow('Extend the plan');
    await app.fillField('Reason', 'Was ill for a month');
    await app.tapButton('Extend plan');
    await expect(app.getText('At risk · 90 days left')).toBeVisible();

    await app.tapButton('End plan');
    await app.tapRadio('Passed');
    await app.fillField('Reason', 'Every goal was met');
    await app.tapButton('Save outcome');
    await expect(app.getRow('Nikhil Patil')).toContainText('Passed');
});
