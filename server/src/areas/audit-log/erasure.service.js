import { recordAudit } from '#platform/audit/record.js';
import { ERASE_ACTION } from '#platform/audit/verify.js';
import { selectFrom } from '#platform/database/queries.js';
import { RESTRICTED } from './audit-log.queries.js';

/**
 * Deletes the details of the entries that match `condition`, a Knex where callback over the columns
 * of an entry and its `body`. It logs `entry` with their sequences, which is how verification tells
 * an erasure from tampering. That entry is never erased, so it must name nobody.
 */
export async function eraseAuditDetails(context, condition, entry) {
    const sequences = selectFrom(context, 'auditEntries')
        .joinRaw('join audit_details using (company_id, sequence)')
        .whereNotIn('action', [ERASE_ACTION, RESTRICTED])
        .where(condition)
        .select('sequence');
    const erased = await selectFrom(context, 'auditDetails')
        .whereIn('sequence', sequences)
        .delete('sequence');
    recordAudit(context, {
        ...entry,
        action: ERASE_ACTION,
        erasedSequences: erased.map(({ sequence }) => sequence),
    });
}
