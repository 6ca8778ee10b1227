import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- A leaver's final settlement. Once approved, it is part of their line in the month's run.
        create table settlements (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            -- Identifies the employment, because a rehired person can leave again.
            join_date date not null,
            last_day date not null,
            month text collate "C" not null,
            status text not null check (status in ('draft', 'submitted', 'approved', 'paid')),
            encashed_days numeric(7, 2) not null,
            notice_shortfall_days integer not null,
            -- What is payable to the employee.
            net_paise bigint not null,
            -- What they owe after their latest payslip, and have repaid outside payroll since.
            owed_paise bigint not null,
            repaid_paise bigint not null default 0 check (repaid_paise <= owed_paise),
            submitted_by uuid,
            approved_by uuid,
            send_back_reason text,
            -- Set when it is paid ahead of the run.
            paid_on date,
            payment_reference text,
            -- The locked run that counted it.
            run_id uuid,
            constraint settlements_employment_unique unique (company_id, employee_id, join_date),
            foreign key (company_id, employee_id) references employees,
            foreign key (company_id, run_id) references payroll_runs
        );
        create index on settlements (company_id, status, id);
        create unique index settlements_month_unique on settlements (company_id, month, employee_id);

        -- The payslip line that a settlement shows, and the rates that it was computed on.
        create table settlement_statements (
            company_id uuid not null,
            settlement_id uuid not null,
            line json not null,
            rates json not null,
            primary key (company_id, settlement_id),
            foreign key (company_id, settlement_id) references settlements on delete cascade
        );
    `);
}
