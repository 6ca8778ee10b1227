import { toMonth } from '@mohar/core/dates.js';
import { formatNumber } from '@mohar/core/format.js';
import { useState } from 'react';
import { FilterSheet, PagedList, Screen } from '../../components/common/index.js';
import { DateSelect, RecordSelect } from '../../components/form/index.js';
import { Button, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryAttendanceDay } from '../../services/punches.service.js';
import { useCurrentUser } from '../../state/session.js';
import { DayRow } from './DayRow.js';
import { DaySummary } from './DaySummary.js';
import { FirstPunchNotice } from './FirstPunchNotice.js';

const EMPTY_TITLES = {
    flagged: 'Nobody is flagged',
    onTime: 'Nobody is on time',
    late: 'Nobody is late',
    outside: 'Nobody is outside the geofence',
    absent: 'Nobody is absent',
    onLeave: 'Nobody is on leave',
};
const NO_EMPLOYEES = {
    icon: 'user-check',
    title: 'Nobody is employed on this day',
    message: 'Punches from the employee app appear here for each active employee.',
};

function getDepartmentSection({ departmentName, departmentPresentCount, departmentExpectedCount }) {
    const aside = `${formatNumber(departmentPresentCount)} of ${formatNumber(departmentExpectedCount)} in`;
    return { title: departmentName, aside: departmentExpectedCount > 0 ? aside : undefined };
}

function isBeforeFirstPunch(day) {
    return day?.counts.absentCount > 0 && (!day.firstPunchDate || day.date < day.firstPunchDate);
}

export function AttendanceDayScreen({ navigation, route }) {
    const isManager = useCurrentUser().role === 'manager';
    const today = useToday();
    const [date, setDate] = useState(route.params?.date ?? today);
    const [filter, setFilter] = useState(route.params?.filter ?? 'flagged');
    const [department, setDepartment] = useState(null);
    const [searchText, setSearchText] = useState('');
    const [isFiltering, setIsFiltering] = useState(false);
    const scope = { date, departmentId: department?.id };
    // The counts come from the default list, so they stay on screen while another filter loads.
    const flaggedList = usePagedList(queryAttendanceDay({ ...scope, filter: 'flagged' }));
    const list = usePagedList(queryAttendanceDay({ ...scope, filter, q: searchText }));

    function resetScope() {
        setDate(today);
        setDepartment(null);
    }

    function changeFilter(newFilter) {
        if (newFilter) {
            setSearchText('');
        }
        setFilter(newFilter);
    }

    const emptyFilter = {
        icon: 'user-check',
        title: EMPTY_TITLES[filter],
        action: { label: 'Show everyone', variant: 'tinted', onPress: () => changeFilter(null) },
    };
    return (
        <Screen
            title="Attendance"
            subtitle={isManager ? 'Your team' : (department?.name ?? 'All departments')}
            action={{ icon: 'sliders-h', label: 'Filters', onPress: () => setIsFiltering(true) }}
        >
            <PagedList
                list={list}
                header={
                    <>
                        <DaySummary
                            date={date}
                            day={list.data ?? flaggedList.data}
                            filter={filter}
                            onDateChange={setDate}
                            onFilterChange={changeFilter}
                        />
                        {isBeforeFirstPunch(list.data) ? (
                            <FirstPunchNotice firstPunchDate={list.data.firstPunchDate} />
                        ) : null}
                        {filter ? null : (
                            <SearchBar
                                placeholder="Search by name or code"
                                onSearch={setSearchText}
                            />
                        )}
                    </>
                }
                getSection={getDepartmentSection}
                renderRow={(day) => <DayRow day={day} />}
                isFiltered={Boolean(searchText)}
                empty={filter && list.data?.counts.employedCount ? emptyFilter : NO_EMPLOYEES}
                footer={
                    <Button
                        label="See the month"
                        icon="chart-bar"
                        variant="text"
                        onPress={() =>
                            navigation.navigate('AttendanceTrend', {
                                month: toMonth(date),
                                department,
                            })
                        }
                    />
                }
            />
            {isFiltering ? (
                <FilterSheet
                    filters={{ resetValues: resetScope }}
                    submitLabel="Show attendance"
                    onClose={() => setIsFiltering(false)}
                >
                    <DateSelect label="Date" value={date} maxDate={today} onChange={setDate} />
                    {isManager ? null : (
                        <RecordSelect
                            kind="department"
                            label="Department"
                            placeholder="All departments"
                            isOptional
                            value={department?.id}
                            onChange={(_, record) => setDepartment(record)}
                        />
                    )}
                </FilterSheet>
            ) : null}
        </Screen>
    );
}
