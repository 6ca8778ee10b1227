import { formatMonthName } from '@mohar/core/format.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { describeBlockedLines, getRunLink, PAYROLL_TILE } from '../run-labels.js';

const RUNS_LINK = { ...PAYROLL_TILE, title: 'Payroll runs', screen: 'PayrollRuns' };
const SETTLEMENTS_LINK = {
    icon: 'door-open',
    tone: 'people',
    title: 'Final settlements',
    screen: 'Settlements',
};
const THRESHOLD_LINK = {
    icon: 'stamp',
    tone: 'payroll',
    title: 'Approval threshold',
    screen: 'ApprovalThreshold',
};

function getBatchesTarget({ payroll, settlements }, user) {
    if (payroll.pendingCount > 0) {
        return getRunLink(payroll.run, user);
    }
    return settlements.pendingCount > 0 ? SETTLEMENTS_LINK : RUNS_LINK;
}

export function getRunsLinks({ home }) {
    const subtitle = 'Every month, with its payslips and files';
    return home.payroll && [{ ...RUNS_LINK, section: 'pay', subtitle }];
}

export function getBatchLinks({ home, user }) {
    const { payroll, settlements } = home;
    if (!payroll) {
        return [];
    }
    return [
        {
            ...getBatchesTarget(home, user),
            section: 'approvals',
            icon: 'university',
            tone: 'payroll',
            title: 'Batches',
            count: payroll.pendingCount + settlements.pendingCount,
        },
        {
            ...SETTLEMENTS_LINK,
            section: 'pay',
            isCompact: true,
            subtitle: 'Last pay, leave and gratuity',
            count: settlements.pendingCount,
        },
    ];
}

/** Returns what `run` needs from `user`, or null. */
function describeRunTask(run, user) {
    if (run.isWaitingForActor) {
        return 'Approve it or send it back';
    }
    if (user.role !== 'hr') {
        return null;
    }
    if (run.status === 'approved') {
        return 'Approved, and ready to lock';
    }
    return run.blockedCount > 0 ? describeBlockedLines(run.blockedCount) : null;
}

export function getWaitingLinks({ home: { payroll, settlements, threshold }, user }) {
    const runTask = payroll?.run && describeRunTask(payroll.run, user);
    return [
        runTask && {
            ...PAYROLL_TILE,
            ...getRunLink(payroll.run, user),
            title: `${formatMonthName(payroll.run.month)} payroll`,
            subtitle: runTask,
            count: 1,
        },
        settlements?.pendingCount > 0 && {
            ...SETTLEMENTS_LINK,
            subtitle: 'Approve or send back',
            count: settlements.pendingCount,
        },
        threshold?.pendingCount > 0 && {
            ...THRESHOLD_LINK,
            subtitle: 'HR asks to raise it',
            count: threshold.pendingCount,
        },
    ];
}

export function getSettingsLinks({ user }) {
    return [
        HR_AND_LEADERS.includes(user.role) && {
            ...THRESHOLD_LINK,
            section: 'payroll',
            subtitle: 'Runs and loans that need a leader',
        },
    ];
}
