import { formatFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import {
    DialogButtons,
    RecordLoader,
    Screen,
    ScrollBody,
} from '../../../components/common/index.js';
import { StatusMessage } from '../../../components/ui/index.js';
import { queryEmployeeSettlement } from '../../../services/settlements.service.js';
import { useIsOffline } from '../../../state/connection.js';
import { useCurrentUser } from '../../../state/session.js';
import { APPROVE_BUTTON, SEND_BACK_BUTTON } from '../approval-actions.js';
import {
    ApproveSettlementDialog,
    DeleteSettlementDialog,
    SendSettlementBackDialog,
    SettlementPaymentDialog,
    SettlementRepaymentDialog,
    SettlementTermsDialog,
    SubmitSettlementDialog,
} from './SettlementDialogs.js';
import { SettlementStatement } from './SettlementStatement.js';

const BUTTONS_BY_VERB = {
    create: { label: 'Prepare settlement', Dialog: SettlementTermsDialog },
    compute: {
        label: 'Recompute',
        icon: 'sync-alt',
        variant: 'tinted',
        Dialog: SettlementTermsDialog,
    },
    submit: { label: 'Submit', Dialog: SubmitSettlementDialog },
    approve: { ...APPROVE_BUTTON, Dialog: ApproveSettlementDialog },
    'send-back': { ...SEND_BACK_BUTTON, Dialog: SendSettlementBackDialog },
    'mark-paid': { label: 'Record an early payment', Dialog: SettlementPaymentDialog },
    'record-repayment': { label: 'Record a repayment', Dialog: SettlementRepaymentDialog },
};

function NoSettlement({ lastDay }) {
    const message = lastDay
        ? `Their last day is ${formatFullDate(lastDay)}. The statement covers last pay, leave, gratuity, notice and loans.`
        : 'A settlement follows an exit, which HR records on their profile.';
    return (
        <StatusMessage icon="door-open" tone="people" title="Not settled yet" message={message} />
    );
}

function LeaverSettlement({ leaver }) {
    const isOffline = useIsOffline();
    const canCreate = useCurrentUser().role === 'hr' && Boolean(leaver.lastDay);
    const [isDeleting, setIsDeleting] = useState(false);
    const { settlement } = leaver;
    const verbs = settlement?.actions ?? (canCreate ? ['create'] : []);
    const deleteAction = {
        icon: 'trash-alt',
        label: 'Delete',
        disabled: isOffline,
        onPress: () => setIsDeleting(true),
    };
    const buttons = (
        <DialogButtons
            actions={verbs.map((verb) => BUTTONS_BY_VERB[verb])}
            leaver={leaver}
            settlement={settlement}
        />
    );
    return (
        <Screen
            title={leaver.employeeName}
            subtitle="Final settlement"
            action={verbs.includes('delete') ? deleteAction : undefined}
            footer={verbs.length > 0 ? buttons : null}
        >
            <ScrollBody>
                {settlement ? (
                    <SettlementStatement settlement={settlement} />
                ) : (
                    <NoSettlement lastDay={leaver.lastDay} />
                )}
            </ScrollBody>
            {isDeleting ? (
                <DeleteSettlementDialog
                    settlement={settlement}
                    onClose={() => setIsDeleting(false)}
                />
            ) : null}
        </Screen>
    );
}

export function SettlementScreen({ route }) {
    return (
        <RecordLoader query={queryEmployeeSettlement(route.params)} title="Final settlement">
            {(leaver) => <LeaverSettlement leaver={leaver} />}
        </RecordLoader>
    );
}
