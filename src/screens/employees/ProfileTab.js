import { formatFullDate, formatRupees } from '@mohar/core/format.js';
import { EXIT_KIND_LABELS, GENDER_LABELS } from '@mohar/core/schemas/employees.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { ScrollBody } from '../../components/common/index.js';
import { Card, Fact, FactGrid, Notice, Skeleton } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { activateEmployee } from '../../services/employees.service.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';
import { EmploymentActions } from './EmploymentActions.js';
import { IdentifiersCard } from './IdentifiersCard.js';
import { SalaryRows } from './SalaryRows.js';

function DraftNotice({ employee, canActivate }) {
    const activation = useServerAction(() => activateEmployee(employee), {
        successMessage: `${employee.name} is now active`,
    });
    const action = { label: 'Make active', isBusy: activation.isBusy, onPress: activation.run };
    return (
        <Notice
            tone="waiting"
            icon="pen"
            title="This is a draft"
            message="A draft is left out of payroll, leave and the employee app."
            action={canActivate ? action : undefined}
        />
    );
}

function ExitNotice({ employee, canSeePay }) {
    const navigation = useNavigation();
    const action = {
        label: 'Final settlement',
        onPress: () => navigation.navigate('Settlement', { employeeId: employee.id }),
    };
    return (
        <Notice
            icon="sign-out-alt"
            title={`Last day ${formatFullDate(employee.lastDay)}`}
            message={[EXIT_KIND_LABELS[employee.exitKind], employee.exitReason]
                .filter(Boolean)
                .join(' · ')}
            action={canSeePay ? action : undefined}
        />
    );
}

function PersonalCard({ employee, canSeePrivateFacts }) {
    const { name, email, phone, gender, birthDate, officeName } = employee;
    return (
        <Card title="Personal">
            <Fact label="Full name" value={name} />
            <Fact label="E-mail" value={email} />
            <FactGrid>
                <Fact label="Phone" value={phone} />
                <Fact label="Office" value={officeName} />
                {canSeePrivateFacts ? <Fact label="Gender" value={GENDER_LABELS[gender]} /> : null}
                {canSeePrivateFacts ? (
                    <Fact
                        label="Date of birth"
                        value={birthDate ? formatFullDate(birthDate) : null}
                    />
                ) : null}
            </FactGrid>
            {employee.pastEmployments?.map(({ joinDate, lastDay, exitKind }) => (
                <Fact
                    key={joinDate}
                    label={`Earlier with us · ${EXIT_KIND_LABELS[exitKind]}`}
                    value={`${formatFullDate(joinDate)} – ${formatFullDate(lastDay)}`}
                />
            ))}
        </Card>
    );
}

function PayCards({ employee }) {
    const isOffline = useIsOffline();
    const isLoading = useIsFetching() > 0;
    if (employee.isPartial) {
        return isOffline || !isLoading ? (
            <Notice
                icon="lock"
                title="Pay, bank and ID details need a connection"
                message="They are never stored on this phone."
            />
        ) : (
            <Skeleton />
        );
    }
    return (
        <>
            <IdentifiersCard key={employee.version} employee={employee} />
            <Card
                title="Monthly salary"
                aside={`CTC ${formatRupees(employee.ctcAnnual)} a year`}
                gap={6}
            >
                <SalaryRows salary={employee} />
            </Card>
        </>
    );
}

export function ProfileTab({ employee }) {
    const { role } = useCurrentUser();
    const isHr = role === 'hr';
    const canSeePay = role !== 'manager';
    const canSeePrivateFacts = canSeePay && !employee.isPartial;
    return (
        <ScrollBody>
            {employee.status === 'draft' ? (
                <DraftNotice employee={employee} canActivate={isHr} />
            ) : null}
            {employee.status === 'exited' ? (
                <ExitNotice employee={employee} canSeePay={canSeePay} />
            ) : null}
            <Card>
                <FactGrid>
                    <Fact label="Department" value={employee.departmentName} />
                    <Fact label="Reports to" value={employee.managerName} emptyText="No one" />
                    <Fact label="Joined" value={formatFullDate(employee.joinDate)} />
                    <Fact label="Work state" value={STATE_NAMES[employee.state]} />
                </FactGrid>
            </Card>
            {canSeePay ? <PayCards employee={employee} /> : null}
            <PersonalCard employee={employee} canSeePrivateFacts={canSeePrivateFacts} />
            {isHr ? <EmploymentActions employee={employee} /> : null}
        </ScrollBody>
    );
}
