import { parseTypedNumber } from '@mohar/core/typed-numbers.js';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Input } from '../ui/index.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useSchemaForm.js';

const groupedNumberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 8 });
// The iOS decimal pad has no minus sign.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/** Other props go to the TextInput, such as `multiline` or `autoCapitalize`. */
export function TextField({ name, label, hint, isOptional, ...input }) {
    const { value, onChange, inputRef, error } = useFormField(name);
    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
            <Input
                ref={inputRef}
                aria-label={label}
                value={value ?? ''}
                onChangeText={onChange}
                error={Boolean(error)}
                {...input}
            />
        </FieldFrame>
    );
}

export function EmailField(props) {
    return (
        <TextField
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
}

/** The form's value is a number, null when blank, or the typed text when it is not a number. */
export function NumberField({ name, label, hint, isOptional, isSigned, ...input }) {
    const { value, onChange, inputRef, error } = useFormField(name);
    const [textWhileEditing, setTextWhileEditing] = useState(null);
    const restingText =
        typeof value === 'number' ? groupedNumberFormat.format(value) : (value ?? '');

    function changeText(text) {
        setTextWhileEditing(text);
        onChange(text.trim() ? (parseTypedNumber(text) ?? text) : null);
    }

    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
            <Input
                ref={inputRef}
                aria-label={label}
                keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
                value={textWhileEditing ?? restingText}
                onChangeText={changeText}
                onBlur={() => setTextWhileEditing(null)}
                error={Boolean(error)}
                {...input}
            />
        </FieldFrame>
    );
}

export function MoneyField(props) {
    return <NumberField icon="rupee-sign" {...props} />;
}
