import { formatCount } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { LeaderWaitNotice } from '../../../components/approvals/index.js';
import { DialogButtons } from '../../../components/common/index.js';
import { Notice } from '../../../components/ui/index.js';
import { useServerAction } from '../../../hooks/useServerData.js';
import { computeRun } from '../../../services/payroll.service.js';
import { APPROVE_BUTTON, SEND_BACK_BUTTON } from '../approval-actions.js';
import {
    ApproveRunDialog,
    LockRunDialog,
    SendRunBackDialog,
    SubmitRunDialog,
} from './RunDialogs.js';
import { useOpenLines } from './useOpenLines.js';
import { useRunBlockers } from './useRunBlockers.js';

/** Returns the button for the first thing that stands between a computed run and submission. */
function getSubmitAction(run, [firstBlocker], openLines) {
    if (run.counts.blocked > 0 && !firstBlocker?.precedesLines) {
        return {
            label: `Fix ${formatCount(run.counts.blocked, 'line')} to submit`,
            onPress: () => openLines('Blocked lines', { flag: 'blocked' }),
        };
    }
    return firstBlocker?.actions[0] ?? { label: 'Submit', Dialog: SubmitRunDialog };
}

function describeWait({ status, actions }) {
    if (status === 'approved' && !actions.includes('lock')) {
        return 'Approved. HR locks it next.';
    }
    return status !== 'locked' && actions.length === 0 ? 'HR is still preparing this run.' : null;
}

export function RunFooter({ run }) {
    const navigation = useNavigation();
    const openLines = useOpenLines(run);
    const compute = useServerAction(() => computeRun(run.id));
    const blockers = useRunBlockers(run);
    const isStale = blockers.some((blocker) => blocker.needsCompute);
    const isAllowed = (verb) => run.actions.includes(verb);
    const waitMessage = describeWait(run);
    const actions = [
        isAllowed('compute') && {
            ...(run.status === 'draft'
                ? { label: 'Compute pay' }
                : { label: 'Recompute', variant: isStale ? 'filled' : 'tinted' }),
            icon: 'sync-alt',
            isBusy: compute.isBusy,
            onPress: compute.run,
        },
        isAllowed('submit') && !isStale && getSubmitAction(run, blockers, openLines),
        isAllowed('approve') && { ...APPROVE_BUTTON, Dialog: ApproveRunDialog },
        isAllowed('send-back') && { ...SEND_BACK_BUTTON, Dialog: SendRunBackDialog },
        isAllowed('lock') && { label: 'Lock run', icon: 'lock', Dialog: LockRunDialog },
        run.status === 'locked' && {
            label: 'Bank file and payslips',
            icon: 'file-download',
            onPress: () => navigation.navigate('RunFiles', { runId: run.id }),
        },
    ];
    return (
        <>
            {run.status === 'submitted' && !isAllowed('approve') ? <LeaderWaitNotice /> : null}
            {waitMessage ? <Notice tone="neutral" icon="user-clock" message={waitMessage} /> : null}
            {actions.some(Boolean) ? <DialogButtons actions={actions} run={run} /> : null}
        </>
    );
}
