import { useNavigation } from '@react-navigation/native';
import { QueryStatus } from '../../components/common/index.js';
import { Button, Card, RowCard, Text, Timeline } from '../../components/ui/index.js';
import { ActionRow } from './ActionRow.js';

function toTimelineEvent(cause, index, causes) {
    return index === causes.length - 1
        ? { title: cause, subtitle: 'Root cause', icon: 'bullseye', tone: 'teal', isCurrent: true }
        : { title: cause, icon: 'arrow-down', tone: 'teal' };
}

function ActionsCard({ actions, canEdit }) {
    const doneCount = actions.filter((action) => action.done).length;
    return (
        <RowCard title="Corrective actions" aside={`${doneCount} of ${actions.length} done`}>
            {actions.map((action) => (
                <ActionRow
                    key={action.id}
                    action={action}
                    detail={action.ownerName}
                    canEdit={canEdit}
                />
            ))}
        </RowCard>
    );
}

/** `query` lists the incident's analysis, if it has one. */
export function RcaCards({ query, incidentId, canEdit }) {
    const navigation = useNavigation();
    if (!query.data) {
        return <QueryStatus query={query} />;
    }
    const [rca] = query.data.items;
    return (
        <>
            <Card title="Root-cause analysis">
                {rca ? (
                    <Timeline events={rca.causes.map(toTimelineEvent)} />
                ) : (
                    <Text color="muted">No one has worked out yet why this happened.</Text>
                )}
                {canEdit ? (
                    <Button
                        label={rca ? 'Edit analysis' : 'Start analysis'}
                        icon="project-diagram"
                        variant="tinted"
                        isCompact
                        onPress={() => navigation.navigate('RcaForm', { id: rca?.id, incidentId })}
                    />
                ) : null}
            </Card>
            {rca?.actions.length > 0 ? (
                <ActionsCard actions={rca.actions} canEdit={canEdit} />
            ) : null}
        </>
    );
}
