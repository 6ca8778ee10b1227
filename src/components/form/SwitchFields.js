import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '../../theme/index.js';
import { Icon, Stack, Text, Touchable } from '../ui/index.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useSchemaForm.js';

// The platform's Switch would be a second, smaller control inside the row.
function SwitchTrack({ isOn }) {
    const { palette, tones } = useTheme();
    const trackColor = isOn ? tones.brand.ink : palette.outline;
    return (
        <View style={[styles.track, isOn && styles.trackOn, { backgroundColor: trackColor }]}>
            <View style={[styles.thumb, { backgroundColor: palette.card }]}>
                {isOn ? <Icon name="check" size={11} color="brand" /> : null}
            </View>
        </View>
    );
}

/** A labelled switch outside a form. The whole row is its touch target. */
export function SwitchRow({ label, hint, value, onChange, disabled }) {
    const isOn = Boolean(value);
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            accessibilityHint={hint}
            disabled={disabled}
            onPress={() => onChange(!isOn)}
            style={styles.row}
        >
            <Stack fill gap={1}>
                <Text variant="label">{label}</Text>
                {hint ? (
                    <Text variant="caption" color="muted">
                        {hint}
                    </Text>
                ) : null}
            </Stack>
            <SwitchTrack isOn={isOn} />
        </Touchable>
    );
}

export function SwitchField({ name, ...row }) {
    const { value, onChange, error } = useFormField(name);
    return (
        <FieldFrame error={error}>
            <SwitchRow value={value} onChange={onChange} {...row} />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, minHeight: MIN_TOUCH_SIZE },
    track: { width: 50, padding: 3, borderRadius: 15 },
    trackOn: { alignItems: 'flex-end' },
    thumb: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
    },
});
