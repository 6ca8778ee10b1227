import { toYear } from '../dates.js';
import { formatShortMonth } from '../format.js';
import { toRupees } from '../money.js';
import { formatFileDate } from './file-dates.js';

export const BANK_COLUMN_LABELS = {
    name: 'Name',
    account: 'Account number',
    ifsc: 'IFSC',
    amount: 'Amount',
    code: 'Employee code',
    narration: 'Narration',
    date: 'Payment date',
    debitAccount: 'Company’s account',
    serial: 'Serial number',
    text: 'Fixed text',
};

export const BANK_PRESET_LABELS = {
    custom: 'Your own columns',
    hdfcEnet: 'HDFC Bank ENet',
    iciciCib: 'ICICI Bank CIB (unofficial)',
};

export const DEFAULT_BANK_LAYOUT = {
    preset: 'custom',
    format: 'csv',
    hasHeadingRow: true,
    datePattern: 'DD/MM/YYYY',
    debitAccount: null,
    clientCode: null,
    transactionType: null,
    columns: ['name', 'account', 'ifsc', 'amount', 'code', 'narration'].map((source) => ({
        source,
        heading: BANK_COLUMN_LABELS[source],
    })),
};

const BLANK_COLUMN = { source: 'text' };
const ENET_FIELD_COUNT = 28;

// By field number in ENet's RBI adapter layout.
const ENET_COLUMNS = {
    1: { source: 'transactionType' },
    2: { source: 'code', maxLength: 13 },
    3: { source: 'account' },
    4: { source: 'amount' },
    5: { source: 'name', maxLength: 40 },
    14: { source: 'narration' },
    23: { source: 'date' },
    25: { source: 'ifsc' },
};

const CIB_COLUMNS = {
    PYMT_PROD_TYPE_CODE: { source: 'text', text: 'PAB_VENDOR' },
    PYMT_MODE: { source: 'cibMode' },
    DEBIT_ACC_NO: { source: 'debitAccount' },
    BNF_NAME: { source: 'name' },
    BENE_ACC_NO: { source: 'account' },
    BENE_IFSC: { source: 'ifsc' },
    AMOUNT: { source: 'amount' },
    DEBIT_NARR: { source: 'narration' },
    CREDIT_NARR: { source: 'narration' },
    MOBILE_NUM: BLANK_COLUMN,
    EMAIL_ID: BLANK_COLUMN,
    REMARK: BLANK_COLUMN,
    PYMT_DATE: { source: 'date' },
    REF_NO: { source: 'code' },
    ...Object.fromEntries([1, 2, 3, 4, 5].map((number) => [`ADDL_INFO${number}`, BLANK_COLUMN])),
};

const PRESET_LAYOUTS = {
    hdfcEnet: {
        format: 'csv',
        hasHeadingRow: false,
        datePattern: 'DD/MM/YYYY',
        isAsciiOnly: true,
        columns: Array.from(
            { length: ENET_FIELD_COUNT },
            (_, index) => ENET_COLUMNS[index + 1] ?? BLANK_COLUMN,
        ),
    },
    iciciCib: {
        format: 'xlsx',
        hasHeadingRow: true,
        datePattern: 'DD-MM-YYYY',
        columns: Object.entries(CIB_COLUMNS).map(([heading, column]) => ({ ...column, heading })),
    },
};

/** A preset overrides the company's own columns, which stay saved. */
export function resolveBankLayout(savedLayout) {
    return { ...savedLayout, ...PRESET_LAYOUTS[savedLayout.preset] };
}

export function toAsciiWords(text) {
    return text
        .normalize('NFD')
        .replace(/[^A-Za-z\d\s]/g, '')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Returns one payment's cells: a number for the amount, and strings otherwise. */
export function listBankCells(layout, line, { month, date, serial }) {
    const cleanText = layout.isAsciiOnly ? toAsciiWords : (text) => text.replace(/\s+/g, ' ');
    const values = {
        name: cleanText(line.employeeName) || cleanText(`Employee ${line.employeeCode}`),
        code: cleanText(line.employeeCode),
        account: line.bankAccount,
        ifsc: line.ifsc,
        narration: `Salary ${formatShortMonth(month)} ${toYear(month)}`,
        date: formatFileDate(date, layout.datePattern),
        serial: String(serial),
        debitAccount: layout.debitAccount,
        transactionType: layout.transactionType,
        cibMode: line.ifsc.startsWith('ICIC') ? 'FT' : 'NEFT',
    };
    return layout.columns.map(({ source, text, maxLength }) =>
        source === 'amount'
            ? toRupees(line.payablePaise)
            : ((source === 'text' ? text : values[source]) ?? '').slice(0, maxLength),
    );
}

export function formatBankCell(cell) {
    return typeof cell === 'number' ? cell.toFixed(2) : cell;
}

export function getBankFileName(layout, { month, date }) {
    return layout.preset === 'hdfcEnet'
        ? `${layout.clientCode}${formatFileDate(date, 'DDMM')}.001`
        : `bank-payments-${month}.${layout.format}`;
}
