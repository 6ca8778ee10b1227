import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { getOfficeOnDateSql } from './schedule.queries.js';

const RECORD_FIELDS = [
    'version',
    'inAt',
    'outAt',
    'lat',
    'lng',
    'distanceMetres',
    'lateMinutes',
    'leaveDays',
    'isLate',
    'isOutside',
    'corrections',
];

const FILTER_CONDITIONS = {
    onTime: 'is_present and not is_late and not is_outside',
    late: 'is_late',
    outside: 'is_outside',
    onLeave: 'leave_days > 0 and not is_present',
    absent: 'false',
    flagged: '(is_late or is_outside)',
};
const FILTERS_WITH_ABSENCE = ['absent', 'flagged'];
const OFFICE_ON_DAY = getOfficeOnDateSql('days.date');
const ABSENCE_CONDITION = `not coalesce(is_present or leave_days > 0, false)
    and array_position(cast(? as uuid[]), ${OFFICE_ON_DAY}) is not null`;

/**
 * `datesSource` is a subquery of dates. The record's fields are null for a day that has no record.
 * The LIMIT makes PostgreSQL look up each employee's record, instead of reading all of a date's
 * records. `isSparse` omits it, for a query that a partial index of the records can answer.
 */
function selectEmployedDays(context, datesSource, { isSparse } = {}) {
    return selectFrom(context, 'employees')
        .joinRaw('join ? days (date) on is_employed_on(employees, days.date)', [datesSource])
        .joinRaw(
            `left join lateral (
                 select * from attendance_records
                 where (company_id, employee_id, date) = (employees.company_id, employees.id, days.date)
                 ${isSparse ? '' : 'limit 1'}
             ) records on true`,
        )
        .select(
            'days.date',
            'employees.id as employeeId',
            context.db.raw(`${OFFICE_ON_DAY} as office_id`),
        )
        .select(RECORD_FIELDS.map((field) => `records.${field}`));
}

/**
 * Selects everyone who is employed on `date`, or those who match `filter`. `absentOfficeIds` are the
 * offices that have an absentee, where null stands for no office.
 */
export function selectDay(context, date, { filter, absentOfficeIds } = {}) {
    const hasAbsentees = FILTERS_WITH_ABSENCE.includes(filter) && absentOfficeIds.length > 0;
    const isSparse = Boolean(filter) && filter !== 'onTime' && !hasAbsentees;
    const query = selectEmployedDays(context, context.db.raw('(select cast(? as date))', [date]), {
        isSparse,
    })
        .join(...buildJoin('departments', 'employees.departmentId'))
        .select(
            'employees.name as employeeName',
            'employees.code as employeeCode',
            'employees.departmentId',
            'departments.name as departmentName',
        );
    if (hasAbsentees) {
        return query.whereRaw(`(${FILTER_CONDITIONS[filter]} or ${ABSENCE_CONDITION})`, [
            absentOfficeIds,
        ]);
    }
    return filter ? query.whereRaw(FILTER_CONDITIONS[filter]) : query;
}

/** Selects each of `dates` on which each of `employeeIds` is employed. */
export function selectDays(context, dates, employeeIds) {
    return selectEmployedDays(context, context.db.raw('unnest(cast(? as date[]))', [dates]))
        .whereIn('employees.id', employeeIds)
        .orderBy('days.date');
}
