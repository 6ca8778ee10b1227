import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient, createUserClient } from '../../../../dev/server/api-client.js';
import { createSoftwareAuthenticator } from '../../../../test/support/software-authenticator.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const FINGERPRINT = Array(32).fill('00').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'A'.repeat(43)}`;

const server = setUpTestServer({
    environment: { IOS_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: FINGERPRINT },
});
let anonymous;
let company;
let hr;

beforeEach(async () => {
    anonymous = createApiClient(server.apiUrl);
    company = await server.createCompany();
    hr = company.hr;
});

describe('a passkey', () => {
    let authenticator;
    let passkey;

    async function registerPasskey({ createCredential }) {
        return hr.post('/me/passkeys', {
            credential: createCredential(await hr.post('/me/passkeys/options')),
        });
    }

    async function createProof(email = hr.user.email) {
        return {
            email,
            passkey: authenticator.getAssertion(
                await anonymous.post('/auth/passkey-options', { email }),
            ),
        };
    }

    function expectRefusal(proof) {
        return expect(anonymous.post('/auth/sign-in', proof)).rejects.toMatchObject({
            status: 401,
            code: 'invalid_passkey',
        });
    }

    beforeEach(async () => {
        authenticator = createSoftwareAuthenticator(ANDROID_ORIGIN);
        passkey = await registerPasskey(authenticator);
    });

    test('signs its owner in', async () => {
        expect((await anonymous.post('/auth/sign-in', await createProof())).user.id).toBe(
            hr.user.id,
        );
    });

    test('gives an assertion that works once', async () => {
        const proof = await createProof();
        await anonymous.post('/auth/sign-in', proof);
        await expectRefusal(proof);
    });

    test('does not sign a colleague in', async () => {
        const leader = await company.addUser('leader');
        await expectRefusal(await createProof(leader.user.email));
    });

    test('stops working when removed', async () => {
        await hr.delete(`/me/passkeys/${passkey.id}`);
        await expectRefusal(await createProof());
    });

    test('cannot be removed by a colleague', async () => {
        const colleague = await company.addUser('hr');
        await expect(colleague.delete(`/me/passkeys/${passkey.id}`)).rejects.toMatchObject({
            status: 404,
        });
    });

    test('is refused from another origin', async () => {
        await expect(
            registerPasskey(createSoftwareAuthenticator('https://other.example')),
        ).rejects.toMatchObject({ code: 'invalid_passkey' });
    });

    test('does not show in the sign-in options of its owner', async () => {
        const ownerOptions = await anonymous.post('/auth/passkey-options', {
            email: hr.user.email,
        });
        const strangerOptions = await anonymous.post('/auth/passkey-options', {
            email: 'nobody@mail.example',
        });
        expect(ownerOptions).toEqual({ ...strangerOptions, challenge: expect.any(String) });
    });
});

test.each([
    ['apple-app-site-association', { webcredentials: { apps: ['ABCDE12345.com.mohar.app'] } }],
    [
        'assetlinks.json',
        [{ target: { package_name: 'com.mohar.app', sha256_cert_fingerprints: [FINGERPRINT] } }],
    ],
])('%s names the app', async (fileName, expected) => {
    expect(await createApiClient(server.url).get(`/.well-known/${fileName}`)).toMatchObject(
        expected,
    );
});

describe('a signed-in device', () => {
    test('loses access when its owner signs it out from another', async () => {
        const otherDevice = await createUserClient(server, hr.user.email);
        const session = (await hr.listAll('/me/sessions')).find(({ isCurrent }) => !isCurrent);
        await hr.delete(`/me/sessions/${session.id}`);
        await expect(otherDevice.get('/me')).rejects.toMatchObject({ status: 401 });
    });

    test('cannot be signed out by a colleague', async () => {
        const [session] = await hr.listAll('/me/sessions');
        const leader = await company.addUser('leader');
        await expect(leader.delete(`/me/sessions/${session.id}`)).rejects.toMatchObject({
            status: 404,
        });
    });
});

describe('switching company', () => {
    test('gives the role that the e-mail has there', async () => {
        const otherCompany = await server.createCompany();
        await otherCompany.hr.post('/users', {
            name: 'Ananya Rao',
            email: hr.user.email,
            role: 'leader',
        });
        const { user } = await hr.post('/auth/switch-company', { companyId: otherCompany.id });
        expect(user).toMatchObject({ companyId: otherCompany.id, role: 'leader' });
    });

    test('is refused without an account there, and keeps the sign-in', async () => {
        const otherCompany = await server.createCompany();
        await expect(
            hr.post('/auth/switch-company', { companyId: otherCompany.id }),
        ).rejects.toMatchObject({ code: 'no_membership' });
        expect(await hr.get('/me')).toMatchObject({ companyId: company.id });
    });
});
