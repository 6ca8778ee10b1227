import { formatMonth } from '@mohar/core/format.js';
import { describeIssues } from '@mohar/core/payroll/issues.js';
import { getAccessibleEmployee, selectWithEmployee } from '#areas/employees/directory.service.js';
import { recordEncashment } from '#areas/leave/encashment.service.js';
import { closeLoansOnSettlement } from '#areas/loans/repayments.service.js';
import { assertCanApproveAmount } from '#areas/payroll/decisions.service.js';
import { findUpdateBlocker, throwIfBlocked } from '#areas/payroll/run-blockers.service.js';
import { lockPayroll } from '#areas/payroll/run-records.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import {
    assertVersion,
    deleteRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, ForbiddenError, RuleError } from '#platform/errors.js';
import {
    describeSettlement,
    getSettlement,
    loadStatement,
    needsAnotherApprover,
    saveStatement,
    SETTLEMENT,
} from './settlements.service.js';
import { computeStatement, findFrozenRun } from './statement.js';

const APPROVED_FIELDS = [
    'month',
    'grossPaise',
    'loanEmiPaise',
    'owedBalancePaise',
    'payablePaise',
    'bankAccount',
    'ifsc',
    'issue',
];

export async function lockSettlement(context, { id, version }, expectedStatus) {
    await lockPayroll(context);
    const settlement = await lockRecord(context, SETTLEMENT, id);
    assertVersion(settlement, version ?? settlement.version);
    if (settlement.status !== expectedStatus) {
        throw new RuleError(
            'wrong_status',
            `This needs a settlement that is ${expectedStatus}, and this one is ${settlement.status}`,
        );
    }
    return { settlement, employee: await getAccessibleEmployee(context, settlement.employeeId) };
}

export async function saveDecision(context, { settlement, employee }, changes, { verb, ...audit }) {
    await updateRecord(context, SETTLEMENT, settlement, changes, {
        ...audit,
        summary: `${verb} ${describeSettlement(employee.name)}`,
    });
    return getSettlement(context, settlement.id);
}

/** Returns the statement on today's inputs, provided that it is still the one on file. */
async function confirmStatement(context, { settlement, employee }) {
    const { line: savedLine } = await loadStatement(context, settlement.id);
    const statement = await computeStatement(context, employee, settlement);
    if (APPROVED_FIELDS.some((field) => statement.line[field] !== savedLine[field])) {
        throw new RuleError(
            'compute_again',
            'An input has changed since this settlement was computed. It must be computed again.',
        );
    }
    const [issue] = describeIssues(statement.line);
    if (issue) {
        throw new RuleError('lines_blocked', `${issue.message}. ${issue.hint}.`);
    }
    return statement;
}

export async function recomputeSettlement(context, { id, version, ...terms }) {
    const locked = await lockSettlement(context, { id, version }, 'draft');
    const statement = await computeStatement(context, locked.employee, {
        ...locked.settlement,
        ...terms,
    });
    await saveStatement(context, id, statement);
    return saveDecision(context, locked, statement.columns, {
        action: 'compute',
        verb: 'computed',
    });
}

export async function submitSettlement(context, request) {
    const locked = await lockSettlement(context, request, 'draft');
    throwIfBlocked(await findUpdateBlocker(context, await confirmStatement(context, locked)));
    const changes = { status: 'submitted', submittedBy: context.actor.id, sendBackReason: null };
    return saveDecision(context, locked, changes, { action: 'submit', verb: 'submitted' });
}

/** Approval is final: it takes the encashed leave and closes the loans. */
export async function approveSettlement(context, request) {
    const locked = await lockSettlement(context, request, 'submitted');
    const { settlement, employee } = locked;
    assertCanApproveAmount(context, settlement.netPaise);
    if (await needsAnotherApprover(context, settlement)) {
        throw new ForbiddenError('Not permitted: someone else must approve your own settlement');
    }
    const { encashments, line } = await confirmStatement(context, locked);
    await recordEncashment(context, employee, encashments);
    await closeLoansOnSettlement(context, {
        employeeId: employee.id,
        month: settlement.month,
        recoveredPaise: line.loanEmiPaise,
    });
    return saveDecision(
        context,
        locked,
        { status: 'approved', approvedBy: context.actor.id },
        { action: 'approve', verb: 'approved' },
    );
}

export async function sendSettlementBack(context, { reason, ...request }) {
    const locked = await lockSettlement(context, request, 'submitted');
    return saveDecision(
        context,
        locked,
        { status: 'draft', sendBackReason: reason },
        { action: 'send-back', verb: 'sent back', note: reason },
    );
}

export async function markSettlementPaid(context, { paidOn, paymentReference, ...request }) {
    const locked = await lockSettlement(context, request, 'approved');
    const { month } = locked.settlement;
    if (await findFrozenRun(context, month)) {
        throw new RuleError(
            'run_frozen',
            `This is already in the payroll for ${formatMonth(month)}, which pays it. Don’t pay it separately.`,
        );
    }
    if (paidOn > context.today) {
        throw new FieldError({ paidOn: 'Choose today or an earlier date' });
    }
    return saveDecision(
        context,
        locked,
        { status: 'paid', paidOn, paymentReference },
        { action: 'pay', verb: 'recorded the payment of' },
    );
}

export async function deleteSettlement(context, id) {
    const { settlement, employee } = await lockSettlement(context, { id }, 'draft');
    await deleteRecord(context, SETTLEMENT, settlement, {
        summary: `deleted ${describeSettlement(employee.name)}`,
    });
}

export async function closeSettlementsOfRun(context, { run }) {
    const settlements = await selectWithEmployee(context, 'settlements')
        .where({ month: run.month })
        .whereIn('settlements.status', ['approved', 'paid']);
    await selectFrom(context, 'settlements')
        .whereRaw('id = any(?)', [settlements.map(({ id }) => id)])
        .update({ status: 'paid', runId: run.id, updatedAt: context.now })
        .increment('version');
    for (const { id, employeeId, employeeName, status } of settlements) {
        recordAudit(context, {
            action: 'close',
            entity: SETTLEMENT.name,
            entityId: id,
            employeeId,
            summary: `counted ${describeSettlement(employeeName)} in the payroll for ${formatMonth(run.month)}`,
            before: { status },
            after: { status: 'paid' },
        });
    }
}
