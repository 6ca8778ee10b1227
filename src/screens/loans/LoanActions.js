import { LeaderWaitNotice } from '../../components/approvals/index.js';
import { DialogButtons } from '../../components/common/index.js';
import { Notice } from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';
import {
    ApproveLoanDialog,
    CancelLoanDialog,
    DisburseLoanDialog,
    PrepayLoanDialog,
    RejectLoanDialog,
    SkipEmiDialog,
} from './LoanDialogs.js';

const ACTIONS_BY_STATUS = {
    requested: [
        { label: 'Approve', icon: 'check', tone: 'good', Dialog: ApproveLoanDialog },
        {
            label: 'Reject',
            icon: 'times',
            tone: 'bad',
            variant: 'tinted',
            Dialog: RejectLoanDialog,
        },
    ],
    approved: [
        { label: 'Cancel loan', tone: 'bad', variant: 'tinted', Dialog: CancelLoanDialog },
        { label: 'Record payout', Dialog: DisburseLoanDialog },
    ],
    active: [
        { label: 'Skip a month', icon: 'forward', variant: 'tinted', Dialog: SkipEmiDialog },
        { label: 'Prepay', icon: 'rupee-sign', Dialog: PrepayLoanDialog },
    ],
};

export function hasLoanActions({ status, canManage }) {
    return status === 'requested' || (canManage && status in ACTIONS_BY_STATUS);
}

export function LoanActions({ loan }) {
    const isOwnLoan = useCurrentUser().employeeId === loan.employeeId;
    if (loan.status === 'requested' && !loan.canDecide) {
        return isOwnLoan ? (
            <Notice
                tone="neutral"
                icon="user-clock"
                message="Someone else decides your own loan."
            />
        ) : (
            <LeaderWaitNotice />
        );
    }
    return <DialogButtons actions={ACTIONS_BY_STATUS[loan.status]} loan={loan} />;
}
