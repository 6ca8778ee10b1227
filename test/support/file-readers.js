// Reads generated files back with libraries other than the ones that wrote them.
import { XMLParser } from 'fast-xml-parser';
import readXlsxFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import legacyXls from 'xlsjs';

export function readEcr(bytes) {
    return bytes
        .toString()
        .split('\n')
        .filter(Boolean)
        .map((line) => line.split('#~#'));
}

/** Returns each sheet's rows, as objects keyed by heading, by sheet name. */
export async function readXlsx(bytes) {
    const sheets = (await readXlsxFile(bytes)).map(({ sheet, data: [headings, ...rows] }) => [
        sheet,
        rows.map((cells) =>
            Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])),
        ),
    ]);
    return Object.fromEntries(sheets);
}

/** Returns the raw cell values of the first sheet, without its heading row. */
export function readXls(bytes) {
    const { Sheets, SheetNames } = legacyXls.read(bytes, { type: 'buffer' });
    return legacyXls.utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1, raw: true }).slice(1);
}

/** Returns a Tally journal's `[{ LEDGERNAME, ISDEEMEDPOSITIVE, AMOUNT }]`. */
export function readJournalEntries(bytes) {
    const { TALLYMESSAGE } = new XMLParser().parse(bytes).ENVELOPE.BODY.IMPORTDATA.REQUESTDATA;
    return TALLYMESSAGE.VOUCHER['ALLLEDGERENTRIES.LIST'];
}

export async function readPdfText(bytes) {
    return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}
