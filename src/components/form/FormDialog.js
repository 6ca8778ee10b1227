import { reasonField } from '@mohar/core/schemas/fields.js';
import { useState } from 'react';
import { z } from 'zod';
import { Button, ButtonRow, Dialog, Notice, notifySuccess } from '../ui/index.js';
import { DiscardDialog } from './DiscardDialog.js';
import { TextField } from './TextFields.js';
import { FormContext, useSchemaForm } from './useSchemaForm.js';

const NO_FIELDS = z.object({});
const REASON_ONLY = z.object({ reason: reasonField });

/** A dialog for a short `form`, from useSchemaForm. It closes, then calls `onSaved(result)`. */
export function FormDialog({
    form,
    title,
    message,
    submitLabel,
    submitIcon,
    cancelLabel = 'Cancel',
    tone,
    isSubmitDisabled,
    successMessage,
    onSaved,
    onClose,
    children,
}) {
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

    function requestClose() {
        if (form.hasChanges) {
            setIsConfirmingDiscard(true);
        } else {
            onClose();
        }
    }

    function finishSaving(result) {
        if (successMessage) {
            notifySuccess(successMessage);
        }
        onClose();
        onSaved?.(result);
    }

    return (
        <>
            <Dialog
                title={title}
                message={message}
                onClose={requestClose}
                footer={
                    <>
                        {form.formError ? <Notice tone="bad" message={form.formError} /> : null}
                        <ButtonRow>
                            <Button
                                label={cancelLabel}
                                variant="outlined"
                                tone="neutral"
                                onPress={requestClose}
                            />
                            <Button
                                label={submitLabel}
                                icon={submitIcon}
                                tone={tone}
                                isBusy={form.isSubmitting}
                                disabled={isSubmitDisabled}
                                onPress={() => form.submitForm(finishSaving)}
                            />
                        </ButtonRow>
                    </>
                }
            >
                <FormContext value={form}>{children}</FormContext>
            </Dialog>
            {isConfirmingDiscard ? (
                <DiscardDialog onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
            ) : null}
        </>
    );
}

/**
 * Confirms a decision or a deletion. `children` recap what will happen. With `reasonLabel` it
 * requires a reason, and `onConfirm` receives `{ reason }`. Other props go to FormDialog.
 */
export function DecisionDialog({ reasonLabel, onConfirm, children, ...dialog }) {
    const form = useSchemaForm({
        schema: reasonLabel ? REASON_ONLY : NO_FIELDS,
        defaultValues: { reason: '' },
        onSubmit: (values) => onConfirm(values),
    });
    return (
        <FormDialog form={form} {...dialog}>
            {children}
            {reasonLabel ? <TextField name="reason" label={reasonLabel} multiline /> : null}
        </FormDialog>
    );
}
