import { insertRows, toRecordset } from './queries.js';
import { createId, recordChange } from './records.js';

/** Sets `fields` from each of `rows`, by id, and raises its version. The caller records the audit entries. */
export function updateRows(context, table, rows, fields) {
    return context.db.raw(
        `update :table: target
         set (:fields:) = row(:sources:), version = target.version + 1, updated_at = :now
         from json_populate_recordset(cast(null as :table:), :records) source
         where target.company_id = :companyId and target.id = source.id`,
        {
            table,
            fields,
            sources: fields.map((field) => `source.${field}`),
            records: toRecordset(rows, ['id', ...fields]),
            companyId: context.companyId,
            now: context.now,
        },
    );
}

/**
 * The bulk form of insertRecord and updateRecord, with the same audit entries. Each of `writes` is
 * `{ before?, values, summary }`, where `before` is the locked record. New records all have the same
 * fields. A record that is part of another has no `summary`, and so no entry: that other write logs
 * its values as `partValues`.
 */
export async function saveRecords(context, entity, writes) {
    const timestamp = context.now.toISOString();
    const newRows = [];
    const updatedRows = [];
    const updatedFields = new Set();
    for (const { before = null, values, summary, partValues } of writes) {
        const after = before
            ? { ...before, ...values }
            : {
                  ...values,
                  id: values.id ?? createId(),
                  createdAt: timestamp,
                  updatedAt: timestamp,
              };
        if (before) {
            updatedRows.push(after);
            Object.keys(values).forEach((field) => updatedFields.add(field));
        } else {
            newRows.push(after);
        }
        if (summary) {
            recordChange(context, entity, {
                action: before ? 'update' : 'create',
                summary,
                before,
                after: { ...after, ...partValues },
            });
        }
    }
    await insertRows(context, entity.table, newRows);
    if (updatedRows.length > 0) {
        await updateRows(context, entity.table, updatedRows, [...updatedFields]);
    }
}
