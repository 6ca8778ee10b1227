import { punchSchema } from '@mohar/core/schemas/attendance.js';
import { attendanceRoutes } from './attendance.routes.js';
import { getAttendanceSummary } from './counts.service.js';
import { applyOfficeRules, recordPunches } from './punches.service.js';
import { copyEmployeeFields, copyLeaveDays, eraseLocations } from './records.queries.js';

export const attendanceArea = {
    routes: attendanceRoutes,
    listeners: {
        employeesChanged: copyEmployeeFields,
        leaveDaysChanged: copyLeaveDays,
        officeChanged: applyOfficeRules,
        employeeErased: eraseLocations,
    },
    getHomeSummary: getAttendanceSummary,
    employeeRequests: { punch: { payload: punchSchema, handleBatch: recordPunches } },
};
