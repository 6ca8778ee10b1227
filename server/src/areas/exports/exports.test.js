import { EXPORT_LIST_TITLES } from '@mohar/core/exports.js';
import { parse as parseCsv } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSampleCompany } from '../../../../dev/sample/index.js';
import { readXlsx } from '../../../../test/support/file-readers.js';
import { previewImport } from '../../../../test/support/imports.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { EXCLUDED_TABLES, EXPORTED_FILE_TYPES, EXPORTED_TABLES } from './tables.js';

const SAMPLE_TIMEOUT_MS = 180_000;

const server = setUpTestServer({ hasOwnDatabase: true });
let sample;

beforeAll(async () => {
    sample = await createSampleCompany(server, ['employees', 'leave', 'documents', 'harassment']);
}, SAMPLE_TIMEOUT_MS);

test('every table is either exported or deliberately excluded', async () => {
    const { rows } = await server.db.raw(
        "select tablename from pg_tables where schemaname = 'public'",
    );

    expect([...EXPORTED_TABLES, ...Object.values(EXCLUDED_TABLES).flat()].sort()).toEqual(
        rows.map(({ tablename }) => tablename).sort(),
    );
});

test('every kind of file is exported, except harassment evidence', () => {
    const fileTypes = server.services.areas.flatMap((area) => Object.keys(area.fileReaders ?? {}));

    expect(fileTypes.filter((type) => !EXPORTED_FILE_TYPES.includes(type))).toEqual([
        'harassmentCase',
    ]);
});

describe('a list', () => {
    test('shows names and rupees', async () => {
        const company = await server.createCompany();
        await company.addEmployee({ code: '007', bankAccount: '000123456789' });

        const { Employees: rows } = await readXlsx(await company.hr.get('/exports/employees'));

        expect(rows).toMatchObject([
            {
                'Employee code': '007',
                Department: 'Sales',
                'Work state': 'Karnataka',
                'CTC a year': 480_000,
                'Bank account': '000123456789',
            },
        ]);
    });

    test.each([
        ['employees', 'xlsx'],
        ['employees', 'csv'],
        ['salaries', 'xlsx'],
        ['leaveBalances', 'csv'],
        ['holidays', 'csv'],
    ])('of %s as %s imports again with no change', async (kind, format) => {
        const preview = await previewImport(
            sample.hr,
            kind,
            await sample.hr.get(`/exports/${kind}`, { format }),
        );

        expect(preview).toMatchObject({
            errors: [],
            changed: [],
            unchangedCount: preview.rowCount,
        });
    });

    test('is logged', async () => {
        await sample.hr.get('/exports/payslips', { month: '2026-12' });

        const { items } = await sample.hr.get('/audit-log', { entity: 'export' });
        expect(items[0].summary).toBe('exported the list “Payslips”');
    });
});

describe('the whole company', () => {
    let entries;
    const readRows = (path) => parseCsv(Buffer.from(entries[path]), { bom: true, columns: true });

    beforeAll(async () => {
        entries = unzipSync(await sample.hr.get('/company/export'));
    });

    test('has every list, with no id in place of a name', () => {
        const { documents, ...titles } = EXPORT_LIST_TITLES;
        const cells = Object.values(titles).flatMap((title) =>
            readRows(`lists/${title}.csv`).flatMap(Object.values),
        );

        expect(
            cells.filter((text) => /^([\da-f-]{36}|NaN|undefined|\[object.*)$/.test(text)),
        ).toEqual([]);
    });

    test('has each of its own employees and no others', async () => {
        const employees = await sample.hr.listAll('/employees');

        expect(readRows('records/employees.csv').map(({ id }) => id)).toEqual(
            employees.map(({ id }) => id).sort(),
        );
    });

    test('has a document byte for byte', async () => {
        const [{ fileKey }] = await sample.hr.listAll('/documents', { q: 'Employee handbook' });

        expect(Buffer.from(entries[`files/${fileKey}.pdf`])).toEqual(
            await sample.hr.get(`/files/${fileKey}`),
        );
    });

    test('has no trace of a harassment case', async () => {
        const cases = await server.db('harassmentCases').select('id');
        const text = Buffer.concat(Object.values(entries)).toString();

        expect(cases).not.toEqual([]);
        expect(
            [...cases.map(({ id }) => id), ',restricted,', 'ciphertext', 'is_referred'].filter(
                (marker) => text.includes(marker),
            ),
        ).toEqual([]);
    });

    test('is logged', async () => {
        const { items } = await sample.hr.get('/audit-log', { entity: 'export' });

        expect(items[0].summary).toBe('exported the whole company, with its files');
    });
});
