import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table incidents (
            ${RECORD_COLUMNS},
            title text not null,
            description text,
            location text,
            severity text not null check (severity in ('low', 'medium', 'high')),
            status text not null default 'open'
                check (status in ('open', 'investigating', 'resolved', 'closed')),
            occurred_at timestamptz not null,
            -- Null for a company-wide incident, which managers do not see.
            department_id uuid,
            reported_by uuid not null,
            owner_id uuid,
            employee_ids uuid[] not null,
            constraint incidents_department_exists
                foreign key (company_id, department_id) references departments,
            foreign key (company_id, reported_by) references users,
            foreign key (company_id, owner_id) references users
        );
        create index on incidents (company_id, occurred_at, id);
        create index on incidents (company_id, department_id, occurred_at, id);
        create index on incidents (company_id, occurred_at, id)
            where status in ('open', 'investigating');

        create table incident_events (
            company_id uuid not null,
            incident_id uuid not null,
            id uuid not null,
            at timestamptz not null,
            user_id uuid not null,
            kind text not null,
            title text not null,
            -- The title ends with this user's name, which is joined so that an erasure reaches it.
            owner_id uuid,
            note text,
            primary key (company_id, incident_id, id),
            foreign key (company_id, incident_id) references incidents,
            foreign key (company_id, user_id) references users
        );

        create table rcas (
            ${RECORD_COLUMNS},
            incident_id uuid not null,
            causes text[] not null,
            constraint rcas_incident_unique unique (company_id, incident_id),
            foreign key (company_id, incident_id) references incidents
        );

        create table rca_actions (
            ${RECORD_COLUMNS},
            rca_id uuid not null,
            text text not null,
            owner_id uuid not null,
            due date not null,
            done boolean not null default false,
            foreign key (company_id, rca_id) references rcas,
            foreign key (company_id, owner_id) references users
        );
        create index on rca_actions (company_id, rca_id);
        create index on rca_actions (company_id, owner_id, due, id) where not done;
    `);
}
