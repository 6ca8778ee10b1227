import { MAX_RENEWAL_COUNT } from '@mohar/core/documents.js';
import { fetchEmployeePage } from '#areas/employees/search.service.js';
import { limitToDepartment } from '#platform/access.js';
import { countRows, selectFrom } from '#platform/database/queries.js';
import { limitToShared, selectReadableDocuments, whereNeedsRenewal } from './documents.queries.js';

/** Returns `{ renewalCount, expiredCount }`, of the documents that the actor may read. */
export function countRenewals(context) {
    const renewals = selectReadableDocuments(context)
        .modify(whereNeedsRenewal, context)
        .select('documents.expiresOn')
        .orderBy('documents.expiresOn')
        .limit(MAX_RENEWAL_COUNT);
    return context.db
        .from(renewals.as('renewals'))
        .first(
            context.db.raw('count(*) as renewal_count'),
            context.db.raw('count(*) filter (where expires_on < ?) as expired_count', [
                context.today,
            ]),
        );
}

function fetchEmployeeFolders(context, page) {
    const documentCount = selectFrom(context, 'documents')
        .where('documents.employeeId', context.db.ref('employees.id'))
        .modify(limitToShared, context)
        .count();
    const renewalCount = documentCount.clone().modify(whereNeedsRenewal, context);
    const query = selectFrom(context, 'employees')
        .select('id', 'name', 'code', 'status', 'lastDay', { documentCount, renewalCount })
        .modify(limitToDepartment, context);
    return fetchEmployeePage(query, page);
}

/** Each item is an employee's folder, under the employee's id. */
export async function listFolders(context, filters) {
    const [page, renewals, companyDocumentCount] = await Promise.all([
        fetchEmployeeFolders(context, filters),
        countRenewals(context),
        countRows(selectReadableDocuments(context).whereNull('documents.employeeId')),
    ]);
    return { ...page, ...renewals, companyDocumentCount };
}
