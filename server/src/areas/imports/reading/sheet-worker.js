// Runs in a worker thread. A table is one way to read the file, and has `readFirstRows(rowCount)`,
// `forEachRow(onRow)`, and `sheetName` or `isDelimited`.
import { sumBy } from '@mohar/core/collections.js';
import { formatFileSize } from '@mohar/core/files.js';
import { formatCount } from '@mohar/core/format.js';
import { cleanCellText, isTotalRow } from '@mohar/core/imports/cell-text.js';
import { createHeadingMatcher, qualifyRepeatedHeadings } from '@mohar/core/imports/headings.js';
import {
    IMPORT_KINDS,
    MAX_IMPORT_COLUMN_COUNT,
    MAX_IMPORT_ROW_COUNT,
} from '@mohar/core/imports/kinds.js';
import { listCsvTables } from './csv-tables.js';
import { createTooLargeError, SheetError } from './file-errors.js';

const HEADING_SEARCH_ROW_COUNT = 50;
const ROWS_PER_BATCH = 250;
const MAX_TEXT_BYTES = 80 * 1024 * 1024;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const LEGACY_EXCEL_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

async function listTables(bytes) {
    const hasSignature = (signature) => signature.equals(bytes.subarray(0, signature.length));
    const isZip = hasSignature(ZIP_SIGNATURE);
    if (isZip || hasSignature(LEGACY_EXCEL_SIGNATURE)) {
        // Loaded on demand, because it takes longer than reading most CSV files.
        const { listWorkbookTables } = await import('./workbook-tables.js');
        return listWorkbookTables(bytes, { isZip });
    }
    return listCsvTables(bytes);
}

function cleanRow(cells) {
    const texts = cells.map((text) => text && cleanCellText(text).toWellFormed());
    return texts.slice(0, texts.findLastIndex(Boolean) + 1);
}

/** Returns the row with the most known headings or, among equals, the first of the fullest. */
function findHeadingRow(table, matchHeadings) {
    const rows = table.readFirstRows(HEADING_SEARCH_ROW_COUNT);
    const candidates = rows.flatMap((cells, index) => {
        function createCandidate(headings) {
            const mapping = matchHeadings(headings);
            return {
                table,
                headings,
                mapping,
                rowNumber: index + 1,
                cellCount: cells.length,
                matchCount: new Set(mapping.filter(Boolean)).size,
                textCount: headings.filter(Boolean).length,
            };
        }
        const upperCells = rows[index - 1] ?? [];
        // In a CSV, a heading that is merged over two rows is only in the upper one.
        const fillFromAbove = (text, columnIndex) => text || (upperCells[columnIndex] ?? '');
        const headings = cleanRow(cells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(fillFromAbove));
        const candidate = createCandidate(headings);
        return candidate.matchCount > 0
            ? [createCandidate(qualifyRepeatedHeadings(headings, cleanRow(upperCells))), candidate]
            : candidate;
    });
    return candidates.sort(compareHeadingRows)[0];
}

function compareHeadingRows(first, second) {
    return second.matchCount - first.matchCount || second.textCount - first.textCount;
}

/** A row is `[rowNumber, ...cells]`, and a batch is the JSON of ROWS_PER_BATCH rows. */
function readBody({ table, headings, rowNumber: headingRowNumber }, maxRowCount) {
    const body = { batches: [], samples: [], totalRowCount: 0, rowCount: 0 };
    let rows = [];
    function closeBatch() {
        body.batches.push(new TextEncoder().encode(JSON.stringify(rows)));
        rows = [];
        // A small workbook can repeat one long shared string in every cell.
        if (sumBy(body.batches, ({ length }) => length) > MAX_TEXT_BYTES) {
            throw createTooLargeError(`${formatFileSize(MAX_TEXT_BYTES)} of text`);
        }
    }
    table.forEachRow((rawCells, rowNumber) => {
        const cells = cleanRow(rawCells);
        const isBlankOrHeading = cells.every((text, index) => text === headings[index]);
        if (rowNumber <= headingRowNumber || isBlankOrHeading) {
            return;
        }
        if (cells.length > MAX_IMPORT_COLUMN_COUNT) {
            throw createTooLargeError(formatCount(MAX_IMPORT_COLUMN_COUNT, 'column'));
        }
        if (body.rowCount === maxRowCount) {
            throw createTooLargeError(formatCount(maxRowCount, 'row'));
        }
        if (isTotalRow(cells)) {
            body.totalRowCount += 1;
            return;
        }
        cells.forEach((text, index) => (body.samples[index] ||= text));
        body.rowCount += 1;
        if (rows.push([rowNumber, ...cells]) === ROWS_PER_BATCH) {
            closeBatch();
        }
    });
    closeBatch();
    return body;
}

async function readSheet({ bytes, kind, fieldHeadings }) {
    const matchHeadings = createHeadingMatcher(fieldHeadings);
    const tables = await listTables(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    const [headingRow, ...otherHeadingRows] = tables
        .flatMap((table) => findHeadingRow(table, matchHeadings) ?? [])
        .sort(compareHeadingRows);
    const body =
        headingRow && readBody(headingRow, IMPORT_KINDS[kind].maxRowCount ?? MAX_IMPORT_ROW_COUNT);
    if (!body?.rowCount) {
        throw new SheetError(422, 'empty_sheet', 'This file has no rows under its headings');
    }
    const { table, headings, mapping } = headingRow;
    const columns = { length: Math.max(headings.length, body.samples.length) };
    return {
        batches: body.batches,
        sheet: {
            sheetName: table.sheetName,
            hasOtherSheets: otherHeadingRows.some(
                (row) => row.table.sheetName && row.matchCount > 1,
            ),
            headingRowNumber: headingRow.rowNumber,
            maxCellCount: table.isDelimited ? headingRow.cellCount : MAX_IMPORT_COLUMN_COUNT,
            headings: Array.from(columns, (_, index) => headings[index] ?? ''),
            mapping: Array.from(columns, (_, index) => mapping[index] ?? null),
            samples: body.samples,
            totalRowCount: body.totalRowCount,
            rowCount: body.rowCount,
        },
    };
}

export default async function runTask(task) {
    try {
        return await readSheet(task);
    } catch (error) {
        if (error instanceof SheetError) {
            return { refusal: error.refusal };
        }
        throw error;
    }
}
