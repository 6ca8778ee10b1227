/**
 * The columns of every versioned record. `company_id` leads each key, so a foreign key cannot
 * point into another company and the tables can be sharded by it.
 */
export const RECORD_COLUMNS = `
    company_id uuid not null references companies,
    id uuid not null,
    version integer not null default 1,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    primary key (company_id, id)`;

/** Migrations run forward only. To go back, restore a backup. */
export function refuseRollback() {
    throw new Error('Migrations cannot be rolled back; restore a backup instead');
}
