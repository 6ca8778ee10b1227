import { Button, ButtonRow, Dialog } from '../ui/index.js';

export function DiscardDialog({
    title = 'Discard your changes?',
    message = 'What you entered here hasn’t been saved.',
    keepLabel = 'Keep editing',
    onKeep,
    onDiscard,
}) {
    return (
        <Dialog
            title={title}
            message={message}
            onClose={onKeep}
            footer={
                <ButtonRow>
                    <Button label={keepLabel} variant="outlined" tone="neutral" onPress={onKeep} />
                    <Button label="Discard" tone="bad" onPress={onDiscard} />
                </ButtonRow>
            }
        />
    );
}
