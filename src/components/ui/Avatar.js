import { sumBy } from '@mohar/core/collections.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { Text } from './Text.js';

const AVATAR_TONES = ['people', 'teal', 'info', 'leave', 'cyan', 'payroll', 'brand'];

function abbreviateName(name) {
    const letters = name
        .trim()
        .split(/\s+/)
        .map(([firstLetter]) => firstLetter);
    return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

function chooseTone(name) {
    const checksum = sumBy([...name], (character) => character.codePointAt(0));
    return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export function Avatar({ name, size = 42, tone = chooseTone(name) }) {
    const { tones } = useTheme();
    const shape = { width: size, height: size, borderRadius: size / 2 };
    return (
        <View aria-hidden style={[styles.avatar, shape, { backgroundColor: tones[tone].tint }]}>
            <Text
                variant="row"
                color={tone}
                allowFontScaling={false}
                style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
            >
                {abbreviateName(name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
});
