import { gzipSync } from 'node:zlib';
import { utils, write as writeWorkbook } from '@e965/xlsx';
import ExcelJS from 'exceljs';
import { beforeEach, describe, expect, test } from 'vitest';
import {
    commitImport,
    EMPLOYEE_HEADINGS,
    getEmployeeByCode,
    listErrorCells,
    previewImport,
} from '../../../../test/support/imports.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const HEADINGS = [...EMPLOYEE_HEADINGS.split(','), 'A/c No'];
const CELLS = ['007', 'René D’Souza', 'Sales', '05/04/2021', '480000', '20000', '000123456789'];
const EXPECTED = {
    code: '007',
    name: 'René D’Souza',
    joinDate: '2021-04-05',
    ctcAnnual: 480_000,
    bankAccount: '000123456789',
};

const server = setUpTestServer();
let company;
let hr;

const formatText = (delimiter = ',') =>
    [HEADINGS, CELLS].map((cells) => cells.join(delimiter)).join('\r\n');
const previewSheet = (content = Buffer.from(formatText())) =>
    previewImport(hr, 'employees', content);

async function createWorkbook(cells, numberFormats = {}) {
    const workbook = new ExcelJS.Workbook();
    workbook.addWorksheet('Cover').addRow(['Staff list']);
    const sheet = workbook.addWorksheet('Staff');
    sheet.addRows([['Kaveri Looms'], [], HEADINGS, cells]);
    Object.entries(numberFormats).forEach(([address, numFmt]) =>
        Object.assign(sheet.getCell(address), { numFmt }),
    );
    return Buffer.from(await workbook.xlsx.writeBuffer());
}

function writeSheetAs(bookType) {
    const workbook = utils.book_new(utils.aoa_to_sheet([HEADINGS, CELLS]));
    return writeWorkbook(workbook, { type: 'buffer', bookType });
}

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

describe('files as people save them', () => {
    test.each([
        ['UTF-8 with a byte order mark', () => Buffer.from(`\uFEFF${formatText()}`)],
        ['UTF-16 with tabs', () => Buffer.from(`\uFEFF${formatText('\t')}`, 'utf16le')],
        ['Windows-1252', () => Buffer.from(formatText().replace('’', '\x92'), 'latin1')],
        [
            'semicolons under a title, with a total',
            () => Buffer.from(`Staff, by name, 2027\n\n${formatText(';')}\n;;;\nTotal;;;;480000`),
        ],
        [
            'headings on two rows',
            () => ['Code,Name,Dept,DOJ,Salary,,Bank', ',,,,CTC,Basic,A/c No', CELLS.join()],
        ],
        ['a title that begins like a GIF', () => ['GIFT City staff', formatText()]],
        ['Excel 97-2003', () => writeSheetAs('biff8')],
        [
            'a workbook with real dates and zero-padded numbers',
            () =>
                createWorkbook(
                    [
                        7,
                        CELLS[1],
                        'Sales',
                        new Date('2021-04-05'),
                        { formula: 'F4*24', result: 480_000 },
                        20_000,
                        123_456_789,
                    ],
                    { A4: '000', G4: '000000000000' },
                ),
        ],
    ])('%s reads like a clean file', async (_, createBytes) => {
        await commitImport(hr, 'employees', await createBytes());

        expect(await getEmployeeByCode(hr, '007')).toMatchObject(EXPECTED);
    });

    test('a code keeps the prefix that its number format shows', async () => {
        await commitImport(
            hr,
            'employees',
            await createWorkbook([7, ...CELLS.slice(1)], { A4: '"EMP"-000' }),
        );

        expect(await hr.listAll('/employees')).toMatchObject([{ code: 'EMP-007' }]);
    });

    test('a formula that was saved without its result is not read as a blank', async () => {
        const bytes = await createWorkbook([...CELLS.slice(0, -1), { formula: 'A4' }]);

        expect(listErrorCells(await previewSheet(bytes))).toEqual([[4, 'A/c No']]);
    });

    test('a 16-digit account in a number cell is refused, since Excel keeps only 15', async () => {
        const bytes = await createWorkbook([...CELLS.slice(0, -1), 1_234_567_890_123_450]);

        expect(listErrorCells(await previewSheet(bytes))).toEqual([[4, 'A/c No']]);
    });
});

describe('refusals', () => {
    test.each([
        ['a PDF', () => Buffer.from('%PDF-1.7\n'), 415],
        [
            'a workbook that is cut short',
            async () => (await createWorkbook(CELLS)).subarray(0, 900),
            415,
        ],
        ['an OpenDocument sheet', () => writeSheetAs('ods'), 415],
        ['a web page', () => writeSheetAs('html'), 415],
        ['a compressed CSV', () => gzipSync(formatText()), 415],
        ['an empty file', () => Buffer.alloc(0), 422],
        ['an unclosed quotation mark', () => ['Code,Name', 'A1,"Meera', 'A2,Asha'], 422],
        ['more than 150,000 rows', () => Buffer.from(`Code${'\nA'.repeat(150_001)}`), 413],
    ])('%s is refused', async (_, createContent, status) => {
        await expect(previewSheet(await createContent())).rejects.toMatchObject({ status });
    });

    test('a workbook that declares a huge unpacked size is refused', async () => {
        const bytes = await createWorkbook(CELLS);
        // In the central directory, an entry's size stands 22 bytes before its name.
        const uncompressedSizeOffset = bytes.lastIndexOf('xl/worksheets/sheet2.xml') - 22;
        bytes.writeUInt32LE(2 ** 30, uncompressedSizeOffset);

        await expect(previewSheet(bytes)).rejects.toMatchObject({ status: 413 });
    });

    test('a workbook with one corrupt digit is refused', async () => {
        // SheetJS stores the parts uncompressed.
        const bytes = writeSheetAs('xlsx');
        bytes.write('9', bytes.indexOf('480000'));

        await expect(previewSheet(bytes)).rejects.toMatchObject({ status: 415 });
    });

    test('another company cannot read a preview', async () => {
        const { id } = await previewSheet();
        const other = await server.createCompany();

        await expect(other.hr.get(`/imports/${id}`)).rejects.toMatchObject({ status: 404 });
    });
});

describe('column matches', () => {
    const LINES = ['Token,Name,Dept,DOJ,CTC,Basic', 'A1,Meera,Sales,5-Apr-21,40000,20000'];

    test('the preview says which period it took', async () => {
        expect((await previewSheet(LINES)).notes).toContain(
            'Mohar took “CTC” as yearly and “Basic” as monthly.',
        );
    });

    test('HR’s own matches are committed', async () => {
        const { id, version } = await previewSheet(LINES);
        const mapping = ['code', 'name', 'department', 'joinDate', 'ctcMonthly', 'basicMonthly'];

        await hr.postVerb(
            '/imports',
            await hr.patch(`/imports/${id}`, { version, mapping }),
            'commit',
        );

        expect((await getEmployeeByCode(hr, 'A1')).ctcAnnual).toBe(480_000);
    });
});

describe('the uploaded sheet', () => {
    const selectRows = (table) => server.db(table).where({ companyId: company.id });

    test('is stored encrypted', async () => {
        await previewSheet();

        const rows = [...(await selectRows('imports')), ...(await selectRows('importBatches'))];

        expect(rows.map(({ ciphertext }) => ciphertext.includes('123456789'))).toEqual([
            false,
            false,
        ]);
    });

    test('is deleted at the commit', async () => {
        await hr.postVerb('/imports', await previewSheet(), 'commit');

        expect(await selectRows('importBatches')).toEqual([]);
    });

    test('is deleted when its preview is abandoned', async () => {
        await previewSheet();
        server.clock.setTime('2027-01-18T09:00:00Z');

        await company.runScheduledTasks();

        expect(await selectRows('importBatches')).toEqual([]);
    });
});

test.each([
    ['Staff%20list%20%E2%82%B9.csv', 'Staff list ₹.csv'],
    ['Hike 10%.csv', 'Hike 10%.csv'],
])('a file uploaded as %s is shown as %s', async (fileName, expected) => {
    const upload = { path: '/imports', fileName, kind: 'employees' };
    const preview = await hr.uploadFile(Buffer.from(formatText()), upload);
    expect(preview.fileName).toBe(expected);
});
