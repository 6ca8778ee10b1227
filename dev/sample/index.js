import { getMonthStart, shiftMonth, toCompanyDate, toInstant, toMonth } from '@mohar/core/dates.js';
import { importDirectory } from '../import-directory.js';
import { createCompanyDriver } from '../server/company-driver.js';
import { addOrganisation, toSampleEmail } from './organisation.js';

const HISTORY_MONTH_COUNT = 5;

export const EMPTY_COMPANY = {
    name: 'Nilgiri Foods',
    state: 'KA',
    hrName: 'Priya Sharma',
    hrEmail: 'priya.sharma@nilgirifoods.example',
};

export function createEmptyCompany(server) {
    return createCompanyDriver(server, EMPTY_COMPANY);
}

/**
 * Each file in areas/ exports `planEvents(sample)`, which returns `[{ date, time?, run() }]`.
 * Events run in time order with the clock set to their time. Those dated after today are skipped.
 */
async function playHistory(sample, now, areaNames) {
    const modules = await importDirectory(new URL('areas/', import.meta.url));
    const events = modules
        .filter(({ name }) => areaNames?.includes(name) ?? true)
        .flatMap(({ exports }) => exports.planEvents(sample))
        .filter((event) => event.date <= sample.today)
        .map((event) => ({ ...event, instant: toInstant(event.date, event.time ?? '11:00') }))
        .sort((first, second) => first.instant - second.instant);
    for (const event of events) {
        sample.server.clock.setTime(Math.min(event.instant, now));
        await event.run();
    }
}

/**
 * Creates Kaveri Looms through the real API: about 60 people, with history up to the server's today.
 * `areaNames` limits the history to those files of areas/.
 */
export async function createSampleCompany(server, areaNames) {
    const now = server.clock.now();
    const seedingStartedAt = Date.now();
    const today = toCompanyDate(now);
    const startDate = getMonthStart(shiftMonth(toMonth(today), -HISTORY_MONTH_COUNT));
    server.clock.setTime(toInstant(startDate, '08:00'));
    const company = await createCompanyDriver(server, {
        name: 'Kaveri Looms',
        state: 'KA',
        hrName: 'Ananya Rao',
        hrEmail: toSampleEmail('Ananya Rao'),
    });
    const sample = {
        ...company,
        today,
        startDate,
        offices: {},
        departments: {},
        employees: [],
        users: { hr: company.hr },
        findEmployee: (name) => sample.employees.find((employee) => employee.name === name),
    };
    await addOrganisation(sample);
    await playHistory(sample, now, areaNames);
    server.clock.setTime(now.getTime() + Date.now() - seedingStartedAt);
    return sample;
}
