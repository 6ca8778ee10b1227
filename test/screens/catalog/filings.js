import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { setPermission } from '../../support/phone.js';

function findFiling(isMatch) {
    return async (sample) => ({ id: (await sample.hr.listAll('/filings')).findLast(isMatch).id });
}

const findLockedFiling = (kind) =>
    findFiling((filing) => filing.kind === kind && filing.amount !== null);
const findOverdueFiling = findFiling((filing) => filing.status === 'overdue');
const findFiledDeposit = findFiling((filing) => filing.kind === 'TDS' && filing.status === 'filed');
const chooseQueue = (queue) => () => ({ queue });
const chooseMonth = (offset) => (sample) => ({ month: shiftMonth(toMonth(sample.today), offset) });

export const views = [
    { name: 'list', screen: 'Filings' },
    { name: 'calendar', screen: 'ComplianceCalendar' },
    { name: 'provident-fund', screen: 'Filing', getParams: findLockedFiling('PF') },
    {
        name: 'short-paid',
        screen: 'Filing',
        getParams: findFiling((filing) => filing.difference < 0),
    },
    { name: 'list-filed', screen: 'Filings', getParams: chooseMonth(-3) },
    { name: 'list-before-lock', user: 'emptyHr', screen: 'Filings', getParams: chooseMonth(0) },
    { name: 'list-empty', user: 'emptyHr', screen: 'Filings', getParams: chooseMonth(-12) },
    {
        name: 'overdue-empty',
        user: 'emptyHr',
        screen: 'FilingQueue',
        getParams: chooseQueue('overdue'),
    },
    { name: 'own-deadlines-empty', user: 'emptyHr', screen: 'RecurringDeadlines' },
    {
        name: 'overdue-as-leader',
        user: 'leader',
        screen: 'FilingQueue',
        getParams: chooseQueue('overdue'),
    },
    { name: 'calendar-not-permitted', user: 'manager', screen: 'ComplianceCalendar' },
    {
        name: 'calendar-day',
        screen: 'ComplianceCalendar',
        prepare: (app) => app.tapButton(/^\w+ 15 \w+,/),
    },
    {
        name: 'mark-filed',
        user: 'secondHr',
        screen: 'FilingForm',
        getParams: findOverdueFiling,
        prepare: (app) => app.fillField('Amount paid', 1000),
    },
    { name: 'correction', screen: 'FilingForm', getParams: findFiledDeposit },
    {
        name: 'reopen',
        screen: 'Filing',
        getParams: findFiledDeposit,
        prepare: (app) => app.tapButton('Not filed'),
    },
    {
        name: 'due-date',
        screen: 'Filing',
        getParams: findOverdueFiling,
        prepare: (app) => app.tapButton(/Due date/),
    },
    { name: 'ecr-file', screen: 'FilingFile', getParams: findLockedFiling('PF') },
    { name: 'deductee-file', screen: 'FilingFile', getParams: findLockedFiling('TDS_RETURN') },
    { name: 'schemes', screen: 'FilingSettings' },
    { name: 'notifications', screen: 'ReminderSettings' },
    { name: 'own-deadlines', screen: 'RecurringDeadlines' },
    {
        name: 'own-deadline-form',
        screen: 'RecurringDeadlineForm',
        prepare: (app) => app.tapButton('Save deadline'),
    },
    {
        name: 'yearly-certificate',
        screen: 'Filing',
        getParams: findLockedFiling('TDS_CERTIFICATE'),
    },
    {
        name: 'calendar-denied',
        screen: 'Filing',
        getParams: findOverdueFiling,
        async prepare(app) {
            await setPermission(app, 'calendar', false);
            await app.tapRow('Add to your calendar');
        },
    },
];
