import { closeSettlementsOfRun } from './decisions.service.js';
import { updateLeaverDues } from './dues.service.js';
import { settlementRoutes } from './settlements.routes.js';
import {
    eraseSettlementNotes,
    getSettlementsHomeSummary,
    reconcileChangedExits,
} from './settlements.service.js';

export const settlementsArea = {
    routes: settlementRoutes,
    listeners: {
        employeesChanged: reconcileChangedExits,
        employeeErased: eraseSettlementNotes,
        async payrollRunLocked(context, event) {
            await closeSettlementsOfRun(context, event);
            await updateLeaverDues(context, event);
        },
    },
    getHomeSummary: getSettlementsHomeSummary,
    constraintErrors: {
        settlements_month_unique: {
            employeeId:
                'This month’s payroll already settles an earlier exit of theirs. Lock it first.',
        },
        settlements_employment_unique: { employeeId: 'They already have a final settlement' },
    },
};
