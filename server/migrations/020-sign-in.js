export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- A code proves an address, not a membership, so it belongs to no company.
        create table sign_in_codes (
            email_hash text primary key,
            code_hash text not null,
            attempt_count integer not null,
            expires_at timestamptz not null
        );

        create table sessions (
            company_id uuid not null,
            id uuid not null,
            user_id uuid not null,
            device_name text,
            -- Each refresh issues the tokens of the next generation.
            generation integer not null default 1,
            -- The newest generation that the device is known to have received.
            confirmed_generation integer not null default 1,
            created_at timestamptz not null,
            refreshed_at timestamptz not null,
            primary key (company_id, id),
            foreign key (company_id, user_id) references users on delete cascade
        );
        create index on sessions (company_id, user_id);
    `);
}
