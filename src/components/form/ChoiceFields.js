import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { Chip, Inline, Stack, Text, Touchable } from '../ui/index.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useSchemaForm.js';

function RadioCard({ option, isSelected, onPress }) {
    const { palette, tones } = useTheme();
    const { ink, tint } = tones.brand;
    const surface = isSelected
        ? { backgroundColor: tint, borderColor: ink }
        : { backgroundColor: palette.card, borderColor: palette.line };
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={onPress}
            style={[styles.radioCard, surface]}
        >
            <View style={[styles.radio, { borderColor: isSelected ? ink : palette.outline }]}>
                {isSelected ? <View style={[styles.radioDot, { backgroundColor: ink }]} /> : null}
            </View>
            <Stack fill gap={1}>
                <Inline wrap gap={0} justify="space-between">
                    <Text variant="row">{option.label}</Text>
                    {option.aside ? (
                        <Text variant="label" isTabular>
                            {option.aside}
                        </Text>
                    ) : null}
                </Inline>
                {option.description ? (
                    <Text variant="caption" color="muted">
                        {option.description}
                    </Text>
                ) : null}
            </Stack>
        </Touchable>
    );
}

/** One of a few `options` that need explaining: `[{ value, label, description?, aside? }]`. */
export function RadioField({ name, options, ...frame }) {
    const { value, onChange, error } = useFormField(name);
    return (
        <FieldFrame {...frame} error={error}>
            <Stack role="radiogroup" aria-label={frame.label} gap={8}>
                {options.map((option) => (
                    <RadioCard
                        key={option.label}
                        option={option}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </Stack>
        </FieldFrame>
    );
}

/** One of a few short `options`. With `isMultiple`, any of them, and the value is an array. */
export function ChipField({ name, options, isMultiple, ...frame }) {
    const { value, onChange, error } = useFormField(name);
    const selectedValues = isMultiple ? (value ?? []) : [value];

    function toggleOption(optionValue) {
        const isSelected = selectedValues.includes(optionValue);
        if (isMultiple) {
            onChange(
                isSelected
                    ? selectedValues.filter((other) => other !== optionValue)
                    : [...selectedValues, optionValue],
            );
        } else {
            onChange(isSelected && frame.isOptional ? null : optionValue);
        }
    }

    return (
        <FieldFrame {...frame} error={error}>
            <Inline
                role={isMultiple ? 'group' : 'radiogroup'}
                aria-label={frame.label}
                wrap
                rowGap={0}
            >
                {options.map((option) => (
                    <Chip
                        key={option.label}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        label={option.label}
                        isSelected={selectedValues.includes(option.value)}
                        onPress={() => toggleOption(option.value)}
                    />
                ))}
            </Inline>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    radioCard: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 48,
        paddingHorizontal: SPACE.gap,
        paddingVertical: 10,
        borderRadius: RADIUS.control,
        borderWidth: 1.5,
    },
    radio: {
        width: 20,
        height: 20,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
        borderWidth: 2,
    },
    radioDot: { width: 10, height: 10, borderRadius: 5 },
});
