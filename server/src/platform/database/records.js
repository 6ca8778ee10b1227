// Versioned, audited writes of single records. Each function takes an entity definition:
//   table         the table's name
//   name          the entity's name in the audit log
//   describe      (record) => the object of a log sentence, such as 'the department Sales'
//   getEmployeeId (record) => whose record it is; defaults to record.employeeId
//   jsonFields    the jsonb columns
//   maskedFields  fields of which the log keeps only the last four characters
//   teamFields    see recordAudit
//   isRestricted  see recordAudit
// and an optional `audit` argument that overrides the entry's `action`, `summary` or `note`.
import { isDeepStrictEqual } from 'node:util';
import { pickFields } from '@mohar/core/collections.js';
import { v7 as createUuid } from 'uuid';
import { recordAudit } from '../audit/record.js';
import { NotFoundError, StaleVersionError } from '../errors.js';
import { selectFrom } from './queries.js';

const BOOKKEEPING_FIELDS = ['id', 'companyId', 'version', 'createdAt', 'updatedAt'];

export function createId() {
    return createUuid();
}

function serializeValues(entity, values) {
    const serialized = { ...values };
    for (const field of entity.jsonFields ?? []) {
        if (values[field] != null) {
            serialized[field] = JSON.stringify(values[field]);
        }
    }
    return serialized;
}

function pickLoggedValues(entity, record, fields) {
    if (!record) {
        return null;
    }
    const values = pickFields(record, fields);
    for (const field of entity.maskedFields ?? []) {
        if (values[field]) {
            values[field] = `••••${values[field].slice(-4)}`;
        }
    }
    return values;
}

/** Logs the fields that differ between `before` and `after`; either may be null. */
export function recordChange(context, entity, { before, after, ...audit }) {
    const record = after ?? before;
    const changedFields = Object.keys(record).filter(
        (field) =>
            !BOOKKEEPING_FIELDS.includes(field) &&
            !isDeepStrictEqual(before?.[field] ?? null, after?.[field] ?? null),
    );
    recordAudit(context, {
        entity: entity.name,
        entityId: record.id,
        employeeId: entity.getEmployeeId ? entity.getEmployeeId(record) : record.employeeId,
        teamFields: entity.teamFields,
        isRestricted: entity.isRestricted,
        before: pickLoggedValues(entity, before, changedFields),
        after: pickLoggedValues(entity, after, changedFields),
        ...audit,
    });
}

export function assertFound(record) {
    if (!record) {
        throw new NotFoundError();
    }
    return record;
}

export function assertVersion(record, version) {
    if (record.version !== version) {
        throw new StaleVersionError();
    }
}

export async function getRecord(context, entity, id) {
    return assertFound(await selectFrom(context, entity.table).where({ id }).first());
}

/** Reads a record and blocks other writers until the transaction ends. */
export async function lockRecord(context, entity, id) {
    return assertFound(
        await selectFrom(context, entity.table).where({ id }).forNoKeyUpdate().first(),
    );
}

/** As lockRecord, and throws a 409 unless `version` is current. Check access before the version. */
export async function lockRecordAtVersion(context, entity, { id, version }) {
    const record = await lockRecord(context, entity, id);
    assertVersion(record, version);
    return record;
}

/** `partValues` are logged with the record's own; see saveRecords. */
export async function insertRecord(context, entity, values, { partValues, ...audit } = {}) {
    const [after] = await context
        .db(entity.table)
        .insert({
            id: createId(),
            ...serializeValues(entity, values),
            companyId: context.companyId,
            createdAt: context.now,
            updatedAt: context.now,
        })
        .returning('*');
    const summary = audit.summary ?? `added ${entity.describe(after)}`;
    recordChange(context, entity, {
        action: 'create',
        ...audit,
        summary,
        before: null,
        after: { ...after, ...partValues },
    });
    return after;
}

/** `before` is the locked record. Fields that are undefined in `changes` keep their value. */
export async function updateRecord(context, entity, before, changes, audit) {
    const [after] = await selectFrom(context, entity.table)
        .where({ id: before.id, version: before.version })
        .update({
            ...serializeValues(entity, changes),
            version: before.version + 1,
            updatedAt: context.now,
        })
        .returning('*');
    if (!after) {
        throw new StaleVersionError();
    }
    const summary = audit?.summary ?? `changed ${entity.describe(after)}`;
    recordChange(context, entity, { action: 'update', ...audit, summary, before, after });
    return after;
}

export async function deleteRecord(context, entity, before, audit) {
    await selectFrom(context, entity.table).where({ id: before.id }).delete();
    const summary = audit?.summary ?? `deleted ${entity.describe(before)}`;
    recordChange(context, entity, { action: 'delete', ...audit, summary, before, after: null });
}
