import { StyleSheet } from 'react-native';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

/** The big figure of a summary card, under its grey `label`. `aside` wraps below when it must. */
export function KeyFigure({ label, value, color, aside, align = 'flex-start' }) {
    return (
        <Inline wrap align={align} justify="space-between">
            <Stack gap={0} style={styles.figure}>
                <Text variant="caption" color="muted">
                    {label}
                </Text>
                <Text variant="figure" color={color}>
                    {value}
                </Text>
            </Stack>
            {aside}
        </Inline>
    );
}

const styles = StyleSheet.create({
    figure: { flexShrink: 1 },
});
