import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACE, useTheme } from '../../theme/index.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

const MAX_UNWRAPPED_VALUE_LENGTH = 4;

/** A grey label over a value. A missing value reads `emptyText`. */
export function Fact({ label, value, color, emptyText = 'Not given' }) {
    const isEmpty = value == null || value === '';
    return (
        <Stack gap={1}>
            <Text variant="caption" color="muted">
                {label}
            </Text>
            <Text variant="label" color={isEmpty ? 'muted' : color}>
                {isEmpty ? emptyText : value}
            </Text>
        </Stack>
    );
}

/** Equal columns. A Fact that is wider than its column takes more of the line instead of breaking. */
export function FactGrid({ columnCount = 2, children }) {
    const minWidth = useIsLargeText() ? '100%' : `${Math.floor(100 / columnCount)}%`;
    return (
        <View style={styles.grid}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={[styles.cell, { minWidth }]}>
                    {child}
                </View>
            ))}
        </View>
    );
}

/** One line of arithmetic. `value` is formatted text. `isTotal` draws the rule above it. */
export function AmountRow({ label, value, color, isTotal }) {
    const { palette } = useTheme();
    const isWrapped = useIsLargeText() && value?.length > MAX_UNWRAPPED_VALUE_LENGTH;
    return (
        <Inline
            wrap={isWrapped}
            align="flex-start"
            justify="space-between"
            gap={SPACE.gap}
            rowGap={0}
            style={isTotal ? [styles.total, { borderColor: palette.line }] : null}
        >
            <Text variant={isTotal ? 'row' : 'body'}>{label}</Text>
            <Text
                variant={isTotal ? 'row' : 'label'}
                color={color}
                align="right"
                isTabular
                style={isWrapped ? styles.wrappedAmount : styles.amount}
            >
                {value}
            </Text>
        </Inline>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.gap },
    cell: { maxWidth: '100%', paddingRight: 10 },
    total: { borderTopWidth: 1, paddingTop: 8 },
    amount: { flexShrink: 0, maxWidth: '70%' },
    wrappedAmount: { flexGrow: 1 },
});
