import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../../../../dev/server/api-client.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let anonymous;
let company;
let email;

beforeEach(async () => {
    anonymous = createApiClient(server.apiUrl);
    company = await server.createCompany();
    email = company.hr.user.email;
});

async function requestCode(address) {
    await anonymous.post('/auth/code', { email: address });
    return server.mailbox.findSignInCode(address);
}

function submitCode(code, address = email) {
    return anonymous.post('/auth/sign-in', { email: address, code });
}

function refreshTokens({ refreshToken }) {
    return anonymous.post('/auth/refresh', { refreshToken });
}

function fetchCurrentUser({ accessToken }) {
    return createApiClient(server.apiUrl, () => accessToken).get('/me');
}

function advanceClock(minutes) {
    server.clock.setTime(server.clock.now().getTime() + minutes * 60_000);
}

async function submitWrongCodes(code, attemptCount) {
    const wrongCode = code === '00000000' ? '11111111' : '00000000';
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await expect(submitCode(wrongCode)).rejects.toMatchObject({ code: 'invalid_code' });
    }
}

describe('a sign-in code', () => {
    test('signs its owner in', async () => {
        const session = await submitCode(await requestCode(email));
        expect(await fetchCurrentUser(session)).toMatchObject({ email, role: 'hr' });
    });

    test('works once', async () => {
        const code = await requestCode(email);
        await submitCode(code);
        await expect(submitCode(code)).rejects.toMatchObject({ status: 401 });
    });

    test('expires after five minutes', async () => {
        const code = await requestCode(email);
        advanceClock(5);
        await expect(submitCode(code)).rejects.toMatchObject({ status: 401 });
    });

    test('works on the fifth try', async () => {
        const code = await requestCode(email);
        await submitWrongCodes(code, 4);
        expect((await submitCode(code)).user.email).toBe(email);
    });

    test('fails on the sixth try', async () => {
        const code = await requestCode(email);
        await submitWrongCodes(code, 5);
        await expect(submitCode(code)).rejects.toMatchObject({ status: 401 });
    });

    test('is not stored in clear text', async () => {
        const code = await requestCode(email);
        expect(JSON.stringify(await server.db('signInCodes'))).not.toContain(code);
    });

    test('is refused after five requests for one address', async () => {
        for (let count = 0; count < 5; count += 1) {
            await requestCode(email);
        }
        await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
    });
});

describe('an employee without an account', () => {
    test('gets the same reply to a wrong code as a member', async () => {
        const employee = await company.addEmployee();
        const [employeeReply, memberReply] = await Promise.all(
            [employee.email, email].map(async (address) => {
                await requestCode(address);
                return anonymous.request('post', '/auth/sign-in', {
                    email: address,
                    code: '12345678',
                });
            }),
        );
        expect(employeeReply.body).toEqual(memberReply.body);
    });

    test('is told so after proving the code', async () => {
        const employee = await company.addEmployee();
        await expect(
            submitCode(await requestCode(employee.email), employee.email),
        ).rejects.toMatchObject({
            status: 403,
            code: 'no_membership',
            message: 'No active company account',
        });
    });
});

describe('tokens', () => {
    let session;
    beforeEach(async () => {
        session = await submitCode(await requestCode(email));
    });

    test('an access token expires after fifteen minutes', async () => {
        advanceClock(16);
        await expect(fetchCurrentUser(session)).rejects.toMatchObject({ status: 401 });
    });

    test('a refresh token is not accepted as an access token', async () => {
        await expect(fetchCurrentUser({ accessToken: session.refreshToken })).rejects.toMatchObject(
            { status: 401 },
        );
    });

    test('a refresh whose reply was lost can be repeated', async () => {
        await refreshTokens(session);
        expect(await fetchCurrentUser(await refreshTokens(session))).toMatchObject({ email });
    });

    test('reusing a refresh token after its successor was used ends the sign-in', async () => {
        const successor = await refreshTokens(session);
        await fetchCurrentUser(successor);
        await expect(refreshTokens(session)).rejects.toMatchObject({ status: 401 });
        await expect(fetchCurrentUser(successor)).rejects.toMatchObject({ status: 401 });
    });
});

test('a suspension applies to the next request', async () => {
    const manager = await company.addUser('manager');
    await company.hr.postVerb(
        '/users',
        await company.hr.get(`/users/${manager.user.id}`),
        'suspend',
    );
    await expect(manager.get('/me')).rejects.toMatchObject({ status: 401 });
});
