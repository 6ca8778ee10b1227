import { isDeepStrictEqual } from 'node:util';
import { indexBy } from '@mohar/core/collections.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';

const DETAIL_FIELDS = ['subject', 'message', 'link'];

function updateDetails(context, findings) {
    return context.db.raw(
        `update audit_findings set subject = found.subject, message = found.message, link = found.link
         from json_to_recordset(?) as found(id uuid, subject text, message text, link json)
         where audit_findings.company_id = ? and audit_findings.id = found.id`,
        [JSON.stringify(findings), context.companyId],
    );
}

function markFixed(context, findings, runNumber) {
    return selectFrom(context, 'auditFindings')
        .whereRaw('id = any(?)', [findings.map(({ id }) => id)])
        .update({ fixedRunNumber: runNumber, updatedAt: context.now });
}

/** Compares what `rule` has just `found` with its open findings, and stores only the difference. */
export async function reconcileFindings(context, { kind, runNumber }, rule, found) {
    const openFindings = await selectFrom(context, 'auditFindings')
        .where({ ruleId: rule.id, fixed: false })
        .select('id', 'recordRef', ...DETAIL_FIELDS);
    const unmatchedByRef = indexBy(openFindings, (finding) => finding.recordRef);
    const runFields = {
        kind,
        ruleId: rule.id,
        firstRunNumber: runNumber,
        updatedAt: context.now.toISOString(),
    };
    const newFindings = [];
    const changedFindings = [];
    for (const finding of found) {
        const stored = unmatchedByRef.get(finding.recordRef);
        unmatchedByRef.delete(finding.recordRef);
        if (!stored) {
            newFindings.push({ id: createId(), ...runFields, ...finding });
        } else if (
            DETAIL_FIELDS.some((field) => !isDeepStrictEqual(stored[field], finding[field]))
        ) {
            changedFindings.push({ id: stored.id, ...finding });
        }
    }
    await insertRows(context, 'auditFindings', newFindings);
    if (changedFindings.length > 0) {
        await updateDetails(context, changedFindings);
    }
    if (unmatchedByRef.size > 0) {
        await markFixed(context, [...unmatchedByRef.values()], runNumber);
    }
    return {
        openCount: found.length,
        newCount: newFindings.length,
        fixedCount: unmatchedByRef.size,
    };
}
