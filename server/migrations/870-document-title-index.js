export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        drop index documents_company_id_title_id_idx;
        create index on documents (company_id, lower(title), id);
    `);
}
