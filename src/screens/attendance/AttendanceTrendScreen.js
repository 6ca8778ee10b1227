import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { formatMonth, formatNumber } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { ExportButton } from '../../components/files/index.js';
import { PeriodBar, ProgressBar, Row, RowCard, RowValue } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { MUSTER_ROLL_PATH, queryAttendanceTrend } from '../../services/punches.service.js';
import { useCurrentUser } from '../../state/session.js';
import { formatRate } from './day-labels.js';
import { FirstPunchNotice } from './FirstPunchNotice.js';
import { TrendCard } from './TrendCard.js';

const DEPARTMENTS_PER_PAGE = 10;

export function AttendanceTrendScreen({ navigation, route }) {
    const isManager = useCurrentUser().role === 'manager';
    const currentMonth = toMonth(useToday());
    const department = route.params?.department;
    const [month, setMonth] = useState(route.params?.month ?? currentMonth);
    const scope = department ? { month, departmentId: department.id } : { month };
    const list = usePagedList(queryAttendanceTrend({ ...scope, limit: DEPARTMENTS_PER_PAGE }));
    const isCompanyWide = !isManager && !department;
    return (
        <Screen
            title="Monthly attendance"
            toolbar={
                <PeriodBar
                    title={formatMonth(month)}
                    unit="month"
                    hasNext={month < currentMonth}
                    onStep={(step) => setMonth(shiftMonth(month, step))}
                />
            }
            subtitle={isManager ? 'Your team' : (department?.name ?? 'All departments')}
            footer={
                <ExportButton
                    label="Export muster roll"
                    title={`Muster roll, ${formatMonth(month)}`}
                    disabled={list.items.length === 0}
                    path={MUSTER_ROLL_PATH}
                    params={scope}
                />
            }
        >
            <PagedList
                list={list}
                header={
                    list.items.length > 0 ? (
                        <>
                            {list.data.counts.notRecordedCount > 0 ? (
                                <FirstPunchNotice firstPunchDate={list.data.firstPunchDate} />
                            ) : null}
                            <TrendCard trend={list.data} />
                            <RowCard>
                                <Row
                                    icon="user-times"
                                    tone="bad"
                                    title="Unexplained absences"
                                    subtitle="Who was away, and on which days"
                                    onPress={() => navigation.navigate('Absences', scope)}
                                />
                            </RowCard>
                        </>
                    ) : null
                }
                empty={{
                    icon: 'chart-bar',
                    title: 'No attendance yet',
                    message: 'The trend appears once there are departments and employees.',
                }}
                getSection={() => ({ title: isCompanyWide ? 'By department' : 'Department' })}
                renderRow={({ id, name, ratePct, absentCount, lateCount, outsideCount }) => (
                    <Row
                        title={name}
                        subtitle={`${formatNumber(absentCount)} absent · ${formatNumber(lateCount)} late · ${formatNumber(outsideCount)} outside`}
                        trailing={<RowValue value={formatRate(ratePct)} />}
                        onPress={
                            isCompanyWide
                                ? () =>
                                      navigation.push('AttendanceTrend', {
                                          month,
                                          department: { id, name },
                                      })
                                : undefined
                        }
                    >
                        <ProgressBar value={ratePct ?? 0} tone="good" />
                    </Row>
                )}
            />
        </Screen>
    );
}
