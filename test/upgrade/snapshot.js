// A snapshot is `{ lastMigration, secretKey, rowsByTable }`: a small company as one release stored it.
import knex from 'knex';

export const SNAPSHOT_DIRECTORY = new URL('snapshots/', import.meta.url);
export const SNAPSHOT_HR_EMAIL = 'hr@snapshot.example';
export const SNAPSHOT_FILE_TEXT = '%PDF-1.4\n% An offer letter\n%%EOF\n';

/** Unlike the server's connection, it leaves the names of tables and columns as they are. */
async function withDatabase(databaseUrl, work) {
    const db = knex({ client: 'pg', connection: databaseUrl });
    try {
        return await db.transaction(work);
    } finally {
        await db.destroy();
    }
}

/** Returns the rows of every table that has a `company_id`, without generated columns. */
export function readRows(databaseUrl) {
    return withDatabase(databaseUrl, async (db) => {
        const { rows: tables } = await db.raw(
            `select table_name, array_agg(column_name::text) as columns
             from information_schema.columns natural join information_schema.tables
             where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
             group by table_name having bool_or(column_name = 'company_id')`,
        );
        const rowsByTable = {};
        for (const { table_name: table, columns } of tables) {
            const { rows } = await db.raw('select json_agg(source.*) as items from ? source', [
                db(table).select(columns),
            ]);
            if (rows[0].items) {
                rowsByTable[table] = rows[0].items;
            }
        }
        return rowsByTable;
    });
}

export function writeRows(databaseUrl, rowsByTable) {
    return withDatabase(databaseUrl, async (db) => {
        const tables = Object.keys(rowsByTable);
        const switchTriggers = (verb) =>
            db.raw(tables.map((table) => `alter table ${table} ${verb} trigger user`).join(';'));
        // Foreign keys are checked at the end of a statement, so one statement needs no table order.
        const statement = db.select(1);
        for (const [table, rows] of Object.entries(rowsByTable)) {
            statement.with(
                `new_${table}`,
                db.raw(
                    `insert into :table: (:columns:) overriding system value
                     select :columns: from json_populate_recordset(cast(null as :table:), :rows)`,
                    { table, columns: Object.keys(rows[0]), rows: JSON.stringify(rows) },
                ),
            );
        }
        await switchTriggers('disable');
        await statement;
        await switchTriggers('enable');
    });
}
