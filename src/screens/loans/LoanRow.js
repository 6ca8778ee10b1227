import { formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { ProgressBar, Row, RowValue } from '../../components/ui/index.js';
import { describeTerms, LOAN_BADGES } from './loan-labels.js';

/** `identity` is the Row's title, and its tile or initials. */
export function LoanRow({ loan, ...identity }) {
    const navigation = useNavigation();
    const row = { ...identity, onPress: () => navigation.navigate('Loan', { id: loan.id }) };
    if (loan.status !== 'active') {
        const { label } = LOAN_BADGES[loan.status];
        return (
            <Row
                {...row}
                subtitle={describeTerms(loan)}
                trailing={<RowValue value={formatRupees(loan.principal)} note={label} />}
            />
        );
    }
    return (
        <Row
            {...row}
            subtitle={`EMI ${formatRupees(loan.emi)} · ${loan.paidEmiCount} paid`}
            trailing={
                <RowValue
                    value={formatRupees(loan.outstanding)}
                    note={`left of ${formatRupees(loan.principal)}`}
                />
            }
        >
            <ProgressBar
                value={loan.principal - loan.outstanding}
                total={loan.principal}
                tone="cyan"
                height={4}
            />
        </Row>
    );
}
