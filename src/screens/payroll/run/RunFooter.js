import { formatCount } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { LeaderWaitNotice } from '../../../components/approvals/LeaderWaitNotice.js';
import { DialogButtons } from '../../../components/common/OnlineButtons.js';
import { Notice } from '../../../components/ui/index.js';
import { useServerAction } from '../../../hooks/useServerData.js';
import { computeRun } from '../../../services/payroll.service.js';
import { APPROVE_BUTTON, SEND_BACK_BUTTON } from '../approval-actions.js';
import { RUN_BLOCKERS } from './Blockers.js';
import {
    ApproveRunDialog,
    LockRunDialog,
    SendRunBackDialog,
    SubmitRunDialog,
} from './RunDialogs.js';
import { useOpenLines } from './useOpenLines.js';

/** Returns the button for the first thing that stands between a computed run and submission. */
function getSubmitAction(run, openLines) {
    const blockers = run.runBlockers.map(({ code }) => RUN_BLOCKERS[code]);
    const [firstBlocker] = blockers;
    if (run.counts.blocked > 0 && !firstBlocker?.clearsLines) {
        return {
            label: `Fix ${formatCount(run.counts.blocked, 'line')} to submit`,
            onPress: () => openLines('Blocked lines', { flag: 'blocked' }),
        };
    }
    return firstBlocker?.action ?? { label: 'Submit', Dialog: SubmitRunDialog };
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
    const isAllowed = (verb) => run.actions.includes(verb);
    const waitMessage = describeWait(run);
    const actions = [
        isAllowed('compute') && {
            ...(run.status === 'draft'
                ? { label: 'Compute pay' }
                : { label: 'Recompute', variant: 'tinted' }),
            icon: 'sync-alt',
            isBusy: compute.isBusy,
            onPress: compute.run,
        },
        isAllowed('submit') && getSubmitAction(run, openLines),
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
