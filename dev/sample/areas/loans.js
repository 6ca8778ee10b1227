import { shiftDate, toMonth } from '@mohar/core/dates.js';

// [name, purpose, principal, yearly rate, months, days after the sample's start]
const PAID_OUT_LOANS = [
    ['Karthik Gowda', 'Two-wheeler', 90_000, 8, 18, 3],
    ['Imran Shaikh', 'Rent deposit', 12_000, 0, 3, 5],
    ['Manjunath Gowda', 'School fees', 36_000, 0, 12, 40],
    ['Meera Nair', 'Home repairs', 240_000, 9, 24, 68],
];
// [name, purpose, principal, months, days before today]
const OPEN_REQUESTS = [
    ['Pooja Kamath', 'Down payment on a flat', 1_200_000, 60, 4],
    ['Sneha Patil', 'Father’s surgery', 150_000, 24, 2],
    ['Nikhil Patil', 'Salary advance', 24_000, 6, 1],
];

async function requestLoan(sample, name, payload) {
    const employeeId = sample.findEmployee(name).id;
    const { recordId } = await sample.sendEmployeeRequest({ employeeId, kind: 'loan', payload });
    return sample.hr.get(`/loans/${recordId}`);
}

async function addApprovedLoan({ hr, findEmployee }, name, values) {
    const loan = await hr.post('/loans', { employeeId: findEmployee(name).id, ...values });
    return hr.postVerb('/loans', loan, 'approve');
}

function planPaidOutLoan(sample, [name, purpose, principal, ratePct, tenureMonths, dayOffset]) {
    const date = shiftDate(sample.startDate, dayOffset);
    async function run() {
        const values = { purpose, principal, ratePct, tenureMonths };
        const loan = await addApprovedLoan(sample, name, values);
        await sample.hr.postVerb('/loans', loan, 'disburse', { firstEmiMonth: toMonth(date) });
    }
    return { date, run };
}

export function planEvents(sample) {
    const laptopLoan = { purpose: 'Laptop', principal: 60_000, ratePct: 0, tenureMonths: 10 };
    return [
        ...PAID_OUT_LOANS.map((plan) => planPaidOutLoan(sample, plan)),
        ...OPEN_REQUESTS.map(([name, purpose, principal, tenureMonths, daysAgo]) => ({
            date: shiftDate(sample.today, -daysAgo),
            run: () => requestLoan(sample, name, { purpose, principal, tenureMonths }),
        })),
        {
            date: shiftDate(sample.today, -3),
            run: () => addApprovedLoan(sample, 'Revathi Prabhu', laptopLoan),
        },
    ];
}
