import { expect, test } from '../support/journey.js';
import { saveExport, setPermission } from '../support/phone.js';

test.beforeEach(async ({ company }) => {
    const office = await company.hr.post('/offices', {
        name: '<b>Mill</b>',
        state: 'KA',
        lat: 12.9716,
        lng: 77.5946,
    });
    const nikhil = await company.addEmployee({ name: 'Nikhil Patil', officeId: office.id });
    const weaving = await company.addDepartment({ name: 'Weaving' });
    await company.addEmployee({ name: 'Savita More', departmentId: weaving.id });
    const payload = {
        at: '2027-01-18T10:42:00+05:30',
        direction: 'in',
        lat: 12.9746,
        lng: 77.5946,
    };
    await company.sendEmployeeRequest({ employeeId: nikhil.id, kind: 'punch', payload });
});

test('HR corrects a late punch, and the original stays visible', async ({ app, company }) => {
    await app.launchApp(company.hr);
    await app.tapButton('Attendance: 50%');
    await app.tapRadio('Late: 1');
    await app.tapRow('Nikhil Patil');
    await app.tapButton('Correct punch');
    await app.chooseDate('Punch in', '09:50');
    await app.fillField('Reason', 'The gate register shows 09:50');
    await app.tapButton('Save times');
    await expect(app.getText('09:50 · by 10:15')).toBeVisible();
    await expect(app.getText('Punched in at 10:42')).toBeVisible();
});

test('a manager sees their team’s punch on a map that needs no network or position', async ({
    app,
    company,
    page,
}) => {
    const frameRequests = [];
    page.on(
        'request',
        (request) => request.frame().parentFrame() && frameRequests.push(request.url()),
    );
    await app.launchApp(await company.addUser('manager'));
    await app.tapButton('Attendance: 100%');
    await app.tapRow('Nikhil Patil');
    await setPermission(app, 'location', false);
    await app.tapButton('Show my position');
    await expect(app.getText('Location is off for Mohar')).toBeVisible();
    await expect(page.frameLocator('iframe').getByText('334 m away')).toBeVisible();
    await expect(page.frameLocator('iframe').getByText('<b>Mill</b>')).toBeVisible();
    expect(frameRequests).toEqual([]);
});

test('a leader exports the muster roll', async ({ app, company }) => {
    await app.launchApp(await company.addUser('leader'));
    await app.tapRow('Monthly attendance');
    await app.tapButton('Export muster roll');
    expect((await saveExport(app)).name).toBe('muster-roll-2027-01.xlsx');
});

test('HR places an office by tapping the map', async ({ app, company, page }) => {
    await app.launchApp(company.hr);
    await app.tapButton('Settings');
    await app.tapRow('Offices');
    await app.tapButton('Add an office');
    await app.fillField('Name', 'Raipur depot');
    await app.chooseOption('State', 'Chhattisgarh');
    await page.frameLocator('iframe').getByText('Delhi').waitFor();
    await page.frameLocator('iframe').locator('#map').click();
    await expect(app.getField('Latitude')).toHaveValue(/^2[01]/);
    await app.tapButton('Save office');
    await expect(app.getRow('Raipur depot')).toContainText('200 m');
});
