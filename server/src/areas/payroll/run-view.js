// Everything that a run's screens show, in one reply.
import { countDaysInMonth, shiftMonth } from '@mohar/core/dates.js';
import { getBankName } from '@mohar/core/payroll/banks.js';
import { getCostPaise, getDeductedPaise } from '@mohar/core/payroll/checks.js';
import { CAUSE_LABELS } from '@mohar/core/payroll/labels.js';
import { createSummary } from '@mohar/core/payroll/summary.js';
import { canApproveAmount } from '#areas/approvals/approvals.service.js';
import { countUnexplainedAbsences } from '#areas/attendance/absences.service.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { getRecord } from '#platform/database/records.js';
import { fetchLinePage } from './line-list.js';
import { listReviewItems } from './review-items.js';
import { listRunBlockers } from './run-blockers.service.js';
import { isComputing, isRunOpen, RUN } from './run-records.service.js';

const BLOCKED_LINE_COUNT = 5;
const MAX_TIMELINE_LENGTH = 200;
const HR_ACTIONS = {
    draft: ['compute', 'delete'],
    computed: ['compute', 'submit', 'delete'],
    submitted: ['send-back'],
    approved: ['lock', 'send-back'],
};
const LEADER_ACTIONS = { submitted: ['send-back'], approved: ['send-back'] };
const INTERRUPTED_BLOCKER = {
    code: 'compute_interrupted',
    message: 'The last compute didn’t finish, and changed nothing. Compute again.',
};

export function canApproveRun(context, run) {
    return run.status === 'submitted' && canApproveAmount(context, run.totalNetPaise);
}

function listActions(context, run) {
    const actions = (context.actor.role === 'hr' ? HR_ACTIONS : LEADER_ACTIONS)[run.status] ?? [];
    return canApproveRun(context, run) ? ['approve', ...actions] : actions;
}

export function getLockDate({ payrollLockDay }, month) {
    return `${month}-${String(Math.min(payrollLockDay, countDaysInMonth(month))).padStart(2, '0')}`;
}

async function listTimeline(context, runId) {
    const events = await selectFrom(context, 'payrollRunEvents')
        .leftJoin(...buildJoin('users', 'payrollRunEvents.actorId'))
        .where({ runId })
        .select(
            'position',
            'action',
            'summary',
            'note',
            'at',
            'payrollRunEvents.employeeId',
            'users.name as actorName',
        )
        .orderBy('position', 'desc')
        .limit(MAX_TIMELINE_LENGTH);
    return events.reverse();
}

function presentSummary({ counts, totals, tags, causes, banks }) {
    return {
        counts: { ...counts, changed: tags.changed?.count ?? 0 },
        totals: {
            ...totals,
            deductedPaise: getDeductedPaise(totals),
            employerContributionsPaise: totals.pfErPaise + totals.esiErPaise,
            costPaise: getCostPaise(totals),
        },
        bridge: Object.entries(CAUSE_LABELS)
            .filter(([cause]) => causes[cause])
            .map(([cause, label]) => ({ cause, label, ...causes[cause] })),
        banks: Object.entries(banks)
            .map(([code, group]) => ({ code, name: getBankName(code), ...group }))
            .sort((first, second) => second.amountPaise - first.amountPaise),
    };
}

async function loadFindings(context, run) {
    const { status, summary, month, progress } = run;
    const blockers = status === 'computed' ? await listRunBlockers(context, run) : [];
    const blockedPage =
        summary?.counts.blocked > 0
            ? await fetchLinePage(context, run, { flag: 'blocked', limit: BLOCKED_LINE_COUNT })
            : null;
    return {
        blockedLines: blockedPage?.items ?? [],
        runBlockers: progress ? [INTERRUPTED_BLOCKER, ...blockers] : blockers,
        reviewItems: summary ? await listReviewItems(context, run) : [],
        unexplainedAbsenceCount:
            status === 'locked' ? 0 : await countUnexplainedAbsences(context, month),
    };
}

/** A run that is being computed is polled, and its findings are about to be replaced. */
async function loadCurrentState(context, run) {
    if (!isComputing(context, run)) {
        return {
            progress: null,
            actions: listActions(context, run),
            ...(await loadFindings(context, run)),
        };
    }
    const { doneCount, totalCount } = run.progress;
    return {
        progress: { doneCount, totalCount },
        actions: [],
        blockedLines: [],
        runBlockers: [],
        reviewItems: [],
        unexplainedAbsenceCount: 0,
    };
}

async function presentRun(context, run) {
    const { companyId, summary, rates, revisedRates, ...fields } = run;
    const { approvalThresholdPaise } = context.company;
    const timeline = await listTimeline(context, run.id);
    const previous = await selectFrom(context, 'payrollRuns')
        .where({
            month: summary ? summary.previousMonth : shiftMonth(run.month, -1),
            status: 'locked',
        })
        .first('id', 'month', 'totalNetPaise');
    return {
        ...fields,
        ...presentSummary(summary ?? createSummary()),
        ...(await loadCurrentState(context, run)),
        lockDate: getLockDate(context.company, run.month),
        approvalThresholdPaise,
        needsLeader: run.totalNetPaise > approvalThresholdPaise,
        submitted: isRunOpen(run) ? null : timeline.findLast(({ action }) => action === 'submit'),
        previous: previous ?? null,
        timeline,
    };
}

export async function getRun(context, id) {
    return presentRun(context, await getRecord(context, RUN, id));
}

export async function getBatch(context, id, lineQuery) {
    const run = await getRecord(context, RUN, id);
    return {
        ...(await presentRun(context, run)),
        lines: await fetchLinePage(context, run, lineQuery),
    };
}
