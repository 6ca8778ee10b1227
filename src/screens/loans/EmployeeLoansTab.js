import { useNavigation } from '@react-navigation/native';
import { PagedList } from '../../components/common/index.js';
import { Button } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryLoans } from '../../services/loans.service.js';
import { useCurrentUser } from '../../state/session.js';
import { LOAN_TILE } from './loan-labels.js';
import { LoanRow } from './LoanRow.js';

export function EmployeeLoansTab({ employee }) {
    const navigation = useNavigation();
    const canAdd = useCurrentUser().role === 'hr' && employee.status === 'active';
    const list = usePagedList(queryLoans({ employeeId: employee.id }));
    const addButton = (
        <Button
            label="Add a loan"
            icon="plus"
            variant="tinted"
            onPress={() => navigation.navigate('LoanForm', { employeeId: employee.id })}
        />
    );
    return (
        <PagedList
            list={list}
            empty={{
                ...LOAN_TILE,
                title: 'No loans',
                message: 'Loans and their EMIs appear here.',
            }}
            footer={canAdd ? addButton : null}
            renderRow={(loan) => (
                <LoanRow loan={loan} {...LOAN_TILE} title={loan.purpose ?? 'Loan'} />
            )}
        />
    );
}
