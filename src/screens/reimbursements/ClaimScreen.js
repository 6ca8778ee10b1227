import { formatFullDate, formatInstant, formatMonth, formatRupees } from '@mohar/core/format.js';
import { DecisionButtons, DecisionNotice } from '../../components/approvals/index.js';
import { DialogButtons, RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import {
    Badge,
    Card,
    Divider,
    Fact,
    FactGrid,
    KeyFigure,
    Notice,
    RowCard,
} from '../../components/ui/index.js';
import { cancelClaim, queryClaim } from '../../services/claims.service.js';
import { findDecision, useDecisions } from '../../state/approvals.js';
import { useCurrentUser } from '../../state/session.js';
import { CLAIM_BADGES, DUPLICATE_NOTICE } from './claim-labels.js';
import { ClaimRow } from './ClaimRow.js';
import { ReceiptButton } from './ReceiptButton.js';
import { useClaimDecision } from './useClaimDecision.js';

function ClaimSummary({ claim }) {
    const { spentOn, decidedByName, decidedAt, paidMonth, note, reason } = claim;
    return (
        <Card>
            <KeyFigure
                label={claim.category}
                value={formatRupees(claim.amount)}
                aside={<Badge {...CLAIM_BADGES[claim.status]} />}
            />
            <Divider />
            <FactGrid>
                <Fact label="Spent on" value={spentOn ? formatFullDate(spentOn) : null} />
                <Fact label="Claimed" value={formatInstant(claim.createdAt)} />
                {decidedAt ? <Fact label="Decided by" value={decidedByName} /> : null}
                {decidedAt ? <Fact label="Decided" value={formatInstant(decidedAt)} /> : null}
                {paidMonth ? (
                    <Fact label="Paid with payroll for" value={formatMonth(paidMonth)} />
                ) : null}
            </FactGrid>
            {note ? <Fact label="What it was for" value={note} /> : null}
            {reason ? <Notice tone="bad" title="Reason" message={reason} /> : null}
            {claim.hasDuplicateReceipt ? <Notice {...DUPLICATE_NOTICE} /> : null}
        </Card>
    );
}

function CancelClaimDialog({ claim, onClose }) {
    return (
        <DecisionDialog
            title="Stop this payment?"
            message={`${claim.employeeName}’s claim for ${formatRupees(claim.amount)} becomes rejected. They will see your reason.`}
            reasonLabel="Reason"
            submitLabel="Stop payment"
            tone="bad"
            successMessage="Claim cancelled"
            onConfirm={(values) => cancelClaim(claim, values)}
            onClose={onClose}
        />
    );
}

const CANCEL_ACTION = {
    label: 'Stop this payment',
    tone: 'bad',
    variant: 'tinted',
    Dialog: CancelClaimDialog,
};

function ClaimDetails({ claim }) {
    const isHr = useCurrentUser().role === 'hr';
    const decision = findDecision(useDecisions(), claim);
    const { handlers, dialog } = useClaimDecision(claim);
    const isDecidable = claim.status === 'pending' && claim.canDecide;
    const footer = (
        <>
            {decision ? <DecisionNotice decision={decision} /> : null}
            <DecisionButtons decision={decision} {...handlers} />
        </>
    );
    return (
        <Screen
            title={claim.employeeName}
            subtitle={`Claim · ${claim.employeeCode} · ${claim.departmentName}`}
            footer={decision || isDecidable ? footer : null}
        >
            <ScrollBody>
                <ClaimSummary claim={claim} />
                {claim.duplicates.length > 0 ? (
                    <RowCard title="Claims with the same receipt">
                        {claim.duplicates.map((duplicate) => (
                            <ClaimRow key={duplicate.id} claim={duplicate} />
                        ))}
                    </RowCard>
                ) : null}
                <Card title="Receipt" aside="Tap to enlarge">
                    <ReceiptButton claim={claim} width="100%" height={200} />
                </Card>
                {isHr && claim.status === 'approved' && claim.canDecide ? (
                    <DialogButtons actions={[CANCEL_ACTION]} claim={claim} />
                ) : null}
            </ScrollBody>
            {dialog}
        </Screen>
    );
}

export function ClaimScreen({ route }) {
    return (
        <RecordLoader query={queryClaim(route.params.id)} title="Claim">
            {(claim) => <ClaimDetails claim={claim} />}
        </RecordLoader>
    );
}
