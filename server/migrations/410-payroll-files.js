import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- Null follows the defaults in core/filings.
        create table payroll_file_settings (
            ${RECORD_COLUMNS},
            bank_layout jsonb,
            ledger_names jsonb,
            check (id = company_id)
        );

        -- A run's payslips as one ZIP, stored in part_count encrypted parts.
        create table payslip_archives (
            ${RECORD_COLUMNS},
            run_id uuid not null,
            status text not null default 'running' check (status in ('running', 'ready', 'failed')),
            done_count integer not null default 0,
            total_count integer not null,
            part_count integer not null default 0,
            size_bytes bigint not null default 0,
            unique (company_id, run_id)
        );
    `);
}
