import { toYear } from '@mohar/core/dates.js';
import { countAnnualCases } from '@mohar/core/harassment/cases.js';
import { selectFrom } from '#platform/database/queries.js';
import { deleteRecord, insertRecord, lockRecord } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { listAccessibleCases, listCountableCases } from './case-access.js';
import { getActorSeat } from './seats.service.js';

const WORKSHOP = {
    table: 'committeeWorkshops',
    name: 'committeeWorkshop',
    describe: (workshop) => `the workshop “${workshop.title}”`,
};

/**
 * An ended year's totals go to the employer under section 21 of the Act. Until the year ends, only
 * the actor's own cases are counted: a running total would reveal each step of the others.
 */
export async function getAnnualReport(context, { year = toYear(context.today) }) {
    const seat = await getActorSeat(context);
    const workshops = await selectFrom(context, WORKSHOP.table)
        .whereBetween('heldOn', [`${year}-01-01`, `${year}-12-31`])
        .orderBy('heldOn');
    const hasYearEnded = year < toYear(context.today);
    const cases = await (hasYearEnded
        ? listCountableCases(context, seat)
        : listAccessibleCases(context));
    return { year, hasYearEnded, ...countAnnualCases(cases, year, context.today), workshops };
}

export async function addWorkshop(context, values) {
    await getActorSeat(context);
    if (values.heldOn > context.today) {
        throw new FieldError({ heldOn: 'Add a workshop once it has been held' });
    }
    return insertRecord(context, WORKSHOP, values);
}

export async function deleteWorkshop(context, id) {
    await getActorSeat(context);
    await deleteRecord(context, WORKSHOP, await lockRecord(context, WORKSHOP, id));
}
