import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table threshold_requests (
            ${RECORD_COLUMNS},
            previous_threshold_paise bigint not null,
            threshold_paise bigint not null check (threshold_paise > previous_threshold_paise),
            status text not null default 'pending'
                check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
            requested_by uuid not null,
            decided_by uuid,
            decided_at timestamptz,
            reason text,
            foreign key (company_id, requested_by) references users,
            foreign key (company_id, decided_by) references users
        );
        create unique index threshold_requests_one_pending
            on threshold_requests (company_id) where status = 'pending';

        -- Set when a leader is given another role.
        alter table users add column was_leader boolean not null default false;
    `);
}
