export { refuseRollback as down } from './shared/helpers.js';

// PostgreSQL skips ANALYZE for a role that does not own the table, as the server's role does not.
export function up(knex) {
    return knex.raw(`
        create function analyze_imported_tables() returns void
            language sql security definer set search_path = pg_catalog, pg_temp
            as 'analyze (skip_locked) public.employees, public.salaries, public.leave_ledger,
                public.tax_years, public.loans, public.pay_items';
        revoke execute on function analyze_imported_tables from public;
    `);
}
