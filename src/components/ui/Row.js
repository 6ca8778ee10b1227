import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { MAX_COMPACT_FONT_SCALE, SPACE } from '../../theme/index.js';
import { Avatar } from './Avatar.js';
import { CountBadge } from './Badge.js';
import { Icon, IconTile } from './Icon.js';
import { Inline, Stack } from './Layout.js';
import { MaxFontScaleContext, Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_INLINE_NAME_LENGTH = 30;

/**
 * A tile (`icon`, `tone`), initials (`personName`) or any `leading` element; a title over a grey
 * line and a red `warning`; and a `trailing` element, which goes below a long name or large text.
 * Large text also drops the tile or initials.
 */
export function Identity({
    icon,
    tone,
    tileSize,
    personName,
    leading,
    title,
    subtitle,
    subtitleColor = 'muted',
    warning,
    trailing,
    fill,
}) {
    const isLargeText = useIsLargeText();
    const isStacked = isLargeText || personName?.length > MAX_INLINE_NAME_LENGTH;
    return (
        <Inline gap={SPACE.gap} fill={fill}>
            {icon && !isLargeText ? <IconTile icon={icon} tone={tone} size={tileSize} /> : null}
            {personName && !isLargeText ? <Avatar name={personName} /> : null}
            {leading}
            <Inline fill wrap rowGap={4}>
                <Stack gap={2} style={isStacked ? styles.fullWidth : styles.titles}>
                    <Text variant="row">{title}</Text>
                    {subtitle ? (
                        <Text variant="caption" color={subtitleColor}>
                            {subtitle}
                        </Text>
                    ) : null}
                    {warning ? (
                        <Text variant="caption" color="bad">
                            {warning}
                        </Text>
                    ) : null}
                </Stack>
                {trailing}
            </Inline>
        </Inline>
    );
}

/**
 * A list row: an Identity, a red `count`, and a chevron when it has `onPress`. `children` go below
 * it. `action` is a separate control at the right, outside the row's own touch target.
 */
export function Row({ count, onPress, disabled, action, children, ...identity }) {
    // Large text has room for a count or a chevron, but not for both.
    const isCrowded = useIsLargeText() && count > 0;
    const content = (
        <>
            <Inline gap={10}>
                <Identity fill {...identity} />
                {count ? <CountBadge count={count} /> : null}
                {onPress && !action && !isCrowded ? (
                    <Icon name="chevron-right" size={12} color="outline" />
                ) : null}
            </Inline>
            {children}
        </>
    );
    return (
        <Inline gap={0}>
            {onPress ? (
                <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
                    {content}
                </Touchable>
            ) : (
                <View style={styles.row}>{content}</View>
            )}
            {action ? (
                <View style={styles.action}>
                    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
                        {action}
                    </MaxFontScaleContext>
                </View>
            ) : null}
        </Inline>
    );
}

/** A Row's `trailing` figure, with an optional grey `note` or `children` under it. */
export function RowValue({ value, note, color, children }) {
    const isLargeText = useIsLargeText();
    return (
        <Stack gap={2} style={isLargeText ? null : styles.rightAligned}>
            {value == null ? null : (
                <Text variant="row" color={color} isTabular>
                    {value}
                </Text>
            )}
            {note ? (
                <Text variant="caption" color="muted">
                    {note}
                </Text>
            ) : null}
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create({
    row: {
        flex: 1,
        gap: 8,
        minHeight: 52,
        justifyContent: 'center',
        paddingHorizontal: SPACE.card,
        paddingVertical: 12,
    },
    titles: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
    fullWidth: { width: '100%' },
    rightAligned: { marginLeft: 'auto', alignItems: 'flex-end' },
    action: { paddingRight: 10 },
});
