export { refuseRollback as down } from './shared/helpers.js';

// PostgreSQL skips ANALYZE for a role that does not own the table, as the server's role does not.
export function up(knex) {
    return knex.raw(`
        create function analyze_employee_keys() returns void
            language sql security definer set search_path = pg_catalog, pg_temp
            as 'analyze (skip_locked) public.employees (company_id, id)';
        revoke execute on function analyze_employee_keys from public;
    `);
}
