import { isActivityOpen, TOTAL_WEIGHT } from '@mohar/core/performance.js';
import {
    getReferencedEmployee,
    whereMatchesEveryTerm,
} from '#areas/employees/directory.service.js';
import { assertDepartmentAccess, limitToDepartment } from '#platform/access.js';
import { fetchPage, buildJoin, selectFrom, whereDefined } from '#platform/database/queries.js';
import { FieldError, ForbiddenError, RuleError } from '#platform/errors.js';
import { assertCycleNotClosed, getCycle } from './cycles.service.js';

const OWED_CONDITIONS = {
    goals: (query) => query.where('goalWeight', '<', TOTAL_WEIGHT),
    feedback: (query) => query.where('unansweredCount', '>', 0),
    appraisal: (query) => query.whereNull('finalRating'),
};

/** Returns the employee's cycles, latest first. */
export function listEmployeeCycles(context, employeeId) {
    return selectFrom(context, 'cycleParticipants')
        .join(...buildJoin('performanceCycles', 'cycleParticipants.cycleId'))
        .where({ employeeId })
        .select('id', 'name', 'start', 'end', 'status')
        .orderBy('start', 'desc');
}

/**
 * Checks that the actor may do `activity` for this employee in this cycle, and returns both. It holds
 * the cycle's status and serializes the employee's writes until the transaction ends.
 */
export async function lockParticipant(context, { cycleId, employeeId }, activity) {
    const employee = await getReferencedEmployee(context, employeeId);
    if (employee.id === context.actor.employeeId) {
        throw new ForbiddenError();
    }
    const cycle = await selectFrom(context, 'performanceCycles')
        .where({ id: cycleId })
        .forShare()
        .first();
    if (!cycle) {
        throw new FieldError({ cycleId: 'Choose a cycle from the list' });
    }
    assertCycleNotClosed(cycle);
    if (!isActivityOpen(cycle, activity)) {
        const stage = activity === 'appraisal' ? 'The review' : 'Goal setting';
        throw new RuleError('wrong_status', `${stage} hasn’t started in ${cycle.name}`);
    }
    const participant = await selectFrom(context, 'cycleParticipants')
        .where({ cycleId, employeeId })
        .forUpdate()
        .first();
    if (!participant) {
        throw new RuleError(
            'not_in_cycle',
            `${employee.name} isn’t in ${cycle.name}, which covers active staff who joined by its end`,
        );
    }
    if (participant.appraisalStatus === 'final' && activity !== 'feedback') {
        throw new RuleError(
            'appraisal_final',
            `${employee.name}’s appraisal is final, so it and its goals can’t change`,
        );
    }
    return { cycle, employee };
}

export async function listParticipants(context, cycleId, { q, departmentId, owes, ...page }) {
    if (departmentId) {
        assertDepartmentAccess(context, departmentId);
    }
    const cycle = await getCycle(context, cycleId);
    if (owes && cycle[`${owes}OwedCount`] === 0) {
        return { items: [], nextCursor: null };
    }
    // The LIMIT keeps the plan on the employees' name index while a new cycle has no statistics.
    const participant = selectFrom(context, 'cycleParticipants')
        .where({ cycleId, employeeId: context.db.ref('employees.id') })
        .limit(1);
    const query = selectFrom(context, 'employees')
        .joinRaw('cross join lateral ? participants', [participant])
        .join(...buildJoin('departments', 'employees.departmentId'))
        .leftJoin(...buildJoin('users as heads', 'departments.headUserId'))
        .select(
            'participants.*',
            'employees.name as employeeName',
            'departments.name as departmentName',
            context.db.raw(
                'case when heads.employee_id is distinct from employees.id then heads.name end as appraiser_name',
            ),
        )
        .modify(limitToDepartment, context)
        .modify(whereDefined, { 'employees.departmentId': departmentId })
        .modify(whereMatchesEveryTerm, q);
    OWED_CONDITIONS[owes]?.(query);
    return fetchPage(query, page, ['employees.name', 'employees.id']);
}

/** `countsByRating` maps a rating to the number of final appraisals that have it. */
export async function listRatingSpreads(context, cycleId, page) {
    await getCycle(context, cycleId);
    const ratedCounts = selectFrom(context, 'cycleCounts')
        .where({ cycleId })
        .whereNotNull('finalRating')
        .where('participantCount', '>', 0);
    const totals = await ratedCounts
        .clone()
        .select('finalRating')
        .sum({ count: 'participantCount' })
        .groupBy('finalRating');
    const departments = ratedCounts
        .join(...buildJoin('departments', 'cycleCounts.departmentId'))
        .select(
            'departments.id',
            'departments.name',
            context.db.raw('json_object_agg(final_rating, participant_count) as counts_by_rating'),
        )
        .groupBy('departments.id', 'departments.name');
    return {
        ...(await fetchPage(departments, page, ['departments.name', 'departments.id'])),
        countsByRating: Object.fromEntries(totals.map((row) => [row.finalRating, row.count])),
    };
}
