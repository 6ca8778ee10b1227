import { listDates, shiftDate, toCompanyDate, toInstant } from '@mohar/core/dates.js';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { commitImport } from '../../../../test/support/imports.js';
import { TEST_START_TIME } from '../../../../test/support/test-company.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
const SEEDS = [1, 2];
const STEP_COUNT = 80;
const DATES = listDates('2027-01-14', '2027-01-22');
const OFFICE_POINT = { lat: 12.9716, lng: 77.5946 };

const ACTIONS = {
    punch: ({ company, employee, date, isVariant }) =>
        company.sendEmployeeRequest({
            employeeId: employee.id,
            kind: 'punch',
            payload: {
                at: toInstant(date, isVariant ? '10:40' : '09:00'),
                direction: 'in',
                ...OFFICE_POINT,
            },
        }),
    acknowledgePolicy: ({ company, employee, policy }) =>
        company.sendEmployeeRequest({
            employeeId: employee.id,
            kind: 'policyAck',
            payload: { policyId: policy.id },
        }),
    async approveLeave({ hr, employee, leaveType, date, isVariant }) {
        const request = await hr.post('/leave-requests', {
            employeeId: employee.id,
            leaveTypeId: leaveType.id,
            from: date,
            to: isVariant ? date : shiftDate(date, 2),
            halfDay: isVariant,
        });
        await hr.postVerb('/leave-requests', request, 'approve');
    },
    transferEmployee: ({ hr, employee, department, office }) =>
        hr.postVerb('/employees', employee, 'transfer', {
            departmentId: department.id,
            officeId: office.id,
        }),
    importTransfer: ({ hr, employee, department, office }) =>
        commitImport(hr, 'employees', [
            'Code,Department,Office',
            `${employee.code},${department.name},${office.name}`,
        ]),
    exitEmployee: ({ hr, employee, date }) =>
        hr.postVerb('/employees', employee, 'exit', { lastDay: date }),
    withdrawExit: ({ hr, employee }) =>
        hr.postVerb('/employees', employee, 'withdraw-exit', { reason: 'They stay' }),
    rehireEmployee: ({ hr, employee, date }) =>
        hr.postVerb('/employees', employee, 'rehire', {
            joinDate: date,
            ctcAnnual: 480_000,
            basicMonthly: 20_000,
        }),
    addHoliday: ({ hr, office, date }) =>
        hr.post('/holidays', { date, name: 'Festival', officeId: office.id }),
    async changeWorkWeek({ hr, office, isVariant, weekday }) {
        const path = isVariant ? '/company' : `/offices/${office.id}`;
        const { version } = await hr.get(path);
        await hr.patch(path, { version, workWeek: { offWeekdays: [weekday] } });
    },
    async advanceDate() {
        server.clock.setTime(toInstant(shiftDate(toCompanyDate(server.clock.now()), 1), '12:00'));
    },
};

const anyStep = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'punch', 'punch'),
    employeeIndex: fc.nat(3),
    departmentIndex: fc.nat(1),
    officeIndex: fc.nat(1),
    date: fc.constantFrom(...DATES),
    weekday: fc.integer({ min: 1, max: 7 }),
    isVariant: fc.boolean(),
});

async function createFixture() {
    const company = await server.createCompany();
    const { hr } = company;
    const offices = [
        await hr.post('/offices', { name: 'Bengaluru', state: 'KA', ...OFFICE_POINT }),
        await hr.post('/offices', { name: 'Mysuru', state: 'KA', lat: 12.3, lng: 76.6 }),
    ];
    const draft = await hr.post('/policies', { title: 'Travel', bodyMd: 'Take the train.' });
    return {
        company,
        hr,
        offices,
        departments: [await company.getDefaultDepartment(), await company.addDepartment()],
        employees: await Promise.all(
            [offices[0].id, offices[0].id, offices[1].id, null].map((officeId) =>
                company.addEmployee({ officeId }),
            ),
        ),
        leaveType: await hr.post('/leave-types', {
            name: 'Study',
            annualQuota: 30,
            carryForwardMax: 0,
        }),
        policy: await hr.postVerb('/policies', draft, 'publish'),
        cycle: await hr.post('/performance-cycles', {
            name: 'Q4',
            start: '2027-01-01',
            end: '2027-03-31',
        }),
    };
}

/** A step that a rule refuses, such as a second exit, is skipped. */
async function playStep(fixture, step) {
    await ACTIONS[step.action]({
        ...fixture,
        ...step,
        employee: await fixture.hr.get(`/employees/${fixture.employees[step.employeeIndex].id}`),
        department: fixture.departments[step.departmentIndex],
        office: fixture.offices[step.officeIndex],
    }).catch((error) => expect(error).toMatchObject({ status: 422 }));
}

function recountDays(days) {
    const countDays = (isMatch) => days.filter(isMatch).length;
    return {
        employedCount: days.length,
        presentCount: countDays((day) => day.status === 'present'),
        absentCount: countDays((day) => day.status === 'absent'),
        onLeaveCount: countDays((day) => day.status === 'onLeave'),
        notDueCount: countDays((day) => day.status === 'notDue'),
        lateCount: countDays((day) => day.flags.includes('late')),
        outsideCount: countDays((day) => day.flags.includes('outsideGeofence')),
        flaggedCount: countDays((day) => day.flags.length > 0),
    };
}

describe.each(SEEDS)('after the random history with seed %i', (seed) => {
    let fixture, hr;

    beforeAll(async () => {
        server.clock.setTime(TEST_START_TIME);
        fixture = await createFixture();
        hr = fixture.hr;
        for (const step of fc.sample(anyStep, { seed, numRuns: STEP_COUNT, unbiased: true })) {
            await playStep(fixture, step);
        }
    });

    beforeEach(() => server.clock.setTime(toInstant('2027-01-31', '12:00')));

    test('each day’s counts equal a recount of its list', async () => {
        for (const date of DATES) {
            for (const scope of [{}, { departmentId: fixture.departments[1].id }]) {
                const { counts, items } = await hr.get('/attendance', { date, ...scope });
                expect(counts, date).toMatchObject(recountDays(items));
            }
        }
    });

    test('each filter lists as many people as its count', async () => {
        for (const date of DATES) {
            for (const filter of ['absent', 'onLeave', 'flagged']) {
                const { counts, items } = await hr.get('/attendance', { date, filter });
                expect(items, `${filter} on ${date}`).toHaveLength(counts[`${filter}Count`]);
            }
        }
    });

    test('the count of unexplained absences equals their list', async () => {
        const { dayCount, items } = await hr.get('/attendance/absences', { month: '2027-01' });
        expect(items.flatMap((item) => item.absences)).toHaveLength(dayCount);
    });

    test('a policy’s counts equal a recount of the active staff', async () => {
        const staff = await hr.listAll('/employees', { status: 'active' });
        const missing = await hr.listAll(`/policies/${fixture.policy.id}/unacknowledged`);
        expect(await hr.get(`/policies/${fixture.policy.id}`)).toMatchObject({
            staffCount: staff.length,
            ackCount: staff.length - missing.length,
        });
    });

    test('a cycle counts the active staff', async () => {
        const { participantCount } = await hr.get(`/performance-cycles/${fixture.cycle.id}`);
        expect(await hr.listAll('/employees', { status: 'active' })).toHaveLength(participantCount);
    });
});
