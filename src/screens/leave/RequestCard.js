import { useNavigation } from '@react-navigation/native';
import { ApprovalCard } from '../../components/approvals/index.js';
import { Text } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryLeaveRequest } from '../../services/leave.service.js';
import { findDecision, useDecisions } from '../../state/approvals.js';
import { AlsoAwayNotice, RequestFacts } from './RequestFacts.js';
import { describeChange, getRequestBadge } from './wording.js';

function LeaveApprovalCard({ request, ...card }) {
    const navigation = useNavigation();
    const openRequest = () =>
        navigation.navigate('LeaveRequest', { id: request.id, inboxCopy: request });
    return (
        <ApprovalCard
            record={request}
            personName={request.employeeName}
            subtitle={`${request.leaveTypeName} · ${request.departmentName}`}
            badge={getRequestBadge(request)}
            canDecide={request.canDecide}
            notice={<AlsoAwayNotice request={request} />}
            onOpen={openRequest}
            onReview={openRequest}
            {...card}
        >
            <RequestFacts request={request} />
            {request.note ? (
                <Text variant="caption" color="muted" numberOfLines={2}>
                    “{request.note}”
                </Text>
            ) : null}
        </ApprovalCard>
    );
}

// A request that was decided elsewhere has left the inbox, so it is loaded by itself.
function ChangedRequestCard({ request, decision, ...card }) {
    const { data } = useServerData(queryLeaveRequest(request.id));
    const current = data?.version >= request.version ? data : request;
    return (
        <LeaveApprovalCard
            request={current}
            changeText={describeChange(decision, current)}
            {...card}
        />
    );
}

export function RequestCard(props) {
    const decision = findDecision(useDecisions(), props.request);
    return decision?.status === 'conflict' ? (
        <ChangedRequestCard decision={decision} {...props} />
    ) : (
        <LeaveApprovalCard {...props} />
    );
}
