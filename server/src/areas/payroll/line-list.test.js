import { expect, test } from 'vitest';
import { addDraftNamesakes } from '../../../../test/support/namesakes.js';
import { computeMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();

test.each([0, 5_000])('a search takes its terms in any order, with %i namesakes', async (count) => {
    const company = await server.createCompany();
    await company.addEmployee({ name: 'Yusuf Mulla' });
    const employee = await company.addEmployee({ name: 'Yusuf Khan' });
    const run = await computeMonth(company.hr, '2026-06');
    await addDraftNamesakes(company, employee, count);
    const lines = await company.hr.listAll(`/payroll-runs/${run.id}/lines`, { q: 'khan yusuf' });
    expect(lines).toMatchObject([{ employeeId: employee.id }]);
});
