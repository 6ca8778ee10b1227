import {
    CODE_LENGTH,
    CODE_LIFETIME_MINUTES,
    codeSignInSchema,
} from '@mohar/core/schemas/sign-in.js';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FormContext, TextField, useSchemaForm } from '../../components/form/index.js';
import { Button, ButtonRow, Notice, Stack, Text } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { requestSignInCode } from '../../services/sign-in.service.js';

export function CodeStep({ email, onChangeEmail, onSignIn }) {
    const form = useSchemaForm({
        schema: codeSignInSchema,
        defaultValues: { email, code: '' },
        onSubmit: (values) => onSignIn(values),
    });
    const resend = useServerAction(() => requestSignInCode({ email }), {
        successMessage: 'A new code is on its way',
    });
    const submitCode = () => form.submitForm(() => {});

    // The steps share one route, so Android's back button would otherwise close the app.
    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onChangeEmail();
            return true;
        });
        return () => subscription.remove();
    }, [onChangeEmail]);

    return (
        <FormContext value={form}>
            <Stack gap={20}>
                <Stack gap={4}>
                    <Text role="heading" variant="title">
                        Check your e-mail
                    </Text>
                    <Text color="muted">
                        We sent a code to {email}. It works for {CODE_LIFETIME_MINUTES} minutes.
                    </Text>
                </Stack>
                <TextField
                    name="code"
                    label={`${CODE_LENGTH}-digit code`}
                    icon="key"
                    keyboardType="number-pad"
                    autoComplete="one-time-code"
                    autoFocus
                    returnKeyType="go"
                    onSubmitEditing={submitCode}
                />
                {form.failure ? <Notice tone="bad" message={form.failure.message} /> : null}
                <Stack gap={8}>
                    <Button label="Sign in" isBusy={form.isSubmitting} onPress={submitCode} />
                    <ButtonRow>
                        <Button
                            label="Send a new code"
                            variant="text"
                            isCompact
                            isBusy={resend.isBusy}
                            onPress={resend.run}
                        />
                        <Button
                            label="Change e-mail"
                            variant="text"
                            isCompact
                            onPress={onChangeEmail}
                        />
                    </ButtonRow>
                </Stack>
            </Stack>
        </FormContext>
    );
}
