// Writes payslip lines in the text format of PostgreSQL's COPY.
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { from as copyFrom } from 'pg-copy-streams';
import { toColumnName } from '#platform/database/connection.js';

const ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
const SPECIAL_CHARACTERS = /[\\\t\n\r]/g;

const escapeCharacter = (character) => ESCAPES[character];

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
    // JSON text has no raw tab or line break.
    return typeof value === 'string'
        ? value.replace(SPECIAL_CHARACTERS, escapeCharacter)
        : JSON.stringify(value).replaceAll('\\', '\\\\');
}

/** Returns a computed line's fields as COPY text, and adds their `checksum` as its last field. */
export function encodeLine(line) {
    const bytes = Buffer.from(Object.values(line).map(toCopyValue).join('\t'));
    line.checksum = crc32(bytes);
    return bytes;
}

/** Buffers lines, each with the result of encodeLine, and inserts them at the run's next version. */
export function createLineWriter(context, run) {
    const runValues = [context.companyId, run.id, run.version + 1].join('\t');
    const chunks = [];
    let columns;
    return {
        addLine(line, bytes) {
            columns ??= [...Object.keys(line), 'companyId', 'runId', 'version'].map(toColumnName);
            chunks.push(bytes, Buffer.from(`\t${line.checksum}\t${runValues}\n`));
        },
        async flushLines() {
            const content = Buffer.concat(chunks.splice(0));
            if (content.length > 0) {
                // In a transaction this is the transaction's own connection.
                const connection = await context.db.client.acquireConnection();
                await pipeline(
                    [content],
                    connection.query(copyFrom(`copy payslip_lines (${columns}) from stdin`)),
                );
            }
        },
    };
}
