import { drawPdf } from '../../dev/sample/drawings.js';
import { expect, test } from '../support/journey.js';
import { chooseFile, readPhone, saveExport, setPermission } from '../support/phone.js';

const pdf = await drawPdf({ title: 'Factory licence', pageCount: 2 });
const pickedPdf = { name: 'Factory_licence.pdf', mimeType: 'application/pdf', buffer: pdf };

async function addCompanyDocument({ hr }, title, bytes) {
    const { fileKey } = await hr.uploadFile(bytes);
    await hr.post('/documents', { ownerType: 'company', title, fileKey });
}

async function openCompanyFolder(app, company) {
    await app.launchApp(company.hr);
    await app.tapRow('Documents');
    await app.tapRow('Company folder');
}

function pollLocalFileCount(app) {
    return expect.poll(async () => (await readPhone(app)).localFileUris.length);
}

test('a photographed paper is filed with its expiry', async ({ app, company }) => {
    await openCompanyFolder(app, company);
    await app.tapButton('Take a photo');
    await app.tapButton('Take the photo');
    await app.tapButton('Use photo');
    await app.fillField('Title', 'Fire certificate');
    await app.chooseDate('Expires on', '2027-01-28');
    await app.tapButton('Save document');
    await expect(app.getRow('Fire certificate')).toContainText('10 days left');
});

test('without camera access, a file can still be chosen', async ({ app, company }) => {
    await openCompanyFolder(app, company);
    await setPermission(app, 'camera', false);
    await app.tapButton('Take a photo');
    await expect(app.getText('Camera access is off')).toBeVisible();
    await chooseFile(app, pickedPdf);
    await expect(app.getField('Title')).toHaveValue('Factory licence');
});

test('an upload retried after a lost connection arrives whole', async ({ app, company }) => {
    await openCompanyFolder(app, company);
    await app.page.route('**/files', (route) => route.abort(), { times: 1 });
    await chooseFile(app, pickedPdf);
    await app.tapButton('Retry upload');
    await app.tapButton('Save document');
    await app.tapButton('Options for Factory licence');
    await app.tapRow('Save or share');
    expect(await saveExport(app)).toEqual({ name: 'Factory licence.pdf', bytes: pdf });
});

test('a cancelled upload leaves no copy on the phone', async ({ app, company }) => {
    await openCompanyFolder(app, company);
    await app.page.route('**/files', (route) => route.abort());
    await chooseFile(app, pickedPdf);
    await pollLocalFileCount(app).toBe(1);
    await app.tapButton('Cancel upload');
    await pollLocalFileCount(app).toBe(0);
});

test('leaving a folder during an upload asks first', async ({ app, company }) => {
    await openCompanyFolder(app, company);
    await app.page.route('**/files', (route) => route.abort());
    await chooseFile(app, pickedPdf);
    await app.getButton('Retry upload').waitFor();
    await app.tapButton('Back');
    await expect(app.getText('Discard this upload?')).toBeVisible();
    await app.tapButton('Discard');
    await expect(app.getRow('Company folder')).toBeVisible();
});

test('a form is not submitted while its file is uploading', async ({ app, company }) => {
    await app.launchApp(company.hr);
    await app.openScreen('ReimbursementForm');
    // A route handler that never answers keeps the upload in flight.
    await app.page.route('**/files', () => {});
    await chooseFile(app, pickedPdf);
    await app.getButton('Cancel upload').waitFor();
    await app.tapButton('Save claim');
    await expect(app.getText('Finish or cancel the upload first')).toBeVisible();
});

test('a locked PDF opens only with its password', async ({ app, company }) => {
    await addCompanyDocument(
        company,
        'Statement',
        await drawPdf({ title: 'Statement', password: 'kaveri' }),
    );
    await openCompanyFolder(app, company);
    await app.tapRow('Statement');
    await app.fillField('Password', 'wrong');
    await app.tapButton('Open PDF');
    await expect(app.getText('That password didn’t open it')).toBeVisible();
    await app.fillField('Password', 'kaveri');
    await app.tapButton('Open PDF');
    await expect(app.getText('Page 1 of 1')).toBeVisible();
});

test('closing a preview deletes the phone’s copy', async ({ app, company }) => {
    await addCompanyDocument(company, 'Licence', pdf);
    await openCompanyFolder(app, company);
    await app.tapRow('Licence');
    await pollLocalFileCount(app).toBe(1);
    await app.tapButton('Back');
    await pollLocalFileCount(app).toBe(0);
});

test('signing out deletes the copies made for sharing', async ({ app, company }) => {
    await addCompanyDocument(company, 'Licence', pdf);
    await openCompanyFolder(app, company);
    await app.tapButton('Options for Licence');
    await app.tapRow('Save or share');
    await app.tapButton('Share');
    await pollLocalFileCount(app).toBe(1);
    await app.openScreen('Settings');
    await app.tapRow('Sign out');
    await app.getDialog().getByRole('button', { name: 'Sign out' }).click();
    await pollLocalFileCount(app).toBe(0);
});
