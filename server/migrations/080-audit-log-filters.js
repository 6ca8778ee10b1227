export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create index on audit_entries (company_id, at);
        create index on audit_entries (company_id, sequence) where action <> 'punch';
        create index on audit_details using gin ((body::json ->> 'summary') gin_trgm_ops);
    `);
}
