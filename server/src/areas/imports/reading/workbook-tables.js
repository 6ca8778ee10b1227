import { finished } from 'node:stream/promises';
import { read as readWorkbook, SSF } from '@e965/xlsx';
import { formatFileSize } from '@mohar/core/files.js';
import yauzl from 'yauzl';
import { createTooLargeError, createUnreadableError, SheetError } from './file-errors.js';

const MAX_UNPACKED_BYTES = 250 * 1024 * 1024;
// Excel keeps 15 significant digits.
const MIN_INEXACT_NUMBER = 1e15;
const ZERO_PADDED_FORMAT = /^0{2,}$/;

/** Inflates each entry once, because yauzl fails on one that is larger than it declares. */
async function assertUnpackedSize(bytes) {
    const zip = await yauzl.fromBufferPromise(bytes);
    let byteCount = 0;
    for await (const entry of zip.eachEntry()) {
        byteCount += entry.uncompressedSize;
        if (byteCount > MAX_UNPACKED_BYTES) {
            throw createTooLargeError(`${formatFileSize(MAX_UNPACKED_BYTES)} when unpacked`);
        }
        await finished((await zip.openReadStreamPromise(entry)).resume());
    }
}

function formatNumberCell({ v: value, z: numberFormat = '' }, date1904) {
    if (value >= MIN_INEXACT_NUMBER) {
        return value.toExponential(5).toUpperCase();
    }
    if (SSF.is_date(numberFormat)) {
        return SSF.format('yyyy-mm-dd', value, { date1904 }) || String(value);
    }
    if (ZERO_PADDED_FORMAT.test(numberFormat) && Number.isInteger(value)) {
        return SSF.format(numberFormat, value);
    }
    return /0%/.test(numberFormat) ? `${(value * 100).toFixed(2)}%` : String(value);
}

/** Returns the cell as a CSV would hold it, with dates in ISO form and numbers in full. */
function formatCell(cell, date1904) {
    if (cell?.t === 'e' || (cell?.t === 'z' && cell.f)) {
        return cell.w ?? '#VALUE!';
    }
    if (cell?.v === undefined || cell.t === 'z') {
        return '';
    }
    return cell.t === 'n' ? formatNumberCell(cell, date1904) : String(cell.v);
}

/** A cell that is merged over several rows, such as a department, applies to each of them. */
function fillMergedRows({ '!data': rows, '!merges': merges = [] }) {
    for (const { s: start, e: end } of merges) {
        rows.slice(start.r + 1, end.r + 1).forEach((row) => {
            row[start.c] = rows[start.r]?.[start.c];
        });
    }
}

function createTable(workbook, sheetName) {
    const sheet = { '!data': [], ...workbook.Sheets[sheetName] };
    const date1904 = workbook.Workbook?.WBProps?.date1904;
    const formatRow = (row = []) => Array.from(row, (cell) => formatCell(cell, date1904));
    fillMergedRows(sheet);
    return {
        sheetName,
        readFirstRows: (rowCount) =>
            Array.from(sheet['!data'].slice(0, rowCount), (row) => formatRow(row)),
        forEachRow: (onRow) =>
            sheet['!data'].forEach((row, index) => onRow(formatRow(row), index + 1)),
    };
}

/** Returns one table for each visible sheet. */
export async function listWorkbookTables(bytes, { isZip }) {
    try {
        if (isZip) {
            await assertUnpackedSize(bytes);
        }
        const workbook = readWorkbook(bytes, {
            dense: true,
            cellNF: true,
            cellText: false,
            cellHTML: false,
            sheetStubs: true,
        });
        return workbook.SheetNames.filter(
            (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
        ).map((sheetName) => createTable(workbook, sheetName));
    } catch (error) {
        if (/password/i.test(error.message)) {
            throw new SheetError(
                422,
                'locked_file',
                'This workbook has a password. Save a copy without one.',
            );
        }
        throw error instanceof SheetError ? error : createUnreadableError();
    }
}
