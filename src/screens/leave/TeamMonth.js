import { formatCount } from '@mohar/core/format.js';
import { StyleSheet, View } from 'react-native';
import {
    CalendarDay,
    Card,
    Divider,
    Icon,
    Inline,
    MonthCalendar,
    Text,
    useColor,
} from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { useTheme } from '../../theme/index.js';

const MAX_DOT_COUNT = 4;

function PersonDot({ isPending, color = 'leave' }) {
    const ink = useColor(color);
    return (
        <View style={[styles.dot, { borderColor: ink }, !isPending && { backgroundColor: ink }]} />
    );
}

function DayMarks({ day, isSelected }) {
    const awayCount = day.approvedCount + day.pendingCount;
    const color = isSelected ? 'onInk' : 'leave';
    if (awayCount > MAX_DOT_COUNT) {
        return (
            <>
                <PersonDot color={color} />
                <Text variant="tag" color={color} allowFontScaling={false}>
                    {awayCount}
                </Text>
            </>
        );
    }
    if (awayCount === 0 && day.holidayName) {
        return <Icon name="flag" size={9} color={isSelected ? 'onInk' : 'good'} />;
    }
    return Array.from({ length: awayCount }, (_, index) => (
        <PersonDot key={index} color={color} isPending={index >= day.approvedCount} />
    ));
}

function getDayAppearance({
    holidayName,
    approvedCount,
    pendingCount,
    hasOverlap,
    scheduledCount,
}) {
    const holidayTone = holidayName ? 'good' : undefined;
    const facts = [
        holidayName,
        approvedCount > 0 && `${approvedCount} approved`,
        pendingCount > 0 && `${pendingCount} pending`,
        hasOverlap && 'overlap',
    ];
    return {
        tone: hasOverlap ? 'waiting' : holidayTone,
        isMuted: scheduledCount === 0,
        description: facts.filter(Boolean).join(', '),
    };
}

function Legend() {
    const { tint, bar } = useTheme().tones.waiting;
    const marks = {
        Approved: <PersonDot />,
        Pending: <PersonDot isPending />,
        Overlap: <View style={[styles.swatch, { backgroundColor: tint, borderColor: bar }]} />,
        Holiday: <Icon name="flag" size={10} color="good" />,
    };
    return (
        <Inline wrap justify="space-between">
            {Object.entries(marks).map(([label, mark]) => (
                <Inline key={label} gap={5}>
                    {mark}
                    <Text variant="caption" color="muted">
                        {label}
                    </Text>
                </Inline>
            ))}
        </Inline>
    );
}

function describeOverlaps(days) {
    const overlapCount = days.filter((day) => day.hasOverlap).length;
    return overlapCount > 0 ? `${formatCount(overlapCount, 'day')} with overlaps` : 'No overlaps';
}

/** `days` is undefined until the month has loaded. */
export function TeamMonth({ month, days, selectedDate, onSelectDate, onMonthChange }) {
    const today = useToday();

    function renderDay(date) {
        const day = days?.find((candidate) => candidate.date === date);
        const isSelected = date === selectedDate;
        return (
            <CalendarDay
                date={date}
                isSelected={isSelected}
                isCurrentDate={date === today}
                onPress={() => onSelectDate(date)}
                {...(day ? getDayAppearance(day) : null)}
            >
                {day ? <DayMarks day={day} isSelected={isSelected} /> : null}
            </CalendarDay>
        );
    }

    return (
        <Card gap={10}>
            <MonthCalendar
                month={month}
                subtitle={days ? describeOverlaps(days) : '…'}
                onMonthChange={onMonthChange}
                renderDay={renderDay}
            />
            <Divider />
            <Legend />
        </Card>
    );
}

const styles = StyleSheet.create({
    dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
    swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1 },
});
