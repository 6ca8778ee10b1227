// What payroll needs of claims. Each function runs a fixed number of queries.
import { formatMonth } from '@mohar/core/format.js';
import { selectWithEmployee } from '#areas/employees/directory.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';

export const CLAIM = {
    table: 'reimbursements',
    name: 'reimbursement',
    teamFields: ['category', 'amountPaise', 'spentOn', 'note', 'status', 'reason'],
};

/** Returns the approved claims that no run has paid, for everyone or only `employeeIds`. */
export function listUnpaidClaims(context, { employeeIds } = {}) {
    const query = selectFrom(context, 'reimbursements').where({ status: 'approved' }).orderBy('id');
    if (employeeIds) {
        query.whereRaw('employee_id = any(?)', [employeeIds]);
    }
    return query.select('id', 'employeeId', 'category', 'amountPaise');
}

/** Marks the claims on a run's lines as paid when it locks. Throws if another run has paid one. */
export async function markClaimsPaid(context, { runId, month, claimIds }) {
    const claims = await selectWithEmployee(context, 'reimbursements')
        .where('reimbursements.status', 'approved')
        .whereRaw('reimbursements.id = any(?)', [claimIds])
        .forNoKeyUpdate('reimbursements');
    if (claims.length !== claimIds.length) {
        throw new RuleError(
            'claim_changed',
            'A claim in this run has already been paid. Send the run back and compute it again.',
        );
    }
    await selectFrom(context, 'reimbursements')
        .whereRaw('id = any(?)', [claimIds])
        .update({ status: 'paid', runId, paidMonth: month, updatedAt: context.now })
        .increment('version');
    const monthLabel = formatMonth(month);
    for (const claim of claims) {
        recordAudit(context, {
            action: 'pay',
            entity: CLAIM.name,
            entityId: claim.id,
            employeeId: claim.employeeId,
            teamFields: CLAIM.teamFields,
            summary: `paid ${claim.employeeName}’s claim in the run for ${monthLabel}`,
            before: { status: 'approved' },
            after: { status: 'paid' },
        });
    }
}
