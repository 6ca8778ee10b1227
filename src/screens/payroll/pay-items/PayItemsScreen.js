import { formatMonth, formatSignedRupees } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../../components/common/index.js';
import { Row, RowValue } from '../../../components/ui/index.js';
import { usePagedList } from '../../../hooks/useServerData.js';
import { queryPayItems } from '../../../services/payroll.service.js';
import { useIsOffline } from '../../../state/connection.js';
import { useCurrentUser } from '../../../state/session.js';
import { DeletePayItemDialog, EndPayItemDialog } from './PayItemDialogs.js';

const KIND_TILES = {
    earning: { icon: 'plus', tone: 'good' },
    deduction: { icon: 'minus', tone: 'bad' },
};

function describeMonths({ isRecurring, firstMonth, lastMonth }) {
    if (!isRecurring) {
        return formatMonth(firstMonth);
    }
    return lastMonth
        ? `${formatMonth(firstMonth)} to ${formatMonth(lastMonth)}`
        : `From ${formatMonth(firstMonth)}`;
}

function PayItemRow({ item, showsEmployee, ...row }) {
    const { kind, amount, reason, employeeName, isRecurring } = item;
    const identity = showsEmployee
        ? { personName: employeeName, title: employeeName, subtitle: reason }
        : { ...KIND_TILES[kind], title: reason, subtitle: describeMonths(item) };
    const value = formatSignedRupees(kind === 'earning' ? amount : -amount);
    return (
        <Row
            {...identity}
            {...row}
            trailing={<RowValue value={value} note={isRecurring ? 'Each month' : 'Once'} />}
        />
    );
}

/** Lists the items of `route.params.employeeId`, or everyone's in `route.params.month`. */
export function PayItemsScreen({ navigation, route }) {
    const { employeeId, month } = route.params;
    const isHr = useCurrentUser().role === 'hr';
    const isOffline = useIsOffline();
    const [selectedId, setSelectedId] = useState(null);
    const list = usePagedList(queryPayItems({ employeeId, month }));
    const selectedItem = list.items.find(({ id }) => id === selectedId);
    const ItemDialog = selectedItem?.canDelete ? DeletePayItemDialog : EndPayItemDialog;
    const addAction = isHr
        ? {
              label: 'Add an item',
              onPress: () => navigation.navigate('PayItemForm', { employeeId, month }),
          }
        : undefined;
    return (
        <Screen
            title="Earnings and deductions"
            subtitle={month ? formatMonth(month) : list.items[0]?.employeeName}
            addAction={list.items.length > 0 ? addAction : undefined}
        >
            <PagedList
                list={list}
                empty={{
                    icon: 'gift',
                    tone: 'payroll',
                    title: 'Nothing besides salary',
                    message: 'Bonuses, allowances and recoveries go here, once or every month.',
                    action: addAction,
                }}
                renderRow={(item) => (
                    <PayItemRow
                        item={item}
                        showsEmployee={!employeeId}
                        disabled={isOffline}
                        onPress={
                            isHr && (item.canDelete || item.canEnd)
                                ? () => setSelectedId(item.id)
                                : undefined
                        }
                    />
                )}
            />
            {selectedItem ? (
                <ItemDialog item={selectedItem} onClose={() => setSelectedId(null)} />
            ) : null}
        </Screen>
    );
}
