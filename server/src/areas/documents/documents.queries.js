import { getRenewalCutoff } from '@mohar/core/documents.js';
import { isManager } from '#platform/access.js';
import { onForeignKey, selectFrom } from '#platform/database/queries.js';

// A leaver's paper is renewed only while they work here, and if it expires before their last day.
const NEEDS_RENEWAL_SQL = `documents.expires_on <= ? and (
    employees.last_day is null
    or (employees.last_day >= ? and employees.last_day > documents.expires_on)
)`;

/** Knex modifier that hides HR-only documents from every other role. */
export function limitToShared(query, context) {
    if (context.actor.role !== 'hr') {
        query.where('documents.isSharedWithManager', true);
    }
}

/** Knex modifier for a query that has `employees` in scope. */
export function whereNeedsRenewal(query, context, needsRenewal = true) {
    const sql = needsRenewal ? NEEDS_RENEWAL_SQL : `(${NEEDS_RENEWAL_SQL}) is not true`;
    query.whereRaw(sql, [getRenewalCutoff(context.today), context.today]);
}

export function selectReadableDocuments(context) {
    const query = selectFrom(context, 'documents')
        .leftJoin(...onForeignKey('employees', 'documents.employeeId'))
        .modify(limitToShared, context);
    if (isManager(context)) {
        query.where((anyOwner) =>
            anyOwner
                .whereNull('documents.employeeId')
                .orWhere('employees.departmentId', context.actor.departmentId),
        );
    }
    return query;
}
