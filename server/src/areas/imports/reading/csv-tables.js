import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { createUnreadableError, SheetError } from './file-errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADING_SEARCH_LENGTH = 100_000;
const FORMAT_SEARCH_LENGTH = 1_024;
// Markup, a PDF or binary data. Signatures would misjudge text: a title "GIFT City" begins like a GIF.
// eslint-disable-next-line no-control-regex -- Control characters are what marks binary data.
const OTHER_FORMAT = /^\s*<[?!a-z]|%PDF-|[\x01-\x08]/i;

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
    if (OTHER_FORMAT.test(text.slice(0, FORMAT_SEARCH_LENGTH))) {
        throw createUnreadableError();
    }
    const lines = text.replace(/\r\r?\n|\r/g, '\n');
    return DELIMITERS.map((delimiter) => createTable(lines, delimiter));
}
