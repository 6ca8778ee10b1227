// Counts what waits for the actor. The rules of approvals.service.js give one answer for nearly every
// employee, so they are evaluated only for the few for whom it can differ.
import { selectWithEmployee } from '#areas/employees/directory.service.js';
import { countRows, selectFrom } from '#platform/database/queries.js';
import {
    buildLoanDeciderCondition,
    buildTeamDeciderCondition,
    getApprovalLimitPaise,
} from './approvals.service.js';

/** Counts the rows of `table` that `filter` keeps, less the actor's own that fail `deciderCondition`. */
async function countExceptOwn(context, table, filter, deciderCondition) {
    const totalCount = selectFrom(context, table).where(filter).count();
    const ownCount = selectWithEmployee(context, table)
        .where(filter)
        .where(`${table}.employeeId`, context.actor.employeeId)
        .whereRaw('? is not true', [deciderCondition])
        .clearSelect()
        .count();
    const { count } = await context.db.first({
        count: context.actor.employeeId
            ? context.db.raw('? - ?', [totalCount, ownCount])
            : totalCount,
    });
    return count;
}

/** `table` holds leave requests or claims. */
export function countPendingTeamRequests(context, table) {
    const { role, departmentId } = context.actor;
    const filter = { [`${table}.status`]: 'pending' };
    if (role === 'hr') {
        return countExceptOwn(context, table, filter, buildTeamDeciderCondition(context));
    }
    const candidateIds = selectFrom(context, 'employees')
        .where({ departmentId })
        .select('id')
        .unionAll(selectFrom(context, 'users').where({ role: 'hr' }).select('employeeId'));
    return countRows(
        selectWithEmployee(context, table)
            .where(filter)
            .whereRaw('?? = any(array ?)', [`${table}.employeeId`, candidateIds])
            .where(buildTeamDeciderCondition(context)),
    );
}

export function countPendingLoans(context) {
    const filter = (query) =>
        query
            .where('loans.status', 'requested')
            .where('principalPaise', '<=', getApprovalLimitPaise(context));
    return countExceptOwn(
        context,
        'loans',
        filter,
        buildLoanDeciderCondition(context, 'principalPaise'),
    );
}
