import { formatFullDate, formatRupees, formatSignedRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LinkRow, PagedList } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Badge, Button, Card, RowCard, Text } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { deleteSalary, querySalaries } from '../../services/employees.service.js';
import { useCurrentUser } from '../../state/session.js';
import { SalaryRows } from './SalaryRows.js';

const PAY_LINKS = [
    {
        icon: 'percent',
        tone: 'payroll',
        title: 'Income tax',
        subtitle: 'Regime, declarations and the year’s TDS',
        screen: 'TaxYear',
    },
    {
        icon: 'gift',
        tone: 'payroll',
        title: 'Earnings and deductions',
        subtitle: 'Bonuses, allowances and recoveries',
        screen: 'PayItems',
    },
];

function SalaryCard({ salary, badge, onDelete }) {
    const change = salary.grossChange
        ? `gross ${formatSignedRupees(salary.grossChange)} a month`
        : null;
    return (
        <Card title={`From ${formatFullDate(salary.effectiveFrom)}`} aside={badge} gap={6}>
            <SalaryRows salary={salary} />
            <Text variant="caption" color="muted">
                {[`CTC ${formatRupees(salary.ctcAnnual)} a year`, change]
                    .filter(Boolean)
                    .join(' · ')}
            </Text>
            {onDelete ? (
                <Button
                    label="Delete this revision"
                    variant="text"
                    tone="bad"
                    isCompact
                    onPress={onDelete}
                />
            ) : null}
        </Card>
    );
}

export function SalaryTab({ employee }) {
    const navigation = useNavigation();
    const today = useToday();
    const isHr = useCurrentUser().role === 'hr';
    const list = usePagedList(querySalaries(employee.id));
    const [salaryToDelete, setSalaryToDelete] = useState(null);
    const params = { employeeId: employee.id };
    const currentSalary = list.items.find(({ effectiveFrom }) => effectiveFrom <= today);

    function renderBadge(salary) {
        if (salary.effectiveFrom > today) {
            return <Badge label="Upcoming" icon="clock" tone="info" />;
        }
        const isInForce =
            salary === currentSalary && !(employee.lastDay && employee.lastDay < today);
        return isInForce ? <Badge label="Current" icon="check" tone="good" /> : null;
    }

    return (
        <>
            <PagedList
                list={list}
                layout="cards"
                header={
                    <>
                        <RowCard>
                            {PAY_LINKS.map((link) => (
                                <LinkRow key={link.screen} link={{ ...link, params }} />
                            ))}
                        </RowCard>
                        {isHr ? (
                            <Button
                                label="Revise salary"
                                icon="pen"
                                variant="tinted"
                                onPress={() => navigation.navigate('SalaryForm', params)}
                            />
                        ) : null}
                    </>
                }
                empty={{ icon: 'rupee-sign', title: 'No salary yet' }}
                renderRow={(salary) => (
                    <SalaryCard
                        salary={salary}
                        badge={renderBadge(salary)}
                        onDelete={
                            isHr && salary.isDeletable ? () => setSalaryToDelete(salary) : undefined
                        }
                    />
                )}
            />
            {salaryToDelete ? (
                <DecisionDialog
                    title="Delete this revision?"
                    message={`The salary before ${formatFullDate(salaryToDelete.effectiveFrom)} carries on in its place.`}
                    submitLabel="Delete revision"
                    tone="bad"
                    successMessage="Revision deleted"
                    onConfirm={() => deleteSalary(salaryToDelete)}
                    onClose={() => setSalaryToDelete(null)}
                />
            ) : null}
        </>
    );
}
