import { expect, test } from '../support/journey.js';
import { lockMonth, prepareMonth, submitMonth, toSalary } from '../support/payroll.js';

async function tapButtons(app, labels) {
    for (const label of labels) {
        await app.tapButton(label);
    }
}

async function computeJanuary(app, company) {
    await app.launchApp(company.hr);
    await tapButtons(app, ['Start run', 'Compute pay']);
}

async function openLine(app, name) {
    await app.tapTab('Lines');
    await app.tapRow(name);
}

test('check 3: a basic of 20,000 gives PF of 1,800, and the figure says why', async ({
    app,
    company,
}) => {
    await company.addEmployee({ name: 'Meera Nair', ...toSalary(40_000, 20_000) });
    await computeJanuary(app, company);
    await openLine(app, 'Meera Nair');
    await app.tapRow('Provident fund −₹1,800');
    await expect(app.getDialog()).toContainText('₹15,000');
    await expect(app.getDialog()).toContainText('= ₹1,800');
});

test('check 4: a gross of 25,000 gives no ESI', async ({ app, company }) => {
    await company.addEmployee({ name: 'Meera Nair', ...toSalary(25_000) });
    await computeJanuary(app, company);
    await openLine(app, 'Meera Nair');
    await expect(app.getButton('Gross pay ₹25,000')).toBeVisible();
    await expect(app.getButton('ESI ₹0')).toBeVisible();
});

test('check 5: a missing IFSC fails the submission, and the line is flagged', async ({
    app,
    company,
}) => {
    await company.addEmployee({ name: 'Farhan Shaikh', ifsc: null });
    await computeJanuary(app, company);
    await tapButtons(app, ['More', 'Submit for approval', 'Submit run']);
    await expect(app.getDialog()).toContainText('1 line blocks submission');
    await app.tapButton('Cancel');
    await app.tapTab('Lines');
    await expect(app.getRow('Farhan Shaikh')).toContainText('Missing IFSC');
});

test('a blocker opens its field, and clears when that is saved', async ({ app, company }) => {
    await company.addEmployee({ name: 'Farhan Shaikh', ifsc: null });
    await prepareMonth(company.hr, '2027-01');
    await app.launchApp(company.hr);
    await app.tapButton('Review run');
    await app.tapRow('Farhan Shaikh');
    await app.fillField('IFSC', 'hdfc0001234');
    await app.tapButton('Save employee');
    await expect(app.getText('No blockers')).toBeVisible();
});

test('check 6: an edit to a line of a locked run is rejected', async ({ app, company }) => {
    await company.addEmployee({ name: 'Meera Nair' });
    await computeJanuary(app, company);
    await openLine(app, 'Meera Nair');
    await app.tapButton('Adjust pay');
    await app.fillField('Amount', 500);
    await app.fillField('What it is for', 'Bonus');
    await lockMonth(company.hr, '2027-01');
    await app.tapButton('Add to payslip');
    await expect(app.getText('This run is locked, so it can’t be changed')).toBeVisible();
    await expect(app.getButton('Adjust pay')).toBeHidden();
    await expect(app.getButton('Gross pay ₹40,000')).toBeVisible();
});

test('a clean month goes from Home to locked in eight taps', async ({ app, company }) => {
    await company.addEmployee();
    await lockMonth(company.hr, '2026-12');
    await computeJanuary(app, company);
    await tapButtons(app, [
        'Submit',
        'Submit run',
        'Approve',
        'Approve run',
        'Lock run',
        'Lock for good',
    ]);
    await expect(app.page.getByRole('img', { name: 'Locked, step 5 of 5' })).toBeVisible();
});

test('applying a rate update from the run changes its figures', async ({ app, company }) => {
    await company.addEmployee(toSalary(40_000, 20_000));
    await computeJanuary(app, company);
    await tapButtons(app, ['Decide rate updates', 'Apply from Jan']);
    // 40,000 less PF of 2,400 and PT of 200.
    await expect(app.getText('₹37,400')).toBeVisible();
});

test('a leader approves a batch above the threshold', async ({ app, company }) => {
    await company.addEmployee(toSalary(2_000_000));
    await submitMonth(company.hr, '2027-01');
    await app.launchApp(await company.addUser('leader'));
    await tapButtons(app, ['Batches: 1', 'Approve', 'Approve run']);
    await expect(app.getText('Approved. HR locks it next.')).toBeVisible();
});

test('a new year’s tax table starts from last year’s', async ({ app, company }) => {
    await company.addEmployee(toSalary(150_000));
    await prepareMonth(company.hr, '2027-04');
    await app.launchApp(company.hr);
    await tapButtons(app, ['Review run', 'Add tax table', 'Save rates']);
    await expect(app.getText('−₹12,567')).toBeVisible();
});
