export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- The expression must equal LOWERCASE_NAME in search.service.js.
        create index on employees (company_id, (lower(name) collate "C"), id);
        create index on employees (company_id, office_id);
        create index on tax_years (company_id, employee_id);
        create index on loans (company_id, principal_paise) where status = 'requested';
        create index on attendance_counts (company_id, department_id, date);
        create index on office_attendance_counts (company_id, date) where present_count > 0;

        create or replace function get_first_punch_date(company uuid) returns date
        language sql stable as $$
            select min(date) from office_attendance_counts
            where company_id = company and present_count > 0
        $$;
    `);
}
