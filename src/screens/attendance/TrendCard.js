import { splitIntoChunks } from '@mohar/core/collections.js';
import { formatCount, formatNumber, formatWeekdayDate } from '@mohar/core/format.js';
import { StyleSheet, View } from 'react-native';
import { Card, Inline, KeyFigure, LegendItem, Stack, Text } from '../../components/ui/index.js';
import { useTheme } from '../../theme/index.js';
import { formatRate } from './day-labels.js';

// From the baseline upwards.
const SERIES = [
    {
        label: 'on time',
        tone: 'good',
        getCount: (counts) => counts.presentCount - counts.lateCount,
    },
    { label: 'late', tone: 'waiting', getCount: (counts) => counts.lateCount },
    { label: 'absent', tone: 'bad', getCount: (counts) => counts.absentCount },
];
const DAYS_PER_AXIS_LABEL = 7;

function DayColumn({ day }) {
    const { palette, tones } = useTheme();
    return (
        <View style={[styles.column, { backgroundColor: palette.sunken }]}>
            {SERIES.map(({ tone, getCount }) => (
                <View
                    key={tone}
                    style={{
                        height: `${(100 * getCount(day)) / (day.expectedCount || 1)}%`,
                        backgroundColor: tones[tone].bar,
                    }}
                />
            ))}
        </View>
    );
}

export function TrendCard({ trend: { counts, days } }) {
    const [lowestDay] = days
        .filter((day) => day.absentCount > 0)
        .sort((first, second) => first.ratePct - second.ratePct);
    const weeks = splitIntoChunks(days, DAYS_PER_AXIS_LABEL);
    return (
        <Card>
            <KeyFigure
                label="Attendance rate"
                value={formatRate(counts.ratePct)}
                aside={
                    <Stack gap={2} align="flex-end" style={styles.notes}>
                        {lowestDay ? (
                            <Text
                                variant="caption"
                                color="muted"
                            >{`Lowest: ${lowestDay.ratePct}% on ${formatWeekdayDate(lowestDay.date)}`}</Text>
                        ) : null}
                        <Text
                            variant="caption"
                            color="muted"
                        >{`${formatCount(counts.onLeaveCount, 'day')} of leave`}</Text>
                    </Stack>
                }
            />
            <Stack
                gap={4}
                role="img"
                aria-label="The share of people on time, late and absent on each day"
            >
                <Inline gap={3}>
                    {days.map((day) => (
                        <DayColumn key={day.date} day={day} />
                    ))}
                </Inline>
                <Inline gap={0}>
                    {weeks.map((week) => (
                        <Text
                            key={week[0].date}
                            variant="caption"
                            color="muted"
                            maxFontSizeMultiplier={1}
                            style={[styles.axisLabel, { flex: week.length }]}
                        >
                            {Number(week[0].date.slice(8))}
                        </Text>
                    ))}
                </Inline>
            </Stack>
            <Inline wrap justify="space-between">
                {SERIES.map(({ label, tone, getCount }) => (
                    <LegendItem
                        key={tone}
                        tone={tone}
                        label={`${formatNumber(getCount(counts))} ${label}`}
                    />
                ))}
            </Inline>
        </Card>
    );
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        height: 112,
        flexDirection: 'column-reverse',
        borderRadius: 3,
        overflow: 'hidden',
    },
    notes: { flexShrink: 1 },
    axisLabel: { minWidth: 18 },
});
