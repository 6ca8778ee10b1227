import { createWorkCalendar } from '@mohar/core/work-calendar.js';
import { selectFrom } from '#platform/database/queries.js';

/** Returns the company's work calendar, which is valid from `from` to `to` only. */
export async function loadWorkCalendar(context, { from, to }) {
    const offices = await selectFrom(context, 'offices')
        .whereNotNull('workWeek')
        .select('id', 'workWeek');
    const pastWorkWeeks = await selectFrom(context, 'pastWorkWeeks')
        .where('lastDate', '>=', from)
        .orderBy('lastDate');
    const holidays = await selectFrom(context, 'holidays')
        .whereBetween('date', [from, to])
        .select('date', 'name', 'officeId');
    return createWorkCalendar({
        workWeek: context.company.workWeek,
        offices,
        pastWorkWeeks,
        holidays,
    });
}
