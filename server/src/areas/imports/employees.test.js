import { beforeEach, describe, expect, test } from 'vitest';
import { verifyAuditChain } from '#platform/audit/verify.js';
import {
    commitImport,
    EMPLOYEE_HEADINGS,
    getEmployeeByCode,
    listErrorCells,
    previewImport,
} from '../../../../test/support/imports.js';
import {
    approveMonth,
    computeMonth,
    getLine,
    lockMonth,
} from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

const createRow = (code, extraCells = '') =>
    `${code},Person ${code},Sales,05/04/2021,480000,20000${extraCells}`;
const previewSheet = (lines) => previewImport(hr, 'employees', lines);
const commitSheet = (lines) => commitImport(hr, 'employees', lines);

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

describe('adding people', () => {
    test('a preview saves nothing', async () => {
        const preview = await previewSheet([EMPLOYEE_HEADINGS, createRow('A1')]);

        expect(preview).toMatchObject({ status: 'preview', addedCount: 1, errors: [] });
        expect(await hr.listAll('/employees')).toEqual([]);
        expect(await hr.listAll('/departments')).toEqual([]);
    });

    test('a wrong value that several rows repeat is named on each of them', async () => {
        const preview = await previewSheet([
            `${EMPLOYEE_HEADINGS},State`,
            createRow('A1', ',Atlantis'),
            createRow('A2', ',Kerala'),
            createRow('A3', ',Atlantis'),
        ]);

        expect(listErrorCells(preview)).toEqual([
            [2, 'State'],
            [4, 'State'],
        ]);
    });

    test('a department that is first named 600 rows down gets its people', async () => {
        const others = Array.from({ length: 600 }, (_, index) => createRow(`E${index}`));
        const lateRow = createRow('Z9').replace('Sales', 'Legal');

        await commitSheet([EMPLOYEE_HEADINGS, ...others, lateRow]);

        expect((await getEmployeeByCode(hr, 'Z9')).departmentName).toBe('Legal');
    });

    test('the planner statistics include a company that has imported 1,000 people', async () => {
        const rows = Array.from({ length: 1_000 }, (_, index) => createRow(`E${index}`));
        const getCommonCompanyIds = () =>
            server
                .db('pgStats')
                .where({ tablename: 'salaries', attname: 'company_id' })
                .first(server.db.raw('most_common_vals::text as ids'));

        await commitSheet([EMPLOYEE_HEADINGS, ...rows]);

        await expect
            .poll(getCommonCompanyIds, { timeout: 20_000 })
            .toEqual({ ids: expect.stringContaining(company.id) });
    });

    test('a row becomes an active employee whose allowance fills the CTC', async () => {
        const { status } = await commitSheet([EMPLOYEE_HEADINGS, createRow('A1')]);

        expect(status).toBe('committed');
        expect(await getEmployeeByCode(hr, 'A1')).toMatchObject({
            status: 'active',
            departmentName: 'Sales',
            joinDate: '2021-04-05',
            state: 'KA',
            basicMonthly: 20_000,
            allowanceMonthly: 20_000,
        });
    });

    test('leading zeros reach the bank file', async () => {
        await commitSheet([
            `${EMPLOYEE_HEADINGS},A/c No,IFSC Code,PAN No`,
            createRow('007', ',000123456789,hdfc0001234,ABCPN1234K'),
        ]);
        const run = await approveMonth(hr, '2027-01');

        const cells = (await hr.get(`/payroll-runs/${run.id}/files/bank`))
            .toString()
            .split(/[",\r\n]+/);

        expect(cells).toEqual(expect.arrayContaining(['007', '000123456789']));
    });

    test('the preview names the departments and offices that it will create', async () => {
        const { notes } = await previewSheet([
            `${EMPLOYEE_HEADINGS},Location`,
            createRow('A1', ',Pune'),
        ]);

        expect(notes).toContain('Adds 1 department: Sales.');
        expect(notes).toContain('Adds 1 office: Pune (Maharashtra).');
    });

    test('someone takes the state of their office', async () => {
        await commitSheet([`${EMPLOYEE_HEADINGS},Location`, createRow('A1', ',Pune')]);

        expect(await getEmployeeByCode(hr, 'A1')).toMatchObject({
            officeName: 'Pune',
            state: 'MH',
        });
    });

    test('a new office takes the state of its city, not that of a remote worker', async () => {
        await commitSheet([`${EMPLOYEE_HEADINGS},Location,State`, createRow('A1', ',Pune,Kerala')]);

        expect(await hr.listAll('/offices')).toMatchObject([{ name: 'Pune', state: 'MH' }]);
    });

    test('DA is added to basic, and conveyance to the special allowance', async () => {
        await commitSheet([
            `${EMPLOYEE_HEADINGS},DA,Special Allowance,Conveyance`,
            createRow('A1', ',2500,10000,1600'),
        ]);

        expect(await getEmployeeByCode(hr, 'A1')).toMatchObject({
            basicMonthly: 22_500,
            allowanceMonthly: 11_600,
        });
    });

    test('a row with only a serial number is skipped and named', async () => {
        const preview = await previewSheet([
            `S.No,${EMPLOYEE_HEADINGS}`,
            `1,${createRow('A1')}`,
            '2',
        ]);

        expect(preview).toMatchObject({ addedCount: 1, skippedCount: 1, errorCount: 0 });
        expect(preview.notes).toContain('Left out, with nothing in a matched column: row 3.');
    });

    test('placeholders for a missing number or date are blanks', async () => {
        await commitSheet([
            `${EMPLOYEE_HEADINGS},A/c No,PAN,E.S.I. No,LWD`,
            createRow('A1', ',Cheque,Applied for,0,00/01/1900'),
        ]);

        expect(await getEmployeeByCode(hr, 'A1')).toMatchObject({
            bankAccount: null,
            pan: null,
            esicNo: null,
            lastDay: null,
        });
    });

    test('a manager is found by name and code, in either order', async () => {
        await commitSheet([
            `${EMPLOYEE_HEADINGS},Reporting Manager`,
            createRow('A1', ',M-1 - Person M-1'),
            createRow('A2', ',Mr. Person M-1 [M-1]'),
            createRow('M-1', ',Self'),
        ]);
        const { id: managerId } = await getEmployeeByCode(hr, 'M-1');

        expect(await hr.listAll('/employees', { managerId })).toMatchObject([
            { code: 'A1' },
            { code: 'A2' },
        ]);
    });

    test('a last working day makes someone a leaver', async () => {
        await commitSheet([`${EMPLOYEE_HEADINGS},LWD`, createRow('A1', ',30/06/2026')]);

        expect(await getEmployeeByCode(hr, 'A1')).toMatchObject({
            status: 'exited',
            lastDay: '2026-06-30',
        });
    });

    test('an imported employee has the record and the history of a typed one', async () => {
        const { id: departmentId } = await company.getDefaultDepartment();
        const values = {
            name: 'Person A1',
            departmentId,
            joinDate: '2021-04-05',
            ctcAnnual: 480_000,
            basicMonthly: 20_000,
        };
        async function readEmployee({ id, createdAt, updatedAt, ...record }) {
            const entries = await hr.listAll('/audit-log', { employeeId: id });
            return {
                record,
                history: entries.map(({ summary, changes }) => [summary, new Set(changes)]),
            };
        }
        const typed = await hr.post('/employees', { ...values, code: 'A1', status: 'draft' });
        const expected = await readEmployee(typed);
        await hr.delete(`/employees/${typed.id}`);

        await commitSheet([`${EMPLOYEE_HEADINGS},Status`, createRow('A1', ',Draft')]);

        expect(await readEmployee(await getEmployeeByCode(hr, 'A1'))).toEqual(expected);
    });
});

describe('managers', () => {
    const HEADINGS = `${EMPLOYEE_HEADINGS},Reporting Manager`;

    test('a manager may be listed 600 rows below their report, and the log still verifies', async () => {
        const others = Array.from({ length: 600 }, (_, index) => createRow(`E${index}`));

        await commitSheet([HEADINGS, createRow('A1', ',person z9'), ...others, createRow('Z9')]);

        expect((await getEmployeeByCode(hr, 'A1')).managerName).toBe('Person Z9');
        expect((await company.runAsSystem(verifyAuditChain)).isIntact).toBe(true);
    });

    test('a name that two people share is refused', async () => {
        await company.addEmployee({ name: 'Asha Rao' });
        await company.addEmployee({ name: 'Asha Rao' });

        const { errors } = await previewSheet([HEADINGS, createRow('A1', ',Asha Rao')]);

        expect(errors[0].message).toContain('fits more than one person');
    });

    test('a loop through a stored employee is named in the preview', async () => {
        const senior = await company.addEmployee({ code: 'S1' });
        await company.addEmployee({ code: 'J1', managerId: senior.id });

        expect(listErrorCells(await previewSheet(['Code,Manager', 'S1,J1']))).toEqual([
            [2, 'Manager'],
        ]);
    });
});

describe('problems', () => {
    test('an impossible date is named by row and column, and nothing is imported', async () => {
        const lines = [
            EMPLOYEE_HEADINGS,
            ...Array.from({ length: 49 }, (_, index) => createRow(`E${index}`)),
        ];
        lines[39] = lines[39].replace('05/04/2021', '31/02/2021');

        const preview = await previewSheet(lines);

        expect(listErrorCells(preview)).toEqual([[40, 'DOJ']]);
        await expect(hr.postVerb('/imports', preview, 'commit')).rejects.toMatchObject({
            status: 422,
        });
        expect(await hr.listAll('/employees')).toEqual([]);
    });

    test('a code on two rows names both', async () => {
        const preview = await previewSheet([
            EMPLOYEE_HEADINGS,
            ...['A1', 'B1', 'a1'].map((code) => createRow(code)),
        ]);

        expect(listErrorCells(preview)).toEqual([
            [2, 'Emp Code'],
            [4, 'Emp Code'],
        ]);
    });

    test.each([
        ['an account number in scientific notation', 'Code,A/c No', '007,1.23457E+15', 'A/c No'],
        ['an account number that lost its zeros', 'Code,A/c No', '007,123456789', 'A/c No'],
        ['a code that lost its zeros', EMPLOYEE_HEADINGS, createRow('7'), 'Emp Code'],
        ['a code that gained a zero', EMPLOYEE_HEADINGS, createRow('0007'), 'Emp Code'],
        ['a DA beside a blank basic', 'Code,Basic,DA', '007,,2000', 'DA'],
        ['one allowance in place of all', 'Code,Special allowance,LTA', '007,,1600', 'LTA'],
        [
            'a yearly LTA taken as monthly',
            'Code,CTC,Allowance,LTA',
            '007,480000,18000,24000',
            'CTC',
        ],
        ['half of a changed name', 'Code,First name,Last name', '007,Mira,', 'Last name'],
        [
            'an exit of someone stored',
            'Code,Last working day',
            '007,31/12/2026',
            'Last working day',
        ],
        ['a monthly figure under CTC', 'Code,CTC,Special allowance', '007,40000,20000', 'CTC'],
        ['parts that miss the gross', 'Code,Special allowance,Gross', '007,15000,40000', 'Gross'],
        ['an unquoted comma', 'Code,CTC', '007,4,80,000', null],
    ])('%s is refused', async (_, headings, row, column) => {
        await company.addEmployee({ code: '007', bankAccount: '000123456789' });

        expect(listErrorCells(await previewSheet([headings, row]))).toEqual([[2, column]]);
    });
});

describe('changing people', () => {
    test('a file of codes and IFSCs changes only IFSCs', async () => {
        const { version, updatedAt, ...before } = await company.addEmployee({ code: 'A1' });

        const preview = await previewSheet(['Code,IFSC', 'a1,SBIN0000813']);
        await hr.postVerb('/imports', preview, 'commit');

        expect(preview.changed[0].changes).toEqual([
            { label: 'IFSC', before: 'HDFC0001234', after: 'SBIN0000813' },
        ]);
        expect(await getEmployeeByCode(hr, 'A1')).toMatchObject({
            ...before,
            ifsc: 'SBIN0000813',
            version: version + 1,
        });
    });

    test('a blank cell erases nothing', async () => {
        const before = await company.addEmployee({ code: 'A1' });

        await commitSheet([`${EMPLOYEE_HEADINGS},PAN,Email`, 'A1,,,,,,,N/A']);

        expect(await getEmployeeByCode(hr, 'A1')).toEqual(before);
    });

    test('a blank last name erases nothing', async () => {
        await company.addEmployee({ code: 'A1', name: 'Meera Nair' });

        await commitSheet(['Code,First name,Last name', 'A1,Meera,']);

        expect((await getEmployeeByCode(hr, 'A1')).name).toBe('Meera Nair');
    });

    test('the same file twice changes nothing', async () => {
        const lines = [
            `${EMPLOYEE_HEADINGS},Manager,Office`,
            createRow('A1', ',B1,Pune'),
            createRow('B1'),
        ];
        await commitSheet(lines);

        expect(await commitSheet(lines)).toMatchObject({
            addedCount: 0,
            changedCount: 0,
            unchangedCount: 2,
        });
    });

    test('an undated salary starts after the last locked run, without arrears', async () => {
        const employee = await company.addEmployee({ code: 'A1' });
        await lockMonth(hr, '2026-12');

        await commitSheet(['Code,Annual CTC', 'A1,600000']);

        const line = await getLine(hr, await computeMonth(hr, '2027-01'), employee);
        expect(line).toMatchObject({ gross: 50_000, arrears: 0 });
    });

    test('a new join date moves the first salary', async () => {
        const { id } = await company.addEmployee({ code: 'A1' });

        await commitSheet(['Code,DOJ,Annual CTC', 'A1,01/06/2024,600000']);

        expect(await hr.listAll(`/employees/${id}/salaries`)).toMatchObject([
            { effectiveFrom: '2024-06-01', ctcAnnual: 600_000 },
        ]);
    });

    test('a transferred manager’s access follows them', async () => {
        const { id: employeeId } = await company.addEmployee({ code: 'A1' });
        await company.addEmployee({ code: 'B1' });
        const manager = await company.addUser('manager', { employeeId });

        await commitSheet(['Code,Department', 'A1,Design']);

        expect((await manager.listAll('/employees')).map(({ code }) => code)).toEqual(['A1']);
    });

    test('a record edited since the preview stops the whole commit', async () => {
        const { id, version } = await company.addEmployee({ code: 'A1' });
        await company.addEmployee({ code: 'B1' });
        const preview = await previewSheet(['Code,IFSC', 'B1,SBIN0000813', 'A1,SBIN0000813']);
        await hr.patch(`/employees/${id}`, { version, ifsc: 'ICIC0000001' });

        await expect(hr.postVerb('/imports', preview, 'commit')).rejects.toMatchObject({
            code: 'preview_outdated',
        });
        expect((await getEmployeeByCode(hr, 'B1')).ifsc).toBe('HDFC0001234');
    });
});
