function viewTable(screen, kind, state) {
    return { screen, getParams: () => ({ kind, state }) };
}

export const views = [
    { name: 'tables', screen: 'RateTables' },
    { name: 'income-tax', ...viewTable('RateTable', 'tax') },
    { name: 'professional-tax', ...viewTable('RateTable', 'pt', 'MH') },
    { name: 'missing-table', ...viewTable('RateTable', 'pt', 'ML') },
    { name: 'provident-fund-form', ...viewTable('RateTableForm', 'pf') },
    { name: 'professional-tax-form', ...viewTable('RateTableForm', 'pt', 'MP') },
    { name: 'updates', screen: 'RateUpdates' },
    { name: 'update-people', screen: 'RateUpdates', prepare: (app) => app.tapRow('See the') },
    { name: 'updates-open', user: 'emptyHr', screen: 'RateUpdates' },
];
