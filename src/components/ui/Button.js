import { Children, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../theme/index.js';
import { CountBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Text, useColor } from './Text.js';
import { Touchable } from './Touchable.js';

// A longer label never fits half of a small phone, so ButtonRow skips that layout pass.
const MAX_HALF_WIDTH_LABEL_LENGTH = 15;

function useButtonAppearance(variant, tone) {
    const { tones, palette } = useTheme();
    const textColor = tone === 'neutral' ? 'text' : tone;
    const appearances = {
        filled: { color: 'onInk', surface: { backgroundColor: tones[tone].ink } },
        tinted: { color: textColor, surface: { backgroundColor: tones[tone].tint } },
        outlined: { color: textColor, surface: { borderWidth: 1, borderColor: palette.outline } },
        text: { color: textColor },
    };
    return appearances[variant];
}

/** `variant` is 'filled', 'tinted', 'outlined' or 'text'. `isCompact` suits a button in a card. */
export function Button({
    label,
    icon,
    variant = 'filled',
    tone = 'brand',
    isCompact,
    isBusy,
    disabled,
    style,
    ...props
}) {
    const { color, surface } = useButtonAppearance(variant, tone);
    const spinnerColor = useColor(color);
    return (
        <Touchable
            disabled={disabled || isBusy}
            aria-busy={isBusy}
            style={[styles.button, isCompact && styles.compact, surface, style]}
            {...props}
        >
            {isBusy ? <ActivityIndicator aria-hidden color={spinnerColor} /> : null}
            {icon && !isBusy ? <Icon name={icon} size={14} color={color} /> : null}
            <Text variant={isCompact ? 'label' : 'row'} color={color} align="center">
                {label}
            </Text>
        </Touchable>
    );
}

/** Lays buttons in equal halves if they fit, or else sized by their labels, or else stacked. */
export function ButtonRow({ children }) {
    const [hasWrapped, setHasWrapped] = useState(false);
    const buttons = Children.toArray(children);
    const isEven =
        !hasWrapped &&
        !buttons.some(({ props }) => props.label?.length > MAX_HALF_WIDTH_LABEL_LENGTH);

    function detectWrap({ nativeEvent: { layout } }) {
        if (layout.y > 0) {
            setHasWrapped(true);
        }
    }

    return (
        <View style={styles.row}>
            {buttons.map((button) => (
                <View
                    key={button.key}
                    onLayout={detectWrap}
                    style={[styles.rowCell, isEven && styles.halfCell]}
                >
                    {button}
                </View>
            ))}
        </View>
    );
}

/** `surface` and `color` are palette keys. */
export function RoundButton({ icon, label, count, surface = 'sunken', color = 'text', ...props }) {
    const { palette } = useTheme();
    return (
        <Touchable
            aria-label={count ? `${label}, ${count}` : label}
            style={styles.roundTarget}
            {...props}
        >
            <View style={[styles.round, { backgroundColor: palette[surface] }]}>
                <Icon name={icon} color={color} />
            </View>
            {count ? <CountBadge count={count} style={styles.roundCount} /> : null}
        </Touchable>
    );
}

export function AddButton({ label, style, ...props }) {
    const { tones, palette } = useTheme();
    const surface = { backgroundColor: tones.brand.ink, boxShadow: palette.floatingShadow };
    return (
        <Touchable aria-label={label} style={[styles.add, surface, style]} {...props}>
            <Icon name="plus" size={18} color="onInk" />
        </Touchable>
    );
}

const centered = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({
    button: {
        ...centered,
        flexDirection: 'row',
        gap: 8,
        minHeight: 48,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
    },
    compact: { minHeight: MIN_TOUCH_SIZE },
    row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginHorizontal: -4 },
    rowCell: { flexGrow: 1, minWidth: '32%', maxWidth: '100%', paddingHorizontal: 4 },
    // Just under half, so that rounding cannot wrap the second cell.
    halfCell: { minWidth: '49.9%' },
    roundTarget: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    round: { ...centered, width: 42, height: 42, borderRadius: 21 },
    roundCount: { position: 'absolute', top: -3, right: -3 },
    add: { ...centered, width: 52, height: 52, borderRadius: 26 },
});
