// Streams the XML parts of an .xlsx, because SheetJS holds each part and an object for each cell in
// memory, and the streaming reader of ExcelJS spools the unencrypted sheet to disk.
import { posix } from 'node:path';
import { StringDecoder } from 'node:string_decoder';
import { crc32 } from 'node:zlib';
import { SSF, utils } from '@e965/xlsx';
import { formatFileSize } from '@mohar/core/files.js';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { createTooLargeError, createUnreadableError } from './file-errors.js';
import { formatCell } from './format-cell.js';

const MAX_UNPACKED_BYTES = 250 * 1024 * 1024;
const ESCAPED_CHARACTER = /_x([\dA-F]{4})_/g;

/**
 * Returns `parsePart(path, { onOpen, onClose })`. Both have a handler by element name: `onOpen`'s
 * receive the attributes, and `onClose`'s the text of the `t` and `v` elements inside.
 */
async function openPackage(bytes) {
    const zip = await yauzl.fromBufferPromise(bytes);
    const entriesByPath = new Map();
    for await (const entry of zip.eachEntry()) {
        entriesByPath.set(`/${entry.fileName}`, entry);
    }
    let byteCount = 0;

    return async function parsePart(path, { onOpen = {}, onClose = {} }) {
        const entry = entriesByPath.get(path);
        // yauzl fails on an entry that is larger than it declares.
        byteCount += entry.uncompressedSize;
        if (byteCount > MAX_UNPACKED_BYTES) {
            throw createTooLargeError(`${formatFileSize(MAX_UNPACKED_BYTES)} when unpacked`);
        }
        const parser = new SaxesParser({ position: false });
        const getLocalName = ({ name }) => name.slice(name.indexOf(':') + 1);
        let text = '';
        let isInValue = false;
        const appendText = (characters) => (text += isInValue ? characters : '');
        parser.on('text', appendText);
        parser.on('cdata', appendText);
        parser.on('opentag', (tag) => {
            const name = getLocalName(tag);
            isInValue = name === 'v' || name === 't';
            onOpen[name]?.(tag.attributes);
        });
        parser.on('closetag', (tag) => {
            const handleText = onClose[getLocalName(tag)];
            isInValue = false;
            if (handleText) {
                handleText(
                    text.replace(ESCAPED_CHARACTER, (_, hex) =>
                        String.fromCharCode(parseInt(hex, 16)),
                    ),
                );
                text = '';
            }
        });
        const decoder = new StringDecoder();
        let checksum = 0;
        for await (const chunk of await zip.openReadStreamPromise(entry)) {
            checksum = crc32(chunk, checksum);
            parser.write(decoder.write(chunk));
        }
        parser.close();
        // yauzl does not verify the checksum, and a corrupt entry can still inflate to valid XML.
        if (checksum !== entry.crc32) {
            throw createUnreadableError();
        }
    };
}

/** Returns the number format of each cell style. */
async function readNumberFormats(parsePart, path) {
    const formatsById = { ...SSF.get_table() };
    let styleFormats = [];
    await parsePart(path, {
        onOpen: {
            numFmt: ({ numFmtId, formatCode }) => (formatsById[numFmtId] = formatCode),
            cellXfs: () => (styleFormats = []),
            xf: ({ numFmtId }) => styleFormats.push(formatsById[numFmtId]),
        },
    });
    return styleFormats;
}

async function readWorkbook(parsePart) {
    const workbook = { sheets: [], strings: [], styleFormats: [], date1904: false };
    const parts = [];
    await parsePart('/xl/_rels/workbook.xml.rels', {
        onOpen: {
            Relationship: ({ Id, Type, Target }) =>
                parts.push({
                    id: Id,
                    type: posix.basename(Type),
                    path: posix.resolve('/xl', Target),
                }),
        },
    });
    await parsePart('/xl/workbook.xml', {
        onOpen: {
            workbookPr: ({ date1904 }) => (workbook.date1904 ||= ['1', 'true'].includes(date1904)),
            sheet({ name, state = 'visible', ...attributes }) {
                const [, partId] = Object.entries(attributes).find(([key]) => key.endsWith(':id'));
                if (state === 'visible') {
                    workbook.sheets.push({
                        name,
                        path: parts.find(({ id }) => id === partId).path,
                    });
                }
            },
        },
    });
    for (const { type, path } of parts) {
        if (type === 'styles') {
            workbook.styleFormats = await readNumberFormats(parsePart, path);
        } else if (type === 'sharedStrings') {
            await parsePart(path, { onClose: { si: (text) => workbook.strings.push(text) } });
        }
    }
    return workbook;
}

async function readSheet(parsePart, { strings, styleFormats, date1904 }, { name, path }) {
    const sheet = { sheetName: name, rows: [], merges: [] };
    // A row or a cell without a reference follows the previous one.
    let [rowIndex, columnIndex] = [-1, -1];
    let cell = {};
    await parsePart(path, {
        onOpen: {
            row({ r: rowNumber = rowIndex + 2 }) {
                [rowIndex, columnIndex] = [rowNumber - 1, -1];
            },
            c({ r: address, t: type = 'n', s: style = 0 }) {
                columnIndex = address ? utils.decode_cell(address).c : columnIndex + 1;
                cell = { type, numberFormat: styleFormats[style], hasFormula: false };
            },
            f: () => (cell.hasFormula = true),
            mergeCell: ({ ref }) => sheet.merges.push(utils.decode_range(ref)),
        },
        onClose: {
            c(value) {
                const text = cell.type === 's' ? strings[value] : formatCell(value, cell, date1904);
                if (text) {
                    sheet.rows[rowIndex] ??= [];
                    sheet.rows[rowIndex][columnIndex] = text;
                }
            },
        },
    });
    return sheet;
}

/** Returns `{ sheetName, rows, merges }` for each visible sheet. `rows` are sparse arrays of text. */
export async function readXlsxSheets(bytes) {
    const parsePart = await openPackage(bytes);
    const workbook = await readWorkbook(parsePart);
    const sheets = [];
    for (const sheet of workbook.sheets) {
        sheets.push(await readSheet(parsePart, workbook, sheet));
    }
    return sheets;
}
