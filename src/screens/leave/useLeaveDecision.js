import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import { Card, Identity } from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';
import { queueLeaveDecision } from './queue-leave-decision.js';
import { BlockedApprovalDialog, OverrideDialog } from './ShortBalanceDialogs.js';
import { formatLeavePeriod, getGivenName } from './wording.js';

const OVERRIDE_BUTTON = {
    label: 'Review override',
    icon: undefined,
    variant: 'tinted',
    tone: 'brand',
};

function RejectDialog({ request, onClose }) {
    const { employeeName, leaveTypeName } = request;
    return (
        <DecisionDialog
            title="Reject this leave?"
            message={`${getGivenName(employeeName)} will see your reason.`}
            reasonLabel="Reason"
            submitLabel="Reject leave"
            tone="bad"
            onConfirm={(body) => queueLeaveDecision([request], 'reject', body)}
            onClose={onClose}
        >
            <Card isSunken>
                <Identity
                    personName={employeeName}
                    title={employeeName}
                    subtitle={`${leaveTypeName} · ${formatLeavePeriod(request)}`}
                />
            </Card>
        </DecisionDialog>
    );
}

/**
 * Returns `getDecisionProps(request)`, for ApprovalCard or DecisionButtons, and the open `dialog`.
 * The dialog keeps the version of the request that it opened with, whatever is reloaded behind it.
 */
export function useLeaveDecision() {
    const isHr = useCurrentUser().role === 'hr';
    const [dialog, setDialog] = useState(null);

    function openDialog(DialogComponent, request, props) {
        setDialog(<DialogComponent request={request} {...props} onClose={() => setDialog(null)} />);
    }

    function startApproval(request) {
        if (request.shortDays === 0) {
            queueLeaveDecision([request], 'approve');
        } else if (isHr) {
            openDialog(OverrideDialog, request);
        } else {
            const onReject = () => openDialog(RejectDialog, request);
            openDialog(BlockedApprovalDialog, request, { onReject });
        }
    }

    function getDecisionProps(request) {
        return {
            onApprove: () => startApproval(request),
            onReject: () => openDialog(RejectDialog, request),
            approveButton: isHr && request.shortDays > 0 ? OVERRIDE_BUTTON : undefined,
        };
    }

    return { getDecisionProps, dialog };
}
