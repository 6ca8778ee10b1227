import { ownLeaveCancelSchema, ownLeaveRequestSchema } from '@mohar/core/schemas/leave.js';
import { cancelOwnLeave } from './decisions.service.js';
import { getLeaveSummary } from './inbox.service.js';
import { leaveRoutes } from './leave.routes.js';
import { postNewMonth } from './ledger.service.js';
import {
    followEmployeeChanges,
    recountForHolidays,
    recountForWorkWeek,
} from './recount.service.js';
import { eraseLeaveNotes, insertLeaveRequest } from './requests.service.js';

export const leaveArea = {
    routes: leaveRoutes,
    getHomeSummary: getLeaveSummary,
    scheduledTasks: { postLeaveForNewMonth: postNewMonth },
    listeners: {
        employeesChanged: followEmployeeChanges,
        holidaysChanged: recountForHolidays,
        workWeekChanged: recountForWorkWeek,
        employeeErased: eraseLeaveNotes,
    },
    employeeRequests: {
        leave: {
            payload: ownLeaveRequestSchema,
            handle: (context, { employee, payload }) =>
                insertLeaveRequest(context, { ...payload, employeeId: employee.id }),
        },
        leaveCancel: { payload: ownLeaveCancelSchema, handle: cancelOwnLeave },
    },
    constraintErrors: {
        leave_types_name_unique: { name: 'A leave type with this name already exists' },
    },
};
