// A preview and a commit are the same run over the sheet; only a commit saves.
import { findMappingProblems } from '@mohar/core/imports/mapping-problems.js';
import { createRowParser, listMatchedColumns } from '@mohar/core/imports/rows.js';
import { packAuditEntries } from '#platform/audit/pending-entries.js';
import { forEachYielding } from '#platform/chunks.js';
import { FieldError } from '#platform/errors.js';
import { readBatches } from './batches.queries.js';
import { IMPORTER_FACTORIES } from './importers/index.js';
import { createReport } from './report.js';
import { MissingValuesError } from './row-errors.js';
import { listSheetNotes } from './sheet-notes.js';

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

function listCodes(rows, layout) {
    const parseRow = createRowParser(layout, ['code']);
    return rows.flatMap(({ cells }) => parseRow(cells).values.code ?? []);
}

async function processRows(
    context,
    importer,
    { layout, report, blankRowNumbers, readRows, isCommit },
) {
    const checkDuplicate = createDuplicateCheck(importer, report);

    /** Returns null for a row that has a problem, which it reports. */
    function readValidValues({ rowNumber, cells }, parseRow) {
        if (cells.length > layout.sheet.maxCellCount) {
            const message =
                'This row has more cells than there are headings. Put quotation marks around any value with a comma.';
            report.addError(rowNumber, { message });
            return null;
        }
        const { values, errors } = parseRow(cells);
        errors.forEach((error) => report.addError(rowNumber, error));
        const isDuplicate = checkDuplicate(rowNumber, values);
        return errors.length === 0 && !isDuplicate ? values : null;
    }

    async function planRows(rows, planRow) {
        const parseRow = createRowParser(layout);
        const plans = [];
        await forEachYielding(rows, (row) => {
            // Such as a serial number alone, a section's title or a signature.
            if (layout.columns.every(({ index }) => !row.cells[index])) {
                blankRowNumbers.push(row.rowNumber);
                report.countSkippedRow();
                return;
            }
            const values = readValidValues(row, parseRow);
            if (!values) {
                return;
            }
            try {
                const plan = planRow(values, row.rowNumber);
                if (!plan) {
                    report.countSkippedRow();
                } else if (report.addPlan(row.rowNumber, plan)) {
                    plans.push(plan);
                }
            } catch (error) {
                reportRowError(report, row.rowNumber, error);
            }
        });
        return plans;
    }

    async function savePlans(plans) {
        if (isCommit && plans.length > 0 && !report.hasErrors()) {
            await importer.savePlans(plans);
            packAuditEntries(context);
        }
    }

    let unsavedPlans = [];
    for await (const rows of readRows()) {
        const planRow = await importer.loadPlanner(listCodes(rows, layout));
        // Planning sends no query, so it runs while PostgreSQL stores the previous batch.
        [, unsavedPlans] = await Promise.all([savePlans(unsavedPlans), planRows(rows, planRow)]);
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
    const blankRowNumbers = [];
    for (const { column, message } of findMappingProblems(fields, columns)) {
        report.addError(sheet.headingRowNumber, { index: column?.index, message });
    }
    if (!report.hasErrors()) {
        const run = {
            layout,
            report,
            notes,
            blankRowNumbers,
            isCommit,
            readRows: () => readBatches(context, record),
        };
        await processRows(context, await IMPORTER_FACTORIES[record.kind](context, run), run);
    }
    return { ...report.getResult(), notes: [...notes, ...listSheetNotes(layout, blankRowNumbers)] };
}
