import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../../theme/index.js';

// As in both platforms' type scales, text that is already large grows less than body text.
const MAX_FONT_SCALES = { figure: 1.3, title: 1.5, header: 1.7 };

/** Limits the growth of text that takes its room from the content, as in a pinned bar. */
export const MaxFontScaleContext = createContext(undefined);

/** Resolves a tone ('good', 'bad') to its ink, or a palette key ('muted', 'onDark') to its colour. */
export function useColor(name) {
    const { tones, palette } = useTheme();
    return tones[name]?.ink ?? palette[name];
}

/** `variant` is a key of TEXT_VARIANTS. `isTabular` aligns digits, for columns of money. */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
    const appearance = { color: useColor(color), textAlign: align };
    const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
    return (
        <NativeText
            maxFontSizeMultiplier={maxFontScale}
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
