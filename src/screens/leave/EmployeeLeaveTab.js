import { toYear } from '@mohar/core/dates.js';
import { useNavigation } from '@react-navigation/native';
import { PagedList } from '../../components/common/index.js';
import { Button, Card } from '../../components/ui/index.js';
import { usePagedList, useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryEmployeeBalances, queryLeaveRequests } from '../../services/leave.service.js';
import { useCurrentUser } from '../../state/session.js';
import { BalanceTiles } from './BalanceTiles.js';
import { RequestRow } from './RequestRow.js';

export function EmployeeLeaveTab({ employee }) {
    const navigation = useNavigation();
    const canEnter = useCurrentUser().role === 'hr' && employee.status !== 'draft';
    const year = toYear(useToday());
    const balances = useServerData(queryEmployeeBalances(employee.id));
    const list = usePagedList(queryLeaveRequests({ employeeId: employee.id }));
    const header = balances.data ? (
        <Card title="Days left" aside={String(year)}>
            <BalanceTiles balances={balances.data.items} />
            {canEnter ? (
                <Button
                    label="Enter leave"
                    icon="plus"
                    variant="tinted"
                    isCompact
                    onPress={() =>
                        navigation.navigate('LeaveRequestForm', { employeeId: employee.id })
                    }
                />
            ) : null}
        </Card>
    ) : null;
    return (
        <PagedList
            list={list}
            header={header}
            empty={{
                icon: 'umbrella-beach',
                tone: 'leave',
                title: 'No leave yet',
                message: 'Their requests appear here.',
            }}
            renderRow={(request) => <RequestRow request={request} isOnEmployeePage />}
        />
    );
}
