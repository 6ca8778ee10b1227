import { findArchive } from './payslip-archives.service.js';
import { getRun } from './runs.queries.js';

export async function describeRunFiles(context, runId) {
    const { month, status, lineCount, summary } = await getRun(context, runId);
    return {
        runId,
        month,
        status,
        lineCount,
        payablePaise: summary?.totals.payablePaise ?? 0,
        payslipArchive: await findArchive(context, runId),
    };
}
