import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table loans (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            purpose text,
            principal_paise bigint not null check (principal_paise > 0),
            rate_pct numeric(5, 2) not null check (rate_pct >= 0),
            tenure_months integer not null check (tenure_months > 0),
            status text not null default 'requested'
                check (status in ('requested', 'approved', 'active', 'closed', 'rejected')),
            emi_paise bigint check (emi_paise > 0),
            outstanding_paise bigint not null default 0,
            paid_emi_count integer not null default 0,
            first_emi_month text,
            last_paid_month text,
            skipped_months text[] not null default '{}',
            disbursed_on date,
            decided_by uuid,
            decided_at timestamptz,
            reason text,
            check (outstanding_paise between 0 and principal_paise),
            check ((status in ('approved', 'active')) = (outstanding_paise > 0)),
            check (status <> 'active' or (emi_paise is not null and first_emi_month is not null)),
            foreign key (company_id, employee_id) references employees,
            foreign key (company_id, decided_by) references users
        );
        create index on loans (company_id, status, id);
        create index on loans (employee_id, id);

        create table loan_repayments (
            ${RECORD_COLUMNS},
            loan_id uuid not null,
            kind text not null check (kind in ('emi', 'prepayment', 'settlement')),
            month text not null,
            run_id uuid,
            principal_paise bigint not null check (principal_paise >= 0),
            interest_paise bigint not null check (interest_paise >= 0),
            outstanding_after_paise bigint not null check (outstanding_after_paise >= 0),
            foreign key (company_id, loan_id) references loans
        );
        create index on loan_repayments (company_id, loan_id, id);
        create index on loan_repayments (company_id, run_id);
        create unique index loan_repayments_one_emi_a_month
            on loan_repayments (company_id, loan_id, month) where kind = 'emi';

        create view employee_app.loans as
            select id, employee_id, purpose, rate_pct, tenure_months, status, reason,
                round(principal_paise / 100.0, 2) as principal,
                round(emi_paise / 100.0, 2) as emi,
                round(outstanding_paise / 100.0, 2) as outstanding,
                paid_emi_count, first_emi_month, created_at
            from loans;
    `);
}
