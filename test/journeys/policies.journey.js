import { expect, test } from '../support/journey.js';

async function publishPolicy({ hr }) {
    const draft = await hr.post('/policies', { title: 'Travel', bodyMd: 'Take the train.' });
    return hr.postVerb('/policies', draft, 'publish');
}

test('HR previews and publishes a policy, whose HTML stays text', async ({ app, company }) => {
    await app.launchApp(company.hr);
    await app.tapRow('Policies');
    await app.tapButton('Write a policy');
    await app.fillField('Title', 'Travel');
    await app.fillField(
        'Text',
        '<b>Trains</b> first.\n\n![Route](https://images.example/route.png)',
    );
    await app.tapTab('Preview');
    await expect(app.getText('<b>Trains</b> first.')).toBeVisible();
    await expect(app.getText('[Image not shown: Route]')).toBeVisible();
    await app.tapButton('Save draft');
    await app.tapButton('Publish');
    await app.tapButton('Publish policy');
    await expect(app.getText('Version 1 · published')).toBeVisible();
});

test('a manager sees who in their team has yet to acknowledge', async ({ app, company }) => {
    const meera = await company.addEmployee({ name: 'Meera Nair' });
    await company.addEmployee({ name: 'Nikhil Patil' });
    const { id: policyId } = await publishPolicy(company);
    await company.sendEmployeeRequest({
        employeeId: meera.id,
        kind: 'policyAck',
        payload: { policyId },
    });
    await app.launchApp(await company.addUser('manager'));
    await app.tapRow('Policies 50% acknowledged');
    await app.tapRow('Travel');
    await app.tapTab('Pending');
    await expect(app.getRow('Nikhil Patil')).toBeVisible();
    await expect(app.getRow('Meera Nair')).toBeHidden();
});

test('a leader sees what the next version changes, and cannot publish it', async ({
    app,
    company,
}) => {
    const { id, version } = await publishPolicy(company);
    await company.hr.patch(`/policies/${id}`, { version, bodyMd: 'Take the bus.' });
    await app.launchApp(await company.addUser('leader'));
    await app.tapRow('Policies');
    await app.tapRow('Travel');
    await app.tapTab('Draft');
    await expect(app.getText(/^train$/)).toHaveCSS('text-decoration-line', 'line-through');
    await expect(app.getButton('Publish')).toBeHidden();
});
