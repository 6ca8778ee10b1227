export { refuseRollback as down } from './shared/helpers.js';

const HISTORIES = [
    { source: 'employees', table: 'past_offices', values: 'old.id, old.office_id' },
    { source: 'companies', table: 'past_work_weeks', values: 'null, old.work_week' },
    { source: 'offices', table: 'past_work_weeks', values: 'old.id, old.work_week' },
];

// Leave needs this history in a company that has no punches, so a locked run also ends the set-up.
function replaceHistoryFunction({ source, table, values }) {
    return `
        create or replace function ${source}_keep_${table}() returns trigger language plpgsql as $$
        declare
            change_date date := new.updated_at at time zone 'Asia/Kolkata';
        begin
            insert into ${table}
            select old.company_id, change_date - 1, ${values}
            where old.created_at at time zone 'Asia/Kolkata' < change_date
                and (get_first_punch_date(old.company_id) < change_date or exists (
                    select from payroll_runs where company_id = old.company_id and status = 'locked'
                ))
            on conflict do nothing;
            return null;
        end $$;`;
}

export function up(knex) {
    return knex.raw(HISTORIES.map(replaceHistoryFunction).join(''));
}
