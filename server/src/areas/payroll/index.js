import { computeRunInBackground } from './compute.service.js';
import { getPayrollHomeSummary } from './overview.service.js';
import { payrollRoutes } from './payroll.routes.js';
import { eraseDecisionNotes } from './run-records.service.js';

export const payrollArea = {
    routes: payrollRoutes,
    listeners: { employeeErased: eraseDecisionNotes },
    jobs: { computePayrollRun: computeRunInBackground },
    getHomeSummary: getPayrollHomeSummary,
    constraintErrors: {
        pay_items_months_ordered: { lastMonth: 'The last month can’t be before the first' },
    },
};
