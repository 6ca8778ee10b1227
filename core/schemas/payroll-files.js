import { z } from 'zod';
import { BANK_COLUMN_LABELS, BANK_PRESET_LABELS, resolveBankLayout } from '../filings/bank-file.js';
import { FILE_DATE_PATTERNS } from '../filings/file-dates.js';
import { DEFAULT_LEDGER_NAMES } from '../filings/journal.js';
import { createIdentifierField, makeOptional, createTextField } from './fields.js';
import { createCodeField } from './filings.js';

export const MAX_BANK_COLUMN_COUNT = 40;

export const bankColumnSchema = z.object({
    source: z.enum(Object.keys(BANK_COLUMN_LABELS), 'Choose what the column holds'),
    heading: createTextField('Enter the column’s heading', 60),
    text: makeOptional(createTextField('Enter the text', 60)),
});

function listLayoutErrors(layout) {
    const { columns } = resolveBankLayout(layout);
    const hasColumn = (name) => columns.some(({ source }) => source === name);
    const isEnet = layout.preset === 'hdfcEnet';
    return Object.entries({
        columns:
            !(hasColumn('account') && hasColumn('amount')) &&
            'Keep a column for the account number and one for the amount',
        debitAccount:
            hasColumn('debitAccount') &&
            !layout.debitAccount &&
            'Enter the account that pays salaries',
        clientCode: isEnet && !layout.clientCode && 'Enter your client code',
        transactionType:
            isEnet && !layout.transactionType && 'Enter the letter that your bank gave you',
    }).filter(([, message]) => message);
}

export const bankLayoutSchema = z
    .object({
        preset: z.enum(Object.keys(BANK_PRESET_LABELS), 'Choose a layout'),
        format: z.enum(['csv', 'xlsx'], 'Choose a file type'),
        hasHeadingRow: z.boolean('Choose yes or no'),
        datePattern: z.enum(FILE_DATE_PATTERNS, 'Choose how dates are written'),
        debitAccount: makeOptional(createIdentifierField('bankAccount')),
        clientCode: createCodeField(/^[A-Z\d]{4}$/, 'A client code has 4 letters or digits'),
        transactionType: createCodeField(/^[A-Z]$/, 'A transaction type is one letter'),
        columns: z.array(bankColumnSchema).max(MAX_BANK_COLUMN_COUNT),
    })
    .superRefine((layout, refinement) => {
        for (const [field, message] of listLayoutErrors(layout)) {
            refinement.addIssue({ code: 'custom', path: [field], message });
        }
    });

export const ledgerNamesSchema = z.object(
    Object.fromEntries(
        Object.keys(DEFAULT_LEDGER_NAMES).map((ledger) => [
            ledger,
            createTextField('Enter the ledger’s name', 100),
        ]),
    ),
);
