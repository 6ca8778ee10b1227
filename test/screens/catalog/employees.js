const createParamsGetter = (params) => (sample) => {
    const { id } = sample.findEmployee('Revathi Prabhu');
    return { id, employeeId: id, ...params };
};

async function getLeaverParams({ hr }) {
    const [{ id }] = await hr.listAll('/employees', { status: 'exited' });
    return { id, employeeId: id };
}

export const views = [
    { name: 'list', screen: 'Employees' },
    { name: 'filters', screen: 'Employees', prepare: (app) => app.tapButton('Filters') },
    { name: 'profile', screen: 'Employee', getParams: createParamsGetter() },
    {
        name: 'long-name',
        screen: 'Employee',
        getParams: (sample) => ({
            id: sample.findEmployee('Venkata Satyanarayana Chakravarthy Bommireddipalli').id,
        }),
        prepare: (app) => app.tapTab('More'),
    },
    { name: 'salary', screen: 'Employee', getParams: createParamsGetter({ tab: 'salary' }) },
    {
        name: 'exit',
        screen: 'Employee',
        getParams: createParamsGetter(),
        prepare: (app) => app.tapRow('Record an exit'),
    },
    {
        name: 'form-errors',
        screen: 'EmployeeForm',
        prepare: (app) => app.tapButton('Save employee'),
    },
    {
        name: 'form-focus',
        screen: 'EmployeeForm',
        getParams: createParamsGetter({ focusField: 'ifsc' }),
    },
    { name: 'salary-form', screen: 'SalaryForm', getParams: createParamsGetter() },
    { name: 'profile-exited', screen: 'Employee', getParams: getLeaverParams },
    { name: 'rehire-form', screen: 'RehireForm', getParams: getLeaverParams },
    { name: 'transfer-form', screen: 'TransferForm', getParams: createParamsGetter() },
    {
        name: 'profile-manager',
        user: 'qualityManager',
        screen: 'Employee',
        getParams: createParamsGetter(),
    },
    { name: 'not-permitted', user: 'manager', screen: 'Employee', getParams: createParamsGetter() },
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
