import { formatCount, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import {
    Badge,
    Card,
    Fact,
    FactGrid,
    Identity,
    Stack,
    Touchable,
} from '../../components/ui/index.js';
import { describeRate, LOAN_BADGES } from './loan-labels.js';
import { LoanActions } from './LoanActions.js';

export function LoanRequestCard({ loan }) {
    const navigation = useNavigation();
    return (
        <Card>
            <Touchable onPress={() => navigation.navigate('Loan', { id: loan.id })}>
                <Stack>
                    <Identity
                        personName={loan.employeeName}
                        title={loan.employeeName}
                        subtitle={`${loan.purpose ?? 'Loan'} · ${loan.departmentName}`}
                        trailing={<Badge {...LOAN_BADGES.requested} />}
                    />
                    <FactGrid columnCount={3}>
                        <Fact label="Amount" value={formatRupees(loan.principal)} />
                        <Fact label="Over" value={formatCount(loan.tenureMonths, 'month')} />
                        <Fact label="Rate" value={describeRate(loan.ratePct)} />
                    </FactGrid>
                </Stack>
            </Touchable>
            <LoanActions loan={loan} />
        </Card>
    );
}
