// Over random companies, every file is read back and compared with the run's lines.
import { sumBy } from '@mohar/core/collections.js';
import { toPaise } from '@mohar/core/money.js';
import { parse as parseCsv } from 'csv-parse/sync';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import {
    readEcr,
    readJournalEntries,
    readXls,
    readXlsx,
} from '../../../../test/support/file-readers.js';
import { computeMonth, editLine, lockMonth, toSalary } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
const PREVIOUS_MONTH = '2026-08';
const MONTH = '2026-09';

const personArbitrary = fc.record({
    name: fc.constantFrom('Asha Rao', '=1+1', 'Rao, "Anu"', 'A#~#B', 'लक्ष्मी देवी'),
    state: fc.constantFrom('KA', 'MH', 'TS', 'WB', 'DL', 'TN', 'BR'),
    gross: fc.oneof(
        fc.integer({ min: 9_000, max: 24_000 }),
        fc.integer({ min: 24_000, max: 600_000 }),
    ),
    birthDate: fc.constantFrom('1990-06-15', '1967-06-15'),
    isPfMember: fc.constantFrom(true, true, true, false),
    event: fc.constantFrom(
        'none',
        'joins',
        'leaves',
        'lateRaise',
        'loan',
        'held',
        'released',
        'oneOffs',
    ),
});
const companyArbitrary = fc.array(fc.noBias(personArbitrary), { minLength: 10, maxLength: 16 });

async function lockRandomRun(people) {
    server.clock.setTime('2026-08-20T05:00:00Z');
    const company = await server.createCompany();
    const { hr } = company;
    const leader = await company.addUser('leader');
    const employees = [];
    for (const { gross, event, ...person } of people) {
        const joinDate = event === 'joins' ? `${MONTH}-18` : '2024-04-01';
        const employee = await company.addEmployee({
            ...person,
            joinDate,
            ...toSalary(gross, Math.round(gross / 2)),
        });
        employees.push({ ...employee, gross, event });
    }
    async function applyEvent(name, apply) {
        for (const employee of employees.filter(({ event }) => event === name)) {
            await apply(employee);
        }
    }
    const previousRun = await computeMonth(hr, PREVIOUS_MONTH);
    await applyEvent('released', (employee) => editLine(hr, previousRun, employee, { held: true }));
    await lockMonth(hr, PREVIOUS_MONTH, leader);
    server.clock.setTime('2026-09-28T05:00:00Z');
    await applyEvent('leaves', (employee) =>
        hr.postVerb('/employees', employee, 'exit', { lastDay: `${MONTH}-20` }),
    );
    await applyEvent('lateRaise', ({ id, gross }) =>
        hr.post(`/employees/${id}/salaries`, {
            effectiveFrom: `${PREVIOUS_MONTH}-01`,
            ...toSalary(gross + 701, Math.round(gross / 2) + 350),
        }),
    );
    await applyEvent('loan', async ({ id }) => {
        const loan = await hr.post('/loans', {
            employeeId: id,
            principal: 12_000,
            ratePct: 12,
            tenureMonths: 12,
        });
        await hr.postVerb('/loans', await hr.postVerb('/loans', loan, 'approve'), 'disburse', {
            firstEmiMonth: MONTH,
        });
    });
    const run = await computeMonth(hr, MONTH);
    const adjustments = [
        { kind: 'earning', amount: 1_234, reason: 'Bonus' },
        { kind: 'deduction', amount: 99.5, reason: 'Canteen' },
    ];
    await applyEvent('oneOffs', (employee) => editLine(hr, run, employee, { adjustments }));
    await applyEvent('held', (employee) => editLine(hr, run, employee, { held: true }));
    await lockMonth(hr, MONTH, leader);
    return { hr, run };
}

describe.each(
    fc.sample(companyArbitrary, { seed: 2027, numRuns: 4 }).map((people) => ({ people })),
)('random company %#', ({ people }) => {
    let hr;
    let run;
    let lines;
    let filings;

    beforeAll(async () => {
        ({ hr, run } = await lockRandomRun(people));
        lines = await hr.listAll(`/payroll-runs/${run.id}/lines`);
        filings = await hr.listAll('/filings', { period: MONTH });
    });

    const sumLines = (field) => sumBy(lines, (line) => line[field]);
    const findFiling = (kind) => filings.find((filing) => filing.kind === kind);
    const getFilingFile = (filing) => hr.get(`/filings/${filing.id}/file`);
    const getRunFile = (name) => hr.get(`/payroll-runs/${run.id}/files/${name}`);

    test('the ECR’s shares equal the lines’, and with EDLI and the admin charge the PF filing', async () => {
        const rows = readEcr(await getFilingFile(findFiling('PF')));
        const sumField = (index) => sumBy(rows, (fields) => Number(fields[index]));
        const charges =
            Math.round(sumField(5) / 200) + Math.max(500, Math.round(sumField(3) / 200));
        expect([sumField(6), sumField(7) + sumField(8)]).toEqual([
            sumLines('pfEmp'),
            sumLines('pfEr'),
        ]);
        expect(sumField(6) + sumField(7) + sumField(8) + charges).toBe(findFiling('PF').amount);
    });

    test('the ESI sheet’s wages give the ESI filing', async () => {
        const contribution = sumBy(
            readXls(await getFilingFile(findFiling('ESI'))),
            ([, , days, wages]) =>
                (wages <= 176 * days ? 0 : Math.ceil((wages * 75) / 10_000)) +
                Math.ceil((wages * 325) / 10_000),
        );
        expect(contribution).toBe(findFiling('ESI').amount);
    });

    test('each PT statement equals its filing, and together they equal the lines', async () => {
        const ptFilings = filings.filter(({ kind }) => kind === 'PT');
        for (const filing of ptFilings) {
            const sheets = await readXlsx(await getFilingFile(filing));
            expect(sumBy(sheets['By slab'], (row) => row.People * row['Tax for each'])).toBe(
                filing.amount,
            );
        }
        expect(sumBy(ptFilings, (filing) => filing.amount)).toBe(sumLines('pt'));
    });

    test('the TDS sheet and the TDS filing equal the lines', async () => {
        const { Deductees } = await readXlsx(await getFilingFile(findFiling('TDS')));
        const sheetTotal = sumBy(Deductees, (row) => row['Income tax'] + row.Surcharge + row.Cess);
        expect([sheetTotal, findFiling('TDS').amount]).toEqual([sumLines('tds'), sumLines('tds')]);
    });

    test('the bank file equals what is payable now', async () => {
        const rows = parseCsv(await getRunFile('bank'), { columns: true });
        const expectedTotal = sumBy(lines, (line) => (line.held ? 0 : line.net + line.heldBefore));
        expect(sumBy(rows, (row) => Number(row.Amount))).toBe(expectedTotal);
    });

    test('the register has every name as typed, and the run’s total', async () => {
        const rows = (await readXlsx(await getRunFile('register')))['September 2026'];
        expect(rows.map((row) => [row.Name, row['Net pay']])).toEqual([
            ...lines.map((line) => [line.employeeName, line.net]),
            ['Total', sumLines('net')],
        ]);
    });

    test('the register leads from net pay to what is payable now', async () => {
        const total = (await readXlsx(await getRunFile('register')))['September 2026'].at(-1);
        expect(
            total['Net pay'] +
                total['Held from earlier'] -
                total['Paid in settlement'] -
                total['On hold'],
        ).toBe(total['Payable now']);
    });

    test('the journal balances, and owes the PF filing', async () => {
        const entries = readJournalEntries(await getRunFile('journal'));
        expect(sumBy(entries, (entry) => toPaise(entry.AMOUNT))).toBe(0);
        expect(entries).toContainEqual({
            LEDGERNAME: 'PF Payable',
            ISDEEMEDPOSITIVE: 'No',
            AMOUNT: findFiling('PF').amount,
        });
    });
});
