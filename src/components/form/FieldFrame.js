import { useContext } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { Icon, Inline, Stack, Text, Touchable } from '../ui/index.js';
import { FormContext } from './useSchemaForm.js';

/** A field's label, and its error or hint. */
export function FieldFrame({ label, isOptional, hint, error, children }) {
    // Every picker of a filter sheet is optional, so only a form's fields say so.
    const isInForm = useContext(FormContext) !== null;
    return (
        <Stack gap={6}>
            {label ? (
                <Inline wrap rowGap={0} justify="space-between">
                    <Text variant="label">{label}</Text>
                    {isOptional && isInForm ? (
                        <Text variant="caption" color="muted">
                            Optional
                        </Text>
                    ) : null}
                </Inline>
            ) : null}
            {children}
            {error ? (
                <Text role="alert" variant="caption" color="bad">
                    {error}
                </Text>
            ) : null}
            {hint && !error ? (
                <Text variant="caption" color="muted">
                    {hint}
                </Text>
            ) : null}
        </Stack>
    );
}

/** A field that shows its value as `text` and opens a picker when tapped. */
export function PickerFrame({
    text,
    placeholder = 'Choose',
    icon = 'chevron-down',
    disabled,
    onOpen,
    onClear,
    ...frame
}) {
    const { palette, tones } = useTheme();
    const surface = {
        backgroundColor: palette.card,
        borderColor: frame.error ? tones.bad.ink : palette.outline,
    };
    const canClear = Boolean(frame.isOptional && text && !disabled);

    function openPicker() {
        Keyboard.dismiss();
        onOpen();
    }

    return (
        <FieldFrame {...frame}>
            <Inline gap={0} style={[styles.box, surface, frame.error && styles.invalid]}>
                <Touchable
                    aria-label={`${frame.label}: ${text ?? placeholder}`}
                    disabled={disabled}
                    onPress={openPicker}
                    style={styles.value}
                >
                    <Text variant="input" color={text ? 'text' : 'muted'}>
                        {text ?? placeholder}
                    </Text>
                    {canClear ? null : <Icon name={icon} size={13} color="muted" />}
                </Touchable>
                {canClear ? (
                    <Touchable
                        aria-label={`Clear ${frame.label}`}
                        onPress={onClear}
                        style={styles.clear}
                    >
                        <Icon name="times-circle" size={14} color="muted" />
                    </Touchable>
                ) : null}
            </Inline>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    box: { borderRadius: RADIUS.control, borderWidth: 1 },
    invalid: { borderWidth: 2 },
    value: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
        minHeight: 46,
        paddingHorizontal: SPACE.card,
        paddingVertical: 6,
    },
    clear: { width: 44, height: 46, alignItems: 'center', justifyContent: 'center' },
});
