import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { EmployeeLoansTab } from './EmployeeLoansTab.js';
import { LOAN_TILE } from './loan-labels.js';
import { LoanFormScreen } from './LoanFormScreen.js';
import { LoanScreen } from './LoanScreen.js';
import { LoansScreen } from './LoansScreen.js';

const LOANS_LINK = { ...LOAN_TILE, title: 'Loans', screen: 'Loans' };

export const loansArea = {
    screens: { Loans: LoansScreen, Loan: LoanScreen, LoanForm: LoanFormScreen },
    employeeTabs: [
        {
            value: 'loans',
            label: 'Loans',
            tile: LOAN_TILE,
            roles: HR_AND_LEADERS,
            Component: EmployeeLoansTab,
        },
    ],
    getHomeLinks: ({ home: { loans } }) =>
        loans && [
            { ...LOANS_LINK, section: 'approvals', count: loans.pendingCount },
            {
                ...LOANS_LINK,
                section: 'pay',
                isCompact: true,
                subtitle: 'Requests, EMIs and balances',
                count: loans.pendingCount,
                params: { status: loans.pendingCount > 0 ? 'requested' : 'active' },
            },
        ],
    getWaitingLinks: ({ home: { loans }, user }) => [
        loans?.pendingCount > 0 && {
            ...LOANS_LINK,
            title: 'Loan requests',
            subtitle: 'To approve or reject',
            count: loans.pendingCount,
        },
        user.role === 'hr' &&
            loans?.undisbursedCount > 0 && {
                ...LOANS_LINK,
                title: 'Loans to pay out',
                subtitle: 'EMIs start once you record the payout',
                count: loans.undisbursedCount,
                params: { status: 'approved' },
            },
    ],
};
