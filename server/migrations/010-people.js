import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table departments (
            ${RECORD_COLUMNS},
            name text not null,
            head_user_id uuid
        );
        create unique index departments_name_unique on departments (company_id, lower(name));

        create table offices (
            ${RECORD_COLUMNS},
            name text not null,
            state text not null,
            lat double precision,
            lng double precision,
            late_after text not null default '10:15',
            geofence_radius_metres integer not null default 200,
            -- Null follows the company's work week.
            work_week jsonb,
            constraint offices_point_complete check ((lat is null) = (lng is null))
        );
        create unique index offices_name_unique on offices (company_id, lower(name));

        create table employees (
            ${RECORD_COLUMNS},
            code text not null,
            name text not null,
            email text,
            phone text,
            gender text check (gender in ('female', 'male', 'other')),
            birth_date date,
            designation text,
            department_id uuid not null,
            manager_id uuid,
            office_id uuid,
            state text not null,
            status text not null check (status in ('draft', 'active', 'exited')),
            join_date date not null,
            last_day date,
            exit_kind text,
            exit_reason text,
            -- Periods before a rehire: [{ joinDate, lastDay, exitKind }].
            past_employments jsonb not null default '[]',
            pan text,
            uan text,
            esic_no text,
            bank_account text,
            ifsc text,
            is_pf_member boolean not null default true,
            is_eps_member boolean not null default true,
            is_pf_on_full_basic boolean not null default false,
            voluntary_pf_pct numeric(5, 2) not null default 0,
            has_disability boolean not null default false,
            is_pt_exempt boolean not null default false,
            constraint employees_dates_ordered check (last_day >= join_date),
            constraint employees_department_exists
                foreign key (company_id, department_id) references departments,
            constraint employees_manager_exists
                foreign key (company_id, manager_id) references employees,
            constraint employees_office_exists
                foreign key (company_id, office_id) references offices
        );
        create unique index employees_code_unique on employees (company_id, lower(code));
        create index on employees (company_id, name, id);
        create index on employees (company_id, department_id, name, id);
        create index on employees (company_id, manager_id);
        create index on employees (company_id, email);

        create table salaries (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            effective_from date not null,
            ctc_annual_paise bigint not null check (ctc_annual_paise >= 0),
            basic_monthly_paise bigint not null check (basic_monthly_paise >= 0),
            hra_monthly_paise bigint not null check (hra_monthly_paise >= 0),
            allowance_monthly_paise bigint not null check (allowance_monthly_paise >= 0),
            constraint salaries_date_unique unique (company_id, employee_id, effective_from),
            foreign key (company_id, employee_id) references employees on delete cascade
        );

        create table users (
            ${RECORD_COLUMNS},
            name text not null,
            email text not null,
            role text not null check (role in ('hr', 'manager', 'leader', 'external')),
            status text not null default 'active' check (status in ('active', 'suspended')),
            department_id uuid,
            employee_id uuid,
            is_committee_member boolean not null default false,
            last_signed_in_at timestamptz,
            erased_at timestamptz,
            constraint users_email_unique unique (company_id, email),
            constraint users_employee_unique unique (company_id, employee_id),
            constraint users_manager_has_department
                check (role <> 'manager' or department_id is not null),
            constraint users_department_exists
                foreign key (company_id, department_id) references departments,
            constraint users_employee_exists foreign key (company_id, employee_id)
                references employees on delete set null (employee_id)
        );
        create index on users (email);

        alter table departments add constraint departments_head_exists
            foreign key (company_id, head_user_id) references users;
    `);
}
