import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { SheetError } from './file-errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADING_SEARCH_LENGTH = 100_000;

function createTable(text, delimiter) {
    // Fast mode would split the whole text into lines before the first row.
    const options = { delimiter, newline: '\n', fastMode: false };
    return {
        isDelimited: true,
        readFirstRows: (rowCount) =>
            Papa.parse(text.slice(0, HEADING_SEARCH_LENGTH), { ...options, preview: rowCount })
                .data,
        forEachRow(onRow) {
            let rowNumber = 0;
            Papa.parse(text, {
                ...options,
                step({ data, errors }) {
                    rowNumber += 1;
                    if (errors.length > 0) {
                        throw new SheetError(
                            422,
                            'unclosed_quote',
                            `Row ${rowNumber} has a quotation mark that isn’t closed. Remove it, or save the file as .xlsx.`,
                        );
                    }
                    onRow(data, rowNumber);
                },
            });
        },
    };
}

/** Returns one table for each delimiter, because a title row misleads Papa Parse's own guess. */
export function listCsvTables(bytes) {
    const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
    const lines = text.replace(/\r\r?\n|\r/g, '\n');
    return DELIMITERS.map((delimiter) => createTable(lines, delimiter));
}
