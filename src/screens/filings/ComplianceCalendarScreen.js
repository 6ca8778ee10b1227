import { toMonth } from '@mohar/core/dates.js';
import { formatCount, formatMonthName, formatWeekdayDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryStatus, Screen, ScrollBody } from '../../components/common/index.js';
import { Notice, Row, RowCard } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryComplianceCalendar } from '../../services/filings.service.js';
import { DeadlineGrid } from './DeadlineGrid.js';
import { DeadlineGroup, listCalendarEntries } from './DeadlineGroup.js';
import { OverdueGroup } from './OverdueGroup.js';
import { ReminderPermissionNotice } from './ReminderPermissionNotice.js';

function MonthAgenda({ calendar, selectedDate }) {
    const navigation = useNavigation();
    const entries = listCalendarEntries(calendar);
    const otherEntries = entries.filter(({ date }) => date !== selectedDate);
    return (
        <>
            {selectedDate ? (
                <DeadlineGroup
                    title={formatWeekdayDate(selectedDate)}
                    icon="calendar-day"
                    entries={entries.filter(({ date }) => date === selectedDate)}
                    emptyText="Nothing is due on this day"
                />
            ) : null}
            {calendar.undatedCount > 0 ? (
                <Notice
                    tone="waiting"
                    message={`No due date is on file for ${formatCount(calendar.undatedCount, 'filing')}.`}
                    action={{
                        label: 'Review',
                        onPress: () => navigation.navigate('FilingQueue', { queue: 'undated' }),
                    }}
                />
            ) : null}
            <OverdueGroup filings={calendar.overdueFilings} />
            <ReminderPermissionNotice />
            <DeadlineGroup
                title="Coming up"
                icon="calendar-day"
                tone="info"
                entries={otherEntries.filter(
                    ({ isDone, status }) => !isDone && status !== 'overdue',
                )}
            />
            <DeadlineGroup
                title="Done"
                icon="check"
                tone="good"
                entries={otherEntries.filter(({ isDone }) => isDone)}
            />
            <RowCard>
                <Row
                    icon="thumbtack"
                    tone="cyan"
                    title="Your own deadlines"
                    subtitle="Licences, welfare fund and other returns"
                    onPress={() => navigation.navigate('RecurringDeadlines')}
                />
            </RowCard>
        </>
    );
}

export function ComplianceCalendarScreen({ navigation }) {
    const today = useToday();
    const [month, setMonth] = useState(toMonth(today));
    const [selectedDate, setSelectedDate] = useState(null);
    const query = useServerData(queryComplianceCalendar(month));
    const calendar = query.data;
    const monthText = month === toMonth(today) ? 'this month' : `in ${formatMonthName(month)}`;

    function openMonth(newMonth) {
        setMonth(newMonth);
        setSelectedDate(null);
    }

    return (
        <Screen
            title="Compliance calendar"
            subtitle={
                calendar
                    ? `${formatCount(calendar.filings.length, 'deadline')} ${monthText}`
                    : undefined
            }
            action={{
                icon: 'list',
                label: 'Open the list',
                onPress: () =>
                    navigation.navigate(
                        'Filings',
                        { month: calendar?.payrollMonth },
                        { pop: true },
                    ),
            }}
        >
            <ScrollBody>
                {query.error?.status === 403 ? null : (
                    <DeadlineGrid
                        month={month}
                        calendar={calendar}
                        selectedDate={selectedDate ?? today}
                        onSelectDate={(date) =>
                            setSelectedDate(date === selectedDate ? null : date)
                        }
                        onMonthChange={openMonth}
                    />
                )}
                {calendar ? (
                    <MonthAgenda calendar={calendar} selectedDate={selectedDate} />
                ) : (
                    <QueryStatus query={query} />
                )}
            </ScrollBody>
        </Screen>
    );
}
