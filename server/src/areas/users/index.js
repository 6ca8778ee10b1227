import { linkUsersToEmployees, suspendLeavers } from './employee-links.service.js';
import { userRoutes } from './users.routes.js';

export const usersArea = {
    routes: userRoutes,
    listeners: {
        async employeesChanged(context) {
            await linkUsersToEmployees(context);
            await suspendLeavers(context);
        },
    },
    scheduledTasks: { suspendLeavers },
    constraintErrors: {
        users_email_unique: { email: 'This e-mail already has an account' },
        users_employee_unique: { employeeId: 'This employee already has an account' },
        users_employee_exists: { employeeId: 'Choose an employee from the list' },
        users_manager_has_department: { departmentId: 'Choose the department they manage' },
        users_department_exists: { departmentId: 'Choose a department from the list' },
    },
};
