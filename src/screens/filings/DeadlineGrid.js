import { groupBy } from '@mohar/core/collections.js';
import { FILING_STATUSES } from '@mohar/core/filings/kinds.js';
import { StyleSheet } from 'react-native';
import {
    CalendarDay,
    Card,
    Divider,
    Icon,
    Inline,
    MonthCalendar,
    Text,
} from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { countByStatus, STATUS_APPEARANCES } from './presentation.js';
import { StatusMark } from './StatusMark.js';

const MAX_MARK_COUNT = 2;

function DeadlineDay({ date, filings, isLockDay, isSelected, onPress }) {
    const today = useToday();
    const statuses = FILING_STATUSES.flatMap((status) =>
        Array(countByStatus(filings, status)).fill(status),
    );
    const markColor = isSelected ? 'onInk' : undefined;
    const descriptions = filings.map(({ title, status }) => `${title} ${status}`);
    const isEmpty = statuses.length === 0 && !isLockDay;
    return (
        <CalendarDay
            date={date}
            tone={STATUS_APPEARANCES[statuses[0]]?.tone ?? (isLockDay ? 'payroll' : undefined)}
            isSelected={isSelected}
            isCurrentDate={date === today}
            isMuted={date < today}
            description={[...descriptions, ...(isLockDay ? ['payroll lock day'] : [])].join(', ')}
            onPress={onPress}
        >
            {statuses.slice(0, MAX_MARK_COUNT - Number(isLockDay)).map((status, index) => (
                <StatusMark key={index} status={status} color={markColor} />
            ))}
            {isLockDay ? <Icon name="lock" size={10} color={markColor ?? 'payroll'} /> : null}
            {isEmpty && date === today ? (
                <Text
                    variant="tag"
                    color={markColor ?? 'brand'}
                    allowFontScaling={false}
                    style={styles.today}
                >
                    Today
                </Text>
            ) : null}
        </CalendarDay>
    );
}

/** `calendar` is undefined while the month loads. */
export function DeadlineGrid({ month, calendar, selectedDate, onSelectDate, onMonthChange }) {
    const { filings = [], payrollLock, firstMonth, lastMonth } = calendar ?? {};
    const filingsByDate = groupBy(filings, (filing) => filing.dueDate);
    return (
        <Card gap={10}>
            <MonthCalendar
                month={month}
                hasPrevious={!calendar || month > firstMonth}
                hasNext={!calendar || month < lastMonth}
                onMonthChange={onMonthChange}
                renderDay={(date) => (
                    <DeadlineDay
                        date={date}
                        filings={filingsByDate.get(date) ?? []}
                        isLockDay={date === payrollLock?.date}
                        isSelected={date === selectedDate}
                        onPress={() => onSelectDate(date)}
                    />
                )}
            />
            <Divider />
            <Inline wrap justify="space-between">
                {FILING_STATUSES.map((status) => (
                    <Inline key={status} gap={5}>
                        <StatusMark status={status} />
                        <Text variant="caption" color="muted">
                            {STATUS_APPEARANCES[status].label} {countByStatus(filings, status)}
                        </Text>
                    </Inline>
                ))}
            </Inline>
        </Card>
    );
}

const styles = StyleSheet.create({
    today: { fontSize: 11, lineHeight: 14 },
});
