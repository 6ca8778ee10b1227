import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table holidays (
            ${RECORD_COLUMNS},
            date date not null,
            name text not null,
            -- Null applies to every office.
            office_id uuid,
            constraint holidays_office_exists
                foreign key (company_id, office_id) references offices on delete cascade
        );
        create unique index holidays_date_unique
            on holidays (company_id, date, coalesce(office_id, company_id));

        create view employee_app.holidays as
            select id, company_id, office_id, date, name from holidays;
    `);
}
