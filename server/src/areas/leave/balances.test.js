import { describe, expect, test } from 'vitest';
import { addLeaveFixture } from '../../../../test/support/leave-fixture.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { setBalances } from './balances.service.js';
import { listEncashableDays, recordEncashment } from './encashment.service.js';

const server = setUpTestServer();

async function createFixture(leaveTypeValues) {
    return addLeaveFixture(await server.createCompany(), leaveTypeValues);
}

test('a request across New Year draws on both years', async () => {
    const { hr, takeLeave, getBalance } = await createFixture();
    await hr.post('/holidays', { date: '2027-01-01', name: 'New Year' });
    await takeLeave('2026-12-30', '2027-01-04');
    expect([await getBalance(2026), await getBalance(2027)]).toEqual([10, 11]);
});

test('a joiner gets their share', async () => {
    const { company, getBalance } = await createFixture();
    const joiner = await company.addEmployee({ joinDate: '2027-04-01' });
    expect(await getBalance(2027, joiner.id)).toBe(9);
});

test('an adjustment appears in the ledger with its reason', async () => {
    const { hr, employee, leaveType } = await createFixture();
    const ledger = await hr.post(`/employees/${employee.id}/leave-adjustments`, {
        leaveTypeId: leaveType.id,
        year: 2027,
        change: 'add',
        days: 1.5,
        reason: 'Worked on a Sunday',
    });
    expect(ledger).toMatchObject({
        balance: 13.5,
        entries: [
            { kind: 'granted', days: 12 },
            { kind: 'adjusted', days: 1.5, note: 'Worked on a Sunday' },
        ],
    });
});

test('a leaver’s share can be encashed only once', async () => {
    const { company, hr, employee } = await createFixture();
    const leaver = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2027-03-31' });
    const encashments = await company.runAsSystem((context) => listEncashableDays(context, leaver));
    const encashLeave = () =>
        company.runAsSystem((context) => recordEncashment(context, leaver, encashments));
    expect(encashments).toMatchObject([{ days: 3 }]);
    await encashLeave();
    await expect(encashLeave()).rejects.toMatchObject({ code: 'insufficient_balance' });
});

test.each([
    ['monthly grants', { accrual: 'monthly' }, '2027-03-31', 3],
    ['the carry-forward', { accrual: 'yearly' }, '2028-01-15', 5.5],
])('encashment counts %s up to a future last day', async (_name, terms, lastDay, days) => {
    const { company, hr, employee } = await createFixture(terms);
    const leaver = await hr.postVerb('/employees', employee, 'exit', { lastDay });
    const encashments = await company.runAsSystem((context) => listEncashableDays(context, leaver));
    expect(encashments).toMatchObject([{ days }]);
});

describe('with a quota of 12, a carry-forward maximum of 5 and 8 left on 31 December', () => {
    async function createClosedYear() {
        server.clock.setTime('2026-11-02T06:00:00Z');
        const fixture = await createFixture();
        await fixture.takeLeave('2026-11-09', '2026-11-12');
        server.clock.setTime('2027-01-05T06:00:00Z');
        return fixture;
    }

    test('the new year opens at 17 before the scheduled task has run', async () => {
        const { getBalance } = await createClosedYear();
        expect(await getBalance(2027)).toBe(17);
    });

    test('the scheduled task posts the turnover once', async () => {
        const { company, employee } = await createClosedYear();
        await Promise.all([company.runScheduledTasks(), company.runScheduledTasks()]);
        const entries = await server
            .db('leaveLedger')
            .where({ employeeId: employee.id, postedOn: '2027-01-05' })
            .orderBy('position');
        expect(entries).toMatchObject([
            { year: 2026, kind: 'carriedOut', days: -5 },
            { year: 2026, kind: 'lapsed', days: -3 },
            { year: 2027, kind: 'carriedIn', days: 5 },
            { year: 2027, kind: 'granted', days: 12 },
        ]);
    });

    test('4 days of December approved in January leave the new year at 16', async () => {
        const { company, takeLeave, getBalance } = await createClosedYear();
        await company.runScheduledTasks();
        await takeLeave('2026-12-21', '2026-12-24');
        expect(await getBalance(2027)).toBe(16);
    });

    test('new terms do not change what the closed year carried', async () => {
        const { hr, leaveType, getBalance } = await createClosedYear();
        await hr.patch(`/leave-types/${leaveType.id}`, {
            version: leaveType.version,
            annualQuota: 18,
            carryForwardMax: 0,
        });
        expect(await getBalance(2027)).toBe(23);
    });

    test('balances set in bulk for both years come out as given', async () => {
        const { company, employee, leaveType, getBalance } = await createClosedYear();
        const account = { employeeId: employee.id, leaveTypeId: leaveType.id };
        const balances = [
            { ...account, year: 2027, balance: 20 },
            { ...account, year: 2026, balance: 2 },
        ];
        await company.runAsSystem((context) => setBalances(context, balances, 'Opening balance'));
        expect(await getBalance(2027)).toBe(20);
    });
});
