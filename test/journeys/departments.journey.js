import { expect, test } from '../support/journey.js';

test.beforeEach(async ({ app, company }) => {
    await company.addDepartment({ name: 'Weaving' });
    await app.launchApp(company.hr);
    await app.tapButton('Settings');
    await app.tapRow('Departments');
    await app.tapButton('Add a department');
});

test('a saved department appears in the list', async ({ app }) => {
    await app.fillField('Name', 'Design');
    await app.chooseOption('Head', 'Ananya Rao');
    await app.tapButton('Save department');
    await expect(app.getRow('Design')).toContainText('Ananya Rao');
});

test('a duplicate name is refused beside its field, and stays typed', async ({ app }) => {
    await app.fillField('Name', 'weaving');
    await app.tapButton('Save department');
    await expect(app.getText('A department with this name already exists')).toBeVisible();
    await expect(app.getField('Name')).toHaveValue('weaving');
});

test('leaving a half-filled form asks first', async ({ app }) => {
    await app.fillField('Name', 'Des');
    await app.tapButton('Back');
    await app.tapButton('Keep editing');
    await expect(app.getField('Name')).toHaveValue('Des');
});

test('deleting a record does not ask about its unsaved changes', async ({ app }) => {
    await app.tapButton('Back');
    await app.tapButton('Edit Weaving');
    await app.fillField('Name', 'Looms');
    await app.tapButton('Delete');
    await app.tapButton('Delete department');
    await expect(app.getText('No departments yet')).toBeVisible();
});
