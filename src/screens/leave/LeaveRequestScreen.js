import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DecisionButtons, DecisionNotice } from '../../components/approvals/index.js';
import { LinkRow, QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Badge, Button, Card, Identity, Notice, RowCard } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { cancelLeaveRequest, queryLeaveRequest } from '../../services/leave.service.js';
import { findDecision, useDecisions } from '../../state/approvals.js';
import { useCurrentUser } from '../../state/session.js';
import { AlsoAwayNotice, HolidaysNotice, RequestFacts } from './RequestFacts.js';
import { RequestHistory } from './RequestHistory.js';
import { useLeaveDecision } from './useLeaveDecision.js';
import { describeChange, formatDays, getRequestBadge } from './wording.js';

function describeCancellation({ status, days, unpaidDays, leaveTypeName }) {
    if (status === 'pending') {
        return 'The request is withdrawn without a decision.';
    }
    const effects = [
        days > unpaidDays && `${formatDays(days - unpaidDays)} will go back to ${leaveTypeName}.`,
        unpaidDays > 0 && `Payroll will give back the pay for ${formatDays(unpaidDays)}.`,
    ];
    return effects.filter(Boolean).join(' ');
}

function CancelLeaveButton({ request }) {
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Button
                label="Cancel this leave"
                icon="ban"
                variant="text"
                tone="bad"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming ? (
                <DecisionDialog
                    title="Cancel this leave?"
                    message={describeCancellation(request)}
                    reasonLabel="Reason"
                    submitLabel="Cancel leave"
                    cancelLabel="Keep it"
                    tone="bad"
                    successMessage="Leave cancelled"
                    onConfirm={(values) => cancelLeaveRequest(request, values)}
                    onClose={() => setIsConfirming(false)}
                />
            ) : null}
        </>
    );
}

function LeaveRequestDetail({ request }) {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const decision = findDecision(useDecisions(), request);
    const { getDecisionProps, dialog } = useLeaveDecision();
    const { id, employeeId, employeeName, status, canDecide } = request;
    const isUndecided = status === 'pending' && !decision;
    const isActive = status === 'pending' || status === 'approved';
    const editAction = {
        icon: 'pen',
        label: 'Edit',
        onPress: () => navigation.navigate('LeaveRequestForm', { id }),
    };
    const footer = (
        <>
            {decision ? (
                <DecisionNotice
                    decision={decision}
                    changeText={describeChange(decision, request)}
                />
            ) : null}
            <DecisionButtons decision={decision} {...getDecisionProps(request)} />
        </>
    );
    return (
        <Screen
            title="Leave request"
            action={user.role === 'hr' && isUndecided ? editAction : undefined}
            footer={decision || (isUndecided && canDecide) ? footer : null}
        >
            <ScrollBody>
                <Card>
                    <Identity
                        personName={employeeName}
                        title={employeeName}
                        subtitle={`${request.leaveTypeName} · ${request.departmentName}`}
                        trailing={<Badge {...getRequestBadge(request)} />}
                    />
                    <RequestFacts request={request} />
                    <HolidaysNotice holidays={request.holidays} />
                    {isActive ? <AlsoAwayNotice request={request} /> : null}
                </Card>
                {isUndecided && !canDecide ? (
                    <Notice
                        message={
                            user.employeeId === employeeId
                                ? 'Someone else decides your own leave.'
                                : 'Their manager or HR decides this request.'
                        }
                    />
                ) : null}
                <RequestHistory request={request} />
                <RowCard>
                    <LinkRow
                        link={{
                            icon: 'umbrella-beach',
                            tone: 'leave',
                            title: 'Balances and other leave',
                            screen: 'Employee',
                            params: { id: employeeId, tab: 'leave' },
                        }}
                    />
                </RowCard>
                {isActive && canDecide && !decision && HR_AND_MANAGERS.includes(user.role) ? (
                    <CancelLeaveButton request={request} />
                ) : null}
            </ScrollBody>
            {dialog}
        </Screen>
    );
}

/** The inbox passes its copy of the request, so that the screen opens at once, and offline. */
export function LeaveRequestScreen({ route }) {
    const { id, inboxCopy } = route.params;
    const query = useServerData(queryLeaveRequest(id));
    const isInboxCopyNewer = inboxCopy?.version > (query.data?.version ?? 0);
    const request = isInboxCopyNewer && !query.error?.status ? inboxCopy : query.data;
    if (!request) {
        return (
            <Screen title="Leave request">
                <QueryView query={query} />
            </Screen>
        );
    }
    return <LeaveRequestDetail request={request} />;
}
