import { expect, test } from '../support/journey.js';

const CYCLE = { name: 'Autumn', start: '2026-10-01', end: '2026-12-31', status: 'review' };

test('HR plans a cycle and sets a goal', async ({ app, company }) => {
    await company.addEmployee({ name: 'Pooja Kamath' });
    await app.launchApp(company.hr);
    await app.tapRow('Performance');
    await app.tapButton('Plan a cycle');
    await app.fillField('Name', CYCLE.name);
    await app.chooseDate('First day', CYCLE.start);
    await app.chooseDate('Last day', CYCLE.end);
    await app.tapButton('Save cycle');
    await app.tapRow('Pooja Kamath');
    await app.tapRow('Add a goal');
    await app.fillField('Objective', 'Grow dealer sales');
    await app.fillField('Weight', 50);
    await app.fillField('Key result 1', 'Sign 12 dealers');
    await app.fillField('Progress', 80);
    await app.tapButton('Save goal');
    await expect(app.getText('40 out of 50')).toBeVisible();
});

test('a manager asks for feedback and finalises an appraisal', async ({ app, company }) => {
    const head = await company.addEmployee({ name: 'Rahul Menon' });
    await company.addEmployee({ name: 'Pooja Kamath', managerId: head.id });
    await company.hr.post('/performance-cycles', CYCLE);
    await app.launchApp(await company.addUser('manager', { employeeId: head.id }));
    await app.tapRow('Waiting for you');
    await app.tapRow('Appraisals to write');
    await app.tapRow('Pooja Kamath');
    await app.tapButton('Request 360°');
    await app.tapButton('Ask 2 people');
    await expect(app.getText('0 of 2 have replied')).toBeVisible();
    await app.tapButton('Write appraisal');
    await app.tapRadio('4');
    await app.fillField('Comments', 'A strong quarter');
    await app.tapSwitch('This is final');
    await app.tapButton('Finalise appraisal');
    await expect(app.getText('4 of 5 · Exceeds expectations')).toBeVisible();
    await expect(app.getButton('Edit appraisal')).toBeHidden();
});

test('a leader sees the spread of ratings by department', async ({ app, company }) => {
    const { id: employeeId } = await company.addEmployee();
    const { id: cycleId } = await company.hr.post('/performance-cycles', CYCLE);
    await company.hr.post('/appraisals', {
        cycleId,
        employeeId,
        rating: 4,
        comment: 'Strong',
        status: 'final',
    });
    await app.launchApp(await company.addUser('leader'));
    await app.tapRow('Performance');
    await app.tapRow('Autumn');
    await app.tapTab('Ratings');
    await expect(app.getText('1 rated 4')).toBeVisible();
});
