import { findArchive } from './payslip-archives.service.js';
import { getRun } from './runs.queries.js';
import { getFileSettings } from './settings.service.js';

export async function describeRunFiles(context, runId) {
    const { month, status, lineCount, summary } = await getRun(context, runId);
    const { bankLayout } = await getFileSettings(context);
    return {
        runId,
        month,
        status,
        lineCount,
        payablePaise: summary?.totals.payablePaise ?? 0,
        bankPreset: bankLayout.preset,
        payslipArchive: await findArchive(context, runId),
    };
}
