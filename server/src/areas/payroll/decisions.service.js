import { formatCount, formatPaise } from '@mohar/core/format.js';
import { canApproveAmount } from '#areas/approvals/approvals.service.js';
import { collectEmis } from '#areas/loans/repayments.service.js';
import { markClaimsPaid } from '#areas/reimbursements/payouts.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { assertVersion } from '#platform/database/records.js';
import { ForbiddenError, RuleError } from '#platform/errors.js';
import { emitEvent } from '#platform/events.js';
import { prepareCalculation } from './calculation.service.js';
import { fetchLinePage } from './line-list.js';
import {
    findEmptyRunBlocker,
    findOrderBlocker,
    findRatesBlocker,
    findUpdateBlocker,
    INPUT_CHANGED_BLOCKER,
    throwIfBlocked,
} from './run-blockers.service.js';
import { calculateRun } from './run-calculation.js';
import { describeRun, lockRun, saveRun } from './run-records.service.js';
import { getRun } from './run-view.js';

async function lockRunInStatus(context, { id, version }, statuses, participle) {
    const run = await lockRun(context, id);
    assertVersion(run, version);
    if (!statuses.includes(run.status)) {
        throw new RuleError(
            'wrong_status',
            `A run can be ${participle} only while it is ${statuses.join(' or ')}, and this one is ${run.status}`,
        );
    }
    return run;
}

async function assertNoBlockedLines(context, run) {
    const { blocked } = run.summary.counts;
    if (blocked > 0) {
        const { items } = await fetchLinePage(context, run, { flag: 'blocked', limit: 1 });
        const [{ employeeName, issues }] = items;
        const subject = formatCount(blocked, 'line blocks', 'lines block');
        throw new RuleError(
            'lines_blocked',
            `${subject} submission. ${employeeName}: ${issues[0].message}.`,
            { blockedCount: blocked },
        );
    }
}

/** Computes the run again in memory, so any input that would change a line is noticed. */
export async function submitRun(context, request) {
    const run = await lockRunInStatus(context, request, ['computed'], 'submitted');
    throwIfBlocked(await findOrderBlocker(context, run));
    throwIfBlocked(await findRatesBlocker(context, run));
    const calculation = await prepareCalculation(context, run.month);
    const summary = await calculateRun(context, calculation);
    throwIfBlocked(summary.checksum === run.summary.checksum ? null : INPUT_CHANGED_BLOCKER);
    throwIfBlocked(findEmptyRunBlocker(run));
    await assertNoBlockedLines(context, run);
    throwIfBlocked(await findUpdateBlocker(context, summary));
    await saveRun(
        context,
        run,
        { status: 'submitted', summary, revisedRates: calculation.revisedRates, progress: null },
        { action: 'submit', summary: `submitted ${describeRun(run)}` },
    );
    return getRun(context, run.id);
}

export function assertCanApproveAmount(context, amountPaise) {
    if (!canApproveAmount(context, amountPaise)) {
        throw new ForbiddenError(
            `Not permitted: only a leader can approve more than ${formatPaise(context.company.approvalThresholdPaise)}`,
        );
    }
}

export async function approveRun(context, request) {
    const run = await lockRunInStatus(context, request, ['submitted'], 'approved');
    assertCanApproveAmount(context, run.totalNetPaise);
    await saveRun(
        context,
        run,
        { status: 'approved' },
        { action: 'approve', summary: `approved ${describeRun(run)}` },
    );
    return getRun(context, run.id);
}

export async function sendRunBack(context, { reason, ...request }) {
    const run = await lockRunInStatus(context, request, ['submitted', 'approved'], 'sent back');
    await saveRun(
        context,
        run,
        { status: 'computed' },
        { action: 'send-back', summary: `sent back ${describeRun(run)}`, note: reason },
    );
    return getRun(context, run.id);
}

async function settleLoansAndClaims(context, { id: runId, month }) {
    const lines = await selectFrom(context, 'payslipLines')
        .where({ runId })
        .whereRaw('(loan_emi_paise > 0 or reimbursement_paise > 0)')
        .select('details');
    await collectEmis(context, {
        runId,
        month,
        emis: lines.flatMap(({ details }) => details.loans ?? []),
    });
    const claimIds = lines.flatMap(({ details }) => details.claims ?? []).map((claim) => claim.id);
    await markClaimsPaid(context, { runId, month, claimIds });
}

export async function finalizeRun(context, request) {
    const approvedRun = await lockRunInStatus(context, request, ['approved'], 'locked');
    const run = await saveRun(
        context,
        approvedRun,
        { status: 'locked' },
        { action: 'lock', summary: `locked ${describeRun(approvedRun)}` },
    );
    await settleLoansAndClaims(context, run);
    await emitEvent(context, 'payrollRunLocked', { run });
    return getRun(context, run.id);
}
