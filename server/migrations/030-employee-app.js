export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create schema employee_app;

        create table employee_app.requests (
            key text primary key check (length(key) between 1 and 200),
            position bigint generated always as identity,
            employee_id uuid not null,
            -- The kind, payload and attachment are erased when the request is answered.
            kind text check (kind is not null or status <> 'pending'),
            payload jsonb,
            attachment bytea,
            status text not null default 'pending'
                check (status in ('pending', 'accepted', 'refused')),
            message text,
            record_id uuid,
            created_at timestamptz not null default now()
        );
        create index on employee_app.requests (position) where status = 'pending';
        create index on employee_app.requests (kind, position) where status = 'pending';
        create index on employee_app.requests (employee_id, position) where status = 'pending';

        -- A request names its employee but not the company.
        create index on employees (id);

        create view employee_app.request_results as
            select key, employee_id, status, message, record_id from employee_app.requests;
    `);
}
