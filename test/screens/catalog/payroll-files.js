function findRun(isMatch) {
    return async (sample) => ({
        runId: (await sample.hr.listAll('/payroll-runs')).find(isMatch).id,
    });
}

const findLockedRun = findRun((run) => run.status === 'locked');

export const views = [
    { name: 'locked-run', screen: 'RunFiles', getParams: findLockedRun },
    { name: 'latest-run', screen: 'RunFiles', getParams: findRun(Boolean) },
    { name: 'bank-file', screen: 'BankFile', getParams: findLockedRun },
    {
        name: 'export',
        screen: 'RunFiles',
        getParams: findLockedRun,
        prepare: (app) => app.tapRow('Salary register'),
    },
    { name: 'bank-layout', screen: 'BankLayout' },
    {
        name: 'bank-preset',
        user: 'financeHr',
        screen: 'BankLayout',
        prepare: (app) => app.tapRadio('HDFC'),
    },
    { name: 'bank-column', screen: 'BankLayout', prepare: (app) => app.tapRow('1. Name') },
    { name: 'tally-ledgers', screen: 'TallyLedgers' },
];
