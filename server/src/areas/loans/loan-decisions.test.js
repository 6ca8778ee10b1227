import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
const NOT_PERMITTED = { status: 403 };
let company;
let employee;

beforeEach(async () => {
    company = await server.createCompany();
    employee = await company.addEmployee();
});

function addLoan(values) {
    const terms = { principal: 12_000, ratePct: 0, tenureMonths: 12 };
    return company.hr.post('/loans', { employeeId: employee.id, ...terms, ...values });
}

const approveLoan = (client, loan, body) => client.postVerb('/loans', loan, 'approve', body);

test('approval fixes the EMI', async () => {
    const loan = await approveLoan(company.hr, await addLoan());
    expect(loan).toMatchObject({ status: 'approved', emi: 1_000, outstanding: 12_000 });
});

test('the approver sets the rate of a loan from the employee app', async () => {
    const { recordId } = await company.sendEmployeeRequest({
        employeeId: employee.id,
        kind: 'loan',
        payload: { principal: 100_000, tenureMonths: 12 },
    });
    const loan = await company.hr.get(`/loans/${recordId}`);
    expect(await approveLoan(company.hr, loan, { ratePct: 12 })).toMatchObject({ emi: 8_885 });
});

test('HR approves a loan of exactly the threshold', async () => {
    const loan = await approveLoan(company.hr, await addLoan({ principal: 1_000_000 }));
    expect(loan.status).toBe('approved');
});

test('only a leader approves a loan above the threshold', async () => {
    const loan = await addLoan({ principal: 1_000_001 });
    await expect(approveLoan(company.hr, loan)).rejects.toMatchObject(NOT_PERMITTED);
    expect((await approveLoan(await company.addUser('leader'), loan)).status).toBe('approved');
});

test('Home counts only the loans that the user may decide', async () => {
    await addLoan();
    await addLoan({ principal: 1_000_001 });
    expect((await company.hr.get('/home')).loans.pendingCount).toBe(1);
});

test('a manager cannot read loans', async () => {
    const manager = await company.addUser('manager');
    await expect(manager.get('/loans')).rejects.toMatchObject(NOT_PERMITTED);
});

test('a rejected loan cannot be approved', async () => {
    const loan = await company.hr.postVerb('/loans', await addLoan(), 'reject', { reason: 'No' });
    await expect(approveLoan(company.hr, loan)).rejects.toMatchObject({ code: 'wrong_status' });
});

test('a cancelled loan leaves nothing outstanding', async () => {
    const loan = await approveLoan(company.hr, await addLoan());
    const cancelled = await company.hr.postVerb('/loans', loan, 'cancel', { reason: 'Not needed' });
    expect(cancelled).toMatchObject({ status: 'rejected', outstanding: 0, schedule: [] });
});

describe('HR’s own loan', () => {
    let ownLoan;

    beforeEach(async () => {
        const ownRecord = await company.addEmployee({ email: company.hr.user.email });
        ownLoan = await addLoan({ employeeId: ownRecord.id });
    });

    test('is not theirs to approve when there is a leader', async () => {
        await company.addUser('leader');
        await expect(approveLoan(company.hr, ownLoan)).rejects.toMatchObject(NOT_PERMITTED);
    });

    test('is paid out by a leader, not by them', async () => {
        const leader = await company.addUser('leader');
        const loan = await approveLoan(leader, ownLoan);
        const disburseAs = (client) =>
            client.postVerb('/loans', loan, 'disburse', { firstEmiMonth: '2027-02' });
        await expect(disburseAs(company.hr)).rejects.toMatchObject(NOT_PERMITTED);
        expect((await disburseAs(leader)).status).toBe('active');
    });

    test('is theirs to approve when there is no one else, and the log says so', async () => {
        await approveLoan(company.hr, ownLoan);
        const [entry] = await company.hr.listAll('/audit-log', { entityId: ownLoan.id });
        expect(entry.summary).toContain('no one else could decide it');
    });
});
