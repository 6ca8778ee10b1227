// One run holds a person for each kind of item.
import { beforeAll, expect, test } from 'vitest';
import { addLeaveFixture } from '../../../../test/support/leave-fixture.js';
import { computeMonth, lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let hr, run;

function addPayItem({ id: employeeId }, kind, amount) {
    return hr.post('/pay-items', { employeeId, kind, amount, reason: kind, firstMonth: '2027-01' });
}

beforeAll(async () => {
    const company = await server.createCompany();
    hr = company.hr;
    const leave = await addLeaveFixture(company);
    const asha = await company.addEmployee({ name: 'Asha Rao', bankAccount: '555000111222' });
    const bala = await company.addEmployee({ name: 'Bala Iyer' });
    const chitra = await company.addEmployee({ name: 'Chitra Das' });
    const esha = await company.addEmployee({ name: 'Esha Jain' });
    const farid = await company.addEmployee({ name: 'Farid Khan' });
    await lockMonth(hr, '2026-12');
    await addPayItem(asha, 'earning', 7_600);
    await addPayItem(bala, 'deduction', 18_001);
    await hr.patch(`/employees/${chitra.id}`, {
        version: chitra.version,
        bankAccount: '999000111222',
    });
    await company.addEmployee({
        name: 'Dev Shah',
        joinDate: '2027-01-01',
        bankAccount: '555000111222',
    });
    await leave.requestLeave('2027-01-20', '2027-01-21');
    await hr.postVerb('/employees', esha, 'exit', { lastDay: '2027-01-31' });
    await hr.postVerb('/employees', farid, 'exit', { lastDay: '2027-01-31' });
    await hr.post('/settlements', { employeeId: farid.id });
    run = await computeMonth(hr, '2027-01');
});

test.each([
    ['largeSwing', ['Asha Rao', 'Bala Iyer']],
    ['highDeductions', ['Bala Iyer']],
    ['pendingLeave', ['Meera Nair']],
    ['unsettledLeaver', ['Esha Jain']],
    ['bankChanged', ['Chitra Das']],
    ['sharedAccount', ['Asha Rao', 'Dev Shah']],
])('%s is worth a look, and opens the lines of %j', async (code, expectedNames) => {
    const lines = await hr.listAll(`/payroll-runs/${run.id}/lines`, { review: code });
    expect(run.reviewItems).toContainEqual(
        expect.objectContaining({ code, count: expectedNames.length }),
    );
    expect(lines.map((line) => line.employeeName)).toEqual(expectedNames);
});
