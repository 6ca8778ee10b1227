import {
    formatMonthName,
    formatNumber,
    formatRupees,
    formatSignedRupees,
} from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../components/ui/index.js';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme/index.js';

const BAR_HEIGHT = 22;
const DOT_SIZE = 10;
const TOTAL_ROW_HEIGHT = 30;
const CHARACTER_WIDTH = 8.5;
// Above this text scale the figures need the chart's width.
const MAX_FONT_SCALE_WITH_CHART = 1.2;

/** Returns the running total before each cause and after the last, as percentages of their range. */
function computeLevels(bridge) {
    const totals = [0];
    bridge.forEach(({ amount }, index) => totals.push(totals[index] + amount));
    const minimum = Math.min(...totals);
    const range = Math.max(...totals) - minimum || 1;
    return totals.map((total) => (100 * (total - minimum)) / range);
}

/** A bar between the levels `from` and `to`, or a dot when only one of them is given. */
function WaterfallStep({ from, to }) {
    const { palette, tones } = useTheme();
    const toConnector = (level) => ({ left: `${level}%`, backgroundColor: palette.outline });
    const mark =
        from === undefined || to === undefined
            ? [styles.dot, { left: `${from ?? to}%`, backgroundColor: tones.brand.bar }]
            : [
                  styles.bar,
                  {
                      left: `${Math.min(from, to)}%`,
                      width: `${Math.abs(to - from)}%`,
                      backgroundColor: tones[to >= from ? 'good' : 'bad'].bar,
                  },
              ];
    return (
        <View aria-hidden style={styles.plot}>
            {from === undefined ? null : (
                <View style={[styles.connector, styles.upper, toConnector(from)]} />
            )}
            {to === undefined ? null : (
                <View style={[styles.connector, styles.lower, toConnector(to)]} />
            )}
            <View style={mark} />
        </View>
    );
}

function BridgeRow({ label, count, value, valueLength, color, onPress, ...levels }) {
    const { fontScale } = useWindowDimensions();
    const hasChart = fontScale <= MAX_FONT_SCALE_WITH_CHART;
    const Container = onPress ? Touchable : View;
    // Equal columns in every row keep the steps of the waterfall aligned.
    const valueColumn = { width: valueLength * CHARACTER_WIDTH * fontScale };
    return (
        <Container
            onPress={onPress}
            style={[styles.row, onPress && styles.causeRow, !hasChart && styles.wrappedRow]}
        >
            <Text variant={onPress ? 'body' : 'label'} style={hasChart ? styles.label : null}>
                {label}
                {count ? (
                    <Text variant="caption" color="muted">{` (${formatNumber(count)})`}</Text>
                ) : null}
            </Text>
            {hasChart ? <WaterfallStep {...levels} /> : null}
            <Text
                variant="label"
                color={color}
                align="right"
                isTabular
                style={hasChart ? [styles.value, valueColumn] : styles.wrappedValue}
            >
                {value}
            </Text>
        </Container>
    );
}

export function BridgeCard({ run }) {
    const navigation = useNavigation();
    const openChanges = (cause) => navigation.navigate('PayrollChanges', { id: run.id, cause });
    const { bridge, previous } = run;
    const previousName = formatMonthName(previous.month);
    if (bridge.length === 0) {
        return (
            <Card title="What changed" gap={4}>
                <Text color="muted">Everyone’s net pay is the same as in {previousName}.</Text>
            </Card>
        );
    }
    const levels = computeLevels(bridge);
    const rows = [
        { label: `${previousName} net`, value: formatRupees(previous.totalNet), to: levels[0] },
        ...bridge.map(({ cause, label, count, amount }, index) => ({
            label,
            count,
            value: formatSignedRupees(amount),
            color: amount < 0 ? 'bad' : 'good',
            from: levels[index],
            to: levels[index + 1],
            onPress: () => openChanges(cause),
        })),
        {
            label: `${formatMonthName(run.month)} net`,
            value: formatRupees(run.totalNet),
            from: levels[bridge.length],
        },
    ];
    const valueLength = Math.max(...rows.map(({ value }) => value.length));
    const byPersonLink = (
        <Touchable onPress={openChanges} style={styles.link}>
            <Text variant="tag" color="muted">
                By person
            </Text>
            <Icon name="chevron-right" size={11} color="muted" />
        </Touchable>
    );
    return (
        <Card title="What changed" aside={byPersonLink} gap={0} style={styles.card}>
            {rows.map((row) => (
                <BridgeRow key={row.label} {...row} valueLength={valueLength} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: 2, paddingBottom: 10 },
    link: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
        minHeight: TOTAL_ROW_HEIGHT,
    },
    causeRow: { minHeight: MIN_TOUCH_SIZE },
    wrappedRow: { flexWrap: 'wrap', alignContent: 'center' },
    label: { width: 138 },
    wrappedValue: { flexGrow: 1 },
    value: { flexShrink: 0 },
    plot: { flex: 1, minWidth: 40, alignSelf: 'stretch', justifyContent: 'center' },
    bar: { height: BAR_HEIGHT, minWidth: 2, borderRadius: 3 },
    dot: {
        width: DOT_SIZE,
        height: DOT_SIZE,
        marginLeft: -DOT_SIZE / 2,
        borderRadius: DOT_SIZE / 2,
    },
    connector: { position: 'absolute', width: 1, height: '50%', marginLeft: -0.5, opacity: 0.6 },
    upper: { top: 0 },
    lower: { bottom: 0 },
});
