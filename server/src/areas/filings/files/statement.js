import { formatFilingPeriod } from '@mohar/core/filings/kinds.js';
import { formatPaise } from '@mohar/core/format.js';
import { createXlsxResponse } from '#platform/spreadsheets/xlsx.js';

/** Returns a workbook of `sheets`, followed by one that names the filer and lists `facts` by label. */
export function createStatement({ company, filing, baseName }, sheets, facts) {
    const rows = Object.entries({
        Company: company.name,
        Filing: filing.title,
        Period: formatFilingPeriod(filing),
        ...facts,
        Total: formatPaise(filing.amountPaise),
    });
    const summarySheet = {
        name: 'Summary',
        columns: [
            { heading: 'Item', width: 24, getValue: ([label]) => label },
            { heading: 'Details', width: 40, getValue: ([, value]) => value ?? 'Not given' },
        ],
        rowBatches: [rows],
    };
    return createXlsxResponse(`${baseName}.xlsx`, [...sheets, summarySheet]);
}
