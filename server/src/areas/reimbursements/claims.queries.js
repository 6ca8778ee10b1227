import { buildTeamDeciderCondition } from '#areas/approvals/approvals.service.js';
import { countPendingTeamRequests } from '#areas/approvals/pending-counts.service.js';
import { selectWithEmployee, whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import { findMatchingEmployeeIds } from '#areas/employees/matching.service.js';
import { fetchPage, buildJoin, whereContains, whereDefined } from '#platform/database/queries.js';
import { getRecord } from '#platform/database/records.js';
import { ForbiddenError } from '#platform/errors.js';
import { CLAIM } from './payouts.service.js';

// A rejected claim does not count: sending a corrected claim with its receipt is legitimate.
const HAS_DUPLICATE_RECEIPT = `(
    select count(*) > 0 from reimbursements other
    where other.company_id = reimbursements.company_id
        and other.receipt_hash = reimbursements.receipt_hash
        and other.id <> reimbursements.id and other.status <> 'rejected'
) as has_duplicate_receipt`;

function selectClaims(context) {
    return selectWithEmployee(context, 'reimbursements')
        .leftJoin(...buildJoin('users as deciders', 'reimbursements.decidedBy'))
        .select(
            'deciders.name as decidedByName',
            context.db.raw('? as can_decide', [buildTeamDeciderCondition(context)]),
            context.db.raw(HAS_DUPLICATE_RECEIPT),
        );
}

// An OR across two tables can use no index, so the employees are given by id unless too many match.
function whereMatchesSearch(query, searchText, employeeIds) {
    query.where((match) =>
        match
            .modify(whereContains, ['category'], searchText)
            .orWhere((employee) =>
                employeeIds
                    ? employee.whereRaw('reimbursements.employee_id = any(?)', [employeeIds])
                    : employee.modify(whereMatchesEveryTerm, searchText),
            ),
    );
}

export async function listClaims(context, { q, status, employeeId, runId, ...page }) {
    const query = selectClaims(context).modify(whereDefined, {
        'reimbursements.status': status,
        'reimbursements.employeeId': employeeId,
        'reimbursements.runId': runId,
    });
    if (q) {
        whereMatchesSearch(query, q, await findMatchingEmployeeIds(context, q));
    }
    return fetchPage(query, page, ['reimbursements.id'], status === 'pending' ? 'asc' : 'desc');
}

/** `duplicates` has only the claims that the actor may see; the flag counts all of them. */
export async function getClaim(context, id) {
    const { receiptHash } = await getRecord(context, CLAIM, id);
    const claim = await selectClaims(context).where('reimbursements.id', id).first();
    if (!claim) {
        throw new ForbiddenError();
    }
    const duplicates = await selectWithEmployee(context, 'reimbursements')
        .where({ receiptHash })
        .whereNot('reimbursements.id', id)
        .whereNot('reimbursements.status', 'rejected')
        .orderBy('reimbursements.id')
        .limit(10);
    return { ...claim, duplicates };
}

export async function getClaimsSummary(context) {
    const pendingCount = await countPendingTeamRequests(context, 'reimbursements');
    return { reimbursements: { pendingCount } };
}
