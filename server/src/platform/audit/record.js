/**
 * Adds an entry that is appended to the company's audit log when the request commits.
 *
 * @param {string} entry.action a verb, such as 'create', 'approve' or 'download'
 * @param {string} entry.entity the kind of record, such as 'leaveRequest'
 * @param {string} entry.entityId
 * @param {string} entry.summary the sentence after the actor's name: 'approved Meera Nair’s leave'
 * @param {string} [entry.note] the reason that the actor gave
 * @param {object} [entry.before] changed fields; money fields end in `Paise`
 * @param {object} [entry.after]
 * @param {string} [entry.employeeId] whose record it is
 * @param {string[]} [entry.teamFields] lets that employee's managers read the entry, with only
 *     these fields of `before` and `after`. Without it, only HR and leaders can.
 * @param {object} [entry.actor] replaces the context's actor
 * @param {boolean} [entry.isRestricted] encrypts everything but the time
 */
export function recordAudit(context, entry) {
    context.auditEntries.push(entry);
}
