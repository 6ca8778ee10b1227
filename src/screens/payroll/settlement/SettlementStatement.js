import { formatFullDate, formatMonth, formatRupees } from '@mohar/core/format.js';
import { SETTLEMENT_STATUS_LABELS } from '@mohar/core/payroll/labels.js';
import { LeaderWaitNotice } from '../../../components/approvals/index.js';
import {
    Card,
    Divider,
    Fact,
    FactGrid,
    KeyFigure,
    Notice,
    Stepper,
} from '../../../components/ui/index.js';
import { postSettlementVerb } from '../../../services/settlements.service.js';
import { LineIssues } from '../payslip/LineIssues.js';
import { PayslipFigures } from '../payslip/PayslipFigures.js';
import { getAmountDue } from './amount-due.js';

function describeProgress({ status, month, net, paidOn, paymentReference }) {
    if (paidOn) {
        return `Paid on ${formatFullDate(paidOn)}${paymentReference ? ` · ${paymentReference}` : ''}`;
    }
    if (net === 0) {
        return status === 'approved'
            ? `Once the payroll for ${formatMonth(month)} is locked, HR records any repayment here.`
            : null;
    }
    const messages = {
        approved: `The payroll for ${formatMonth(month)} pays it, unless it is paid ahead.`,
        paid: `Paid with the payroll for ${formatMonth(month)}.`,
    };
    return messages[status];
}

export function SettlementStatement({ settlement }) {
    const { line, status, sendBackReason, submittedByName, approvedByName } = settlement;
    const amountDue = getAmountDue(settlement);
    const progressMessage = describeProgress(settlement);
    return (
        <>
            {sendBackReason ? (
                <Notice tone="waiting" icon="undo" title="Sent back" message={sendBackReason} />
            ) : null}
            <Card>
                <Stepper
                    status={status}
                    labelsByStatus={SETTLEMENT_STATUS_LABELS}
                    lastIcon="rupee-sign"
                />
                <Divider />
                {settlement.net > 0 || amountDue === 0 ? (
                    <KeyFigure label="Final payment" value={formatRupees(settlement.net)} />
                ) : null}
                {amountDue > 0 ? (
                    <KeyFigure label="They still owe" value={formatRupees(amountDue)} color="bad" />
                ) : null}
                <FactGrid>
                    <Fact label="Joined" value={formatFullDate(settlement.joinDate)} />
                    <Fact label="Last day" value={formatFullDate(settlement.lastDay)} />
                    {status === 'draft' ? null : (
                        <Fact label="Submitted by" value={submittedByName} />
                    )}
                    {approvedByName ? <Fact label="Approved by" value={approvedByName} /> : null}
                    {settlement.repaid > 0 ? (
                        <Fact label="Repaid" value={formatRupees(settlement.repaid)} />
                    ) : null}
                </FactGrid>
                {status === 'submitted' && !settlement.actions.includes('approve') ? (
                    <LeaderWaitNotice />
                ) : null}
                {progressMessage ? <Notice message={progressMessage} /> : null}
            </Card>
            <LineIssues
                line={line}
                canEdit={settlement.actions.includes('compute')}
                recompute={() => postSettlementVerb(settlement, 'compute')}
            />
            <PayslipFigures line={line} />
        </>
    );
}
