import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- Like a code, a passkey proves an address, so it belongs to no company.
        create table passkeys (
            id uuid primary key,
            email text not null,
            credential_id text not null unique,
            public_key bytea not null,
            counter bigint not null,
            name text not null,
            created_at timestamptz not null,
            last_used_at timestamptz
        );
        create index on passkeys (email);

        create table passkey_challenges (
            challenge_hash text primary key,
            expires_at timestamptz not null
        );
        create index on passkey_challenges (expires_at);

        create table deletion_requests (
            ${RECORD_COLUMNS},
            user_id uuid,
            employee_id uuid,
            status text not null default 'received' check (status in ('received', 'done')),
            requested_at timestamptz not null,
            done_at timestamptz,
            -- Null when the person has no payroll records.
            retained_until date,
            check (num_nonnulls(user_id, employee_id) = 1),
            foreign key (company_id, user_id) references users,
            foreign key (company_id, employee_id) references employees
        );
        create unique index on deletion_requests (company_id, coalesce(user_id, employee_id))
            where status = 'received';
    `);
}
