import { formatFullDate } from '@mohar/core/format.js';
import { COMMITTEE_ROLE_LABELS } from '@mohar/core/harassment/committee.js';
import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import {
    Badge,
    Button,
    ButtonRow,
    Card,
    Fact,
    FactGrid,
    Identity,
    Text,
} from '../../components/ui/index.js';
import { sendSeatVerb } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';

const SEAT_ACTIONS = {
    remove: {
        verb: 'remove',
        title: 'Remove this member?',
        message: 'Once this is confirmed, they lose access to every case. All members are told.',
        submitLabel: 'Remove member',
        tone: 'bad',
    },
    confirm: {
        verb: 'confirm',
        title: 'Confirm this change?',
        message:
            'A member sees every complaint filed during their term, so check that this e-mail address is theirs.',
        submitLabel: 'Confirm change',
        successMessage: 'Change confirmed',
        tone: 'good',
    },
    decline: {
        verb: 'decline',
        title: 'Decline this change?',
        message: 'The roster stays as it is. All members are told.',
        submitLabel: 'Decline change',
        successMessage: 'Change declined',
        tone: 'bad',
    },
    withdraw: {
        verb: 'decline',
        title: 'Withdraw this change?',
        message: 'The roster stays as it is. All members are told.',
        submitLabel: 'Withdraw change',
        successMessage: 'Change withdrawn',
        tone: 'bad',
    },
    refer: {
        verb: 'refer',
        title: 'Refer this to a leader?',
        message:
            'The presiding member is a party to one of your cases, so a leader can decide in her place. Mohar doesn’t tell the leader why.',
        submitLabel: 'Refer change',
        successMessage: 'Referred to a leader',
    },
};

function SeatFacts({ seat }) {
    return (
        <FactGrid>
            <Fact label="Seat" value={COMMITTEE_ROLE_LABELS[seat.roleInCommittee]} />
            <Fact label="Term ends" value={formatFullDate(seat.termEnd)} />
        </FactGrid>
    );
}

function describeChange(seat) {
    return seat.status === 'proposed' ? 'To be appointed' : 'To be removed';
}

/** `action` is a key of SEAT_ACTIONS. */
export function SeatDialog({ seat, action, onClose }) {
    const { verb, ...dialog } = SEAT_ACTIONS[action];
    return (
        <DecisionDialog
            {...dialog}
            isSubmitDisabled={useIsOffline()}
            onConfirm={() => sendSeatVerb(seat, verb)}
            onClose={onClose}
        >
            <Card isSunken>
                <Identity
                    personName={seat.name}
                    title={seat.name}
                    subtitle={describeChange(seat)}
                />
                <Fact label="Signs in as" value={seat.email} />
                <SeatFacts seat={seat} />
            </Card>
        </DecisionDialog>
    );
}

export function PendingChangeCard({ seat }) {
    const [action, setAction] = useState(null);
    const isOffline = useIsOffline();
    const canWithdraw = useCurrentUser().role === 'hr' && !seat.canConfirm;
    const buttons = [
        seat.canConfirm && { name: 'confirm', label: 'Confirm', icon: 'check', tone: 'good' },
        seat.canConfirm && {
            name: 'decline',
            label: 'Decline',
            icon: 'times',
            tone: 'bad',
            variant: 'tinted',
        },
        canWithdraw && {
            name: 'withdraw',
            label: 'Withdraw',
            tone: 'neutral',
            variant: 'outlined',
        },
        seat.canRefer && { name: 'refer', label: 'Refer to a leader', variant: 'tinted' },
    ].filter(Boolean);
    return (
        <Card>
            <Identity
                personName={seat.name}
                title={seat.name}
                subtitle={describeChange(seat)}
                trailing={<Badge label="Unconfirmed" tone="waiting" icon="hourglass-half" />}
            />
            <SeatFacts seat={seat} />
            {seat.canConfirm ? null : (
                <Text variant="caption" color="muted">
                    The presiding member confirms this, or a leader in her place.
                </Text>
            )}
            {buttons.length > 0 ? (
                <ButtonRow>
                    {buttons.map(({ name, ...button }) => (
                        <Button
                            key={name}
                            {...button}
                            isCompact
                            disabled={isOffline}
                            onPress={() => setAction(name)}
                        />
                    ))}
                </ButtonRow>
            ) : null}
            {action ? (
                <SeatDialog seat={seat} action={action} onClose={() => setAction(null)} />
            ) : null}
        </Card>
    );
}
