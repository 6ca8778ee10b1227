import { getFinancialYear, toMonth } from '@mohar/core/dates.js';

async function findRun({ hr }, status) {
    const { items } = await hr.get('/payroll-runs', { status });
    return { id: items[0].id };
}

async function getBlockedLinesParams(sample) {
    const { id: runId } = await findRun(sample, 'computed');
    return {
        runId,
        month: toMonth(sample.today),
        title: 'Blocked lines',
        filters: { flag: 'blocked' },
    };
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
    return {
        screen,
        getParams: (sample) => ({
            employeeId: sample.findEmployee(name).id,
            financialYear: getFinancialYear(sample.today),
        }),
    };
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
    {
        name: 'changes',
        screen: 'PayrollChanges',
        getParams: async (sample) => ({ ...(await findRun(sample, 'computed')), cause: 'raises' }),
    },
    { name: 'blocked-lines', screen: 'PayrollLines', getParams: getBlockedLinesParams },
    { name: 'payslip-blocked', ...viewPayslip('Manjunath Gowda') },
    { name: 'way-out', ...viewPayslip('Manjunath Gowda'), prepare: tapInTurn('Choose what to do') },
    { name: 'adjust', ...viewPayslip('Sneha Patil'), prepare: tapInTurn('Adjust pay') },
    { name: 'payslip-locked', ...viewPayslip('Karthik Gowda', 'locked') },
    { name: 'runs', screen: 'PayrollRuns' },
    { name: 'new-run', screen: 'PayrollRuns', prepare: tapInTurn('Start a run') },
    { name: 'tax-year', ...taxYear },
    { name: 'tax-opening', ...taxYear, prepare: tapInTurn('Pay before') },
    { name: 'tax-declarations', ...viewForEmployee('TaxDeclarations', 'Nitin Kamath') },
    { name: 'pay-items', ...payItems },
    { name: 'pay-item-end', ...payItems, prepare: tapInTurn('Night shift') },
    { name: 'pay-item-form', screen: 'PayItemForm' },
    { name: 'settlements', screen: 'Settlements' },
    {
        name: 'settlement',
        screen: 'Settlement',
        getParams: async ({ hr }) => ({
            employeeId: (await hr.get('/settlements')).items[0].employeeId,
        }),
    },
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
    { name: 'leader-threshold', user: 'leader', screen: 'ApprovalThreshold' },
    { name: 'runs-empty', user: 'emptyHr', screen: 'PayrollRuns' },
    { name: 'settlements-empty', user: 'emptyHr', screen: 'Settlements' },
    { name: 'not-permitted', user: 'manager', screen: 'PayrollRuns' },
];
