import { StyleSheet, Text as NativeText } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../../theme/index.js';

/** Resolves a tone ('good', 'bad') to its ink, or a palette key ('muted', 'onDark') to its colour. */
export function useColor(name) {
    const { tones, palette } = useTheme();
    return tones[name]?.ink ?? palette[name];
}

/** `variant` is a key of TEXT_VARIANTS. `isTabular` aligns digits, for columns of money. */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
    const appearance = { color: useColor(color), textAlign: align };
    return (
        <NativeText
            style={[
                styles.text,
                TEXT_VARIANTS[variant],
                appearance,
                isTabular && styles.tabular,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    text: { flexShrink: 1 },
    tabular: { fontVariant: ['tabular-nums'] },
});
