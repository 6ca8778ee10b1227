import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table files (
            ${RECORD_COLUMNS},
            mime text not null,
            size_bytes integer not null,
            -- Equal for equal bytes. It is keyed, so it cannot confirm a guess at the content.
            content_hash text not null,
            -- A user, or an employee who sent it through the employee app.
            uploaded_by uuid,
            -- The record that the file belongs to. Null until it is attached.
            record_type text,
            record_id uuid
        );
        create index on files (company_id, record_type, record_id);
        create index on files (company_id, content_hash);

        create table file_thumbnails (
            company_id uuid not null,
            file_id uuid not null,
            -- Null when the file has no picture, such as a locked PDF.
            ciphertext bytea,
            primary key (company_id, file_id),
            foreign key (company_id, file_id) references files on delete cascade
        );
    `);
}
