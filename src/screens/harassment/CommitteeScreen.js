import { formatCount, formatFullDate } from '@mohar/core/format.js';
import { COMMITTEE_ROLE_LABELS } from '@mohar/core/harassment/committee.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import {
    Badge,
    Card,
    Checklist,
    MenuSheet,
    Row,
    RowCard,
    StatusMessage,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryRoster } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';
import { PendingChangeCard, SeatDialog } from './RosterChanges.js';

function CompositionCard({ checks }) {
    const unmetCount = checks.filter((check) => !check.isMet).length;
    const badge =
        unmetCount === 0
            ? { label: 'All met', tone: 'good', icon: 'check-circle' }
            : { label: `${unmetCount} not met`, tone: 'bad', icon: 'exclamation-circle' };
    return (
        <Card title="What the Act requires" aside={<Badge {...badge} />} gap={10}>
            <Checklist
                items={checks.map(({ label, isMet }) =>
                    isMet
                        ? { text: label }
                        : { text: `${label}: not met`, icon: 'times-circle', tone: 'bad' },
                )}
            />
        </Card>
    );
}

function SeatBadge({ seat }) {
    const today = useToday();
    if (seat.termEnd < today) {
        return <Badge label="Term ended" tone="bad" icon="hourglass-end" />;
    }
    return seat.userStatus === 'active' ? null : <Badge label="Suspended" tone="bad" icon="ban" />;
}

function MembersCard({ seats, canPropose }) {
    const navigation = useNavigation();
    const [menuSeat, setMenuSeat] = useState(null);
    const [seatToRemove, setSeatToRemove] = useState(null);
    const openRenewal = ({ userId, roleInCommittee, isWoman }) =>
        navigation.navigate('CommitteeMemberForm', { userId, roleInCommittee, isWoman });
    return (
        <>
            <RowCard title="Members" aside={formatCount(seats.length, 'seat')}>
                {seats.map((seat) => (
                    <Row
                        key={seat.id}
                        personName={seat.name}
                        title={seat.name}
                        subtitle={`${COMMITTEE_ROLE_LABELS[seat.roleInCommittee]} · until ${formatFullDate(seat.termEnd)}`}
                        trailing={<SeatBadge seat={seat} />}
                        onPress={
                            canPropose && seat.status === 'active'
                                ? () => setMenuSeat(seat)
                                : undefined
                        }
                    />
                ))}
            </RowCard>
            {menuSeat ? (
                <MenuSheet
                    title={menuSeat.name}
                    subtitle={menuSeat.email}
                    items={[
                        {
                            icon: 'redo',
                            title: 'Renew or change seat',
                            onPress: () => openRenewal(menuSeat),
                        },
                        {
                            icon: 'user-minus',
                            tone: 'bad',
                            title: 'Remove from the committee',
                            onPress: () => setSeatToRemove(menuSeat),
                        },
                    ]}
                    onClose={() => setMenuSeat(null)}
                />
            ) : null}
            {seatToRemove ? (
                <SeatDialog
                    seat={seatToRemove}
                    action="remove"
                    onClose={() => setSeatToRemove(null)}
                />
            ) : null}
        </>
    );
}

function Roster({ roster, addAction }) {
    const pendingSeats = roster.items.filter((seat) => seat.status !== 'active');
    const heldSeats = roster.items.filter((seat) => seat.status !== 'proposed');
    if (roster.items.length === 0) {
        return (
            <StatusMessage
                icon="user-shield"
                tone="brand"
                title="No committee yet"
                message="The Act requires a senior woman to preside, two more employees and an external member. HR appoints them."
                action={addAction}
            />
        );
    }
    return (
        <>
            {pendingSeats.map((seat) => (
                <PendingChangeCard key={seat.id} seat={seat} />
            ))}
            <CompositionCard checks={roster.checks} />
            {heldSeats.length > 0 ? (
                <MembersCard seats={heldSeats} canPropose={Boolean(addAction)} />
            ) : null}
        </>
    );
}

export function CommitteeScreen({ navigation }) {
    const query = useServerData(queryRoster());
    const isOffline = useIsOffline();
    const canPropose = useCurrentUser().role === 'hr';
    const openForm = () => navigation.navigate('CommitteeMemberForm');
    const addAction = canPropose
        ? { label: 'Appoint a member', disabled: isOffline, onPress: openForm }
        : undefined;
    return (
        <Screen
            title="Internal committee"
            subtitle="Against harassment at work"
            addAction={query.data?.items.length > 0 ? addAction : undefined}
        >
            <QueryView query={query}>
                {(roster) => (
                    <ScrollBody>
                        <Roster roster={roster} addAction={addAction} />
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}
