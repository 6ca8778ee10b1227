// Long names and amounts in crores, in the company of extreme-company.js.
import { getFinancialYear } from '@mohar/core/dates.js';

async function getFirstId(sample, path, query) {
    const { items } = await sample.users.extremeHr.get(path, query);
    return items[0].id;
}

const getRunId = (sample, status = 'submitted') => getFirstId(sample, '/payroll-runs', { status });
const getEmployeeId = (sample) => getFirstId(sample, '/employees', { q: 'Mohammed' });

function viewRun(tab) {
    const getParams = async (sample) => ({ id: await getRunId(sample), tab });
    return { name: `run-${tab}`, screen: 'PayrollRun', getParams };
}

function viewEmployee(tab) {
    const getParams = async (sample) => ({ id: await getEmployeeId(sample), tab });
    return { name: `employee-${tab}`, screen: 'Employee', getParams };
}

function viewFirstRecord(screen, path) {
    return { screen, getParams: async (sample) => ({ id: await getFirstId(sample, path) }) };
}

const payslip = {
    screen: 'Payslip',
    getParams: async (sample) => ({
        runId: await getRunId(sample),
        lineId: await getEmployeeId(sample),
    }),
};

export const views = [
    { name: 'home', screen: 'Home' },
    { name: 'leader-home', user: 'extremeLeader', screen: 'Home' },
    {
        name: 'leader-batch',
        user: 'extremeLeader',
        screen: 'PayrollBatch',
        getParams: async (sample) => ({ id: await getRunId(sample) }),
    },
    { name: 'runs', screen: 'PayrollRuns' },
    ...['overview', 'lines'].map(viewRun),
    { name: 'payslip', ...payslip },
    { name: 'why-this-figure', ...payslip, prepare: (app) => app.tapRow('Income tax') },
    {
        name: 'tax-year',
        screen: 'TaxYear',
        getParams: async (sample) => ({
            employeeId: await getEmployeeId(sample),
            financialYear: getFinancialYear(sample.today),
        }),
    },
    {
        name: 'run-files',
        screen: 'RunFiles',
        getParams: async (sample) => ({ runId: await getRunId(sample, 'locked') }),
    },
    { name: 'employees', screen: 'Employees' },
    ...['profile', 'salary'].map(viewEmployee),
    { name: 'leave', screen: 'Leave' },
    { name: 'loans', screen: 'Loans' },
    { name: 'loan', ...viewFirstRecord('Loan', '/loans') },
    { name: 'claims', screen: 'Reimbursements' },
    { name: 'filings', screen: 'Filings' },
    { name: 'compliance-calendar', screen: 'ComplianceCalendar' },
    { name: 'settings', screen: 'Settings' },
].map((view) => ({ user: 'extremeHr', ...view }));
