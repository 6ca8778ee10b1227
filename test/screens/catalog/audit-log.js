export const views = [
    { name: 'list', screen: 'AuditLog' },
    { name: 'filters', screen: 'AuditLog', prepare: (app) => app.tapButton('Filters') },
    {
        name: 'entry',
        screen: 'AuditLog',
        getParams: () => ({ action: 'transfer' }),
        prepare: (app) => app.tapRow('Ananya Rao transferred'),
    },
    {
        name: 'verified',
        screen: 'AuditLog',
        async prepare(app) {
            await app.tapButton('Verify');
            await app.tapButton('Check every entry');
        },
    },
    {
        name: 'employee-history',
        screen: 'Employee',
        getParams: (sample) => ({ id: sample.findEmployee('Revathi Prabhu').id, tab: 'history' }),
    },
    { name: 'manager', user: 'manager', screen: 'AuditLog' },
];
