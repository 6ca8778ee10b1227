import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FONT, RADIUS, SPACE } from '../../theme/index.js';
import { Icon } from './Icon.js';

const ICON_INSET = 40;
const NARROW_PADDING = { paddingLeft: 8, paddingRight: 4 };
const MAX_FONT_SCALE = 2;
const MAX_NARROW_FONT_SCALE = 1.15;

/**
 * An outlined text input with an optional leading `icon`. Give it an `aria-label`.
 * `isNarrow` suits a table's cell.
 */
export function Input({ icon, isNarrow, multiline, minHeight = 84, style, ...props }) {
    return (
        <View style={style}>
            <TextInput
                mode="outlined"
                dense
                maxFontSizeMultiplier={isNarrow ? MAX_NARROW_FONT_SCALE : MAX_FONT_SCALE}
                multiline={multiline}
                // iOS scrolls the page to a multiline input's caret only if the input cannot scroll.
                scrollEnabled={false}
                style={styles.input}
                outlineStyle={styles.outline}
                contentStyle={[
                    styles.content,
                    isNarrow ? NARROW_PADDING : { paddingLeft: icon ? ICON_INSET : SPACE.card },
                    multiline && [styles.multiline, { minHeight }],
                ]}
                {...props}
            />
            {icon ? (
                <View style={styles.icon}>
                    <Icon name={icon} size={14} color="muted" />
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    input: { fontSize: 15 },
    outline: { borderRadius: RADIUS.control },
    content: {
        minHeight: 48,
        fontFamily: FONT.medium,
    },
    multiline: { paddingTop: 12, paddingBottom: 12 },
    icon: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 6,
        width: 32,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
