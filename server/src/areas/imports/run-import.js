// A preview and a commit are the same run over the sheet; only a commit saves.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { findMappingProblems } from '@mohar/core/imports/headings.js';
import { listMatchedColumns, parseRow } from '@mohar/core/imports/rows.js';
import { packAuditEntries } from '#platform/audit/pending-entries.js';
import { FieldError } from '#platform/errors.js';
import { readBatches } from './batches.queries.js';
import { IMPORTER_FACTORIES } from './importers/index.js';
import { createReport } from './report.js';
import { MissingValuesError } from './row-errors.js';
import { listSheetNotes } from './sheet-notes.js';

const ROWS_PER_CHUNK = 50;

/** As flatMap, but lets other requests run between slices of `rows`. */
async function flatMapInChunks(rows, mapRow) {
    const results = [];
    for (const slice of splitIntoChunks(rows, ROWS_PER_CHUNK)) {
        results.push(...slice.flatMap(mapRow));
        await yieldToEventLoop();
    }
    return results;
}

/** The returned function tells whether an earlier row has the same key, and reports it on both rows. */
function createDuplicateCheck({ getKey, keyField, keyLabel }, report) {
    const rowNumbersByKey = new Map();
    const reportedKeys = new Set();
    return function checkDuplicate(rowNumber, values) {
        const parts = getKey(values);
        if (parts.includes(undefined)) {
            return false;
        }
        const key = parts.join('\n').toLowerCase();
        const firstRowNumber = rowNumbersByKey.get(key);
        if (!firstRowNumber) {
            rowNumbersByKey.set(key, rowNumber);
            return false;
        }
        const errors = {
            [keyField]: `Rows ${firstRowNumber} and ${rowNumber} have the same ${keyLabel}`,
        };
        if (!reportedKeys.has(key)) {
            reportedKeys.add(key);
            report.addFieldErrors(firstRowNumber, errors);
        }
        report.addFieldErrors(rowNumber, errors);
        return true;
    };
}

function reportRowError(report, rowNumber, error) {
    if (error instanceof MissingValuesError) {
        error.valueNames.forEach((name) => report.addMissingValue(rowNumber, name, error.message));
    } else if (error instanceof FieldError) {
        report.addFieldErrors(rowNumber, error.fields);
    } else {
        throw error;
    }
}

async function processRows(context, importer, { layout, report, readRows, isCommit }) {
    const checkDuplicate = createDuplicateCheck(importer, report);

    function readValidRow({ rowNumber, cells }) {
        if (cells.length > layout.sheet.maxCellCount) {
            const message =
                'This row has more cells than there are headings. Put quotation marks around any value with a comma.';
            report.addError(rowNumber, { message });
            return [];
        }
        const { values, errors } = parseRow(cells, layout);
        errors.forEach((error) => report.addError(rowNumber, error));
        const isDuplicate = checkDuplicate(rowNumber, values);
        return errors.length === 0 && !isDuplicate ? [{ rowNumber, values }] : [];
    }

    function planRows(rows, planRow) {
        return flatMapInChunks(rows, ({ rowNumber, values }) => {
            try {
                const plan = planRow(values, rowNumber);
                return report.addPlan(rowNumber, plan) ? [plan] : [];
            } catch (error) {
                reportRowError(report, rowNumber, error);
                return [];
            }
        });
    }

    async function savePlans(plans) {
        if (isCommit && plans.length > 0 && !report.hasErrors()) {
            await importer.savePlans(plans);
            packAuditEntries(context);
        }
    }

    let unsavedPlans = [];
    for await (const batch of readRows()) {
        // This batch is parsed while PostgreSQL stores the previous one.
        const [, rows] = await Promise.all([
            savePlans(unsavedPlans),
            flatMapInChunks(batch, readValidRow),
        ]);
        const planRow = await importer.loadPlanner(rows.map(({ values }) => values));
        unsavedPlans = await planRows(rows, planRow);
    }
    await savePlans(unsavedPlans);
    await importer.finishRun?.();
}

/** Returns the preview. With `isCommit` it also saves, and the caller must roll back on any error. */
export async function runImport(context, { record, sheet, fields, isCommit = false }) {
    const columns = listMatchedColumns(fields, sheet.headings, sheet.mapping);
    const layout = { sheet, fields, columns, today: context.today };
    const report = createReport(layout);
    const notes = new Set();
    for (const { column, message } of findMappingProblems(fields, columns)) {
        report.addError(sheet.headingRowNumber, { index: column?.index, message });
    }
    if (!report.hasErrors()) {
        const run = {
            layout,
            report,
            notes,
            isCommit,
            readRows: () => readBatches(context, record),
        };
        await processRows(context, await IMPORTER_FACTORIES[record.kind](context, run), run);
    }
    return { ...report.getResult(), notes: [...notes, ...listSheetNotes(layout)] };
}
