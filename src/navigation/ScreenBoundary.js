import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen, ScrollBody } from '../components/common/index.js';
import { OverlayHost, StatusMessage } from '../components/ui/index.js';

function CrashScreen({ resetErrorBoundary }) {
    const navigation = useNavigation();
    const retryAction = { icon: 'redo', label: 'Try again', onPress: resetErrorBoundary };
    return (
        <Screen title="Mohar" leadingAction={navigation.canGoBack() ? undefined : retryAction}>
            <ScrollBody>
                <StatusMessage
                    icon="exclamation-triangle"
                    tone="bad"
                    title="This screen stopped working"
                    message="Everything you had saved is safe. Try again, or go back."
                    action={retryAction}
                />
            </ScrollBody>
        </Screen>
    );
}

/** Confines a crash to its screen, and hosts the screen's dialogs inside its navigation context. */
export function ScreenBoundary({ children }) {
    return (
        <ErrorBoundary FallbackComponent={CrashScreen}>
            <OverlayHost>{children}</OverlayHost>
        </ErrorBoundary>
    );
}
