import { Readable } from 'node:stream';
import { sumBy } from '@mohar/core/collections.js';
import {
    formatBankCell,
    getBankFileName,
    listBankCells,
    resolveBankLayout,
    toAsciiWords,
} from '@mohar/core/filings/bank-file.js';
import { formatPaise } from '@mohar/core/format.js';
import { convertInChunks } from '#platform/chunks.js';
import { FileResponse } from '#platform/http/responses.js';
import { formatCsvLines } from '#platform/spreadsheets/csv.js';
import { createXlsxResponse } from '#platform/spreadsheets/xlsx.js';
import { listLineProblems, summarizeProblems } from './file-checks.service.js';
import { loadRunLines } from './run-lines.service.js';
import { getRunForFile, recordDownload } from './runs.queries.js';
import { getFileSettings } from './settings.service.js';

async function prepareBankFile(context, runId) {
    const run = await getRunForFile(context, runId, 'bank');
    const { bankLayout } = await getFileSettings(context);
    const lines = await loadRunLines(context, [run], (query) =>
        query.select(
            'payslipLines.bankAccount',
            'payslipLines.ifsc',
            'payablePaise',
            'heldBalancePaise',
            'paidAheadPaise',
        ),
    );
    const payments = lines.filter((line) => line.payablePaise > 0);
    return { run, layout: resolveBankLayout(bankLayout), lines, payments };
}

function describeException(layout, line) {
    if (line.payablePaise > 0) {
        const isNameLost = layout.isAsciiOnly && !toAsciiWords(line.employeeName);
        return isNameLost && 'Paid under their employee code: the bank takes English letters only';
    }
    if (line.heldBalancePaise > 0) {
        return `Not in the file: ${formatPaise(line.heldBalancePaise)} is on hold`;
    }
    return `Not in the file: ${line.paidAheadPaise > 0 ? 'paid in the final settlement' : 'nothing to pay'}`;
}

/** Names everyone whom the bank file leaves out, and why. */
export async function checkBankFile(context, runId) {
    const { run, layout, lines, payments } = await prepareBankFile(context, runId);
    const problems = listLineProblems(lines, (line) => {
        const message = describeException(layout, line);
        return message && { message, isBlocking: false };
    });
    return {
        ...summarizeProblems(problems),
        month: run.month,
        preset: layout.preset,
        personCount: payments.length,
        totalPaise: sumBy(payments, (line) => line.payablePaise),
    };
}

// Unlike a CSV for Excel, it has no byte order mark, which a bank would read as data.
async function* generateBankCsv(layout, rowBatches) {
    if (layout.hasHeadingRow) {
        yield formatCsvLines([layout.columns.map(({ heading }) => heading)]);
    }
    for await (const rows of rowBatches) {
        yield formatCsvLines(rows.map((cells) => cells.map(formatBankCell)));
    }
}

export async function createBankFile(context, runId) {
    const { run, layout, payments } = await prepareBankFile(context, runId);
    const batch = { month: run.month, date: context.today };
    const rowBatches = convertInChunks(payments, (lines, startIndex) =>
        lines.map((line, index) =>
            listBankCells(layout, line, { ...batch, serial: startIndex + index + 1 }),
        ),
    );
    const fileName = getBankFileName(layout, batch);
    const { hasHeadingRow } = layout;
    recordDownload(context, run, 'the bank file');
    if (layout.format === 'xlsx') {
        const columns = layout.columns.map(({ heading, source }, index) => ({
            heading,
            width: 24,
            isMoney: source === 'amount',
            getValue: (cells) => cells[index],
        }));
        return createXlsxResponse(fileName, [
            { name: 'Payments', columns, hasHeadingRow, rowBatches },
        ]);
    }
    const content = Readable.from(generateBankCsv(layout, rowBatches));
    return new FileResponse({ fileName, mime: 'text/csv', content });
}
