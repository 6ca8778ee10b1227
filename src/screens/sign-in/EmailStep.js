import { codeRequestSchema } from '@mohar/core/schemas/sign-in.js';
import { EmailField, FormContext, useSchemaForm } from '../../components/form/index.js';
import { Button, Notice, Stack, Text } from '../../components/ui/index.js';
import { requestSignInCode } from '../../services/sign-in.service.js';

export function EmailStep({ email, onCodeSent }) {
    const form = useSchemaForm({
        schema: codeRequestSchema,
        defaultValues: { email },
        async onSubmit(values) {
            await requestSignInCode(values);
            return values.email;
        },
    });
    const sendCode = () => form.submitForm(onCodeSent);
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
                    onSubmitEditing={sendCode}
                />
                {form.failure ? <Notice tone="bad" message={form.failure.message} /> : null}
                <Button
                    label="E-mail me a code"
                    icon="paper-plane"
                    isBusy={form.isSubmitting}
                    onPress={sendCode}
                />
            </Stack>
        </FormContext>
    );
}
