export const MAX_IMPORT_BYTES = 40 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 150_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;

/** What can be imported. `noun` is the singular and the plural of one row. */
export const IMPORT_KINDS = {
    employees: { title: 'Employees', noun: ['employee', 'employees'] },
    salaries: { title: 'Salary revisions', noun: ['revision', 'revisions'] },
    leaveBalances: { title: 'Leave balances', noun: ['row of balances', 'rows of balances'] },
    taxOpenings: {
        title: 'Earlier pay and tax',
        noun: ['person’s earlier pay', 'people’s earlier pay'],
    },
    loans: { title: 'Running loans', noun: ['loan', 'loans'] },
    holidays: { title: 'Holidays', noun: ['holiday', 'holidays'], maxRowCount: 2_000 },
    payItems: { title: 'One-off pay', noun: ['pay item', 'pay items'] },
};
