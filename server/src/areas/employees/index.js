import { countEmployees } from './employees.queries.js';
import { employeeRoutes } from './employees.routes.js';

export const employeesArea = {
    routes: employeeRoutes,
    getHomeSummary: async (context) => ({ employees: await countEmployees(context) }),
    constraintErrors: {
        employees_code_unique: { code: 'Another employee has this code' },
        employees_dates_ordered: { lastDay: 'The last day can’t be before the join date' },
        employees_department_exists: { departmentId: 'Choose a department from the list' },
        employees_manager_exists: { managerId: 'Choose a manager from the list' },
        employees_office_exists: { officeId: 'Choose an office from the list' },
    },
};
