import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table filing_settings (
            ${RECORD_COLUMNS},
            pf_establishment_code text,
            esi_employer_code text,
            tan text,
            pt_registrations jsonb not null default '{}',
            -- The due rule that HR confirmed for each state that has none on file.
            pt_due_rules jsonb not null default '{}',
            default_owner_ids jsonb not null default '{}',
            check (id = company_id)
        );

        create table recurring_deadlines (
            ${RECORD_COLUMNS},
            title text not null,
            first_due_date date not null,
            interval_months integer not null check (interval_months in (1, 3, 6, 12)),
            owner_id uuid not null
        );
        create unique index recurring_deadlines_title_unique
            on recurring_deadlines (company_id, lower(title));

        -- Deadlines are derived from the calendar. One gets a row when a run or a person changes it.
        create table filings (
            ${RECORD_COLUMNS},
            kind text not null,
            state text,
            recurring_deadline_id uuid,
            title text,
            period text not null,
            first_month text not null,
            month text not null,
            -- Null until a run that the filing covers is locked.
            amount_paise bigint,
            -- [{ label, amountPaise }], which add up to amount_paise.
            parts jsonb not null default '[]',
            -- Null follows the due rule.
            due_date date,
            due_date_reason text,
            -- Null follows the default owner.
            owner_id uuid,
            filed_on date,
            filed_by uuid,
            reference text,
            amount_paid_paise bigint,
            bsr_code text,
            challan_serial text,
            file_key uuid,
            correction_reason text,
            check ((filed_on is null) = (reference is null))
        );

        create table filing_reminders (
            company_id uuid not null references companies,
            filing_id uuid not null,
            due_date date not null,
            lead_days integer not null,
            user_id uuid not null,
            primary key (company_id, filing_id, due_date, lead_days, user_id)
        );

        -- These give each state's first and last day of employment without reading every employee.
        create index employees_state_first_day on employees (company_id, state, join_date)
            where status <> 'draft';
        create index employees_state_last_day on employees (company_id, state, last_day)
            where status <> 'draft';
    `);
}
