import { drawPdf } from '../../../dev/sample/drawings.js';
import { chooseFile, setPermission } from '../../support/phone.js';

function showFolder(employeeName) {
    return {
        screen: 'DocumentFolder',
        getParams: (sample) => ({ employeeId: sample.findEmployee(employeeName).id }),
    };
}

function showPreview(searchText, extraParams) {
    return {
        screen: 'FilePreview',
        async getParams(sample) {
            const [{ fileKey, title }] = await sample.hr.listAll('/documents', { q: searchText });
            return { fileKey, title, ...extraParams };
        },
    };
}

async function chooseMenuItem(app, title) {
    await app.tapButton('Options for Medical certificate');
    await app.tapRow(title);
}

const fullFolder = showFolder('Revathi Prabhu');

async function uploadRefusedFile(app) {
    const buffer = Buffer.from('Notes');
    await chooseFile(app, { name: 'Notes.pdf', mimeType: 'application/pdf', buffer });
    await app.getText('Not uploaded').waitFor();
}

export const views = [
    { name: 'folders', screen: 'Documents' },
    { name: 'folder', ...fullFolder },
    { name: 'company-folder', screen: 'DocumentFolder' },
    { name: 'renewals', screen: 'DocumentRenewals' },
    { name: 'menu', ...fullFolder, prepare: (app) => app.tapButton('Options for PAN card') },
    { name: 'edit', ...fullFolder, prepare: (app) => chooseMenuItem(app, 'Edit details') },
    { name: 'export', ...fullFolder, prepare: (app) => chooseMenuItem(app, 'Save or share') },
    { name: 'delete', ...fullFolder, prepare: (app) => chooseMenuItem(app, 'Delete') },
    {
        name: 'new',
        ...fullFolder,
        async prepare(app) {
            const buffer = await drawPdf({ title: 'Offer letter' });
            await chooseFile(app, {
                name: 'Offer letter.pdf',
                mimeType: 'application/pdf',
                buffer,
            });
            await app.getField('Title').waitFor();
        },
    },
    { name: 'upload-refused', ...fullFolder, prepare: uploadRefusedFile },
    {
        name: 'upload-discard',
        ...fullFolder,
        async prepare(app) {
            await uploadRefusedFile(app);
            await app.openScreen('Home');
            await app.getText('Discard this upload?').waitFor();
        },
    },
    {
        name: 'camera-denied',
        ...showFolder('Nikhil Patil'),
        async prepare(app) {
            await setPermission(app, 'camera', false);
            await app.tapButton('Take a photo');
            await setPermission(app, 'camera', true);
        },
    },
    { name: 'camera', ...fullFolder, prepare: (app) => app.tapButton('Take a photo') },
    { name: 'pdf', ...showPreview('Employee handbook') },
    { name: 'pdf-locked', ...showPreview('Bank statement') },
    { name: 'photo', ...showPreview('First-aid card') },
    { name: 'photo-confidential', ...showPreview('PAN card', { isConfidential: true }) },
    { name: 'folder-manager', user: 'manager', ...showFolder('Meera Nair') },
    { name: 'folder-not-permitted', user: 'manager', ...fullFolder },
    { name: 'folders-empty', user: 'emptyHr', screen: 'Documents' },
    { name: 'renewals-empty', user: 'emptyHr', screen: 'DocumentRenewals' },
];
