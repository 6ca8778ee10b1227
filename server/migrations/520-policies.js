import { createCounterTable } from './shared/counters.js';
import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

// Users call a published text a version. Here it is an edition, because `version` is the record's
// optimistic lock.
export function up(knex) {
    return knex.raw(`
        create table policies (
            ${RECORD_COLUMNS},
            title text not null,
            body_md text not null,
            status text not null default 'draft'
                check (status in ('draft', 'published', 'archived')),
            -- The latest published edition, or 0.
            edition integer not null default 0,
            published_at timestamptz,
            -- The next edition, while it is being written.
            draft_title text,
            draft_body_md text
        );
        create index on policies (company_id, title, id);

        create table policy_editions (
            company_id uuid not null,
            policy_id uuid not null,
            edition integer not null,
            title text not null,
            body_md text not null,
            published_at timestamptz not null,
            published_by uuid not null,
            primary key (company_id, policy_id, edition),
            foreign key (company_id, policy_id) references policies
        );
        create trigger append_only before update or delete or truncate on policy_editions
            for each statement execute function refuse_statement();

        create table policy_acks (
            company_id uuid not null,
            policy_id uuid not null,
            edition integer not null,
            employee_id uuid not null,
            acknowledged_at timestamptz not null,
            -- Copied from the employee, for policy_ack_counts.
            department_id uuid not null,
            is_active boolean not null,
            primary key (company_id, employee_id, policy_id, edition),
            foreign key (company_id, policy_id, edition) references policy_editions,
            foreign key (company_id, employee_id) references employees
        );

        ${createCounterTable({
            table: 'policy_ack_counts',
            source: 'policy_acks',
            keys: { policy_id: 'uuid', edition: 'integer', department_id: 'uuid' },
            counts: { ack_count: 'is_active' },
        })}

        create view employee_app.policies as
            select company_id, id, title, body_md, edition as version, published_at
            from policies
            where status = 'published';

        create view employee_app.policy_acks as
            select acks.company_id, employee_id, policy_id, edition as version, acknowledged_at
            from policy_acks acks
            join employees on (employees.company_id, employees.id) = (acks.company_id, employee_id);
    `);
}
