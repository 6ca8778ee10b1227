import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table leave_types (
            ${RECORD_COLUMNS},
            name text not null,
            paid boolean not null,
            encashable boolean not null,
            accrual text not null check (accrual in ('yearly', 'monthly')),
            annual_quota numeric(5, 2) not null check (annual_quota >= 0),
            carry_forward_max numeric(5, 2) not null check (carry_forward_max >= 0),
            -- Earlier years' terms, oldest first: [{ untilYear, accrual, annualQuota, carryForwardMax }].
            past_terms jsonb not null default '[]'
        );
        create unique index leave_types_name_unique on leave_types (company_id, lower(name));

        create table leave_requests (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            -- A copy of the employee's, so that one index finds a team's leave.
            department_id uuid not null,
            leave_type_id uuid not null,
            "from" date not null,
            "to" date not null check ("to" >= "from"),
            half_day boolean not null,
            working_dates jsonb not null,
            -- Working dates outside the employment. They count again if an exit is withdrawn.
            dropped_dates jsonb not null default '[]',
            days numeric(5, 1) not null check (days >= 0),
            unpaid_days numeric(5, 1) not null default 0 check (unpaid_days between 0 and days),
            note text,
            entered_by uuid,
            status text not null default 'pending'
                check (status in ('pending', 'approved', 'rejected', 'cancelled')),
            decided_by uuid,
            decided_at timestamptz,
            cancelled_by uuid,
            cancelled_at timestamptz,
            reason text,
            override_reason text,
            override_mode text check (override_mode in ('negative', 'unpaid')),
            -- For an 'unpaid' override, the paid days that were approved in each year: { year: days }.
            paid_limits jsonb,
            foreign key (company_id, employee_id) references employees,
            foreign key (company_id, leave_type_id) references leave_types
        );
        create index on leave_requests (company_id, "from", id);
        create index on leave_requests (company_id, status, "from", id);
        create index on leave_requests (company_id, department_id, "from", id);
        create index on leave_requests (company_id, department_id, "from", id)
            where status = 'pending';
        create index on leave_requests (company_id, employee_id, "from", id);
        create index on leave_requests (company_id, department_id, "to", "from")
            where status in ('pending', 'approved');
        create index on leave_requests (company_id, "to", "from")
            where status in ('pending', 'approved');

        -- One row for each working day of approved leave.
        create table leave_days (
            company_id uuid not null,
            request_id uuid not null,
            employee_id uuid not null,
            date date not null,
            days numeric(2, 1) not null check (days in (0.5, 1)),
            unpaid_days numeric(2, 1) not null check (unpaid_days between 0 and days),
            primary key (company_id, employee_id, date),
            foreign key (company_id, request_id) references leave_requests
        );
        create index on leave_days (company_id, date, employee_id);
        create index on leave_days (company_id, date, employee_id) where unpaid_days > 0;
        create index on leave_days (company_id, request_id);

        create table leave_ledger (
            company_id uuid not null,
            employee_id uuid not null,
            leave_type_id uuid not null,
            year integer not null,
            position bigint generated always as identity,
            kind text not null check (kind in (
                'granted', 'taken', 'adjusted', 'encashed', 'carriedIn', 'carriedOut', 'lapsed'
            )),
            days numeric(7, 2) not null,
            posted_on date not null,
            request_id uuid,
            note text,
            primary key (company_id, employee_id, leave_type_id, year, position),
            foreign key (company_id, employee_id) references employees on delete cascade
        );

        -- The last month for which everyone's grants and carry-forward were posted.
        create table leave_postings (
            company_id uuid primary key references companies,
            month text not null
        );

        create view employee_app.leave_types as
            select id, company_id, name, paid, accrual, annual_quota, carry_forward_max
            from leave_types;

        create view employee_app.leave_balances as
            select employees.company_id, employees.id as employee_id, leave_type_id, year,
                sum(days) as balance
            from employees
            join leave_ledger on leave_ledger.company_id = employees.company_id
                and leave_ledger.employee_id = employees.id
            group by employees.company_id, employees.id, leave_type_id, year;

        -- The join lets a filter on employee_id alone use the indexes, which start with the company.
        create view employee_app.leave_requests as
            select request.id, request.company_id, employee_id, leave_type_id,
                "from" as from_date, "to" as to_date, half_day, days, unpaid_days, note,
                request.status, reason, decided_at, request.created_at
            from leave_requests request
            join employees on employees.company_id = request.company_id
                and employees.id = request.employee_id;
    `);
}
