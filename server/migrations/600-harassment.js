import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table committee_members (
            ${RECORD_COLUMNS},
            user_id uuid not null,
            role_in_committee text not null
                check (role_in_committee in ('presiding', 'member', 'external')),
            -- 'leaving' is an active seat whose removal awaits confirmation.
            status text not null
                check (status in ('proposed', 'active', 'leaving', 'ended', 'declined')),
            -- Both are copied at the proposal, so later edits by HR do not change them.
            is_woman boolean not null,
            appointed_employee_id uuid,
            term_start date,
            term_end date not null,
            proposed_by uuid not null,
            is_referred boolean not null default false,
            foreign key (company_id, user_id) references users
        );
        create unique index committee_members_proposal_unique
            on committee_members (company_id, user_id) where status = 'proposed';
        create unique index on committee_members (company_id, user_id)
            where status in ('active', 'leaving');
        create unique index on committee_members (company_id)
            where status in ('active', 'leaving') and role_in_committee = 'presiding';

        create table committee_workshops (
            ${RECORD_COLUMNS},
            title text not null,
            held_on date not null
        );
        create index on committee_workshops (company_id, held_on);

        -- The whole case, including its status, dates and parties, is one encrypted JSON document.
        create table harassment_cases (
            ${RECORD_COLUMNS},
            ciphertext bytea not null
        );

        create table case_members (
            company_id uuid not null,
            case_id uuid not null,
            user_id uuid not null,
            primary key (company_id, user_id, case_id),
            foreign key (company_id, case_id) references harassment_cases,
            foreign key (company_id, user_id) references users
        );
        create index on case_members (company_id, case_id);

        create table case_openings (
            company_id uuid not null,
            case_id uuid not null,
            user_id uuid not null,
            at timestamptz not null,
            primary key (company_id, case_id, at, user_id),
            foreign key (company_id, case_id) references harassment_cases,
            foreign key (company_id, user_id) references users
        );

        create view employee_app.committee_members as
            select seats.company_id, users.name, users.email, seats.role_in_committee,
                seats.appointed_employee_id as member_employee_id
            from committee_members seats
            join users on users.company_id = seats.company_id and users.id = seats.user_id
            where seats.status in ('active', 'leaving') and users.status = 'active'
                and users.is_committee_member;

        -- It depends on the roster alone, so it reveals no complaint.
        create view employee_app.complaint_notices as
            select id as company_id,
                'Your company has no Internal Committee at present. A complaint sent here stays '
                || 'sealed and unread until there is one. To be heard now, write to your district’s '
                || 'Local Committee within three months of the incident.' as notice
            from companies
            where not exists (
                select from employee_app.committee_members where company_id = companies.id
            );
    `);
}
