import { getMonthStart, listMonths, toMonth } from '@mohar/core/dates.js';

/** Stands for the hourly schedule, on each date on which it has work to do. */
export function planEvents(sample) {
    const laterMonths = listMonths(toMonth(sample.startDate), toMonth(sample.today)).slice(1);
    const dates = [...laterMonths.map(getMonthStart), sample.today];
    return dates.map((date) => ({ date, time: '00:00', run: sample.runScheduledTasks }));
}
