// What deserves an approver's look without blocking the run.
import { getMonthEnd, getMonthStart } from '@mohar/core/dates.js';
import { formatCount, formatPaise } from '@mohar/core/format.js';
import { LARGE_SWING_PCT } from '@mohar/core/payroll/checks.js';
import { selectFrom } from '#platform/database/queries.js';

const countPeople = (count) => formatCount(count, 'person', 'people');

function describeSwing(count, [example]) {
    if (count > 1 || !example) {
        return { title: `Net pay moved by ${LARGE_SWING_PCT}% or more for ${countPeople(count)}` };
    }
    const { employeeName, netPaise, previousNetPaise } = example;
    const changePct = Math.round((100 * Math.abs(netPaise - previousNetPaise)) / previousNetPaise);
    return {
        title: `${employeeName}’s net is ${netPaise > previousNetPaise ? 'up' : 'down'} ${changePct}%`,
        detail: `From ${formatPaise(previousNetPaise)} to ${formatPaise(netPaise)}`,
    };
}

const DESCRIBERS = {
    bankChanged: (count) => ({ title: `${formatCount(count, 'bank account')} changed` }),
    sharedAccount: (count) => ({
        title: `${countPeople(count)} share a bank account`,
        detail: 'The same account is on more than one line',
    }),
    largeSwing: describeSwing,
    highDeductions: (count) => ({
        title: `Deductions are over half of wages for ${countPeople(count)}`,
    }),
    pendingLeave: (count) => ({
        title: `Leave is still pending for ${countPeople(count)}`,
        detail: 'Unpaid days approved later are recovered in the next run',
    }),
    unsettledLeaver: (count) => ({
        title: `No final settlement for ${formatCount(count, 'leaver')}`,
        detail: 'Settle first, so that loans and notice come off their last pay',
    }),
    backdated: (count) => ({ title: `Arrears or a recovery for ${countPeople(count)}` }),
    excessContributions: (count) => ({
        title: `PF or ESI was remitted in excess for ${countPeople(count)}`,
        detail: 'It lowers their next months. For a leaver, claim a refund and pass on their share.',
    }),
    owed: (count) => ({ title: `Money still owed by ${countPeople(count)}` }),
    held: (count) => ({ title: `${formatCount(count, 'line')} held` }),
    released: (count) => ({ title: `Held pay released for ${countPeople(count)}` }),
    assumedOpening: (count) => ({
        title: `Earlier pay and tax assumed for ${countPeople(count)}`,
        detail: 'Confirm them before March’s run',
    }),
};

function listNames(count, examples) {
    const names = examples.map(({ employeeName }) => employeeName).join(', ');
    const otherCount = count - examples.length;
    return names && otherCount > 0 ? `${names} and ${formatCount(otherCount, 'other')}` : names;
}

export function selectPendingLeave(context, month) {
    return selectFrom(context, 'leaveRequests')
        .where({ status: 'pending' })
        .where('from', '<=', getMonthEnd(month))
        .where('to', '>=', getMonthStart(month));
}

/** Selects the employees whose last day is in `month`, with no settlement for that employment. */
export function selectUnsettledLeavers(context, month) {
    const settlements = selectFrom(context, 'settlements').whereRaw(
        '(settlements.employee_id, settlements.join_date) = (employees.id, employees.join_date)',
    );
    return selectFrom(context, 'employees')
        .whereBetween('lastDay', [getMonthStart(month), getMonthEnd(month)])
        .whereNotExists(settlements);
}

/** Counts the items that can change without the run being computed again. */
async function countOpenItems(context, month) {
    const [pendingLeave] = await selectPendingLeave(context, month).countDistinct('employeeId');
    const [unsettledLeaver] = await selectUnsettledLeavers(context, month).count();
    return { pendingLeave, unsettledLeaver };
}

/** Returns `[{ code, count, title, detail }]`. */
export async function listReviewItems(context, { month, status, summary }) {
    const openItems = status === 'locked' ? {} : await countOpenItems(context, month);
    const groups = { ...summary.tags, sharedAccount: summary.sharedAccount, ...openItems };
    return Object.entries(DESCRIBERS)
        .filter(([code]) => groups[code]?.count > 0)
        .map(([code, describe]) => {
            const { count } = groups[code];
            const examples = summary.examples[code] ?? [];
            return {
                code,
                count,
                detail: listNames(count, examples),
                ...describe(count, examples),
            };
        });
}
