import { selectFrom } from '#platform/database/queries.js';

/** Returns the SQL for the office that a row of `employees` had on the date in `dateSql`. */
export function getOfficeOnDateSql(dateSql) {
    return `coalesce(
        (select past.office_id from past_offices past
         where (past.company_id, past.employee_id) = (employees.company_id, employees.id)
             and past.last_date >= ${dateSql}
         order by past.last_date
         limit 1),
        employees.office_id)`;
}

/** Returns `{ employeeId, date, officeId }` on `dates` for those of `employeeIds` who have since moved. */
export function loadPastOfficeDays(context, employeeIds, dates) {
    const moverIds = selectFrom(context, 'pastOffices')
        .whereRaw('employee_id = any(?)', [employeeIds])
        .whereRaw('last_date >= any(?)', [dates])
        .select('employeeId');
    return selectFrom(context, 'employees')
        .joinRaw('cross join unnest(cast(? as date[])) date', [dates])
        .whereIn('id', moverIds)
        .select('id as employeeId', 'date', {
            officeId: context.db.raw(getOfficeOnDateSql('date')),
        });
}

/** Returns null for a company in which nobody has punched. */
export async function loadFirstPunchDate(context) {
    const { rows } = await context.db.raw('select get_first_punch_date(?) as date', [
        context.companyId,
    ]);
    return rows[0].date;
}
