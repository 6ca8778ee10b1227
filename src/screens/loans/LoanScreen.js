import { toCompanyDate } from '@mohar/core/dates.js';
import { formatCount, formatFullDate, formatRupees } from '@mohar/core/format.js';
import { QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import {
    Badge,
    Card,
    Divider,
    Fact,
    FactGrid,
    KeyFigure,
    Notice,
    ProgressBar,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryLoan } from '../../services/loans.service.js';
import { describeRate, LOAN_BADGES } from './loan-labels.js';
import { hasLoanActions, LoanActions } from './LoanActions.js';
import { LoanRepayments, LoanSchedule } from './LoanSchedule.js';

function LoanSummary({ loan }) {
    const { principal, outstanding, status } = loan;
    const isPaidOut = status === 'active' || status === 'closed';
    const emi = loan.emi ?? loan.schedule[0]?.amount;
    return (
        <Card>
            <KeyFigure
                label={isPaidOut ? `Outstanding, of ${formatRupees(principal)}` : 'Amount'}
                value={formatRupees(isPaidOut ? outstanding : principal)}
                aside={<Badge {...LOAN_BADGES[status]} />}
            />
            {isPaidOut ? (
                <ProgressBar value={principal - outstanding} total={principal} tone="cyan" />
            ) : (
                <Divider />
            )}
            <FactGrid columnCount={3}>
                {emi ? <Fact label="EMI" value={formatRupees(emi)} /> : null}
                <Fact label="Over" value={formatCount(loan.tenureMonths, 'month')} />
                <Fact label="Rate" value={describeRate(loan.ratePct)} />
                <Fact label="Added" value={formatFullDate(toCompanyDate(loan.createdAt))} />
                {loan.decidedByName ? <Fact label="Decided by" value={loan.decidedByName} /> : null}
                {loan.disbursedOn ? (
                    <Fact label="Paid out" value={formatFullDate(loan.disbursedOn)} />
                ) : null}
            </FactGrid>
            {loan.purpose ? <Fact label="Purpose" value={loan.purpose} /> : null}
            {loan.reason ? <Notice tone="bad" title="Reason" message={loan.reason} /> : null}
        </Card>
    );
}

export function LoanScreen({ navigation, route }) {
    const { id } = route.params;
    const query = useServerData(queryLoan(id));
    const loan = query.data;
    return (
        <Screen
            title={loan?.employeeName ?? 'Loan'}
            subtitle={loan ? `Loan · ${loan.employeeCode} · ${loan.departmentName}` : undefined}
            action={{
                icon: 'history',
                label: 'History',
                onPress: () => navigation.navigate('AuditLog', { entityId: id }),
            }}
            footer={loan && hasLoanActions(loan) ? <LoanActions loan={loan} /> : null}
        >
            <QueryView query={query}>
                {({ schedule, repayments }) => (
                    <ScrollBody>
                        <LoanSummary loan={loan} />
                        {schedule.length > 0 ? <LoanSchedule loan={loan} /> : null}
                        {repayments.length > 0 ? <LoanRepayments repayments={repayments} /> : null}
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}
