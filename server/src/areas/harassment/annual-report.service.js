import { toYear } from '@mohar/core/dates.js';
import { countAnnualCases } from '@mohar/core/harassment/cases.js';
import { selectFrom } from '#platform/database/queries.js';
import { deleteRecord, insertRecord, lockRecord } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { listAccessibleCases } from './case-access.js';
import { getActorSeat } from './seats.service.js';

const WORKSHOP = {
    table: 'committeeWorkshops',
    name: 'committeeWorkshop',
    describe: (workshop) => `the workshop “${workshop.title}”`,
};

/** Counts only the actor's own cases: a total would reveal the others. */
export async function getAnnualReport(context, { year = toYear(context.today) }) {
    await getActorSeat(context);
    const workshops = await selectFrom(context, WORKSHOP.table)
        .whereBetween('heldOn', [`${year}-01-01`, `${year}-12-31`])
        .orderBy('heldOn');
    const counts = countAnnualCases(await listAccessibleCases(context), year, context.today);
    return { year, ...counts, workshops };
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
