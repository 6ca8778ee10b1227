import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table pips (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            start date not null,
            "end" date not null check ("end" > start),
            goals text not null,
            status text not null default 'active'
                check (status in ('active', 'extended', 'passed', 'failed')),
            -- The latest check-in's.
            progress text,
            foreign key (company_id, employee_id) references employees
        );
        create unique index pips_running_unique on pips (company_id, employee_id)
            where status in ('active', 'extended');
        create index on pips (company_id, start, id);
        create index on pips (company_id, employee_id);

        create table pip_events (
            company_id uuid not null,
            pip_id uuid not null,
            id uuid not null,
            date date not null,
            user_id uuid not null,
            kind text not null check (
                kind in ('onTrack', 'atRisk', 'offTrack', 'extended', 'passed', 'failed')
            ),
            new_end date,
            note text not null,
            primary key (company_id, pip_id, id),
            foreign key (company_id, pip_id) references pips on delete cascade,
            foreign key (company_id, user_id) references users
        );
    `);
}
