import { formatInstant } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Badge, Button, Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { endSession, querySessions } from '../../services/account.service.js';

function SessionRow({ session, onSignOut }) {
    const device = {
        icon: 'mobile-alt',
        tone: 'info',
        title: session.deviceName ?? 'Unnamed device',
    };
    if (session.isCurrent) {
        return (
            <Row
                {...device}
                subtitle="Active now"
                trailing={<Badge label="This phone" icon="check" tone="good" />}
            />
        );
    }
    return (
        <Row
            {...device}
            subtitle={`Active ${formatInstant(session.refreshedAt)}`}
            action={
                <Button label="Sign out" variant="text" tone="bad" isCompact onPress={onSignOut} />
            }
        />
    );
}

export function DevicesScreen() {
    const list = usePagedList(querySessions());
    const [sessionToEnd, setSessionToEnd] = useState(null);
    return (
        <Screen title="Signed-in devices">
            <PagedList
                list={list}
                empty={null}
                renderRow={(session) => (
                    <SessionRow session={session} onSignOut={() => setSessionToEnd(session)} />
                )}
            />
            {sessionToEnd ? (
                <DecisionDialog
                    title="Sign this device out?"
                    message="It loses access at once. If it was lost, remove its passkey too."
                    submitLabel="Sign it out"
                    tone="bad"
                    successMessage="Device signed out"
                    onConfirm={() => endSession(sessionToEnd)}
                    onClose={() => setSessionToEnd(null)}
                />
            ) : null}
        </Screen>
    );
}
