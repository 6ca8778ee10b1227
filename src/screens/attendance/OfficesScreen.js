import { hasPoint } from '@mohar/core/geography.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryOffices } from '../../services/company.service.js';
import { useCurrentUser } from '../../state/session.js';
import { formatDistance } from './day-labels.js';

function describeOffice(office) {
    const geofence = hasPoint(office) ? formatDistance(office.geofenceRadiusMetres) : 'no geofence';
    return `${STATE_NAMES[office.state]} · late after ${office.lateAfter} · ${geofence}`;
}

export function OfficesScreen({ navigation }) {
    const canEdit = useCurrentUser().role === 'hr';
    const list = usePagedList(queryOffices());
    const openForm = (id) => navigation.navigate('OfficeForm', { id });
    const addAction = canEdit ? { label: 'Add an office', onPress: openForm } : undefined;
    return (
        <Screen title="Offices" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                empty={{
                    icon: 'building',
                    tone: 'brand',
                    title: 'No offices yet',
                    message: 'An office sets its people’s late time, geofence and work week.',
                    action: addAction,
                }}
                renderRow={(office) => (
                    <Row
                        icon="building"
                        title={office.name}
                        subtitle={describeOffice(office)}
                        onPress={canEdit ? () => openForm(office.id) : undefined}
                    />
                )}
            />
        </Screen>
    );
}
