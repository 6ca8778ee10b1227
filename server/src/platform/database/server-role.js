import pg from 'pg';

// Graphile Worker enables row-level security on its tables, which shuts out all but their owner.
async function buildJobPolicies(db, roleName) {
    const { rows } = await db.raw(
        `select tablename from pg_tables where schemaname = 'graphile_worker' and rowsecurity`,
    );
    const role = pg.escapeIdentifier(roleName);
    return rows.map(({ tablename }) => {
        const policy = `${role} on graphile_worker.${pg.escapeIdentifier(tablename)}`;
        return `drop policy if exists ${policy}; create policy ${policy} to ${role} using (true);`;
    });
}

/**
 * Gives the database role `roleName` what the server needs. It owns nothing, so it can neither
 * change the schema nor disable the triggers that guard the audit log and locked runs.
 */
export async function grantServerAccess(db, roleName) {
    const role = pg.escapeIdentifier(roleName);
    const schemas = 'public, employee_app, graphile_worker';
    await db.raw(`
        grant usage on schema ${schemas} to ${role};
        grant select, insert, update, delete on all tables in schema ${schemas} to ${role};
        grant usage on all sequences in schema ${schemas} to ${role};
        grant execute on all functions in schema public to ${role};
        revoke update, delete on audit_entries from ${role};
        revoke update on audit_details from ${role};
        revoke delete on audit_heads from ${role};
        revoke insert, update, delete
            on knex_migrations, knex_migrations_lock, graphile_worker.migrations from ${role};
        ${(await buildJobPolicies(db, roleName)).join('\n')}
    `);
}
