import { formatWeekdayFullDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { Button, ButtonRow, Row, RowCard } from '../../components/ui/index.js';
import { queryAttendanceRecord } from '../../services/punches.service.js';
import { useCurrentUser } from '../../state/session.js';
import { CorrectionDialog } from './CorrectionDialog.js';
import { DAY_BADGES, describeDay } from './day-labels.js';
import { DayBadges } from './DayRow.js';
import { PunchFacts, PunchHistory } from './PunchFacts.js';
import { PunchMapCard } from './PunchMapCard.js';

function CorrectionButtons({ day }) {
    const navigation = useNavigation();
    const [isCorrecting, setIsCorrecting] = useState(false);
    const label = day.status === 'present' ? 'Correct punch' : 'Add punch';
    const leaveParams = { employeeId: day.employeeId, from: day.date, to: day.date };
    return (
        <>
            <ButtonRow>
                {day.status === 'absent' ? (
                    <Button
                        label="Record leave"
                        icon="umbrella-beach"
                        variant="tinted"
                        onPress={() => navigation.navigate('LeaveRequestForm', leaveParams)}
                    />
                ) : null}
                <Button label={label} icon="pen" onPress={() => setIsCorrecting(true)} />
            </ButtonRow>
            {isCorrecting ? (
                <CorrectionDialog day={day} title={label} onClose={() => setIsCorrecting(false)} />
            ) : null}
        </>
    );
}

export function PunchDetailScreen({ navigation, route }) {
    const canCorrect = useCurrentUser().role === 'hr';
    return (
        <RecordLoader query={queryAttendanceRecord(route.params.id)} title="Punch detail">
            {(day) => (
                <Screen
                    title="Punch detail"
                    subtitle={formatWeekdayFullDate(day.date)}
                    action={{
                        icon: 'history',
                        label: 'Their month',
                        onPress: () =>
                            navigation.navigate('Employee', {
                                id: day.employeeId,
                                tab: 'attendance',
                            }),
                    }}
                    footer={canCorrect ? <CorrectionButtons day={day} /> : null}
                >
                    <ScrollBody>
                        <RowCard>
                            <Row
                                personName={day.employeeName}
                                title={day.employeeName}
                                subtitle={`${day.employeeCode} · ${day.departmentName}`}
                                trailing={<DayBadges day={day} />}
                            />
                            {day.status === 'present' ? null : (
                                <Row
                                    icon={DAY_BADGES[day.status].icon}
                                    tone={DAY_BADGES[day.status].tone}
                                    title={describeDay(day)}
                                    subtitle={day.rules.officeName}
                                />
                            )}
                        </RowCard>
                        {day.punches.length > 0 ? <PunchMapCard day={day} /> : null}
                        <PunchFacts day={day} />
                        {day.punches.length + day.corrections.length > 0 ? (
                            <PunchHistory day={day} />
                        ) : null}
                    </ScrollBody>
                </Screen>
            )}
        </RecordLoader>
    );
}
