// What every payroll write shares. It imports no area, so any area may use it.
import { shiftMonth } from '@mohar/core/dates.js';
import { formatMonth } from '@mohar/core/format.js';
import { recordAudit } from '#platform/audit/record.js';
import { acquireLock, selectFrom } from '#platform/database/queries.js';
import { getRecord, lockRecord } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';

export const RUN = { table: 'payrollRuns', name: 'payrollRun' };

// A background compute that has been silent for this long is taken to have died with its server.
const PROGRESS_TIMEOUT_MS = 30_000;

export function describeRun({ month }) {
    return `the payroll for ${formatMonth(month)}`;
}

export function isRunOpen({ status }) {
    return status === 'draft' || status === 'computed';
}

export function assertRunOpen(run) {
    if (run.status === 'locked') {
        throw new RuleError('run_locked', 'This run is locked, so it can’t be changed');
    }
    if (!isRunOpen(run)) {
        throw new RuleError(
            'run_frozen',
            `The payroll for ${formatMonth(run.month)} is ${run.status}. Send it back to change it.`,
        );
    }
}

export function isComputing(context, { progress }) {
    return Boolean(progress) && context.now - progress.reportedAt < PROGRESS_TIMEOUT_MS;
}

/** Returns `{ id, month, status }` of every run, oldest first. */
export function listRunMonths(context) {
    return selectFrom(context, 'payrollRuns').select('id', 'month', 'status').orderBy('month');
}

/** Returns the month that must be locked next, or undefined before the first run or settlement. */
export async function findFirstOpenMonth(context) {
    const runs = await listRunMonths(context);
    const lastLockedRun = runs.findLast((run) => run.status === 'locked');
    if (lastLockedRun) {
        return shiftMonth(lastLockedRun.month, 1);
    }
    const settlementMonths = await selectFrom(context, 'settlements')
        .whereIn('status', ['approved', 'paid'])
        .pluck('month');
    return [runs[0]?.month, ...settlementMonths].sort()[0];
}

/** As findFirstOpenMonth, but past a run that is submitted or approved. */
export async function findFirstEditableMonth(context) {
    const frozenRun = (await listRunMonths(context)).findLast((run) => !isRunOpen(run));
    return frozenRun ? shiftMonth(frozenRun.month, 1) : findFirstOpenMonth(context);
}

/** Returns the employee's line in the run that is submitted or approved, if there is one. */
export function findFrozenLine(context, employeeId) {
    const frozenMonths = selectFrom(context, 'payrollRuns')
        .whereIn('status', ['submitted', 'approved'])
        .select('month');
    return selectFrom(context, 'payslipLines')
        .where({ employeeId })
        .whereIn('month', frozenMonths)
        .first('month', 'details');
}

/** Serializes the company's payroll writes, because each run depends on the one before it. */
export function lockPayroll(context) {
    return acquireLock(context, 'payroll');
}

/** Refuses at once during a background compute, so that requests do not queue behind it. */
export async function lockRun(context, id) {
    if (isComputing(context, await getRecord(context, RUN, id))) {
        throw new RuleError('run_computing', 'This run is still being computed');
    }
    await lockPayroll(context);
    return lockRecord(context, RUN, id);
}

/** Writes `changes` to the locked `run`, and records `event` in its timeline and the audit log. */
export async function saveRun(context, run, changes, event) {
    const [saved] = await selectFrom(context, 'payrollRuns')
        .where({ id: run.id })
        .update({ ...changes, version: run.version + 1, updatedAt: context.now })
        .returning('*');
    await recordRunEvent(context, saved, {
        ...event,
        before: { status: run.status, totalNetPaise: run.totalNetPaise, ...event.before },
        after: { status: saved.status, totalNetPaise: saved.totalNetPaise, ...event.after },
    });
    return saved;
}

export function toSummaryColumns(summary) {
    return { summary, lineCount: summary.counts.all, totalNetPaise: summary.totals.netPaise };
}

export async function recordRunEvent(context, run, event) {
    const { action, summary, note, employeeId } = event;
    recordAudit(context, { entity: RUN.name, entityId: run.id, ...event });
    await context.db('payrollRunEvents').insert({
        companyId: context.companyId,
        runId: run.id,
        actorId: context.actor.id,
        at: context.now,
        action,
        summary,
        note,
        employeeId,
    });
}

export async function eraseDecisionNotes(context, { employeeId }) {
    await selectFrom(context, 'payslipLineDecisions')
        .where({ employeeId })
        .update({ holdReason: null });
    await selectFrom(context, 'payrollRunEvents').where({ employeeId }).update({ note: null });
}
