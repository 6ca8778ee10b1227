import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        -- Each company owns a copy of the starting tables, so a release cannot change its pay.
        create table rate_tables (
            ${RECORD_COLUMNS},
            kind text not null check (kind in ('pf', 'esi', 'pt', 'tax', 'wages', 'exit')),
            state text check ((state is not null) = (kind = 'pt')),
            effective_from date not null,
            -- Amounts are rupees; core/schemas/rates.js has the shape for each kind.
            parameters jsonb not null,
            source text not null,
            -- The rate update that added this row.
            update_key text
        );
        create unique index rate_tables_date_unique
            on rate_tables (company_id, kind, coalesce(state, ''), effective_from);

        -- An update with no row here is open.
        create table rate_update_decisions (
            ${RECORD_COLUMNS},
            key text not null,
            status text not null check (status in ('applied', 'declined')),
            raises_arrears boolean not null,
            reason text,
            decided_by uuid,
            unique (company_id, key)
        );
    `);
}
