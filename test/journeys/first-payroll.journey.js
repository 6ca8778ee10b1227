import { expect, test } from '../support/journey.js';

// Meera is covered by ESI and is below Karnataka's professional tax. Arjun is the reverse, and pays TDS.
const MEERA = {
    Name: 'Meera Nair',
    'Employee code': 'KL-01',
    'CTC a year': 240_000,
    'Basic a month': 10_000,
    'Bank account': '000123456701',
    IFSC: 'HDFC0001234',
};
const ARJUN = {
    Name: 'Arjun Mehta',
    'Employee code': 'KL-02',
    'CTC a year': 2_400_000,
    'Basic a month': 100_000,
    'Bank account': '000123456702',
    IFSC: 'SBIN0001234',
    PAN: 'ABCPM1234K',
};
const EXPECTED_FILING_AMOUNTS = {
    // 24% of wages of 10,000 and 15,000, EDLI of 125 and the minimum admin charge of 500.
    'Provident fund': '₹6,625',
    // 4% of 20,000.
    ESI: '₹800',
    'PT Karnataka': '₹200',
    // A twelfth of the year's tax of 2,92,500.
    'TDS on salaries': '₹24,375',
};
// A gross of 2,20,000, less PF of 3,000, ESI of 150, PT and TDS.
const EXPECTED_NET_PAY = '₹1,92,275';

async function addDepartment(app) {
    await app.tapButton('Add a department');
    await app.fillField('Name', 'Weaving');
    await app.tapButton('Save department');
}

async function addLeaveType(app) {
    await app.tapButton('Add a leave type');
    await app.fillField('Name', 'Earned leave');
    await app.fillField('Days a year', 18);
    await app.tapButton('Save leave type');
}

async function saveEmployee(app, valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await app.fillField(label, value);
    }
    await app.chooseOption('Department', 'Weaving');
    await app.chooseDate('Join date', '2024-04-01');
    await app.tapButton('Save employee');
}

async function addEmployees(app) {
    await app.tapButton('Add an employee');
    await app.tapButton('No, on top');
    await saveEmployee(app, MEERA);
    await app.tapRow('Employees');
    await app.tapButton('Add an employee');
    await saveEmployee(app, ARJUN);
    await expect(app.getRow('Arjun Mehta')).toBeVisible();
    await app.tapButton('Back');
}

async function keepCurrentRates(app) {
    const keepButtons = app.page.getByRole('button', { name: 'Keep current rates' });
    await app.tapButton('Review changes in the law');
    await keepButtons.first().waitFor();
    for (let openCount = await keepButtons.count(); openCount > 0; openCount -= 1) {
        await keepButtons.first().click();
        await expect(keepButtons).toHaveCount(openCount - 1);
    }
    await app.tapButton('Back');
}

async function approveLeave(app) {
    await app.tapButton('Leave: 0');
    await app.tapButton('Enter leave');
    await app.chooseOption('Employee', 'Meera Nair');
    await app.chooseOption('Leave type', 'Earned leave');
    await app.chooseDate('First day', '2027-01-20');
    await app.tapButton('Save request');
    await app.tapButton('Approve');
    await expect(app.getButton('Undo')).toBeVisible();
    await app.page.clock.fastForward(4_000);
    await expect(app.getText('Approved by Ananya Rao')).toBeVisible();
    await app.tapButton('Back');
    await app.tapButton('Back');
}

async function lockPayroll(app) {
    await app.tapButton('Start run');
    await app.tapButton('Compute pay');
    await app.tapButton('Assume same salary');
    await app.tapButton('Assume for all');
    await app.tapButton('Submit');
    await app.tapButton('Submit run');
    await app.tapButton('Approve');
    await app.tapButton('Approve run');
    await app.tapButton('Lock run');
    await expect(app.getDialog()).toContainText(EXPECTED_NET_PAY);
    await app.tapButton('Lock for good');
}

async function markFilingsFiled(app) {
    await app.tapButton('Bank file and payslips');
    await app.tapRow('Statutory filings');
    for (const [title, expectedAmount] of Object.entries(EXPECTED_FILING_AMOUNTS)) {
        const card = app.page.getByRole('group', { name: title, exact: true });
        await expect(card).toContainText(expectedAmount);
        await card.getByRole('button', { name: 'Mark as filed' }).click();
        await app.fillField('Reference', 'CHALLAN 4417');
        await app.tapButton('Mark as filed');
        await expect(card).toContainText('Filed 18 Jan');
    }
}

test('an empty company reaches a locked payroll with its filings filed', async ({
    app,
    company,
}) => {
    await app.launchApp(company.hr);
    await addDepartment(app);
    await addLeaveType(app);
    await addEmployees(app);
    await keepCurrentRates(app);
    await approveLeave(app);
    await lockPayroll(app);
    await markFilingsFiled(app);
    await expect(app.getText('Everything is filed')).toBeVisible();
});
