import { getWeekday, shiftDate, toMonth } from '@mohar/core/dates.js';
import { formatWeekdayDate } from '@mohar/core/format.js';

function findRequest(filters) {
    return async (sample) => {
        const { items } = await sample.hr.get('/leave-requests', filters);
        return { id: items[0].id };
    };
}

function getLedgerParams(sample) {
    return {
        employeeId: sample.findEmployee('Nikhil Patil').id,
        leaveTypeId: sample.leaveTypes.earned.id,
    };
}

async function selectNextThursday(app, { today }) {
    const date = shiftDate(today, 11 - getWeekday(today));
    if (toMonth(date) !== toMonth(today)) {
        await app.tapButton('Next month');
    }
    await app.tapRow(formatWeekdayDate(date));
}

const openTab = (tab) => ({ screen: 'Leave', getParams: () => ({ tab }) });
const pendingRequest = {
    screen: 'LeaveRequest',
    getParams: findRequest({ status: 'pending', q: 'Meera Nair' }),
};
const approvedRequest = { screen: 'LeaveRequest', getParams: findRequest({ status: 'approved' }) };

export const views = [
    { name: 'inbox', screen: 'Leave' },
    { name: 'override', screen: 'Leave', prepare: (app) => app.tapButton('Review override') },
    { name: 'calendar', user: 'manager', ...openTab('calendar'), prepare: selectNextThursday },
    { name: 'reject', user: 'manager', screen: 'Leave', prepare: (app) => app.tapButton('Reject') },
    {
        name: 'blocked',
        user: 'weavingManager',
        screen: 'Leave',
        prepare: (app) => app.tapButton('Approve'),
    },
    { name: 'inbox-leader', user: 'leader', screen: 'Leave' },
    { name: 'request-read-only', user: 'leader', ...pendingRequest },
    {
        name: 'selecting',
        screen: 'Leave',
        async prepare(app) {
            await app.tapButton('Select');
            await app.page.getByRole('checkbox').first().click();
        },
    },
    { name: 'filters', screen: 'Leave', prepare: (app) => app.tapButton('Filters') },
    { name: 'calendar-company', ...openTab('calendar') },
    { name: 'history', ...openTab('history') },
    { name: 'balances', ...openTab('balances') },
    { name: 'request-pending', ...pendingRequest },
    { name: 'request-approved', ...approvedRequest },
    {
        name: 'request-cancel',
        ...approvedRequest,
        prepare: (app) => app.tapButton('Cancel this leave'),
    },
    { name: 'request-edit', ...pendingRequest, screen: 'LeaveRequestForm' },
    {
        name: 'request-form-errors',
        screen: 'LeaveRequestForm',
        prepare: (app) => app.tapButton('Save request'),
    },
    {
        name: 'employee-tab',
        screen: 'Employee',
        getParams: (sample) => ({ id: sample.findEmployee('Pooja Kamath').id, tab: 'leave' }),
    },
    { name: 'ledger', screen: 'LeaveLedger', getParams: getLedgerParams },
    {
        name: 'ledger-adjust',
        screen: 'LeaveLedger',
        getParams: getLedgerParams,
        prepare: (app) => app.tapButton('Adjust balance'),
    },
    { name: 'types', screen: 'LeaveTypes' },
    {
        name: 'type-form',
        screen: 'LeaveTypeForm',
        getParams: (sample) => ({ id: sample.leaveTypes.earned.id }),
    },
    { name: 'holidays', screen: 'Holidays' },
    { name: 'holiday-form', screen: 'Holidays', prepare: (app) => app.tapRow('Shivaji Jayanti') },
    { name: 'work-week', screen: 'WorkWeek' },
    {
        name: 'work-week-office',
        screen: 'WorkWeek',
        getParams: (sample) => ({ officeId: sample.offices.TS.id }),
    },
    { name: 'decision-queue-empty', screen: 'DecisionQueue' },
    { name: 'inbox-empty', user: 'emptyHr', screen: 'Leave' },
    { name: 'history-empty', user: 'emptyHr', ...openTab('history') },
    { name: 'balances-empty', user: 'emptyHr', ...openTab('balances') },
    { name: 'types-empty', user: 'emptyHr', screen: 'LeaveTypes' },
    { name: 'holidays-empty', user: 'emptyHr', screen: 'Holidays' },
];
