import { formatCount, formatNumber } from '@mohar/core/format.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FieldFrame } from '../../components/form/index.js';
import { Button, Card, Input, Notice, Sheet, Text } from '../../components/ui/index.js';
import { verifyAuditLog } from '../../services/audit-log.service.js';

const CHECKPOINT_LABEL = 'Earlier checkpoint';

function VerificationResult({ result }) {
    if (!result.isIntact) {
        return (
            <Notice
                tone="bad"
                title={`Entry ${formatNumber(result.sequence)} ${result.problem}`}
                message="The log was changed outside Mohar. Tell whoever runs your server."
            />
        );
    }
    return (
        <>
            <Notice
                tone="good"
                title="The log is intact"
                message={`${formatCount(result.entryCount, 'entry', 'entries')} checked. None was edited, removed or reordered.`}
            />
            <Card isSunken title="Checkpoint" aside="Press and hold to copy" gap={6}>
                <Text variant="caption" selectable>
                    {result.checkpoint}
                </Text>
            </Card>
            <Text variant="caption" color="muted">
                Keep it outside Mohar. Give it to a later check to prove that nothing was cut off
                the end.
            </Text>
        </>
    );
}

export function VerificationSheet({ onClose }) {
    const [checkpoint, setCheckpoint] = useState('');
    const { data, error, isPending, mutate } = useMutation({
        mutationFn: () => verifyAuditLog(checkpoint.trim() || undefined),
    });
    const footer = data ? (
        <Button label="Done" variant="tinted" onPress={onClose} />
    ) : (
        <Button label="Check every entry" icon="shield-alt" isBusy={isPending} onPress={mutate} />
    );
    return (
        <Sheet
            title="Verify the log"
            subtitle="Each entry is sealed to the one before it."
            footer={footer}
            onClose={onClose}
        >
            {data ? (
                <VerificationResult result={data} />
            ) : (
                <FieldFrame
                    label={CHECKPOINT_LABEL}
                    isOptional
                    error={error?.message}
                    hint="Paste one to also prove that nothing was cut off the end."
                >
                    <Input
                        aria-label={CHECKPOINT_LABEL}
                        value={checkpoint}
                        onChangeText={setCheckpoint}
                        autoCapitalize="none"
                        autoCorrect={false}
                    />
                </FieldFrame>
            )}
        </Sheet>
    );
}
