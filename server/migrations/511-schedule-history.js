export { refuseRollback as down } from './shared/helpers.js';

function toCompanyDateSql(column) {
    return `cast(${column} at time zone 'Asia/Kolkata' as date)`;
}

const CHANGE_DATE = toCompanyDateSql('new.updated_at');

/**
 * A change on the day on which the row was created, or before the company's first punch, completes
 * the set-up. It keeps no history, so it applies to earlier dates too.
 */
function createHistoryTrigger({ source, column, condition = 'true', table, values }) {
    return `
        create function ${source}_keep_${table}() returns trigger language plpgsql as $$
        begin
            insert into ${table}
            select old.company_id, ${CHANGE_DATE} - 1, ${values}
            where ${toCompanyDateSql('old.created_at')} < ${CHANGE_DATE}
                and get_first_punch_date(old.company_id) < ${CHANGE_DATE}
            on conflict do nothing;
            return null;
        end $$;
        create trigger keep_${table} after update of ${column} on ${source}
            for each row when (old.${column} is distinct from new.${column} and ${condition})
            execute function ${source}_keep_${table}();`;
}

// Absence is derived on reading, so a past date needs the office and the work week that applied on
// it. Each row holds the value that was in force up to and including its last_date.
export function up(knex) {
    return knex.raw(`
        create function get_first_punch_date(company uuid) returns date language sql stable as $$
            select date from attendance_counts
            where company_id = company and present_count > 0
            order by date
            limit 1
        $$;

        create table past_offices (
            company_id uuid not null,
            last_date date not null,
            employee_id uuid not null,
            office_id uuid not null,
            primary key (company_id, employee_id, last_date),
            foreign key (company_id, employee_id) references employees,
            foreign key (company_id, office_id) references offices
        );
        create index on past_offices (company_id, last_date);
        ${createHistoryTrigger({
            source: 'employees',
            column: 'office_id',
            condition: "old.office_id is not null and old.status <> 'draft'",
            table: 'past_offices',
            values: 'old.id, old.office_id',
        })}

        create table past_work_weeks (
            company_id uuid not null references companies,
            last_date date not null,
            -- Null for the company's own work week.
            office_id uuid,
            -- Null for an office that followed the company's.
            work_week jsonb,
            id uuid not null default gen_random_uuid(),
            primary key (company_id, id),
            unique nulls not distinct (company_id, last_date, office_id),
            foreign key (company_id, office_id) references offices on delete cascade
        );
        ${createHistoryTrigger({
            source: 'companies',
            column: 'work_week',
            table: 'past_work_weeks',
            values: 'null, old.work_week',
        })}
        ${createHistoryTrigger({
            source: 'offices',
            column: 'work_week',
            table: 'past_work_weeks',
            values: 'old.id, old.work_week',
        })}
    `);
}
