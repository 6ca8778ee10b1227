import { getMonthStart, toMonth } from '@mohar/core/dates.js';
import { formatNumber, formatWeekdayDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryStatus, ScrollBody, ShowMoreButton } from '../../components/common/index.js';
import { Badge, Identity, RowCard, SegmentBar, Stack } from '../../components/ui/index.js';
import { usePagedList, useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryLeaveCalendar, queryLeaveRequests } from '../../services/leave.service.js';
import { SPACE } from '../../theme/index.js';
import { RequestRow } from './RequestRow.js';
import { TeamMonth } from './TeamMonth.js';

function countAtWork({ scheduledCount, approvedCount, pendingCount }) {
    return Math.max(0, scheduledCount - approvedCount - pendingCount);
}

function describeCover(day) {
    if (day.scheduledCount === 0) {
        return day.holidayName ?? 'No one is due at work';
    }
    const condition = day.pendingCount > 0 ? ' if all are approved' : '';
    const cover = `${formatNumber(countAtWork(day))} of ${formatNumber(day.scheduledCount)} at work${condition}`;
    return day.holidayName ? `${cover} · ${day.holidayName} at some offices` : cover;
}

function DayCard({ day, departmentId }) {
    const awayCount = day.approvedCount + day.pendingCount;
    const list = usePagedList(queryLeaveRequests({ date: day.date, departmentId }));
    const badge = (
        <Badge
            icon="user-friends"
            tone={day.hasOverlap ? 'waiting' : 'leave'}
            label={`${formatNumber(awayCount)} away`}
        />
    );
    return (
        <RowCard>
            <Stack gap={8} style={styles.summary}>
                <Identity
                    title={formatWeekdayDate(day.date)}
                    subtitle={describeCover(day)}
                    trailing={awayCount > 0 ? badge : null}
                />
                {day.scheduledCount > 0 ? (
                    <SegmentBar
                        total={day.scheduledCount}
                        segments={[
                            { value: countAtWork(day), tone: 'good' },
                            { value: day.approvedCount, tone: 'leave' },
                        ]}
                    />
                ) : null}
            </Stack>
            {awayCount > 0 && !list.data ? <QueryStatus query={list} /> : null}
            {list.items.map((request) => (
                <RequestRow key={request.id} request={request} />
            ))}
            {list.hasNextPage ? <ShowMoreButton list={list} /> : null}
        </RowCard>
    );
}

export function CalendarTab({ departmentId }) {
    const today = useToday();
    const [selectedDate, setSelectedDate] = useState(today);
    const month = toMonth(selectedDate);
    const calendar = useServerData(queryLeaveCalendar({ month, departmentId }));
    const days = calendar.data?.days;
    return (
        <ScrollBody>
            <TeamMonth
                month={month}
                days={days}
                selectedDate={selectedDate}
                onSelectDate={setSelectedDate}
                onMonthChange={(newMonth) =>
                    setSelectedDate(newMonth === toMonth(today) ? today : getMonthStart(newMonth))
                }
            />
            {days ? (
                <DayCard
                    day={days.find(({ date }) => date === selectedDate)}
                    departmentId={departmentId}
                />
            ) : (
                <QueryStatus query={calendar} />
            )}
        </ScrollBody>
    );
}

const styles = StyleSheet.create({
    summary: { padding: SPACE.card },
});
