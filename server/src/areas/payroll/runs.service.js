import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { formatMonth } from '@mohar/core/format.js';
import { clearAssumedOpenings } from '#areas/tax/openings.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { fetchPage, selectFrom, whereDefined } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import {
    assertRunOpen,
    describeRun,
    findFirstOpenMonth,
    isRunOpen,
    listRunMonths,
    lockPayroll,
    lockRun,
    recordRunEvent,
    RUN,
} from './run-records.service.js';
import { canApproveRun, getLockDate, getRun } from './run-view.js';

export function selectRunHeadings(context) {
    return selectFrom(context, 'payrollRuns').select(
        'id',
        'version',
        'month',
        'status',
        'lineCount',
        'totalNetPaise',
        context.db.raw("coalesce((summary #>> '{counts,blocked}')::integer, 0) as blocked_count"),
    );
}

export function presentRunHeading(context, run) {
    return {
        ...run,
        lockDate: getLockDate(context.company, run.month),
        isWaitingForActor: canApproveRun(context, run),
    };
}

/** Returns the first open month that has no run yet. */
export async function getNextMonth(context) {
    const months = (await listRunMonths(context)).map((run) => run.month);
    let month = (await findFirstOpenMonth(context)) ?? toMonth(context.today);
    while (months.includes(month)) {
        month = shiftMonth(month, 1);
    }
    return month;
}

export async function listRuns(context, { status, month, ...page }) {
    const query = selectRunHeadings(context).modify(whereDefined, { status, month });
    const { items, nextCursor } = await fetchPage(query, page, ['month'], 'desc');
    return {
        items: items.map((run) => presentRunHeading(context, run)),
        nextCursor,
        nextMonth: await getNextMonth(context),
    };
}

/** Assumed openings cover the months before the first run, so they lapse when that month moves. */
async function resetOpeningsIfFirst(context, month) {
    if ((await listRunMonths(context)).every((run) => run.month >= month)) {
        await clearAssumedOpenings(context);
    }
}

export async function createRun(context, { month }) {
    await lockPayroll(context);
    const runs = await listRunMonths(context);
    if (runs.some((run) => run.month === month)) {
        throw new FieldError({ month: `${formatMonth(month)} already has a run` });
    }
    const laterRun = runs.findLast((run) => run.month > month && !isRunOpen(run));
    if (laterRun) {
        throw new FieldError({
            month: `${formatMonth(laterRun.month)} is already ${laterRun.status}. Choose a later month.`,
        });
    }
    await resetOpeningsIfFirst(context, month);
    const run = { id: createId(), month };
    await context.db('payrollRuns').insert({
        ...run,
        companyId: context.companyId,
        createdAt: context.now,
        updatedAt: context.now,
    });
    await recordRunEvent(context, run, {
        action: 'create',
        summary: `created ${describeRun(run)}`,
        after: { month, status: 'draft' },
    });
    return getRun(context, run.id);
}

export async function deleteRun(context, id) {
    const run = await lockRun(context, id);
    assertRunOpen(run);
    await resetOpeningsIfFirst(context, run.month);
    await selectFrom(context, 'payslipLines').where({ runId: id }).delete();
    await selectFrom(context, 'payrollRuns').where({ id }).delete();
    recordAudit(context, {
        action: 'delete',
        entity: RUN.name,
        entityId: id,
        summary: `deleted ${describeRun(run)}`,
        before: { month: run.month, status: run.status, totalNetPaise: run.totalNetPaise },
    });
}
