import { formatInstant, formatRupees } from '@mohar/core/format.js';
import { companySchema } from '@mohar/core/schemas/company.js';
import { LeaderWaitNotice } from '../../components/approvals/index.js';
import { DialogButtons, QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import {
    DecisionDialog,
    FormDialog,
    MoneyField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Badge, Card, Identity, KeyFigure, Row, RowCard, Text } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { editCompany, queryCompany } from '../../services/company.service.js';
import { postThresholdVerb, queryThresholdRequests } from '../../services/threshold.service.js';
import { useCurrentUser } from '../../state/session.js';

const thresholdSchema = companySchema.pick({ approvalThresholdInr: true });
const REQUEST_BADGES = {
    pending: { label: 'Pending', tone: 'waiting' },
    approved: { label: 'Approved', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
    withdrawn: { label: 'Withdrawn' },
};

function describeRaise({ previousThreshold, threshold }) {
    return `${formatRupees(previousThreshold)} → ${formatRupees(threshold)}`;
}

function ChangeDialog({ company, hasLeader, onClose }) {
    const form = useSchemaForm({
        schema: thresholdSchema,
        record: company,
        onSubmit: (values) => editCompany({ ...values, version: company.version }),
    });
    const needsLeader =
        hasLeader && form.watch('approvalThresholdInr') > company.approvalThresholdInr;
    return (
        <FormDialog
            form={form}
            title="Change the threshold"
            submitLabel={needsLeader ? 'Ask a leader' : 'Save threshold'}
            successMessage={needsLeader ? 'Sent to your leaders' : 'Threshold saved'}
            onClose={onClose}
        >
            <MoneyField
                name="approvalThresholdInr"
                label="HR approves up to"
                hint={
                    hasLeader
                        ? 'A higher amount takes effect once a leader approves it.'
                        : undefined
                }
            />
        </FormDialog>
    );
}

function ApproveDialog({ request, onClose }) {
    return (
        <DecisionDialog
            title="Raise the threshold?"
            message={`HR will approve runs and loans of up to ${formatRupees(request.threshold)} without a leader.`}
            submitLabel="Raise threshold"
            tone="good"
            successMessage="Threshold raised"
            onConfirm={() => postThresholdVerb(request, 'approve')}
            onClose={onClose}
        />
    );
}

function RejectDialog({ request, onClose }) {
    return (
        <DecisionDialog
            title="Reject this raise?"
            message={`The threshold stays at ${formatRupees(request.previousThreshold)}.`}
            reasonLabel="Reason"
            submitLabel="Reject raise"
            tone="bad"
            onConfirm={(values) => postThresholdVerb(request, 'reject', values)}
            onClose={onClose}
        />
    );
}

function WithdrawDialog({ request, onClose }) {
    return (
        <DecisionDialog
            title="Withdraw this request?"
            message={`The threshold stays at ${formatRupees(request.previousThreshold)}.`}
            submitLabel="Withdraw request"
            onConfirm={() => postThresholdVerb(request, 'withdraw')}
            onClose={onClose}
        />
    );
}

const REQUEST_ACTIONS = {
    hr: [{ label: 'Withdraw', variant: 'outlined', tone: 'neutral', Dialog: WithdrawDialog }],
    leader: [
        { label: 'Approve', icon: 'check', tone: 'good', Dialog: ApproveDialog },
        { label: 'Reject', icon: 'times', tone: 'bad', variant: 'tinted', Dialog: RejectDialog },
    ],
};

function toIdentity(request) {
    return {
        title: describeRaise(request),
        subtitle: `${request.requestedByName} · ${formatInstant(request.createdAt)}`,
        trailing: <Badge {...REQUEST_BADGES[request.status]} />,
    };
}

function ThresholdDetails({ company, requests, role }) {
    const pendingRequest = requests.find(({ status }) => status === 'pending');
    const pastRequests = requests.filter((request) => request !== pendingRequest);
    return (
        <ScrollBody>
            <Card>
                <KeyFigure
                    label="HR approves up to"
                    value={formatRupees(company.approvalThresholdInr)}
                />
                <Text color="muted">
                    A payroll run, a final settlement or a loan above this amount needs a leader.
                </Text>
            </Card>
            {pendingRequest ? (
                <Card>
                    <Identity {...toIdentity(pendingRequest)} />
                    {role === 'hr' ? <LeaderWaitNotice /> : null}
                    <DialogButtons actions={REQUEST_ACTIONS[role]} request={pendingRequest} />
                </Card>
            ) : null}
            {pastRequests.length > 0 ? (
                <RowCard title="Earlier requests">
                    {pastRequests.map((request) => (
                        <Row key={request.id} {...toIdentity(request)}>
                            {request.reason ? (
                                <Text>
                                    {request.decidedByName}: {request.reason}
                                </Text>
                            ) : null}
                        </Row>
                    ))}
                </RowCard>
            ) : null}
        </ScrollBody>
    );
}

export function ApprovalThresholdScreen() {
    const { role } = useCurrentUser();
    const companyQuery = useServerData(queryCompany());
    const requestsQuery = useServerData(queryThresholdRequests());
    const company = companyQuery.data;
    const canChange = role === 'hr' && company && requestsQuery.data;
    const changeButton = (
        <DialogButtons
            actions={[{ label: 'Change threshold', Dialog: ChangeDialog }]}
            company={company}
            hasLeader={requestsQuery.data?.hasLeader}
        />
    );
    return (
        <Screen title="Approval threshold" footer={canChange ? changeButton : null}>
            <QueryView query={company ? requestsQuery : companyQuery}>
                {({ items }) => <ThresholdDetails company={company} requests={items} role={role} />}
            </QueryView>
        </Screen>
    );
}
