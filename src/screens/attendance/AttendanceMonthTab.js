import { toMonth } from '@mohar/core/dates.js';
import { formatWeekdayDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { QueryStatus, ScrollBody } from '../../components/common/index.js';
import {
    CalendarDay,
    Card,
    Icon,
    MonthCalendar,
    Notice,
    RowCard,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryAttendanceMonth } from '../../services/punches.service.js';
import { CountTiles } from './CountTiles.js';
import { DAY_BADGES, getDayBadges } from './day-labels.js';
import { DayRow } from './DayRow.js';
import { FirstPunchNotice } from './FirstPunchNotice.js';

const LISTED_STATUSES = ['present', 'absent', 'onLeave'];

function listTiles(counts) {
    return [
        { ...DAY_BADGES.present, value: 'present', label: 'Present', count: counts?.presentCount },
        { ...DAY_BADGES.late, value: 'late', count: counts?.lateCount },
        { ...DAY_BADGES.absent, value: 'absent', count: counts?.absentCount },
        { ...DAY_BADGES.onLeave, value: 'onLeave', label: 'Leave', count: counts?.leaveDays },
    ];
}

/** `selection` is a tile's value, a date, or null for the whole month. */
function isDayListed(day, selection) {
    if (!selection) {
        return LISTED_STATUSES.includes(day.status);
    }
    return selection === 'onLeave'
        ? day.leaveDays > 0
        : [day.date, day.status, ...day.flags].includes(selection);
}

function describeMonth(counts) {
    return counts?.ratePct == null
        ? undefined
        : `${counts.ratePct}% attendance · ${Math.round(counts.workedMinutes / 60)} h at work`;
}

export function AttendanceMonthTab({ employee }) {
    const today = useToday();
    const [month, setMonth] = useState(
        toMonth(employee.lastDay && employee.lastDay < today ? employee.lastDay : today),
    );
    const [selection, setSelection] = useState(null);
    const query = useServerData(queryAttendanceMonth(employee.id, month));
    const { days = [], counts, firstPunchDate } = query.data ?? {};
    const listedDays = days.filter((day) => isDayListed(day, selection)).reverse();

    function showMonth(newMonth) {
        setSelection(null);
        setMonth(newMonth);
    }

    function renderDay(date) {
        const day = days.find((other) => other.date === date);
        const badges = LISTED_STATUSES.includes(day?.status) ? getDayBadges(day) : [];
        const isSelected = date === selection;
        return (
            <CalendarDay
                date={date}
                tone={badges[0]?.tone}
                isSelected={isSelected}
                isCurrentDate={date === today}
                isMuted={day?.status !== 'notDue'}
                description={badges.map(({ label }) => label).join(', ')}
                onPress={() => setSelection(isSelected ? null : date)}
            >
                {badges.map(({ icon, tone }) => (
                    <Icon key={icon} name={icon} size={9} color={isSelected ? 'onInk' : tone} />
                ))}
            </CalendarDay>
        );
    }

    return (
        <ScrollBody>
            <Card>
                <MonthCalendar
                    month={month}
                    subtitle={describeMonth(counts)}
                    hasNext={month < toMonth(today)}
                    onMonthChange={showMonth}
                    renderDay={renderDay}
                />
            </Card>
            {days.some((day) => day.status === 'notRecorded') ? (
                <FirstPunchNotice firstPunchDate={firstPunchDate} />
            ) : null}
            <CountTiles tiles={listTiles(counts)} value={selection} onChange={setSelection} />
            {query.data ? null : <QueryStatus query={query} />}
            {query.data && listedDays.length === 0 ? (
                <Notice
                    tone="neutral"
                    message="Nothing is recorded here. Choose another day or month."
                />
            ) : null}
            {listedDays.length > 0 ? (
                <RowCard>
                    {listedDays.map((day) => (
                        <DayRow key={day.id} day={day} title={formatWeekdayDate(day.date)} />
                    ))}
                </RowCard>
            ) : null}
        </ScrollBody>
    );
}
