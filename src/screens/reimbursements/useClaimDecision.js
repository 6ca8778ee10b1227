import { formatRupees } from '@mohar/core/format.js';
import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import { CLAIMS_PATH } from '../../services/claims.service.js';
import { queueDecisions } from '../../state/approvals.js';

/** Returns the `handlers` that queue a decision on `claim`, and the `dialog` to render. */
export function useClaimDecision(claim) {
    const [verbToConfirm, setVerbToConfirm] = useState(null);
    const recap = `${formatRupees(claim.amount)} for ${claim.employeeName}.`;
    const dialogsByVerb = {
        approve: {
            title: 'Approve despite the repeated receipt?',
            message: `${recap} The same receipt is on another claim.`,
            submitLabel: 'Approve claim',
            tone: 'good',
        },
        reject: {
            title: 'Reject this claim?',
            message: `${recap} They will see your reason.`,
            reasonLabel: 'Reason',
            submitLabel: 'Reject claim',
            tone: 'bad',
        },
    };

    function queueDecision(verb, body) {
        const subject = `${claim.employeeName}’s claim`;
        const link = { screen: 'Reimbursement', params: { id: claim.id } };
        const decision = { path: CLAIMS_PATH, record: claim, verb, body, subject, link };
        return queueDecisions([{ ...decision, isUndoable: !verbToConfirm }]);
    }

    return {
        handlers: {
            onApprove: () =>
                claim.hasDuplicateReceipt ? setVerbToConfirm('approve') : queueDecision('approve'),
            onReject: () => setVerbToConfirm('reject'),
        },
        dialog: verbToConfirm ? (
            <DecisionDialog
                {...dialogsByVerb[verbToConfirm]}
                onConfirm={(body) => queueDecision(verbToConfirm, body)}
                onClose={() => setVerbToConfirm(null)}
            />
        ) : null,
    };
}
