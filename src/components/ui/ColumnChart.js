import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme/index.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;

/**
 * Columns on a zero baseline, of which one is selected. `columns` is `[{ key, label, value, topLabel,
 * description }]`, where `description` is for screen readers. Six columns fit a small phone.
 */
export function ColumnChart({ label, columns, selectedKey, onSelect, tone = 'brand' }) {
    const { tones } = useTheme();
    const maxValue = Math.max(1, ...columns.map((column) => column.value));
    return (
        <Inline role="radiogroup" aria-label={label} gap={0} align="stretch">
            {columns.map((column) => {
                const isSelected = column.key === selectedKey;
                const text = {
                    variant: 'tag',
                    color: isSelected ? tone : 'muted',
                    maxFontSizeMultiplier: 1.2,
                };
                const bar = {
                    height: Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * column.value) / maxValue),
                    backgroundColor: tones[tone].bar,
                };
                return (
                    <Touchable
                        key={column.key}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={column.description}
                        onPress={() => onSelect(column.key)}
                        style={styles.column}
                    >
                        <Text {...text}>{column.topLabel}</Text>
                        <View style={[styles.bar, bar, !isSelected && styles.unselectedBar]} />
                        <Text {...text}>{column.label}</Text>
                    </Touchable>
                );
            })}
        </Inline>
    );
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 4,
    },
    bar: { width: '64%', maxWidth: 44, borderRadius: 6 },
    unselectedBar: { opacity: 0.35 },
});
