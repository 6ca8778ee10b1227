import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Button, Notice, RoundButton, Row } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { deletePasskey, queryPasskeys } from '../../services/account.service.js';
import { usePasskeyCreation } from './usePasskeyCreation.js';

function describeUse({ createdAt, lastUsedAt }) {
    const lastUse = lastUsedAt
        ? `last used ${formatFullDate(toCompanyDate(lastUsedAt))}`
        : 'not used yet';
    return `Added ${formatFullDate(toCompanyDate(createdAt))} · ${lastUse}`;
}

export function PasskeysScreen() {
    const isSupported = useDevice().passkeys.isSupported();
    const list = usePagedList(queryPasskeys());
    const addButton = usePasskeyCreation();
    const [passkeyToRemove, setPasskeyToRemove] = useState(null);
    const footer = isSupported ? (
        <Button {...addButton} icon="fingerprint" />
    ) : (
        <Notice message="This phone can’t make passkeys. You can still sign in with a code." />
    );
    return (
        <Screen title="Passkeys" footer={footer}>
            <PagedList
                list={list}
                empty={{
                    icon: 'fingerprint',
                    tone: 'brand',
                    title: 'No passkeys yet',
                    message:
                        'A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for.',
                }}
                renderRow={(passkey) => (
                    <Row
                        icon="fingerprint"
                        title={passkey.name}
                        subtitle={describeUse(passkey)}
                        action={
                            <RoundButton
                                icon="trash-alt"
                                label={`Remove ${passkey.name}`}
                                onPress={() => setPasskeyToRemove(passkey)}
                            />
                        }
                    />
                )}
            />
            {passkeyToRemove ? (
                <DecisionDialog
                    title="Remove this passkey?"
                    message="It stops working at once. You can always sign in with a code."
                    submitLabel="Remove passkey"
                    tone="bad"
                    successMessage="Passkey removed"
                    onConfirm={() => deletePasskey(passkeyToRemove)}
                    onClose={() => setPasskeyToRemove(null)}
                />
            ) : null}
        </Screen>
    );
}
