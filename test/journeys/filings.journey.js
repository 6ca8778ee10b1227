import { drawPdf } from '../../dev/sample/drawings.js';
import { expect, test } from '../support/journey.js';
import { lockMonth } from '../support/payroll.js';
import { chooseFile, readPhone, saveExport, setPermission } from '../support/phone.js';

const BEFORE_PF_DUE_DATE = '2027-01-05T05:00:00Z';
const ADD_PF_BUTTON = 'Add Provident fund to your calendar';
let run;

const getFilingCard = (app, title) => app.page.getByRole('group', { name: title });

async function launchAt({ app, company, server }, instant) {
    server.clock.setTime(instant);
    await app.launchApp(company.hr);
}

test.beforeEach(async ({ company }) => {
    await company.addEmployee({ name: 'Meera Nair', uan: null, bankAccount: '000123456789' });
    run = await lockMonth(company.hr, '2026-12');
});

test('check 8: a PF filing that was due yesterday shows as overdue on the calendar', async ({
    app,
    company,
    server,
}) => {
    await launchAt({ app, company, server }, '2027-01-16T05:00:00Z');
    await app.tapRow('Compliance calendar');
    await expect(app.getButton(/^Fri 15 Jan, Provident fund overdue/)).toBeVisible();
    await expect(app.getButton(/^Ananya Rao.*Provident fund/)).toContainText('1 day');
});

test('check 12: a deadline added twice appears once in the device calendar', async ({
    app,
    company,
    server,
}) => {
    await launchAt({ app, company, server }, BEFORE_PF_DUE_DATE);
    await app.tapRow('Compliance calendar');
    await app.tapButton(ADD_PF_BUTTON);
    await expect(app.getText('Added to your calendar')).toBeVisible();
    await app.tapButton(ADD_PF_BUTTON);
    await expect(app.getText('Already in your calendar')).toBeVisible();
    expect((await readPhone(app)).calendarEvents).toMatchObject([
        { title: 'Provident fund for December 2026 is due', date: '2027-01-15' },
    ]);
});

test('a calendar event follows a due date that was changed elsewhere', async ({
    app,
    company,
    server,
}) => {
    await launchAt({ app, company, server }, BEFORE_PF_DUE_DATE);
    await app.tapRow('Compliance calendar');
    await app.tapButton(ADD_PF_BUTTON);
    await expect(app.getText('Added to your calendar')).toBeVisible();
    const [filing] = await company.hr.listAll('/filings', { kind: 'PF', month: '2026-12' });
    await company.hr.postVerb('/filings', filing, 'change-due-date', {
        dueDate: '2027-01-22',
        reason: 'Extended by circular',
    });
    await app.tapRow('TDS on salaries');
    await app.tapButton('Mark as filed');
    await expect(app.getText('Nothing is due, so there is no challan.')).toBeVisible();
    await app.tapButton('Mark as filed');
    await expect
        .poll(async () => (await readPhone(app)).calendarEvents)
        .toMatchObject([{ date: '2027-01-22' }]);
});

test('denied calendar access is explained, and the calendar stays usable', async ({
    app,
    company,
    server,
}) => {
    await launchAt({ app, company, server }, BEFORE_PF_DUE_DATE);
    await app.tapRow('Compliance calendar');
    await setPermission(app, 'calendar', false);
    await app.tapButton(ADD_PF_BUTTON);
    await expect(app.getDialog()).toContainText('Calendar access is off');
    await app.tapButton('Not now');
    await app.tapRow('Provident fund');
    await expect(app.getText('Pension (EPS)')).toBeVisible();
});

test('marking a filing as filed, with its challan, withdraws its reminders', async ({
    app,
    company,
    server,
}) => {
    const countReminders = async () =>
        (await readPhone(app)).reminders.filter(({ title }) =>
            title.startsWith('Provident fund for December 2026'),
        ).length;
    await launchAt({ app, company, server }, BEFORE_PF_DUE_DATE);
    await app.tapRow('Statutory filings');
    await expect.poll(countReminders).toBe(3);
    await getFilingCard(app, 'Provident fund').getByText('Mark as filed').click();
    await app.fillField('Reference', 'TRRN 4417');
    await chooseFile(app, {
        name: 'challan.pdf',
        mimeType: 'application/pdf',
        buffer: await drawPdf({ title: 'Challan' }),
    });
    await expect(app.getText('Uploaded')).toBeVisible();
    await app.tapButton('Mark as filed');
    await expect(getFilingCard(app, 'Provident fund')).toContainText(
        'TRRN 4417 · receipt attached',
    );
    await expect.poll(countReminders).toBe(0);
});

test('a missing UAN is mended from the ECR’s check, and the file is then saved', async ({
    app,
    company,
}) => {
    await app.launchApp(company.hr);
    await app.tapRow('Statutory filings');
    await app.tapButton('ECR file');
    await app.tapRow('Meera Nair');
    await app.fillField('UAN', '1009 5826 7305');
    await app.tapButton(/^Save/);
    expect((await saveExport(app)).bytes.toString()).toMatch(/^100958267305#~#Meera Nair#~#/);
});

test('the bank file follows the columns that HR arranged', async ({ app, company }) => {
    await app.launchApp(company.hr);
    await app.openScreen('RunFiles', { runId: run.id });
    await app.tapRow('Bank file');
    await app.tapRow('Layout');
    await app.tapButton('Move Account number up');
    await app.tapSwitch('Start with a row of headings');
    await app.tapButton('Save layout');
    expect((await saveExport(app)).bytes.toString()).toMatch(/^000123456789,Meera Nair,/);
});
