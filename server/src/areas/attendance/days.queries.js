import { onForeignKey, selectFrom } from '#platform/database/queries.js';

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

/** `datesSource` is a subquery of dates. The record's fields are null for a day that has no record. */
function selectEmployedDays(context, datesSource) {
    return selectFrom(context, 'employees')
        .joinRaw('join ? days (date) on is_employed_on(employees, days.date)', [datesSource])
        .leftJoin('attendanceRecords as records', {
            'records.companyId': 'employees.companyId',
            'records.employeeId': 'employees.id',
            'records.date': 'days.date',
        })
        .select('days.date', 'employees.id as employeeId', 'employees.officeId')
        .select(RECORD_FIELDS.map((field) => `records.${field}`));
}

/** Selects everyone who is employed on `date`. */
export function selectDay(context, date) {
    return selectEmployedDays(context, context.db.raw('(select cast(? as date))', [date]))
        .join(...onForeignKey('departments', 'employees.departmentId'))
        .select(
            'employees.name as employeeName',
            'employees.code as employeeCode',
            'employees.departmentId',
            'departments.name as departmentName',
        );
}

/** Selects each of `dates` on which each of `employeeIds` is employed. */
export function selectDays(context, dates, employeeIds) {
    return selectEmployedDays(context, context.db.raw('unnest(cast(? as date[]))', [dates]))
        .whereIn('employees.id', employeeIds)
        .orderBy('days.date');
}

/**
 * Knex modifier for selectDay. `absentOfficeIds` are the offices that have an absentee; null stands
 * for no office. When there are none, the query needs only the records' partial indexes.
 */
export function whereDayFilter(query, filter, absentOfficeIds) {
    if (!filter) {
        return;
    }
    query.where((matching) => {
        matching.whereRaw(FILTER_CONDITIONS[filter]);
        if (FILTERS_WITH_ABSENCE.includes(filter) && absentOfficeIds.length > 0) {
            matching.orWhereRaw(
                `(is_present or leave_days > 0) is not true
                 and array_position(cast(? as uuid[]), employees.office_id) is not null`,
                [absentOfficeIds],
            );
        }
    });
}
