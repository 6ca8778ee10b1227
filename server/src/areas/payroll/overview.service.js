// What Home shows of payroll.
import { sumBy } from '@mohar/core/collections.js';
import { formatCount } from '@mohar/core/format.js';
import { getCostPaise } from '@mohar/core/payroll/checks.js';
import { isManager } from '#platform/access.js';
import { selectFrom } from '#platform/database/queries.js';
import { getNextMonth, presentRunHeading, selectRunHeadings } from './runs.service.js';

const TREND_MONTH_COUNT = 12;
const TREND_DEPARTMENT_COUNT = 12;

async function listDepartmentCosts(context, runId) {
    const { departments } = await selectFrom(context, 'payrollRuns')
        .where({ id: runId })
        .first(context.db.raw("summary -> 'departments' as departments"));
    const costs = Object.entries(departments)
        .map(([id, { count, amountPaise }]) => ({ id, headcount: count, costPaise: amountPaise }))
        .sort((first, second) => second.costPaise - first.costPaise);
    const others = costs.splice(TREND_DEPARTMENT_COUNT);
    const names = await selectFrom(context, 'departments')
        .whereIn(
            'id',
            costs.map(({ id }) => id),
        )
        .select('id', 'name');
    const items = costs.map((cost) => ({
        ...cost,
        name: names.find(({ id }) => id === cost.id)?.name ?? 'Closed department',
    }));
    if (others.length > 0) {
        items.push({
            id: null,
            name: formatCount(others.length, 'other department'),
            headcount: sumBy(others, (cost) => cost.headcount),
            costPaise: sumBy(others, (cost) => cost.costPaise),
        });
    }
    return items;
}

/** Cost and headcount of the latest runs that are past review, and of the last one by department. */
export async function getPayrollTrend(context) {
    const runs = await selectFrom(context, 'payrollRuns')
        .whereIn('status', ['submitted', 'approved', 'locked'])
        .select(
            'id as runId',
            'month',
            'status',
            'lineCount as headcount',
            context.db.raw("summary -> 'totals' as totals"),
        )
        .orderBy('month', 'desc')
        .limit(TREND_MONTH_COUNT);
    return {
        months: runs.toReversed().map(({ totals, ...run }) => ({
            ...run,
            netPaise: totals.netPaise,
            costPaise: getCostPaise(totals),
        })),
        departments: runs.length > 0 ? await listDepartmentCosts(context, runs[0].runId) : [],
    };
}

/** `run` is the earliest run that is not locked, or else the latest one. */
export async function getPayrollHomeSummary(context) {
    if (isManager(context)) {
        return undefined;
    }
    const runs = await selectRunHeadings(context).orderBy('month', 'desc').limit(TREND_MONTH_COUNT);
    const currentRun = runs.findLast((run) => run.status !== 'locked') ?? runs[0];
    const { totalNetPaise = null, ...run } = currentRun
        ? presentRunHeading(context, currentRun)
        : {};
    return {
        payroll: {
            run: currentRun ? run : null,
            nextMonth: await getNextMonth(context),
            pendingCount: run.isWaitingForActor ? 1 : 0,
            amounts: {
                totalNetPaise,
                trend: context.actor.role === 'leader' ? await getPayrollTrend(context) : undefined,
            },
        },
    };
}
