import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

function Step({ label, index, currentIndex, isLast, lastIcon }) {
    const { palette, tones } = useTheme();
    const isCurrent = index === currentIndex;
    const isDone = index < currentIndex;
    const idleColors = isDone ? [tones.brand.tint, 'brand'] : [palette.sunken, 'muted'];
    const [backgroundColor, color] = isCurrent ? [tones.brand.ink, 'onInk'] : idleColors;
    const icon = isDone ? 'check' : isLast && lastIcon;
    const getLineStyle = (isReached) => ({
        backgroundColor: isReached ? tones.brand.bar : palette.line,
    });
    return (
        <Stack gap={4} style={styles.step}>
            <Inline gap={0}>
                <View style={[styles.line, index > 0 && getLineStyle(isDone || isCurrent)]} />
                <View style={[styles.marker, { backgroundColor }]}>
                    {icon ? (
                        <Icon name={icon} size={10} color={color} />
                    ) : (
                        <Text variant="tag" color={color} allowFontScaling={false}>
                            {index + 1}
                        </Text>
                    )}
                </View>
                <View style={[styles.line, !isLast && getLineStyle(isDone)]} />
            </Inline>
            <Text
                variant={isCurrent ? 'tag' : 'caption'}
                color={isCurrent ? 'brand' : 'muted'}
                align="center"
                style={styles.label}
                allowFontScaling={false}
            >
                {label}
            </Text>
        </Stack>
    );
}

/** `labelsByStatus` is in the order of the steps. */
export function Stepper({ status, labelsByStatus, lastIcon = 'lock' }) {
    const labels = Object.values(labelsByStatus);
    const currentIndex = Object.keys(labelsByStatus).indexOf(status);
    return (
        <Inline
            accessible
            role="img"
            aria-label={`${labels[currentIndex]}, step ${currentIndex + 1} of ${labels.length}`}
            gap={0}
            align="flex-start"
        >
            {labels.map((label, index) => (
                <Step
                    key={label}
                    label={label}
                    index={index}
                    currentIndex={currentIndex}
                    isLast={index === labels.length - 1}
                    lastIcon={lastIcon}
                />
            ))}
        </Inline>
    );
}

const styles = StyleSheet.create({
    step: { flexGrow: 1, minWidth: 46 },
    label: { lineHeight: 16 },
    line: { flex: 1, height: 2 },
    marker: {
        width: 24,
        height: 24,
        borderRadius: 12,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
