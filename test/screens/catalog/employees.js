const forEmployee = (params) => (sample) => {
    const { id } = sample.findEmployee('Revathi Prabhu');
    return { id, employeeId: id, ...params };
};

export const views = [
    { name: 'list', screen: 'Employees' },
    { name: 'filters', screen: 'Employees', prepare: (app) => app.tapButton('Filters') },
    { name: 'profile', screen: 'Employee', getParams: forEmployee() },
    {
        name: 'long-name',
        screen: 'Employee',
        getParams: (sample) => ({
            id: sample.findEmployee('Venkata Satyanarayana Chakravarthy Bommireddipalli').id,
        }),
        prepare: (app) => app.tapTab('More'),
    },
    { name: 'salary', screen: 'Employee', getParams: forEmployee({ tab: 'salary' }) },
    {
        name: 'exit',
        screen: 'Employee',
        getParams: forEmployee(),
        prepare: (app) => app.tapRow('Record an exit'),
    },
    {
        name: 'form-errors',
        screen: 'EmployeeForm',
        prepare: (app) => app.tapButton('Save employee'),
    },
    { name: 'form-focus', screen: 'EmployeeForm', getParams: forEmployee({ focusField: 'ifsc' }) },
    { name: 'salary-form', screen: 'SalaryForm', getParams: forEmployee() },
    { name: 'transfer-form', screen: 'TransferForm', getParams: forEmployee() },
    {
        name: 'profile-manager',
        user: 'qualityManager',
        screen: 'Employee',
        getParams: forEmployee(),
    },
    { name: 'not-permitted', user: 'manager', screen: 'Employee', getParams: forEmployee() },
    { name: 'list-empty', user: 'emptyHr', screen: 'Employees' },
    {
        name: 'form-first-salary',
        user: 'emptyHr',
        screen: 'EmployeeForm',
        async prepare(app) {
            await app.fillField('CTC a year', 600_000);
            await app.fillField('Basic a month', 25_000);
        },
    },
];
