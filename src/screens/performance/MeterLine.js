import { StyleSheet, View } from 'react-native';
import { Inline, ProgressBar, Text } from '../../components/ui/index.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';

/** A label, a bar and its figure on one line. Other props go to ProgressBar. */
export function MeterLine({ label, valueText, isCompact, ...bar }) {
    const isLargeText = useIsLargeText();
    return (
        <Inline gap={10} style={styles.line}>
            <Text variant={isCompact ? 'caption' : 'body'} style={styles.label}>
                {label}
            </Text>
            {isLargeText ? null : (
                <View style={isCompact ? styles.shortBar : styles.longBar}>
                    <ProgressBar height={isCompact ? 4 : 6} {...bar} />
                </View>
            )}
            <Text
                variant={isCompact ? 'tag' : 'label'}
                align="right"
                isTabular
                style={styles.value}
            >
                {valueText}
            </Text>
        </Inline>
    );
}

const styles = StyleSheet.create({
    line: { flexGrow: 1, flexShrink: 1 },
    label: { flex: 1 },
    shortBar: { width: 52 },
    longBar: { flex: 1.1 },
    value: { flexShrink: 0, minWidth: 32 },
});
