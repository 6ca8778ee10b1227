import { Button, ButtonRow, Dialog } from '../ui/index.js';

export function DiscardDialog({ onKeep, onDiscard }) {
    return (
        <Dialog
            title="Discard your changes?"
            message="What you entered here hasn’t been saved."
            onClose={onKeep}
            footer={
                <ButtonRow>
                    <Button
                        label="Keep editing"
                        variant="outlined"
                        tone="neutral"
                        onPress={onKeep}
                    />
                    <Button label="Discard" tone="bad" onPress={onDiscard} />
                </ButtonRow>
            }
        />
    );
}
