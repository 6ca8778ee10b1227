export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- The expression must equal SEARCH_TEXT in directory.service.js.
        create index employees_search on employees
            using gin ((' ' || name || ' ' || code || ' ' || coalesce(email, '')) gin_trgm_ops);
        create index on employees (company_id, status, name, id) where status <> 'active';
        create index on employees (company_id, join_date);

        create view employee_app.employees as
            select employees.company_id, employees.id, employees.id as employee_id,
                employees.code, employees.name, employees.email, employees.phone,
                employees.gender, employees.birth_date, employees.designation,
                employees.department_id, departments.name as department_name,
                employees.manager_id, managers.name as manager_name,
                employees.office_id, employees.state, employees.status,
                employees.join_date, employees.last_day,
                employees.uan, employees.esic_no, employees.ifsc,
                right(employees.pan, 4) as pan_ending,
                right(employees.bank_account, 4) as bank_account_ending
            from employees
            join departments on (departments.company_id, departments.id)
                = (employees.company_id, employees.department_id)
            left join employees managers on (managers.company_id, managers.id)
                = (employees.company_id, employees.manager_id)
            where employees.status <> 'draft';
    `);
}
