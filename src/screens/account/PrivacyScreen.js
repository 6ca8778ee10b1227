import { formatInstant } from '@mohar/core/format.js';
import { useState } from 'react';
import { QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Button, Card, Notice } from '../../components/ui/index.js';
import { useServerAction, useServerData } from '../../hooks/useServerData.js';
import {
    queryDeletionRequests,
    requestDeletion,
    withdrawDeletion,
} from '../../services/account.service.js';
import { useCurrentUser } from '../../state/session.js';
import { SPACE } from '../../theme/index.js';
import { PrivacyFacts } from './PrivacyFacts.js';

function ReceivedNotice({ request }) {
    const withdrawal = useServerAction(() => withdrawDeletion(request), {
        successMessage: 'Request withdrawn',
    });
    return (
        <Notice
            icon="hourglass-half"
            title="Request received"
            message={`Sent ${formatInstant(request.requestedAt)}. You get an e-mail when HR has erased your data.`}
            action={{ label: 'Withdraw', isBusy: withdrawal.isBusy, onPress: withdrawal.run }}
        />
    );
}

export function PrivacyScreen() {
    const query = useServerData(
        queryDeletionRequests({ userId: useCurrentUser().id, status: 'received' }),
    );
    const [isRequesting, setIsRequesting] = useState(false);
    return (
        <Screen title="Privacy and your data">
            <QueryView query={query}>
                {({ items: [request] }) => (
                    <ScrollBody>
                        {request ? <ReceivedNotice request={request} /> : null}
                        <Card gap={SPACE.page}>
                            <PrivacyFacts retainedUntil={request?.retainedUntil} />
                        </Card>
                        {request ? null : (
                            <Button
                                label="Request deletion of my data"
                                icon="eraser"
                                variant="tinted"
                                tone="bad"
                                onPress={() => setIsRequesting(true)}
                            />
                        )}
                    </ScrollBody>
                )}
            </QueryView>
            {isRequesting ? (
                <DecisionDialog
                    title="Ask HR to delete your data?"
                    message="Your account works until HR erases it. After that you can’t sign in."
                    submitLabel="Send request"
                    tone="bad"
                    onConfirm={() => requestDeletion({})}
                    onClose={() => setIsRequesting(false)}
                />
            ) : null}
        </Screen>
    );
}
