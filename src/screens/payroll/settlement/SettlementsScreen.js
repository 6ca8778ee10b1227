import { formatFullDate, formatRupees } from '@mohar/core/format.js';
import { SETTLEMENT_STATUS_LABELS } from '@mohar/core/payroll/labels.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedList, Screen } from '../../../components/common/index.js';
import { RecordPickerSheet } from '../../../components/form/index.js';
import { Row, RowValue } from '../../../components/ui/index.js';
import { usePagedList } from '../../../hooks/useServerData.js';
import { querySettlements } from '../../../services/settlements.service.js';
import { useCurrentUser } from '../../../state/session.js';
import { getAmountDue } from './amount-due.js';

function describeSettlement(settlement) {
    const amountDue = getAmountDue(settlement);
    if (settlement.isWaitingForActor) {
        return { subtitle: 'Waiting for you', subtitleColor: 'waiting' };
    }
    return amountDue > 0
        ? { subtitle: `Owes ${formatRupees(amountDue)}`, subtitleColor: 'bad' }
        : { subtitle: `Last day ${formatFullDate(settlement.lastDay)}` };
}

function SettlementRow({ settlement }) {
    const navigation = useNavigation();
    const { employeeId, employeeName, joinDate, net, status } = settlement;
    return (
        <Row
            personName={employeeName}
            title={employeeName}
            {...describeSettlement(settlement)}
            trailing={
                <RowValue value={formatRupees(net)} note={SETTLEMENT_STATUS_LABELS[status]} />
            }
            onPress={() => navigation.navigate('Settlement', { employeeId, joinDate })}
        />
    );
}

export function SettlementsScreen({ navigation }) {
    const isHr = useCurrentUser().role === 'hr';
    const [isPicking, setIsPicking] = useState(false);
    const list = usePagedList(querySettlements());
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
                renderRow={(settlement) => <SettlementRow settlement={settlement} />}
            />
            {isPicking ? (
                <RecordPickerSheet
                    kind="employee"
                    title="People with a recorded exit"
                    filters={{ status: 'exited' }}
                    onSelect={({ id }) => navigation.navigate('Settlement', { employeeId: id })}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </Screen>
    );
}
