import { readXlsx } from '../support/file-readers.js';
import { EMPLOYEE_HEADINGS, getEmployeeByCode, toCsvBytes } from '../support/imports.js';
import { expect, test } from '../support/journey.js';
import { chooseFile, saveExport } from '../support/phone.js';

function chooseSheet(app, lines) {
    return chooseFile(app, { name: 'Staff.csv', mimeType: 'text/csv', buffer: toCsvBytes(lines) });
}

test('a new company moves in from its sheet, after fixing a date', async ({ app, company }) => {
    await app.launchApp(company.hr);
    await app.tapButton('Settings');
    await app.tapRow('Import');
    await app.tapRow('Employees');
    await app.tapButton('No, on top');

    await chooseSheet(app, [EMPLOYEE_HEADINGS, '007,Meera Nair,Sales,31/02/2021,480000,20000']);
    await expect(app.getText('Row 2 · DOJ (D)')).toBeVisible();
    await chooseSheet(app, [EMPLOYEE_HEADINGS, '007,Meera Nair,Sales,28/02/2021,480000,20000']);
    await expect(app.getText('Adds 1 department: Sales.')).toBeVisible();
    await app.tapButton('Import 1 employee');

    await expect(app.getText('Imported 1 employee')).toBeVisible();
    expect((await getEmployeeByCode(company.hr, '007')).joinDate).toBe('2021-02-28');
});

test('HR’s own column match is kept for the corrected file', async ({ app, company }) => {
    await company.addEmployee({ code: '007' });
    await app.launchApp(company.hr);
    await app.openScreen('Import', { kind: 'taxOpenings' });
    await chooseSheet(app, ['Token,Salary,TDS', '007,3.6 lakh,0']);

    await app.tapRow('Match columns');
    await app.chooseOption('Token', 'Employee code');
    await app.tapButton('Check again');
    await expect(app.getText('Row 2 · Salary (B)')).toBeVisible();
    await chooseSheet(app, ['Token,Salary,TDS', '007,360000,0']);

    await expect(app.getButton('Import 1 person’s earlier pay')).toBeVisible();
});

test('an expired preview leads back to choosing a file', async ({ app, company, server }) => {
    await app.launchApp(company.hr);
    await app.openScreen('Import', { kind: 'holidays' });
    await chooseSheet(app, ['Date,Holiday', '26/01/2027,Republic Day']);
    await app.getButton('Import 1 holiday').waitFor();
    await server.db('imports').where({ companyId: company.id }).delete();

    await app.tapButton('Import 1 holiday');

    await expect(app.getText('This preview has expired')).toBeVisible();
    await expect(app.getButton('Choose a file')).toBeVisible();
});

test('HR exports the employee list from its screen', async ({ app, company }) => {
    await company.addEmployee({ name: 'Meera Nair' });
    await app.launchApp(company.hr);
    await app.openScreen('Employees');

    await app.tapButton('Import or export');
    await app.tapRow('Export');
    const { bytes } = await saveExport(app);

    expect((await readXlsx(bytes)).Employees[0].Name).toBe('Meera Nair');
});
