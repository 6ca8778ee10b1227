import { formatCount, formatMonth, formatWeekdayDate } from '@mohar/core/format.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { Button, Inline, Notice, Row, RowValue } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryAbsences } from '../../services/punches.service.js';

export function AbsencesScreen({ navigation, route }) {
    const { month, departmentId } = route.params;
    const list = usePagedList(queryAbsences({ month, departmentId }));
    return (
        <Screen title="Unexplained absences" subtitle={formatMonth(month)}>
            <PagedList
                list={list}
                getKey={(employee) => employee.employeeId}
                header={
                    list.items.length > 0 ? (
                        <Notice
                            title={`${formatCount(list.data.dayCount, 'day')} with no punch and no approved leave`}
                            message="An absence doesn’t reduce pay until HR records it as unpaid leave."
                        />
                    ) : null
                }
                empty={{
                    icon: 'user-check',
                    tone: 'good',
                    title: 'No unexplained absences',
                    message: 'Days on which nobody in the company punched aren’t counted.',
                }}
                renderRow={({ employeeName, employeeCode, departmentName, absences }) => (
                    <Row
                        personName={employeeName}
                        title={employeeName}
                        subtitle={`${employeeCode} · ${departmentName}`}
                        trailing={<RowValue value={formatCount(absences.length, 'day')} />}
                    >
                        <Inline wrap>
                            {absences.map(({ id, date }) => (
                                <Button
                                    key={id}
                                    label={formatWeekdayDate(date)}
                                    variant="tinted"
                                    tone="neutral"
                                    isCompact
                                    onPress={() => navigation.navigate('PunchDetail', { id })}
                                />
                            ))}
                        </Inline>
                    </Row>
                )}
            />
        </Screen>
    );
}
