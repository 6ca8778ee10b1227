import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;

beforeEach(async () => {
    company = await server.createCompany();
});

async function setThreshold(approvalThresholdInr, otherChanges) {
    const { version } = await company.hr.get('/company');
    return company.hr.patch('/company', { version, approvalThresholdInr, ...otherChanges });
}

async function getThreshold() {
    return (await company.hr.get('/company')).approvalThresholdInr;
}

async function requestRaise() {
    const leader = await company.addUser('leader');
    await setThreshold(5_000_000);
    const [request] = await leader.listAll('/threshold-requests');
    return { leader, request };
}

test('a raise takes effect at once in a company with no leader', async () => {
    await setThreshold(5_000_000);
    expect(await getThreshold()).toBe(5_000_000);
});

test('a lower threshold needs no approval', async () => {
    await company.addUser('leader');
    await setThreshold(200_000);
    expect(await getThreshold()).toBe(200_000);
});

test('a raise waits for the leader while the other changes are saved', async () => {
    await company.addUser('leader');
    expect(await setThreshold(5_000_000, { payrollLockDay: 25 })).toMatchObject({
        approvalThresholdInr: 1_000_000,
        pendingThreshold: 5_000_000,
        payrollLockDay: 25,
    });
});

test('a raise waits even when the only leader is suspended', async () => {
    const leader = await company.addUser('leader');
    await company.hr.postVerb(
        '/users',
        await company.hr.get(`/users/${leader.user.id}`),
        'suspend',
    );
    await setThreshold(5_000_000);
    expect(await getThreshold()).toBe(1_000_000);
});

test('a raise waits even after the only leader is given another role', async () => {
    const leader = await company.addUser('leader');
    const { id, version } = await company.hr.get(`/users/${leader.user.id}`);
    await company.hr.patch(`/users/${id}`, { version, role: 'hr' });
    await setThreshold(5_000_000);
    expect(await getThreshold()).toBe(1_000_000);
});

test('a leader’s approval applies the raise', async () => {
    const { leader, request } = await requestRaise();
    await leader.postVerb('/threshold-requests', request, 'approve');
    expect(await getThreshold()).toBe(5_000_000);
});

test('a rejection keeps the threshold', async () => {
    const { leader, request } = await requestRaise();
    await leader.postVerb('/threshold-requests', request, 'reject', { reason: 'Too high' });
    expect(await getThreshold()).toBe(1_000_000);
});

test('HR cannot approve the raise', async () => {
    const { request } = await requestRaise();
    const approval = company.hr.postVerb('/threshold-requests', request, 'approve');
    await expect(approval).rejects.toMatchObject({ status: 403 });
});

test('a leader cannot approve a request that HR has since replaced', async () => {
    const { leader, request } = await requestRaise();
    await setThreshold(9_000_000);
    const approval = leader.postVerb('/threshold-requests', request, 'approve');
    await expect(approval).rejects.toMatchObject({ status: 409 });
});
