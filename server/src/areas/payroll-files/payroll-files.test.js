import { parse as parseCsv } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { readJournalEntries, readPdfText } from '../../../../test/support/file-readers.js';
import {
    approveMonth,
    computeMonth,
    editLine,
    lockMonth,
    sendRunVerb,
    submitMonth,
    toSalary,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { splitIntoFontRuns } from './pdf/fonts.js';

const server = setUpTestServer();
const MONTH = '2026-12';
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

const getRunFile = (run, name) => hr.get(`/payroll-runs/${run.id}/files/${name}`);

async function editFileSettings(field, changes) {
    const settings = await hr.get('/payroll-file-settings');
    return hr.patch('/payroll-file-settings', {
        version: settings.version,
        [field]: { ...settings[field], ...changes },
    });
}

describe('the bank file', () => {
    test('is refused before approval', async () => {
        await company.addEmployee();
        await expect(getRunFile(await submitMonth(hr, MONTH), 'bank')).rejects.toMatchObject({
            status: 422,
        });
    });

    test('has the account as it stood at submit, with its leading zeros', async () => {
        const employee = await company.addEmployee({ code: '007', bankAccount: '000123456789' });
        const run = await submitMonth(hr, MONTH);
        await hr.patch(`/employees/${employee.id}`, {
            version: employee.version,
            bankAccount: '999999999',
        });
        await sendRunVerb(hr, run, 'approve');
        expect(parseCsv(await getRunFile(run, 'bank'), { columns: true })).toMatchObject([
            { 'Account number': '000123456789', 'Employee code': '007', Amount: '38000.00' },
        ]);
    });

    test('keeps a name with a formula and a comma as text, in the columns that HR arranged', async () => {
        await company.addEmployee({ name: '=Rao, Asha', bankAccount: '000123456789' });
        const columns = ['amount', 'text', 'name', 'account'].map((source) => ({
            source,
            heading: source,
            text: 'NEFT',
        }));
        await editFileSettings('bankLayout', { hasHeadingRow: false, columns });
        expect(parseCsv(await getRunFile(await approveMonth(hr, MONTH), 'bank'))).toEqual([
            ['38000.00', 'NEFT', "'=Rao, Asha", '000123456789'],
        ]);
    });

    test('cannot be arranged without the amount', async () => {
        await expect(
            editFileSettings('bankLayout', { columns: [{ source: 'account', heading: 'A/c' }] }),
        ).rejects.toMatchObject({ status: 422 });
    });

    test('names a held person as left out', async () => {
        const employee = await company.addEmployee();
        await editLine(hr, await computeMonth(hr, MONTH), employee, { held: true });
        expect(
            (await getRunFile(await approveMonth(hr, MONTH), 'bank/check')).problems,
        ).toMatchObject([
            { employeeId: employee.id, message: 'Not in the file: ₹38,000 is on hold' },
        ]);
    });
});

test('the journal debits the company’s own ledger name', async () => {
    await company.addEmployee();
    await editFileSettings('ledgerNames', { salaries: 'R&D; <Pay> &amp; Wages' });
    const [entry] = readJournalEntries(await getRunFile(await approveMonth(hr, MONTH), 'journal'));
    expect(entry).toEqual({
        LEDGERNAME: 'R&D; <Pay> &amp; Wages',
        ISDEEMEDPOSITIVE: 'Yes',
        AMOUNT: -40_000,
    });
});

describe('payslips', () => {
    const readPayslip = async (run, employee) =>
        readPdfText(await hr.get(`/payroll-runs/${run.id}/lines/${employee.id}/payslip`));

    test('show Indian grouping, the year to date and the net in words', async () => {
        const employee = await company.addEmployee({
            joinDate: '2026-11-01',
            ...toSalary(150_000),
        });
        await lockMonth(hr, '2026-11');
        const text = await readPayslip(await lockMonth(hr, MONTH), employee);
        expect(text).toContain('Gross pay ₹1,50,000 ₹3,00,000');
        expect(text).toContain('One Lakh Forty Eight Thousand Rupees Only');
    });

    test('list an earlier month’s bonus, so that the year to date adds up', async () => {
        const employee = await company.addEmployee({ joinDate: '2026-11-01' });
        await editLine(hr, await computeMonth(hr, '2026-11'), employee, {
            adjustments: [{ kind: 'earning', amount: 5_000, reason: 'Diwali bonus' }],
        });
        await lockMonth(hr, '2026-11');
        expect(await readPayslip(await computeMonth(hr, MONTH), employee)).toMatch(
            /Diwali bonus ₹0 ₹5,000\sGross pay ₹40,000 ₹85,000/,
        );
    });

    test('are marked as drafts before approval', async () => {
        const employee = await company.addEmployee();
        expect(await readPayslip(await computeMonth(hr, MONTH), employee)).toContain('Draft');
    });

    test('have a glyph for every letter of names in twelve Indian scripts', () => {
        const runs = splitIntoFontRuns(
            'लक्ष्मी শ্রেয়া પ્રિયા ਹਰਪ੍ਰੀਤ ಲಕ್ಷ್ಮಿ ശ്രീജ ପ୍ରିୟା லட்சுமி శ్రీనివాస్ ٹیپو بیگم ᱥᱚᱨᱮᱱ ꯇꯣꯝꯕ René ₹',
            'bold',
        );
        const glyphIds = runs.flatMap(({ font, text }) =>
            font.layout(text).glyphs.map(({ id }) => id),
        );
        expect(glyphIds).not.toContain(0);
    });

    test('of a whole run are made in the background, one file for each person', async () => {
        await company.addEmployee({ name: 'Asha Rao' });
        await company.addEmployee({ name: 'Bala Iyer' });
        const run = await lockMonth(hr, MONTH);
        await hr.post(`/payroll-runs/${run.id}/files/payslips`);
        await waitUntil(
            async () => (await getRunFile(run, '')).payslipArchive.status !== 'running',
        );
        const pdfs = Object.values(unzipSync(await getRunFile(run, 'payslips')));
        expect(await Promise.all(pdfs.map(readPdfText))).toEqual([
            expect.stringContaining('Asha Rao'),
            expect.stringContaining('Bala Iyer'),
        ]);
    });
});

describe('the yearly tax computation', () => {
    const getComputation = (employee) =>
        hr.get(`/employees/${employee.id}/tax-years/2026-27/computation`);

    test('shows the year’s tax and what is left of it', async () => {
        const employee = await company.addEmployee(toSalary(150_000));
        await hr.put(`/employees/${employee.id}/tax-years/2026-27`, {
            regime: 'new',
            opening: { salary: 900_000, tds: 75_400 },
        });
        await lockMonth(hr, '2026-10');
        expect(await readPdfText(await getComputation(employee))).toContain(
            '₹1,50,800 for the year, less ₹87,967',
        );
    });

    test('is refused while earlier figures are only assumed', async () => {
        const employee = await company.addEmployee(toSalary(150_000));
        await lockMonth(hr, MONTH);
        await expect(getComputation(employee)).rejects.toMatchObject({ code: 'opening_assumed' });
    });
});
