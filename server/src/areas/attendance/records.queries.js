import { acquireLock, selectFrom } from '#platform/database/queries.js';
import { getOfficeOnDateSql } from './schedule.queries.js';

// Without it, a record that is added during a transfer or an exit would keep the old employee fields.
const EMPLOYEE_FIELDS_LOCK = 'attendanceEmployeeFields';
const OFFICE_ON_DATE = getOfficeOnDateSql('date');

/** Locks and returns the record of each distinct `{ employeeId, date }`, adding those that are missing. */
export async function lockRecords(context, keys) {
    await acquireLock(context, EMPLOYEE_FIELDS_LOCK);
    const { rows } = await context.db.raw(
        `insert into attendance_records as records
            (company_id, employee_id, date, department_id, office_id, is_employed)
         select company_id, id, date, department_id, ${OFFICE_ON_DATE},
             is_employed_on(employees, date)
         from unnest(cast(:employeeIds as uuid[]), cast(:dates as date[])) keys (id, date)
         join employees using (id)
         where company_id = :companyId and employees.id = any(:employeeIds)
         order by date, id
         on conflict (company_id, date, employee_id) do update set version = records.version
         returning *`,
        {
            companyId: context.companyId,
            employeeIds: keys.map((key) => key.employeeId),
            dates: keys.map((key) => key.date),
        },
    );
    return rows;
}

export function saveRecords(context, records) {
    return context.db.raw(
        `update attendance_records records
         set (version, rules, corrections, in_at, out_at, late_minutes, lat, lng, distance_metres,
                 is_outside)
             = (version + 1, saved.rules, saved.corrections, "inAt", "outAt", "lateMinutes",
                 saved.lat, saved.lng, "distanceMetres", "isOutside")
         from json_to_recordset(:records) as saved ("employeeId" uuid, date date, rules jsonb,
             corrections jsonb, "inAt" timestamptz, "outAt" timestamptz, "lateMinutes" integer,
             lat float, lng float, "distanceMetres" integer, "isOutside" boolean)
         where company_id = :companyId and employee_id = any(:employeeIds)
             and (employee_id, records.date) = ("employeeId", saved.date)`,
        {
            companyId: context.companyId,
            employeeIds: records.map((record) => record.employeeId),
            records: JSON.stringify(records),
        },
    );
}

export async function copyEmployeeFields(context, { employeeIds }) {
    await acquireLock(context, EMPLOYEE_FIELDS_LOCK, { isShared: true });
    await context.db.raw(
        `update attendance_records records
         set (department_id, office_id, is_employed)
             = (employees.department_id, ${OFFICE_ON_DATE}, is_employed_on(employees, date))
         from employees
         where employees.company_id = :companyId and employees.id = any(:employeeIds)
             and (records.company_id, records.employee_id) = (employees.company_id, employees.id)
             and (records.department_id, records.office_id, is_employed) is distinct from
                 (employees.department_id, ${OFFICE_ON_DATE}, is_employed_on(employees, date))`,
        { companyId: context.companyId, employeeIds },
    );
}

// One statement, so that it locks every record before any count, as the punch intake does.
export function copyLeaveDays(context, { employeeIds, from, to }) {
    const isInScope =
        'company_id = :companyId and employee_id = any(:employeeIds) and date between :from and :to';
    return context.db.raw(
        `insert into attendance_records
            (company_id, employee_id, date, department_id, office_id, is_employed, leave_days)
         select company_id, employee_id, date, department_id, ${OFFICE_ON_DATE},
             is_employed_on(employees, date), coalesce(days, 0)
         from (select employee_id, date, days from leave_days where ${isInScope}) approved
         full join (select employee_id, date, leave_days from attendance_records where ${isInScope})
             copied using (employee_id, date)
         join employees on company_id = :companyId and id = employee_id and id = any(:employeeIds)
         where coalesce(days, 0) <> coalesce(leave_days, 0)
         order by date, employee_id
         on conflict (company_id, date, employee_id) do update set leave_days = excluded.leave_days`,
        { companyId: context.companyId, employeeIds, from, to },
    );
}

/** Times stay, because the muster roll is a statutory register. */
export async function eraseLocations(context, { employeeId }) {
    const noPoint = { lat: null, lng: null };
    const correctionsWithoutReasons = context.db.raw(
        "(select coalesce(jsonb_agg(value - 'reason'), '[]') from jsonb_array_elements(corrections))",
    );
    await selectFrom(context, 'punches').where({ employeeId }).update(noPoint);
    await selectFrom(context, 'attendanceRecords')
        .where({ employeeId })
        .update({ ...noPoint, distanceMetres: null, corrections: correctionsWithoutReasons });
}
