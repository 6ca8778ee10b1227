import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';

function toFraction(value, total) {
    return total > 0 ? Math.min(1, Math.max(0, value / total)) : 0;
}

/** `segments` is `[{ value, tone }]`, out of `total`. The figures must also stand beside it as text. */
export function SegmentBar({ segments, total, height = 6 }) {
    const { palette, tones } = useTheme();
    return (
        <View aria-hidden style={[styles.track, { height, backgroundColor: palette.line }]}>
            {segments.map(({ value, tone }, index) => (
                <View
                    key={index}
                    style={{
                        width: `${toFraction(value, total) * 100}%`,
                        backgroundColor: tones[tone].bar,
                    }}
                />
            ))}
        </View>
    );
}

export function ProgressBar({ value, total = 100, tone = 'brand', height }) {
    return <SegmentBar segments={[{ value, tone }]} total={total} height={height} />;
}

/** `children` are centred inside the ring. */
export function ProgressRing({ value, total = 100, tone = 'brand', size = 64, children }) {
    const { palette, tones } = useTheme();
    const strokeWidth = size / 11;
    const center = size / 2;
    const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
    const circumference = 2 * Math.PI * ring.r;
    return (
        <View style={{ width: size, height: size }}>
            <Svg width={size} height={size} aria-hidden>
                <Circle {...ring} stroke={palette.line} />
                {value > 0 ? (
                    <Circle
                        {...ring}
                        stroke={tones[tone].bar}
                        strokeLinecap="round"
                        strokeDasharray={`${circumference * toFraction(value, total)} ${circumference}`}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                ) : null}
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.ringContent]}>{children}</View>
        </View>
    );
}

export function LegendItem({ tone, label }) {
    const { tones } = useTheme();
    return (
        <Inline gap={6}>
            <View style={[styles.dot, { backgroundColor: tones[tone].bar }]} />
            <Text variant="caption" color="muted">
                {label}
            </Text>
        </Inline>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', overflow: 'hidden', borderRadius: 8 },
    ringContent: { alignItems: 'center', justifyContent: 'center' },
    dot: { width: 8, height: 8, borderRadius: 4 },
});
