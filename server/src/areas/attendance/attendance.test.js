import { toInstant } from '@mohar/core/dates.js';
import readXlsxFile from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const TODAY = '2027-01-18';
const OFFICE_POINT = { lat: 12.9716, lng: 77.5946 };
// A thousandth of a degree of latitude is 111 m.
const POINT_334_M_AWAY = { lat: 12.9746, lng: 77.5946 };
let company, hr, office, meera;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    office = await hr.post('/offices', { name: 'Bengaluru', state: 'KA', ...OFFICE_POINT });
    meera = await company.addEmployee({ name: 'Meera Nair', officeId: office.id });
});

function sendPunch(date, time, { employee = meera, direction = 'in', ...point } = {}) {
    const payload = { at: toInstant(date, time), direction, ...point };
    return company.sendEmployeeRequest({ employeeId: employee.id, kind: 'punch', payload });
}

async function getRecord(date) {
    const { items } = await hr.get('/attendance', { date, employeeId: meera.id });
    return items[0];
}

async function getCounts(date, client = hr) {
    return (await client.get('/attendance', { date })).counts;
}

async function approveLeave(date, halfDay = false) {
    const leaveType = await hr.post('/leave-types', {
        name: 'Study',
        annualQuota: 12,
        carryForwardMax: 0,
    });
    const request = await hr.post('/leave-requests', {
        employeeId: meera.id,
        leaveTypeId: leaveType.id,
        from: date,
        to: date,
        halfDay,
    });
    return hr.postVerb('/leave-requests', request, 'approve');
}

describe('punches', () => {
    test('a punch that is late and outside has both flags', async () => {
        const { recordId } = await sendPunch(FRIDAY, '10:16', POINT_334_M_AWAY);
        expect(await getRecord(FRIDAY)).toMatchObject({
            id: recordId,
            flags: ['late', 'outsideGeofence'],
            distanceMetres: 334,
        });
        expect(await getCounts(FRIDAY)).toMatchObject({
            lateCount: 1,
            outsideCount: 1,
            flaggedCount: 1,
        });
    });

    test('a night shift is one record, even when its end arrives first', async () => {
        await sendPunch(FRIDAY, '06:00', { direction: 'out' });
        await sendPunch(THURSDAY, '22:00');
        expect(await getRecord(THURSDAY)).toMatchObject({ workedMinutes: 480 });
        expect(await getRecord(FRIDAY)).toMatchObject({ status: 'absent', outAt: null });
    });

    test('a repeated punch changes nothing', async () => {
        const { recordId } = await sendPunch(FRIDAY, '09:00');
        const before = await hr.get(`/attendance/${recordId}`);
        expect(await sendPunch(FRIDAY, '09:00')).toMatchObject({ status: 'accepted', recordId });
        expect(await hr.get(`/attendance/${recordId}`)).toEqual(before);
    });

    test.each([
        ['in the future', '2027-01-19'],
        ['before the join date', '2024-03-29'],
    ])('a punch %s is refused', async (_, date) => {
        expect(await sendPunch(date, '09:00')).toMatchObject({ status: 'refused' });
    });

    test('an office’s new late time applies from today', async () => {
        await Promise.all([sendPunch(FRIDAY, '10:30'), sendPunch(TODAY, '10:30')]);
        await hr.patch(`/offices/${office.id}`, { version: office.version, lateAfter: '11:00' });
        expect([(await getRecord(FRIDAY)).flag, (await getRecord(TODAY)).flag]).toEqual([
            'late',
            'ok',
        ]);
    });
});

describe('absence', () => {
    test('a department’s month follows each person’s office, or the company without one', async () => {
        await company.addEmployee({ officeId: null });
        await hr.post('/holidays', { date: FRIDAY, name: 'Sankranti', officeId: office.id });
        await sendPunch(THURSDAY, '09:00', OFFICE_POINT);
        const { items } = await hr.get('/attendance/trend', { month: '2027-01' });
        // Meera is absent today, and her colleague on Thursday, Friday and today.
        expect(items).toMatchObject([{ name: 'Sales', presentCount: 1, absentCount: 4 }]);
    });

    test('nobody is absent on their office’s holiday', async () => {
        await company.addEmployee();
        await hr.post('/holidays', { date: FRIDAY, name: 'Sankranti', officeId: office.id });
        expect(await getRecord(FRIDAY)).toMatchObject({
            status: 'dayOff',
            holidayName: 'Sankranti',
        });
        expect(await getCounts(FRIDAY)).toMatchObject({ absentCount: 1 });
    });

    test('Home counts nobody absent before the start time', async () => {
        server.clock.setTime(toInstant(TODAY, '10:15'));
        expect((await hr.get('/home')).attendance).toMatchObject({ absentCount: 0, ratePct: null });
        server.clock.setTime(toInstant(TODAY, '10:16'));
        expect((await hr.get('/home')).attendance).toMatchObject({ absentCount: 1, ratePct: 0 });
    });

    test('leave approved later replaces an absence, until it is cancelled', async () => {
        const request = await approveLeave(FRIDAY);
        expect(await getRecord(FRIDAY)).toMatchObject({ status: 'onLeave', flags: [] });
        await hr.postVerb('/leave-requests', request, 'cancel', { reason: 'Wrong day' });
        expect(await getCounts(FRIDAY)).toMatchObject({ onLeaveCount: 0, absentCount: 1 });
    });

    test('an afternoon punch on a half day of leave is not late', async () => {
        await sendPunch(FRIDAY, '14:00');
        await approveLeave(FRIDAY, true);
        expect(await getRecord(FRIDAY)).toMatchObject({ status: 'present', flags: [] });
    });

    test('counts agree with the lists after joins, exits and transfers', async () => {
        const leaver = await company.addEmployee();
        await company.addEmployee({ joinDate: FRIDAY });
        await company.addEmployee({ status: 'draft' });
        await Promise.all([
            sendPunch(THURSDAY, '10:40'),
            sendPunch(FRIDAY, '09:00', { employee: leaver }),
        ]);
        await hr.postVerb('/employees', leaver, 'exit', { lastDay: THURSDAY });
        const { id: departmentId } = await company.addDepartment();
        await hr.patch(`/employees/${meera.id}`, { version: meera.version, departmentId });
        for (const scope of [
            { date: THURSDAY },
            { date: FRIDAY },
            { date: THURSDAY, departmentId },
        ]) {
            for (const filter of ['flagged', 'onTime', 'late', 'absent']) {
                const { counts, items } = await hr.get('/attendance', { ...scope, filter });
                expect(items).toHaveLength(counts[`${filter}Count`]);
            }
        }
    });

    test('absences are unexplained only on dates on which someone punched', async () => {
        await sendPunch(FRIDAY, '09:00', { employee: await company.addEmployee() });
        expect(await hr.get('/attendance/absences', { month: '2027-01' })).toMatchObject({
            dayCount: 1,
            items: [{ employeeId: meera.id, absences: [{ date: FRIDAY }] }],
        });
    });
});

describe('past days', () => {
    const SATURDAY = '2027-01-16';
    const SIX_DAY_WEEK = { offWeekdays: [7] };

    beforeEach(async () => {
        await sendPunch(THURSDAY, '09:00');
        server.clock.setTime(toInstant('2027-01-19', '09:00'));
    });

    async function moveToMumbai() {
        const mumbai = await hr.post('/offices', { name: 'Mumbai', state: 'MH', lat: 19, lng: 73 });
        await hr.patch(`/employees/${meera.id}`, { version: meera.version, officeId: mumbai.id });
    }

    test('a month’s rate starts at the company’s first punch', async () => {
        const { counts } = await hr.get('/attendance/trend', { month: '2027-01' });
        expect(counts).toMatchObject({ presentCount: 1, absentCount: 2 });
    });

    test('the old office’s holiday stays a holiday after a move', async () => {
        await hr.post('/holidays', { date: FRIDAY, name: 'Sankranti', officeId: office.id });
        await moveToMumbai();
        expect(await getRecord(FRIDAY)).toMatchObject({ status: 'dayOff' });
        expect(await getCounts(FRIDAY)).toMatchObject({ absentCount: 0 });
    });

    test('a punch that arrives after a move is measured from the old office', async () => {
        await moveToMumbai();
        await sendPunch(FRIDAY, '09:00', OFFICE_POINT);
        expect(await getRecord(FRIDAY)).toMatchObject({ distanceMetres: 0 });
    });

    test('the company’s longer work week makes no earlier Saturday an absence', async () => {
        const { version } = await hr.get('/company');
        await hr.patch('/company', { version, workWeek: SIX_DAY_WEEK });
        expect(await getRecord(SATURDAY)).toMatchObject({ status: 'dayOff' });
        expect(await getRecord('2027-01-23')).toMatchObject({ status: 'notDue' });
    });

    test('an office’s longer work week makes no earlier Saturday an absence', async () => {
        await hr.patch(`/offices/${office.id}`, {
            version: office.version,
            workWeek: SIX_DAY_WEEK,
        });
        expect(await getRecord(SATURDAY)).toMatchObject({ status: 'dayOff' });
    });
});

describe('corrections', () => {
    function correctRecord(record, times) {
        return hr.postVerb('/attendance', record, 'correct', { ...times, reason: 'Phone was off' });
    }

    test('a correction keeps the original punch, and outlasts later punches', async () => {
        const { recordId } = await sendPunch(FRIDAY, '10:40');
        await correctRecord(await getRecord(FRIDAY), { inAt: toInstant(FRIDAY, '09:30') });
        await sendPunch(FRIDAY, '17:30', { direction: 'out' });
        const record = await hr.get(`/attendance/${recordId}`);
        expect(record).toMatchObject({
            flag: 'ok',
            workedMinutes: 480,
            correctedBy: hr.user.id,
            correctionReason: 'Phone was off',
        });
        expect(record.punches[0].at).toBe('2027-01-15T05:10:00.000Z');
    });

    test('a punch can be added to an absent day', async () => {
        const absent = await getRecord(FRIDAY);
        expect(await correctRecord(absent, { inAt: toInstant(FRIDAY, '09:30') })).toMatchObject({
            id: absent.id,
            status: 'present',
        });
    });

    test('a correction made without seeing a new punch is stale', async () => {
        const absent = await getRecord(FRIDAY);
        await sendPunch(FRIDAY, '09:00');
        await expect(
            correctRecord(absent, { inAt: toInstant(FRIDAY, '09:30') }),
        ).rejects.toMatchObject({ status: 409 });
    });

    test('a punch out before the punch in is refused', async () => {
        const times = { inAt: toInstant(FRIDAY, '09:30'), outAt: toInstant(FRIDAY, '09:00') };
        await expect(correctRecord(await getRecord(FRIDAY), times)).rejects.toHaveProperty(
            'fields.outAt',
        );
    });
});

test('a manager sees nothing of another department', async () => {
    const { recordId } = await sendPunch(FRIDAY, '09:00');
    const manager = await company.addUser('manager', {
        departmentId: (await company.addDepartment()).id,
    });
    expect(await getCounts(FRIDAY, manager)).toMatchObject({ employedCount: 0, presentCount: 0 });
    await expect(manager.get(`/attendance/${recordId}`)).rejects.toMatchObject({ status: 403 });
});

test('the muster roll marks each day from the first punch on', async () => {
    await sendPunch(THURSDAY, '09:00');
    const [{ data }] = await readXlsxFile(
        await hr.get('/attendance/muster-roll', { month: '2027-01' }),
    );
    const [headings, cells] = data;
    const marks = ['13 Jan', '14 Jan', '15 Jan', '16 Jan', '19 Jan'].map(
        (date) => cells[headings.indexOf(date)],
    );
    expect(marks).toEqual([null, 'P', 'A', 'WO', null]);
});
