import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table files (
            ${RECORD_COLUMNS},
            mime text not null,
            size_bytes integer not null,
            -- A user, or an employee who sent it through the employee app.
            uploaded_by uuid,
            -- The record that the file belongs to. Null until it is attached.
            record_type text,
            record_id uuid
        );
        create index on files (company_id, record_type, record_id);
    `);
}
