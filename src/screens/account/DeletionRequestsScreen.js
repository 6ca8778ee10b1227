import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { describeErasedData, describeRetention } from '@mohar/core/retention.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { DecisionDialog, RecordPickerSheet } from '../../components/form/index.js';
import {
    Badge,
    Button,
    ButtonRow,
    Card,
    Fact,
    FactGrid,
    Identity,
    Notice,
} from '../../components/ui/index.js';
import { usePagedList, useServerAction } from '../../hooks/useServerData.js';
import {
    completeDeletion,
    queryDeletionRequests,
    requestDeletion,
    withdrawDeletion,
} from '../../services/account.service.js';
import { useCurrentUser } from '../../state/session.js';

const STATUS_BADGES = {
    received: { label: 'Received', icon: 'hourglass-half', tone: 'waiting' },
    done: { label: 'Done', icon: 'check', tone: 'good' },
};

const NO_FORMER_EMPLOYEES = {
    icon: 'sign-out-alt',
    title: 'No former employees',
    message: 'People appear here after their last day.',
};

function RequestActions({ request }) {
    const [isErasing, setIsErasing] = useState(false);
    const withdrawal = useServerAction(() => withdrawDeletion(request), {
        successMessage: 'Request withdrawn',
    });
    return (
        <>
            <ButtonRow>
                {request.employeeId ? (
                    <Button
                        label="Withdraw"
                        variant="outlined"
                        tone="neutral"
                        isCompact
                        isBusy={withdrawal.isBusy}
                        onPress={withdrawal.run}
                    />
                ) : null}
                <Button
                    label="Erase data"
                    icon="eraser"
                    variant="tinted"
                    tone="bad"
                    isCompact
                    onPress={() => setIsErasing(true)}
                />
            </ButtonRow>
            {isErasing ? (
                <DecisionDialog
                    title={`Erase ${request.subjectName}’s data?`}
                    message={`This erases their ${describeErasedData(request)}. It can’t be undone.`}
                    submitLabel="Erase for good"
                    tone="bad"
                    successMessage="Data erased"
                    onConfirm={() => completeDeletion(request)}
                    onClose={() => setIsErasing(false)}
                >
                    <Notice
                        icon="balance-scale"
                        message={describeRetention(request.retainedUntil)}
                    />
                </DecisionDialog>
            ) : null}
        </>
    );
}

function DeletionRequestCard({ request, canAct }) {
    const { subjectName, employeeId, status, requestedAt, doneAt, retainedUntil } = request;
    return (
        <Card>
            <Identity
                personName={subjectName}
                title={subjectName}
                subtitle={employeeId ? 'Former employee' : 'Mohar account'}
                trailing={<Badge {...STATUS_BADGES[status]} />}
            />
            <FactGrid>
                <Fact label="Requested" value={formatFullDate(toCompanyDate(requestedAt))} />
                {doneAt ? (
                    <Fact label="Erased" value={formatFullDate(toCompanyDate(doneAt))} />
                ) : null}
                {retainedUntil ? (
                    <Fact
                        label="Payroll records kept until"
                        value={formatFullDate(retainedUntil)}
                    />
                ) : null}
            </FactGrid>
            {canAct && status === 'received' ? <RequestActions request={request} /> : null}
        </Card>
    );
}

export function DeletionRequestsScreen() {
    const isHr = useCurrentUser().role === 'hr';
    const list = usePagedList(queryDeletionRequests());
    const [isPicking, setIsPicking] = useState(false);
    const creation = useServerAction(({ id }) => requestDeletion({ employeeId: id }), {
        successMessage: 'Request recorded',
    });
    const addAction = isHr
        ? { label: 'Record a request', onPress: () => setIsPicking(true) }
        : undefined;
    return (
        <Screen title="Deletion requests" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                layout="cards"
                empty={{
                    icon: 'eraser',
                    tone: 'people',
                    title: 'No deletion requests',
                    message: 'Users ask from their own Settings. A former employee asks HR.',
                    action: addAction,
                }}
                renderRow={(request) => <DeletionRequestCard request={request} canAct={isHr} />}
            />
            {isPicking ? (
                <RecordPickerSheet
                    kind="employee"
                    title="Former employee"
                    filters={{ status: 'left' }}
                    empty={NO_FORMER_EMPLOYEES}
                    onSelect={creation.run}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </Screen>
    );
}
