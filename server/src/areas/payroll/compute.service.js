import { getFinancialYear } from '@mohar/core/dates.js';
import { formatCount } from '@mohar/core/format.js';
import { confirmAssumedOpenings, saveTaxOpenings } from '#areas/tax/openings.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { runInTransaction } from '#platform/context.js';
import { countRows, selectFrom } from '#platform/database/queries.js';
import { assertVersion, lockRecord } from '#platform/database/records.js';
import { enqueueJob } from '#platform/jobs.js';
import { prepareCalculation } from './calculation.service.js';
import { selectPayableEmployees } from './inputs.queries.js';
import { createLineWriter } from './line-writer.js';
import { findOrderBlocker, throwIfBlocked } from './run-blockers.service.js';
import { calculateRun } from './run-calculation.js';
import {
    assertRunOpen,
    describeRun,
    lockPayroll,
    lockRun,
    recordRunEvent,
    RUN,
    saveRun,
    toSummaryColumns,
} from './run-records.service.js';
import { getRun } from './run-view.js';

const MAX_EMPLOYEES_IN_REQUEST = 2_000;

/** `calculateLines(calculation, writer)` gives every line to the writer and returns their summary. */
async function replaceLines(context, run, calculateLines) {
    const calculation = await prepareCalculation(context, run.month);
    await selectFrom(context, 'payslipLines').where({ runId: run.id }).delete();
    const writer = createLineWriter(context, run);
    const summary = await calculateLines(calculation, writer);
    await writer.flushLines();
    const { period, revisedRates } = calculation;
    await saveRun(
        context,
        run,
        {
            ...toSummaryColumns(summary),
            status: 'computed',
            rates: period.rates,
            revisedRates,
            progress: null,
        },
        { action: 'compute', summary: `computed ${describeRun(run)}` },
    );
}

function saveProgress(context, id, progress) {
    return selectFrom(context, 'payrollRuns')
        .where({ id })
        .whereIn('status', ['draft', 'computed'])
        .update({ progress });
}

/**
 * The lines change in one transaction. Progress is written outside it, so that others see it, and
 * inputs are read outside it, so that reading and writing overlap.
 */
export async function computeRunInBackground(context, { id, totalCount }) {
    const reportProgress = (doneCount) =>
        saveProgress(context, id, {
            doneCount,
            totalCount,
            reportedAt: Number(context.clock.now()),
        });
    const calculateLines = (calculation, writer) =>
        calculateRun(context, calculation, {
            onLine: writer.addLine,
            onBatchStart: (doneCount) =>
                Promise.all([writer.flushLines(), reportProgress(doneCount)]),
        });
    try {
        await runInTransaction(context, async (transactionContext) => {
            await lockPayroll(transactionContext);
            // A row lock here would block the progress reports.
            const run = await selectFrom(transactionContext, 'payrollRuns')
                .where({ id })
                .whereNotNull('progress')
                .first();
            if (run) {
                await replaceLines(transactionContext, run, calculateLines);
            }
        });
    } catch (error) {
        await saveProgress(context, id, { doneCount: 0, totalCount, reportedAt: 0 });
        throw error;
    }
}

/** A large company's compute takes no payroll lock here, so it can be sent again after a crash. */
export async function computeRun(context, { id, version }) {
    const totalCount = await countRows(selectPayableEmployees(context));
    const isInRequest = totalCount <= MAX_EMPLOYEES_IN_REQUEST;
    const run = isInRequest ? await lockRun(context, id) : await lockRecord(context, RUN, id);
    assertVersion(run, version);
    assertRunOpen(run);
    if (isInRequest) {
        await replaceLines(context, run, (calculation, writer) =>
            calculateRun(context, calculation, { onLine: writer.addLine }),
        );
    } else {
        await saveProgress(context, id, {
            doneCount: 0,
            totalCount,
            reportedAt: Number(context.now),
        });
        await enqueueJob(context, 'computePayrollRun', { id, totalCount }, { maxAttempts: 1 });
        recordAudit(context, {
            action: 'start',
            entity: RUN.name,
            entityId: id,
            summary: `started computing ${describeRun(run)}`,
        });
    }
    return getRun(context, id);
}

/** `changeOpenings(run, financialYear)` returns how many people's figures it changed. */
async function settleTaxOpenings(context, { id, version }, { action, verb }, changeOpenings) {
    const run = await lockRun(context, id);
    assertVersion(run, version);
    assertRunOpen(run);
    throwIfBlocked(await findOrderBlocker(context, run));
    const count = await changeOpenings(run, getFinancialYear(run.month));
    await recordRunEvent(context, run, {
        action,
        summary: `${verb} this year’s earlier pay and tax for ${formatCount(count, 'person', 'people')}`,
    });
    return computeRun(context, { id, version });
}

async function assumeMissingOpenings(context, run, financialYear) {
    const openings = [];
    // The stored lines may be older than a salary or an opening that was entered since.
    await calculateRun(context, await prepareCalculation(context, run.month), {
        onLine({ employeeId, tax, details }) {
            if (details.issues?.includes('missing_tax_opening')) {
                openings.push({ employeeId, ...tax.opening });
            }
        },
    });
    await saveTaxOpenings(context, { financialYear, openings, isAssumed: true });
    return openings.length;
}

/** For each line that lacks them: the same salary was paid, and its tax was deducted evenly. */
export function assumeTaxOpenings(context, request) {
    return settleTaxOpenings(
        context,
        request,
        { action: 'assume', verb: 'assumed' },
        (run, financialYear) => assumeMissingOpenings(context, run, financialYear),
    );
}

export function confirmTaxOpenings(context, request) {
    return settleTaxOpenings(
        context,
        request,
        { action: 'confirm', verb: 'confirmed' },
        (_run, financialYear) => confirmAssumedOpenings(context, financialYear),
    );
}
