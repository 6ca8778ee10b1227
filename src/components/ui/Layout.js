import { StyleSheet, View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { SPACE } from '../../theme/index.js';

/** A column. `fill` makes it take the free space of its parent. */
export function Stack({ gap = SPACE.gap, align, fill, style, ...props }) {
    return <View style={[{ gap, alignItems: align }, fill && styles.fill, style]} {...props} />;
}

/** A row, centred vertically unless `align` says otherwise. `rowGap` separates wrapped lines. */
export function Inline({
    gap = 8,
    rowGap = gap,
    align = 'center',
    justify,
    wrap,
    fill,
    style,
    ...props
}) {
    const layout = { rowGap, columnGap: gap, alignItems: align, justifyContent: justify };
    return (
        <View
            style={[styles.row, layout, wrap && styles.wrap, fill && styles.fill, style]}
            {...props}
        />
    );
}

export function Divider() {
    return <PaperDivider bold />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    wrap: { flexWrap: 'wrap' },
    fill: { flex: 1 },
});
