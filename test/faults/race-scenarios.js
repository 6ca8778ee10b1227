import { shiftDate, toCompanyDate, toMonth } from '@mohar/core/dates.js';
import { drawPhoto } from '../../dev/sample/drawings.js';
import {
    approveMonth,
    declineOpenRateUpdates,
    lockMonth,
    prepareMonth,
    submitMonth,
} from '../../dev/server/payroll-driver.js';
import { enterCase, proposeMember } from '../support/committee.js';
import { PAYROLL_MONTH } from './installation.js';

const TODAY = toCompanyDate(Date.now());

/** Holds the fields of every raced verb. Each verb ignores those of the others. */
export const VERB_BODY = {
    reason: 'Decided in a race',
    reference: 'TRRN-1',
    filedOn: TODAY,
    paidOn: TODAY,
    noticeSentOn: TODAY,
    closedOn: TODAY,
    closingNote: 'Withdrawn',
    firstEmiMonth: toMonth(TODAY),
    end: shiftDate(TODAY, 60),
};

async function addForEmployee(company, path, values) {
    return company.hr.post(path, { employeeId: (await company.addEmployee()).id, ...values });
}

/** Adds requests for one employee whose balance covers one of them. Each has five working days. */
export async function addLeaveRequests(company, count) {
    const employeeId = (await company.addEmployee()).id;
    const leaveType = await company.hr.post('/leave-types', {
        name: 'Earned',
        annualQuota: 5,
        carryForwardMax: 0,
    });
    return Promise.all(
        Array.from({ length: count }, (_, index) => {
            const from = shiftDate(`${TODAY.slice(0, 4)}-06-01`, 7 * index);
            return company.hr.post('/leave-requests', {
                employeeId,
                leaveTypeId: leaveType.id,
                from,
                to: shiftDate(from, 6),
            });
        }),
    );
}

function addLoan(company) {
    return addForEmployee(company, '/loans', { principal: 12_000, ratePct: 0, tenureMonths: 12 });
}

async function addClaim(company) {
    const { fileKey } = await company.hr.uploadFile(await drawPhoto({ title: 'Taxi' }));
    return addForEmployee(company, '/reimbursements', {
        category: 'Travel',
        amount: 500,
        receiptKey: fileKey,
    });
}

async function submitSettlement({ hr, addEmployee }) {
    await declineOpenRateUpdates(hr);
    const { id } = await hr.postVerb('/employees', await addEmployee(), 'exit', {
        lastDay: `${PAYROLL_MONTH}-20`,
    });
    return hr.postVerb('/settlements', await hr.post('/settlements', { employeeId: id }), 'submit');
}

async function requestThresholdRaise({ hr }) {
    const { version } = await hr.get('/company');
    await hr.patch('/company', { version, approvalThresholdInr: 2_000_000 });
    return (await hr.listAll('/threshold-requests'))[0];
}

function prepareRunWith(advanceMonth) {
    return async ({ hr, addEmployee }) => {
        await addEmployee();
        return advanceMonth(hr, PAYROLL_MONTH);
    };
}

async function prepareFiling(company) {
    await prepareRunWith(lockMonth)(company);
    return (await company.hr.listAll('/filings', { kind: 'PF', period: PAYROLL_MONTH }))[0];
}

async function proposeRosterChange(company, decider) {
    await proposeMember(company, decider, 'presiding');
    return proposeMember(company, await company.addUser('manager'));
}

async function addCase(company) {
    await proposeMember(company, company.hr, 'presiding');
    return enterCase(company.hr, { filedOn: TODAY });
}

function approveAfter(path, addRecord) {
    return async (company) => company.hr.postVerb(path, await addRecord(company), 'approve');
}

/** `verbs` are a decision and its opposites. HR sends them, unless `role` names another. */
export const RACE_SCENARIOS = [
    {
        path: '/leave-requests',
        verbs: ['approve', 'reject', 'cancel'],
        addRecord: async (company) => (await addLeaveRequests(company, 1))[0],
    },
    { path: '/reimbursements', verbs: ['approve', 'reject'], addRecord: addClaim },
    { path: '/loans', verbs: ['approve', 'reject'], addRecord: addLoan },
    { path: '/loans', verbs: ['disburse', 'cancel'], addRecord: approveAfter('/loans', addLoan) },
    {
        path: '/payroll-runs',
        verbs: ['submit', 'compute'],
        addRecord: prepareRunWith(prepareMonth),
    },
    {
        path: '/payroll-runs',
        verbs: ['approve', 'send-back'],
        addRecord: prepareRunWith(submitMonth),
    },
    {
        path: '/payroll-runs',
        verbs: ['lock', 'send-back'],
        addRecord: prepareRunWith(approveMonth),
    },
    { path: '/settlements', verbs: ['approve', 'send-back'], addRecord: submitSettlement },
    {
        path: '/settlements',
        verbs: ['mark-paid'],
        addRecord: approveAfter('/settlements', submitSettlement),
    },
    {
        path: '/threshold-requests',
        verbs: ['approve', 'reject'],
        addRecord: requestThresholdRaise,
        role: 'leader',
    },
    {
        path: '/rate-updates',
        verbs: ['apply', 'decline'],
        addRecord: async ({ hr }) => (await hr.listAll('/rate-updates'))[0],
    },
    { path: '/filings', verbs: ['mark-filed'], addRecord: prepareFiling },
    {
        path: '/committee-members',
        verbs: ['confirm', 'decline'],
        addRecord: proposeRosterChange,
        role: 'manager',
    },
    {
        path: '/harassment-cases',
        verbs: ['start-inquiry', 'close-early'],
        addRecord: addCase,
        body: { outcome: 'withdrawn' },
    },
    {
        path: '/pips',
        verbs: ['conclude', 'extend'],
        addRecord: (company) =>
            addForEmployee(company, '/pips', {
                start: TODAY,
                end: shiftDate(TODAY, 30),
                goals: 'Goals',
            }),
        body: { outcome: 'passed' },
    },
    {
        path: '/policies',
        verbs: ['publish'],
        addRecord: ({ hr }) => hr.post('/policies', { title: 'Travel', bodyMd: 'Text' }),
    },
    {
        path: '/deletion-requests',
        verbs: ['complete'],
        addRecord: async (company) => (await company.addUser('manager')).post('/deletion-requests'),
    },
];
