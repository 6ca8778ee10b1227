import { insertRows } from '@mohar/server/platform/database/queries.js';
import { createId } from '@mohar/server/platform/database/records.js';

/** Bulk-inserts `count` drafts that have the name of `employee`. */
export function addDraftNamesakes(company, employee, count) {
    return company.runAsSystem((context) => {
        const drafts = Array.from({ length: count }, (_, index) => ({
            id: createId(),
            code: `DRAFT-${index}`,
            name: employee.name,
            departmentId: employee.departmentId,
            state: employee.state,
            joinDate: employee.joinDate,
            status: 'draft',
            createdAt: context.now,
            updatedAt: context.now,
        }));
        return insertRows(context, 'employees', drafts);
    });
}
