import { formatCount } from '@mohar/core/format.js';
import { useState } from 'react';
import { FilterSheet, Screen, useFilters } from '../../components/common/index.js';
import { RecordSelect, SwitchRow } from '../../components/form/index.js';
import { Button, ButtonRow, Tabs } from '../../components/ui/index.js';
import { usePagedList, usePollingOptions } from '../../hooks/useServerData.js';
import { queryDepartments } from '../../services/company.service.js';
import { queryLeaveInbox } from '../../services/leave.service.js';
import { useCurrentUser } from '../../state/session.js';
import { BalancesTab } from './BalancesTab.js';
import { CalendarTab } from './CalendarTab.js';
import { HistoryTab } from './HistoryTab.js';
import { InboxTab } from './InboxTab.js';
import { useBulkApproval } from './useBulkApproval.js';

function LeaveFilterSheet({ filters, onClose }) {
    const isManager = useCurrentUser().role === 'manager';
    const department = filters.bindFilter('department');
    return (
        <FilterSheet submitLabel="Show leave" filters={filters} onClose={onClose}>
            {isManager ? null : (
                <RecordSelect
                    kind="department"
                    label="Department"
                    placeholder="All departments"
                    isOptional
                    value={department.value?.id}
                    onChange={(_id, record) => department.onChange(record)}
                />
            )}
            <SwitchRow
                label="Include requests that others decide"
                hint="Pending normally lists only what waits for you."
                {...filters.bindFilter('includesOthers')}
            />
        </FilterSheet>
    );
}

function BulkApprovalButtons({ bulk }) {
    return (
        <ButtonRow>
            <Button label="Cancel" variant="outlined" tone="neutral" onPress={bulk.stopSelecting} />
            <Button
                label={`Approve ${formatCount(bulk.selectedCount, 'request')}`}
                tone="good"
                disabled={bulk.selectedCount === 0}
                onPress={bulk.approveSelected}
            />
        </ButtonRow>
    );
}

function useScopeName(departmentName = 'All departments') {
    const isManager = useCurrentUser().role === 'manager';
    // A manager's list holds only their own department.
    const departments = usePagedList(queryDepartments(), { enabled: isManager });
    return isManager ? (departments.items[0]?.name ?? 'Your department') : departmentName;
}

export function LeaveScreen({ navigation, route }) {
    const user = useCurrentUser();
    const tab = route.params?.tab ?? 'pending';
    const filters = useFilters();
    const { department, includesOthers } = filters.values;
    const departmentId = department?.id;
    const [isFiltering, setIsFiltering] = useState(false);
    const inbox = usePagedList(
        queryLeaveInbox({ departmentId, includesOthers }),
        usePollingOptions(),
    );
    const bulk = useBulkApproval(inbox.items);
    const scopeName = useScopeName(department?.name);
    const isSelecting = tab === 'pending' && bulk.isSelecting;
    const tabs = [
        { value: 'pending', label: 'Pending', count: inbox.data?.totalCount },
        { value: 'calendar', label: 'Calendar' },
        { value: 'history', label: 'History' },
        { value: 'balances', label: 'Balances' },
    ];
    const showAllAction = {
        label: 'Show requests that others decide',
        variant: 'tinted',
        onPress: () => filters.bindFilter('includesOthers').onChange(true),
    };
    const addAction = {
        label: 'Enter leave',
        onPress: () => navigation.navigate('LeaveRequestForm'),
    };
    return (
        <Screen
            title="Leave"
            subtitle={scopeName}
            action={{ icon: 'sliders-h', label: 'Filters', onPress: () => setIsFiltering(true) }}
            toolbar={
                <Tabs
                    tabs={tabs}
                    value={tab}
                    onChange={(value) => navigation.setParams({ tab: value })}
                />
            }
            addAction={user.role === 'hr' && !isSelecting ? addAction : undefined}
            footer={isSelecting ? <BulkApprovalButtons bulk={bulk} /> : null}
        >
            {tab === 'pending' ? (
                <InboxTab
                    inbox={inbox}
                    bulk={bulk}
                    emptyAction={user.role === 'hr' || includesOthers ? undefined : showAllAction}
                />
            ) : null}
            {tab === 'calendar' ? <CalendarTab departmentId={departmentId} /> : null}
            {tab === 'history' ? <HistoryTab departmentId={departmentId} /> : null}
            {tab === 'balances' ? <BalancesTab departmentId={departmentId} /> : null}
            {isFiltering ? (
                <LeaveFilterSheet filters={filters} onClose={() => setIsFiltering(false)} />
            ) : null}
        </Screen>
    );
}
