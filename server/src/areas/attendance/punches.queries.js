import { groupBy } from '@mohar/core/collections.js';
import { toInstant } from '@mohar/core/dates.js';

/** Returns only the punches that were not stored before. */
export function insertPunches(context, punches) {
    return context
        .db('punches')
        .insert(punches.map((punch) => ({ ...punch, companyId: context.companyId })))
        .onConflict()
        .ignore()
        .returning('*');
}

/**
 * Returns a Map from employee id to their punches within two days of each `{ employeeId, date }`,
 * which is enough to work out the shifts of that date and of its neighbours.
 */
export async function loadNearbyPunches(context, keys) {
    const { rows } = await context.db.raw(
        `select distinct employee_id, at, direction, lat, lng
         from unnest(cast(:employeeIds as uuid[]), cast(:midnights as timestamptz[]))
             keys (employee_id, midnight)
         join punches using (employee_id)
         where company_id = :companyId
             and at between midnight - interval '48 hours' and midnight + interval '72 hours'`,
        {
            companyId: context.companyId,
            employeeIds: keys.map((key) => key.employeeId),
            midnights: keys.map((key) => toInstant(key.date, '00:00')),
        },
    );
    return groupBy(rows, (punch) => punch.employeeId);
}
