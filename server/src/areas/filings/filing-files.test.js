import { beforeEach, describe, expect, test } from 'vitest';
import { readEcr, readXls, readXlsx } from '../../../../test/support/file-readers.js';
import { lockMonth, toSalary } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

const getFiling = async (kind, month) => (await hr.listAll('/filings', { kind, month }))[0];

async function lockAndGetFilePath(kind, month = '2026-12') {
    await lockMonth(hr, month);
    return `/filings/${(await getFiling(kind, month)).id}/file`;
}

describe('the ECR', () => {
    test.each([
        ['1990-06-15', ['15000', '15000', '15000', '1800', '1250', '550']],
        ['1967-06-15', ['15000', '0', '15000', '1800', '0', '1800']],
    ])('splits the employer’s share for someone born on %s', async (birthDate, figures) => {
        await company.addEmployee({ name: 'Asha Rao', uan: '000900000001', birthDate });
        expect(readEcr(await hr.get(await lockAndGetFilePath('PF')))).toEqual([
            ['000900000001', 'Asha Rao', '40000', ...figures, '0', '0'],
        ]);
    });

    test('has a check that counts the people outside PF', async () => {
        await company.addEmployee();
        await company.addEmployee({ isPfMember: false });
        expect(await hr.get(`${await lockAndGetFilePath('PF')}/check`)).toMatchObject({
            personCount: 1,
            outsideCount: 1,
        });
    });

    test('keeps 11 fields when a name contains the separator', async () => {
        await company.addEmployee({ name: 'Asha#~#Rao' });
        const [fields] = readEcr(await hr.get(await lockAndGetFilePath('PF')));
        expect([fields.length, fields[1]]).toEqual([11, 'Asha Rao']);
    });
});

describe('a missing UAN', () => {
    let employee;
    let path;

    beforeEach(async () => {
        await company.addEmployee();
        employee = await company.addEmployee({ uan: null });
        path = await lockAndGetFilePath('PF');
    });

    test('stops the file, and names the person and the field', async () => {
        await expect(hr.get(path)).rejects.toMatchObject({
            status: 422,
            details: { problems: [{ employeeId: employee.id, field: 'uan' }] },
        });
    });

    test('can be mended after the lock', async () => {
        await hr.patch(`/employees/${employee.id}`, {
            version: employee.version,
            uan: '100900009999',
        });
        expect(readEcr(await hr.get(path)).map(([uan]) => uan)).toContain('100900009999');
    });

    test('is left out only on request, and the log says so', async () => {
        expect(readEcr(await hr.get(path, { omitInvalid: true }))).toHaveLength(1);
        expect(JSON.stringify((await hr.get('/audit-log')).items[0])).toContain(
            'leaving out 1 person',
        );
    });
});

test('October’s ESI sheet reports someone who has gone out of cover', async () => {
    const employee = await company.addEmployee({
        name: '=Asha',
        esicNo: '0100000001',
        ...toSalary(20_000),
    });
    await hr.post(`/employees/${employee.id}/salaries`, {
        effectiveFrom: '2026-07-01',
        ...toSalary(23_000),
    });
    await lockMonth(hr, '2026-09');
    expect(readXls(await hr.get(await lockAndGetFilePath('ESI', '2026-10')))).toEqual([
        ['0100000001', '=Asha', '0', '0', '4', '30/09/2026'],
    ]);
});

test('the ESI sheet reports an exit only if the previous sheet could not', async () => {
    const exitInNovember = (employee) =>
        hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-11-30' });
    await company.addEmployee();
    await exitInNovember(await company.addEmployee(toSalary(20_000)));
    const lateLeaver = await company.addEmployee(toSalary(20_000));
    await lockMonth(hr, '2026-11');
    await exitInNovember(lateLeaver);
    expect(readXls(await hr.get(await lockAndGetFilePath('ESI')))).toEqual([
        [lateLeaver.esicNo, lateLeaver.name, '0', '0', '2', '30/11/2026'],
    ]);
});

test('the PT statement counts heads by slab', async () => {
    for (const gross of [14_000, 18_000, 30_000, 50_000]) {
        await company.addEmployee({ state: 'TS', ...toSalary(gross) });
    }
    expect((await readXlsx(await hr.get(await lockAndGetFilePath('PT'))))['By slab']).toMatchObject(
        [
            { Slab: 'Up to ₹15,000', People: 1, Tax: 0 },
            { Slab: 'Above ₹15,000, up to ₹20,000', People: 1, Tax: 150 },
            { Slab: 'Above ₹20,000', People: 2, Tax: 400 },
        ],
    );
});

test('a half-yearly PT statement counts each person once, on the half-year’s pay', async () => {
    await company.addEmployee({ state: 'KL', ...toSalary(19_000) });
    await lockMonth(hr, '2026-07');
    expect(await readXlsx(await hr.get(await lockAndGetFilePath('PT', '2026-08')))).toMatchObject({
        People: [{ 'Slab judged on': 114_000, Tax: 1_000 }],
        Summary: expect.arrayContaining([{ Item: 'Period', Details: 'Apr to Sep 2026' }]),
    });
});

describe('the quarterly TDS statement', () => {
    let path;

    beforeEach(async () => {
        const employee = await company.addEmployee(toSalary(150_000));
        await hr.put(`/employees/${employee.id}/tax-years/2026-27`, {
            regime: 'new',
            opening: { salary: 900_000, tds: 75_400 },
        });
        await lockMonth(hr, '2026-10');
        path = `/filings/${(await getFiling('TDS_RETURN', '2026-12')).id}/file`;
    });

    test('waits for each month’s challan', async () => {
        const deposit = await getFiling('TDS', '2026-10');
        await expect(hr.get(path, { omitInvalid: true })).rejects.toMatchObject({
            details: { problems: [{ filingId: deposit.id }] },
        });
    });

    test('ties each deductee row to its challan', async () => {
        await hr.postVerb('/filings', await getFiling('TDS', '2026-10'), 'mark-filed', {
            reference: 'CIN 1',
            filedOn: '2026-11-06',
            bsrCode: '0510308',
            challanSerial: '417',
        });
        expect((await readXlsx(await hr.get(path))).Deductees).toMatchObject([
            {
                Section: '392',
                'Amount paid': 150_000,
                'Income tax': 12_084,
                Cess: 483,
                'BSR code': '0510308',
                'Date deposited': '06/11/2026',
                'Challan serial': '00417',
            },
        ]);
    });
});
