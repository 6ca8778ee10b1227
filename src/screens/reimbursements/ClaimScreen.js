import { formatFullDate, formatInstant, formatMonth, formatRupees } from '@mohar/core/format.js';
import { DecisionButtons, DecisionNotice } from '../../components/approvals/index.js';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import {
    Badge,
    Card,
    Divider,
    Fact,
    FactGrid,
    Notice,
    RowCard,
} from '../../components/ui/index.js';
import { KeyFigure } from '../../components/ui/KeyFigure.js';
import { queryClaim } from '../../services/claims.service.js';
import { findDecision, useDecisions } from '../../state/approvals.js';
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

function ClaimDetails({ claim }) {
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
