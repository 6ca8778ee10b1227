import { DEFAULT_BANK_LAYOUT } from '@mohar/core/filings/bank-file.js';
import { DEFAULT_LEDGER_NAMES } from '@mohar/core/filings/journal.js';
import { getRecord, lockRecordAtVersion, updateRecord } from '#platform/database/records.js';

const FILE_SETTINGS = {
    table: 'payrollFileSettings',
    name: 'payrollFileSettings',
    describe: () => 'the layout of the payroll files',
    jsonFields: ['bankLayout', 'ledgerNames'],
};

export async function getFileSettings(context) {
    const { id, version, bankLayout, ledgerNames } = await getRecord(
        context,
        FILE_SETTINGS,
        context.companyId,
    );
    return {
        id,
        version,
        bankLayout: { ...DEFAULT_BANK_LAYOUT, ...bankLayout },
        ledgerNames: { ...DEFAULT_LEDGER_NAMES, ...ledgerNames },
    };
}

export async function editFileSettings(context, { version, ...changes }) {
    const settings = await lockRecordAtVersion(context, FILE_SETTINGS, {
        id: context.companyId,
        version,
    });
    await updateRecord(context, FILE_SETTINGS, settings, changes);
    return getFileSettings(context);
}
