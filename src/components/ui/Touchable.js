import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped. It dims while pressed or disabled. */
export function Touchable({ role = 'button', disabled, onPress, style, ...props }) {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
