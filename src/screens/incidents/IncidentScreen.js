import { formatInstant } from '@mohar/core/format.js';
import { SEVERITY_LABELS } from '@mohar/core/incidents.js';
import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import {
    DialogButtons,
    LinkRow,
    QueryView,
    Screen,
    ScrollBody,
} from '../../components/common/index.js';
import {
    Badge,
    Card,
    Divider,
    Fact,
    FactGrid,
    Inline,
    RowCard,
    Text,
    Timeline,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryIncident, queryRcas } from '../../services/incidents.service.js';
import { useCurrentUser } from '../../state/session.js';
import { IncidentStatusBadge, SEVERITY_APPEARANCES, STATUS_APPEARANCES } from './IncidentBadges.js';
import { NoteDialog, StatusButtons } from './IncidentDialogs.js';
import { PhotosCard } from './PhotosCard.js';
import { RcaCards } from './RcaCards.js';

const EVENT_APPEARANCES = {
    ...STATUS_APPEARANCES,
    owner: { icon: 'user', tone: 'info' },
    severity: { icon: 'exclamation', tone: 'bad' },
    note: { icon: 'comment', tone: 'neutral' },
    photo: { icon: 'camera', tone: 'neutral' },
};

const NOTE_ACTION = {
    label: 'Add a note',
    icon: 'comment',
    variant: 'tinted',
    isCompact: true,
    Dialog: NoteDialog,
};

function SummaryCard({ incident }) {
    const {
        title,
        description,
        severity,
        status,
        occurredAt,
        location,
        departmentName,
        ownerName,
    } = incident;
    return (
        <Card>
            <Inline wrap>
                <IncidentStatusBadge status={status} />
                <Badge
                    label={`${SEVERITY_LABELS[severity]} severity`}
                    {...SEVERITY_APPEARANCES[severity]}
                />
            </Inline>
            <Text role="heading" variant="header">
                {title}
            </Text>
            {description ? <Text>{description}</Text> : null}
            <Divider />
            <FactGrid>
                <Fact label="When" value={formatInstant(occurredAt)} />
                <Fact label="Where" value={location} />
                <Fact label="Department" value={departmentName ?? 'Company-wide'} />
                <Fact label="Owner" value={ownerName} emptyText="No owner yet" />
            </FactGrid>
        </Card>
    );
}

function PeopleCard({ people }) {
    return (
        <RowCard title="People involved">
            {people.map(({ id, name, code, designation }) => (
                <LinkRow
                    key={id}
                    link={{
                        personName: name,
                        title: name,
                        subtitle: [code, designation].filter(Boolean).join(' · '),
                        screen: 'Employee',
                        params: { id },
                    }}
                />
            ))}
        </RowCard>
    );
}

function toTimelineEvent({ kind, title, note, userName, at }) {
    return {
        ...EVENT_APPEARANCES[kind],
        title,
        note,
        subtitle: `${userName} · ${formatInstant(at)}`,
    };
}

export function IncidentScreen({ navigation, route }) {
    const { id } = route.params;
    const query = useServerData(queryIncident(id));
    const rcas = useServerData(queryRcas({ incidentId: id }));
    const canEdit = HR_AND_MANAGERS.includes(useCurrentUser().role) && Boolean(query.data);
    const editAction = {
        icon: 'pen',
        label: 'Edit incident',
        onPress: () => navigation.navigate('IncidentForm', { id }),
    };
    return (
        <Screen
            title="Incident"
            action={canEdit ? editAction : undefined}
            footer={canEdit ? <StatusButtons incident={query.data} /> : null}
        >
            <QueryView query={query}>
                {(incident) => (
                    <ScrollBody>
                        <SummaryCard incident={incident} />
                        {incident.people.length > 0 ? (
                            <PeopleCard people={incident.people} />
                        ) : null}
                        {canEdit || incident.photos.length > 0 ? (
                            <PhotosCard incident={incident} canEdit={canEdit} />
                        ) : null}
                        <RcaCards query={rcas} incidentId={id} canEdit={canEdit} />
                        <Card title="Timeline">
                            <Timeline events={incident.events.map(toTimelineEvent)} />
                            {canEdit ? (
                                <DialogButtons actions={[NOTE_ACTION]} incident={incident} />
                            ) : null}
                        </Card>
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}
