// Writes payslip lines in the text format of PostgreSQL's COPY.
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { from as copyFrom } from 'pg-copy-streams';
import { toColumnName } from '#platform/database/connection.js';

const ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
const SPECIAL_CHARACTERS = /[\\\t\n\r]/g;

function toCopyValue(value) {
    if (typeof value === 'number' || typeof value === 'boolean') {
        return value;
    }
    if (value === null) {
        return '\\N';
    }
    // The only array is `tags`, whose items are plain words.
    if (Array.isArray(value)) {
        return `{${value}}`;
    }
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return text.replace(SPECIAL_CHARACTERS, (character) => ESCAPES[character]);
}

/** Adds `checksum` as the last field of a computed line, and returns the line as a COPY row. */
export function encodeLine(line) {
    const row = Object.values(line).map(toCopyValue).join('\t');
    line.checksum = crc32(row);
    return `${row}\t${line.checksum}`;
}

/** Inserts `rows`, the results of encodeLine for `lines`, at the run's next version. */
export async function writeLines(context, run, { lines, rows }) {
    if (rows.length === 0) {
        return;
    }
    const columns = [...Object.keys(lines[0]), 'companyId', 'runId', 'version'].map(toColumnName);
    const rowEnd = `\t${context.companyId}\t${run.id}\t${run.version + 1}\n`;
    // In a transaction this is the transaction's own connection.
    const connection = await context.db.client.acquireConnection();
    await pipeline(
        [rows.join(rowEnd) + rowEnd],
        connection.query(copyFrom(`copy payslip_lines (${columns}) from stdin`)),
    );
}
