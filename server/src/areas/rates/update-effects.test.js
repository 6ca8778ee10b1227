// The default basic is 20,000, so the higher ceiling adds 12% of 5,000 to each share of PF.
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;

beforeEach(async () => {
    company = await server.createCompany();
});

async function getCeilingEffect() {
    return (await company.hr.get('/rate-updates/pf-ceiling-2026')).effect;
}

test('each of two people on the same salary is counted', async () => {
    await company.addEmployee();
    await company.addEmployee();
    expect(await getCeilingEffect()).toMatchObject({
        employeeCount: 2,
        employeeChange: 1_200,
        employerChange: 1_200,
    });
});

test.each([{ isPfMember: false }, { isPfOnFullBasic: true }])(
    'someone on the same salary with %o is not counted',
    async (options) => {
        const employee = await company.addEmployee();
        await company.addEmployee(options);
        expect((await getCeilingEffect()).people).toMatchObject([{ employeeId: employee.id }]);
    },
);

test.each([{ isEpsMember: false }, { birthDate: '1966-01-01' }])(
    'the employer’s share changes by as much with %o',
    async (options) => {
        await company.addEmployee(options);
        expect((await getCeilingEffect()).employerChange).toBe(600);
    },
);

test('people are listed by name, each with their own change', async () => {
    await company.addEmployee({ name: 'Zoya Khan' });
    await company.addEmployee({ name: 'Meera Nair', basicMonthly: 22_000 });
    await company.addEmployee({ name: 'Aditi Bhat' });
    expect((await getCeilingEffect()).people).toMatchObject([
        { employeeName: 'Aditi Bhat', employeeChange: 600 },
        { employeeName: 'Meera Nair', employeeChange: 840 },
        { employeeName: 'Zoya Khan', employeeChange: 600 },
    ]);
});
