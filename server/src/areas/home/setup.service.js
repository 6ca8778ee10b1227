import { RATE_UPDATES } from '@mohar/core/rates/updates.js';
import { selectFrom } from '#platform/database/queries.js';

function loadProgress(context) {
    const toExists = (query) => context.db.raw('exists ?', [query]);
    const decisionCount = selectFrom(context, 'rateUpdateDecisions').count();
    return context.db.first({
        hasLockedRun: toExists(selectFrom(context, 'payrollRuns').where({ status: 'locked' })),
        hasDepartments: toExists(selectFrom(context, 'departments')),
        hasLeaveTypes: toExists(selectFrom(context, 'leaveTypes')),
        hasEmployees: toExists(selectFrom(context, 'employees')),
        hasDecidedRates: context.db.raw('? >= ?', [decisionCount, RATE_UPDATES.length]),
        hasApprovers: toExists(selectFrom(context, 'users').whereIn('role', ['manager', 'leader'])),
    });
}

/** HR's set-up checklist, until every step is done or the first payroll is locked. */
export async function getSetupSummary(context) {
    if (context.actor.role !== 'hr') {
        return undefined;
    }
    const { hasLockedRun, ...progress } = await loadProgress(context);
    if (hasLockedRun || Object.values(progress).every(Boolean)) {
        return undefined;
    }
    const { state, payrollLockDay, approvalThresholdPaise } = context.company;
    return { setup: { ...progress, state, payrollLockDay, amounts: { approvalThresholdPaise } } };
}
