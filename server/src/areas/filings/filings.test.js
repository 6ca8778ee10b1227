import { beforeEach, describe, expect, test } from 'vitest';
import { drawPdf } from '../../../../dev/sample/drawings.js';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { getLine, lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
const FILED = { reference: 'TRRN 1', filedOn: '2027-01-14' };
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

const listFilings = (query) => hr.listAll('/filings', query);
const getFiling = async (kind, period) => (await listFilings({ kind, period }))[0];
const sendVerb = (filing, verb, body) => hr.postVerb('/filings', filing, verb, body);
const editSettings = (changes) => hr.patch('/filing-settings', { version: 1, ...changes });

describe('deadlines', () => {
    test('a month that nobody ran is overdue at 00:30 on the 16th in India', async () => {
        server.clock.setTime('2027-02-15T19:00:00Z');
        expect(await getFiling('PF', '2027-01')).toMatchObject({
            status: 'overdue',
            daysLate: 1,
            amount: null,
        });
    });

    test('none precedes the company’s first month', async () => {
        expect(await listFilings({ period: '2026-12' })).toEqual([]);
    });

    test('a run for an earlier month starts them from that month', async () => {
        await hr.post('/payroll-runs', { month: '2026-11' });
        expect((await getFiling('ESI', '2026-12')).status).toBe('overdue');
    });

    test('staff in Karnataka, Maharashtra and Delhi give the same two PT filings before and after the lock', async () => {
        for (const state of ['KA', 'MH', 'DL']) {
            await company.addEmployee({ state });
        }
        const planned = await listFilings({ kind: 'PT', period: '2027-01' });
        await lockMonth(hr, '2027-01');
        expect(await listFilings({ kind: 'PT', period: '2027-01' })).toMatchObject([
            { id: planned[0].id, state: 'MH', dueDate: '2027-02-15', amount: 200 },
            { id: planned[1].id, state: 'KA', dueDate: '2027-02-20', amount: 200 },
        ]);
    });

    test('a quarterly PT filing adds up its locked months', async () => {
        await company.addEmployee({ state: 'JH' });
        await lockMonth(hr, '2026-11');
        await lockMonth(hr, '2026-12');
        expect(await getFiling('PT', '2026-12')).toMatchObject({
            firstMonth: '2026-10',
            amount: 200,
        });
    });

    test('turning a scheme off stops its deadlines and its deduction', async () => {
        const employee = await company.addEmployee();
        await editSettings({ enabledSchemes: ['ESI', 'PT', 'TDS'] });
        const run = await lockMonth(hr, '2026-12');
        expect(await listFilings({ kind: 'PF' })).toEqual([]);
        expect((await getLine(hr, run, employee)).pfEmp).toBe(0);
    });

    test('turning PT off drops a yearly filing that has collected nothing yet', async () => {
        await company.addEmployee({ state: 'BR' });
        await lockMonth(hr, '2026-12');
        const { version } = await hr.get('/filing-settings');
        await hr.patch('/filing-settings', { version, enabledSchemes: ['PF'] });
        expect(await listFilings({ kind: 'PT' })).toEqual([]);
    });

    test('turning a scheme off keeps what it already deducted', async () => {
        await company.addEmployee();
        await lockMonth(hr, '2026-12');
        await editSettings({ enabledSchemes: [] });
        expect(await listFilings({ kind: 'PF' })).toMatchObject([{ period: '2026-12' }]);
    });

    test('a due date confirmed for a state carries to its later filings', async () => {
        await company.addEmployee({ state: 'AS' });
        const [undated] = await listFilings({ needsDueDate: true });
        await sendVerb(undated, 'change-due-date', { dueDate: '2027-02-25' });
        expect((await getFiling('PT', '2027-02')).dueDate).toBe('2027-03-25');
    });

    test.each([
        [undefined, '2027-03-25'],
        [true, '2027-03-27'],
    ])(
        'after a change with isStateRule %s, the state’s next filing is due on %s',
        async (isStateRule, expectedDate) => {
            await company.addEmployee({ state: 'AS' });
            const [undated] = await listFilings({ needsDueDate: true });
            const confirmed = await sendVerb(undated, 'change-due-date', { dueDate: '2027-02-25' });
            await sendVerb(confirmed, 'change-due-date', {
                dueDate: '2027-02-27',
                reason: 'Circular',
                isStateRule,
            });
            expect((await getFiling('PT', '2027-02')).dueDate).toBe(expectedDate);
        },
    );

    test('changing a known due date needs a reason', async () => {
        await expect(
            sendVerb(await getFiling('PF', '2027-01'), 'change-due-date', {
                dueDate: '2027-02-20',
            }),
        ).rejects.toMatchObject({
            fields: { reason: 'Give a reason' },
        });
    });

    test('deleting a recurring deadline keeps only its filed dates', async () => {
        const { id } = await hr.post('/recurring-deadlines', {
            title: 'Licence',
            firstDueDate: '2027-01-20',
            intervalMonths: 3,
            ownerId: hr.user.id,
        });
        await sendVerb(await getFiling('CUSTOM', '2027-01-20'), 'mark-filed', FILED);
        await hr.delete(`/recurring-deadlines/${id}`);
        expect(await listFilings({ kind: 'CUSTOM' })).toMatchObject([
            { title: 'Licence', status: 'filed' },
        ]);
    });

    test('paging visits each filing once', async () => {
        expect(await listFilings({ limit: 20 })).toEqual(await listFilings());
    });
});

describe('December’s PF filing for one person on the ceiling', () => {
    let filing;

    beforeEach(async () => {
        await company.addEmployee();
        await lockMonth(hr, '2026-12');
        filing = await getFiling('PF', '2026-12');
    });

    test('is both shares, EDLI and the minimum admin charge', () => {
        expect(filing.parts.map(({ amount }) => amount)).toEqual([1_800, 550, 1_250, 75, 500]);
        expect(filing.amount).toBe(4_175);
    });

    test('puts its owner, days and charges on Home', async () => {
        expect((await hr.get('/home')).filings).toMatchObject({
            overdueOwners: [{ name: 'Ananya Rao', daysLate: 11 }],
            amounts: { interest: 4, maxDamages: 42 },
        });
    });

    test('keeps a short payment visible', async () => {
        expect(await sendVerb(filing, 'mark-filed', { ...FILED, amountPaid: 4_000 })).toMatchObject(
            { status: 'filed', difference: -175 },
        );
    });

    test('is corrected with a reason', async () => {
        const filed = await sendVerb(filing, 'mark-filed', { ...FILED, amountPaid: 4_000 });
        expect(
            await sendVerb(filed, 'correct', { ...FILED, amountPaid: 4_175, reason: 'Typo' }),
        ).toMatchObject({ difference: 0, correctionReason: 'Typo' });
    });

    test('is overdue again once reopened', async () => {
        const filed = await sendVerb(filing, 'mark-filed', FILED);
        expect((await sendVerb(filed, 'reopen', { reason: 'Wrong month' })).status).toBe('overdue');
    });
});

describe('marking as filed', () => {
    test('succeeds once when two people do it at the same moment', async () => {
        const filing = await getFiling('PF', '2027-01');
        const results = await Promise.allSettled(
            [1, 2].map(() => sendVerb(filing, 'mark-filed', FILED)),
        );
        expect(results.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 409]);
    });

    test('refuses a date in the future', async () => {
        await expect(
            sendVerb(await getFiling('PF', '2027-01'), 'mark-filed', {
                ...FILED,
                filedOn: '2027-01-19',
            }),
        ).rejects.toMatchObject({
            fields: { filedOn: expect.stringContaining('future') },
        });
    });

    test('attaches a challan that leaders can read and managers cannot', async () => {
        const { fileKey } = await hr.uploadFile(await drawPdf({ title: 'Challan' }));
        await sendVerb(await getFiling('PF', '2027-01'), 'mark-filed', { ...FILED, fileKey });
        const getStatus = async (role) =>
            (await (await company.addUser(role)).request('get', `/files/${fileKey}`)).status;
        expect([await getStatus('leader'), await getStatus('manager')]).toEqual([200, 403]);
    });
});

describe('owners', () => {
    test('a suspended owner’s open filings pass to another HR admin', async () => {
        const colleague = await company.addUser('hr');
        await sendVerb(await getFiling('PF', '2027-01'), 'assign', { ownerId: colleague.user.id });
        await hr.postVerb('/users', await hr.get(`/users/${colleague.user.id}`), 'suspend');
        expect((await getFiling('PF', '2027-01')).ownerId).toBe(hr.user.id);
    });

    test('each reminder is mailed to the owner once, however many servers run', async () => {
        const owner = (await company.addUser('hr')).user;
        await editSettings({ enabledSchemes: ['PF'], defaultOwnerIds: { PF: owner.id } });
        for (const day of ['07', '08', '09', '14', '15', '16']) {
            server.clock.setTime(`2027-02-${day}T04:00:00Z`);
            await Promise.all([company.runScheduledTasks(), company.runScheduledTasks()]);
        }
        await waitUntil(
            async () =>
                !(await server
                    .db('graphileWorker.jobs')
                    .where({ taskIdentifier: 'sendMail' })
                    .first()),
        );
        const subjects = server.mailbox.messages
            .filter(({ to, subject }) => to === owner.email && subject.includes('due'))
            .map(({ subject }) => subject.replace('Provident fund for January 2027 is due ', ''));
        expect(subjects.sort()).toEqual(['in 7 days', 'today', 'tomorrow']);
    });
});
