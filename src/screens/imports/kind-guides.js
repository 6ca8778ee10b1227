const CODE_RULE = 'People are matched by code, so the same file twice changes nothing.';

/** How each kind of import is shown and explained, in the order in which a company moves in. */
export const KIND_GUIDES = {
    employees: {
        icon: 'id-badge',
        tone: 'people',
        subtitle: 'Job, salary, bank and statutory numbers',
        columns: ['Employee code', 'Name', 'Department', 'Date of joining', 'CTC', 'Basic'],
        rules: [
            'New departments and offices are added.',
            'To update people, give only their code and what changes. A blank cell erases nothing.',
        ],
    },
    leaveBalances: {
        icon: 'umbrella-beach',
        tone: 'leave',
        subtitle: 'The days each person has left',
        columns: ['Employee code', 'One for each leave type'],
        rules: ['Add your leave types first, and the template will list them.', CODE_RULE],
    },
    taxOpenings: {
        icon: 'percent',
        tone: 'payroll',
        subtitle: 'What you paid this year, before Mohar',
        columns: ['Employee code', 'Salary paid so far', 'TDS deducted so far'],
        rules: [
            'Give the totals from April up to your first payroll in Mohar, so that TDS comes out right.',
            CODE_RULE,
        ],
    },
    loans: {
        icon: 'coins',
        tone: 'cyan',
        subtitle: 'Loans that are still being repaid',
        columns: ['Employee code', 'Loan amount', 'Interest rate', 'Tenure', 'Outstanding'],
        rules: [
            'Outstanding is the principal that is left. EMIs start with the next payroll.',
            CODE_RULE,
        ],
    },
    holidays: {
        icon: 'flag',
        tone: 'good',
        subtitle: 'The year’s holiday list',
        columns: ['Date', 'Holiday'],
        rules: [
            'Add an Office column for a holiday that only one office keeps.',
            'Leave that covers a new holiday is recounted.',
        ],
    },
    salaries: {
        icon: 'chart-line',
        tone: 'good',
        subtitle: 'Raises, each from a date',
        columns: ['Employee code', 'Effective from', 'CTC', 'Basic'],
        rules: ['A date in a locked month is paid as arrears in the next payroll.', CODE_RULE],
        isRoutine: true,
    },
    payItems: {
        icon: 'gift',
        tone: 'payroll',
        subtitle: 'A month’s bonuses and recoveries',
        columns: ['Employee code', 'Earning or deduction', 'Amount', 'Description'],
        rules: ['Without a Month column, they go into the next payroll.', CODE_RULE],
        isRoutine: true,
    },
};
