import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced.js';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';

const SUCCESS_DURATION_MS = 2500;
const FAILURE_DURATION_MS = 6000;
// Clears a screen's pinned footer.
const BOTTOM_OFFSET = 88;
const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastBody({ icon, surface, message }) {
    const { palette } = useTheme();
    return (
        <Inline
            role="status"
            gap={10}
            style={[
                styles.toast,
                { backgroundColor: palette[surface], boxShadow: palette.floatingShadow },
            ]}
        >
            <Icon name={icon} color="onDark" />
            <Text variant="label" color="onDark">
                {message}
            </Text>
        </Inline>
    );
}

const TOAST_TYPES = {
    success: ({ text1 }) =>
        text1 ? <ToastBody icon="check-circle" surface="charcoalRaised" message={text1} /> : null,
    error: ({ text1 }) => <ToastBody icon="exclamation-circle" surface="alert" message={text1} />,
};

function presentToast(type, message, visibilityTime) {
    // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
    const isKeyboardInFront = Platform.OS === 'android' && Keyboard.isVisible();
    const bottomOffset = isKeyboardInFront ? Keyboard.metrics().height + BOTTOM_OFFSET : undefined;
    Toast.show({ type, text1: message, visibilityTime, bottomOffset });
    AccessibilityInfo.announceForAccessibility(message);
}

export function notifySuccess(message) {
    presentToast('success', message, SUCCESS_DURATION_MS);
}

export function notifyFailure(message) {
    presentToast('error', message, FAILURE_DURATION_MS);
}

export function ToastHost() {
    const insets = useSafeAreaInsets();
    const isMotionReduced = useIsMotionReduced();
    return (
        <Toast
            config={TOAST_TYPES}
            position="bottom"
            animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
            bottomOffset={insets.bottom + BOTTOM_OFFSET}
        />
    );
}

const styles = StyleSheet.create({
    toast: {
        maxWidth: '92%',
        paddingHorizontal: SPACE.page,
        paddingVertical: SPACE.gap,
        borderRadius: RADIUS.control,
        pointerEvents: 'none',
    },
});
