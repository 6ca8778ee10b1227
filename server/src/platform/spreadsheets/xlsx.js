import { PassThrough } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { FileResponse } from '../http/responses.js';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ROWS_PER_CHUNK = 25;
const MIN_COLUMN_WIDTH = 12;
const MONEY_STYLE = { numFmt: '#,##0.00' };
const TEXT_STYLE = { numFmt: '@' };
const PLAIN_STYLE = {};
const HEADING_FONT = { name: 'Calibri', size: 11, bold: true };

async function writeSheet(workbook, output, { name, columns, rowBatches, hasHeadingRow = true }) {
    const views = hasHeadingRow ? [{ state: 'frozen', ySplit: 1 }] : [];
    const sheet = workbook.addWorksheet(name, { views });
    sheet.columns = columns.map(({ heading, width, isText }) => ({
        ...(isText && { style: TEXT_STYLE }),
        width: width ?? Math.max(MIN_COLUMN_WIDTH, heading.length + 3),
    }));
    if (hasHeadingRow) {
        sheet.addRow(columns.map(({ heading }) => heading)).eachCell((cell, columnNumber) => {
            cell.font = HEADING_FONT;
            cell.alignment = { horizontal: columns[columnNumber - 1].isMoney ? 'right' : 'left' };
        });
    }
    for await (const rows of rowBatches) {
        for (const chunk of splitIntoChunks(rows, ROWS_PER_CHUNK)) {
            for (const row of chunk) {
                const sheetRow = sheet.addRow(columns.map(({ getValue }) => getValue(row) ?? null));
                // ExcelJS caches styles by object identity, so cells share the same two objects.
                sheetRow.eachCell({ includeEmpty: true }, (cell, columnNumber) => {
                    cell.style = columns[columnNumber - 1].isMoney ? MONEY_STYLE : PLAIN_STYLE;
                });
                sheetRow.commit();
            }
            await yieldToEventLoop();
            if (output.destroyed) {
                return;
            }
        }
    }
    sheet.commit();
}

async function writeWorkbook(output, sheets) {
    // Loaded on first use, because it adds a noticeable delay to the server's start.
    const { default: ExcelJS } = await import('exceljs');
    const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
        stream: output,
        useStyles: true,
        useSharedStrings: true,
    });
    for (const sheet of sheets) {
        await writeSheet(workbook, output, sheet);
    }
    await workbook.commit();
}

/**
 * Returns a streamed .xlsx download. A string is always a text cell, so it keeps its leading zeros
 * and is never a formula. Each of `sheets` has:
 *   name        at most 31 characters
 *   columns     [{ heading, getValue(row), width?, isMoney?, isText? }]; a value is a string, number or
 *               null. What is later typed into an `isText` column stays text too.
 *   rowBatches  an iterable or async iterable of arrays of rows
 *   hasHeadingRow  optional; true by default
 */
export function createXlsxResponse(fileName, sheets) {
    const content = new PassThrough();
    writeWorkbook(content, sheets).catch((error) => content.destroy(error));
    // The response's pipeline attaches later and reports the error; until then it must not be thrown.
    content.on('error', () => {});
    return new FileResponse({ fileName, mime: XLSX_MIME, content });
}
