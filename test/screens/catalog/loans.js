function findLoan(status) {
    return async ({ hr }) => {
        const [loan] = await hr.listAll('/loans', { status });
        return { id: loan.id };
    };
}

const tapButton = (label) => (app) => app.tapButton(label);
const activeLoan = { screen: 'Loan', getParams: findLoan('active') };
const approvedLoan = { screen: 'Loan', getParams: findLoan('approved') };

export const views = [
    { name: 'requests', screen: 'Loans' },
    { name: 'approve', screen: 'Loans', prepare: tapButton('Approve') },
    { name: 'reject', screen: 'Loans', prepare: tapButton('Reject') },
    { name: 'active-list', screen: 'Loans', prepare: (app) => app.tapTab('Active') },
    { name: 'above-threshold', screen: 'Loan', getParams: findLoan('requested') },
    { name: 'payout', ...approvedLoan, prepare: tapButton('Record payout') },
    { name: 'active', ...activeLoan },
    { name: 'prepay', ...activeLoan, prepare: tapButton('Prepay') },
    { name: 'skip', ...activeLoan, prepare: tapButton('Skip a month') },
    { name: 'form', screen: 'LoanForm' },
    {
        name: 'employee-tab',
        screen: 'Employee',
        getParams: (sample) => ({ id: sample.findEmployee('Karthik Gowda').id, tab: 'loans' }),
    },
    { name: 'empty', user: 'emptyHr', screen: 'Loans' },
    { name: 'not-permitted', user: 'manager', screen: 'Loans' },
];
