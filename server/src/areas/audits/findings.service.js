import { formatCount } from '@mohar/core/format.js';
import { recordAudit } from '#platform/audit/record.js';
import {
    fetchPage,
    buildJoin,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import { assertFound, lockRecordAtVersion, updateRecord } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { getRuleTitle } from './rules/index.js';

const FINDING = { table: 'auditFindings', name: 'auditFinding' };
// Home's badge shows no more than this, so counting further would only cost time.
const MAX_HOME_COUNT = 1000;

export async function listFindings(context, { q, auditId, ruleId, assigneeId, fixed, ...page }) {
    const query = selectFrom(context, 'auditFindings')
        .leftJoin(...buildJoin('users', 'auditFindings.assigneeId'))
        .modify(whereDefined, { ruleId, assigneeId, fixed })
        .modify(whereContains, ['subject'], q)
        .select('auditFindings.*', 'users.name as assigneeName');
    if (auditId) {
        const { rules, runNumber } = assertFound(
            await selectFrom(context, 'audits').where({ id: auditId }).first(),
        );
        // The planner cannot estimate a range operator here, and would sort every finding.
        query
            .whereIn(
                'ruleId',
                rules.map((rule) => rule.ruleId),
            )
            .where('firstRunNumber', '<=', runNumber)
            .whereRaw('(fixed_run_number is null or fixed_run_number > ?)', [runNumber]);
    }
    const { items, nextCursor } = await fetchPage(query, page, [
        'ruleId',
        'fixed',
        'subject',
        'auditFindings.id',
    ]);
    return {
        items: items.map((item) => ({ ...item, ruleTitle: getRuleTitle(item.ruleId) })),
        nextCursor,
    };
}

/** Only HR can edit the records that findings point to. */
async function getAssignee(context, { assigneeId, due }) {
    if (due < context.today) {
        throw new FieldError({ due: 'Choose today or a later date' });
    }
    const assignee = await selectFrom(context, 'users')
        .where({ id: assigneeId, role: 'hr', status: 'active' })
        .first();
    if (!assignee) {
        throw new FieldError({ assigneeId: 'Choose an HR admin' });
    }
    return assignee;
}

function describeAssignment({ actor }, assignee) {
    return assignee.id === actor.id ? 'undertook to fix' : `asked ${assignee.name} to fix`;
}

export async function assignFinding(context, { id, version, ...assignment }) {
    const finding = await lockRecordAtVersion(context, FINDING, { id, version });
    if (finding.fixed) {
        throw new RuleError('wrong_status', 'This finding is already fixed');
    }
    const assignee = await getAssignee(context, assignment);
    const summary = `${describeAssignment(context, assignee)} “${getRuleTitle(finding.ruleId)}” for ${finding.subject}`;
    return updateRecord(context, FINDING, finding, assignment, { action: 'assign', summary });
}

export async function assignRuleFindings(context, { ruleId, ...assignment }) {
    const assignee = await getAssignee(context, assignment);
    const assignedCount = await selectFrom(context, 'auditFindings')
        .where({ ruleId, fixed: false, assigneeId: null })
        .update({ ...assignment, version: context.db.raw('version + 1'), updatedAt: context.now });
    if (assignedCount === 0) {
        throw new RuleError('nothing_to_assign', 'This check has no unassigned findings');
    }
    recordAudit(context, {
        action: 'assign',
        entity: FINDING.name,
        entityId: ruleId,
        summary: `${describeAssignment(context, assignee)} ${formatCount(assignedCount, 'finding')} of “${getRuleTitle(ruleId)}”`,
        after: assignment,
    });
    return { assignedCount };
}

export async function getAssignedSummary(context) {
    if (context.actor.role !== 'hr') {
        return undefined;
    }
    const assigned = selectFrom(context, 'auditFindings')
        .where({ assigneeId: context.actor.id, fixed: false })
        .select('due')
        .limit(MAX_HOME_COUNT);
    const audits = await context.db
        .from(assigned.as('assigned'))
        .count({ assignedCount: '*' })
        .min({ nextDue: 'due' })
        .first();
    return { audits };
}

export async function deleteEmployeeFindings(context, { employeeId }) {
    await selectFrom(context, 'auditFindings').where({ employeeId }).delete();
}

/** An overdue filing's finding names the filing's owner. */
export async function eraseOwnerName(context, { name }) {
    await selectFrom(context, 'auditFindings')
        .where({ ruleId: 'overdueFiling' })
        .update({
            message: context.db.raw("replace(message, ?, 'with an erased user')", [`with ${name}`]),
        });
}
