import { PagedList, Screen } from '../../components/common/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryOwnActions } from '../../services/incidents.service.js';
import { ActionRow } from './ActionRow.js';

export function OwnActionsScreen({ navigation }) {
    const list = usePagedList(queryOwnActions());
    const openIncident = (id) => navigation.navigate('Incident', { id });
    return (
        <Screen title="Your corrective actions">
            <PagedList
                list={list}
                empty={{
                    icon: 'check',
                    tone: 'good',
                    title: 'Nothing left to do',
                    message: 'Actions given to you after an incident appear here.',
                }}
                renderRow={(action) => (
                    <ActionRow
                        action={action}
                        detail={action.incidentTitle}
                        canEdit
                        onPress={
                            action.incidentId ? () => openIncident(action.incidentId) : undefined
                        }
                    />
                )}
            />
        </Screen>
    );
}
