import { formatFullDate } from '@mohar/core/format.js';
import { isPipRunning } from '@mohar/core/pips.js';
import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import {
    Button,
    ButtonRow,
    Card,
    IconTile,
    Inline,
    MenuSheet,
    Row,
    RowCard,
    Text,
    Timeline,
} from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { deletePip, queryPip } from '../../services/pips.service.js';
import { useCurrentUser } from '../../state/session.js';
import { CheckInDialog, ExtensionDialog, OutcomeDialog } from './PipDialogs.js';
import { getPipIdentity, PIP_BADGES, PipPeriod } from './PipStatus.js';

const TITLE = 'Improvement plan';

function GoalsCard({ goals }) {
    const lines = goals.split('\n').filter((line) => line.trim());
    return (
        <Card title="Goals">
            {lines.map((line, index) => (
                <Inline key={index} gap={12}>
                    <IconTile icon="bullseye" size={26} />
                    <Text>{line}</Text>
                </Inline>
            ))}
        </Card>
    );
}

function listTimelineEvents(pip) {
    const recordedEvents = pip.events.map(({ kind, date, newEnd, note, userName }) => {
        const { label, icon, tone } = PIP_BADGES[kind];
        const title = newEnd ? `${label} to ${formatFullDate(newEnd)}` : label;
        return { title, icon, tone, note, subtitle: `${userName} · ${formatFullDate(date)}` };
    });
    return [
        { title: 'Start', subtitle: formatFullDate(pip.start), icon: 'play', tone: 'brand' },
        ...recordedEvents,
        isPipRunning(pip) && {
            title: 'Outcome',
            subtitle: `Due ${formatFullDate(pip.end)}`,
            icon: 'flag',
            tone: 'neutral',
        },
    ].filter(Boolean);
}

function PipDetail({ pip }) {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const hasStarted = pip.start <= useToday();
    const [overlay, setOverlay] = useState(null);
    const closeOverlay = () => setOverlay(null);
    const canManage =
        isPipRunning(pip) &&
        HR_AND_MANAGERS.includes(user.role) &&
        user.employeeId !== pip.employeeId;
    const menuItems = [
        { icon: 'calendar-plus', title: 'Extend the plan', onPress: () => setOverlay('extension') },
        {
            icon: 'pen',
            title: 'Edit goals and dates',
            onPress: () => navigation.navigate('PipForm', { id: pip.id }),
        },
        pip.events.length === 0 && {
            icon: 'trash-alt',
            tone: 'bad',
            title: 'Delete the plan',
            onPress: () => setOverlay('deletion'),
        },
    ];
    const controls = {
        action: { icon: 'ellipsis-h', label: 'More actions', onPress: () => setOverlay('menu') },
        footer: (
            <ButtonRow>
                <Button
                    label="End plan"
                    icon="flag"
                    variant="tinted"
                    onPress={() => setOverlay('outcome')}
                />
                <Button
                    label="Add check-in"
                    icon="plus"
                    disabled={!hasStarted}
                    onPress={() => setOverlay('checkIn')}
                />
            </ButtonRow>
        ),
    };
    return (
        <Screen title={TITLE} {...(canManage ? controls : null)}>
            <ScrollBody>
                <RowCard>
                    <Row
                        {...getPipIdentity(pip)}
                        onPress={() => navigation.navigate('Employee', { id: pip.employeeId })}
                    >
                        <PipPeriod pip={pip} />
                    </Row>
                </RowCard>
                <GoalsCard goals={pip.goals} />
                <Card title="Check-ins">
                    <Timeline events={listTimelineEvents(pip)} />
                </Card>
            </ScrollBody>
            {overlay === 'menu' ? (
                <MenuSheet
                    title={TITLE}
                    subtitle={pip.employeeName}
                    items={menuItems}
                    onClose={closeOverlay}
                />
            ) : null}
            {overlay === 'checkIn' ? <CheckInDialog pip={pip} onClose={closeOverlay} /> : null}
            {overlay === 'extension' ? <ExtensionDialog pip={pip} onClose={closeOverlay} /> : null}
            {overlay === 'outcome' ? <OutcomeDialog pip={pip} onClose={closeOverlay} /> : null}
            {overlay === 'deletion' ? (
                <DecisionDialog
                    title={`Delete ${pip.employeeName}’s plan?`}
                    message="Do this for a plan that was started by mistake."
                    submitLabel="Delete plan"
                    tone="bad"
                    successMessage="Plan deleted"
                    onConfirm={() => deletePip(pip)}
                    onSaved={() => navigation.goBack()}
                    onClose={closeOverlay}
                />
            ) : null}
        </Screen>
    );
}

export function PipScreen({ route }) {
    return (
        <RecordLoader query={queryPip(route.params.id)} title={TITLE}>
            {(pip) => <PipDetail pip={pip} />}
        </RecordLoader>
    );
}
