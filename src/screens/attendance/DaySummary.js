import { shiftDate } from '@mohar/core/dates.js';
import { formatNumber, formatWeekdayFullDate } from '@mohar/core/format.js';
import { StyleSheet, View } from 'react-native';
import {
    Inline,
    LegendItem,
    PeriodStepper,
    SegmentBar,
    Stack,
    Tabs,
    Text,
} from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { SPACE, useTheme } from '../../theme/index.js';
import { CountTiles } from './CountTiles.js';
import { DAY_BADGES, formatRate } from './day-labels.js';

const TILES = [
    { ...DAY_BADGES.present, value: 'onTime' },
    { ...DAY_BADGES.late, value: 'late' },
    { ...DAY_BADGES.outsideGeofence, value: 'outside', label: 'Outside' },
    { ...DAY_BADGES.absent, value: 'absent' },
];
const TAB_BY_FILTER = {
    flagged: 'flagged',
    late: 'flagged',
    outside: 'flagged',
    absent: 'flagged',
    onLeave: 'onLeave',
};

function AttendanceRate({ counts }) {
    const { presentCount, absentCount, notDueCount, onLeaveCount, expectedCount, ratePct } = counts;
    return (
        <Stack gap={6}>
            <Inline justify="space-between">
                <Text variant="label">Attendance rate</Text>
                <Text variant="header" color={ratePct ? 'good' : 'muted'}>
                    {formatRate(ratePct)}
                </Text>
            </Inline>
            <SegmentBar
                height={8}
                total={expectedCount}
                segments={[
                    { value: presentCount, tone: 'good' },
                    { value: absentCount, tone: 'bad' },
                ]}
            />
            <Inline wrap gap={6} justify="space-between">
                <LegendItem
                    tone="good"
                    label={
                        expectedCount > 0
                            ? `${formatNumber(presentCount)} of ${formatNumber(expectedCount)} punched in`
                            : 'Nobody expected'
                    }
                />
                <LegendItem tone="bad" label={`${formatNumber(absentCount)} absent`} />
                <LegendItem
                    tone="neutral"
                    label={
                        notDueCount > 0
                            ? `${formatNumber(notDueCount)} not in yet`
                            : `${formatNumber(onLeaveCount)} on leave`
                    }
                />
            </Inline>
        </Stack>
    );
}

function describeDate(day) {
    if (day?.isDayOff) {
        return day.holidayName ?? 'Weekly off';
    }
    return day?.lateAfter && `Late after ${day.lateAfter}`;
}

/** The head of the day list, which scrolls with it. `day` is the list's first page, once loaded. */
export function DaySummary({ date, day, filter, onDateChange, onFilterChange }) {
    const { palette } = useTheme();
    const today = useToday();
    return (
        <View style={[styles.fullBleed, { backgroundColor: palette.card }]}>
            <Stack gap={10} style={styles.summary}>
                <PeriodStepper
                    title={formatWeekdayFullDate(date)}
                    subtitle={[date === today && 'Today', describeDate(day)]
                        .filter(Boolean)
                        .join(' · ')}
                    unit="day"
                    hasNext={date < today}
                    onStep={(step) => onDateChange(shiftDate(date, step))}
                />
                <CountTiles
                    tiles={TILES.map((tile) => ({
                        ...tile,
                        count: day?.counts[`${tile.value}Count`],
                    }))}
                    value={filter}
                    onChange={onFilterChange}
                />
                {day ? <AttendanceRate counts={day.counts} /> : null}
            </Stack>
            <Tabs
                tabs={[
                    { value: 'flagged', label: 'Flagged', count: day?.counts.flaggedCount },
                    { value: null, label: 'Everyone' },
                    { value: 'onLeave', label: 'On leave' },
                ]}
                value={TAB_BY_FILTER[filter] ?? null}
                onChange={onFilterChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fullBleed: { marginHorizontal: -SPACE.page, marginTop: -SPACE.gap },
    summary: { paddingHorizontal: SPACE.page, paddingTop: 10, paddingBottom: 4 },
});
