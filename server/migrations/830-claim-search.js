export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw('create index on reimbursements using gin (category gin_trgm_ops)');
}
