import { sumBy } from '@mohar/core/collections.js';
import { getMonthEnd } from '@mohar/core/dates.js';
import { formatFileDate } from '@mohar/core/filings/file-dates.js';
import { listJournalEntries } from '@mohar/core/filings/journal.js';
import { formatMonth } from '@mohar/core/format.js';
import { toRupees } from '@mohar/core/money.js';
import xmlBuilder from 'xmlbuilder';
import { FileResponse } from '#platform/http/responses.js';
import { computeChallans, selectRunLines, sumLineFields } from './run-lines.service.js';
import { getRunForFile, recordDownload } from './runs.queries.js';
import { getFileSettings } from './settings.service.js';

const SUMMED_FIELDS = [
    'grossPaise',
    'leaveEncashmentPaise',
    'gratuityPaise',
    'pfEmpPaise',
    'pfErPaise',
    'esiEmpPaise',
    'esiErPaise',
    'ptPaise',
    'tdsPaise',
    'deductionsPaise',
    'noticeRecoveryPaise',
    'owedBeforePaise',
    'owedBalancePaise',
    'loanEmiPaise',
    'reimbursementPaise',
    'netPaise',
];

async function loadJournalTotals(context, run) {
    const totals = await sumLineFields(selectRunLines(context, run), SUMMED_FIELDS);
    const borrowerLines = await selectRunLines(context, run)
        .where('loanEmiPaise', '>', 0)
        .select(context.db.raw(`details -> 'loans' as emis`));
    const emis = borrowerLines.flatMap((line) => line.emis ?? []);
    const challans = await computeChallans(context, run);
    const sumCharges = (parts) =>
        sumBy(parts ?? [], (part) => (part.isCharge ? part.amountPaise : 0));
    return {
        ...totals,
        loanInterestPaise: sumBy(emis, (emi) => emi.interestPaise),
        pfChargesPaise: sumCharges(challans.PF),
        esiChargesPaise: sumCharges(challans.ESI),
    };
}

export async function createJournal(context, runId) {
    const run = await getRunForFile(context, runId, 'journal');
    const { ledgerNames } = await getFileSettings(context);
    const entries = listJournalEntries(await loadJournalTotals(context, run));
    const voucher = {
        '@VCHTYPE': 'Journal',
        '@ACTION': 'Create',
        DATE: formatFileDate(getMonthEnd(run.month), 'YYYYMMDD'),
        VOUCHERTYPENAME: 'Journal',
        VOUCHERNUMBER: `PAY-${run.month}`,
        NARRATION: `Salaries for ${formatMonth(run.month)}`,
        // Tally writes a debit as a negative amount that is "deemed positive".
        'ALLLEDGERENTRIES.LIST': entries.map(({ ledger, debitPaise }) => ({
            LEDGERNAME: ledgerNames[ledger],
            ISDEEMEDPOSITIVE: debitPaise > 0 ? 'Yes' : 'No',
            AMOUNT: toRupees(-debitPaise).toFixed(2),
        })),
    };
    const envelope = {
        HEADER: { TALLYREQUEST: 'Import Data' },
        BODY: {
            IMPORTDATA: {
                REQUESTDESC: { REPORTNAME: 'Vouchers' },
                REQUESTDATA: { TALLYMESSAGE: { VOUCHER: voucher } },
            },
        },
    };
    const xml = xmlBuilder.create(
        { ENVELOPE: envelope },
        { encoding: 'UTF-8', invalidCharReplacement: '' },
    );
    recordDownload(context, run, 'the Tally journal');
    return new FileResponse({
        fileName: `tally-journal-${run.month}.xml`,
        mime: 'application/xml',
        content: Buffer.from(xml.end({ pretty: true })),
    });
}
