import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table imports (
            ${RECORD_COLUMNS},
            kind text not null,
            status text not null default 'preview' check (status in ('preview', 'committed')),
            batch_count integer not null,
            -- The sheet's headings and the preview. After the commit, only the preview's counts.
            ciphertext bytea not null
        );

        -- The sheet's rows, which are deleted at the commit.
        create table import_batches (
            company_id uuid not null,
            import_id uuid not null,
            position integer not null,
            ciphertext bytea not null,
            primary key (company_id, import_id, position),
            foreign key (company_id, import_id) references imports on delete cascade
        );
        alter table import_batches alter column ciphertext set storage external;

        -- A sheet can list a manager below their report.
        alter table employees alter constraint employees_manager_exists deferrable;
    `);
}
