import { toMonth } from '@mohar/core/dates.js';
import { formatMonth, formatShortDate, formatWeekdayDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, Row, RowGroup, Text, Touchable } from '../../components/ui/index.js';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../theme/index.js';
import { toCalendarEvent } from './calendar-events.js';
import { joinDetails, STATUS_APPEARANCES } from './presentation.js';
import { StatusMark } from './StatusMark.js';
import { useDeviceCalendar } from './useDeviceCalendar.js';

function toFilingEntry(filing) {
    const { id, title, status, dueDate, filedOn, ownerName } = filing;
    return {
        key: id,
        date: dueDate,
        title,
        subtitle: joinDetails(
            filedOn ? `Filed ${formatShortDate(filedOn)}` : `Due ${formatWeekdayDate(dueDate)}`,
            ownerName,
        ),
        status,
        isDone: status === 'filed',
        event: toCalendarEvent(filing),
        link: ['Filing', { id }],
    };
}

function toLockEntry({ date, isLocked }) {
    return {
        key: 'lock',
        date,
        title: 'Payroll lock day',
        subtitle: joinDetails(formatWeekdayDate(date), isLocked ? 'Locked' : 'Not locked yet'),
        isDone: isLocked,
        event: {
            key: `lock ${toMonth(date)}`,
            title: `Lock the payroll for ${formatMonth(toMonth(date))}`,
            date,
        },
        link: ['PayrollRuns'],
    };
}

/** Returns a month's filings and its payroll lock day, by date. */
export function listCalendarEntries({ filings, payrollLock }) {
    const entries = filings.map(toFilingEntry);
    const isAfterLock = ({ date }) => date > payrollLock.date;
    return [
        ...entries.filter((entry) => !isAfterLock(entry)),
        toLockEntry(payrollLock),
        ...entries.filter(isAfterLock),
    ];
}

function DateTile({ date, status }) {
    const { tones } = useTheme();
    const tone = STATUS_APPEARANCES[status]?.tone ?? 'payroll';
    return (
        <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
            <Text variant="label" color={tone} allowFontScaling={false}>
                {Number(date.slice(8))}
            </Text>
            {status ? <StatusMark status={status} /> : <Icon name="lock" size={10} color={tone} />}
        </View>
    );
}

/** `entries` come from listCalendarEntries. Without any, it shows `emptyText`, or nothing. */
export function DeadlineGroup({ entries, emptyText, ...heading }) {
    const navigation = useNavigation();
    const { addEvent, deniedDialog } = useDeviceCalendar();
    if (entries.length === 0 && !emptyText) {
        return null;
    }
    const renderAddButton = ({ title, event }) => (
        <Touchable aria-label={`Add ${title} to your calendar`} onPress={() => addEvent(event)}>
            <IconTile icon="calendar-plus" size={MIN_TOUCH_SIZE} />
        </Touchable>
    );
    return (
        <>
            <RowGroup {...heading}>
                {entries.map((entry) => (
                    <Row
                        key={entry.key}
                        leading={<DateTile date={entry.date} status={entry.status} />}
                        title={entry.title}
                        subtitle={entry.subtitle}
                        onPress={() => navigation.navigate(...entry.link)}
                        action={entry.isDone ? undefined : renderAddButton(entry)}
                    />
                ))}
                {entries.length === 0 ? (
                    <Row icon="mug-hot" tone="neutral" title={emptyText} />
                ) : null}
            </RowGroup>
            {deniedDialog}
        </>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: 42,
        height: 42,
        alignItems: 'center',
        justifyContent: 'center',
        paddingBottom: 2,
        borderRadius: RADIUS.control,
    },
});
