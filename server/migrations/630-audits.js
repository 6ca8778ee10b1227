import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table audits (
            ${RECORD_COLUMNS},
            kind text not null check (kind in ('dataQuality', 'compliance')),
            run_number integer not null,
            run_at timestamptz not null,
            run_by uuid not null,
            open_count integer not null,
            new_count integer not null,
            fixed_count integer not null,
            -- [{ ruleId, title, openCount, newCount, fixedCount }]
            rules jsonb not null,
            unique (company_id, kind, run_number),
            foreign key (company_id, run_by) references users
        );

        -- A finding outlives the run that found it, so that it keeps its assignee. There are no
        -- foreign keys, because a run can insert a row for every employee.
        create table audit_findings (
            company_id uuid not null,
            id uuid not null,
            version integer not null default 1,
            updated_at timestamptz not null,
            kind text not null,
            rule_id text collate "C" not null,
            record_ref text not null,
            employee_id uuid,
            subject text collate "C" not null,
            message text not null,
            -- { screen, params }: where the app mends it.
            link json not null,
            first_run_number integer not null,
            -- The first run that no longer found it.
            fixed_run_number integer,
            fixed boolean generated always as (fixed_run_number is not null) stored,
            assignee_id uuid,
            due date,
            primary key (company_id, id)
        );
        create index on audit_findings (company_id, rule_id, fixed, subject, id);
        create index on audit_findings (company_id, assignee_id, fixed, rule_id, subject, id)
            include (due) where assignee_id is not null;
    `);
}
