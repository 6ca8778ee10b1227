import { getWeekday, listDates, shiftDate, toYear } from '@mohar/core/dates.js';
import { createRandom } from '../../random.js';

const LEAVE_TYPES = {
    earned: { name: 'Earned leave', annualQuota: 15, carryForwardMax: 5 },
    casual: { name: 'Casual leave', annualQuota: 7, carryForwardMax: 0 },
    sick: {
        name: 'Sick leave',
        annualQuota: 12,
        carryForwardMax: 6,
        accrual: 'monthly',
        encashable: false,
    },
    unpaid: { name: 'Leave without pay', annualQuota: 0, carryForwardMax: 0, paid: false },
};

// [month and day, name, the state of the only office that observes it]
const HOLIDAYS = [
    ['01-01', 'New Year’s Day'],
    ['01-15', 'Makar Sankranti', 'KA'],
    ['01-26', 'Republic Day'],
    ['02-19', 'Shivaji Jayanti', 'MH'],
    ['04-14', 'Ambedkar Jayanti'],
    ['05-01', 'May Day'],
    ['06-02', 'Telangana Formation Day', 'TS'],
    ['08-15', 'Independence Day'],
    ['10-02', 'Gandhi Jayanti'],
    ['11-01', 'Kannada Rajyotsava', 'KA'],
    ['12-25', 'Christmas'],
];

// `days` are the first and last day, counted from next Monday.
const UPCOMING_LEAVE = [
    { name: 'Nikhil Patil', type: 'earned', days: [1, 3], verb: 'approve' },
    { name: 'Pooja Kamath', type: 'casual', days: [3, 4], verb: 'approve' },
    { name: 'Meera Nair', type: 'earned', days: [1, 3], note: 'Family function in Kochi' },
    { name: 'Imran Shaikh', type: 'casual', days: [4, 4] },
    { name: 'Karthik Gowda', type: 'casual', days: [7, 18], note: 'My sister’s wedding in Hassan' },
    { name: 'Sneha Patil', type: 'casual', days: [9, 9], halfDay: true },
    { name: 'Pooja Kamath', type: 'earned', days: [14, 17] },
    { name: 'Shruti Hegde', type: 'earned', days: [21, 22] },
];

const PAST_LEAVE_PROBABILITY = 0.4;
const NOTES = {
    earned: ['Visiting my parents', 'Family trip', 'A cousin’s wedding'],
    casual: ['Work at the bank', 'School meeting', 'Moving house'],
    sick: ['Not well', 'Doctor’s appointment'],
};

async function addCalendar(sample) {
    const { hr, offices } = sample;
    sample.leaveTypes = {};
    for (const [key, leaveType] of Object.entries(LEAVE_TYPES)) {
        sample.leaveTypes[key] = await hr.post('/leave-types', leaveType);
    }
    for (const year of new Set([sample.startDate, shiftDate(sample.today, 60)].map(toYear))) {
        for (const [monthAndDay, name, state] of HOLIDAYS) {
            await hr.post('/holidays', {
                date: `${year}-${monthAndDay}`,
                name,
                officeId: offices[state]?.id,
            });
        }
    }
    const depotPath = `/offices/${offices.TS.id}`;
    const { version } = await hr.get(depotPath);
    offices.TS = await hr.patch(depotPath, {
        version,
        workWeek: { offWeekdays: [7], offSaturdays: [2, 4] },
    });
}

function findDecider({ users }, request) {
    const candidates = [users.manager, users.weavingManager, users.qualityManager].filter(
        ({ user }) => user.departmentId === request.departmentId,
    );
    return [...candidates, users.hr, users.leader].find(
        ({ user }) => user.name !== request.employeeName,
    );
}

// Invented dates can fall on a holiday, on other leave or after an exit. The rules refuse those.
function ignoreRuleRefusal(error) {
    if (!['no_working_day', 'overlapping_leave', 'invalid_fields'].includes(error.code)) {
        throw error;
    }
}

async function decideRequest(sample, request, verb) {
    const isApproved = verb === 'approve' && request.shortDays === 0;
    const body = isApproved
        ? {}
        : { reason: 'We are short of people that week. Please pick other dates.' };
    await findDecider(sample, request).postVerb(
        '/leave-requests',
        request,
        isApproved ? 'approve' : 'reject',
        body,
    );
}

async function enterLeave(sample, { employee, type, verb, ...values }) {
    const request = await sample.hr
        .post('/leave-requests', {
            ...values,
            employeeId: employee.id,
            leaveTypeId: sample.leaveTypes[type].id,
        })
        .catch(ignoreRuleRefusal);
    if (request) {
        await decideRequest(sample, request, verb);
    }
}

function planPastLeave(sample) {
    const random = createRandom('leave');
    const plans = listDates(shiftDate(sample.startDate, 7), sample.today)
        .filter(
            (date) =>
                getWeekday(date) <= 5 &&
                (date === sample.today || random.nextBoolean(PAST_LEAVE_PROBABILITY)),
        )
        .map((from) => {
            const type = random.pickItem(Object.keys(NOTES));
            return {
                employee: random.pickItem(sample.employees),
                type,
                from,
                to: shiftDate(
                    from,
                    random.nextInteger(0, type === 'earned' ? 5 - getWeekday(from) : 0),
                ),
                note: random.pickItem(NOTES[type]),
                verb: type !== 'sick' && random.nextBoolean(0.12) ? 'reject' : 'approve',
            };
        });
    const monday = shiftDate(sample.today, 1 - getWeekday(sample.today));
    plans.push({
        employee: sample.findEmployee('Farhan Shaikh'),
        type: 'unpaid',
        from: monday,
        to: shiftDate(monday, 1),
        verb: 'approve',
    });
    return plans.map((plan) => ({
        date: shiftDate(plan.from, plan.type === 'sick' ? 0 : -4),
        time: '09:00',
        run: () => enterLeave(sample, plan),
    }));
}

async function requestUpcomingLeave(sample) {
    const nextMonday = shiftDate(sample.today, 8 - getWeekday(sample.today));
    const results = await sample.sendEmployeeRequests(
        UPCOMING_LEAVE.map(({ name, type, days, halfDay, note }) => {
            const [from, to] = days.map((dayCount) => shiftDate(nextMonday, dayCount));
            const payload = { leaveTypeId: sample.leaveTypes[type].id, from, to, halfDay, note };
            return { employeeId: sample.findEmployee(name).id, kind: 'leave', payload };
        }),
    );
    for (const [index, { verb }] of UPCOMING_LEAVE.entries()) {
        const { recordId } = results[index];
        if (verb && recordId) {
            await decideRequest(sample, await sample.hr.get(`/leave-requests/${recordId}`), verb);
        }
    }
}

export function planEvents(sample) {
    return [
        { date: sample.startDate, time: '08:30', run: () => addCalendar(sample) },
        ...planPastLeave(sample),
        {
            date: shiftDate(sample.today, -1),
            time: '16:20',
            run: () => requestUpcomingLeave(sample),
        },
    ];
}
