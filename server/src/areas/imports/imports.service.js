import { formatCount } from '@mohar/core/format.js';
import { getImportFields } from '@mohar/core/imports/fields.js';
import { toColumnLetter } from '@mohar/core/imports/headings.js';
import { IMPORT_KINDS } from '@mohar/core/imports/kinds.js';
import { recordAudit } from '#platform/audit/record.js';
import { acquireLock, selectFrom } from '#platform/database/queries.js';
import {
    createId,
    getRecord,
    lockRecord,
    lockRecordAtVersion,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { deleteBatches, KEY_PURPOSE, saveBatches } from './batches.queries.js';
import { readSheet } from './reading/read-sheet.js';
import { maskSecret } from './report.js';
import { runImport } from './run-import.js';
import { scheduleAnalysis } from './statistics.service.js';

const IMPORT = { table: 'imports', name: 'import' };
const PREVIEW_LIFETIME_MS = 2 * 3_600_000;
const MAX_FILE_NAME_LENGTH = 120;
const MAX_SAMPLE_LENGTH = 60;

export async function loadFields(context, kind) {
    const leaveTypes = await selectFrom(context, 'leaveTypes')
        .where({ paid: true })
        .select('id', 'name')
        .orderBy('name');
    return getImportFields({ kind, leaveTypes });
}

function recordImportAudit(context, { id, kind }, { action, verb, after }) {
    const summary = `${verb} a sheet of ${IMPORT_KINDS[kind].title.toLowerCase()}`;
    recordAudit(context, { action, entity: IMPORT.name, entityId: id, summary, after });
}

function openContents(context, record) {
    return context.keyring.decryptJson(KEY_PURPOSE, record.ciphertext);
}

function presentImport({ id, version, kind, status, createdAt }, { sheet, preview }, fields) {
    const { counts, errors = [], notes = [], added = [], changed = [] } = preview;
    const columns = (sheet.headings ?? []).map((heading, index) => ({
        heading,
        letter: toColumnLetter(index),
        field: sheet.mapping[index],
        sample:
            maskSecret(sheet.mapping[index], sheet.samples[index]?.slice(0, MAX_SAMPLE_LENGTH)) ||
            null,
    }));
    return {
        id,
        version,
        kind,
        status,
        createdAt,
        fileName: sheet.fileName,
        rowCount: sheet.rowCount,
        ...counts,
        errors,
        notes,
        added,
        changed,
        columns,
        fields: Object.entries(fields).map(([name, { label }]) => ({ name, label })),
    };
}

async function saveContents(context, record, contents, changes) {
    await selectFrom(context, IMPORT.table)
        .where({ id: record.id })
        .update({
            ...changes,
            ciphertext: context.keyring.encryptJson(KEY_PURPOSE, contents),
            updatedAt: context.now,
        });
    return presentImport(
        { ...record, ...changes },
        contents,
        await loadFields(context, record.kind),
    );
}

function assertPreview(record) {
    if (record.status !== 'preview') {
        throw new RuleError('already_committed', 'This file has already been imported');
    }
    return record;
}

/** Stores the file's rows and returns `{ record, sheet }`, so that the rows can leave memory. */
async function storeSheet(context, { kind, file, fields }) {
    const { sheet, batches } = await readSheet({ bytes: file.bytes, kind, fields });
    sheet.fileName = file.name.slice(-MAX_FILE_NAME_LENGTH);
    const { companyId, now } = context;
    const [record] = await context
        .db(IMPORT.table)
        .insert({
            companyId,
            id: createId(),
            kind,
            batchCount: batches.length,
            ciphertext: Buffer.alloc(0),
            createdAt: now,
            updatedAt: now,
        })
        .returning('*');
    await saveBatches(context, record.id, batches);
    return { record, sheet };
}

export async function createImport(context, { kind, file }) {
    const fields = await loadFields(context, kind);
    const { record, sheet } = await storeSheet(context, { kind, file, fields });
    const preview = await runImport(context, { record, sheet, fields });
    recordImportAudit(context, record, { action: 'upload', verb: 'uploaded' });
    return saveContents(context, record, { sheet, preview });
}

export async function getImport(context, id) {
    const record = await getRecord(context, IMPORT, id);
    return presentImport(
        record,
        openContents(context, record),
        await loadFields(context, record.kind),
    );
}

/** Checks the sheet again against today's records, with a new `mapping` if one is given. */
export async function recheckImport(context, { mapping, ...reference }) {
    const record = assertPreview(await lockRecordAtVersion(context, IMPORT, reference));
    const fields = await loadFields(context, record.kind);
    const { sheet } = openContents(context, record);
    if (mapping) {
        const isKnown = (fieldName) => fieldName === null || Object.hasOwn(fields, fieldName);
        if (mapping.length !== sheet.headings.length || !mapping.every(isKnown)) {
            throw new FieldError({ mapping: 'Give a field’s name, or null, for each column' });
        }
        sheet.mapping = mapping;
    }
    const preview = await runImport(context, { record, sheet, fields });
    recordImportAudit(context, record, { action: 'update', verb: 'rechecked' });
    return saveContents(context, record, { sheet, preview }, { version: record.version + 1 });
}

function assertAsPreviewed(outcome, preview) {
    const { errorCount, addedCount, changedCount } = outcome.counts;
    if (errorCount > 0 || (addedCount + changedCount > 0 && outcome.digest !== preview.digest)) {
        throw new RuleError(
            'preview_outdated',
            'Some records have changed since this preview, so nothing was imported. Review it again.',
        );
    }
}

export async function commitImport(context, reference) {
    const record = assertPreview(await lockRecordAtVersion(context, IMPORT, reference));
    const { sheet, preview } = openContents(context, record);
    if (preview.counts.errorCount > 0) {
        const problems = formatCount(preview.counts.errorCount, 'problem');
        throw new RuleError(
            'import_has_errors',
            `Nothing was imported. Fix the sheet’s ${problems} first.`,
        );
    }
    await acquireLock(context, 'imports');
    const fields = await loadFields(context, record.kind);
    const outcome = await runImport(context, { record, sheet, fields, isCommit: true });
    assertAsPreviewed(outcome, preview);
    await deleteBatches(context, record.id);

    const { counts } = outcome;
    await scheduleAnalysis(context, counts.addedCount + counts.changedCount);
    const after = { rowsAdded: counts.addedCount, rowsChanged: counts.changedCount };
    recordImportAudit(context, record, { action: 'import', verb: 'imported', after });
    return saveContents(
        context,
        record,
        { sheet: { rowCount: sheet.rowCount }, preview: { counts } },
        { status: 'committed', version: record.version + 1 },
    );
}

export async function discardImport(context, id) {
    const record = assertPreview(await lockRecord(context, IMPORT, id));
    await selectFrom(context, IMPORT.table).where({ id }).delete();
    recordImportAudit(context, record, { action: 'delete', verb: 'discarded' });
}

export async function deleteAbandonedImports(context) {
    await selectFrom(context, IMPORT.table)
        .where({ status: 'preview' })
        .where('updatedAt', '<', new Date(context.now - PREVIEW_LIFETIME_MS))
        .delete();
}
