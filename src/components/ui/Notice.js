import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

const DEFAULT_ICONS = {
    bad: 'exclamation-circle',
    waiting: 'exclamation-triangle',
    good: 'check-circle',
};

/** A tinted strip. `action` is the props of a text Button at its right, or below large text. */
export function Notice({
    tone = 'info',
    icon = DEFAULT_ICONS[tone] ?? 'info-circle',
    title,
    message,
    action,
}) {
    const { tones } = useTheme();
    const isLargeText = useIsLargeText();
    const button = action ? (
        <Button
            variant="text"
            isCompact
            style={isLargeText ? styles.actionBelow : styles.action}
            {...action}
        />
    ) : null;
    return (
        <Inline
            role={tone === 'bad' ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: tones[tone].tint }]}
        >
            <Icon name={icon} size={13} color={tone} />
            <Stack fill gap={1} style={styles.text}>
                {title ? (
                    <Text variant="label" color={tone}>
                        {title}
                    </Text>
                ) : null}
                {message ? (
                    <Text variant="caption" color={title ? 'text' : tone}>
                        {message}
                    </Text>
                ) : null}
                {isLargeText ? button : null}
            </Stack>
            {isLargeText ? null : button}
        </Inline>
    );
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: 10, borderRadius: RADIUS.badge },
    text: { paddingVertical: 8 },
    action: { paddingHorizontal: 4, maxWidth: '45%' },
    actionBelow: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
