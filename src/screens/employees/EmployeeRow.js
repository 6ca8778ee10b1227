import { getDatedStatus } from '@mohar/core/employees.js';
import { useNavigation } from '@react-navigation/native';
import { Badge, Row } from '../../components/ui/index.js';

const STATUS_BADGES = {
    draft: { label: 'Draft', icon: 'pen', tone: 'waiting' },
    active: { label: 'Active', icon: 'check', tone: 'good' },
    leaving: { label: 'Leaving', icon: 'hourglass-half', tone: 'waiting' },
    left: { label: 'Exited', icon: 'sign-out-alt', tone: 'neutral' },
};

export function EmployeeStatusBadge({ employee, today }) {
    return <Badge {...STATUS_BADGES[getDatedStatus(employee, today)]} />;
}

export function EmployeeRow({ employee, today }) {
    const navigation = useNavigation();
    const { id, name, code, designation, departmentName, status } = employee;
    return (
        <Row
            personName={name}
            title={name}
            subtitle={[code, designation, departmentName].filter(Boolean).join(' · ')}
            trailing={
                status === 'active' ? null : (
                    <EmployeeStatusBadge employee={employee} today={today} />
                )
            }
            onPress={() => navigation.navigate('Employee', { id })}
        />
    );
}
