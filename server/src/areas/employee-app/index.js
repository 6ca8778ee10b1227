import { grantEmployeeAppAccess } from './access.service.js';
import { eraseResultMessages } from './intake.queries.js';

const grantCommand = {
    name: 'grant-employee-app',
    description: 'give an existing database role the employee app’s rights',
    requiredOptions: { '--role <role>': 'the database role' },
    async run(services, { role }) {
        await grantEmployeeAppAccess(services, role);
        return [`${role} can now read the employee_app views and add requests.`];
    },
};

export const employeeAppArea = {
    adminCommands: [grantCommand],
    listeners: { employeeErased: eraseResultMessages },
};
