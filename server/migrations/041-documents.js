import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table documents (
            ${RECORD_COLUMNS},
            -- Null in the company's folder.
            employee_id uuid,
            title text not null,
            file_key uuid not null,
            mime text not null,
            size_bytes integer not null,
            expires_on date,
            is_employee_facing boolean not null default false,
            is_shared_with_manager boolean not null default false,
            unique (company_id, file_key),
            foreign key (company_id, file_key) references files,
            foreign key (company_id, employee_id) references employees on delete cascade
        );
        create index on documents (company_id, employee_id, id);
        create index on documents (company_id, title, id);
        create index on documents (company_id, expires_on, id) where expires_on is not null;

        -- Deleting a draft employee cascades to their documents. The hourly cleanup of unattached
        -- files then removes the bytes.
        create function detach_document_file() returns trigger language plpgsql as $$
        begin
            update files set record_type = null, record_id = null, uploaded_by = null
                where company_id = old.company_id and id = old.file_key;
            return null;
        end $$;
        create trigger detach_file after delete on documents
            for each row execute function detach_document_file();

        -- The employee app holds no key, so each employee-facing document has an unencrypted copy.
        create table published_documents (
            company_id uuid not null,
            document_id uuid not null,
            content bytea not null,
            primary key (company_id, document_id),
            foreign key (company_id, document_id) references documents on delete cascade
        );

        create view employee_app.documents as
            select documents.company_id, id, employee_id,
                case when employee_id is null then 'company' else 'employee' end as owner_type,
                title, mime, size_bytes, expires_on, created_at, content
            from documents
            join published_documents published
                on published.company_id = documents.company_id and published.document_id = id
            where is_employee_facing;
    `);
}
