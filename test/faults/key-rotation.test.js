import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { drawPhoto } from '../../dev/sample/drawings.js';
import { createApiClient, createSession } from '../../dev/server/api-client.js';
import { startLocalServer } from '../../dev/server/local-server.js';
import { CASES_PATH, enterCase, proposeMember } from '../support/committee.js';
import { setUpTestServer } from '../support/test-server.js';

const oldServer = setUpTestServer({ hasOwnDatabase: true });
let newServer, session, hr, receipt, employee, claim, harassmentCase;

async function addClaim(client) {
    const { fileKey } = await client.uploadFile(receipt);
    return client.post('/reimbursements', {
        employeeId: employee.id,
        category: 'Travel',
        amount: 500,
        receiptKey: fileKey,
    });
}

beforeAll(async () => {
    const company = await oldServer.createCompany();
    receipt = await drawPhoto({ title: 'Taxi' });
    employee = await company.addEmployee();
    claim = await addClaim(company.hr);
    await proposeMember(company, company.hr, 'presiding');
    harassmentCase = await enterCase(company.hr);
    session = await createSession(oldServer, company.hr.user.email);
    await oldServer.stopWorkers();

    const { databaseUrl, secretKeys } = oldServer.services.settings;
    newServer = await startLocalServer({
        databaseUrl,
        secretKey: randomBytes(32).toString('hex'),
        environment: { PREVIOUS_SECRET_KEYS: secretKeys[0] },
    });
    newServer.clock.setTime(oldServer.clock.now());
    hr = createApiClient(newServer.apiUrl, () => session.accessToken);
});
afterAll(() => newServer?.stop());

describe('under a new SECRET_KEY, with the old one in PREVIOUS_SECRET_KEYS', () => {
    test('an earlier sign-in can be refreshed', async () => {
        const { accessToken } = await hr.post('/auth/refresh', {
            refreshToken: session.refreshToken,
        });
        expect(await createApiClient(newServer.apiUrl, () => accessToken).get('/me')).toMatchObject(
            { id: session.user.id },
        );
    });

    test('an earlier case opens', async () => {
        expect(await hr.get(`${CASES_PATH}/${harassmentCase.id}`)).toMatchObject({
            summary: 'Unwelcome messages after work.',
        });
    });

    test('an earlier file opens', async () => {
        expect(receipt.equals(await hr.get(`/files/${claim.receiptKey}`))).toBe(true);
    });

    test('a receipt that was claimed earlier is flagged', async () => {
        expect(await addClaim(hr)).toMatchObject({ hasDuplicateReceipt: true });
    });

    test('a log that was signed with both keys verifies', async () => {
        await hr.post('/departments', { name: 'Design' });
        expect(await hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    });
});
