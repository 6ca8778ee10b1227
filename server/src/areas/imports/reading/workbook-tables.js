import { read as readWorkbook } from '@e965/xlsx';
import { createUnreadableError, SheetError } from './file-errors.js';
import { formatCell } from './format-cell.js';
import { readXlsxSheets } from './xlsx-sheets.js';

/** As readXlsxSheets, for Excel 97-2003. */
function readXlsSheets(bytes) {
    const { SheetNames, Sheets, Workbook } = readWorkbook(bytes, { dense: true, cellNF: true });
    const toText = ({ t: type, v: value, w: shownText, z: numberFormat }) =>
        formatCell(
            type === 'e' ? shownText : value,
            { type, numberFormat },
            Workbook.WBProps?.date1904,
        );
    return SheetNames.filter((_, index) => !Workbook.Sheets[index]?.Hidden).map((sheetName) => {
        const { '!data': rows = [], '!merges': merges = [] } = Sheets[sheetName];
        return { sheetName, rows: rows.map((cells) => cells.map(toText)), merges };
    });
}

function createTable({ sheetName, rows, merges }) {
    // A cell that is merged over several rows, such as a department, applies to each of them.
    for (const { s: start, e: end } of merges) {
        rows.slice(start.r + 1, end.r + 1).forEach((cells) => {
            cells[start.c] = rows[start.r]?.[start.c];
        });
    }
    const fillGaps = (cells = []) => Array.from(cells, (text) => text ?? '');
    return {
        sheetName,
        readFirstRows: (rowCount) =>
            Array.from(rows.slice(0, rowCount), (cells) => fillGaps(cells)),
        forEachRow: (onRow) => rows.forEach((cells, index) => onRow(fillGaps(cells), index + 1)),
    };
}

/** Returns one table for each visible sheet. */
export async function listWorkbookTables(bytes, { isZip }) {
    try {
        return (isZip ? await readXlsxSheets(bytes) : readXlsSheets(bytes)).map(createTable);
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
