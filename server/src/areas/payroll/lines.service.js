import { isDeepStrictEqual } from 'node:util';
import { formatMonth } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { describeIssues } from '@mohar/core/payroll/issues.js';
import { computeLine } from '@mohar/core/payroll/line.js';
import { addLineToSummary } from '@mohar/core/payroll/summary.js';
import { skipEmployeeEmis } from '#areas/loans/repayments.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { assertFound, getRecord } from '#platform/database/records.js';
import { FieldError, StaleVersionError } from '#platform/errors.js';
import { prepareEmployeeCalculation } from './calculation.service.js';
import { fetchLinePage, selectWithDepartmentName } from './line-list.js';
import { createLineWriter, encodeLine } from './line-writer.js';
import { presentPayslip } from './payslips.service.js';
import { findRatesBlocker, throwIfBlocked } from './run-blockers.service.js';
import {
    assertRunOpen,
    isRunOpen,
    lockRun,
    RUN,
    saveRun,
    toSummaryColumns,
} from './run-records.service.js';

const NO_DECISION = { held: false, holdReason: null, zeroNetReason: null, adjustments: [] };

const WAY_OUT_SUMMARIES = {
    skipEmi: (name) => `skipped ${name}’s EMI`,
    carryForward: (name) => `carried forward what ${name} owes`,
    noPay: (name) => `recorded that ${name} has no pay`,
};

function selectLine(context, run, employeeId) {
    return selectFrom(context, 'payslipLines').where({ employeeId, month: run.month });
}

export async function listLines(context, runId, query) {
    return fetchLinePage(context, await getRecord(context, RUN, runId), query);
}

export async function getLine(context, { id, lineId }) {
    const run = await getRecord(context, RUN, id);
    const line = await selectLine(context, run, lineId)
        .modify(selectWithDepartmentName, context)
        .first();
    return {
        ...presentPayslip(assertFound(line), run.rates),
        runStatus: run.status,
        canEdit: context.actor.role === 'hr' && isRunOpen(run),
    };
}

function assertWayOutApplies(line, wayOut) {
    const isOffered =
        wayOut === 'skipEmi'
            ? Boolean(line.details.loans)
            : describeIssues(line).some(({ fix }) => fix.waysOut?.includes(wayOut));
    if (wayOut && !isOffered) {
        throw new FieldError({ wayOut: 'This doesn’t apply to this line' });
    }
}

function mergeDecision(
    current,
    { held = current.held, holdReason = current.holdReason, adjustments, wayOut, reason },
) {
    const keepsZeroNetReason = wayOut === undefined || wayOut === 'skipEmi';
    return {
        held,
        holdReason: held ? holdReason : null,
        zeroNetReason: keepsZeroNetReason ? current.zeroNetReason : wayOut && reason,
        adjustments:
            adjustments?.map(({ amount, ...adjustment }) => ({
                ...adjustment,
                amountPaise: toPaise(amount),
                isAdjustment: true,
            })) ?? current.adjustments,
    };
}

async function saveDecision(context, run, employeeId, changes) {
    const key = { companyId: context.companyId, runId: run.id, employeeId };
    const before =
        (await selectFrom(context, 'payslipLineDecisions')
            .where(key)
            .first(Object.keys(NO_DECISION))) ?? NO_DECISION;
    const after = mergeDecision(before, changes);
    await context
        .db('payslipLineDecisions')
        .insert({ ...key, ...after, adjustments: JSON.stringify(after.adjustments) })
        .onConflict(Object.keys(key))
        .merge();
    return { before, after };
}

function describeEdit(name, { before, after }, { wayOut, reason }) {
    if (wayOut) {
        return { action: wayOut, summary: WAY_OUT_SUMMARIES[wayOut](name), note: reason };
    }
    if (before.held !== after.held) {
        return after.held
            ? { action: 'hold', summary: `held ${name}’s pay`, note: after.holdReason }
            : { action: 'release', summary: `released ${name}’s pay` };
    }
    const added = after.adjustments.filter(
        (adjustment) => !before.adjustments.some((other) => isDeepStrictEqual(other, adjustment)),
    );
    return {
        action: 'adjust',
        summary: `adjusted ${name}’s pay`,
        note: added.map((adjustment) => adjustment.reason).join('; ') || null,
    };
}

/** Computes one line again, and returns it. `run.summary` is changed to match. */
async function replaceLine(context, run, oldLine) {
    throwIfBlocked(await findRatesBlocker(context, run));
    const { period, input } = await prepareEmployeeCalculation(context, oldLine);
    const line = computeLine(period, { ...input, isLineRequired: true });
    await selectLine(context, run, line.employeeId).delete();
    const writer = createLineWriter(context, run);
    writer.addLine(line, encodeLine(line));
    await writer.flushLines();
    addLineToSummary(run.summary, oldLine, -1);
    addLineToSummary(run.summary, line);
    return line;
}

/** `version` is the line's, or any later version of its run: either shows that the line was seen. */
export async function editLine(context, { id, lineId: employeeId, version, ...changes }) {
    const run = await lockRun(context, id);
    const oldLine = assertFound(await selectLine(context, run, employeeId).first());
    assertRunOpen(run);
    if (version < oldLine.version || version > run.version) {
        throw new StaleVersionError();
    }
    assertWayOutApplies(oldLine, changes.wayOut);
    if (changes.wayOut === 'skipEmi') {
        await skipEmployeeEmis(context, { employeeId, month: run.month, reason: changes.reason });
    }
    const decision = await saveDecision(context, run, employeeId, changes);
    const line = await replaceLine(context, run, oldLine);
    const event = describeEdit(line.employeeName, decision, changes);
    await saveRun(context, run, toSummaryColumns(run.summary), {
        ...event,
        summary: `${event.summary} for ${formatMonth(run.month)}`,
        employeeId,
        before: { held: oldLine.held, grossPaise: oldLine.grossPaise, netPaise: oldLine.netPaise },
        after: { held: line.held, grossPaise: line.grossPaise, netPaise: line.netPaise },
    });
    return getLine(context, { id, lineId: employeeId });
}
