export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create extension if not exists pg_trgm;

        create table companies (
            id uuid primary key,
            company_id uuid not null unique check (company_id = id),
            version integer not null default 1,
            created_at timestamptz not null,
            updated_at timestamptz not null,
            name text not null,
            state text not null,
            address text,
            payroll_lock_day integer not null default 28 check (payroll_lock_day between 1 and 31),
            approval_threshold_paise bigint not null default 100000000,
            -- Null until HR has been asked, and read as false.
            ctc_includes_employer_contributions boolean,
            enabled_schemes text[] not null default '{PF,ESI,PT,TDS}',
            work_week jsonb not null default '{"offWeekdays": [6, 7], "offSaturdays": []}'
        );

        create table audit_heads (
            company_id uuid primary key references companies,
            sequence bigint not null default 0,
            mac text not null default ''
        );

        create table audit_entries (
            company_id uuid not null,
            sequence bigint not null,
            at timestamptz(3) not null,
            actor_kind text not null,
            actor_id uuid,
            action text not null,
            entity text not null,
            entity_id text,
            employee_id uuid,
            is_team_visible boolean not null,
            details_hash text not null,
            mac text not null,
            primary key (company_id, sequence)
        );
        create index on audit_entries (company_id, entity_id, sequence);
        create index on audit_entries (company_id, entity, sequence);
        create index on audit_entries (company_id, actor_id, sequence);
        create index on audit_entries (company_id, employee_id, sequence);

        create table audit_details (
            company_id uuid not null,
            sequence bigint not null,
            salt uuid not null,
            -- JSON kept as text, because the hash covers its exact bytes.
            body text not null,
            primary key (company_id, sequence)
        );

        create function refuse_statement() returns trigger language plpgsql as $$
        begin
            raise exception '% is not allowed on %', tg_op, tg_table_name;
        end $$;
        create trigger append_only before update or delete or truncate on audit_entries
            for each statement execute function refuse_statement();
        create trigger erase_only before update or truncate on audit_details
            for each statement execute function refuse_statement();

        create table idempotency_keys (
            company_id uuid not null,
            key_hash text not null,
            ciphertext bytea,
            created_at timestamptz not null,
            primary key (company_id, key_hash)
        );
        create index on idempotency_keys (created_at);

        -- rate-limiter-flexible dictates these columns and their order.
        create table rate_limits (
            key varchar(255) primary key,
            points integer not null default 0,
            expire bigint
        );

        create table file_contents (
            company_id uuid not null references companies,
            key text not null,
            bytes bytea not null,
            primary key (company_id, key)
        );
        -- Ciphertext does not compress.
        alter table file_contents alter column bytes set storage external;
    `);
}
