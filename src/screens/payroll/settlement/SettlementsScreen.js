import { formatFullDate, formatRupees } from '@mohar/core/format.js';
import { SETTLEMENT_STATUS_LABELS } from '@mohar/core/payroll/labels.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../../components/common/index.js';
import { RecordPickerSheet } from '../../../components/form/index.js';
import { Row, RowValue } from '../../../components/ui/index.js';
import { usePagedList } from '../../../hooks/useServerData.js';
import { querySettlements } from '../../../services/settlements.service.js';
import { useCurrentUser } from '../../../state/session.js';

export function SettlementsScreen({ navigation }) {
    const isHr = useCurrentUser().role === 'hr';
    const [isPicking, setIsPicking] = useState(false);
    const list = usePagedList(querySettlements());
    const openSettlement = (employeeId) => navigation.navigate('Settlement', { employeeId });
    const addAction = isHr
        ? { label: 'Settle with a leaver', onPress: () => setIsPicking(true) }
        : undefined;
    return (
        <Screen title="Final settlements" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                empty={{
                    icon: 'door-open',
                    tone: 'people',
                    title: 'No settlements yet',
                    message:
                        'Once an exit is recorded, HR settles the last pay, leave and gratuity here.',
                    action: addAction,
                }}
                renderRow={({
                    employeeId,
                    employeeName,
                    lastDay,
                    net,
                    status,
                    isWaitingForActor,
                }) => (
                    <Row
                        personName={employeeName}
                        title={employeeName}
                        subtitle={
                            isWaitingForActor
                                ? 'Waiting for you'
                                : `Last day ${formatFullDate(lastDay)}`
                        }
                        subtitleColor={isWaitingForActor ? 'waiting' : 'muted'}
                        trailing={
                            <RowValue
                                value={formatRupees(net)}
                                note={SETTLEMENT_STATUS_LABELS[status]}
                            />
                        }
                        onPress={() => openSettlement(employeeId)}
                    />
                )}
            />
            {isPicking ? (
                <RecordPickerSheet
                    kind="employee"
                    title="People with a recorded exit"
                    filters={{ status: 'exited' }}
                    onSelect={({ id }) => openSettlement(id)}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </Screen>
    );
}
