import {
    getFinancialYear,
    getMonthEnd,
    getMonthStart,
    listMonths,
    shiftDate,
    shiftMonth,
    toMonth,
} from '@mohar/core/dates.js';
import { createRandom } from '../../random.js';
import {
    declineOpenRateUpdates,
    extendTaxTables,
    prepareMonth,
    sendRunVerb,
} from '../../server/payroll-driver.js';
import { toSampleEmail } from '../organisation.js';
import { inventIdentifiers, splitGross } from '../people.js';

// [name, months before the current one, new gross]
const RAISES = [
    ['Revathi Prabhu', 3, 68_000],
    ['Joseph Mathew', 2, 84_000],
    ['Meera Nair', 0, 92_000],
    ['Karthik Gowda', 0, 51_000],
    ['Shruti Hegde', 0, 64_000],
];
const OLD_REGIME_DECLARATIONS = {
    'Nitin Kamath': {
        investments: 150_000,
        nps: 50_000,
        healthInsurance: 25_000,
        homeLoanInterest: 200_000,
    },
    'Pooja Kamath': {
        rentAnnual: 360_000,
        rentCity: 'bengaluru',
        investments: 120_000,
        parentsHealthInsurance: 42_000,
        areParentsSenior: true,
    },
};

function addEmployee(sample, { department, gross, ...person }) {
    const departmentId = sample.departments[department].id;
    return sample.hr.post('/employees', {
        ...inventIdentifiers(createRandom(person.name)),
        ...splitGross(gross),
        email: toSampleEmail(person.name),
        departmentId,
        managerId: sample.employees.find((employee) => employee.departmentId === departmentId).id,
        officeId: sample.offices.KA.id,
        ...person,
    });
}

function addPayItem({ hr, findEmployee }, name, item) {
    return hr.post('/pay-items', { employeeId: findEmployee(name).id, kind: 'earning', ...item });
}

function addRaise({ hr, findEmployee }, name, month, gross) {
    return hr.post(`/employees/${findEmployee(name).id}/salaries`, {
        effectiveFrom: getMonthStart(month),
        ...splitGross(gross),
    });
}

async function setUpPayroll(sample) {
    const { hr, startDate, today, findEmployee } = sample;
    await declineOpenRateUpdates(hr, 'Waiting for our accountant’s advice');
    for (const financialYear of new Set([startDate, today].map(getFinancialYear))) {
        await extendTaxTables(hr, financialYear);
        for (const [name, declarations] of Object.entries(OLD_REGIME_DECLARATIONS)) {
            await hr.put(`/employees/${findEmployee(name).id}/tax-years/${financialYear}`, {
                regime: 'old',
                declarations,
            });
        }
    }
    await addPayItem(sample, 'Karthik Gowda', {
        amount: 2_500,
        reason: 'Night shift allowance',
        firstMonth: toMonth(startDate),
        isRecurring: true,
    });
}

function planLockedMonth({ hr, users }, month) {
    let run;
    async function submitRun() {
        run = await prepareMonth(hr, month);
        if (run.reviewItems.some(({ code }) => code === 'assumedOpening')) {
            run = await sendRunVerb(hr, run, 'confirm-tax-openings');
        }
        run = await sendRunVerb(hr, run, 'submit');
    }
    async function approveRun() {
        run = await sendRunVerb(users.leader, run, 'approve');
    }
    const date = `${month}-28`;
    return [
        { date, time: '17:05', run: submitRun },
        { date, time: '17:20', run: approveRun },
        { date, time: '17:25', run: () => sendRunVerb(hr, run, 'lock') },
    ];
}

function planLeaver(sample, month) {
    const { hr, startDate } = sample;
    const lastDay = getMonthEnd(month);
    let leaver;
    async function addLeaver() {
        leaver = await addEmployee(sample, {
            name: 'Girish Kulkarni',
            code: 'KL-0140',
            gender: 'male',
            designation: 'Maintenance engineer',
            department: 'Weaving',
            gross: 44_000,
            joinDate: shiftDate(startDate, -2_300),
        });
    }
    async function settleLeaver() {
        await hr.postVerb('/employees', leaver, 'exit', { lastDay, reason: 'Moving to Hubballi' });
        const draft = await hr.post('/settlements', { employeeId: leaver.id });
        await hr.postVerb(
            '/settlements',
            await hr.postVerb('/settlements', draft, 'submit'),
            'approve',
        );
    }
    return [
        { date: startDate, time: '08:30', run: addLeaver },
        { date: `${month}-27`, run: settleLeaver },
    ];
}

/** Leaves a joiner without an IFSC and a net below 0 as blockers, and one line held. */
async function computeCurrentMonth(sample, month) {
    const { hr, findEmployee } = sample;
    await addEmployee(sample, {
        name: 'Tanya Fernandes',
        code: 'KL-0141',
        gender: 'female',
        designation: 'Textile designer',
        department: 'Design',
        gross: 48_000,
        joinDate: sample.today,
        ifsc: null,
    });
    await addRaise(sample, 'Nikhil Patil', shiftMonth(month, -1), 45_000);
    await addPayItem(sample, 'Pooja Kamath', {
        amount: 15_000,
        reason: 'Sales incentive',
        firstMonth: month,
    });
    await addPayItem(sample, 'Manjunath Gowda', {
        kind: 'deduction',
        amount: 18_000,
        reason: 'Festival advance',
        firstMonth: month,
    });
    const employee = await hr.get(`/employees/${findEmployee('Sneha Patil').id}`);
    await hr.patch(`/employees/${employee.id}`, {
        version: employee.version,
        bankAccount: '917010045528301',
        ifsc: 'UTIB0000194',
    });
    const run = await prepareMonth(hr, month);
    await hr.patch(`/payroll-runs/${run.id}/lines/${employee.id}`, {
        version: run.version,
        held: true,
        holdReason: 'Until her new account is confirmed',
    });
}

export function planEvents(sample) {
    const currentMonth = toMonth(sample.today);
    const pastMonths = listMonths(toMonth(sample.startDate), shiftMonth(currentMonth, -1));
    return [
        { date: sample.startDate, time: '09:00', run: () => setUpPayroll(sample) },
        ...RAISES.map(([name, monthsAgo, gross]) => {
            const month = shiftMonth(currentMonth, -monthsAgo);
            return { date: getMonthStart(month), run: () => addRaise(sample, name, month, gross) };
        }),
        ...planLeaver(sample, pastMonths.at(-1)),
        ...pastMonths.flatMap((month) => planLockedMonth(sample, month)),
        // Last of all events, so that no input changes after it.
        { date: sample.today, time: '23:59', run: () => computeCurrentMonth(sample, currentMonth) },
    ];
}
