import pg from 'pg';

/**
 * Lets the database role `roleName` read the schema's views and add requests. The views run with
 * their owner's rights, so the role needs none on the tables behind them.
 */
export async function grantEmployeeAppAccess({ db }, roleName) {
    const role = pg.escapeIdentifier(roleName);
    // The statements of one query share a transaction, so `requests` is never readable.
    await db.raw(`
        grant usage on schema employee_app to ${role};
        grant select on all tables in schema employee_app to ${role};
        revoke all on employee_app.requests from ${role};
        grant insert (key, employee_id, kind, payload, attachment)
            on employee_app.requests to ${role};
    `);
}
