import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const MAX_SHOWN_COUNT = 999;

/** `leading` is a mark of the caller's own, for a shape that the icon font lacks. */
export function Badge({ label, icon, leading, tone = 'neutral' }) {
    const { tones } = useTheme();
    return (
        <View style={styles.badgeBounds}>
            <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
                {icon ? <Icon name={icon} size={11} color={tone} /> : null}
                {leading}
                <Text variant="tag" color={tone}>
                    {label}
                </Text>
            </View>
        </View>
    );
}

/** A count in a pill: red by default, or filled with `tone`. */
export function CountBadge({ count, tone, style }) {
    const { tones, palette } = useTheme();
    return (
        <View
            style={[
                styles.count,
                { backgroundColor: tone ? tones[tone].ink : palette.alert },
                style,
            ]}
        >
            <Text variant="tag" color={tone ? 'onInk' : 'onDark'} maxFontSizeMultiplier={1.3}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badgeBounds: { flexDirection: 'row', maxWidth: '100%' },
    badge: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: RADIUS.badge,
    },
    count: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 6,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
