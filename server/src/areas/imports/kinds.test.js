import { IMPORT_KINDS } from '@mohar/core/imports/kinds.js';
import { beforeEach, expect, test } from 'vitest';
import { commitImport, listErrorCells, previewImport } from '../../../../test/support/imports.js';
import { computeMonth, getLine, lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const SHEETS = {
    salaries: ['Code,WEF,Revised CTC,Basic', 'A1,1-Dec-26,"6,00,000",25000'],
    leaveBalances: ['Code,Name,CL', 'A1,Meera,7.5'],
    taxOpenings: ['Code,YTD Gross,TDS Deducted', 'A1,360000,1200'],
    loans: ['Code,Loan Amount,Interest Rate,Tenure,Outstanding', 'A1,12000,0%,12,5000'],
    payItems: ['Code,Month,Type,Amount,Description', 'A1,Jan-27,Earning,"₹5,000",Bonus'],
    holidays: ['Date,Occasion', '26 January 2027,Republic Day'],
};

const server = setUpTestServer();
let hr;
let employee;

const commitSheet = (kind) => commitImport(hr, kind, SHEETS[kind]);
const computeJanuaryLine = async () => getLine(hr, await computeMonth(hr, '2027-01'), employee);

beforeEach(async () => {
    const company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee({ code: 'A1', name: 'Meera' });
    await hr.post('/leave-types', { name: 'Casual leave', annualQuota: 12, carryForwardMax: 0 });
});

test('a backdated revision raises arrears', async () => {
    await lockMonth(hr, '2026-12');

    await commitSheet('salaries');

    expect(await computeJanuaryLine()).toMatchObject({ arrears: 10_000, gross: 60_000 });
});

test.each([
    ['a column', SHEETS.leaveBalances],
    ['a row', ['Code,Leave type,Balance', 'A1,casual leave,7.5']],
    ['a closing figure', ['Code,Leave type,Opening balance,Closing', 'A1,CL,12,7.5']],
    ['a balance beside the quota', ['Code,Casual leave,CL Bal.', 'A1,12,7.5']],
    ['a group of columns', ['Code,CL,,SL,', ',Opening,Balance,Opening,Balance', 'A1,12,7.5,6,4']],
])('leave balances are read from %s for each type', async (_, lines) => {
    await commitImport(hr, 'leaveBalances', lines);

    expect(await hr.listAll(`/employees/${employee.id}/leave-balances`)).toMatchObject([
        { year: 2027, balance: 7.5 },
    ]);
});

test('a sheet with no matched balance is a problem, not up to date', async () => {
    const preview = await previewImport(hr, 'leaveBalances', ['Code,PL', 'A1,7.5']);

    expect(preview).toMatchObject({ errorCount: 1, unchangedCount: 0 });
});

test('earlier pay is the year to date, not the month beside it', async () => {
    await commitImport(hr, 'taxOpenings', [
        'Code,Salary,TDS,YTD Gross,YTD TDS',
        'A1,40000,150,360000,1200',
    ]);

    const { opening } = await hr.get(`/employees/${employee.id}/tax-years/2026-27`);
    expect(opening).toMatchObject({ salary: 360_000, tds: 1_200 });
});

test('earlier pay keeps the chosen regime', async () => {
    const path = `/employees/${employee.id}/tax-years/2026-27`;
    await hr.put(path, { regime: 'old' });

    await commitSheet('taxOpenings');

    expect(await hr.get(path)).toMatchObject({
        regime: 'old',
        opening: { salary: 360_000, tds: 1_200, isAssumed: false },
    });
});

test('a running loan is deducted in the next payroll', async () => {
    await commitSheet('loans');

    expect((await computeJanuaryLine()).loanEmi).toBe(1_000);
});

test('a loan is recognised again after an EMI has been paid', async () => {
    await commitSheet('loans');
    await lockMonth(hr, '2027-01');

    expect((await commitSheet('loans')).unchangedCount).toBe(1);
});

test('a corrected one-off amount replaces the first', async () => {
    await commitSheet('payItems');

    await commitImport(hr, 'payItems', [SHEETS.payItems[0], 'A1,Jan-27,Earning,6000,Bonus']);

    expect((await computeJanuaryLine()).gross).toBe(46_000);
});

test('one-off pay for a locked month is refused', async () => {
    await lockMonth(hr, '2027-01');

    expect(listErrorCells(await previewImport(hr, 'payItems', SHEETS.payItems))).toEqual([
        [2, 'Month'],
    ]);
});

test('a holiday shortens the leave that covers it', async () => {
    const [{ id: leaveTypeId }] = await hr.listAll('/leave-types');
    const { id } = await hr.post('/leave-requests', {
        employeeId: employee.id,
        leaveTypeId,
        from: '2027-01-25',
        to: '2027-01-27',
    });

    await commitSheet('holidays');

    expect((await hr.get(`/leave-requests/${id}`)).days).toBe(2);
});

test('a restricted holiday stays a working day', async () => {
    await commitImport(hr, 'holidays', [
        'Date,Holiday,Type',
        '26/01/2027,Republic Day,National',
        '14/01/2027,Pongal,Restricted',
    ]);

    expect(await hr.listAll('/holidays')).toMatchObject([{ name: 'Republic Day' }]);
});

test.each(Object.keys(SHEETS))('the same file of %s twice changes nothing', async (kind) => {
    await commitSheet(kind);

    expect(await commitSheet(kind)).toMatchObject({
        addedCount: 0,
        changedCount: 0,
        unchangedCount: 1,
    });
});

test.each([
    ['salaries', 'set Meera’s salary from 1 Dec 2026'],
    ['leaveBalances', 'set Meera’s Casual leave for 2027 to 7.5 days'],
    ['taxOpenings', 'set Meera’s tax details for 2026-27'],
    ['loans', 'added Meera’s running loan'],
    ['payItems', 'added the earning “Bonus” for Meera'],
])('imported %s appear in the employee’s history', async (kind, summary) => {
    await commitSheet(kind);

    const [latestEntry] = await hr.listAll('/audit-log', { employeeId: employee.id });
    expect(latestEntry.summary).toBe(summary);
});

test.each(Object.keys(IMPORT_KINDS))(
    'every heading of the template for %s is matched',
    async (kind) => {
        const template = await hr.get(`/import-templates/${kind}`, { format: 'csv' });

        const { columns } = await previewImport(
            hr,
            kind,
            Buffer.concat([template, Buffer.from('A1')]),
        );

        expect(columns.filter(({ field }) => !field)).toEqual([]);
    },
);
