import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- An employee with no row for a year is on the new regime, with nothing declared.
        create table tax_years (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            financial_year text not null,
            regime text not null default 'new' check (regime in ('new', 'old')),
            -- Amounts are rupees; see declarationsSchema.
            declarations jsonb,
            -- What this company paid and deducted in the year before its first run.
            opening_salary_paise bigint,
            opening_tds_paise bigint,
            -- March's run and the yearly tax papers need this to be false.
            is_opening_assumed boolean not null default false,
            previous_employer_salary_paise bigint,
            previous_employer_tds_paise bigint,
            check ((opening_salary_paise is null) = (opening_tds_paise is null)),
            unique (company_id, financial_year, employee_id),
            foreign key (company_id, employee_id) references employees on delete cascade
        );
    `);
}
