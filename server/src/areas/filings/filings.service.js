import { groupBy, sumBy } from '@mohar/core/collections.js';
import { countDaysBetween, shiftMonth, toMonth } from '@mohar/core/dates.js';
import { applyDueRule } from '@mohar/core/filings/deadlines.js';
import { describeFiling, getFilingTitle } from '@mohar/core/filings/kinds.js';
import { computeLateCharges } from '@mohar/core/filings/status.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { assertFound } from '#platform/database/records.js';
import { getSortKey, loadSchedule } from './schedule.service.js';

function presentFiling(context, { companyId, ...filing }) {
    const { amountPaise, amountPaidPaise, dueDate, filedOn } = filing;
    const isComparable = amountPaise !== null && amountPaidPaise !== null;
    return {
        ...filing,
        title: getFilingTitle(filing),
        daysLate: dueDate ? Math.max(0, countDaysBetween(dueDate, filedOn ?? context.today)) : 0,
        differencePaise: isComparable ? amountPaidPaise - amountPaise : null,
        lateCharges: computeLateCharges(filing, context.today),
    };
}

export async function listFilings(context, { limit, cursor, q, dueFrom, ...filters }) {
    const { filings, firstMonth, lastMonth } = await loadSchedule(context);
    const matches = filings.filter(
        (filing) =>
            Object.entries(filters).every(([field, value]) => filing[field] === value) &&
            (!dueFrom || filing.dueDate >= dueFrom) &&
            (!cursor || getSortKey(filing) > cursor) &&
            (!q || describeFiling(filing).toLowerCase().includes(q.toLowerCase())),
    );
    return {
        items: matches.slice(0, limit).map((filing) => presentFiling(context, filing)),
        nextCursor: matches.length > limit ? getSortKey(matches[limit - 1]) : null,
        firstMonth,
        lastMonth,
    };
}

export async function getFiling(context, id) {
    const { filings } = await loadSchedule(context);
    return presentFiling(context, assertFound(filings.find((filing) => filing.id === id)));
}

function presentOverdue(context, filings) {
    return filings
        .filter((filing) => filing.status === 'overdue')
        .map((filing) => presentFiling(context, filing));
}

/** Returns what falls due in `month`, and everything that is overdue from any month. */
export async function getComplianceCalendar(context, { month }) {
    const { filings, firstMonth, lastMonth, lockedMonths } = await loadSchedule(context);
    return {
        month,
        // The payroll month whose filings fall due in this one.
        payrollMonth: month > firstMonth ? shiftMonth(month, -1) : firstMonth,
        firstMonth,
        lastMonth,
        filings: filings
            .filter(({ dueDate }) => dueDate?.startsWith(month))
            .map((filing) => presentFiling(context, filing)),
        overdueFilings: presentOverdue(context, filings),
        undatedCount: filings.filter((filing) => filing.needsDueDate).length,
        payrollLock: {
            date: applyDueRule(month, { monthOffset: 0, day: context.company.payrollLockDay }),
            isLocked: lockedMonths.has(month),
        },
    };
}

/** The payroll month whose filings are being worked on: the last one, unless this one is locked. */
function getWorkingMonth(context, { firstMonth, lockedMonths }) {
    const month = toMonth(context.today);
    return lockedMonths.has(month) || month <= firstMonth ? month : shiftMonth(month, -1);
}

export async function getFilingsSummary(context) {
    if (!HR_AND_LEADERS.includes(context.actor.role)) {
        return undefined;
    }
    const schedule = await loadSchedule(context, { horizonMonthCount: 1 });
    const overdue = presentOverdue(context, schedule.filings);
    const due = schedule.filings.filter((filing) => filing.status === 'due');
    const countOwn = (filings) =>
        filings.filter(({ ownerId }) => ownerId === context.actor.id).length;
    return {
        filings: {
            workingMonth: getWorkingMonth(context, schedule),
            overdueCount: overdue.length,
            dueCount: due.length,
            ownOverdueCount: countOwn(overdue),
            ownDueCount: countOwn(due),
            undatedCount: schedule.filings.filter((filing) => filing.needsDueDate).length,
            overdueOwners: [...groupBy(overdue, (filing) => filing.ownerId).values()].map(
                ([oldest]) => ({ name: oldest.ownerName, daysLate: oldest.daysLate }),
            ),
            amounts: {
                interestPaise: sumBy(overdue, ({ lateCharges }) => lateCharges?.interestPaise ?? 0),
                maxDamagesPaise: sumBy(
                    overdue,
                    ({ lateCharges }) => lateCharges?.maxDamagesPaise ?? 0,
                ),
            },
        },
    };
}
