import { getRenewalCutoff } from '@mohar/core/documents.js';
import { isManager, limitToDepartment } from '#platform/access.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';

// A leaver's paper is renewed only while they work here, and if it expires before their last day.
const NEEDS_RENEWAL_SQL = `documents.expires_on <= :cutoff and not exists (
    select from employees leavers
    where (leavers.company_id, leavers.id) = (documents.company_id, documents.employee_id)
        and leavers.last_day is not null
        and (leavers.last_day < :today or leavers.last_day <= documents.expires_on)
)`;

/** Knex modifier that hides HR-only documents from every other role. */
export function limitToShared(query, context) {
    if (context.actor.role !== 'hr') {
        query.where('documents.isSharedWithManager', true);
    }
}

export function whereNeedsRenewal(query, context, needsRenewal = true) {
    const sql = needsRenewal ? NEEDS_RENEWAL_SQL : `(${NEEDS_RENEWAL_SQL}) is not true`;
    query.whereRaw(sql, { cutoff: getRenewalCutoff(context.today), today: context.today });
}

export function selectReadableDocuments(context) {
    const query = selectFrom(context, 'documents')
        .leftJoin(...buildJoin('employees', 'documents.employeeId'))
        .modify(limitToShared, context);
    if (isManager(context)) {
        const teamIds = selectFrom(context, 'employees')
            .modify(limitToDepartment, context)
            .select('id');
        query.where((anyOwner) =>
            anyOwner
                .whereNull('documents.employeeId')
                .orWhereRaw('documents.employee_id = any(array ?)', [teamIds]),
        );
    }
    return query;
}
