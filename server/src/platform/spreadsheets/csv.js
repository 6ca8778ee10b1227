import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { FileResponse } from '../http/responses.js';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** `rows` are arrays of cells. Each line ends in CRLF. */
export function formatCsvLines(rows) {
    return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: LINE_END }) + LINE_END;
}

async function* generateCsvText({ columns, rowBatches }) {
    // Without the mark, Excel reads UTF-8 in the system's legacy code page.
    yield BYTE_ORDER_MARK + formatCsvLines([columns.map(({ heading }) => heading)]);
    for await (const rows of rowBatches) {
        if (rows.length > 0) {
            yield formatCsvLines(rows.map((row) => columns.map(({ getValue }) => getValue(row))));
        }
    }
}

/**
 * Returns a streamed CSV download. A string that a spreadsheet would run as a formula gets a leading
 * apostrophe. `columns` and `rowBatches` are those of a sheet of createXlsxResponse.
 */
export function createCsvResponse(fileName, { columns, rowBatches }) {
    return new FileResponse({
        fileName,
        mime: 'text/csv',
        content: Readable.from(generateCsvText({ columns, rowBatches }), { objectMode: false }),
    });
}
