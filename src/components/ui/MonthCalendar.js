import { getMonthStart, shiftMonth } from '@mohar/core/dates.js';
import { formatMonth, formatWeekdayDate } from '@mohar/core/format.js';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../theme/index.js';
import { Inline, Stack } from './Layout.js';
import { PeriodStepper } from './PeriodStepper.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_FONT_SCALE = 1.3;

// The library memoizes its day cells, so they take `renderDay` from a context.
const RenderDayContext = createContext(null);

function DayCell({ date }) {
    return useContext(RenderDayContext)(date.dateString);
}

function WeekdayHeader() {
    return (
        <Inline gap={0} style={styles.weekdays}>
            {WEEKDAY_NAMES.map((name) => (
                <Text
                    key={name}
                    variant="caption"
                    color="muted"
                    align="center"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.weekday}
                >
                    {name}
                </Text>
            ))}
        </Inline>
    );
}

/**
 * One cell of a MonthCalendar. `children` are the marks under the number; on a selected day their
 * colour is 'onInk'. `description` says what the marks mean, for screen readers.
 */
export function CalendarDay({
    date,
    tone,
    isSelected,
    isCurrentDate,
    isMuted,
    description,
    onPress,
    children,
}) {
    const { tones } = useTheme();
    const restingColor = tone ?? (isMuted ? 'muted' : 'text');
    return (
        <Touchable
            aria-label={[formatWeekdayDate(date), isCurrentDate && 'today', description]
                .filter(Boolean)
                .join(', ')}
            onPress={onPress}
            style={[
                styles.day,
                tone && { backgroundColor: tones[tone].tint },
                isCurrentDate && [styles.today, { borderColor: tones.brand.ink }],
                isSelected && { backgroundColor: tones.brand.ink },
            ]}
        >
            <Text
                variant="label"
                color={isSelected ? 'onInk' : restingColor}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
                {Number(date.slice(8))}
            </Text>
            <View style={styles.marks}>{children}</View>
        </Touchable>
    );
}

/** A month grid under a month stepper. `renderDay(date)` returns a CalendarDay. */
export function MonthCalendar({ month, subtitle, onMonthChange, renderDay, ...stepper }) {
    const { palette } = useTheme();
    return (
        <Stack gap={8}>
            <PeriodStepper
                title={formatMonth(month)}
                subtitle={subtitle}
                unit="month"
                onStep={(step) => onMonthChange(shiftMonth(month, step))}
                {...stepper}
            />
            <RenderDayContext value={renderDay}>
                <Calendar
                    // The library reads `current` and `theme` only when it mounts.
                    key={`${month}${palette.card}`}
                    current={getMonthStart(month)}
                    firstDay={1}
                    hideExtraDays
                    customHeader={WeekdayHeader}
                    dayComponent={DayCell}
                    theme={{ calendarBackground: palette.card, weekVerticalMargin: 2 }}
                    style={styles.calendar}
                />
            </RenderDayContext>
        </Stack>
    );
}

const styles = StyleSheet.create({
    calendar: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -6 },
    weekdays: { paddingBottom: 4 },
    weekday: { flex: 1 },
    day: {
        width: MIN_TOUCH_SIZE,
        maxWidth: '94%',
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
    today: { borderWidth: 2 },
    marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 14 },
});
