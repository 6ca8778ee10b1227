import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { EXPORT_LIST_TITLES } from '@mohar/core/exports.js';
import { EXTENSIONS_BY_MIME } from '@mohar/core/files.js';
import { formatInstant } from '@mohar/core/format.js';
import { ZipFile } from 'yazl';
import { loadFileBytes } from '#areas/files/files.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { FileResponse } from '#platform/http/responses.js';
import { createCsvResponse } from '#platform/spreadsheets/csv.js';
import { createListSheet } from './lists.service.js';
import { createTableSheet, EXPORTED_TABLES, selectExportedFiles } from './tables.js';

const FILES_PER_BATCH = 10;

function describeArchive({ company, now }) {
    return [
        `${company.name}, exported from Mohar on ${formatInstant(now)}.`,
        '',
        'lists/    Each list, with names, ready to open in a spreadsheet.',
        'records/  Every stored field, with ids, for moving to another system.',
        'files/    Documents, receipts, challans and photos, named by the id in records/files.csv.',
        '',
        'Harassment cases, 360° feedback and sign-in data are never exported.',
        '',
    ].join('\r\n');
}

/** Yields `{ fileName, content }`, where `content` is a stream. */
async function* generateEntries(context) {
    yield { fileName: 'README.txt', content: Readable.from(Buffer.from(describeArchive(context))) };
    for (const [listName, title] of Object.entries(EXPORT_LIST_TITLES)) {
        yield createCsvResponse(`lists/${title}.csv`, createListSheet(context, listName));
    }
    for (const table of EXPORTED_TABLES) {
        yield createCsvResponse(`records/${table}.csv`, await createTableSheet(context, table));
    }
    const fileQuery = selectExportedFiles(context).select('id', 'mime');
    for await (const files of fetchInBatches(fileQuery, ['id'], FILES_PER_BATCH)) {
        for (const { id, mime } of files) {
            const content = Readable.from(await loadFileBytes(context, id));
            yield { fileName: `files/${id}.${EXTENSIONS_BY_MIME[mime]}`, content, compress: false };
        }
    }
}

/** Adds one entry at a time, at the pace at which the client reads. */
async function writeEntries(context, zip) {
    const controller = new AbortController();
    zip.outputStream.on('close', () => controller.abort());
    for await (const { fileName, content, compress = true } of generateEntries(context)) {
        zip.addReadStream(content, fileName, { compress, mtime: context.now });
        await finished(content, { signal: controller.signal });
    }
    zip.end();
}

export function exportCompany(context) {
    recordAudit(context, {
        action: 'export',
        entity: 'export',
        entityId: context.companyId,
        summary: 'exported the whole company, with its files',
    });
    const zip = new ZipFile();
    writeEntries(context, zip).catch((error) => zip.outputStream.destroy(error));
    // The response's pipeline attaches later and reports the error; until then it must not be thrown.
    zip.outputStream.on('error', () => {});
    return new FileResponse({
        fileName: `mohar-export-${context.today}.zip`,
        mime: 'application/zip',
        content: zip.outputStream,
    });
}
