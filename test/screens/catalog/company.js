export const views = [
    { name: 'details-leader', user: 'leader', screen: 'CompanyForm' },
    { name: 'details', screen: 'CompanyForm' },
    { name: 'users', screen: 'Users' },
    { name: 'invitation', screen: 'UserForm' },
    {
        name: 'user',
        screen: 'UserForm',
        getParams: (sample) => ({ id: sample.users.manager.user.id }),
    },
    { name: 'departments', screen: 'Departments' },
    { name: 'departments-empty', user: 'emptyHr', screen: 'Departments' },
    {
        name: 'department-form-errors',
        screen: 'DepartmentForm',
        prepare: (app) => app.tapButton('Save department'),
    },
    {
        name: 'department-head-picker',
        screen: 'DepartmentForm',
        prepare: (app) => app.tapRow('Head'),
    },
    {
        name: 'department-delete',
        screen: 'DepartmentForm',
        getParams: (sample) => ({ id: sample.departments.Sales.id }),
        prepare: (app) => app.tapButton('Delete'),
    },
];
