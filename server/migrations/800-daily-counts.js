import { createCounterTable } from './shared/counters.js';

export { refuseRollback as down } from './shared/helpers.js';

const ATTENDANCE_COUNT_COLUMNS = [
    'present_count',
    'on_time_count',
    'late_count',
    'outside_count',
    'on_leave_count',
];

export function up(knex) {
    return knex.raw(`
        ${createCounterTable({
            table: 'office_attendance_counts',
            source: 'attendance_counts',
            keys: { date: 'date', office_id: 'uuid' },
            counts: Object.fromEntries(ATTENDANCE_COUNT_COLUMNS.map((column) => [column, column])),
        })}

        ${createCounterTable({
            table: 'leave_counts',
            source: 'leave_requests',
            join: `cross join lateral (
                select cast(jsonb_array_elements_text(working_dates) as date) as date
            ) dates`,
            keys: { date: 'date', department_id: 'uuid' },
            counts: { approved_count: "status = 'approved'", pending_count: "status = 'pending'" },
        })}
        create index on leave_counts (company_id, department_id, date);
    `);
}
