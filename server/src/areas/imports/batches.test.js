// A sheet is planned and saved 250 rows at a time, so each of these sheets spans three batches.
import { beforeEach, expect, test } from 'vitest';
import {
    commitImport,
    EMPLOYEE_HEADINGS,
    listErrorCells,
    previewImport,
} from '../../../../test/support/imports.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const CODES = Array.from({ length: 501 }, (_, index) => `E${index}`);

const server = setUpTestServer();
let company;
let hr;

function createEmployeeSheet(codes) {
    const rows = codes.map((code) => `${code},Person ${code},Sales,05/04/2021,480000,20000`);
    return [EMPLOYEE_HEADINGS, ...rows];
}

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

test('a code in the first and the last batch is named on both rows', async () => {
    const preview = await previewImport(hr, 'employees', createEmployeeSheet([...CODES, 'E0']));

    expect(listErrorCells(preview)).toEqual([
        [2, 'Emp Code'],
        [503, 'Emp Code'],
    ]);
});

test('a conflict in the last batch rolls back the earlier batches', async () => {
    const preview = await previewImport(hr, 'employees', createEmployeeSheet(CODES));
    await company.addEmployee({ code: 'E500' });

    await expect(hr.postVerb('/imports', preview, 'commit')).rejects.toMatchObject({
        code: 'preview_outdated',
    });
    expect(await hr.listAll('/employees')).toMatchObject([{ code: 'E500' }]);
});

test('a blank HRA keeps that of the same person’s revision in an earlier batch', async () => {
    await commitImport(hr, 'employees', createEmployeeSheet(CODES));
    const [{ id }] = await hr.listAll('/employees', { code: 'E0' });

    await commitImport(hr, 'salaries', [
        'Code,WEF,CTC,Basic,HRA',
        ...CODES.map((code) => `${code},01/04/2025,600000,25000,12000`),
        'E0,01/04/2026,720000,30000,',
    ]);

    const [latestSalary] = await hr.listAll(`/employees/${id}/salaries`);
    expect(latestSalary).toMatchObject({ effectiveFrom: '2026-04-01', hraMonthly: 12_000 });
});

test('an older revision may not change the HRA that a blank cell above it has taken', async () => {
    await commitImport(hr, 'employees', createEmployeeSheet(CODES));

    const preview = await previewImport(hr, 'salaries', [
        'Code,WEF,CTC,Basic,HRA',
        ...CODES.map((code) => `${code},01/04/2026,720000,30000,`),
        'E0,01/04/2025,600000,25000,12000',
    ]);

    expect(preview.errors).toMatchObject([
        { row: 503, column: 'HRA', message: expect.stringContaining('Row 2 is a later revision') },
    ]);
});
