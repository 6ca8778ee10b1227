import { createCounterTable } from './shared/counters.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create function is_employed_on(employee employees, day date) returns boolean
        language sql stable as $$
            select employee.status <> 'draft' and (
                day between employee.join_date and coalesce(employee.last_day, 'infinity')
                or jsonb_path_exists(
                    employee.past_employments,
                    '$[*] \\? (@.joinDate <= $day && @.lastDay >= $day)',
                    jsonb_build_object('day', day)
                )
            )
        $$;
        -- A date's headcount is today's, adjusted by those who joined or left since.
        create index employees_by_last_day on employees (company_id, last_day)
            where last_day is not null;

        -- As the employee app sent them. A correction never changes these rows.
        create table punches (
            company_id uuid not null,
            employee_id uuid not null,
            at timestamptz(3) not null,
            direction text not null check (direction in ('in', 'out')),
            lat double precision,
            lng double precision,
            primary key (company_id, employee_id, at, direction),
            foreign key (company_id, employee_id) references employees
        );

        -- One row for each day that has a punch, a correction or leave. Absence is derived on reading.
        create table attendance_records (
            company_id uuid not null,
            employee_id uuid not null,
            date date not null,
            version integer not null default 1,
            -- Copied from the employee and from leave_days, for attendance_counts.
            department_id uuid not null,
            office_id uuid,
            is_employed boolean not null,
            leave_days numeric(2, 1) not null default 0,
            -- The office's name, point, geofence and late time when the day was first evaluated.
            rules jsonb,
            -- Oldest first: [{ inAt, outAt, reason, correctedBy, correctedAt }].
            corrections jsonb not null default '[]',
            in_at timestamptz,
            out_at timestamptz,
            late_minutes integer not null default 0,
            lat double precision,
            lng double precision,
            distance_metres integer,
            is_outside boolean not null default false,
            is_present boolean generated always as (in_at is not null or out_at is not null) stored,
            is_late boolean generated always as (late_minutes > 0 and leave_days = 0) stored,
            primary key (company_id, date, employee_id),
            foreign key (company_id, employee_id) references employees
        );
        -- The employee app filters on employee_id alone.
        create index on attendance_records (employee_id, date);
        create index on attendance_records (company_id, date) where is_late or is_outside;
        create index on attendance_records (company_id, date) where leave_days > 0;

        ${createCounterTable({
            table: 'attendance_counts',
            source: 'attendance_records',
            keys: { date: 'date', department_id: 'uuid', office_id: 'uuid' },
            counts: {
                present_count: 'is_employed and is_present',
                on_time_count: 'is_employed and is_present and not is_late and not is_outside',
                late_count: 'is_employed and is_late',
                outside_count: 'is_employed and is_outside',
                on_leave_count: 'is_employed and not is_present and leave_days > 0',
            },
        })}

        create view employee_app.attendance as
            select company_id, employee_id, date, in_at, out_at, lat, lng, is_late,
                is_outside as is_outside_geofence,
                case when is_late then 'late' when is_outside then 'outsideGeofence' else 'ok' end
                    as flag,
                corrections -> -1 ->> 'reason' as correction_reason
            from attendance_records
            where is_present;
    `);
}
