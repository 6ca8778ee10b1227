async function findRun({ hr }, status) {
    const { items } = await hr.get('/payroll-runs', { status });
    return { id: items[0].id };
}

function viewRun(status, tab) {
    return {
        screen: 'PayrollRun',
        getParams: async (sample) => ({ ...(await findRun(sample, status)), tab }),
    };
}

function viewPayslip(name, status = 'computed') {
    const getParams = async (sample) => ({
        runId: (await findRun(sample, status)).id,
        lineId: sample.findEmployee(name).id,
    });
    return { screen: 'Payslip', getParams };
}

function viewForEmployee(screen, name) {
    return { screen, getParams: (sample) => ({ employeeId: sample.findEmployee(name).id }) };
}

function tapInTurn(...labels) {
    return async (app) => {
        for (const label of labels) {
            await app.tapRow(label);
        }
    };
}

const openRun = viewRun('computed');
const taxYear = viewForEmployee('TaxYear', 'Nitin Kamath');
const payItems = viewForEmployee('PayItems', 'Karthik Gowda');

export const views = [
    { name: 'overview', ...openRun },
    { name: 'lines', ...viewRun('computed', 'lines') },
    { name: 'why-this-figure', ...viewPayslip('Aditi Deshmukh'), prepare: tapInTurn('Income tax') },
    { name: 'batch', ...viewRun('computed', 'batch') },
    { name: 'history', ...viewRun('locked', 'history') },
    { name: 'menu', ...openRun, prepare: tapInTurn('More') },
    { name: 'submit', ...openRun, prepare: tapInTurn('More', 'Submit for approval') },
    { name: 'cause', ...openRun, prepare: tapInTurn('Raises') },
    { name: 'payslip-blocked', ...viewPayslip('Manjunath Gowda') },
    { name: 'way-out', ...viewPayslip('Manjunath Gowda'), prepare: tapInTurn('Choose what to do') },
    { name: 'adjust', ...viewPayslip('Sneha Patil'), prepare: tapInTurn('Adjust pay') },
    { name: 'payslip-locked', ...viewPayslip('Karthik Gowda', 'locked') },
    { name: 'runs', screen: 'PayrollRuns' },
    { name: 'new-run', screen: 'PayrollRuns', prepare: tapInTurn('Start a run') },
    { name: 'tax-year', ...taxYear },
    { name: 'tax-declarations', ...taxYear, prepare: tapInTurn('Old regime') },
    { name: 'pay-items', ...payItems },
    { name: 'pay-item-form', ...payItems, prepare: tapInTurn('Add an item') },
    { name: 'settlements', screen: 'Settlements' },
    { name: 'settlement', screen: 'Settlements', prepare: tapInTurn('Girish Kulkarni') },
    {
        name: 'employee-payslips',
        screen: 'Employee',
        getParams: (sample) => ({ id: sample.findEmployee('Meera Nair').id, tab: 'payslips' }),
    },
    { name: 'threshold', screen: 'ApprovalThreshold' },
    {
        name: 'leader-batch',
        user: 'leader',
        screen: 'PayrollBatch',
        getParams: (sample) => findRun(sample, 'locked'),
    },
    {
        name: 'leader-charts',
        user: 'leader',
        screen: 'Home',
        prepare: (app) => app.tapRadio('Headcount'),
    },
    { name: 'runs-empty', user: 'emptyHr', screen: 'PayrollRuns' },
    { name: 'settlements-empty', user: 'emptyHr', screen: 'Settlements' },
    { name: 'not-permitted', user: 'manager', screen: 'PayrollRuns' },
];
