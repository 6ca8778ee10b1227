import { codeRequestSchema } from '@mohar/core/schemas/sign-in.js';
import { useRef } from 'react';
import { EmailField, FormContext, useSchemaForm } from '../../components/form/index.js';
import { Button, Notice, Stack, Text } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { fetchPasskeyOptions, requestSignInCode } from '../../services/sign-in.service.js';

export function EmailStep({ email, onCodeSent, onSignIn }) {
    const { passkeys } = useDevice();
    const hasPasskeys = passkeys.isSupported();
    // Both buttons submit the one form.
    const methodRef = useRef(null);

    async function sendCode(values) {
        await requestSignInCode(values);
        onCodeSent(values.email);
    }

    async function signInByPasskey(values) {
        const passkey = await passkeys.getAssertion(await fetchPasskeyOptions(values));
        if (!passkey) {
            throw new Error('No passkey was used. Try again, or ask for a code.');
        }
        await onSignIn({ ...values, passkey });
    }

    const form = useSchemaForm({
        schema: codeRequestSchema,
        defaultValues: { email },
        onSubmit: (values) =>
            methodRef.current === 'passkey' ? signInByPasskey(values) : sendCode(values),
    });

    function submitWith(method) {
        methodRef.current = method;
        form.submitForm(() => {});
    }

    const bindMethod = (method) => ({
        isBusy: form.isSubmitting && methodRef.current === method,
        disabled: form.isSubmitting,
        onPress: () => submitWith(method),
    });
    return (
        <FormContext value={form}>
            <Stack gap={20}>
                <Stack gap={4}>
                    <Text role="heading" variant="title">
                        Sign in
                    </Text>
                    <Text color="muted">For HR teams, managers and leadership.</Text>
                </Stack>
                <EmailField
                    name="email"
                    label="Work e-mail"
                    icon="envelope"
                    autoComplete="email"
                    onSubmitEditing={() => submitWith('code')}
                />
                {form.failure ? <Notice tone="bad" message={form.failure.message} /> : null}
                <Stack>
                    {hasPasskeys ? (
                        <Button
                            label="Use a passkey"
                            icon="fingerprint"
                            {...bindMethod('passkey')}
                        />
                    ) : null}
                    <Button
                        label="E-mail me a code"
                        icon="paper-plane"
                        variant={hasPasskeys ? 'tinted' : 'filled'}
                        {...bindMethod('code')}
                    />
                </Stack>
            </Stack>
        </FormContext>
    );
}
