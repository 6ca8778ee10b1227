import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { SPACE } from '../../theme/index.js';
import { Screen, ScrollBody } from '../common/index.js';
import { Button, Card, Notice, notifySuccess } from '../ui/index.js';
import { DiscardDialog } from './DiscardDialog.js';
import { FormContext } from './useSchemaForm.js';

/**
 * A screen for `form`, from useSchemaForm, with its submit button pinned at the foot. It asks before
 * discarding changes. `onSaved(result)` defaults to going back. Other props go to Screen.
 */
export function FormScreen({
    form,
    submitLabel,
    isSubmitDisabled,
    successMessage,
    onSaved,
    footer,
    scrollRef,
    children,
    ...screen
}) {
    const navigation = useNavigation();
    const isSavedRef = useRef(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(form.hasChanges, ({ data }) => {
        if (isSavedRef.current) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
        }
    });

    function finishSaving(result) {
        isSavedRef.current = true;
        if (successMessage) {
            notifySuccess(successMessage);
        }
        if (onSaved) {
            onSaved(result);
        } else {
            navigation.goBack();
        }
    }

    return (
        <Screen
            {...screen}
            footer={
                <>
                    {form.formError ? <Notice tone="bad" message={form.formError} /> : null}
                    {footer}
                    <Button
                        label={submitLabel}
                        isBusy={form.isSubmitting}
                        disabled={isSubmitDisabled}
                        onPress={() => form.submitForm(finishSaving)}
                    />
                </>
            }
        >
            <FormContext value={form}>
                <ScrollBody ref={scrollRef} isRefreshable={false}>
                    {children}
                </ScrollBody>
            </FormContext>
            {blockedAction ? (
                <DiscardDialog
                    onKeep={() => setBlockedAction(null)}
                    onDiscard={() => navigation.dispatch(blockedAction)}
                />
            ) : null}
        </Screen>
    );
}

/** A card of related fields. */
export function FormSection(props) {
    return <Card gap={SPACE.page} {...props} />;
}
