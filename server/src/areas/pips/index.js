import { pipRoutes } from './pips.routes.js';
import { deleteEmployeePips } from './pips.service.js';

export const pipsArea = {
    routes: pipRoutes,
    listeners: { employeeErased: deleteEmployeePips },
    constraintErrors: {
        pips_running_unique: { employeeId: 'This employee is already on a plan' },
    },
};
