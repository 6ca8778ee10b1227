import { needsReview } from '../../state/approval-queue.js';
import { removeDecision } from '../../state/approvals.js';
import { Button, ButtonRow } from '../ui/index.js';

/**
 * The approve and reject pair, or what can be done about a queued `decision` instead.
 * `approveButton` overrides the first button's props. `onReview` follows a conflict's dismissal.
 */
export function DecisionButtons({
    decision,
    onApprove,
    onReject,
    onReview,
    approveButton,
    isCompact,
}) {
    function reviewAgain() {
        removeDecision(decision);
        onReview?.();
    }

    if (!decision) {
        return (
            <ButtonRow>
                <Button
                    label="Approve"
                    icon="check"
                    tone="good"
                    isCompact={isCompact}
                    onPress={onApprove}
                    {...approveButton}
                />
                <Button
                    label="Reject"
                    icon="times"
                    tone="bad"
                    variant="tinted"
                    isCompact={isCompact}
                    onPress={onReject}
                />
            </ButtonRow>
        );
    }
    if (decision.status === 'conflict') {
        return (
            <Button label="Review again" icon="redo" isCompact={isCompact} onPress={reviewAgain} />
        );
    }
    return needsReview(decision) ? (
        <Button
            label="Dismiss"
            variant="outlined"
            tone="neutral"
            isCompact={isCompact}
            onPress={() => removeDecision(decision)}
        />
    ) : null;
}
