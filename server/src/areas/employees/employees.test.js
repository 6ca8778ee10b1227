import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

function editEmployee({ id, version }, changes) {
    return hr.patch(`/employees/${id}`, { version, ...changes });
}

function expectFieldError(pendingRequest, field) {
    return expect(pendingRequest).rejects.toMatchObject({
        status: 422,
        fields: { [field]: expect.any(String) },
    });
}

async function listSalaries({ id }) {
    const salaries = await hr.listAll(`/employees/${id}/salaries`);
    return salaries.map(({ effectiveFrom, grossMonthly }) => [effectiveFrom, grossMonthly]);
}

function addRaise({ id }, effectiveFrom) {
    return hr.post(`/employees/${id}/salaries`, {
        effectiveFrom,
        ctcAnnual: 600_000,
        basicMonthly: 25_000,
    });
}

async function createCompany() {
    company = await server.createCompany();
    hr = company.hr;
}

describe('reading', () => {
    let meera;
    let manager;

    beforeAll(async () => {
        await createCompany();
        meera = await company.addEmployee({
            name: 'Meera Nair',
            code: '007',
            pan: ' abcpk 1234 l',
            bankAccount: '000123456789',
        });
        await company.addEmployee({ name: 'Rahul Menon', status: 'draft' });
        await company.addEmployee({
            name: 'Farhan Nair',
            departmentId: (await company.addDepartment()).id,
        });
        manager = await company.addUser('manager');
    });

    test('identifiers are tidied, and keep their leading zeros', () => {
        expect(meera).toMatchObject({
            code: '007',
            pan: 'ABCPK1234L',
            bankAccount: '000123456789',
        });
    });

    test.each([
        [{ q: 'NAIR mee' }, ['Meera Nair']],
        [{ q: 'ra' }, ['Rahul Menon']],
        [{ q: '%' }, []],
        [{ code: '007' }, ['Meera Nair']],
        [{ status: 'draft' }, ['Rahul Menon']],
    ])('the filter %j finds %j', async (query, expectedNames) => {
        expect((await hr.listAll('/employees', query)).map(({ name }) => name)).toEqual(
            expectedNames,
        );
    });

    test('a manager’s search stays in their department', async () => {
        expect(await manager.listAll('/employees', { q: 'nair' })).toMatchObject([
            { id: meera.id },
        ]);
    });

    test('a manager gets no pay, bank or ID field', async () => {
        const fields = Object.keys(await manager.get(`/employees/${meera.id}`));
        expect(
            fields.filter((field) => /ctc|Monthly|pan$|uan|esic|bank|ifsc|birth/.test(field)),
        ).toEqual([]);
    });

    test('the masked form shows only the last four characters', async () => {
        expect(await hr.get(`/employees/${meera.id}`, { masked: true })).toMatchObject({
            pan: '••••••234L',
            bankAccount: '••••••••6789',
        });
    });

    test('a reveal is logged', async () => {
        expect(await hr.get(`/employees/${meera.id}/identifiers/pan`)).toEqual({
            value: 'ABCPK1234L',
        });
        expect(await hr.listAll('/audit-log', { action: 'reveal' })).toMatchObject([
            { summary: 'revealed Meera Nair’s PAN' },
        ]);
    });

    test('an unmasked read is logged as a reveal', async () => {
        await hr.get(`/employees/${meera.id}`);
        const [latestEntry] = await hr.listAll('/audit-log', { action: 'reveal' });
        expect(latestEntry.summary).toBe('revealed Meera Nair’s bank and ID numbers');
    });

    test('the employee app’s view leaves drafts out', async () => {
        const names = await server
            .db('employeeApp.employees')
            .where({ companyId: company.id })
            .orderBy('name')
            .pluck('name');
        expect(names).toEqual(['Farhan Nair', 'Meera Nair']);
    });

    test('a department’s head count is its active employees', async () => {
        expect(await hr.get(`/departments/${meera.departmentId}`)).toMatchObject({
            activeCount: 1,
        });
    });

    test('a preview of gross 20,000 takes off PF 1,200 and ESI 150', async () => {
        const preview = await hr.post('/salary-previews', {
            ctcAnnual: 240_000,
            basicMonthly: 10_000,
        });
        expect(preview).toMatchObject({ grossMonthly: 20_000, takeHome: 18_650 });
    });
});

describe('around a last day', () => {
    const LAST_DAYS_BY_NAME = {
        'Last day today': '2027-01-18',
        'Left in June': '2026-06-30',
        'Left yesterday': '2027-01-17',
    };

    beforeAll(async () => {
        await createCompany();
        await company.addEmployee({ name: 'Active' });
        for (const [name, lastDay] of Object.entries(LAST_DAYS_BY_NAME)) {
            await hr.postVerb('/employees', await company.addEmployee({ name }), 'exit', {
                lastDay,
            });
        }
    });

    test.each([
        ['leaving', ['Last day today']],
        ['left', ['Left in June', 'Left yesterday']],
        ['current', ['Active', 'Last day today']],
        ['recent', ['Active', 'Last day today', 'Left yesterday']],
    ])('the status %s lists %j', async (status, expectedNames) => {
        const employees = await hr.listAll('/employees', { status });
        expect(employees.map(({ name }) => name)).toEqual(expectedNames);
    });

    test('Home counts someone who is serving notice', async () => {
        expect(await hr.get('/home')).toMatchObject({ employees: { activeCount: 2 } });
    });

    test('their department counts them too', async () => {
        expect(await hr.listAll('/departments')).toMatchObject([{ activeCount: 2 }]);
    });
});

describe('changing', () => {
    let employee;

    beforeAll(createCompany);
    beforeEach(async () => {
        employee = await company.addEmployee();
    });

    test('an active employee cannot be deleted', async () => {
        await expect(hr.delete(`/employees/${employee.id}`)).rejects.toMatchObject({ status: 422 });
    });

    test('a draft can be deleted', async () => {
        const { id } = await company.addEmployee({ status: 'draft' });
        await hr.delete(`/employees/${id}`);
        await expect(hr.get(`/employees/${id}`)).rejects.toMatchObject({ status: 404 });
    });

    test('an active employee cannot go back to draft', async () => {
        await expectFieldError(editEmployee(employee, { status: 'draft' }), 'status');
    });

    test('nobody can report to someone two levels under them', async () => {
        const report = await company.addEmployee({ managerId: employee.id });
        const indirectReport = await company.addEmployee({ managerId: report.id });
        await expectFieldError(
            editEmployee(employee, { managerId: indirectReport.id }),
            'managerId',
        );
    });

    test('of two concurrent edits that would close a loop, one is refused', async () => {
        const peer = await company.addEmployee();
        const results = await Promise.allSettled([
            editEmployee(employee, { managerId: peer.id }),
            editEmployee(peer, { managerId: employee.id }),
        ]);
        expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    test('the work state follows a transfer to another office', async () => {
        const office = await hr.post('/offices', { name: 'Pune', state: 'MH' });
        const placement = { departmentId: employee.departmentId, officeId: office.id };
        expect(await hr.postVerb('/employees', employee, 'transfer', placement)).toMatchObject({
            state: 'MH',
        });
    });

    test('a transferred manager stops seeing their old department', async () => {
        const colleague = await company.addEmployee();
        const manager = await company.addUser('manager', { employeeId: employee.id });
        await hr.postVerb('/employees', employee, 'transfer', {
            departmentId: (await company.addDepartment()).id,
        });
        await expect(manager.get(`/employees/${colleague.id}`)).rejects.toMatchObject({
            status: 403,
        });
    });

    test('a future raise is not yet the current salary', async () => {
        await addRaise(employee, '2027-02-01');
        expect(await hr.get(`/employees/${employee.id}`)).toMatchObject({ grossMonthly: 40_000 });
    });

    test('a salary cannot start before the join date', async () => {
        await expectFieldError(addRaise(employee, '2024-03-31'), 'effectiveFrom');
    });

    test('the first salary cannot be deleted', async () => {
        const [salary] = await hr.listAll(`/employees/${employee.id}/salaries`);
        await expect(
            hr.delete(`/employees/${employee.id}/salaries/${salary.id}`),
        ).rejects.toMatchObject({ code: 'salary_in_use' });
    });

    test('a PATCH of CTC corrects a salary that no run has paid', async () => {
        await editEmployee(employee, { ctcAnnual: 540_000 });
        expect(await listSalaries(employee)).toEqual([['2024-04-01', 45_000]]);
    });

    test('an earlier join date moves the first salary with it', async () => {
        await editEmployee(employee, { joinDate: '2023-01-09' });
        expect(await listSalaries(employee)).toEqual([['2023-01-09', 40_000]]);
    });

    test('a join date moved past a raise starts on that raise', async () => {
        await addRaise(employee, '2025-04-01');
        await editEmployee(employee, { joinDate: '2025-06-02' });
        expect(await listSalaries(employee)).toEqual([['2025-06-02', 50_000]]);
    });

    describe('after an exit', () => {
        const salary = { ctcAnnual: 600_000, basicMonthly: 25_000 };

        beforeEach(async () => {
            employee = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-06-30' });
        });

        test('a rehire keeps the earlier employment', async () => {
            expect(
                await hr.postVerb('/employees', employee, 'rehire', {
                    ...salary,
                    joinDate: '2027-01-04',
                }),
            ).toMatchObject({
                status: 'active',
                lastDay: null,
                grossMonthly: 50_000,
                pastEmployments: [{ joinDate: '2024-04-01', lastDay: '2026-06-30' }],
            });
        });

        test('a rehire cannot overlap the earlier employment', async () => {
            await expectFieldError(
                hr.postVerb('/employees', employee, 'rehire', {
                    ...salary,
                    joinDate: '2026-06-30',
                }),
                'joinDate',
            );
        });

        test('withdrawing it leaves no break in service', async () => {
            expect(
                await hr.postVerb('/employees', employee, 'withdraw-exit', { reason: 'Staying' }),
            ).toMatchObject({
                status: 'active',
                joinDate: '2024-04-01',
                pastEmployments: [],
            });
        });
    });
});

test('a company that counts employer PF in CTC gets a gross 1,800 lower', async () => {
    await createCompany();
    const { version } = await hr.get('/company');
    await hr.patch('/company', { version, ctcIncludesEmployerContributions: true });
    expect(await company.addEmployee()).toMatchObject({ ctcAnnual: 480_000, grossMonthly: 38_200 });
});

describe('once December is locked', () => {
    let employee;
    let leaver;

    beforeAll(async () => {
        await createCompany();
        employee = await company.addEmployee();
        leaver = await hr.postVerb('/employees', await company.addEmployee(), 'exit', {
            lastDay: '2026-12-15',
        });
        await lockMonth(hr, '2026-12');
    });

    test('a PATCH of CTC starts in January', async () => {
        await editEmployee(employee, { ctcAnnual: 540_000 });
        expect(await listSalaries(employee)).toEqual([
            ['2027-01-01', 45_000],
            ['2024-04-01', 40_000],
        ]);
    });

    test('a December exit cannot be withdrawn', async () => {
        await expect(
            hr.postVerb('/employees', leaver, 'withdraw-exit', { reason: 'Staying' }),
        ).rejects.toMatchObject({ code: 'month_locked' });
    });
});
