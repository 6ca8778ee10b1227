import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COMPACT_FONT_SCALE, SPACE, useTheme } from '../../theme/index.js';
import { MaxFontScaleContext, Stack } from '../ui/index.js';

/** The bar at a screen's foot. A tab that cannot set its Screen's `footer` renders one itself. */
export function FooterBar({ children }) {
    const { palette } = useTheme();
    const insets = useSafeAreaInsets();
    const surface = {
        paddingBottom: SPACE.gap + insets.bottom,
        backgroundColor: palette.card,
        borderColor: palette.line,
    };
    return (
        <Stack gap={8} style={[styles.bar, surface]}>
            <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
        </Stack>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: SPACE.page, paddingTop: SPACE.gap, borderTopWidth: 1 },
});
