import { expect, test } from '../support/journey.js';

test('check 1: a new company’s first employee appears in the list', async ({
    app,
    company,
    page,
}) => {
    await app.launchApp(company.hr);
    await app.tapButton('Add a department');
    await app.fillField('Name', 'Weaving');
    await app.tapButton('Save department');
    await app.tapRow('Add employees');
    await app.tapButton('Add an employee');
    await app.fillField('Name', 'Meera Nair');
    await app.fillField('Employee code', '007');
    await app.chooseOption('Department', 'Weaving');
    await app.tapButton('Yes, included');
    await app.fillField('CTC a year', '6,00,000');
    await app.fillField('Basic a month', '25000');
    await expect(app.getText('₹46,200')).toBeVisible();
    await app.tapButton('Save employee');
    await expect(page.getByRole('button', { name: 'Weaving' })).toHaveText([
        /Meera Nair007 · Weaving/,
    ]);
});

test('check 11: an approval is in the audit log with its actor and time', async ({
    app,
    company,
    server,
}) => {
    const employee = await company.addEmployee({ name: 'Meera Nair' });
    const leader = await company.addUser('leader', { name: 'Vikram Iyer' });
    const loan = await company.hr.post('/loans', {
        employeeId: employee.id,
        principal: 12_000,
        ratePct: 0,
        tenureMonths: 12,
    });
    server.clock.setTime('2027-01-18T09:00:00Z');
    await leader.postVerb('/loans', loan, 'approve');
    await app.launchApp(company.hr);
    await app.tapRow('Audit log');
    await app.tapRow('Vikram Iyer approved Meera Nair’s loan');
    await expect(app.getDialog()).toContainText('18 Jan 2027, 14:30');
});

test('a bank account stays masked until it is tapped', async ({ app, company }) => {
    await company.addEmployee({ name: 'Meera Nair', bankAccount: '000123456789' });
    await app.launchApp(company.hr);
    await app.tapRow('Employees');
    await app.tapRow('Meera Nair');
    await expect(app.getText('••••••••6789')).toBeVisible();
    await app.tapButton('Reveal Bank account');
    await expect(app.getText('000123456789')).toBeVisible();
});

test('changing one masked number leaves the others as they were', async ({ app, company }) => {
    const { id, bankAccount, pan } = await company.addEmployee();
    await app.launchApp(company.hr);
    await app.openScreen('EmployeeForm', { id, focusField: 'pan' });
    await app.tapButton('Change PAN');
    await expect(app.getField('PAN')).toHaveValue(pan);
    await app.fillField('PAN', 'zzzpz 9999 z');
    await app.tapButton('Save employee');
    await expect(app.getText('Employee saved')).toBeVisible();
    expect(await company.hr.get(`/employees/${id}`)).toMatchObject({
        pan: 'ZZZPZ9999Z',
        bankAccount,
    });
});
