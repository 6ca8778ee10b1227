import { beforeEach, expect, test } from 'vitest';
import { drawPhoto } from '../../../../dev/sample/drawings.js';
import { addDraftNamesakes } from '../../../../test/support/namesakes.js';
import {
    approveMonth,
    computeMonth,
    getLine,
    lockMonth,
    sendRunVerb,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
const NOT_PERMITTED = { status: 403 };
const CAB_RECEIPT = await drawPhoto({ title: 'Cab' });
const HOTEL_RECEIPT = await drawPhoto({ title: 'Hotel' });
let company;
let employee;

beforeEach(async () => {
    company = await server.createCompany();
    employee = await company.addEmployee();
});

async function addClaim({ receipt = CAB_RECEIPT, ...values } = {}) {
    const { fileKey } = await company.hr.uploadFile(receipt);
    return company.hr.post('/reimbursements', {
        employeeId: employee.id,
        category: 'Travel',
        amount: 1_250.5,
        receiptKey: fileKey,
        ...values,
    });
}

async function addManagerOfOtherDepartment() {
    return company.addUser('manager', { departmentId: (await company.addDepartment()).id });
}

function sendClaimRequest(attachment) {
    const payload = { category: 'Travel', amount: 400 };
    const request = { employeeId: employee.id, kind: 'reimbursement', payload, attachment };
    return company.sendEmployeeRequest(request);
}

const approveClaim = (client, claim) => client.postVerb('/reimbursements', claim, 'approve');
const reloadClaim = (claim, client = company.hr) => client.get(`/reimbursements/${claim.id}`);

test('a manager approves their team’s claim', async () => {
    const claim = await approveClaim(await company.addUser('manager'), await addClaim());
    expect(claim).toMatchObject({ status: 'approved', amount: 1_250.5 });
});

test('a manager cannot decide their own claim', async () => {
    const manager = await company.addUser('manager', { employeeId: employee.id });
    await expect(approveClaim(manager, await addClaim())).rejects.toMatchObject(NOT_PERMITTED);
});

test('another department’s manager cannot reach the claim or its receipt', async () => {
    const claim = await addClaim();
    const manager = await addManagerOfOtherDepartment();
    expect(await manager.listAll('/reimbursements')).toEqual([]);
    await expect(approveClaim(manager, claim)).rejects.toMatchObject(NOT_PERMITTED);
    await expect(manager.get(`/files/${claim.receiptKey}`)).rejects.toMatchObject(NOT_PERMITTED);
});

test('of two decisions at once, one is told that the claim changed', async () => {
    const { id, version } = await addClaim();
    const replies = await Promise.all(
        ['approve', 'reject'].map((verb) =>
            company.hr.request('post', `/reimbursements/${id}/${verb}`, { version, reason: 'No' }),
        ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each(['khan yusuf', 'YK-77', 'meal'])('a search for “%s” finds only its claim', async (q) => {
    const claimant = await company.addEmployee({ name: 'Yusuf Khan', code: 'YK-77' });
    const { id } = await addClaim({ employeeId: claimant.id, category: 'Meals' });
    await addClaim();
    expect(await company.hr.listAll('/reimbursements', { q })).toMatchObject([{ id }]);
});

test('a search finds a claim by a name that over 500 people have', async () => {
    const claimant = await company.addEmployee({ name: 'Yusuf Khan' });
    const { id } = await addClaim({ employeeId: claimant.id });
    await addClaim();
    await addDraftNamesakes(company, claimant, 500);
    expect(await company.hr.listAll('/reimbursements', { q: 'khan yusuf' })).toMatchObject([
        { id },
    ]);
});

test('a manager’s search finds no claim of another department', async () => {
    await addClaim();
    const manager = await addManagerOfOtherDepartment();
    expect(await manager.listAll('/reimbursements', { q: employee.code })).toEqual([]);
});

test('only claims that share a receipt are flagged', async () => {
    await addClaim();
    await addClaim();
    await addClaim({ receipt: HOTEL_RECEIPT });
    const claims = await company.hr.listAll('/reimbursements', { status: 'pending' });
    expect(claims.map((claim) => claim.hasDuplicateReceipt)).toEqual([true, true, false]);
});

test('a receiptKey used for a second claim is flagged', async () => {
    const { receiptKey } = await addClaim();
    expect(await addClaim({ receiptKey })).toMatchObject({ hasDuplicateReceipt: true });
});

test('someone else’s upload cannot be attached as a receipt', async () => {
    const { fileKey } = await (await company.addUser('manager')).uploadFile(CAB_RECEIPT);
    await expect(addClaim({ receiptKey: fileKey })).rejects.toMatchObject({
        fields: { receiptKey: 'Upload this file again' },
    });
});

test('the receipt of a rejected claim can be used again', async () => {
    await company.hr.postVerb('/reimbursements', await addClaim(), 'reject', { reason: 'Amount' });
    expect(await addClaim()).toMatchObject({ hasDuplicateReceipt: false });
});

test('a manager sees the flag but not another department’s claim', async () => {
    const colleague = await company.addEmployee({
        departmentId: (await company.addDepartment()).id,
    });
    await addClaim({ employeeId: colleague.id });
    const claim = await reloadClaim(await addClaim(), await company.addUser('manager'));
    expect(claim).toMatchObject({ hasDuplicateReceipt: true, duplicates: [] });
});

test('a claim from the employee app keeps its receipt', async () => {
    const { recordId } = await sendClaimRequest(CAB_RECEIPT);
    const { receiptKey } = await reloadClaim({ id: recordId });
    expect(CAB_RECEIPT.equals(await company.hr.get(`/files/${receiptKey}`))).toBe(true);
});

test('a claim from the employee app without a receipt is refused', async () => {
    expect(await sendClaimRequest(null)).toMatchObject({
        status: 'refused',
        message: 'Attach the receipt',
    });
});

test('an approved claim is paid by exactly one run', async () => {
    const claim = await approveClaim(company.hr, await addClaim());
    const runs = [await lockMonth(company.hr, '2027-01'), await lockMonth(company.hr, '2027-02')];
    const lines = await Promise.all(runs.map((run) => getLine(company.hr, run, employee)));
    expect(lines.map((line) => line.reimbursement)).toEqual([1_250.5, 0]);
    expect(await reloadClaim(claim)).toMatchObject({ status: 'paid', runId: runs[0].id });
});

test('a claim approved after a run was frozen waits for the next run', async () => {
    const run = await approveMonth(company.hr, '2027-01');
    const claim = await approveClaim(company.hr, await addClaim());
    await sendRunVerb(company.hr, run, 'lock');
    expect((await reloadClaim(claim)).status).toBe('approved');
});

const cancelClaim = (claim) =>
    company.hr.postVerb('/reimbursements', claim, 'cancel', { reason: 'Paid in cash' });

test('a cancelled claim is not paid', async () => {
    await cancelClaim(await approveClaim(company.hr, await addClaim()));
    expect((await computeMonth(company.hr, '2027-01')).totals.reimbursement).toBe(0);
});

test('a claim in an approved run cannot be cancelled', async () => {
    const claim = await approveClaim(company.hr, await addClaim());
    await approveMonth(company.hr, '2027-01');
    await expect(cancelClaim(claim)).rejects.toMatchObject({ code: 'run_frozen' });
});
