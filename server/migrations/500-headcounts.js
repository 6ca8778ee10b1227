import { createCounterTable } from './shared/counters.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(
        createCounterTable({
            table: 'headcounts',
            source: 'employees',
            keys: { department_id: 'uuid', office_id: 'uuid' },
            counts: { active_count: "status = 'active'" },
        }),
    );
}
