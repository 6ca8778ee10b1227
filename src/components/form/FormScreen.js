import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { SPACE } from '../../theme/index.js';
import { Screen, ScrollBody } from '../common/index.js';
import { Button, Card, Notice, notifySuccess } from '../ui/index.js';
import { DiscardGuard } from './DiscardGuard.js';
import { DecisionDialog } from './FormDialog.js';
import { FormContext } from './useSchemaForm.js';

/**
 * A screen for `form`, from useSchemaForm, with its submit button pinned at the foot. It asks before
 * discarding changes. `onSaved(result)` defaults to going back. Other props go to Screen.
 *
 * `deletion` adds a Delete button to the header, and holds the props of the DecisionDialog that it opens.
 */
export function FormScreen({
    form,
    submitLabel,
    isSubmitDisabled,
    successMessage,
    onSaved,
    deletion,
    isDeleteDisabled,
    footer,
    scrollRef,
    children,
    ...screen
}) {
    const navigation = useNavigation();
    const isSavedRef = useRef(false);
    const [isDeleting, setIsDeleting] = useState(false);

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

    function finishDeleting() {
        isSavedRef.current = true;
        navigation.goBack();
    }

    const deleteAction = {
        icon: 'trash-alt',
        label: 'Delete',
        disabled: isDeleteDisabled,
        onPress: () => setIsDeleting(true),
    };
    return (
        <Screen
            action={deletion ? deleteAction : undefined}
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
            {isDeleting && deletion ? (
                <DecisionDialog
                    {...deletion}
                    tone="bad"
                    onSaved={finishDeleting}
                    onClose={() => setIsDeleting(false)}
                />
            ) : null}
            <DiscardGuard hasUnsavedWork={form.hasChanges} isSavedRef={isSavedRef} />
        </Screen>
    );
}

/** A card of related fields. */
export function FormSection(props) {
    return <Card gap={SPACE.page} {...props} />;
}
