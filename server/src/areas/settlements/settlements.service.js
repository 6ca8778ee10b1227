import { canApproveAmount } from '#areas/approvals/approvals.service.js';
import {
    getAccessibleEmployee,
    getReferencedEmployee,
    selectWithEmployee,
} from '#areas/employees/directory.service.js';
import { listEncashableDays } from '#areas/leave/encashment.service.js';
import { presentPayslip } from '#areas/payroll/payslips.service.js';
import { lockPayroll } from '#areas/payroll/run-records.service.js';
import { isManager } from '#platform/access.js';
import {
    fetchPage,
    hasRows,
    buildJoin,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import { assertFound, deleteRecord, insertRecord } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { computeStatement, findFrozenRun } from './statement.js';

export const SETTLEMENT = { table: 'settlements', name: 'settlement' };

const HR_ACTIONS = {
    draft: ['compute', 'submit', 'delete'],
    submitted: ['send-back'],
    approved: ['mark-paid'],
};
const LEADER_ACTIONS = { submitted: ['send-back'] };

export function describeSettlement(employeeName) {
    return `${employeeName}’s final settlement`;
}

function canApproveSettlement(context, { status, netPaise }) {
    return status === 'submitted' && canApproveAmount(context, netPaise);
}

/** Nobody approves their own settlement while someone else could. */
export async function needsAnotherApprover(context, { employeeId }) {
    const otherApprovers = selectFrom(context, 'users')
        .where({ status: 'active' })
        .whereIn('role', ['hr', 'leader'])
        .whereNot({ id: context.actor.id });
    return context.actor.employeeId === employeeId && hasRows(otherApprovers);
}

async function listActions(context, settlement) {
    const { status, month, runId, netPaise, owedPaise, repaidPaise } = settlement;
    const isHr = context.actor.role === 'hr';
    if (runId) {
        return isHr && owedPaise > repaidPaise ? ['record-repayment'] : [];
    }
    if (status === 'approved' && (netPaise === 0 || (await findFrozenRun(context, month)))) {
        return [];
    }
    const actions = (isHr ? HR_ACTIONS : LEADER_ACTIONS)[status] ?? [];
    const canApprove =
        canApproveSettlement(context, settlement) &&
        !(await needsAnotherApprover(context, settlement));
    return canApprove ? ['approve', ...actions] : actions;
}

export async function listSettlements(context, { q, status, employeeId, ...page }) {
    const query = selectWithEmployee(context, 'settlements')
        .modify(whereDefined, { 'settlements.status': status, employeeId })
        .modify(whereContains, ['employees.name', 'employees.code'], q);
    const { items, nextCursor } = await fetchPage(query, page, ['settlements.id'], 'desc');
    return {
        items: items.map((item) => ({
            ...item,
            isWaitingForActor: canApproveSettlement(context, item),
        })),
        nextCursor,
    };
}

export function loadStatement(context, settlementId) {
    return selectFrom(context, 'settlementStatements').where({ settlementId }).first();
}

export function saveStatement(context, settlementId, { line, rates }) {
    const key = { companyId: context.companyId, settlementId };
    return context
        .db('settlementStatements')
        .insert({ ...key, line, rates })
        .onConflict(Object.keys(key))
        .merge();
}

export async function getSettlement(context, id) {
    const settlement = assertFound(
        await selectWithEmployee(context, 'settlements')
            .leftJoin(...buildJoin('users as submitters', 'settlements.submittedBy'))
            .leftJoin(...buildJoin('users as approvers', 'settlements.approvedBy'))
            .where('settlements.id', id)
            .first('submitters.name as submittedByName', 'approvers.name as approvedByName'),
    );
    const { line, rates } = await loadStatement(context, id);
    return {
        ...settlement,
        exitPay: line.details.exitPay,
        line: presentPayslip(line, rates),
        needsLeader: settlement.netPaise > context.company.approvalThresholdPaise,
        actions: await listActions(context, settlement),
    };
}

/** `settlement` is that of the employment from `query.joinDate`, or else of the latest, or null. */
export async function getEmployeeSettlement(context, employeeId, query) {
    const employee = await getAccessibleEmployee(context, employeeId);
    const { name, joinDate, lastDay } = employee;
    const settlement = await selectFrom(context, 'settlements')
        .where({ employeeId, joinDate: query.joinDate ?? joinDate })
        .first('id');
    return {
        employeeId,
        employeeName: name,
        joinDate,
        lastDay,
        encashableLeave: await listEncashableDays(context, employee),
        settlement: settlement ? await getSettlement(context, settlement.id) : null,
    };
}

export async function createSettlement(context, { employeeId, ...terms }) {
    await lockPayroll(context);
    const employee = await getReferencedEmployee(context, employeeId);
    const { joinDate, lastDay } = employee;
    if (!lastDay) {
        throw new RuleError('not_exited', `Record ${employee.name}’s exit before settling`);
    }
    const statement = await computeStatement(context, employee, terms);
    const { id } = await insertRecord(
        context,
        SETTLEMENT,
        { ...statement.columns, employeeId, joinDate, lastDay, status: 'draft' },
        { summary: `prepared ${describeSettlement(employee.name)}` },
    );
    await saveStatement(context, id, statement);
    return getSettlement(context, id);
}

/**
 * A changed exit drops a settlement that is not yet approved, and is refused after that. A rehire
 * waits for the approval, because the earlier employment cannot be settled afterwards.
 */
export async function reconcileChangedExits(context, { employeeIds }) {
    const outdatedSettlements = await selectFrom(context, 'settlements')
        .join(...buildJoin('employees', 'settlements.employeeId'))
        .whereRaw('settlements.employee_id = any(?)', [employeeIds])
        .whereRaw(
            '(settlements.join_date, settlements.last_day) is distinct from (employees.join_date, employees.last_day)',
        )
        .select(
            'settlements.*',
            'employees.name as employeeName',
            'employees.joinDate as currentJoinDate',
        );
    for (const { employeeName, currentJoinDate, ...settlement } of outdatedSettlements) {
        const isRehired = currentJoinDate > settlement.lastDay;
        const isUnapproved = ['draft', 'submitted'].includes(settlement.status);
        if (isUnapproved && isRehired) {
            throw new RuleError(
                'settlement_open',
                `${describeSettlement(employeeName)} isn’t approved yet. Approve or delete it first.`,
            );
        }
        if (isUnapproved) {
            await deleteRecord(context, SETTLEMENT, settlement, {
                summary: `dropped ${describeSettlement(employeeName)} by changing their dates`,
            });
        } else if (!isRehired) {
            throw new RuleError(
                'settled',
                `${describeSettlement(employeeName)} is approved, so their dates can’t be changed`,
            );
        }
    }
}

export async function getSettlementsHomeSummary(context) {
    if (isManager(context)) {
        return undefined;
    }
    const submitted = await selectFrom(context, 'settlements')
        .where({ status: 'submitted' })
        .select('status', 'netPaise');
    return {
        settlements: {
            pendingCount: submitted.filter((item) => canApproveSettlement(context, item)).length,
        },
    };
}

export function eraseSettlementNotes(context, { employeeId }) {
    return selectFrom(context, 'settlements')
        .where({ employeeId })
        .update({ sendBackReason: null });
}
