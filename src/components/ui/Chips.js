import { formatNumber } from '@mohar/core/format.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '../../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useSelectionScroll } from './useSelectionScroll.js';

/** `role` is 'radio' for one of several, or 'checkbox' for any of several. `tone` adds a dot. */
export function Chip({ label, count, tone, isSelected, role = 'radio', ...props }) {
    const { palette, tones } = useTheme();
    const surface = isSelected
        ? { backgroundColor: tones.brand.ink, borderColor: tones.brand.ink }
        : { backgroundColor: palette.card, borderColor: palette.line };
    return (
        <Touchable role={role} aria-checked={isSelected} style={styles.target} {...props}>
            <View style={[styles.chip, surface]}>
                {tone && !isSelected ? (
                    <View style={[styles.dot, { backgroundColor: tones[tone].bar }]} />
                ) : null}
                <Text variant="tag" color={isSelected ? 'onInk' : 'text'}>
                    {count == null ? label : `${label} ${formatNumber(count)}`}
                </Text>
            </View>
        </Touchable>
    );
}

/** A list's filter: one line of Chips, `[{ value, label, count?, tone? }]`, that scrolls edge to edge. */
export function ChipBar({ options, value, onChange }) {
    const { scrollRef, revealItem } = useSelectionScroll();
    return (
        <View style={styles.bar}>
            <ScrollView
                ref={scrollRef}
                horizontal
                role="radiogroup"
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.barContent}
            >
                {options.map(({ value: optionValue, ...chip }) => (
                    <Chip
                        key={chip.label}
                        {...chip}
                        isSelected={optionValue === value}
                        onLayout={(event) => optionValue === value && revealItem(event)}
                        onPress={() => onChange(optionValue)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: 36,
        paddingHorizontal: 13,
        borderRadius: 24,
        borderWidth: 1,
    },
    dot: { width: 8, height: 8, borderRadius: 4 },
    bar: { marginHorizontal: -SPACE.page, marginVertical: -4 },
    barContent: { gap: 8, paddingHorizontal: SPACE.page },
});
