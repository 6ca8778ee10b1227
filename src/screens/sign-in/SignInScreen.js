import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetRecoilState } from 'recoil';
import { Logo, Stack, StatusMessage, Text } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { createSession } from '../../services/sign-in.service.js';
import { useSessionActions } from '../../state/session.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { getDeviceName } from '../account/device-name.js';
import { isPasskeyOfferedState } from '../account/PasskeyOffer.js';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';
import { SignInFooter } from './SignInFooter.js';

function SignInSteps() {
    const { passkeys } = useDevice();
    const { startSession } = useSessionActions();
    const setIsPasskeyOffered = useSetRecoilState(isPasskeyOfferedState);
    const [{ step, email }, setProgress] = useState({ step: 'email', email: '' });
    const showEmailStep = () => setProgress({ step: 'email', email });

    /** `proof` is `{ email, code }` or `{ email, passkey }`. */
    async function submitProof(proof) {
        try {
            const session = await createSession({ ...proof, deviceName: getDeviceName() });
            setIsPasskeyOffered(Boolean(proof.code) && passkeys.isSupported());
            await startSession(session);
        } catch (error) {
            if (error.code !== 'no_membership') {
                throw error;
            }
            setProgress({ step: 'noMembership', email: proof.email });
        }
    }

    if (step === 'noMembership') {
        return (
            <StatusMessage
                icon="building"
                tone="waiting"
                title="No active company account"
                message={`${email} isn’t an HR, manager or leader account. Ask your HR admin to invite you.`}
                action={{ label: 'Use another e-mail', variant: 'tinted', onPress: showEmailStep }}
            />
        );
    }
    if (step === 'code') {
        return <CodeStep email={email} onChangeEmail={showEmailStep} onSignIn={submitProof} />;
    }
    return (
        <EmailStep
            email={email}
            onSignIn={submitProof}
            onCodeSent={(address) => setProgress({ step: 'code', email: address })}
        />
    );
}

export function SignInScreen() {
    const { palette } = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { backgroundColor: palette.hero }]}
        >
            <StatusBar barStyle="light-content" />
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <Stack align="center" gap={8} style={[styles.hero, { marginTop: insets.top }]}>
                    <Logo size={96} sealColor="onDark" letterColor="hero" />
                    <Text variant="figure" color="onDark">
                        Mohar
                    </Text>
                    <Text color="onDarkMuted" align="center">
                        {'People, payroll and compliance,\nsigned off from your phone.'}
                    </Text>
                </Stack>
                <Stack
                    gap={24}
                    style={[
                        styles.panel,
                        { backgroundColor: palette.card, paddingBottom: 8 + insets.bottom },
                    ]}
                >
                    <SignInSteps />
                    <SignInFooter />
                </Stack>
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1 },
    hero: { paddingVertical: 52, paddingHorizontal: 24 },
    panel: {
        flexGrow: 1,
        justifyContent: 'space-between',
        padding: 24,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
});
