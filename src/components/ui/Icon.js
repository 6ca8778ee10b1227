import { FontAwesome5 } from '@react-native-vector-icons/fontawesome5/static';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { useColor } from './Text.js';

/** A Font Awesome 5 solid glyph. It is decorative: the control around it carries the label. */
export function Icon({ name, size = 16, color = 'text' }) {
    return (
        <FontAwesome5
            name={name}
            iconStyle="solid"
            size={size}
            color={useColor(color)}
            aria-hidden
        />
    );
}

export function IconTile({ icon, tone = 'brand', size = 42 }) {
    const { tones } = useTheme();
    const shape = { width: size, height: size, borderRadius: size * 0.28 };
    return (
        <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} size={Math.round(size * 0.42)} color={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
