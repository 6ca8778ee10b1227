import { getWeekday, shiftDate, toMonth } from '@mohar/core/dates.js';

/** The sample's scripted day is the one that has a correction. */
async function findScriptedRecord(sample, isMatch, date = sample.today) {
    const records = await sample.hr.listAll('/attendance', { date });
    return records.some((record) => record.correctedBy)
        ? records.find(isMatch)
        : findScriptedRecord(sample, isMatch, shiftDate(date, -1));
}

function defineDetailView(name, isMatch, options) {
    const getParams = async (sample) => ({
        id: (await findScriptedRecord(sample, isMatch)).id,
    });
    return { name, screen: 'PunchDetail', getParams, ...options };
}

function waitForMap(app) {
    return app.page.frameLocator('iframe').locator('canvas').first().waitFor({ state: 'attached' });
}

const getMonthParams = (sample) => ({ month: toMonth(sample.today) });

export const views = [
    { name: 'day', screen: 'Attendance' },
    {
        name: 'day-everyone',
        user: 'manager',
        screen: 'Attendance',
        prepare: (app) => app.tapTab('Everyone'),
    },
    { name: 'day-filters', screen: 'Attendance', prepare: (app) => app.tapButton('Filters') },
    {
        name: 'day-off',
        screen: 'Attendance',
        getParams: ({ today }) => ({ date: shiftDate(today, -getWeekday(today)) }),
    },
    defineDetailView('punch-outside', (day) => day.distanceMetres === 340, { prepare: waitForMap }),
    defineDetailView('punch-far', (day) => day.distanceMetres > 100_000, { prepare: waitForMap }),
    defineDetailView('punch-inside', (day) => day.distanceMetres === 45, {
        user: 'leader',
        prepare: (app) => waitForMap(app).then(() => app.tapButton('Show my position')),
    }),
    defineDetailView('punch-no-location', (day) => day.inAt && day.lat === null),
    defineDetailView('punch-corrected', (day) => day.correctedBy, { prepare: waitForMap }),
    defineDetailView('absent', (day) => day.status === 'absent'),
    defineDetailView('correction', (day) => day.correctedBy, {
        prepare: (app) => app.tapButton('Correct punch'),
    }),
    {
        name: 'employee-month',
        screen: 'Employee',
        getParams: (sample) => ({ id: sample.findEmployee('Pooja Kamath').id, tab: 'attendance' }),
    },
    { name: 'trend', screen: 'AttendanceTrend' },
    { name: 'absences', screen: 'Absences', getParams: getMonthParams },
    { name: 'offices', screen: 'Offices' },
    { name: 'office-new', screen: 'OfficeForm', prepare: waitForMap },
    {
        name: 'office',
        screen: 'OfficeForm',
        getParams: (sample) => ({ id: sample.offices.KA.id }),
        prepare: waitForMap,
    },
    { name: 'day-empty', user: 'emptyHr', screen: 'Attendance' },
    { name: 'trend-empty', user: 'emptyHr', screen: 'AttendanceTrend' },
    { name: 'absences-empty', user: 'emptyHr', screen: 'Absences', getParams: getMonthParams },
    { name: 'offices-empty', user: 'emptyHr', screen: 'Offices' },
];
