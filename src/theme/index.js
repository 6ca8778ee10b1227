import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkPalette, darkTones, lightPalette, lightTones } from './colors.js';
import { FONT } from './typography.js';

export { useTheme } from 'react-native-paper';
export { FONT, TEXT_VARIANTS } from './typography.js';

export const SPACE = { page: 16, gap: 12, card: 14 };
export const RADIUS = { badge: 8, control: 12, card: 14, sheet: 24 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_COMPACT_FONT_SCALE = 1.35;

function createTheme(paperTheme, navigationTheme, palette, tones) {
    return {
        ...paperTheme,
        palette,
        tones,
        fonts: configureFonts({
            config: { fontFamily: FONT.medium, fontWeight: undefined, letterSpacing: 0 },
        }),
        colors: {
            ...paperTheme.colors,
            primary: tones.brand.ink,
            onPrimary: palette.onInk,
            error: tones.bad.ink,
            background: palette.card,
            surface: palette.card,
            onSurface: palette.text,
            onSurfaceVariant: palette.muted,
            outline: palette.outline,
            outlineVariant: palette.line,
            backdrop: palette.backdrop,
        },
        navigation: {
            ...navigationTheme,
            colors: {
                ...navigationTheme.colors,
                primary: tones.brand.ink,
                background: palette.page,
                card: palette.card,
                text: palette.text,
                border: palette.line,
            },
        },
    };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightPalette, lightTones);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkPalette, darkTones);
