import { beforeEach, describe, expect, test } from 'vitest';
import { drawPhoto } from '../../../../dev/sample/drawings.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { emitEvent } from '#platform/events.js';

const server = setUpTestServer();
const photo = await drawPhoto({ title: 'PAN card' });
const COMPANY_FOLDER = { ownerType: 'company', ownerId: undefined };
let company;
let hr;
let employee;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee({ name: 'Meera Nair' });
});

async function addDocument(values) {
    const fileKey = values?.fileKey ?? (await hr.uploadFile(photo)).fileKey;
    return hr.post('/documents', {
        ownerType: 'employee',
        ownerId: employee.id,
        title: 'PAN card',
        fileKey,
        ...values,
    });
}

function editDocument({ id, version }, changes) {
    return hr.patch(`/documents/${id}`, { version, ...changes });
}

async function listTitles(client, filters) {
    return (await client.listAll('/documents', filters)).map(({ title }) => title);
}

function listRows(table) {
    return server.db(table).where({ companyId: company.id });
}

/** Returns the distinct statuses of every route that reads the document. */
async function getReadStatuses(client, { id, fileKey }) {
    const paths = [
        `/documents/${id}`,
        ...['', '/thumbnail', '/preview'].map((suffix) => `/files/${fileKey}${suffix}`),
    ];
    const responses = await Promise.all(paths.map((path) => client.request('get', path)));
    return [...new Set(responses.map(({ status }) => status))];
}

describe('folders', () => {
    test('a new document has its file’s type and size, and is HR-only', async () => {
        expect(await addDocument()).toMatchObject({
            ownerType: 'employee',
            ownerId: employee.id,
            mime: 'image/jpeg',
            sizeBytes: photo.length,
            isEmployeeFacing: false,
            isSharedWithManager: false,
        });
    });

    test('each folder lists only its own documents', async () => {
        await addDocument();
        await addDocument({ ownerType: 'company', ownerId: company.id, title: 'Licence' });
        expect(await listTitles(hr, { ownerId: employee.id })).toEqual(['PAN card']);
        expect(await listTitles(hr, { ownerType: 'company' })).toEqual(['Licence']);
    });

    test.each([
        [{}, ['Contract', 'Aadhaar', 'Bond']],
        [{ sort: 'oldest' }, ['Bond', 'Aadhaar', 'Contract']],
        [{ sort: 'title' }, ['Aadhaar', 'Bond', 'Contract']],
        [{ q: 'ON' }, ['Contract', 'Bond']],
    ])('a list with %o pages through %o', async (filters, expectedTitles) => {
        for (const title of ['Bond', 'Aadhaar', 'Contract']) {
            await addDocument({ title });
        }
        expect(await listTitles(hr, { ...filters, limit: 1 })).toEqual(expectedTitles);
    });

    test('titles sort in any letter case', async () => {
        for (const title of ['Visa', 'offer letter', 'Bond']) {
            await addDocument({ title });
        }
        expect(await listTitles(hr, { sort: 'title', limit: 1 })).toEqual([
            'Bond',
            'offer letter',
            'Visa',
        ]);
    });

    test('a search matches every word, in any order', async () => {
        await addDocument({ title: 'Salary revision letter' });
        await addDocument({ title: 'Offer letter' });
        expect(await listTitles(hr, { q: 'letter salary' })).toEqual(['Salary revision letter']);
    });

    test('renaming keeps the sharing and the expiry', async () => {
        const details = { isSharedWithManager: true, expiresOn: '2030-01-01' };
        const renamed = await editDocument(await addDocument(details), { title: 'PAN' });
        expect(renamed).toMatchObject({ title: 'PAN', ...details });
    });

    test('an edit of a stale version is refused', async () => {
        const document = await addDocument();
        await editDocument(document, { title: 'First' });
        await expect(editDocument(document, { title: 'Second' })).rejects.toMatchObject({
            status: 409,
        });
    });
});

describe('expiry on 18 January 2027', () => {
    test.each([
        ['2027-01-17', 'expired', { renewalCount: 1, expiredCount: 1 }],
        ['2027-01-18', 'expiring', { renewalCount: 1, expiredCount: 0 }],
        ['2027-02-17', 'expiring', { renewalCount: 1, expiredCount: 0 }],
        ['2027-02-18', 'valid', { renewalCount: 0, expiredCount: 0 }],
        [null, null, { renewalCount: 0, expiredCount: 0 }],
    ])('%s is %s in the folder and on Home', async (expiresOn, expiryStatus, expectedCounts) => {
        await addDocument({ expiresOn });
        const needsRenewal = expectedCounts.renewalCount > 0;
        expect(await hr.listAll('/documents', { needsRenewal })).toMatchObject([{ expiryStatus }]);
        expect((await hr.get('/home')).documents).toEqual(expectedCounts);
    });

    test('an exited employee’s documents need no renewal', async () => {
        await addDocument({ expiresOn: '2027-01-01' });
        await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-01-15' });
        expect((await hr.get('/home')).documents.renewalCount).toBe(0);
    });
});

describe('access', () => {
    test.each(['manager', 'leader'])('a %s cannot read an HR-only document', async (role) => {
        const document = await addDocument();
        expect(await getReadStatuses(await company.addUser(role), document)).toEqual([403]);
    });

    test.each(['manager', 'leader'])('a %s reads a shared document', async (role) => {
        const document = await addDocument({ isSharedWithManager: true });
        expect(await getReadStatuses(await company.addUser(role), document)).toEqual([200]);
    });

    test('a manager’s lists and counts leave out HR-only documents', async () => {
        await addDocument({ expiresOn: '2027-01-01' });
        await addDocument({ ...COMPANY_FOLDER, expiresOn: '2027-01-01' });
        const manager = await company.addUser('manager');
        expect(await listTitles(manager)).toEqual([]);
        expect(await manager.get('/document-folders')).toMatchObject({
            items: [{ documentCount: 0, renewalCount: 0 }],
            companyDocumentCount: 0,
            renewalCount: 0,
        });
    });

    test('another department’s manager cannot read a shared document', async () => {
        const document = await addDocument({ isSharedWithManager: true });
        const manager = await company.addUser('manager', {
            departmentId: (await company.addDepartment()).id,
        });
        expect(await getReadStatuses(manager, document)).toEqual([403]);
    });

    test('an external member cannot read a shared company document', async () => {
        const document = await addDocument({ ...COMPANY_FOLDER, isSharedWithManager: true });
        expect(await getReadStatuses(await company.addUser('external'), document)).toEqual([403]);
    });

    test('another company does not find the document', async () => {
        const otherCompany = await server.createCompany();
        expect(await getReadStatuses(otherCompany.hr, await addDocument())).toEqual([404]);
    });

    test('someone else’s upload cannot be attached', async () => {
        const { fileKey } = await (await company.addUser('manager')).uploadFile(photo);
        await expect(addDocument({ fileKey })).rejects.toMatchObject({ status: 422 });
    });

    test('a file cannot be attached to a second record', async () => {
        const { fileKey } = await addDocument();
        await expect(addDocument({ fileKey })).rejects.toMatchObject({ status: 422 });
    });

    test.each([
        ['', 1],
        ['/preview', 1],
        ['/thumbnail', 0],
    ])('GET /files/:fileKey%s logs %i viewings', async (suffix, expectedCount) => {
        const document = await addDocument();
        await hr.get(`/files/${document.fileKey}${suffix}`);
        const entries = await hr.listAll('/audit-log', { entityId: document.id });
        expect(entries.filter(({ action }) => action === 'view')).toHaveLength(expectedCount);
    });
});

describe('the audit log', () => {
    let leader;

    beforeEach(async () => {
        leader = await company.addUser('leader');
        const document = await addDocument({ title: 'Biopsy' });
        await editDocument(document, { title: 'Biopsy report' });
        await hr.get(`/files/${document.fileKey}`);
        await hr.delete(`/documents/${document.id}`);
    });

    test('tells a leader what was done to a document', async () => {
        const entries = await leader.listAll('/audit-log', { entity: 'document' });
        expect(entries.map(({ summary }) => summary)).toEqual([
            'deleted an employee’s document',
            'viewed an employee’s document',
            'changed an employee’s document',
            'added an employee’s document',
        ]);
    });

    test('gives a leader no title', async () => {
        expect(JSON.stringify(await leader.listAll('/audit-log'))).not.toContain('Biopsy');
    });

    test('exports no title for a leader', async () => {
        const csv = String(await leader.get('/audit-log/export'));
        expect(csv).toContain('added an employee’s document');
        expect(csv).not.toContain('Biopsy');
    });

    test('is searchable by title for HR only', async () => {
        expect(await hr.listAll('/audit-log', { q: 'Biopsy' })).toHaveLength(4);
        expect(await leader.listAll('/audit-log', { q: 'Biopsy' })).toEqual([]);
    });
});

describe('the employee app', () => {
    test('gets the content of employee-facing documents only', async () => {
        await addDocument();
        await editDocument(await addDocument({ title: 'Offer' }), { isEmployeeFacing: true });
        expect(await listRows('employeeApp.documents')).toMatchObject([
            { employeeId: employee.id, title: 'Offer', content: photo },
        ]);
    });

    test('keeps no copy of a document that is withdrawn', async () => {
        await editDocument(await addDocument({ isEmployeeFacing: true }), {
            isEmployeeFacing: false,
        });
        expect(await listRows('publishedDocuments')).toEqual([]);
    });
});

describe('removal', () => {
    async function runCleanupLater() {
        server.clock.setTime('2027-01-20T06:00:00Z');
        await company.runScheduledTasks();
    }

    async function deleteDraftEmployee() {
        await hr.delete(`/employees/${employee.id}`);
        await runCleanupLater();
    }

    function eraseEmployee() {
        return company.runAsSystem((context) =>
            emitEvent(context, 'employeeErased', { employeeId: employee.id }),
        );
    }

    test.each([
        ['deleting the document', (document) => hr.delete(`/documents/${document.id}`)],
        ['deleting its draft employee', deleteDraftEmployee],
        ['erasing its employee', eraseEmployee],
    ])('%s leaves no copy of the file', async (_name, removeDocument) => {
        employee = await company.addEmployee({ status: 'draft' });
        const document = await addDocument({ isEmployeeFacing: true });
        await hr.get(`/files/${document.fileKey}/thumbnail`);
        await removeDocument(document);
        for (const table of [
            'documents',
            'files',
            'fileContents',
            'fileThumbnails',
            'publishedDocuments',
        ]) {
            expect(await listRows(table), table).toHaveLength(0);
        }
    });

    test('the cleanup of uploads keeps a document’s file', async () => {
        const { fileKey } = await addDocument();
        await runCleanupLater();
        expect(await hr.get(`/files/${fileKey}`)).toEqual(photo);
    });
});
