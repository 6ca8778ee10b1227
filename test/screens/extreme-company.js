import { shiftDate, shiftMonth, toMonth } from '@mohar/core/dates.js';
import { createRandom } from '../../dev/random.js';
import { drawPhoto } from '../../dev/sample/drawings.js';
import { inventIdentifiers, splitGross } from '../../dev/sample/people.js';
import { createCompanyDriver } from '../../dev/server/company-driver.js';
import { lockMonth, submitMonth } from '../../dev/server/payroll-driver.js';

// [name, monthly gross]. The first is the HR admin and the second the leader.
const PEOPLE = [
    ['Rajarajeshwari Thiruvananthapuram Subramaniam', 12_345_000],
    ['Venkatanarasimha Raju Chakravarthy Bommireddipalli', 98_765_000],
    ['Mohammed Abdul Rahman Siddiqui Aurangabadkar', 23_456_000],
];

const toEmail = (name) => `${name.split(' ')[0].toLowerCase()}@slvs.example`;

async function addEmployees(hr, today) {
    const random = createRandom('extreme-company');
    const department = await hr.post('/departments', {
        name: 'International Business Development and Partnerships',
    });
    const employees = [];
    for (const [name, gross] of PEOPLE) {
        const employee = await hr.post('/employees', {
            name,
            email: toEmail(name),
            code: `SLVS-INTL-00000${employees.length + 1}`,
            designation: 'Senior executive vice president, global operations',
            departmentId: department.id,
            state: 'KA',
            joinDate: shiftDate(today, -4_000),
            ...inventIdentifiers(random),
            ...splitGross(gross),
        });
        employees.push(employee);
    }
    return employees;
}

async function addRequests(hr, employeeId, today) {
    const leaveType = await hr.post('/leave-types', {
        name: 'Compensatory leave for holiday work',
        annualQuota: 120,
        carryForwardMax: 0,
    });
    await hr.post('/leave-requests', {
        employeeId,
        leaveTypeId: leaveType.id,
        from: shiftDate(today, 20),
        to: shiftDate(today, 70),
    });
    await hr.post('/loans', {
        employeeId,
        purpose: 'Purchase and renovation of the family’s ancestral house',
        principal: 123_456_789,
        ratePct: 8.75,
        tenureMonths: 60,
    });
    const receipt = await hr.uploadFile(await drawPhoto({ title: 'Air charter', lines: [] }));
    await hr.post('/reimbursements', {
        employeeId,
        category: 'Travel',
        amount: 12_345_678,
        spentOn: today,
        receiptKey: receipt.fileKey,
    });
}

/**
 * Creates a company in which every name is long and every amount is in crores. Last month's payroll
 * is locked and this month's is submitted. Returns its `hr` and `leader` clients.
 */
export async function createExtremeCompany(server, today) {
    const [[hrName], [leaderName]] = PEOPLE;
    const { hr, inviteUser } = await createCompanyDriver(server, {
        name: 'Sri Lakshmi Venkateswara Spinning and Weaving Mills Private Limited',
        state: 'KA',
        hrName,
        hrEmail: toEmail(hrName),
    });
    const { version } = await hr.get('/company');
    await hr.patch('/company', { version, ctcIncludesEmployerContributions: false });
    const employeeId = (await addEmployees(hr, today)).at(-1).id;
    const leader = await inviteUser({
        name: leaderName,
        email: toEmail(leaderName),
        role: 'leader',
    });
    const month = toMonth(today);
    await lockMonth(hr, shiftMonth(month, -1), leader);
    await hr.post('/pay-items', {
        employeeId,
        kind: 'earning',
        amount: 45_678_900,
        reason: 'Long-term incentive for the financial year',
        firstMonth: month,
    });
    await submitMonth(hr, month);
    await addRequests(hr, employeeId, today);
    return { hr, leader };
}
