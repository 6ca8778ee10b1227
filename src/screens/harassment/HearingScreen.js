import { formatWeekdayFullDate } from '@mohar/core/format.js';
import { COMMITTEE_ROLE_LABELS } from '@mohar/core/harassment/committee.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollBody } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import {
    Badge,
    Button,
    ButtonRow,
    Card,
    Fact,
    FactGrid,
    Row,
    RowCard,
    StatusMessage,
    Text,
} from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { sendCaseVerb } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { PARTY_LABELS } from './case-step-forms.js';
import { CaseLoader, ConfidentialScreen } from './Confidential.js';
import { ScheduledHearingBadge } from './HearingsCard.js';

function HearingCard({ hearing, badge, children }) {
    return (
        <Card title={hearing.title} aside={badge}>
            <FactGrid>
                <Fact label="Date" value={formatWeekdayFullDate(hearing.date)} />
                <Fact label="Time" value={hearing.time} />
                {children}
            </FactGrid>
        </Card>
    );
}

function HeldHearing({ header, hearing }) {
    return (
        <ConfidentialScreen {...header}>
            <ScrollBody>
                <HearingCard
                    hearing={hearing}
                    badge={<Badge label="Held" tone="good" icon="check" />}
                >
                    {Object.entries(PARTY_LABELS).map(([party, label]) => (
                        <Fact
                            key={party}
                            label={label}
                            value={
                                hearing.presentParties.includes(party) ? 'Present' : 'Not present'
                            }
                        />
                    ))}
                </HearingCard>
                <Card title="Minutes">
                    <Text>{hearing.notes}</Text>
                </Card>
                <RowCard title="Members present" aside="Quorum met">
                    {hearing.attendees.map(({ userId, name, roleInCommittee }) => (
                        <Row
                            key={userId}
                            personName={name}
                            title={name}
                            subtitle={COMMITTEE_ROLE_LABELS[roleInCommittee]}
                        />
                    ))}
                </RowCard>
            </ScrollBody>
        </ConfidentialScreen>
    );
}

function ScheduledHearing({ header, harassmentCase, hearing }) {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const isUpcoming = hearing.date > useToday();
    const [isCancelling, setIsCancelling] = useState(false);
    const hearingId = hearing.id;
    const openStep = (step) =>
        navigation.navigate('HarassmentCaseStep', { id: harassmentCase.id, step, hearingId });
    return (
        <ConfidentialScreen
            {...header}
            action={{
                icon: 'trash-alt',
                label: 'Cancel this hearing',
                disabled: isOffline,
                onPress: () => setIsCancelling(true),
            }}
            footer={
                <ButtonRow>
                    <Button
                        label="Reschedule"
                        variant="tinted"
                        disabled={isOffline}
                        onPress={() => openStep('rescheduleHearing')}
                    />
                    <Button
                        label="Record minutes"
                        disabled={isOffline || isUpcoming}
                        onPress={() => openStep('recordMinutes')}
                    />
                </ButtonRow>
            }
        >
            <ScrollBody>
                <HearingCard
                    hearing={hearing}
                    badge={<ScheduledHearingBadge hearing={hearing} />}
                />
                <StatusMessage
                    icon="clipboard"
                    title="No minutes yet"
                    message="Record them from the day of the hearing. It needs three members, the presiding member among them."
                />
            </ScrollBody>
            {isCancelling ? (
                <DecisionDialog
                    title="Cancel this hearing?"
                    message="Tell the parties yourselves: Mohar sends nothing."
                    submitLabel="Remove hearing"
                    tone="bad"
                    successMessage="Hearing cancelled"
                    onConfirm={() => sendCaseVerb(harassmentCase, 'cancel-hearing', { hearingId })}
                    onSaved={() => navigation.goBack()}
                    onClose={() => setIsCancelling(false)}
                />
            ) : null}
        </ConfidentialScreen>
    );
}

function HearingDetail({ harassmentCase, hearingId }) {
    const header = { title: 'Hearing', subtitle: `Case ${harassmentCase.number}` };
    const hearing = harassmentCase.hearings.find(({ id }) => id === hearingId);
    if (!hearing) {
        return (
            <ConfidentialScreen {...header}>
                <StatusMessage icon="calendar-times" title="This hearing was cancelled" />
            </ConfidentialScreen>
        );
    }
    const Detail = hearing.status === 'held' ? HeldHearing : ScheduledHearing;
    return <Detail header={header} harassmentCase={harassmentCase} hearing={hearing} />;
}

export function HearingScreen({ route }) {
    const { id, hearingId } = route.params;
    return (
        <CaseLoader id={id}>
            {(harassmentCase) => (
                <HearingDetail harassmentCase={harassmentCase} hearingId={hearingId} />
            )}
        </CaseLoader>
    );
}
