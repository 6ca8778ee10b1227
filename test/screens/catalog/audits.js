const findingsView = {
    screen: 'AuditFindings',
    getParams: () => ({ ruleId: 'noManager', title: 'No manager' }),
};

export const views = [
    { name: 'data-quality', screen: 'Audits' },
    { name: 'compliance', screen: 'Audits', prepare: (app) => app.tapTab('Compliance') },
    {
        name: 'findings',
        screen: 'AuditFindings',
        getParams: () => ({ ruleId: 'overdueFiling', title: 'Overdue filing' }),
    },
    { name: 'findings-fixed', ...findingsView, prepare: (app) => app.tapTab('Fixed') },
    { name: 'assign', ...findingsView, prepare: (app) => app.tapButton('Reassign') },
    { name: 'own-findings', screen: 'OwnFindings' },
    { name: 'leader', user: 'leader', screen: 'Audits' },
    { name: 'empty', user: 'emptyHr', screen: 'Audits' },
];
