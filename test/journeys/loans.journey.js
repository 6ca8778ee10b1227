import { expect, test } from '../support/journey.js';

test('check 7: 12,000 at 0% over 12 months is approved with an EMI of 1,000', async ({
    app,
    company,
}) => {
    await company.addEmployee({ name: 'Imran Shaikh' });
    await app.launchApp(company.hr);
    await app.tapButton('Loans: 0');
    await app.tapButton('Add a loan');
    await app.chooseOption('Employee', 'Imran Shaikh');
    await app.fillField('Amount', '12,000');
    await app.fillField('Months', 12);
    await app.fillField('Yearly rate', 0);
    await app.tapButton('Save request');
    await app.tapButton('Approve');
    await expect(app.getDialog()).toContainText('Monthly EMI₹1,000');
    await app.tapButton('Approve loan');
    await expect(app.getButton('Record payout')).toBeVisible();
    expect(await company.hr.listAll('/loans')).toMatchObject([{ status: 'approved', emi: 1_000 }]);
});
